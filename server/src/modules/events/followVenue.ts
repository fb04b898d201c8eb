import type { Context } from '../../context';
import { serviceDayAt } from '../../venueTime';
import { lockLiveEventsAt } from './eventRecord';
import { tellListWhatMoved } from './tellList';
import { lockSetting } from './whenAndWhere';

/** Brings a venue's coming events along after its address or zone changed. Their instants stay. */
export async function followVenue(ctx: Context, venueId: string): Promise<void> {
  const { home, timeZone } = await lockSetting(ctx, venueId);
  for (const event of await lockLiveEventsAt(ctx, venueId)) {
    const changes = {
      ...(event.hasOwnAddress ? {} : home),
      date: serviceDayAt(event.startsAt, timeZone),
    };
    await ctx.db.updateTable('events').set(changes).where('id', '=', event.id).execute();
    await tellListWhatMoved(ctx, event, { ...event, ...changes });
  }
}
