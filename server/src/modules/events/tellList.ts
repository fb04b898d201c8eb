import { distanceKm, eventEnd, links } from '@partiu/contract';
import type { Context } from '../../context';
import { notify } from '../notifications/notify';
import type { EventRecord } from './eventRecord';
import { wordingsFor, type Topic } from './wording';

/** A pin nudged closer to the door is still the same place. */
const SAME_PLACE_KM = 0.05;

export function tellList(
  ctx: Context,
  event: EventRecord,
  topic: Topic,
  { joinedBefore, mailUntil }: { joinedBefore?: Date; mailUntil?: Date } = {},
): Promise<void> {
  const everyone = ctx.db.selectFrom('rsvps').select('userId').where('eventId', '=', event.id);
  return notify(ctx, {
    to: joinedBefore ? everyone.where('rsvps.createdAt', '<', joinedBefore) : everyone,
    kind: 'event',
    topic,
    refId: event.id,
    link: links.event(event.id),
    wording: wordingsFor(event)[topic],
    mail: { until: mailUntil ?? eventEnd(event.startsAt) },
  });
}

/** Tells the list of a new time or place, if there is one. */
export async function tellListWhatMoved(
  ctx: Context,
  before: EventRecord,
  after: EventRecord,
): Promise<void> {
  const newTime = after.startsAt.getTime() !== before.startsAt.getTime();
  const newPlace = after.address !== before.address || distanceKm(before, after) > SAME_PLACE_KM;
  if (newTime) await tellList(ctx, after, newPlace ? 'changed' : 'rescheduled');
  else if (newPlace) await tellList(ctx, after, 'relocated');
}
