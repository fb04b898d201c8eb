import { addressLine, eventEnd } from '@partiu/contract';
import type { Context } from '../../context';
import type { Row } from '../../db/database';
import { refuse } from '../../refusal';
import { fromLocal, serviceDayAt, toLocal } from '../../venueTime';
import { reminderTime } from './reminders';

type Place = Pick<Row<'events'>, 'address' | 'lat' | 'lng' | 'hasOwnAddress'>;

/** What an event takes from its venue, which cannot move until the transaction ends. */
export async function lockSetting({ db }: Context, venueId: string) {
  const venue = await db
    .selectFrom('venues')
    .selectAll()
    .where('id', '=', venueId)
    .forShare()
    .executeTakeFirstOrThrow();
  const { lat, lng, timeZone } = venue;
  return { timeZone, home: { address: addressLine(venue), lat, lng, hasOwnAddress: false } };
}

/** Whatever is left out stays as it is, and a null goes back to the venue's. */
export function choosePlace(
  given: { address?: string | null; lat?: number | null; lng?: number | null },
  home: Place,
  current: Place = home,
): Place {
  if (typeof given.lat !== typeof given.lng) refuse('INVALID_INPUT', 'Give lat and lng together.');
  const kept = given.address === null ? home : current;
  const { address = kept.address, lat = kept.lat, lng = kept.lng } = given;
  const place = { address: address ?? home.address, lat: lat ?? home.lat, lng: lng ?? home.lng };
  const isHome = place.address === home.address && place.lat === home.lat && place.lng === home.lng;
  return { ...place, hasOwnAddress: !isHome };
}

/** The start that was asked for, as an instant or on the venue's wall clock. */
export function chooseStart(
  { startsAt, localStartsAt }: { startsAt?: Date; localStartsAt?: string },
  timeZone: string,
  current?: Date,
): Date {
  const instant = startsAt ?? current;
  if (!localStartsAt) return instant ?? refuse('INVALID_INPUT', 'Give startsAt or localStartsAt.');
  if (instant && toLocal(instant, timeZone) === localStartsAt) return instant;
  if (startsAt) refuse('INVALID_INPUT', 'startsAt and localStartsAt name different times.');
  return fromLocal(localStartsAt, timeZone);
}

/** The columns that follow from a new start. */
export function scheduleAt({ now }: Context, startsAt: Date, timeZone: string) {
  if (eventEnd(startsAt) < now) refuse('EVENT_IN_PAST');
  return {
    startsAt,
    date: serviceDayAt(startsAt, timeZone),
    reminded: reminderTime(startsAt) <= now,
  };
}
