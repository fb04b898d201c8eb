import {
  addressLine,
  reservationStatusAt,
  RUNNING_LATE_MS,
  type Endpoints,
} from '@partiu/contract';
import { sql } from 'kysely';
import type { Asker, Context } from '../../context';
import type { Row } from '../../db/database';
import { mapPage, pageByTime } from '../../db/paging';
import type { Handler } from '../../module';
import { optionalPhotoUrl } from '../photos/photoUrl';
import { idIs, isOverdue, startsAfter, statusIs } from './conditions';

/** What a ticket and its notifications say about the venue. */
export const ticketColumns = [
  'venues.name as venueName',
  'venues.phone as venuePhone',
  'venues.photoIds',
  'venues.street',
  'venues.number',
  'venues.district',
  'venues.city',
  'venues.state',
  'venues.lat',
  'venues.lng',
  'venues.timeZone',
] as const;

export const selectTickets = ({ db }: Context) =>
  db
    .selectFrom('reservations')
    .innerJoin('venues', 'venues.id', 'reservations.venueId')
    .selectAll('reservations')
    .select(ticketColumns);

/** A reservation's row, with `ticketColumns`. */
export type Ticket = Awaited<ReturnType<ReturnType<typeof selectTickets>['execute']>>[number];

export const presentTicket = (ctx: Context, ticket: Ticket) => ({
  ...ticket,
  status: reservationStatusAt(ticket, ctx.now),
  venue: {
    name: ticket.venueName,
    photo: optionalPhotoUrl(ctx, ticket.photoIds[0], 'card'),
    address: addressLine(ticket),
    lat: ticket.lat,
    lng: ticket.lng,
    phone: ticket.venuePhone,
  },
});

/** The one table that a guest may hold at a venue on a day. */
export const heldTable = (
  { db, now }: Asker,
  holder: Pick<Row<'reservations'>, 'userId' | 'venueId' | 'date'>,
) =>
  db
    .selectFrom('reservations')
    .select(['id', isOverdue(now).as('overdue')])
    .where((eb) => eb.and(holder))
    .where(statusIs('pending', 'approved'));

export const getReservation: Handler<Endpoints['getReservation']> = async (ctx, { id }) =>
  presentTicket(
    ctx,
    await selectTickets(ctx)
      .where(idIs(id))
      .where('userId', '=', ctx.user.id)
      .executeTakeFirstOrThrow(),
  );

export const listReservations: Handler<Endpoints['listReservations']> = async (
  ctx,
  { when, ...paging },
) => {
  const lateSince = new Date(ctx.now.getTime() - RUNNING_LATE_MS);
  const isUpcoming = sql<boolean>`(${startsAfter(lateSince)} and (${startsAfter(ctx.now)} or ${statusIs('approved')}))`;
  const mine = selectTickets(ctx)
    .where('userId', '=', ctx.user.id)
    .$if(when === 'upcoming', (query) => query.where(isUpcoming))
    .$if(when === 'past', (query) => query.where((eb) => eb.not(isUpcoming)));
  const direction = when === 'upcoming' ? 'asc' : 'desc';
  const page = await pageByTime(mine, ['startsAt', 'reservations.id', direction], paging);
  return mapPage(page, (ticket) => presentTicket(ctx, ticket));
};
