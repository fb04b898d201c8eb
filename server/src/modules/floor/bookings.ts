import {
  DAY_TURNS_AT,
  reservationStatusAt,
  type Endpoints,
  type ReservationStatus,
} from '@partiu/contract';
import { sql } from 'kysely';
import type { Context, StaffContext } from '../../context';
import type { Row } from '../../db/database';
import { mapPage, pageByTime, wholeList } from '../../db/paging';
import type { Handler } from '../../module';
import { idIs, isOverdue, startsAfter, statusIs } from '../reservations/conditions';

const earlierTables = sql`
  reservations as earlier
  where (earlier.user_id, earlier.venue_id) = (reservations.user_id, reservations.venue_id)
    and earlier.status = 'approved' and earlier.date < reservations.date
`;

// Counted in nights, since one evening can leave both an arrival and a check-in.
const pastVisits = sql<number>`(
  select count(*) from (
    select earlier.date from ${earlierTables} and earlier.attendance = 'arrived'
    union
    select (at at time zone venues.time_zone - ${sql.lit(DAY_TURNS_AT)}::interval)::date from check_ins
    where (check_ins.user_id, check_ins.venue_id) = (reservations.user_id, reservations.venue_id)
  ) as night where night.date < reservations.date
)`;

const pastNoShows = sql<number>`(select count(*) from ${earlierTables} and earlier.attendance = 'no_show')`;

const selectBookings = ({ db, venueId }: StaffContext) =>
  db
    .selectFrom('reservations')
    .innerJoin('venues', 'venues.id', 'reservations.venueId')
    .leftJoin('users', 'users.id', 'reservations.userId')
    .selectAll('reservations')
    .select([
      sql<string>`coalesce(nullif(display_name, ''), reservations.full_name, '')`.as('guestName'),
      pastVisits.as('pastVisits'),
      pastNoShows.as('pastNoShows'),
    ])
    .where('reservations.venueId', '=', venueId);

const presentBooking = <Booking extends Row<'reservations'>>({ now }: Context, row: Booking) => ({
  ...row,
  status: reservationStatusAt(row, now),
});

/** The condition that agrees with `reservationStatusAt`. */
function readsAs(status: ReservationStatus | undefined, now: Date) {
  if (status === 'pending') return sql<boolean>`${statusIs(status)} and ${startsAfter(now)}`;
  if (status === 'expired') return sql<boolean>`(${statusIs(status)} or ${isOverdue(now)})`;
  return status ? statusIs(status) : sql.lit(true);
}

export const readBooking = async (ctx: StaffContext, id: string) =>
  presentBooking(ctx, await selectBookings(ctx).where(idIs(id)).executeTakeFirstOrThrow());

export async function bookingsOfDay(ctx: StaffContext, date: string, status?: ReservationStatus) {
  const rows = await selectBookings(ctx)
    .where('date', '=', date)
    .where(readsAs(status, ctx.now))
    .orderBy('startsAt')
    .orderBy('reservations.id')
    .execute();
  return rows.map((row) => presentBooking(ctx, row));
}

export const listBookings: Handler<Endpoints['listBookings']> = async (
  ctx,
  { date, status, ...paging },
) => {
  if (date) return wholeList(await bookingsOfDay(ctx, date, status));
  const matching = selectBookings(ctx).where(readsAs(status, ctx.now));
  const page = await pageByTime(matching, ['startsAt', 'reservations.id', 'asc'], paging);
  return mapPage(page, (row) => presentBooking(ctx, row));
};
