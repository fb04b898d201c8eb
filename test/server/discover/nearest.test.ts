import { categories, distanceKm } from '@partiu/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { manyVenues, searchAll } from '../../support/discover';
import { PAULISTA } from '../../support/factories';
import { useServer } from '../../support/useServer';

const server = useServer();

// Far from the equator, at the date line and at a pole, a flat map's order is furthest from the true one.
const centres = [PAULISTA, { lat: 0, lng: -51 }, { lat: -70, lng: 179.9 }, { lat: 89.9, lng: 0 }];
const step = fc.integer({ min: -400_000, max: 400_000 }).map((millionths) => millionths / 1e6);
const position = fc
  .noBias(fc.tuple(fc.constantFrom(...centres), step, step))
  .map(([{ lat, lng }, north, east]) => ({
    lat: 90 - Math.abs(90 - lat - north),
    lng: ((lng + east / Math.cos((lat * Math.PI) / 180) + 540) % 360) - 180,
  }));
const category = fc.constantFrom(...categories);

test('every page together equals a haversine scan', async () => {
  const venue = fc.record({
    place: fc.constantFrom(...fc.sample(position, { seed: 1, numRuns: 300 })),
    category,
    name: fc.constantFrom('sol', 'lua', 'girassol', 'mar'),
    published: fc.constantFrom(true, true, true, false),
  });
  const venues = await manyVenues(
    server,
    fc
      .sample(fc.noBias(venue), { seed: 2, numRuns: 700 })
      .map(({ place, ...rest }) => ({ ...place, ...rest })),
  );

  const search = fc.record(
    {
      radius: fc.constantFrom(5, 15, 50, 50),
      limit: fc.integer({ min: 5, max: 40 }),
      category,
      q: fc.constantFrom('sol', 'a'),
    },
    { requiredKeys: ['radius', 'limit'] },
  );
  let compared = 0;
  await fc.assert(
    fc.asyncProperty(position, search, async (origin, { radius, category, q, limit }) => {
      const scan = venues
        .filter(
          (each) =>
            each.published &&
            each.name.includes(q ?? '') &&
            (!category || each.category === category),
        )
        .map((each) => ({ id: each.id, km: distanceKm(origin, each) }))
        .filter(({ km }) => km <= radius)
        .sort((a, b) => a.km - b.km || (a.id < b.id ? -1 : 1));
      const found = await searchAll(server, { ...origin, radius, category, q, limit });
      expect(found.map(({ id }) => id)).toEqual(scan.map(({ id }) => id));
      compared += scan.length;
    }),
    { seed: 3, numRuns: 150 },
  );
  expect(compared).toBeGreaterThan(500);
}, 60_000);

test('the nearest venue comes first even where the map puts many others before it', async () => {
  // In Chuí, 40 km to the south is drawn 160 m longer than 40 km to the north.
  const chui = { lat: -33.69, lng: -53.46 };
  const northwards = Array.from({ length: 10 }, (_, n) => 0.3601 + n / 10_000);
  const venues = await manyVenues(
    server,
    [-0.36, ...northwards].map((degrees) => ({ ...chui, lat: chui.lat + degrees })),
  );
  const found = await searchAll(server, { ...chui, radius: 50, limit: 2 });
  expect(found.map(({ id }) => id)).toEqual(venues.map(({ id }) => id));
});

test('takes numbers too small to square', async () => {
  const [{ id }] = await manyVenues(server, [{ lat: 1e-200, lng: 5e-324 }]);
  expect(await searchAll(server, { lat: 0, lng: 1e-300 })).toMatchObject([{ id, distanceKm: 0 }]);
  expect(await searchAll(server, { lat: 1, lng: 1, radius: 1e-319 })).toEqual([]);
});
