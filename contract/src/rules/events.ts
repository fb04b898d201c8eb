import { HOUR_MS } from './calendar';

const CHECK_IN_OPENS_BEFORE_MS = 2 * HOUR_MS;
const CHECK_IN_CLOSES_AFTER_MS = 6 * HOUR_MS;

/**
 * The start times, both included, of the events that take check-ins at `now`.
 * An event that started before `earliest` is over.
 */
export const startsOpenForCheckIn = (now: Date) => ({
  earliest: new Date(now.getTime() - CHECK_IN_CLOSES_AFTER_MS),
  latest: new Date(now.getTime() + CHECK_IN_OPENS_BEFORE_MS),
});

export function isEventCheckInOpen(startsAt: Date | string, now: Date): boolean {
  const { earliest, latest } = startsOpenForCheckIn(now);
  return new Date(startsAt) >= earliest && new Date(startsAt) <= latest;
}

export const eventEnd = (startsAt: Date) => new Date(startsAt.getTime() + CHECK_IN_CLOSES_AFTER_MS);

interface Scheduled {
  startsAt: Date | string;
  cancelled: boolean;
}

type EventPhase = 'upcoming' | 'running' | 'over' | 'cancelled';

/** Names go on and off the list only while the event is `upcoming`. */
export function eventPhase({ startsAt, cancelled }: Scheduled, now: Date): EventPhase {
  if (cancelled) return 'cancelled';
  if (new Date(startsAt) > now) return 'upcoming';
  return isEventCheckInOpen(startsAt, now) ? 'running' : 'over';
}

/** Infinity for a list with no capacity. */
export const placesLeft = (list: { capacity: number | null; confirmedCount: number }) =>
  (list.capacity ?? Infinity) - list.confirmedCount;
