import { limits, shiftDate } from '@partiu/contract';
import { describe, expect, test } from 'vitest';
import { anEvent } from '../../support/events';
import { aPerson } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { aHouse, toldTo } from '../../support/reservations';
import { at, deliveredTo, FRIDAY, useServer } from '../../support/useServer';

const server = useServer();

describe('for a table', () => {
  const OPENED = ['A table opened up'];

  async function aFullSlot() {
    const house = await aHouse(server, { slotCapacity: 1 });
    const holder = await aPerson(server);
    const { id } = await house.book({}, holder);
    const entry = await house.guest.joinWaitlist(house.table({ partySize: 4 }));
    const cancel = () => holder.moveReservation({ id, status: 'cancelled' });
    const edit = (changes) => house.owner.updateVenue({ id: house.venue.id, ...changes });
    return { ...house, holder, id, entry, cancel, edit };
  }

  test("an entry gives its start as an instant and on the venue's clock", async () => {
    const house = await aHouse(server, { slotCapacity: 1, timeZone: 'America/Rio_Branco' });
    await house.book({}, await aPerson(server));
    expect(await house.guest.joinWaitlist(house.table())).toMatchObject({
      startsAt: '2027-03-06T01:00:00.000Z',
      localStartsAt: `${FRIDAY}T20:00`,
    });
  });

  test('everyone waiting is told once, with a link to the form filled in', async () => {
    const { guest, holder, venue, table, book, cancel } = await aFullSlot();
    const other = await aPerson(server, 'Bia', 'en');
    await other.joinWaitlist(table());
    await cancel();
    await holder.moveReservation({ id: (await book({}, holder)).id, status: 'cancelled' });

    expect((await guest.listNotifications()).items).toMatchObject([
      { link: `venues/${venue.id}/reserve?date=${FRIDAY}&slot=20%3A00&partySize=4` },
    ]);
    expect(await toldTo(other)).toEqual(OPENED);
    expect(await deliveredTo(server, guest.email)).toHaveLength(1);
    expect((await guest.listWaitlist()).items).toEqual([]);
  });

  test('a decline or more capacity opens a place too', async () => {
    const [declined, raised] = [await aFullSlot(), await aFullSlot()];
    await declined.owner.moveReservation({ id: declined.id, status: 'declined' });
    expect(await toldTo(raised.guest)).toEqual([]);
    await raised.edit({ slotCapacity: 2 });
    expect(await toldTo(declined.guest)).toEqual(OPENED);
    expect(await toldTo(raised.guest)).toEqual(OPENED);
  });

  test.each([
    [{ published: false }, { published: true }],
    [{ closedDates: [FRIDAY] }, { closedDates: [] }],
    [{ maxParty: 3 }, { maxParty: 4 }],
  ])('a place freed under %o is told only after %o', async (blocking, unblocking) => {
    const { guest, cancel, edit } = await aFullSlot();
    await edit(blocking);
    await cancel();
    expect(await toldTo(guest)).toEqual([]);
    await edit(unblocking);
    expect(await toldTo(guest)).toEqual(OPENED);
  });

  test('a place freed in a closed slot is told when the slot reopens', async () => {
    const { owner, guest, venue, cancel } = await aFullSlot();
    await owner.setSlotsClosed({ id: venue.id, date: FRIDAY, closed: true });
    await cancel();
    expect(await toldTo(guest)).toEqual([]);
    await owner.setSlotsClosed({ id: venue.id, date: FRIDAY, closed: false });
    expect(await toldTo(guest)).toEqual(OPENED);
  });

  test('the wait lapses in silence once the slot is too close to book', async () => {
    const { guest, entry, cancel } = await aFullSlot();
    server.clock.set(at(FRIDAY, '19:30'));
    await server.sweep();
    expect((await guest.listWaitlist()).items).toEqual([entry]);
    server.clock.advance(1);
    expect((await guest.listWaitlist()).items).toEqual([]);
    await cancel();
    expect(await toldTo(guest)).toEqual([]);
    await server.sweep();
    expect(await outcome(guest.leaveWaitlist({ id: entry.id }))).toBe('NOT_FOUND');
  });

  test('leaving, or booking another slot that day, ends the wait', async () => {
    const [left, booked] = [await aFullSlot(), await aFullSlot()];
    expect(await outcome(left.holder.leaveWaitlist({ id: left.entry.id }))).toBe('NOT_FOUND');
    await left.guest.leaveWaitlist({ id: left.entry.id });
    await booked.book({ slot: '21:00' });
    for (const { guest, cancel } of [left, booked]) {
      await cancel();
      expect(await toldTo(guest)).toEqual([]);
    }
  });

  test('joining again keeps one entry, and follows the rules of a booking', async () => {
    const { guest, holder, venue, table, entry } = await aFullSlot();
    const join = (wish) => outcome(guest.joinWaitlist(wish));
    expect(await guest.joinWaitlist(table())).toEqual({ ...entry, partySize: 2 });
    expect(await join(table({ slot: '21:00' }))).toBe('PLACE_AVAILABLE');
    expect(await join(table({ partySize: 7 }))).toBe('PARTY_TOO_LARGE');
    expect(await join({ venueId: venue.id })).toBe('INVALID_INPUT');
    expect(await join(table({ eventId: venue.id }))).toBe('INVALID_INPUT');
    expect(await outcome(holder.joinWaitlist(table()))).toBe('DUPLICATE_RESERVATION');
  });

  test('an account waits for a limited number of places', async () => {
    const { guest, table, bookByPhone } = await aHouse(server, { slotCapacity: 1 });
    const outcomes = [];
    for (let day = 0; day <= limits.waitlistEntriesPerAccount; day++) {
      const date = shiftDate(FRIDAY, day);
      await bookByPhone({ date });
      outcomes.push(await outcome(guest.joinWaitlist(table({ date }))));
    }
    expect(outcomes.slice(-2)).toEqual(['ok', 'LIMIT_REACHED']);
    expect((await guest.listWaitlist()).items).toHaveLength(limits.waitlistEntriesPerAccount);
  });
});

describe('for an event', () => {
  async function aListOfOne() {
    const { owner, guest, venue } = await aHouse(server);
    const event = await anEvent(owner, venue, { capacity: 1 });
    return { guest, holder: await aPerson(server), id: event.id, event };
  }

  test('only a full list that is still open can be waited for', async () => {
    const { guest, holder, id, event } = await aListOfOne();
    expect(await outcome(guest.joinWaitlist({ eventId: id }))).toBe('PLACE_AVAILABLE');
    await holder.joinList({ id });
    expect(await guest.joinWaitlist({ eventId: id })).toMatchObject({
      eventId: id,
      name: event.name,
    });
    server.clock.set(event.startsAt);
    expect(await outcome(guest.joinWaitlist({ eventId: id }))).toBe('LIST_CLOSED');
    expect((await guest.listWaitlist()).items).toEqual([]);
  });

  test('someone leaving is told once', async () => {
    const { guest, holder, id } = await aListOfOne();
    await holder.joinList({ id });
    await guest.joinWaitlist({ eventId: id });
    await holder.leaveList({ id });
    await holder.joinList({ id });
    await holder.leaveList({ id });
    expect((await guest.listNotifications()).items).toMatchObject([
      { kind: 'event', title: 'A place opened on the list', link: `events/${id}` },
    ]);
  });
});
