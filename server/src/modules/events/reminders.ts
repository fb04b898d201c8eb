import { eventPhase, HOUR_MS } from '@partiu/contract';
import { sql } from 'kysely';
import type { Sweep } from '../../module';
import { selectEvents } from './eventRecord';
import { tellList } from './tellList';

const REMIND_BEFORE_MS = 3 * HOUR_MS;
const BATCH = 50;

export const reminderTime = (startsAt: Date) => new Date(startsAt.getTime() - REMIND_BEFORE_MS);

export const remindLists: Sweep = async (ctx) => {
  const due = await selectEvents(ctx)
    .where(sql<boolean>`not events.reminded`)
    .where('startsAt', '<=', new Date(ctx.now.getTime() + REMIND_BEFORE_MS))
    .orderBy('startsAt')
    .limit(BATCH)
    .forNoKeyUpdate('events')
    .skipLocked()
    .execute();
  if (due.length === 0) return 0;

  await ctx.db
    .updateTable('events')
    .set({ reminded: true })
    .where('id', '=', sql<string>`any(${due.map(({ id }) => id)})`)
    .execute();
  for (const event of due) {
    if (event.confirmedCount === 0 || eventPhase(event, ctx.now) !== 'upcoming') continue;
    // Whoever joined this close to the start has not had time to forget.
    const joinedBefore = reminderTime(event.startsAt);
    await tellList(ctx, event, 'reminder', { joinedBefore, mailUntil: event.startsAt });
  }
  return due.length;
};
