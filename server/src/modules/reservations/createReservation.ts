import type { Endpoints } from '@partiu/contract';
import type { Handler } from '../../module';
import { refuse } from '../../refusal';
import { rememberContact } from '../accounts/profile';
import { stopWaitingForTable } from '../waitlist/entries';
import { checkRequest } from './checkRequest';
import { presentTicket } from './guestView';
import { tellGuest, tellStaff } from './news';
import { reminderTime } from './reminders';
import { takePlace } from './slotLoads';

export const createReservation: Handler<Endpoints['createReservation']> = async (ctx, request) => {
  const { db, now, user } = ctx;
  const { venue, slot } = await checkRequest(ctx, request);
  // Spares the writes below when the slot is plainly full. `takePlace` has the last word.
  if (!slot.available) refuse('SLOT_FULL');

  const approved = request.partySize <= (venue.autoApproveUpTo ?? 0);
  const row = await db
    .insertInto('reservations')
    .values({
      ...request,
      userId: user.id,
      startsAt: slot.startsAt,
      status: approved ? 'approved' : 'pending',
      remindAt: reminderTime(slot.startsAt, now),
      createdAt: now,
      updatedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const ticket = { ...venue, ...row };

  await rememberContact(ctx, request);
  await stopWaitingForTable(ctx, request);
  await tellStaff(ctx, approved ? 'booked' : 'requested', ticket);
  if (approved) await tellGuest(ctx, 'approved', ticket);

  await takePlace(ctx, request, { capacity: venue.slotCapacity });
  return presentTicket(ctx, ticket);
};
