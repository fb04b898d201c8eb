import { expect, test } from 'vitest';
import { anEvent, eventNews } from '../../support/events';
import { aPerson, aVenue, kmNorthOf, PAULISTA, people } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { at, deliveredTo, FRIDAY, SATURDAY, useServer } from '../../support/useServer';

const server = useServer();

const HOME = { address: 'Avenida Paulista, 900 · Bela Vista, São Paulo, SP', ...PAULISTA };
const SHED = { address: 'Rua do Galpão, 12', ...kmNorthOf(PAULISTA, 4) };
const MANAUS = { city: 'Manaus', state: 'AM', lat: -3.13, lng: -60.02 };

async function aParty(changes = {}) {
  const [owner, guest] = [await aPerson(server), await aPerson(server, 'Ann', 'en')];
  const venue = await aVenue(owner);
  const { id } = await anEvent(owner, venue, changes);
  await guest.joinList({ id });
  return { owner, guest, venue, id };
}

test("times are the venue's, and the small hours belong to the night before", async () => {
  const owner = await aPerson(server);
  const venue = await aVenue(owner, MANAUS);
  const inManaus = {
    startsAt: '2027-03-06T08:30:00.000Z',
    localStartsAt: `${SATURDAY}T04:30`,
    date: FRIDAY,
  };
  const { localStartsAt } = inManaus;
  expect(await anEvent(owner, venue, { localStartsAt })).toMatchObject(inManaus);
  const startsAt = `${SATURDAY}T05:30:00-03:00`;
  expect(await anEvent(owner, venue, { startsAt })).toMatchObject(inManaus);
});

test('an evening event keeps its date when it is already tomorrow in UTC', async () => {
  server.clock.set(at(FRIDAY, '21:30'));
  const { guest, id } = await aParty();
  expect(await guest.getEvent({ id })).toMatchObject({ date: FRIDAY, today: FRIDAY });
});

test.each([
  [{ localStartsAt: undefined }, 'INVALID_INPUT'],
  [{ startsAt: `${FRIDAY}T23:00:00Z`, localStartsAt: `${FRIDAY}T23:00` }, 'INVALID_INPUT'],
  [{ localStartsAt: '2027-02-30T22:00' }, 'INVALID_INPUT'],
  [{ lat: -23 }, 'INVALID_INPUT'],
  [{ lat: -23, lng: null }, 'INVALID_INPUT'],
  [{ capacity: 0 }, 'INVALID_INPUT'],
  [{ localStartsAt: `${FRIDAY}T11:59` }, 'EVENT_IN_PAST'],
  [{ localStartsAt: `${FRIDAY}T12:00` }, 'ok'],
])('creating with %j gives %s', async (input, expected) => {
  const owner = await aPerson(server);
  expect(await outcome(anEvent(owner, await aVenue(owner), input))).toBe(expected);
});

test("an address of its own stays through other edits, until null brings back the venue's", async () => {
  const { owner, id } = await aParty();
  expect(await owner.getEvent({ id })).toMatchObject({ ...HOME, hasOwnAddress: false });
  await owner.updateEvent({ id, ...SHED });
  expect(await owner.updateEvent({ id })).toMatchObject({ ...SHED, hasOwnAddress: true });
  expect(await owner.updateEvent({ id, address: null })).toMatchObject({
    ...HOME,
    hasOwnAddress: false,
  });
});

test('the list hears of a new time or place, by mail too, and of nothing else', async () => {
  const { owner, guest, id } = await aParty();
  await owner.updateEvent({ id, lineup: [], capacity: 9, localStartsAt: `${FRIDAY}T22:00` });
  await owner.updateEvent({ id, ...kmNorthOf(PAULISTA, 0.01) });
  expect(await eventNews(guest)).toEqual([]);

  await owner.updateEvent({ id, localStartsAt: `${SATURDAY}T23:00` });
  await owner.updateEvent({ id, ...SHED });
  await owner.updateEvent({ id, localStartsAt: `${FRIDAY}T23:00`, address: null });
  expect(await eventNews(guest)).toMatchObject([
    {
      title: 'New time: Samba de Sexta',
      body: expect.stringMatching(/Saturday,? 6 March at 23:00/),
    },
    { title: 'New address: Samba de Sexta', body: expect.stringContaining(SHED.address) },
    { title: 'New time and address: Samba de Sexta', refId: id, link: `events/${id}` },
  ]);
  expect(await deliveredTo(server, guest.email)).toHaveLength(3);
});

