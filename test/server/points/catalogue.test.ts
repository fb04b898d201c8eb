import { limits } from '@partiu/contract';
import { expect, test } from 'vitest';
import { aPerson, aPlace, kmNorthOf, visit } from '../../support/factories';
import { outcome, tally } from '../../support/outcomes';
import { aReward } from '../../support/points';
import { useServer } from '../../support/useServer';

const server = useServer();

async function oneByOne(list, args) {
  const items = [];
  let cursor;
  do {
    const page = await list({ ...args, limit: 1, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

test("a venue's rewards come cheapest first, and only its owner sees the paused ones", async () => {
  const bar = await aPlace(server);
  await aReward(bar, { title: 'Porção', costPoints: 90 });
  await aReward(bar, { title: 'Chope' });
  await aReward(bar, { title: 'Pausado', active: false });
  const titles = async (client) =>
    (await oneByOne(client.listVenueRewards, { id: bar.id })).map(({ title }) => title);

  expect(await titles(server.nobody)).toEqual(['Chope', 'Porção']);
  await bar.owner.updateVenue({ id: bar.id, published: false });
  expect(await titles(bar.owner)).toEqual(['Chope', 'Pausado', 'Porção']);
  expect(await outcome(titles(server.nobody))).toBe('NOT_FOUND');
});

test('an edit changes only what it names', async () => {
  const bar = await aPlace(server);
  const reward = await aReward(bar, { stock: 4, perGuestLimit: 2, active: false });
  expect(await bar.owner.updateReward({ id: reward.id })).toEqual(reward);
  expect(await bar.owner.updateReward({ id: reward.id, perGuestLimit: null })).toEqual({
    ...reward,
    perGuestLimit: null,
  });
});

test('a venue has a bounded number of rewards', async () => {
  const bar = await aPlace(server);
  for (let made = 1; made < limits.rewardsPerVenue; made++) await aReward(bar);
  expect(await tally([aReward(bar), aReward(bar)])).toEqual({ ok: 1, LIMIT_REACHED: 1 });
});

test('rewards by venue list the visited ones, however far, and then those nearby', async () => {
  const recife = { lat: -8.06, lng: -34.88 };
  const ana = await aPerson(server);
  const offering = async (name, km, reward = {}, venue = {}) => {
    const place = await aPlace(server, { name, ...kmNorthOf(recife, km), ...venue });
    await aReward(place, reward);
    return place;
  };
  await offering('too far', 16);
  await offering('9 km', 9);
  await aReward(await offering('2 km', 2), { title: 'Pausado', active: false });
  await offering('paused', 1, { active: false });
  await offering('unpublished', 1, {}, { published: false });
  await visit(ana, await offering('visited, 80 km', 80));
  await visit(ana, await offering('visited, 5 km', 5));

  const venues = await oneByOne(ana.searchRewards, recife);
  expect(venues.map(({ name }) => name)).toEqual([
    'visited, 5 km',
    'visited, 80 km',
    '2 km',
    '9 km',
  ]);
  expect(venues[2]).toMatchObject({ distanceKm: expect.closeTo(2), rewards: [{ title: 'Chope' }] });
  expect(await oneByOne(ana.searchRewards, {})).toMatchObject([
    { distanceKm: null },
    { distanceKm: null },
  ]);

  await ana.createAddress({
    label: 'Casa',
    street: 'Rua da Aurora',
    city: 'Recife',
    state: 'PE',
    ...recife,
  });
  expect((await ana.searchRewards()).items).toEqual(venues);
});
