import { canCallOff, canMarkAttendance, type Endpoints } from '@partiu/contract';
import type { Context } from '../../context';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { serviceDayAt } from '../../venueTime';
import { idIs } from '../reservations/conditions';
import { selectTickets } from '../reservations/guestView';
import { applyMove } from '../reservations/moves';
import { readBooking } from './bookings';

async function lockBooking(ctx: Context, id: string) {
  const booking = await selectTickets(ctx)
    .where(idIs(id))
    .forNoKeyUpdate('reservations')
    .executeTakeFirstOrThrow();
  return { booking, today: serviceDayAt(ctx.now, booking.timeZone) };
}

export const setAttendance: Handler<Endpoints['setAttendance']> = async (
  ctx,
  { id, attendance },
) => {
  const { db, now } = ctx;
  const { booking, today } = await lockBooking(ctx, id);
  if (!canMarkAttendance(booking, attendance, { now, today })) refuse('INVALID_STATUS_CHANGE');
  await db
    .updateTable('reservations')
    .set({ attendance, updatedAt: now })
    .where(idIs(id))
    .execute();
  return readBooking(ctx, id);
};

export const callOffBooking: Handler<Endpoints['callOffBooking']> = async (ctx, { id, reason }) => {
  const { booking, today } = await lockBooking(ctx, id);
  if (!canCallOff(booking, today)) refuse('INVALID_STATUS_CHANGE');
  await applyMove(ctx, 'callOff', idIs(id), reason);
  return readBooking(ctx, id);
};