test('events follow a venue that moves, unless they have their own address', async () => {
  const { owner, guest, venue, id } = await aParty();
  const elsewhere = await anEvent(owner, venue, SHED);
  await guest.joinList({ id: elsewhere.id });
  const position = kmNorthOf(PAULISTA, 1);
  await owner.updateVenue({ id: venue.id, street: 'Rua Augusta', ...position });

  expect(await guest.getEvent({ id })).toMatchObject({
    address: expect.stringContaining('Rua Augusta, 900'),
    ...position,
  });
  expect(await guest.getEvent({ id: elsewhere.id })).toMatchObject(SHED);
  expect(await eventNews(guest)).toMatchObject([
    { title: 'New address: Samba de Sexta', refId: id },
  ]);
});

test('the capacity cannot go below the list', async () => {
  const { owner, id } = await aParty();
  await Promise.all((await people(server, 7)).map((person) => person.joinList({ id })));
  await expect(owner.updateEvent({ id, capacity: 7 })).rejects.toMatchObject({
    code: 'CAPACITY_BELOW_LIST',
    message: expect.stringContaining('8 people'),
  });
  expect(await owner.updateEvent({ id, capacity: 8 })).toMatchObject({ confirmedCount: 8 });
});

test('cancelling tells the list why, once, and closes everything', async () => {
  const { owner, guest, venue, id } = await aParty({ capacity: 1 });
  const late = await aPerson(server);
  await late.joinWaitlist({ eventId: id });
  await owner.cancelEvent({ id, reason: 'Chuva forte' });

  expect(await outcome(owner.cancelEvent({ id }))).toBe('EVENT_CANCELLED');
  expect(await outcome(owner.updateEvent({ id, name: 'Outro' }))).toBe('EVENT_CANCELLED');
  expect(await outcome(late.joinList({ id }))).toBe('EVENT_CANCELLED');
  expect((await late.listWaitlist()).items).toEqual([]);
  expect(await eventNews(guest)).toMatchObject([{ title: 'Event cancelled: Samba de Sexta' }]);
  expect(await deliveredTo(server, guest.email)).toMatchObject([
    { text: expect.stringContaining('Reason: Chuva forte') },
  ]);
  expect((await guest.listMyEvents()).items).toMatchObject([{ cancelled: true }]);
  expect((await guest.listVenueEvents({ id: venue.id })).items).toEqual([]);
  expect((await owner.listVenueEvents({ id: venue.id })).items).toHaveLength(1);
});

test('an event can be changed while it runs, and not once it is over', async () => {
  const { owner, id } = await aParty();
  server.clock.set(at(SATURDAY, '04:00'));
  expect(await outcome(owner.updateEvent({ id, name: 'Saideira' }))).toBe('ok');
  server.clock.advance(1);
  expect(await outcome(owner.updateEvent({ id, name: 'Tarde' }))).toBe('EVENT_OVER');
  expect(await outcome(owner.cancelEvent({ id }))).toBe('EVENT_OVER');
});

test('a copy falls on the same weekday and time, in a week still to come, with an empty list', async () => {
  const { owner, id } = await aParty({ ...SHED, capacity: 80, description: 'Roda de samba' });
  const { name, description, lineup, priceTiers, capacity } = await owner.getEvent({ id });
  expect(await owner.duplicateEvent({ id })).toMatchObject({
    ...{ name, description, lineup, priceTiers, capacity, ...SHED },
    localStartsAt: '2027-03-12T22:00',
    confirmedCount: 0,
  });
  server.clock.set(at('2027-03-30', '12:00'));
  expect(await owner.duplicateEvent({ id })).toMatchObject({ localStartsAt: '2027-04-02T22:00' });
});
