import { sql, type Expression } from 'kysely';
import type { Sweep } from '../../module';
import { ticketColumns } from './guestView';
import { tellGuest, tellStaff } from './news';

const LEAD = sql`interval '2 hours'`;
const QUIET = sql`interval '15 minutes'`;
const BATCH = 100;

/** SQL for when to remind: never, if that would come right after the booking or its approval. */
export const reminderTime = (startsAt: Date | Expression<Date>, now: Date) =>
  sql<Date | null>`(
    select due from (select ${startsAt}::timestamptz - ${LEAD} as due) as reminder
    where due >= ${now}::timestamptz + ${QUIET}
  )`;

/** Reminds guests of approved tables, and venues of requests that they have not answered. */
export const sendReminders: Sweep = async (ctx) => {
  const due = await ctx.db
    .updateTable('reservations')
    .from('venues')
    .set({ remindAt: null })
    .whereRef('venues.id', '=', 'reservations.venueId')
    .where(
      sql<boolean>`reservations.id = any(array(
        select id from reservations where remind_at <= ${ctx.now}
        order by remind_at limit ${BATCH} for no key update skip locked
      ))`,
    )
    .returningAll('reservations')
    .returning(ticketColumns)
    .execute();

  for (const ticket of due) {
    if (ticket.startsAt <= ctx.now || ticket.attendance) continue;
    if (ticket.status === 'approved') await tellGuest(ctx, 'reminder', ticket);
    else await tellStaff(ctx, 'unanswered', ticket);
  }
  return due.length;
};
