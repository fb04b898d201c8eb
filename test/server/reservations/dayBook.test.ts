import { shiftDate } from '@partiu/contract';
import { contextOf } from '@partiu/server/context';
import { markTableArrived } from '@partiu/server/modules/reservations/arrival';
import { describe, expect, test } from 'vitest';
import { aPerson } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { aHouse } from '../../support/reservations';
import { at, FRIDAY, SATURDAY, useServer } from '../../support/useServer';

const server = useServer();

describe('phone and walk-in bookings', () => {
  test('share the capacity', async () => {
    const { book, bookByPhone } = await aHouse(server, { slotCapacity: 1 });
    expect(await bookByPhone()).toMatchObject({
      status: 'approved',
      userId: null,
      guestName: 'Dona Célia',
      attendance: null,
    });
    expect(await outcome(book())).toBe('SLOT_FULL');
    expect(await outcome(bookByPhone())).toBe('SLOT_FULL');
  });

  test('skip the notice and the party size, but not the calendar', async () => {
    const { bookByPhone } = await aHouse(server);
    server.clock.set(at(FRIDAY, '20:10'));
    expect(await bookByPhone({ source: 'walk_in', partySize: 15 })).toMatchObject({
      attendance: 'arrived',
    });
    expect(await outcome(bookByPhone({ slot: '20:15' }))).toBe('SLOT_NOT_OFFERED');
    expect(await outcome(bookByPhone({ date: '2027-03-04' }))).toBe('DATE_OUT_OF_RANGE');
  });

  test('can take the place of a request that ran out before the sweep', async () => {
    const { owner, venue, book, bookByPhone } = await aHouse(server, { slotCapacity: 1 });
    await book();
    server.clock.set(at(FRIDAY, '20:01'));
    expect((await owner.getDayBook({ id: venue.id })).slots[1]).toMatchObject({
      slot: '20:00',
      booked: 0,
    });
    expect(await outcome(bookByPhone({ source: 'walk_in' }))).toBe('ok');
  });
});

describe('attendance', () => {
  test('is marked and undone without touching the status', async () => {
    const { owner, bookApproved } = await aHouse(server);
    const { id } = await bookApproved();
    server.clock.set(at(FRIDAY, '20:00'));
    for (const attendance of ['arrived', 'no_show', null] as const)
      expect(await owner.setAttendance({ id, attendance })).toMatchObject({
        status: 'approved',
        attendance,
      });
  });

  test('needs an approved table whose day, or for a no-show whose time, has come', async () => {
    const { owner, book, approve, bookApproved } = await aHouse(server);
    const mark = ({ id }, attendance) => outcome(owner.setAttendance({ id, attendance }));
    const tonight = await book();
    expect(await mark(tonight, 'arrived')).toBe('INVALID_STATUS_CHANGE');
    await approve(tonight);
    expect(await mark(tonight, 'no_show')).toBe('INVALID_STATUS_CHANGE');
    expect(await mark(tonight, 'arrived')).toBe('ok');
    expect(await mark(await bookApproved({ date: SATURDAY }), 'arrived')).toBe(
      'INVALID_STATUS_CHANGE',
    );
  });

  test('a scan marks tonight’s approved table and no other', async () => {
    const { guest, venue, book, approve, bookApproved } = await aHouse(server);
    const scan = () => markTableArrived(contextOf(server.services), guest.user.id, venue.id);
    await bookApproved({ date: SATURDAY });
    const tonight = await book();
    expect(await scan()).toBe(false);
    await approve(tonight);
    server.clock.set(at(SATURDAY, '01:00'));
    expect(await scan()).toBe(true);
    expect((await guest.listReservations()).items).toMatchObject([
      { date: SATURDAY, attendance: null },
      { date: FRIDAY, attendance: 'arrived' },
    ]);
  });
});

test('a table can be called off until its night ends', async () => {
  const { owner, bookByPhone } = await aHouse(server);
  const callOff = ({ id }) => outcome(owner.callOffBooking({ id, reason: 'Faltou luz' }));
  const [first, second] = [await bookByPhone(), await bookByPhone()];
  server.clock.set(at(SATURDAY, '04:59'));
  expect(await callOff(first)).toBe('ok');
  server.clock.set(at(SATURDAY, '05:00'));
  expect(await callOff(second)).toBe('INVALID_STATUS_CHANGE');
});

