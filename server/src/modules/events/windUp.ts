import { sql } from 'kysely';
import type { Context } from '../../context';
import { tellWaitingForEvent } from '../waitlist/notifyWaiting';
import { callOff } from './callOff';
import { lockLiveEventsAt } from './eventRecord';

/** Takes a person off every list, past ones too. The caller holds the lock on their account. */
export async function leaveAllLists(ctx: Context, userId: string): Promise<void> {
  const { db, now } = ctx;
  const theirLists = db.selectFrom('rsvps').select('eventId').where('userId', '=', userId);
  const lists = await db
    .updateTable('events')
    .set((eb) => ({ confirmedCount: eb('confirmedCount', '-', 1) }))
    .where('id', 'in', theirLists)
    .returning(['id', sql<boolean>`starts_at > ${now}`.as('open')])
    .execute();
  await db.deleteFrom('rsvps').where('userId', '=', userId).execute();
  for (const { id, open } of lists) if (open) await tellWaitingForEvent(ctx, id);
}

export async function cancelVenueEvents(ctx: Context, venueId: string): Promise<void> {
  for (const event of await lockLiveEventsAt(ctx, venueId)) await callOff(ctx, event);
}
