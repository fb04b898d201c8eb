export interface Paged<Item> {
  pages: { items: Item[] }[];
}

/** The rows of all the pages that have loaded so far. */
export const itemsOf = <List extends Paged<unknown>>(
  list: List | undefined,
): List['pages'][0]['items'] => list?.pages.flatMap(({ items }) => items) ?? [];
