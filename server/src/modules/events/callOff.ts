import type { Endpoints } from '@partiu/contract';
import type { Context } from '../../context';
import type { Handler } from '../../module';
import { lockLiveEvent, presentEvent, type EventRecord } from './eventRecord';
import { tellList } from './tellList';

/** The list stays, so that each guest's ticket says what happened. */
export async function callOff(ctx: Context, event: EventRecord, reason?: string) {
  const changes = { cancelledAt: ctx.now, cancelReason: reason || null };
  await ctx.db.updateTable('events').set(changes).where('id', '=', event.id).execute();
  await ctx.db.deleteFrom('waitlistEntries').where('eventId', '=', event.id).execute();
  const cancelled = { ...event, ...changes, cancelled: true };
  await tellList(ctx, cancelled, 'cancelled');
  return cancelled;
}

export const cancelEvent: Handler<Endpoints['cancelEvent']> = async (ctx, { id, reason }) =>
  presentEvent(ctx, await callOff(ctx, await lockLiveEvent(ctx, id), reason));
