import { holdsPlace, type ReservationStatus } from '@partiu/contract';
import { sql, type Expression } from 'kysely';
import type { Context } from '../../context';
import type { Sweep } from '../../module';
import { tellWaitingForSlots } from '../waitlist/notifyWaiting';
import { isOverdue, startsAfter, statusIs } from './conditions';
import { ticketColumns, type Ticket } from './guestView';
import { tellGuest } from './news';
import { reminderTime } from './reminders';
import { releasePlaces } from './slotLoads';
import type { GuestTopic } from './wording';

const EXPIRY_BATCH = 100;

interface Move {
  from: ReservationStatus[];
  to: ReservationStatus;
  by: 'guest' | 'venue' | null;
  when?: (now: Date) => Expression<boolean>;
  tells: GuestTopic | null;
}

const pending: ReservationStatus[] = ['pending'];
const active: ReservationStatus[] = ['pending', 'approved'];

/** Every way in which a reservation's status can change. */
const moves = {
  approve: { from: pending, to: 'approved', by: 'venue', when: startsAfter, tells: 'approved' },
  decline: { from: pending, to: 'declined', by: 'venue', when: startsAfter, tells: 'declined' },
  expire: { from: pending, to: 'expired', by: null, when: isOverdue, tells: 'expired' },
  cancel: { from: active, to: 'cancelled', by: 'guest', when: startsAfter, tells: null },
  callOff: { from: active, to: 'cancelled', by: 'venue', tells: 'called_off' },
} satisfies Record<string, Move>;

/**
 * Makes a move on those of the chosen reservations that allow it, and returns them. The check and
 * the change are one statement, so of two rival moves only one finds its row.
 */
export async function applyMove(
  ctx: Context,
  name: keyof typeof moves,
  chosen: Expression<boolean>,
  reason?: string,
): Promise<Ticket[]> {
  const { db, now } = ctx;
  const { from, to, by, when, tells }: Move = moves[name];
  const moved = await db
    .updateTable('reservations')
    .from('venues')
    .set({
      status: to,
      reason: reason || null,
      cancelledBy: to === 'cancelled' ? by : null,
      answeredAt: to === 'approved' || to === 'declined' ? now : undefined,
      remindAt: to === 'approved' ? reminderTime(sql.ref('startsAt'), now) : null,
      attendance: null,
      updatedAt: now,
    })
    .whereRef('venues.id', '=', 'reservations.venueId')
    .where(chosen)
    .where(statusIs(...from))
    .where(when?.(now) ?? sql.lit(true))
    .returningAll('reservations')
    .returning(ticketColumns)
    .execute();

  if (tells) for (const ticket of moved) await tellGuest(ctx, tells, ticket);
  if (moved.length > 0 && !holdsPlace(to)) {
    await releasePlaces(
      ctx,
      moved.map(({ id }) => id),
    );
    await tellWaitingForSlots(ctx, moved);
  }
  return moved;
}

export const expireOverdue: Sweep = async (ctx) => {
  const batch = sql<boolean>`reservations.id = any(array(
    select id from reservations where ${isOverdue(ctx.now)}
    order by starts_at limit ${EXPIRY_BATCH} for no key update skip locked
  ))`;
  return (await applyMove(ctx, 'expire', batch)).length;
};
