import { links } from '@partiu/contract';
import { sql, type Expression, type NotNull } from 'kysely';
import type { Context } from '../../context';
import { toLocal } from '../../venueTime';
import { notify } from '../notifications/notify';
import type { SlotKey } from '../reservations/slotLoads';
import { planColumns, slotsOf } from '../reservations/slots';
import { listOpened, tableOpened } from './wording';

// An entry is deleted as its owner is told, which is what makes it once.

const topic = 'place_opened';

/** Each slot and party size that someone waits for, with what decides whether it can be booked. */
const awaitedTables = ({ db }: Context, chosen: Expression<boolean>) =>
  db
    .selectFrom((eb) =>
      eb
        .selectFrom('waitlistEntries')
        .select(['venueId', 'date', 'slot', 'partySize'])
        .distinct()
        .where(chosen)
        .where('eventId', 'is', null)
        .as('wait'),
    )
    .innerJoin('venues', 'venues.id', 'wait.venueId')
    .leftJoin('slotLoads as load', (join) =>
      join.on(
        sql<boolean>`(load.venue_id, load.date, load.slot) = (wait.venue_id, wait.date, wait.slot)`,
      ),
    )
    .selectAll('wait')
    .select([...planColumns, 'venues.name as venueName', 'booked', 'closed'])
    .where('listed', '=', true)
    .whereRef('partySize', '<=', 'maxParty')
    .$narrowType<{ date: NotNull; slot: NotNull; partySize: NotNull }>()
    .execute();

async function tellWaitingForTables(ctx: Context, chosen: Expression<boolean>): Promise<void> {
  for (const table of await awaitedTables(ctx, chosen)) {
    const { venueId, date, slot, partySize } = table;
    const load = { slot, booked: table.booked ?? 0, closed: table.closed ?? false };
    const offer = slotsOf(table, date, [load], ctx.now).find((offered) => offered.slot === slot);
    if (!offer?.available) continue;

    const told = await ctx.db
      .deleteFrom('waitlistEntries')
      .where((eb) => eb.and({ venueId, date, slot, partySize }))
      .returning('userId')
      .execute();
    await notify(ctx, {
      to: told.map(({ userId }) => userId),
      kind: 'reservation',
      topic,
      refId: venueId,
      link: links.reserve(table),
      wording: tableOpened(table),
      mail: { until: offer.startsAt },
    });
  }
}

/** Call it after a place in any of these slots may have opened. */
export const tellWaitingForSlots = (ctx: Context, slots: SlotKey[]) => {
  const each = (part: keyof SlotKey) => slots.map((key) => key[part]);
  return tellWaitingForTables(
    ctx,
    sql`(venue_id, date, slot) in (
      select * from unnest(${each('venueId')}::uuid[], ${each('date')}::date[], ${each('slot')}::text[])
    )`,
  );
};

/** Call it after a place on the event's list may have opened. */
export async function tellWaitingForEvent(ctx: Context, eventId: string): Promise<void> {
  const told = await ctx.db
    .deleteFrom('waitlistEntries')
    .using('events')
    .innerJoin('venues', 'venues.id', 'events.venueId')
    .where('eventId', '=', eventId)
    .where('events.id', '=', eventId)
    .where('events.startsAt', '>', ctx.now)
    .where('events.cancelledAt', 'is', null)
    .where(sql<boolean>`(events.capacity is null or events.confirmed_count < events.capacity)`)
    .where('venues.listed', '=', true)
    .returning(['userId', 'events.name', 'events.startsAt', 'venues.timeZone'])
    .execute();
  const [event] = told;
  if (!event) return;
  await notify(ctx, {
    to: told.map(({ userId }) => userId),
    kind: 'event',
    topic,
    refId: eventId,
    link: links.event(eventId),
    wording: listOpened(event.name, toLocal(event.startsAt, event.timeZone)),
    mail: { until: event.startsAt },
  });
}

/** Call it after a venue's slots, hours, capacity or party size changed, or it was listed again. */
export async function tellWaitingAtVenue(ctx: Context, venueId: string): Promise<void> {
  await tellWaitingForTables(ctx, sql`venue_id = ${venueId}`);
  const lists = await ctx.db
    .selectFrom('waitlistEntries')
    .select('eventId')
    .distinct()
    .where('venueId', '=', venueId)
    .execute();
  for (const { eventId } of lists) if (eventId) await tellWaitingForEvent(ctx, eventId);
}
