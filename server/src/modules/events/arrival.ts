import { startsOpenForCheckIn } from '@partiu/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';

/**
 * Ticks a guest's name after a scan, and says whether it was on a list. An event's code ticks that
 * event's list; the venue's ticks each of its lists that is taking check-ins.
 */
export async function markListArrived(
  { db, now }: Context,
  userId: string,
  venueId: string,
  eventId?: string | null,
): Promise<boolean> {
  const { earliest, latest } = startsOpenForCheckIn(now);
  const ticked = await db
    .updateTable('rsvps')
    .from('events')
    .set({ arrivedAt: sql`coalesce(arrived_at, ${now})` })
    .whereRef('events.id', '=', 'rsvps.eventId')
    .where('userId', '=', userId)
    .where('venueId', '=', venueId)
    .where('cancelledAt', 'is', null)
    .where((eb) => eb.between('startsAt', earliest, latest))
    .where((eb) => (eventId ? eb('events.id', '=', eventId) : eb.lit(true)))
    .returning('rsvps.id')
    .execute();
  return ticked.length > 0;
}
