import { DAY_MS, HOUR_MS } from '@partiu/contract';
import type { Context } from '../../context';
import { serviceDayAt } from '../../venueTime';
import { idIs, startsAfter, statusIs } from './conditions';

/** Marks the guest's approved table for tonight as arrived, and says whether there was one. */
export async function markTableArrived(
  { db, now }: Context,
  userId: string,
  venueId: string,
): Promise<boolean> {
  const tables = await db
    .selectFrom('reservations')
    .innerJoin('venues', 'venues.id', 'venueId')
    .select(['reservations.id', 'date', 'startsAt', 'timeZone'])
    .where('userId', '=', userId)
    .where('venueId', '=', venueId)
    .where(statusIs('approved'))
    .where(startsAfter(new Date(now.getTime() - DAY_MS)))
    .orderBy('startsAt')
    .execute();
  // The hour either side is for a table close to the turn of the day.
  const table = tables.find(
    ({ date, startsAt, timeZone }) =>
      date === serviceDayAt(now, timeZone) ||
      Math.abs(startsAt.getTime() - now.getTime()) <= HOUR_MS,
  );
  if (!table) return false;

  const marked = await db
    .updateTable('reservations')
    .set({ attendance: 'arrived', updatedAt: now })
    .where(idIs(table.id))
    .where(statusIs('approved'))
    .returning('id')
    .executeTakeFirst();
  return marked !== undefined;
}
