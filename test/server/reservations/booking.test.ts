import { shiftDate } from '@partiu/contract';
import { describe, expect, test } from 'vitest';
import { aPerson } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { aHouse, toldTo } from '../../support/reservations';
import { at, deliveredTo, FRIDAY, SATURDAY, useServer } from '../../support/useServer';

const server = useServer();

test('a request is pending, and reaches everyone who works there, by mail too', async () => {
  const { owner, guest, venue, book } = await aHouse(server);
  const host = await aPerson(server, 'Rita', 'en');
  await owner.inviteStaff({ id: venue.id, email: host.email });

  const reservation = await book({ partySize: 4, note: 'Aniversário 🎂' });

  expect(reservation).toMatchObject({
    status: 'pending',
    userId: guest.user.id,
    date: FRIDAY,
    startsAt: '2027-03-05T23:00:00.000Z',
    partySize: 4,
    note: 'Aniversário 🎂',
    venue: { name: 'Bar do Zé', address: 'Avenida Paulista, 900 · Bela Vista, São Paulo, SP' },
  });
  expect(await guest.getReservation({ id: reservation.id })).toEqual(reservation);
  expect(await toldTo(owner)).toEqual(['Novo pedido de reserva']);
  expect(await toldTo(host)).toContain('New reservation request');
  expect(await toldTo(guest)).toEqual([]);
  const [mail] = await deliveredTo(server, owner.email);
  expect(mail.text).toContain('Bar do Zé: mesa para 4, sexta-feira, 5 de março, às 20:00.');
});

test('a name and phone are remembered, and never taken for the venue’s', async () => {
  const { guest, book } = await aHouse(server, { phone: '11 3333-4444' });
  const contact = { fullName: 'Ana Maria de Souza', phone: '11 99999-0000' };
  expect(await book(contact)).toMatchObject({ ...contact, venue: { phone: '11 3333-4444' } });
  expect(await guest.getMe()).toMatchObject(contact);
});

describe('limits', () => {
  test.each([
    [{ date: shiftDate(FRIDAY, -1) }, 'DATE_OUT_OF_RANGE'],
    [{ date: shiftDate(FRIDAY, 60) }, 'ok'],
    [{ date: shiftDate(FRIDAY, 61) }, 'DATE_OUT_OF_RANGE'],
    [{ date: '2027-04-31' }, 'INVALID_INPUT'],
    [{ slot: '20:15' }, 'SLOT_NOT_OFFERED'],
    [{ partySize: 0 }, 'INVALID_INPUT'],
    [{ partySize: 1 }, 'ok'],
    [{ partySize: 6 }, 'ok'],
    [{ partySize: 7 }, 'PARTY_TOO_LARGE'],
  ])('%o is %s', async (wish, expected) => {
    const { book } = await aHouse(server);
    expect(await outcome(book(wish))).toBe(expected);
  });

  test('a note holds 200 characters, an emoji being one', async () => {
    const { book } = await aHouse(server);
    expect(await outcome(book({ note: '🎂'.repeat(201) }))).toBe('INVALID_INPUT');
    expect(await outcome(book({ note: '🎂'.repeat(200) }))).toBe('ok');
  });

  test('a slot can be booked until exactly 30 minutes before it', async () => {
    const { book, slots } = await aHouse(server);
    server.clock.set(at(FRIDAY, '19:30'));
    expect(await slots()).toMatchObject({ '19:00': 'too_soon', '20:00': 'free' });
    expect(await outcome(book())).toBe('ok');
    server.clock.advance(1);
    expect(await slots()).toMatchObject({ '20:00': 'too_soon' });
    expect(await outcome(book({}, await aPerson(server)))).toBe('SLOT_TOO_SOON');
  });

  test('an unpublished venue takes no requests, and its guests keep theirs', async () => {
    const { owner, guest, venue, book } = await aHouse(server);
    const { id } = await book();
    await owner.updateVenue({ id: venue.id, published: false });
    expect(await outcome(book({ date: SATURDAY }))).toBe('NOT_FOUND');
    expect(await outcome(server.nobody.listSlots({ id: venue.id }))).toBe('NOT_FOUND');
    expect(await guest.getReservation({ id })).toMatchObject({ status: 'pending' });
  });
});

