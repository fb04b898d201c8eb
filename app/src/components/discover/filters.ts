import {
  BOOKING_NOTICE_MS,
  clockOfMinutes,
  DAY_TURNS_AT,
  MINUTE_MS,
  minutesIntoServiceDay,
  serviceDayOf,
  shiftDate,
  timeOf,
  type Crowd,
} from '@partiu/contract';

export interface Table {
  date: string;
  time: string;
  partySize: number;
}

export interface Filters {
  openNow?: true;
  crowd?: Crowd;
  table?: Table;
}

export const TIME_STEP = 30;
const FIRST_MINUTE = minutesIntoServiceDay(DAY_TURNS_AT);
export const LAST_MINUTE = FIRST_MINUTE + 24 * 60 - TIME_STEP;

/** The first half hour of a service day that is still worth asking for. */
export function firstMinute(date: string, localNow: string) {
  if (date > serviceDayOf(localNow)) return FIRST_MINUTE;
  const soonest = minutesIntoServiceDay(timeOf(localNow)) + BOOKING_NOTICE_MS / MINUTE_MS;
  return Math.ceil(soonest / TIME_STEP) * TIME_STEP;
}

export const notInThePast = (table: Table, localNow: string): Table => ({
  ...table,
  time: clockOfMinutes(
    Math.min(
      LAST_MINUTE,
      Math.max(minutesIntoServiceDay(table.time), firstMinute(table.date, localNow)),
    ),
  ),
});

/** Dinner for two tonight, or tomorrow when tonight is over. */
export function usualTable(localNow: string): Table {
  const today = serviceDayOf(localNow);
  const date = firstMinute(today, localNow) > LAST_MINUTE ? shiftDate(today, 1) : today;
  return notInThePast({ date, time: '20:00', partySize: 2 }, localNow);
}
