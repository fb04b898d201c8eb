import { expect, test } from 'vitest';
import { anEvent, eventNews } from '../../support/events';
import { aVenue, people } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { at, FRIDAY, SATURDAY, useServer } from '../../support/useServer';

const server = useServer();

async function aParty(changes = {}) {
  const [owner, ana, bia] = await people(server, 3);
  const venue = await aVenue(owner);
  const { id } = await anEvent(owner, venue, changes);
  return { owner, ana, bia, venue, id };
}

test('joining and leaving move the count, and repeating either changes nothing', async () => {
  const { ana, bia, id } = await aParty();
  await bia.joinList({ id });
  expect(await ana.joinList({ id })).toMatchObject({ confirmedCount: 2, going: true });
  expect(await ana.joinList({ id })).toMatchObject({ confirmedCount: 2, going: true });
  expect(await server.nobody.getEvent({ id })).toMatchObject({ confirmedCount: 2, going: false });
  expect(await ana.leaveList({ id })).toMatchObject({ confirmedCount: 1, going: false });
  expect(await ana.leaveList({ id })).toMatchObject({ confirmedCount: 1, going: false });
  expect(await bia.getEvent({ id })).toMatchObject({ confirmedCount: 1, going: true });
});

test('a full list refuses a newcomer, but not someone who is on it', async () => {
  const { ana, bia, id } = await aParty({ capacity: 1 });
  await ana.joinList({ id });
  expect(await outcome(bia.joinList({ id }))).toBe('LIST_FULL');
  expect(await outcome(ana.joinList({ id }))).toBe('ok');
  await ana.leaveList({ id });
  expect(await outcome(bia.joinList({ id }))).toBe('ok');
});

test('the list closes, both ways, at the start', async () => {
  const { ana, bia, id } = await aParty();
  server.clock.set(at(FRIDAY, '21:59:59.999'));
  await ana.joinList({ id });
  await bia.joinList({ id });
  await bia.leaveList({ id });
  server.clock.advance(1);
  expect(await outcome(bia.joinList({ id }))).toBe('LIST_CLOSED');
  expect(await outcome(ana.leaveList({ id }))).toBe('LIST_CLOSED');
  expect(await ana.joinList({ id })).toMatchObject({ confirmedCount: 1, going: true });
});

test('a full name and phone reach the door, can be corrected, and are remembered', async () => {
  const { owner, ana, id } = await aParty();
  await ana.joinList({ id, fullName: 'Ana Sousa', phone: '(11) 98888-7777' });
  await ana.joinList({ id, fullName: 'Ana Souza' });
  const contact = { fullName: 'Ana Souza', phone: '(11) 98888-7777' };
  expect((await owner.getDoorList({ id })).items).toMatchObject([contact]);
  expect(await ana.getMe()).toMatchObject(contact);
});

test.each([
  ['someone leaves', ({ ana, id }) => ana.leaveList({ id })],
  ['the capacity is raised', ({ owner, id }) => owner.updateEvent({ id, capacity: 2 })],
  ['the capacity is lifted', ({ owner, id }) => owner.updateEvent({ id, capacity: null })],
  ['an account is deleted', ({ ana }) => ana.deleteMe()],
])('the waiting list is told when %s', async (_, freeAPlace) => {
  const party = await aParty({ capacity: 1 });
  const { owner, ana, bia, id } = party;
  await ana.joinList({ id });
  await bia.joinWaitlist({ eventId: id });
  await owner.updateEvent({ id, name: 'Ainda lotado' });
  expect(await eventNews(bia)).toEqual([]);

  await freeAPlace(party);
  expect(await eventNews(bia)).toMatchObject([{ refId: id }]);
  expect(await bia.joinList({ id })).toMatchObject({ going: true });
});

test('unpublishing keeps the places that are held, and gives no more', async () => {
  const { owner, ana, bia, venue, id } = await aParty();
  const other = await anEvent(owner, venue);
  await ana.joinList({ id });
  await owner.updateVenue({ id: venue.id, published: false });

  expect(await ana.getEvent({ id })).toMatchObject({ going: true });
  expect(await outcome(ana.joinList({ id: other.id }))).toBe('LIST_CLOSED');
  expect(await outcome(bia.getEvent({ id }))).toBe('NOT_FOUND');
  expect(await outcome(bia.joinList({ id }))).toBe('NOT_FOUND');
  expect(await outcome(bia.listVenueEvents({ id: venue.id }))).toBe('NOT_FOUND');
  expect(await ana.leaveList({ id })).toMatchObject({ confirmedCount: 0 });
});

test('my lists move to the past six hours after the start', async () => {
  const { owner, ana, venue, id } = await aParty();
  await anEvent(owner, venue);
  await ana.joinList({ id });
  const mine = async (when) => (await ana.listMyEvents({ when })).items.map((event) => event.id);

  server.clock.set(at(SATURDAY, '04:00'));
  expect([await mine('upcoming'), await mine('past')]).toEqual([[id], []]);
  server.clock.advance(1);
  expect([await mine('upcoming'), await mine('past')]).toEqual([[], [id]]);
});
