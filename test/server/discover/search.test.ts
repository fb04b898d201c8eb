import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { beforeEach, expect, test } from 'vitest';
import { manyVenues, searchAll, unlistAll } from '../../support/discover';
import { aPerson, aVenue, kmNorthOf, PAULISTA } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { at, FRIDAY, useServer } from '../../support/useServer';

const server = useServer();
beforeEach(async () => void (await unlistAll(server)));

const north = (km) => kmNorthOf(PAULISTA, km);
const names = async (search?) => (await searchAll(server, search)).map(({ name }) => name);

test('lists what is within 15 km, or a wider radius, nearest first', async () => {
  await manyVenues(
    server,
    [20, 2, 15.01, 14.99, 51].map((km) => ({ name: `${km} km`, ...north(km) })),
  );
  expect(await names()).toEqual(['2 km', '14.99 km']);
  expect((await searchAll(server, { radius: 50 })).map(({ distanceKm }) => distanceKm)).toEqual([
    2, 14.99, 15.01, 20,
  ]);
});

test('follows a venue as it is published, renamed, moved, suspended and unpublished', async () => {
  const owner = await aPerson(server);
  const { id } = await aVenue(owner, { published: false });
  const suspend = (suspendedAt) =>
    server.db.updateTable('venues').set({ suspendedAt }).where('id', '=', id).execute();
  expect(await names()).toEqual([]);
  await owner.updateVenue({ id, published: true });
  expect(await names()).toEqual(['Bar do Zé']);
  await owner.updateVenue({ id, name: 'Forno', category: 'pizza', ...north(3) });
  expect(await searchAll(server, { q: 'forno', category: 'pizza' })).toMatchObject([
    { id, distanceKm: 3 },
  ]);
  await suspend(server.clock.now());
  expect(await names()).toEqual([]);
  await suspend(null);
  expect(await names()).toEqual(['Forno']);
  await owner.updateVenue({ id, published: false });
  expect(await names()).toEqual([]);
});

test('keeps all of 100 venues at one coordinate across pages', async () => {
  const venues = await manyVenues(server, Array(100).fill(north(1)));
  expect((await searchAll(server, { limit: 7 })).map(({ id }) => id)).toEqual(
    venues.map(({ id }) => id).sort(),
  );
});

test.each([
  ['acai', ['Casa do Açaí']],
  [' AÇAÍ ', ['Casa do Açaí']],
  ['do   a', ['Casa do Açaí']],
  ['%', ['100% Grill']],
  ['100%', ['100% Grill']],
  ['_', ['Bar_Z']],
  ['bar_z', ['Bar_Z']],
  ['rock\\', ['Rock\\Roll']],
  ['joe’s', ["Joe's"]],
  ['🍕', ['Fatia 🍕']],
  ['j', ["Joe's"]],
  ['2', []],
  ['bar1z', []],
  ['nada', []],
])('the search %j finds %j', async (q, found) => {
  const all = [
    'Casa do Açaí',
    '100% Grill',
    '1000 Graus',
    'Bar_Z',
    'Bar Z',
    'Rock\\Roll',
    "Joe's",
    'Fatia 🍕',
  ];
  await manyVenues(
    server,
    all.map((name) => ({ name })),
  );
  expect(await names({ q })).toEqual(found);
});

test('a crowd level matches for three hours', async () => {
  const owner = await aPerson(server);
  const { id } = await aVenue(owner, { name: 'Lotado' });
  await aVenue(owner, { name: 'Never reported' });
  await owner.updateVenue({ id, crowd: 'high' });
  expect(await names({ crowd: 'normal' })).toEqual([]);
  server.clock.set(at(FRIDAY, '21:00'));
  expect(await names({ crowd: 'high' })).toEqual(['Lotado']);
  server.clock.set(at(FRIDAY, '21:00:01'));
  expect(await names({ crowd: 'high' })).toEqual([]);
});

test('a rare match behind thousands of nearer venues still fills the page', async () => {
  const evenings = { fri: [{ opens: '17:00', closes: '23:00' }] };
  const rare = { name: 'Raro', category: 'cafe', hours: evenings, maxParty: 30 };
  await manyVenues(server, [
    // The closed date is seen only by the rules, after SQL has let the venue through.
    ...Array.from({ length: 4200 }, (_, i) => ({
      ...north(i / 1000),
      ...(i % 20 === 0 && { hours: evenings, closedDates: [FRIDAY] }),
    })),
    ...Array.from({ length: 25 }, (_, i) => ({ ...rare, ...north(10 + i / 10) })),
    { ...rare, ...north(16) },
    // With a second zone in reach, hours are tried row by row.
    { timeZone: 'America/Manaus' },
  ]);
  for (const search of [
    { q: 'raro' },
    { q: 'ro' },
    { category: 'cafe' as const },
    { openNow: true },
    { date: FRIDAY, time: '20:00', partySize: 20 },
  ]) {
    expect((await server.nobody.searchVenues({ ...PAULISTA, ...search })).items).toHaveLength(20);
    expect(await names(search)).toEqual(Array(25).fill('Raro'));
  }
}, 30_000);

test('a lone venue on another clock is found among hundreds that are closed', async () => {
  const hours = { fri: [{ opens: '12:00', closes: '17:30' }] };
  await manyVenues(server, [
    ...Array.from({ length: 300 }, (_, i) => ({ hours, ...north(i / 30) })),
    { name: 'Manaus', hours, timeZone: 'America/Manaus', ...north(7) },
  ]);
  expect(await names({ openNow: true })).toEqual(['Manaus']);
});

test('gives the wall clock of the venues around', async () => {
  await manyVenues(server, [{ timeZone: 'America/Manaus' }]);
  for (const q of ['bar', 'no match'])
    expect((await server.nobody.searchVenues({ ...PAULISTA, q })).localNow).toBe(`${FRIDAY}T17:00`);
});

test.each([
  { radius: 51 },
  { lat: 91 },
  { cursor: 'nonsense' },
  { cursor: Buffer.from('[1,"x"]').toString('base64url') },
  { q: 'a'.repeat(81) },
  { q: 'a\0' },
  { date: FRIDAY, partySize: 2 },
])('refuses %j', async (search) => {
  expect(await outcome(server.nobody.searchVenues({ ...PAULISTA, ...search }))).toBe(
    'INVALID_INPUT',
  );
});

test('a page of 20 cards, each with its cover alone, compresses to under 5 KB', async () => {
  const digest = (text) => createHash('md5').update(text).digest('hex');
  await manyVenues(
    server,
    Array.from({ length: 21 }, (_, i) => ({
      name: `Cantina e Pizzaria ${digest(`name ${i}`)}`,
      photoIds: Array.from({ length: 10 }, (_, photo) => digest(`${i} ${photo}`)),
      crowdUpdatedAt: new Date(server.clock.now().getTime() - i * 123_457),
      ...north(i / 7),
    })),
  );
  const page = await server.nobody.searchVenues({
    ...PAULISTA,
    date: FRIDAY,
    time: '20:00',
    partySize: 2,
  });
  expect(page.items.flatMap(({ photos }) => photos)).toEqual(
    Array(20).fill(expect.stringMatching(/card\.webp$/)),
  );
  expect(gzipSync(JSON.stringify(page)).length).toBeLessThan(5000);
});
