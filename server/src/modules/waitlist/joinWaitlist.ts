import { limits, type Endpoints, type ParsedArgs } from '@partiu/contract';
import type { UserContext } from '../../context';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { checkRequest, type TableRequest } from '../reservations/checkRequest';
import { readLoads } from '../reservations/slotLoads';
import { myWaits } from './entries';

// Both kinds of wait lock the rows that say "full" before they read them. A place that opens at the
// same moment then comes either first, and is seen here, or second, and finds the new entry.

async function waitForTable(ctx: UserContext, request: TableRequest) {
  const { db, now, user } = ctx;
  const { venueId, date, slot, partySize } = request;
  await db.selectFrom('venues').select('id').where('id', '=', venueId).forShare().execute();
  await readLoads(ctx, venueId)
    .where((eb) => eb.and({ date, slot }))
    .forShare()
    .execute();

  const { available, startsAt } = (await checkRequest(ctx, request)).slot;
  if (available) refuse('PLACE_AVAILABLE');
  return db
    .insertInto('waitlistEntries')
    .values({ ...request, startsAt, userId: user.id, createdAt: now })
    .onConflict((conflict) =>
      conflict.columns(['venueId', 'date', 'slot', 'userId']).doUpdateSet({ partySize }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
}

async function waitForList({ db, now, user }: UserContext, eventId: string) {
  const event = await db
    .selectFrom('events')
    .innerJoin('venues', 'venues.id', 'events.venueId')
    .leftJoin('rsvps', (join) => join.onRef('eventId', '=', 'events.id').on('userId', '=', user.id))
    .select(['venueId', 'startsAt', 'cancelledAt', 'capacity', 'confirmedCount'])
    .select('rsvps.id as myPlace')
    .where('events.id', '=', eventId)
    .where('venues.listed', '=', true)
    .forShare(['venues', 'events'])
    .executeTakeFirstOrThrow();
  if (event.cancelledAt) refuse('EVENT_CANCELLED');
  if (event.startsAt <= now) refuse('LIST_CLOSED');
  if (event.myPlace) refuse('PLACE_AVAILABLE', 'You are already on this list.');
  if (event.confirmedCount < (event.capacity ?? Infinity)) refuse('PLACE_AVAILABLE');
  return db
    .insertInto('waitlistEntries')
    .values({ eventId, venueId: event.venueId, userId: user.id, createdAt: now })
    .onConflict((conflict) => conflict.columns(['eventId', 'userId']).doUpdateSet({ eventId }))
    .returning('id')
    .executeTakeFirstOrThrow();
}

function wait(ctx: UserContext, args: ParsedArgs<Endpoints['joinWaitlist']>) {
  const { eventId, venueId, date, slot, partySize } = args;
  if (eventId && !date && !slot) return waitForList(ctx, eventId);
  if (!eventId && venueId && date && slot && partySize)
    return waitForTable(ctx, { venueId, date, slot, partySize });
  return refuse('INVALID_INPUT', 'Give either eventId, or venueId, date, slot and partySize.');
}

export const joinWaitlist: Handler<Endpoints['joinWaitlist']> = async (ctx, args) => {
  const { id } = await wait(ctx, args);
  const waits = await myWaits(ctx);
  if (waits.length > limits.waitlistEntriesPerAccount) refuse('LIMIT_REACHED');
  return waits.find((entry) => entry.id === id) ?? refuse('NOT_FOUND');
};
