import type { Endpoints } from '@partiu/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Handler } from '../../module';
import { cancelVenueEvents, leaveAllLists } from '../events/windUp';
import { callOffVenueReservations, cancelGuestReservations } from '../reservations/windUp';
import { refundVenueCodes, returnUnusedCodes } from '../rewards/windUp';

/** The venue's row stays, unpublished, since its guests' histories point at it. */
async function closeVenue(ctx: Context, venueId: string): Promise<void> {
  const { db, now } = ctx;
  await db
    .updateTable('venues')
    .set({ published: false, phone: null, description: '', photoIds: [] })
    .where('id', '=', venueId)
    .execute();
  for (const table of ['staff', 'menuSections'] as const) {
    await db.deleteFrom(table).where('venueId', '=', venueId).execute();
  }
  await callOffVenueReservations(ctx, venueId);
  await cancelVenueEvents(ctx, venueId);
  await refundVenueCodes(ctx, venueId);
  await db
    .updateTable('challenges')
    .set({ endsAt: sql`least(ends_at, ${now})` })
    .where('venueId', '=', venueId)
    .execute();
  await db.updateTable('reviews').set({ reply: null }).where('venueId', '=', venueId).execute();
}

export const deleteMe: Handler<Endpoints['deleteMe']> = async (ctx) => {
  const { db, user } = ctx;
  // FOR UPDATE waits for bookings under way at these venues, and holds back the next ones.
  const venues = await db
    .selectFrom('venues')
    .select('id')
    .where('managerId', '=', user.id)
    .orderBy('id')
    .forUpdate()
    .execute();
  for (const venue of venues) await closeVenue(ctx, venue.id);

  await db.deleteFrom('waitlistEntries').where('userId', '=', user.id).execute();
  await cancelGuestReservations(ctx, user.id);
  await leaveAllLists(ctx, user.id);
  await returnUnusedCodes(ctx, user.id);

  // A report outlives its author, so their words go. Most other rows follow by cascade.
  await db.updateTable('reports').set({ details: '' }).where('userId', '=', user.id).execute();
  const { authSubject } = await db
    .deleteFrom('users')
    .where('id', '=', user.id)
    .returning('authSubject')
    .executeTakeFirstOrThrow();
  for (const table of ['staff', 'signInCodes'] as const)
    await db.deleteFrom(table).where('email', '=', authSubject).execute();
};
