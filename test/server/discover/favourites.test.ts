import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { aPerson, aVenue, people } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { at, FRIDAY, useServer } from '../../support/useServer';

const server = useServer();
const names = (page) => page.items.map(({ name }) => name);

test('favourites are personal, latest first, and safe to repeat', async () => {
  const [owner, guest] = await people(server, 2);
  const [first, second] = [
    await aVenue(owner, { name: 'Um' }),
    await aVenue(owner, { name: 'Dois' }),
  ];
  await guest.addFavourite({ id: second.id });
  server.clock.set(at(FRIDAY, '18:01'));
  await Promise.all([guest.addFavourite({ id: first.id }), guest.addFavourite({ id: first.id })]);

  const page = await guest.listFavourites({ limit: 1 });
  expect(names(page)).toEqual(['Um']);
  expect(names(await guest.listFavourites({ cursor: page.nextCursor }))).toEqual(['Dois']);
  expect(names(await owner.listFavourites({}))).toEqual([]);

  await owner.removeFavourite({ id: first.id });
  expect((await guest.getVenue({ id: first.id })).favourite).toBe(true);
  await guest.removeFavourite({ id: first.id });
  expect(names(await guest.listFavourites({}))).toEqual(['Dois']);
});

test('a favourite is hidden while its venue is unpublished', async () => {
  const [owner, guest] = await people(server, 2);
  const { id } = await aVenue(owner);
  await guest.addFavourite({ id });
  await owner.updateVenue({ id, published: false });
  expect(names(await guest.listFavourites({}))).toEqual([]);
  await owner.updateVenue({ id, published: true });
  expect(names(await guest.listFavourites({}))).toEqual(['Bar do Zé']);
});

test('only a venue that the guest can see becomes a favourite', async () => {
  const guest = await aPerson(server);
  const { id } = await aVenue(await aPerson(server), { published: false });
  expect(await outcome(guest.addFavourite({ id }))).toBe('NOT_FOUND');
  expect(await outcome(guest.addFavourite({ id: randomUUID() }))).toBe('NOT_FOUND');
  expect(await outcome(server.nobody.addFavourite({ id }))).toBe('UNAUTHENTICATED');
});
