import {
  compareSlots,
  minutesIntoServiceDay,
  minutesOfClock,
  shiftDate,
  weekdayOf,
  type Weekday,
} from './calendar';

interface Span {
  opens: string;
  closes: string;
}
export type Hours = Partial<Record<Weekday, Span[]>>;

interface Schedule {
  hours: Hours;
  closedDates: string[];
}

const DAY_MINUTES = 24 * 60;

export const hasHours = (hours: Hours) => Object.values(hours).some((spans) => spans.length > 0);

function covers({ opens, closes }: Span, minute: number) {
  // Opening and closing at the same time means around the clock.
  const length =
    (minutesOfClock(closes) - minutesOfClock(opens) + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;
  const start = minutesIntoServiceDay(opens);
  return minute >= start && minute < start + length;
}

/** Whether the stated hours have the venue open at this time of this service day. */
export function isOpenAt({ hours, closedDates }: Schedule, date: string, time: string): boolean {
  // Yesterday counts too, since a club can stay open past the turn of the day.
  return [0, 1].some((daysBack) => {
    const day = shiftDate(date, -daysBack);
    const minute = minutesIntoServiceDay(time) + daysBack * DAY_MINUTES;
    return (
      !closedDates.includes(day) && hours[weekdayOf(day)]?.some((span) => covers(span, minute))
    );
  });
}

/** A service day's slots in the order of the night: those in opening hours, or all when none are stated. */
export function offeredSlots(venue: Schedule & { slots: string[] }, date: string): string[] {
  if (venue.closedDates.includes(date)) return [];
  return venue.slots
    .filter((slot) => !hasHours(venue.hours) || isOpenAt(venue, date, slot))
    .sort(compareSlots);
}
