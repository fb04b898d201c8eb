import { isEventCheckInOpen } from '@partiu/contract';
import type { Context } from '../../context';
import { upcomingCodes } from './qr';

/** What a QR stands for: a venue, or one of its events. */
export interface Door {
  id: string;
  name: string;
  qrSecret: string;
  venueId: string;
  venueName: string;
  listed: boolean;
  startsAt?: Date;
  cancelledAt?: Date | null;
}

const ofVenue = ['venues.id as venueId', 'venues.name as venueName', 'listed'] as const;

export const venueDoor = ({ db }: Context, id: string) =>
  db
    .selectFrom('venues')
    .select(['id', 'name', 'qrSecret', ...ofVenue])
    .where('id', '=', id);

export const eventDoor = ({ db }: Context, id: string) =>
  db
    .selectFrom('events')
    .innerJoin('venues', 'venues.id', 'events.venueId')
    .select(['events.id', 'events.name', 'events.qrSecret', 'startsAt', 'cancelledAt', ...ofVenue])
    .where('events.id', '=', id);

export function closedBecause({ listed, cancelledAt, startsAt }: Door, now: Date) {
  if (!listed) return 'CHECK_IN_CLOSED' as const;
  if (cancelledAt) return 'EVENT_CANCELLED' as const;
  if (startsAt && !isEventCheckInOpen(startsAt, now)) return 'OUTSIDE_EVENT_WINDOW' as const;
  return null;
}

export const codesFor = ({ now }: Context, door: Door) => ({
  name: door.name,
  closedBecause: closedBecause(door, now),
  serverTime: now,
  codes: upcomingCodes(door.qrSecret, door.id, now),
});