describe('closing', () => {
  test('one slot stops the app, but not its guests or the phone', async () => {
    const { owner, venue, book, bookByPhone, slots } = await aHouse(server, { slotCapacity: 5 });
    const close = (closed) =>
      owner.setSlotsClosed({ id: venue.id, date: FRIDAY, slot: '20:00', closed });
    await book({}, await aPerson(server));

    expect((await close(true)).items).toMatchObject([{ status: 'pending' }]);
    expect(await slots()).toMatchObject({ '20:00': 'closed', '21:00': 'free' });
    expect(await outcome(book())).toBe('SLOT_FULL');
    expect(await outcome(bookByPhone())).toBe('ok');
    await close(false);
    expect(await outcome(book())).toBe('ok');
  });

  test('the rest of the night leaves earlier slots and tomorrow alone', async () => {
    const { owner, venue, slots } = await aHouse(server);
    server.clock.set(at(FRIDAY, '20:10'));
    const book = await owner.setSlotsClosed({ id: venue.id, date: FRIDAY, closed: true });
    expect(book.slots.filter(({ closed }) => closed).map(({ slot }) => slot)).toEqual([
      '21:00',
      '00:30',
    ]);
    expect(await slots(SATURDAY)).toMatchObject({ '21:00': 'free' });
  });
});

test('the day book keeps reservations whose slot is no longer offered', async () => {
  const { owner, guest, venue, book } = await aHouse(server);
  await book();
  await owner.updateVenue({ id: venue.id, slots: ['00:30', '19:00'] });
  const dayBook = await owner.getDayBook({ id: venue.id });
  expect(dayBook).toMatchObject({
    date: FRIDAY,
    items: [{ slot: '20:00', guestName: 'Ana Souza' }],
    slots: [
      { slot: '19:00', booked: 0, offered: true },
      { slot: '20:00', booked: 1, offered: false },
      { slot: '00:30', booked: 0, offered: true },
    ],
  });
  expect(JSON.stringify(dayBook)).not.toContain(guest.email);
});

test('a day comes whole, and other lists come in pages', async () => {
  const { owner, venue, bookByPhone } = await aHouse(server);
  for (const slot of ['00:30', '21:00', '19:00']) await bookByPhone({ slot });
  const list = (query) => owner.listBookings({ id: venue.id, limit: 2, ...query });
  expect((await list({ date: FRIDAY })).items).toHaveLength(3);
  const first = await list({ status: 'approved' });
  expect(first.items).toMatchObject([{ slot: '19:00' }, { slot: '21:00' }]);
  expect((await list({ status: 'approved', cursor: first.nextCursor })).items).toMatchObject([
    { slot: '00:30' },
  ]);
});

test('a guest’s history counts earlier nights at this venue, each once', async () => {
  const { owner, guest, venue, bookApproved } = await aHouse(server);
  const elsewhere = await aHouse(server);
  async function checkIn() {
    const { codes } = await owner.getVenueQr({ id: venue.id });
    await guest.checkIn({ payload: codes[0].payload });
  }
  const nights = [
    ({ id }) => owner.setAttendance({ id, attendance: 'arrived' }),
    ({ id }) => owner.setAttendance({ id, attendance: 'no_show' }),
    checkIn,
    ({ id }) => owner.callOffBooking({ id, reason: 'Só no balcão' }).then(checkIn),
    checkIn,
  ];
  for (const [index, night] of nights.entries()) {
    const table = await bookApproved({ date: shiftDate(FRIDAY, index) });
    server.clock.set(at(shiftDate(SATURDAY, index), '00:10'));
    await night(table);
  }

  const history = ({ items }) => items.map((row) => [row.pastVisits, row.pastNoShows]);
  expect(history(await owner.listBookings({ id: venue.id }))).toEqual([
    [0, 0],
    [1, 0],
    [1, 1],
    [2, 1],
    [3, 1],
  ]);
  await elsewhere.book({ date: '2027-03-20' }, guest);
  expect(history(await elsewhere.owner.listBookings({ id: elsewhere.venue.id }))).toEqual([[0, 0]]);
});
