import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { administer } from '../../../dev/server/databases';
import { anEvent } from '../../support/events';
import { aPerson, aPlace, visit } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { aChallenge, aReward } from '../../support/points';
import { createTestDatabase, startTestServer } from '../../support/testServer';
import { deliveredTo, FRIDAY, SATURDAY } from '../../support/useServer';

const hoursFromUtc = { UTC: 0, 'America/Sao_Paulo': -3, 'Asia/Tokyo': 9 };
const zones = Object.keys(hoursFromUtc);
const cities = [
  { city: 'Manaus', state: 'AM', lat: -3.119, lng: -60.0217, offset: '-04:00' },
  { city: 'Rio Branco', state: 'AC', lat: -9.9747, lng: -67.81, offset: '-05:00' },
];

/** One Friday night at a venue, and the week after, with each rule tried on both sides of its minute. */
async function aNightOut(server, { offset, ...where }) {
  const local = (date, time) => new Date(`${date}T${time}${offset}`).toISOString();
  const itIs = (date, time) => server.clock.set(local(date, time));
  const origin = { lat: where.lat, lng: where.lng };
  const lists = async (search, { id }) => (await search).items.some((item) => item.id === id);

  itIs(FRIDAY, '17:59');
  const place = await aPlace(server, {
    ...where,
    hours: { fri: [{ opens: '18:00', closes: '02:00' }] },
    slots: ['00:00', '00:30'],
    closedDates: ['2027-03-12'],
  });
  const { id, owner } = place;
  const [ana, bia] = [await aPerson(server, 'Ana', 'en'), await aPerson(server)];
  const book = (guest, slot, date = FRIDAY) =>
    guest.createReservation({ venueId: id, date, slot, partySize: 2 });
  const isOpen = () => lists(ana.searchVenues({ ...origin, openNow: true }), place);
  async function remindersAt(date, time) {
    itIs(date, time);
    await server.sweep();
    return (await ana.listNotifications()).items.filter(({ topic }) => topic === 'reminder').length;
  }

  const event = await anEvent(owner, place, { localStartsAt: `${SATURDAY}T01:00` });
  expect(event).toMatchObject({ date: FRIDAY, startsAt: local(SATURDAY, '01:00') });
  expect((await aChallenge(place, { lastDate: FRIDAY })).endsAt).toBe(local(SATURDAY, '05:00'));
  expect(await isOpen()).toBe(false);

  itIs(FRIDAY, '18:00');
  expect(await isOpen()).toBe(true);
  expect(await outcome(book(ana, '00:30', '2027-03-12'))).toBe('SLOT_NOT_OFFERED');
  const table = await owner.moveReservation({
    id: (await book(ana, '00:30')).id,
    status: 'approved',
  });
  expect(table).toMatchObject({ date: FRIDAY, startsAt: local(SATURDAY, '00:30') });
  const [mail] = await deliveredTo(server, ana.email);
  expect(mail.text).toMatch(/Saturday,? 6 March at 00:30/);
  expect(mail.attachments[0].content).toContain(
    `DTSTART:${table.startsAt.replace(/[-:]|\.000/g, '')}`,
  );

  await ana.joinList({ id: event.id });
  expect([
    await remindersAt(FRIDAY, '21:59'),
    await remindersAt(FRIDAY, '22:29'),
    await remindersAt(FRIDAY, '22:30'),
  ]).toEqual([0, 1, 2]);
  expect(await outcome(visit(ana, place, event))).toBe('OUTSIDE_EVENT_WINDOW');

  itIs(FRIDAY, '23:45');
  const { items } = await bia.searchVenues({
    ...origin,
    date: FRIDAY,
    time: '00:00',
    partySize: 2,
  });
  expect(items.find((venue) => venue.id === id).freeSlots).toEqual(['00:30']);
  expect(await outcome(book(bia, '00:00'))).toBe('SLOT_TOO_SOON');
  const unanswered = { id: (await book(bia, '00:30')).id };
  itIs(SATURDAY, '00:29');
  expect((await bia.getReservation(unanswered)).status).toBe('pending');
  itIs(SATURDAY, '00:30');
  expect((await bia.getReservation(unanswered)).status).toBe('expired');
  itIs(SATURDAY, '01:00');
  expect(await outcome(bia.joinList({ id: event.id }))).toBe('LIST_CLOSED');

  itIs(SATURDAY, '04:59');
  expect(await visit(ana, place, event)).toMatchObject({ arrived: true });
  expect(await owner.getTonight({ id })).toMatchObject({ date: FRIDAY, tables: 1, checkIns: 1 });
  expect((await owner.getDayBook({ id })).items).toContainEqual(
    expect.objectContaining({ id: table.id, pastVisits: 0 }),
  );
  const code = await ana.redeemReward({ id: (await aReward(place, { costPoints: 10 })).id });
  expect(code.localExpiresAt).toBe('2027-03-13T04:59');

  itIs(SATURDAY, '05:00');
  expect(await owner.getTonight({ id })).toMatchObject({ date: SATURDAY, tables: 0, checkIns: 0 });
  expect(await lists(bia.searchEvents(origin), event)).toBe(true);
  // The table and the scan before 05:00 were one night's visit.
  await book(ana, '00:00', '2027-03-19');
  expect((await owner.getDayBook({ id, date: '2027-03-19' })).items).toMatchObject([
    { pastVisits: 1 },
  ]);
  itIs(SATURDAY, '07:01');
  expect(await lists(bia.searchEvents(origin), event)).toBe(false);

  itIs('2027-03-13', '04:58');
  expect((await ana.getRedemption({ id: code.id })).status).toBe('issued');
  itIs('2027-03-13', '04:59');
  await server.sweep();
  expect((await ana.getMe()).points).toBe(10);
  const weeks = (await owner.listWeekFigures({ id })).items.filter(({ checkIns }) => checkIns > 0);
  expect(weeks).toMatchObject([{ firstDate: '2027-02-27', checkIns: 1, requests: 2 }]);
}

describe.each(zones)('with the database in %s', (databaseZone) => {
  let server;
  beforeAll(async () => {
    const database = await createTestDatabase();
    await administer(
      `alter database ${new URL(database.url).pathname.slice(1)} set timezone to '${databaseZone}'`,
    );
    server = await startTestServer({ database });
  });
  afterEach(() => vi.unstubAllEnvs());
  afterAll(() => server.stop());

  describe.each(zones)('and the server in %s', (serverZone) => {
    test.each(cities)('a night in $city follows its own clock', async (city) => {
      vi.stubEnv('TZ', serverZone);
      expect(new Date(`${FRIDAY}T12:00Z`).getHours()).toBe(12 + hoursFromUtc[serverZone]);
      expect(
        (await sql`select current_setting('timezone') as zone`.execute(server.db)).rows,
      ).toEqual([{ zone: databaseZone }]);
      await aNightOut(server, city);
    });
  });
});
