import type { Reservation } from '@partiu/contract';
import { useRefreshInView } from '../../hooks/useRefreshInView';
import type { Query } from '../query/QueryView';

const AWAITING_MS = 5_000;
const SETTLED_MS = 30_000;

/** Keeps reservations on screen current, most closely while a venue has yet to answer. */
export function useAwaitAnswer(shown: Reservation[] | undefined, ...queries: Query<unknown>[]) {
  const awaiting = shown?.some(({ status }) => status === 'pending');
  useRefreshInView(
    () => queries.map((query) => query.isFetching || query.refetch()),
    awaiting ? AWAITING_MS : SETTLED_MS,
  );
}
