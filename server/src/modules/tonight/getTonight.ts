import type { Endpoints } from '@partiu/contract';
import { sql } from 'kysely';
import type { Handler } from '../../module';
import { serviceDayAt, serviceDayStart } from '../../venueTime';
import { isNotOver, presentEvent, selectEvents } from '../events/eventRecord';
import { selectPlan } from '../floor/dayBook';
import { startsAfter, statusIs } from '../reservations/conditions';

export const getTonight: Handler<Endpoints['getTonight']> = async (ctx, { id }) => {
  const { db, now } = ctx;
  const { timeZone } = await selectPlan(ctx).executeTakeFirstOrThrow();
  const date = serviceDayAt(now, timeZone);

  const figures = await db
    .selectFrom('reservations')
    .select([
      sql<number>`coalesce(sum(party_size), 0)`.as('covers'),
      sql<number>`count(*)`.as('tables'),
      sql<number>`count(attendance)`.as('arrivedTables'),
      sql<number>`(
        select count(*) from reservations where venue_id = ${id} and ${statusIs('pending')} and ${startsAfter(now)}
      )`.as('waitingRequests'),
      sql<number>`(
        select count(*) from check_ins where venue_id = ${id} and at >= ${serviceDayStart(date, timeZone)}
      )`.as('checkIns'),
    ])
    .where('venueId', '=', id)
    .where('date', '=', date)
    .where(statusIs('approved'))
    .where('attendance', 'is distinct from', 'no_show')
    .executeTakeFirstOrThrow();

  const events = await selectEvents(ctx)
    .where('events.venueId', '=', id)
    .where('events.date', '<=', date)
    .where('cancelledAt', 'is', null)
    .where(isNotOver(ctx))
    .orderBy('startsAt')
    .execute();
  return { date, ...figures, events: events.map((event) => presentEvent(ctx, event)) };
};
