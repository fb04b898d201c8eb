import { BOOKING_NOTICE_MS, type Endpoints } from '@partiu/contract';
import { sql } from 'kysely';
import type { UserContext } from '../../context';
import { pageOfList } from '../../db/paging';
import { sendWithNext } from '../../db/transaction';
import type { Handler, Sweep } from '../../module';
import { toLocal } from '../../venueTime';
import { deleteOwn } from '../accounts/deleteOwn';

const lastCall = (now: Date) => new Date(now.getTime() + BOOKING_NOTICE_MS);

const listIsOpen = (now: Date) =>
  sql<boolean>`(events.starts_at > ${now} and events.cancelled_at is null)`;

/** What the caller is waiting for and could still get, soonest first. */
export async function myWaits({ db, now, user }: UserContext) {
  const startsAt = sql<Date>`coalesce(events.starts_at, entry.starts_at)`;
  const waits = await db
    .selectFrom('waitlistEntries as entry')
    .innerJoin('venues', 'venues.id', 'entry.venueId')
    .leftJoin('events', 'events.id', 'entry.eventId')
    .select(['entry.id', 'entry.venueId', 'eventId', 'slot', 'partySize', 'entry.createdAt'])
    .select(({ fn }) => [
      fn.coalesce('events.name', 'venues.name').as('name'),
      fn.coalesce('events.date', 'entry.date').as('date'),
      startsAt.as('startsAt'),
      'timeZone',
    ])
    .where('userId', '=', user.id)
    .where((eb) => eb.or([eb('entry.startsAt', '>=', lastCall(now)), listIsOpen(now)]))
    .orderBy(startsAt)
    .orderBy('entry.id')
    .execute();
  return waits.map((wait) => ({ ...wait, localStartsAt: toLocal(wait.startsAt, wait.timeZone) }));
}

export const listWaitlist: Handler<Endpoints['listWaitlist']> = async (ctx, paging) =>
  pageOfList(await myWaits(ctx), paging);

export const leaveWaitlist = deleteOwn('waitlistEntries');

/** A guest who gets a table cannot take another there that day, so there is nothing left to wait for. */
export async function stopWaitingForTable(
  { db, user }: UserContext,
  { venueId, date }: { venueId: string; date: string },
): Promise<void> {
  const waits = db
    .deleteFrom('waitlistEntries')
    .where((eb) => eb.and({ userId: user.id, venueId, date }));
  await sendWithNext(db, waits.compile());
}

export const forgetLapsedWaits: Sweep = async ({ db, now }) => {
  const { rows } = await sql`
    delete from waitlist_entries where id = any(array(
      select id from waitlist_entries where starts_at < ${lastCall(now)}
      union all
      select entry.id from waitlist_entries as entry join events on events.id = event_id where not ${listIsOpen(now)}
      limit 1000
    )) returning id
  `.execute(db);
  return rows.length;
};
