import { offeredSlots, type Endpoints } from '@partiu/contract';
import { sql } from 'kysely';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { slotStart } from '../../venueTime';
import { applyMove } from '../reservations/moves';
import { takePlace } from '../reservations/slotLoads';
import { checkDate } from '../reservations/slots';
import { readBooking } from './bookings';
import { selectPlan } from './dayBook';

/** A table that staff take down. It shares the slot's capacity, but not a guest's other limits. */
export const createBooking: Handler<Endpoints['createBooking']> = async (
  ctx,
  { id: venueId, ...request },
) => {
  const { db, now } = ctx;
  const { date, slot } = request;
  const venue = await selectPlan(ctx)
    .where('managerId', 'is not', null)
    .forKeyShare()
    .executeTakeFirstOrThrow();
  const today = checkDate(ctx, venue, date);
  if (!offeredSlots(venue, date).includes(slot)) refuse('SLOT_NOT_OFFERED');

  // A slot that has begun may still count requests that the sweep has not reached.
  await applyMove(ctx, 'expire', sql`(venue_id, date, slot) = (${venueId}, ${date}, ${slot})`);

  const { id } = await db
    .insertInto('reservations')
    .values({
      ...request,
      venueId,
      startsAt: slotStart(date, slot, venue.timeZone),
      status: 'approved',
      attendance: request.source === 'walk_in' && date === today ? 'arrived' : null,
      createdAt: now,
      updatedAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const booking = await readBooking(ctx, id);
  await takePlace(ctx, booking, { capacity: venue.slotCapacity, evenIfClosed: true });
  return booking;
};
