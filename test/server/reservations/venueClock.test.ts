import { shiftDate } from '@partiu/contract';
import { expect, test } from 'vitest';
import { outcome } from '../../support/outcomes';
import { aHouse } from '../../support/reservations';
import { at, FRIDAY, SATURDAY, useServer } from '../../support/useServer';

const server = useServer();

test('at 23:45 on Friday, 00:00 is too soon and 00:30 starts on Saturday', async () => {
  const { guest, book, bookApproved, slots } = await aHouse(server, {
    hours: { fri: [{ opens: '18:00', closes: '02:00' }] },
    slots: ['00:30', '00:00', '02:00', '17:30', '23:00'],
  });
  server.clock.set(at(FRIDAY, '23:45'));

  expect(Object.entries(await slots())).toEqual([
    ['23:00', 'too_soon'],
    ['00:00', 'too_soon'],
    ['00:30', 'free'],
  ]);
  expect(await outcome(book({ slot: '00:00' }))).toBe('SLOT_TOO_SOON');
  expect(await outcome(book({ slot: '02:00' }))).toBe('SLOT_NOT_OFFERED');
  expect(await outcome(book({ slot: '00:30', date: SATURDAY }))).toBe('SLOT_NOT_OFFERED');
  expect(await bookApproved({ slot: '00:30' })).toMatchObject({
    date: FRIDAY,
    startsAt: at(SATURDAY, '00:30').toISOString(),
  });
  expect((await guest.listNotifications()).items[0].body).toMatch(/Saturday,? 6 March at 00:30/);
});

test('at 21:30, when it is already tomorrow in UTC, today is still Friday', async () => {
  const { venue, book } = await aHouse(server, { slots: ['22:30'] });
  server.clock.set(at(FRIDAY, '21:30'));
  expect(await server.nobody.listSlots({ id: venue.id })).toMatchObject({ today: FRIDAY });
  expect(await book({ date: FRIDAY, slot: '22:30' })).toMatchObject({ date: FRIDAY });
});

test('a closed date offers nothing', async () => {
  const { owner, venue, book } = await aHouse(server);
  await owner.updateVenue({ id: venue.id, closedDates: [FRIDAY] });
  expect(await owner.listSlots({ id: venue.id })).toMatchObject({ items: [], nextDate: SATURDAY });
  expect(await outcome(book({ slot: '00:30' }))).toBe('SLOT_NOT_OFFERED');
});

test.each([
  { city: 'Manaus', state: 'AM', lat: -3.119, lng: -60.0217, offset: '-04:00' },
  { city: 'Rio Branco', state: 'AC', lat: -9.9747, lng: -67.81, offset: '-05:00' },
])('a venue in $city books by its own clock', async ({ offset, ...place }) => {
  const { guest, venue, book } = await aHouse(server, place);
  const local = (date, time) => new Date(`${date}T${time}${offset}`);
  const today = async () => (await guest.listSlots({ id: venue.id })).today;

  server.clock.set(local(FRIDAY, '19:30'));
  const { id, startsAt } = await book({ slot: '20:00' });
  expect(startsAt).toBe(local(FRIDAY, '20:00').toISOString());

  server.clock.set(local(FRIDAY, '19:59'));
  await server.sweep();
  expect(await guest.getReservation({ id })).toMatchObject({ status: 'pending' });

  server.clock.set(local(SATURDAY, '04:59'));
  expect(await today()).toBe(FRIDAY);
  expect(await outcome(book({ date: shiftDate(SATURDAY, 60) }))).toBe('DATE_OUT_OF_RANGE');
  server.clock.set(local(SATURDAY, '05:00'));
  expect(await today()).toBe(SATURDAY);
  expect(await outcome(book({ date: shiftDate(SATURDAY, 60) }))).toBe('ok');
});
