import { createHash } from 'node:crypto';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Random = ReturnType<typeof seededRandom>;

/** The item at `index`, starting over at the end of the list. */
export const cycle = <T>(items: readonly T[], index: number) => items[index % items.length]!;

export function seededRandom(seed: string | number) {
  const generator = mersenne(createHash('sha256').update(String(seed)).digest().readInt32BE());
  const between = (low: number, high: number) => low + uniformFloat64(generator) * (high - low);
  const int = (low: number, high: number) => Math.floor(between(low, high + 1));
  return {
    between,
    int,
    chance: (odds: number) => between(0, 1) < odds,
    pick: <T>(items: readonly T[]) => cycle(items, int(0, items.length - 1)),
  };
}
