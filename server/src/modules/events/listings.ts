import type { Endpoints } from '@partiu/contract';
import type { PublicContext } from '../../context';
import { mapPage, pageByTime, type Paging } from '../../db/paging';
import type { Handler } from '../../module';
import { callerRole, visibleVenue } from '../venues/access';
import { isNotOver, presentEvent, selectEvents, visibleEvent } from './eventRecord';

async function pageOfEvents(
  ctx: PublicContext,
  events: ReturnType<typeof selectEvents>,
  { when, ...paging }: Paging & { when: 'upcoming' | 'past' },
) {
  const upcoming = when === 'upcoming';
  const page = await pageByTime(
    events.where((eb) => (upcoming ? isNotOver(ctx) : eb.not(isNotOver(ctx)))),
    ['events.startsAt', 'events.id', upcoming ? 'asc' : 'desc'],
    paging,
  );
  return mapPage(page, (event) => presentEvent(ctx, event));
}

export const getEvent: Handler<Endpoints['getEvent']> = async (ctx, { id }) =>
  presentEvent(ctx, await visibleEvent(ctx, id).executeTakeFirstOrThrow());

/** Only those who work at the venue see what it cancelled. */
export const listVenueEvents: Handler<Endpoints['listVenueEvents']> = async (ctx, input) => {
  const { role } = await visibleVenue(ctx, input.id)
    .select(callerRole(ctx, 'venues.id').as('role'))
    .executeTakeFirstOrThrow();
  const all = selectEvents(ctx).where('events.venueId', '=', input.id);
  return pageOfEvents(ctx, role ? all : all.where('events.cancelledAt', 'is', null), input);
};

export const listMyEvents: Handler<Endpoints['listMyEvents']> = (ctx, input) => {
  const myLists = ctx.db.selectFrom('rsvps').select('eventId').where('userId', '=', ctx.user.id);
  return pageOfEvents(ctx, selectEvents(ctx).where('events.id', 'in', myLists), input);
};
