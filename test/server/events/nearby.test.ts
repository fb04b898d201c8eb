import { DAY_MS, distanceKm, HOUR_MS } from '@partiu/contract';
import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import { anEvent } from '../../support/events';
import { aPerson, aVenue, kmNorthOf, PAULISTA } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { at, FRIDAY, SATURDAY, useServer } from '../../support/useServer';

const server = useServer();
afterEach(() => server.db.deleteFrom('events').execute());

const namesNear = async (search = {}) =>
  (await server.nobody.searchEvents({ ...PAULISTA, ...search })).items.map(({ name }) => name);

async function aPromoter(venueChanges = {}) {
  const owner = await aPerson(server);
  const venue = await aVenue(owner, venueChanges);
  const announce = (name, km, localStartsAt = `${FRIDAY}T22:00`) =>
    anEvent(owner, venue, { name, localStartsAt, address: name, ...kmNorthOf(venue, km) });
  return { owner, venue, announce };
}

test('events come by service day, and within a day by the distance to their own address', async () => {
  const { announce } = await aPromoter();
  await announce('Saturday, next door', 0.1, `${SATURDAY}T05:00`);
  await announce('Friday, far', 9, `${FRIDAY}T19:00`);
  await announce('Friday after midnight, near', 2, `${SATURDAY}T04:59`);

  expect((await server.nobody.searchEvents(PAULISTA)).items).toMatchObject([
    { name: 'Friday after midnight, near', date: FRIDAY, distanceKm: expect.closeTo(2, 3) },
    { name: 'Friday, far', date: FRIDAY },
    { name: 'Saturday, next door', date: SATURDAY },
  ]);
});

test('the radius is 15 km unless it is widened', async () => {
  const { announce } = await aPromoter();
  for (const km of [14.99, 15.01, 49.99, 50.01]) await announce(`${km}`, km);
  expect(await namesNear()).toEqual(['14.99']);
  expect(await namesNear({ radius: 50 })).toEqual(['14.99', '15.01', '49.99']);
});

test('cancelled events and those of unpublished venues are left out', async () => {
  const { owner, announce } = await aPromoter();
  await announce('On', 3);
  await owner.cancelEvent({ id: (await announce('Off', 1)).id });
  await (await aPromoter({ published: false })).announce('Hidden', 2);
  expect(await server.nobody.searchEvents({ ...PAULISTA, limit: 1 })).toMatchObject({
    items: [{ name: 'On' }],
    nextCursor: null,
  });
});

test('a running party stays listed until its check-in closes, even past the turn of the day', async () => {
  const { announce } = await aPromoter();
  await announce('Party', 1, `${FRIDAY}T23:00`);
  await announce('After', 2, `${SATURDAY}T04:30`);

  server.clock.set(at(SATURDAY, '05:00'));
  expect(await namesNear()).toEqual(['Party', 'After']);
  server.clock.advance(1);
  expect(await namesNear()).toEqual(['After']);
  server.clock.set(at(SATURDAY, '10:30'));
  expect(await namesNear()).toEqual(['After']);
  server.clock.advance(1);
  expect(await namesNear()).toEqual([]);
});

test("a new time zone moves an event to the service day of the venue's new clock", async () => {
  const { owner, venue, announce } = await aPromoter();
  await announce('Far', 5);
  await announce('Near', 1, `${SATURDAY}T05:30`);
  expect(await namesNear()).toEqual(['Far', 'Near']);
  await owner.updateVenue({ id: venue.id, timeZone: 'America/Manaus' });
  expect(await namesNear()).toEqual(['Near', 'Far']);
});

test.each([
  [
    { lat: 0, lng: 179.99 },
    { lat: 0, lng: -179.99 },
  ],
  [
    { lat: 89.99, lng: 170 },
    { lat: 90, lng: 0 },
  ],
])('an event at %j is found from %j', async (position, origin) => {
  const { owner, venue } = await aPromoter();
  await anEvent(owner, venue, { name: 'Edge', ...position });
  expect(await namesNear(origin)).toEqual(['Edge']);
});

test('a cursor from elsewhere is refused', async () => {
  expect(await outcome(namesNear({ cursor: 'WzEsMiwzXQ' }))).toBe('INVALID_INPUT');
});

test('pages add up to a plain sort, with many events at one spot', async () => {
  const { owner, venue } = await aPromoter();
  const onGrid = (centre) => fc.integer({ min: -2, max: 2 }).map((step) => centre + step * 0.11);
  const drafts = fc.record({
    lat: onGrid(PAULISTA.lat),
    lng: onGrid(PAULISTA.lng),
    startsAt: fc
      .tuple(fc.constantFrom(0, 1, 2, 40), fc.nat(14))
      .map(([days, hours]) => new Date(+server.clock.now() + days * DAY_MS + hours * HOUR_MS)),
  });
  const events = await Promise.all(
    fc.sample(drafts, { seed: 8, numRuns: 120 }).map((draft) => anEvent(owner, venue, draft)),
  );

  const searches = fc.record({
    lat: onGrid(PAULISTA.lat + 0.013),
    lng: onGrid(PAULISTA.lng + 0.029),
    radius: fc.integer({ min: 5, max: 50 }),
    limit: fc.integer({ min: 2, max: 25 }),
  });
  const pagesMatch = fc.asyncProperty(searches, async (search) => {
    const found = [];
    let cursor;
    do {
      const page = await server.nobody.searchEvents({ ...search, cursor });
      found.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);

    const km = (event) => distanceKm(search, event);
    const expected = events
      .filter((event) => km(event) <= search.radius)
      .sort((a, b) => a.date.localeCompare(b.date) || km(a) - km(b) || (a.id < b.id ? -1 : 1));
    expect(found).toEqual(expected.map(({ id }) => id));
  });
  await fc.assert(pagesMatch, { seed: 8, numRuns: 15 });
});
