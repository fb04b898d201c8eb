import { eventPhase, serviceDayOf, startsOpenForCheckIn, type EventDetail } from '@partiu/contract';
import { sql, type InferResult } from 'kysely';
import type { Asker, Context, PublicContext } from '../../context';
import { refuse } from '../../refusal';
import { serviceDayAt, toLocal } from '../../venueTime';
import { optionalPhotoUrl } from '../photos/photoUrl';
import { isVisible } from '../venues/access';

const myEntry = ({ user }: Asker) =>
  sql<EventDetail['myEntry']>`(
    select json_build_object('fullName', mine.full_name, 'phone', mine.phone) from rsvps as mine
    where mine.event_id = events.id and mine.user_id = ${user?.id ?? null}
  )`;

export const isNotOver = ({ now }: Context) =>
  sql<boolean>`events.starts_at >= ${startsOpenForCheckIn(now).earliest}`;

export const selectEvents = (ctx: Asker) =>
  ctx.db
    .selectFrom('events')
    .innerJoin('venues', 'venues.id', 'events.venueId')
    .selectAll('events')
    .select([
      'venues.name as venueName',
      'venues.timeZone',
      'venues.listed',
      sql<boolean>`events.cancelled_at is not null`.as('cancelled'),
      myEntry(ctx).as('myEntry'),
    ]);

export type EventRecord = InferResult<ReturnType<typeof selectEvents>>[number];

/** A person on the list keeps seeing the event, whatever becomes of its venue. */
export const visibleEvent = (ctx: Asker, id: string) =>
  selectEvents(ctx)
    .where('events.id', '=', id)
    .where((eb) => eb.or([isVisible(ctx), eb(myEntry(ctx), 'is not', null)]));

export const readEvent = (ctx: PublicContext, id: string) =>
  selectEvents(ctx).where('events.id', '=', id).executeTakeFirstOrThrow();

/** Holds an event's list still while its venue changes it. */
export async function lockLiveEvent(ctx: PublicContext, id: string): Promise<EventRecord> {
  const event = await selectEvents(ctx)
    .where('events.id', '=', id)
    .forNoKeyUpdate('events')
    .executeTakeFirstOrThrow();
  const phase = eventPhase(event, ctx.now);
  if (phase === 'cancelled') refuse('EVENT_CANCELLED');
  if (phase === 'over') refuse('EVENT_OVER');
  return event;
}

export const lockLiveEventsAt = (ctx: Context, venueId: string) =>
  selectEvents(ctx)
    .where('events.venueId', '=', venueId)
    .where('events.cancelledAt', 'is', null)
    .where(isNotOver(ctx))
    .orderBy('events.id')
    .forNoKeyUpdate('events')
    .execute();

export function presentEvent<Event extends EventRecord>(ctx: Context, event: Event) {
  const localStartsAt = toLocal(event.startsAt, event.timeZone);
  return {
    ...event,
    poster: optionalPhotoUrl(ctx, event.posterId, 'card'),
    going: event.myEntry !== null,
    localStartsAt,
    date: serviceDayOf(localStartsAt),
    today: serviceDayAt(ctx.now, event.timeZone),
  };
}
