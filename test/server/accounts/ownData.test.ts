import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { findDifferences } from '@partiu/server/ops/audit';
import { aBusyPerson } from '../../support/busyPerson';
import { dump } from '../../support/dump';
import { outcome } from '../../support/outcomes';
import { SATURDAY, useServer } from '../../support/useServer';

// Mail never leaves, so that the queue still holds its jobs when the database is dumped.
const server = useServer({
  mailer: { sendMail: ({ to }) => Promise.reject(new Error(`450 <${to}>: try later`)) },
});

/** Read from the catalogue, so that a new table is held to these tests without anyone listing it. */
async function tablesThatKnowPeople() {
  const { rows } = await sql`
    select conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass
    union
    select table_name::text from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and column_name in ('user_id', 'email')
  `.execute(server.db);
  return rows.map(({ name }) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()));
}

test('the export has rows from every table that knows the person', async () => {
  const { person } = await aBusyPerson(server, 'Eulália Exportada');
  const data = await person.exportMe();
  const tables = await tablesThatKnowPeople();
  expect(tables).toContain('ledgerEntries');
  expect(tables.filter((table) => !data[table]?.length)).toEqual([]);
  expect(data.user).toMatchObject({
    authSubject: person.email,
    displayName: 'Eulália Exportada',
    points: 20,
  });
});

test('the export holds no secret and nothing about other people', async () => {
  const { person, owner, other } = await aBusyPerson(server, 'Eulália Exportada');
  const text = JSON.stringify(await person.exportMe());
  expect(text).not.toMatch(/secret|token|nonce|hash|sealed/i);
  for (const { email, user } of [owner, other]) {
    for (const trace of [email, user.id, user.displayName]) expect(text).not.toContain(trace);
  }
});

test('after a deletion, a dump holds nothing of the person, queued jobs included', async () => {
  const { person, contact } = await aBusyPerson(server, 'Zuleika Apagada');
  const traces = [person.email, person.user.id, 'Zuleika', contact.phone];
  const tracesIn = (text) => traces.filter((trace) => text.includes(trace));
  await expect.poll(() => dump(server.databaseUrl)).toContain('try later');
  const before = await dump(server.databaseUrl);
  expect(tracesIn(before)).toEqual(traces);
  expect(before).not.toContain(person.token);

  await person.deleteMe();
  expect(tracesIn(await dump(server.databaseUrl))).toEqual([]);
  expect(await outcome(person.getMe())).toBe('UNAUTHENTICATED');
  expect(await findDifferences(server.db)).toEqual([]);
});

test("a guest's deletion gives back the table, the place on the list, the stock and the stars", async () => {
  const { person, owner, asGuest } = await aBusyPerson(server, 'Gil Convidado');
  const { id } = asGuest.venue;
  await person.deleteMe();

  const slots = await owner.listSlots({ id, date: SATURDAY });
  expect(slots.items.find(({ slot }) => slot === '20:00').available).toBe(true);
  expect((await owner.listBookings({ id, date: SATURDAY })).items).toMatchObject([
    { status: 'cancelled', guestName: '', note: '' },
  ]);
  expect(await owner.getEvent({ id: asGuest.event.id })).toMatchObject({ confirmedCount: 0 });
  expect((await owner.listVenueRewards({ id })).items).toMatchObject([{ stock: 5 }]);
  expect(await owner.getVenue({ id })).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
  expect(
    await server.db.selectFrom('checkIns').select('userId').where('venueId', '=', id).execute(),
  ).toEqual([{ userId: null }]);
});

test("an owner's deletion closes the venue, tells its guests and refunds their codes", async () => {
  const { person, other, photo, asOwner } = await aBusyPerson(server, 'Dora Dona');
  await person.deleteMe();

  expect(await outcome(server.nobody.getVenue({ id: asOwner.venue.id }))).toBe('NOT_FOUND');
  expect((await fetch(photo.url)).status).toBe(404);
  expect(await other.getReservation({ id: asOwner.reservation.id })).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'venue',
  });
  expect((await other.getMe()).points).toBe(30);
  const told = (await other.listNotifications()).items.map(({ refId }) => refId);
  expect(told).toEqual(
    expect.arrayContaining([asOwner.reservation.id, asOwner.event.id, asOwner.redemption.id]),
  );
});
