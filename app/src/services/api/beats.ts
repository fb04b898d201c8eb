/** How often a screen asks again, in milliseconds, by how soon a change must show. */
export const beats = {
  /** Someone is watching for it: a request, its answer, the door, a code at the counter. */
  live: 5_000,
  badge: 15_000,
  news: 30_000,
  slow: 60_000,
};
