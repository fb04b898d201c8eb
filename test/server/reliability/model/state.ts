import { HOUR_MS, shiftDate } from '@partiu/contract';
import { sql } from 'kysely';

// The model reads raw rows and states each rule afresh, so that it shares no mistake with the server.

/** A reservation can move twice between two looks at it, so the test's database notes every move. */
export async function keepJournal(db) {
  await sql`create table journal (id uuid default new_id(), reservation_id uuid, move text)`.execute(
    db,
  );
  await sql`
    create function note_move() returns trigger language plpgsql as $$ begin
      insert into journal (reservation_id, move)
      values (new.id, concat_ws(' ', coalesce(old.status, 'new'), '>', new.status, 'by ' || new.cancelled_by));
      return null;
    end $$
  `.execute(db);
  await sql`
    create trigger note_move after insert or update of status on reservations for each row execute function note_move()
  `.execute(db);
}

const TABLES = `users venues reservations journal slotLoads waitlistEntries events rsvps checkIns
  challenges ledgerEntries rewards redemptions reviews notifications`.split(/\s+/);

/** Every row made since the id `since`. Ids sort in order of creation. */
export async function readState({ db, clock }, since) {
  const entries = [['now', clock.now()]];
  for (const table of TABLES) {
    const rows = db.selectFrom(table).selectAll();
    const recent = rows.where(table === 'slotLoads' ? 'venueId' : 'id', '>', since);
    entries.push([table, await recent.orderBy(sql`1, 2, 3`).execute()]);
  }
  return Object.fromEntries(entries);
}

export function where(rows, values) {
  const wanted = Object.entries(values);
  return rows.filter((row) => wanted.every(([column, value]) => row[column] === value));
}
export const byId = (rows, id) => rows.find((row) => row.id === id);
export const total = (rows, column) => rows.reduce((sum, row) => sum + row[column], 0);

export function added({ before, after }, table) {
  const known = new Set(before[table].map(({ id }) => id));
  return after[table].filter(({ id }) => !known.has(id));
}

// Every venue here is in São Paulo, whose day turns at 05:00, which is 08:00 UTC.
export const today = ({ now }) => new Date(now - 8 * HOUR_MS).toISOString().slice(0, 10);
export const startOf = ({ date, slot }) =>
  Date.parse(`${slot < '05:00' ? shiftDate(date, 1) : date}T${slot}-03:00`);

export const isActive = ({ status }) => status === 'pending' || status === 'approved';

export const tablesIn = (reservations, { venueId, date, slot }) =>
  where(reservations, { venueId, date, slot }).filter(isActive).length;

/** The active reservations, less the requests that are past their time but not yet swept. */
export const standingTables = ({ reservations, now }) =>
  reservations.filter((row) => isActive(row) && (row.status === 'approved' || row.startsAt > now));

export const isOverdue = ({ now }, code) => code.status === 'issued' && code.expiresAt <= now;

export const isUpcoming = ({ now }, event) => !event.cancelledAt && event.startsAt > now;

export const worksAt = ({ managerId, owner, host }, person) =>
  managerId && [owner, host].includes(person);

/** An unpublished venue is seen only by its staff and by those who still hold something there. */
export function canSee(state, venue, person) {
  const userId = person.user.id;
  const mine = { userId, venueId: venue.id };
  const lists = where(state.events, { venueId: venue.id }).filter(
    ({ id }) => where(state.rsvps, { userId, eventId: id }).length > 0,
  );
  const plans = [...where(state.reservations, mine).filter(isActive), ...lists];
  return (
    venue.published ||
    worksAt(venue, person) ||
    plans.some(({ startsAt }) => state.now - startsAt < 6 * HOUR_MS) ||
    where(state.redemptions, { ...mine, status: 'issued' }).some((code) => !isOverdue(state, code))
  );
}
