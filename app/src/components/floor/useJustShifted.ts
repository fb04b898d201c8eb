import { useDebounce } from 'use-debounce';

/** About as long as a finger takes to notice and stop. */
const REACTION_MS = 500;

/** True for a moment after rows have changed places, when a tap was probably aimed at another row. */
export function useJustShifted(rows: { id: string }[]) {
  const order = rows.map(({ id }) => id).join();
  const [settled] = useDebounce(order, REACTION_MS);
  // Rows that come or go at the end move no others.
  return !order.startsWith(settled) && !settled.startsWith(order);
}
