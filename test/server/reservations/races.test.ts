import { expect, test } from 'vitest';
import { aPerson, people } from '../../support/factories';
import { outcome, tally } from '../../support/outcomes';
import { aHouse, toldTo } from '../../support/reservations';
import { useSecondProcess } from '../../support/secondProcess';
import { useServer } from '../../support/useServer';

const server = useServer();
const second = useSecondProcess(server);

const storedLoads = async (venue) =>
  (
    await server.db
      .selectFrom('slotLoads')
      .select('booked')
      .where('venueId', '=', venue.id)
      .execute()
  ).map(({ booked }) => booked);

test.each([1, 7])('20 guests race through two processes for a slot of %i', async (slotCapacity) => {
  const { owner, venue, table } = await aHouse(server, { slotCapacity });
  const guests = (await people(server, 20)).map(second.alternate);

  expect(await tally(guests.map((guest) => guest.createReservation(table())))).toEqual({
    ok: slotCapacity,
    SLOT_FULL: 20 - slotCapacity,
  });
  expect((await owner.listBookings({ id: venue.id })).items).toHaveLength(slotCapacity);
  expect(await toldTo(owner)).toHaveLength(slotCapacity);
  expect(await storedLoads(venue)).toEqual([slotCapacity]);
});

test('one guest asking for every slot at once gets one', async () => {
  const { guest, venue, table } = await aHouse(server);
  const requests = venue.slots.map((slot, index) =>
    second.alternate(guest, index).createReservation(table({ slot })),
  );
  expect(await tally(requests)).toEqual({ ok: 1, DUPLICATE_RESERVATION: 3 });
});

test('rival moves free a place once', async () => {
  const { owner, guest, venue, book, bookByPhone } = await aHouse(server);
  await bookByPhone();
  const { id } = await book();
  const moves = [0, 1, 2, 3].flatMap((index) => [
    second.alternate(owner, index).moveReservation({ id, status: 'declined' }),
    second.alternate(guest, index + 1).moveReservation({ id, status: 'cancelled' }),
  ]);
  expect(await tally(moves)).toEqual({ ok: 1, INVALID_STATUS_CHANGE: 7 });
  expect(await storedLoads(venue)).toEqual([1]);
});

test('joining the waiting list as a place opens either finds the place or is told of it', async () => {
  const { guest, book, table } = await aHouse(server, { slotCapacity: 1 });
  for (let round = 0; round < 15; round++) {
    const [{ id }, hopeful] = await Promise.all([book(), aPerson(server)]);
    const [joined] = await Promise.all([
      outcome(second.alternate(hopeful, round).joinWaitlist(table())),
      second.alternate(guest, round + 1).moveReservation({ id, status: 'cancelled' }),
    ]);
    expect([joined, ...(await toldTo(hopeful))]).toBeOneOf([
      ['PLACE_AVAILABLE'],
      ['ok', 'Vagou uma mesa'],
    ]);
  }
});
