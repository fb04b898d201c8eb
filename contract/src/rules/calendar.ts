// Dates (`YYYY-MM-DD`) and clock times (`HH:MM`) as a venue's wall shows them. No zone is involved.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A venue's day turns at this time, so that one night out has one date. */
export const DAY_TURNS_AT = '05:00';

export const weekdays = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof weekdays)[number];

export const shiftDate = (date: string, days: number) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const weekdayOf = (date: string) =>
  weekdays[(new Date(date).getUTCDay() + 6) % 7] as Weekday;

export const minutesOfClock = (time: string) =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** Minutes past 24 hours start the clock again. */
export const clockOfMinutes = (minutes: number) =>
  new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);

/** The halves of a local `YYYY-MM-DDTHH:MM`. */
export const dateOf = (local: string) => local.slice(0, 10);
export const timeOf = (local: string) => local.slice(11);

/** Whether this time of a service day falls on the next calendar date. */
export const isAfterMidnight = (time: string) => time < DAY_TURNS_AT;

/** Minutes from the service day's first midnight: 00:30 is 1470, and so sorts after 23:00. */
export const minutesIntoServiceDay = (time: string) =>
  minutesOfClock(time) + (isAfterMidnight(time) ? 24 * 60 : 0);

export const compareSlots = (a: string, b: string) =>
  minutesIntoServiceDay(a) - minutesIntoServiceDay(b);

/** The service day that a local `YYYY-MM-DDTHH:MM` belongs to. */
export const serviceDayOf = (local: string) =>
  shiftDate(dateOf(local), isAfterMidnight(timeOf(local)) ? -1 : 0);

/** The local `YYYY-MM-DDTHH:MM` at which a service day's slot starts. */
export const localStartOf = (date: string, slot: string) =>
  `${shiftDate(date, isAfterMidnight(slot) ? 1 : 0)}T${slot}`;

/** A venue's present service day, worked out from one moment known both as an instant and on its clock. */
export function venueToday(
  { startsAt, localStartsAt }: Record<'startsAt' | 'localStartsAt', string>,
  now: Date,
) {
  const offset = Date.parse(`${localStartsAt}:00Z`) - Date.parse(startsAt);
  return serviceDayOf(new Date(now.getTime() + offset).toISOString().slice(0, 16));
}
