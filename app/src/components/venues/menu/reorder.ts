import { moveTo } from '../moveTo';

/** Moves an entry within the list itself, and numbers all of them anew. */
export function reorder<Entry extends { order: number }>(list: Entry[], from: number, to: number) {
  moveTo(list, from, to).forEach((entry, order) => {
    entry.order = order;
    list[order] = entry;
  });
}
