import type { Reason } from './cells';

export interface Tally {
  taken: number;
  skipped: Map<Reason, { rows: number; firstAt: string }>;
}

export interface Summary {
  /** By layout's name. */
  tallies: Map<string, Tally>;
  /** CEPs now in the database whose point is ignored. */
  placeholders: number;
}

export function countSkipped(tally: Tally, reason: Reason, rows: number, firstAt: string) {
  const before = tally.skipped.get(reason) ?? { rows: 0, firstAt };
  tally.skipped.set(reason, { ...before, rows: before.rows + rows });
}

const count = (value: number) => value.toLocaleString('en');

export function describeSummary({ tallies, placeholders }: Summary): string {
  const lines = [...tallies].flatMap(([layout, { taken, skipped }]) => [
    `${layout}: ${count(taken)} taken, ${count([...skipped.values()].reduce((sum, { rows }) => sum + rows, 0))} skipped`,
    ...[...skipped].map(
      ([reason, { rows, firstAt }]) => `  ${count(rows)}: ${reason} (first in ${firstAt})`,
    ),
  ]);
  if (placeholders > 0) {
    lines.push(
      `${count(placeholders)} CEPs sit on a placeholder point that many share, and are placed by their neighbours instead.`,
    );
  }
  return lines.join('\n');
}
