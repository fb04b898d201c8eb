import { DAY_TURNS_AT, minutesIntoServiceDay, weekdayOf, weekdays } from '@partiu/contract';
import { sql } from 'kysely';

const DAY_MINUTES = 24 * 60;
const DAY_CELLS = 96;
const FIRST_MINUTE = minutesIntoServiceDay(DAY_TURNS_AT);
const LAST_MINUTE = FIRST_MINUTE + DAY_MINUTES - 1;

/**
 * A moment's bit in a listing's week, as `week_cell` in the migration counts it. Each half hour has
 * one cell for its first minute and one for the rest, so round times are told apart exactly.
 */
function cellOf(date: string, minute: number) {
  const halfHours = (weekdays.indexOf(weekdayOf(date)) * DAY_MINUTES + minute - FIRST_MINUTE) / 30;
  return Math.floor(halfHours) + Math.ceil(halfHours);
}

/** The index knows only the span of a venue's day. The cells are read as one integer, which holds 7 hours. */
const anyCell = (kind: 'open' | 'table', first: number, last: number) => sql`
  ${sql.ref(`${kind}Span`)} && (select int4range(${first % DAY_CELLS}, ${last % DAY_CELLS}, '[]'))
  and substring(${sql.ref(`${kind}Cells`)} from ${first + 1}::int for ${last - first + 1}::int)::int <> 0`;

export function mayBeOpen(date: string, time: string) {
  const cell = cellOf(date, minutesIntoServiceDay(time));
  return anyCell('open', cell, cell);
}

/** Takes minutes into the service day. */
export function mayHaveSlot(date: string, from: number, to: number) {
  if (from > to) return sql`false`;
  const first = cellOf(date, Math.max(from, FIRST_MINUTE));
  return anyCell('table', first, cellOf(date, Math.min(to, LAST_MINUTE)));
}
