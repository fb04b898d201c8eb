import { expect, test } from 'vitest';
import { anEvent } from '../../support/events';
import { aPerson, aVenue, people } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { at, SATURDAY, useServer } from '../../support/useServer';

const server = useServer();

/** Saturday's 20:00 is full with two tables, and one guest is on the list of that night's event. */
async function busyVenue() {
  const [owner, ...guests] = await people(server, 3);
  const venue = await aVenue(owner);
  const table = { venueId: venue.id, date: SATURDAY, slot: '20:00', partySize: 2 };
  for (const guest of guests) await guest.createReservation(table);
  const event = await anEvent(owner, venue, { startsAt: at(SATURDAY, '23:00').toISOString() });
  await guests[0].joinList({ id: event.id });
  return { owner, guest: guests[0], id: venue.id, table, event };
}

test.each([
  [{ name: 'Outro' }, 0, 0],
  [{ slots: ['20:00'] }, 0, 0],
  [{ slots: ['21:00'] }, 2, 0],
  [{ slotCapacity: 1 }, 1, 0],
  [{ hours: { sat: [{ opens: '21:00', closes: '02:00' }] } }, 2, 0],
  [{ timeZone: 'America/Manaus' }, 2, 0],
  [{ closedDates: [SATURDAY] }, 2, 1],
  [{ published: false }, 2, 1],
])(
  '%j affects %i tables and %i places, which the guests keep',
  async (changes, reservations, listPlaces) => {
    const { owner, guest, id } = await busyVenue();
    expect((await owner.updateVenue({ id, ...changes })).affected).toEqual({
      reservations,
      listPlaces,
    });
    expect((await owner.updateVenue({ id, ...changes })).affected).toEqual({
      reservations: 0,
      listPlaces: 0,
    });

    expect(await owner.countHeldPlaces({ id })).toEqual({ reservations: 2, listPlaces: 1 });
    expect(await outcome(guest.getVenue({ id }))).toBe('ok');
  },
);

test('a table whose time has come is no longer held', async () => {
  const { owner, id } = await busyVenue();
  server.clock.set(at(SATURDAY, '20:00'));
  expect(await owner.countHeldPlaces({ id })).toEqual({ reservations: 0, listPlaces: 1 });
});

test('unpublishing counts every booking that got in before it', async () => {
  const [owner, ...guests] = await people(server, 9);
  const { id } = await aVenue(owner, { slotCapacity: 20 });
  const bookings = guests.map((guest) =>
    outcome(guest.createReservation({ venueId: id, date: SATURDAY, slot: '20:00', partySize: 2 })),
  );
  const { affected } = await owner.updateVenue({ id, published: false });
  const made = (await Promise.all(bookings)).filter((result) => result === 'ok');
  expect(affected.reservations).toBe(made.length);
});

test('more tables are news for the waiting list', async () => {
  const { owner, id, table } = await busyVenue();
  const waiting = await aPerson(server);
  await waiting.joinWaitlist(table);
  await owner.updateVenue({ id, slotCapacity: 3 });
  expect((await waiting.listNotifications()).items).toHaveLength(1);
});

test('events move with their venue', async () => {
  const { owner, id, event } = await busyVenue();
  await owner.updateVenue({ id, street: 'Rua Augusta', lat: -23.55 });
  expect(await owner.getEvent({ id: event.id })).toMatchObject({
    address: expect.stringContaining('Rua Augusta'),
    lat: -23.55,
  });
});