describe('capacity', () => {
  test('pending and approved tables both count, for that slot and day alone', async () => {
    const { book, bookApproved, slots } = await aHouse(server, { slotCapacity: 2 });
    await bookApproved({}, await aPerson(server));
    expect(await slots()).toMatchObject({ '20:00': 'free' });
    await book({}, await aPerson(server));

    expect(await slots()).toMatchObject({ '20:00': 'full', '21:00': 'free' });
    expect(await slots(SATURDAY)).toMatchObject({ '20:00': 'free' });
    expect(await outcome(book())).toBe('SLOT_FULL');
  });

  test('lowered below what is booked, it drops nobody and takes no more', async () => {
    const { owner, guest, venue, book, slots } = await aHouse(server, { slotCapacity: 2 });
    const { id } = await book();
    await book({}, await aPerson(server));
    await owner.updateVenue({ id: venue.id, slotCapacity: 1 });
    expect((await owner.listBookings({ id: venue.id, status: 'pending' })).items).toHaveLength(2);
    await guest.moveReservation({ id, status: 'cancelled' });
    expect(await slots()).toMatchObject({ '20:00': 'full' });
  });

  test('a day with nothing left names the next one that has room', async () => {
    const { venue, book } = await aHouse(server, { slots: ['20:00'], slotCapacity: 1 });
    const nextDate = async () => (await server.nobody.listSlots({ id: venue.id })).nextDate;
    expect(await nextDate()).toBeNull();
    await book();
    await book({ date: SATURDAY });
    expect(await nextDate()).toBe('2027-03-07');
  });
});

describe('one table a day at a venue', () => {
  test('holds while the first is active', async () => {
    const { guest, venue, book } = await aHouse(server);
    const { id } = await book();
    expect(await guest.listSlots({ id: venue.id })).toMatchObject({ myReservationId: id });
    expect(await outcome(book({ slot: '00:30' }))).toBe('DUPLICATE_RESERVATION');
    expect(await outcome(book({ date: SATURDAY }))).toBe('ok');
    await guest.moveReservation({ id, status: 'cancelled' });
    expect(await outcome(book({ slot: '00:30' }))).toBe('ok');
  });

  test('does not count a request that has run out, even before the sweep', async () => {
    const { guest, venue, book } = await aHouse(server);
    await book({ slot: '19:00' });
    server.clock.set(at(FRIDAY, '19:00'));
    expect(await guest.listSlots({ id: venue.id })).toMatchObject({ myReservationId: null });
    expect(await outcome(book({ slot: '21:00' }))).toBe('ok');
    await server.sweep();
    expect(await toldTo(guest)).toEqual(['Your request expired']);
  });

  test('a repeat with the same key gets the first answer', async () => {
    const { guest, table } = await aHouse(server);
    const retrying = guest.via({ headers: { 'idempotency-key': 'one-tap' } });
    const first = await retrying.createReservation(table());
    expect(await retrying.createReservation(table())).toEqual(first);
    expect((await guest.listReservations()).items).toHaveLength(1);
  });
});

test('auto-approval takes parties up to its size', async () => {
  const { owner, guest, venue, book } = await aHouse(server);
  await owner.updateVenue({ id: venue.id, autoApproveUpTo: 4 });
  expect(await book({ partySize: 4 })).toMatchObject({ status: 'approved' });
  expect(await book({ partySize: 5, date: SATURDAY })).toMatchObject({ status: 'pending' });
  expect(await toldTo(guest)).toEqual(['Reservation approved']);
  expect(await toldTo(owner)).toEqual(['Nova reserva', 'Novo pedido de reserva']);
});

test('my reservations: upcoming soonest first, and an approved one stays for a late party', async () => {
  const { guest, book, bookApproved } = await aHouse(server);
  await book({ date: '2027-03-07' });
  await bookApproved();
  await book({ date: SATURDAY });
  const dates = async (when) =>
    (await guest.listReservations({ when })).items.map(({ date }) => date);

  server.clock.set(at(FRIDAY, '20:29'));
  expect(await dates('upcoming')).toEqual([FRIDAY, SATURDAY, '2027-03-07']);
  expect(await dates('past')).toEqual([]);
  const { nextCursor: cursor } = await guest.listReservations({ when: 'upcoming', limit: 2 });
  expect(await guest.listReservations({ when: 'upcoming', cursor })).toMatchObject({
    items: [{ date: '2027-03-07' }],
    nextCursor: null,
  });

  server.clock.set(at(FRIDAY, '20:30'));
  expect(await dates('past')).toEqual([FRIDAY]);
  server.clock.set(at(SATURDAY, '20:00'));
  expect(await dates('past')).toEqual([SATURDAY, FRIDAY]);
});
