import { tzOffset } from '@date-fns/tz';
import { DAY_TURNS_AT, HOUR_MS, localStartOf, MINUTE_MS, serviceDayOf } from '@partiu/contract';
import { LRUCache } from 'lru-cache';

// Asking Intl is slow enough to show in a page of venues. Offsets change only on the half hour.
const offsets = new LRUCache<string, number>({ max: 20_000 });

function offsetMs(timeZone: string, time: number): number {
  const key = `${timeZone} ${Math.floor(time / (HOUR_MS / 2))}`;
  let offset = offsets.get(key);
  if (offset === undefined)
    offsets.set(key, (offset = tzOffset(timeZone, new Date(time)) * MINUTE_MS));
  return offset;
}

/** What a venue's wall clock shows at an instant: `YYYY-MM-DDTHH:MM`. */
export const toLocal = (instant: Date, timeZone: string) =>
  new Date(instant.getTime() + offsetMs(timeZone, instant.getTime())).toISOString().slice(0, 16);

export function fromLocal(local: string, timeZone: string): Date {
  const asUtc = Date.parse(`${local}Z`);
  return new Date(asUtc - offsetMs(timeZone, asUtc - offsetMs(timeZone, asUtc)));
}

export const serviceDayAt = (instant: Date, timeZone: string) =>
  serviceDayOf(toLocal(instant, timeZone));

export const slotStart = (date: string, slot: string, timeZone: string) =>
  fromLocal(localStartOf(date, slot), timeZone);

export const serviceDayStart = (date: string, timeZone: string) =>
  slotStart(date, DAY_TURNS_AT, timeZone);
