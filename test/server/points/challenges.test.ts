import { DAY_MS } from '@partiu/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { anEvent } from '../../support/events';
import { aPerson, aPlace, kmNorthOf, visit } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { aChallenge, anOperatorChallenge, balanceOf } from '../../support/points';
import { at, FRIDAY, SATURDAY, useServer } from '../../support/useServer';

const server = useServer();
let bar, pub, ana;
beforeEach(async () => {
  [bar, pub, ana] = await Promise.all([aPlace(server), aPlace(server), aPerson(server)]);
});

const nextDay = () => server.clock.advance(DAY_MS);
const progressAt = async ({ id }) => (await ana.listVenueChallenges({ id })).items[0];
const aPartyNow = (place) =>
  anEvent(place.owner, place, { startsAt: new Date(+server.clock.now() + 60_000).toISOString() });

describe('progress', () => {
  test("check-ins count at the challenge's venue alone, and it pays once", async () => {
    await aChallenge(bar);
    expect((await visit(ana, bar)).challenges).toMatchObject([{ count: 1, completedAt: null }]);
    expect((await visit(ana, pub)).challenges).toEqual([]);
    nextDay();
    expect(await visit(ana, bar)).toMatchObject({
      pointsAwarded: 10,
      points: 80,
      challenges: [{ count: 2, completedAt: server.clock.now().toISOString() }],
    });
    nextDay();
    expect(await visit(ana, bar)).toMatchObject({ points: 90, challenges: [] });
    expect(await progressAt(bar)).toMatchObject({ count: 2, completedAt: expect.any(String) });
    expect(await balanceOf(ana)).toBe(90);
  });

  test("events count by an event's QR, at the challenge's venue", async () => {
    await aChallenge(bar, { kind: 'events', target: 1 });
    await visit(ana, bar);
    await visit(ana, pub, await aPartyNow(pub));
    expect((await progressAt(bar)).count).toBe(0);
    nextDay();
    expect((await visit(ana, bar, await aPartyNow(bar))).points).toBe(30 + 50);
  });

  test('different venues count once each, and the last may be any', async () => {
    await aChallenge(bar, { kind: 'distinct_venues' });
    await visit(ana, bar);
    nextDay();
    expect((await visit(ana, bar)).challenges).toMatchObject([
      { count: 1, awaitsVenueVisit: false },
    ]);
    expect((await visit(ana, pub)).points).toBe(30 + 50);
  });

  test('different venues stop one short until its own is among them', async () => {
    await aChallenge(bar, { kind: 'distinct_venues' });
    await visit(ana, pub);
    expect(await visit(ana, await aPlace(server))).toMatchObject({ points: 20, challenges: [] });
    expect(await progressAt(bar)).toMatchObject({
      count: 1,
      awaitsVenueVisit: true,
      venueName: bar.name,
    });
    expect((await visit(ana, bar)).points).toBe(30 + 50);
  });

  test('a check-in from before it opened does not count', async () => {
    await visit(ana, bar);
    await aChallenge(bar, { kind: 'distinct_venues' });
    expect((await progressAt(bar)).count).toBe(0);
    expect((await visit(ana, pub)).challenges).toMatchObject([
      { count: 1, awaitsVenueVisit: true },
    ]);
  });

  test.each([
    ['19:59:59.999', 60],
    ['20:00', 10],
  ])('with an end at 20:00, a check-in at %s makes %i points', async (time, points) => {
    await aChallenge(bar, { target: 1, endsAt: at(FRIDAY, '20:00').toISOString() });
    server.clock.set(at(FRIDAY, time));
    expect((await visit(ana, bar)).points).toBe(points);
  });

  test("an unpublished venue's challenge pays nothing until it is back", async () => {
    await aChallenge(bar, { kind: 'distinct_venues' });
    await visit(ana, bar);
    await bar.owner.updateVenue({ id: bar.id, published: false });
    expect((await visit(ana, pub)).points).toBe(20);
    expect((await ana.listChallenges()).items).toEqual([]);

    await bar.owner.updateVenue({ id: bar.id, published: true });
    expect(await progressAt(bar)).toMatchObject({ count: 1, completedAt: null });
    nextDay();
    expect((await visit(ana, pub)).points).toBe(30 + 50);
  });
});

describe('opening one', () => {
  test.each([
    [1, 100, 'ok'],
    [1, 101, 'CHALLENGE_PAYS_TOO_MUCH'],
    [6, 500, 'ok'],
    [6, 501, 'INVALID_INPUT'],
  ])('%i check-ins for %i points: %s', async (target, rewardPoints, expected) => {
    expect(await outcome(aChallenge(bar, { target, rewardPoints }))).toBe(expected);
  });

  test('a sixth must wait until one ends', async () => {
    const [first] = await Promise.all(Array.from({ length: 5 }, () => aChallenge(bar)));
    expect(await outcome(aChallenge(bar))).toBe('TOO_MANY_CHALLENGES');
    const ended = await bar.owner.endChallenge({ id: first.id });
    expect(await outcome(aChallenge(bar))).toBe('ok');
    nextDay();
    expect(await bar.owner.endChallenge({ id: first.id })).toEqual(ended);
  });

  test("a last date runs until that night ends, on the venue's clock", async () => {
    const manaus = await aPlace(server, { timeZone: 'America/Manaus' });
    expect(await aChallenge(manaus, { lastDate: FRIDAY })).toMatchObject({
      endsAt: at(SATURDAY, '06:00').toISOString(),
      localEndsAt: `${SATURDAY}T05:00`,
    });
  });

  test.each([
    { lastDate: '2027-03-04' },
    { lastDate: '2199-12-31' },
    { endsAt: at(FRIDAY, '18:00').toISOString() },
    { endsAt: at(FRIDAY, '20:00').toISOString(), lastDate: SATURDAY },
  ])('is refused with the end %j', async (end) => {
    expect(await outcome(aChallenge(bar, end))).toBe('INVALID_INPUT');
  });
});

test('the list has those under way, those of visited venues, then nearby ones by distance', async () => {
  const recife = { lat: -8.06, lng: -34.88 };
  for (const km of [16, 9, 2])
    await aChallenge(await aPlace(server, kmNorthOf(recife, km)), { title: `${km} km` });
  await visit(ana, pub);
  await aChallenge(pub, { title: 'visited' });
  await aChallenge(bar, { title: 'finished', target: 1 });
  await aChallenge(bar, { title: 'under way' });
  await aChallenge(bar, { title: 'over', lastDate: FRIDAY });
  await visit(ana, bar);
  server.clock.advance(2 * DAY_MS);

  const first = await ana.listChallenges({ ...recife, limit: 3 });
  const second = await ana.listChallenges({ ...recife, limit: 3, cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ title }) => title)).toEqual([
    'under way',
    'visited',
    '2 km',
    '9 km',
    'finished',
  ]);
  expect(second.nextCursor).toBeNull();
  expect((await ana.listChallenges()).items).toHaveLength(3);
  expect(await outcome(ana.listChallenges({ lat: recife.lat }))).toBe('INVALID_INPUT');
});

test("the operator's challenges count check-ins and events at any venue", async () => {
  // Over before the other tests' Friday, since they would count for every guest.
  server.clock.advance(-2 * DAY_MS);
  const endsAt = at(FRIDAY, '00:00');
  await anOperatorChallenge(server, { endsAt });
  await anOperatorChallenge(server, { endsAt, kind: 'events', rewardPoints: 300 });
  await visit(ana, bar, await aPartyNow(bar));
  expect((await visit(ana, pub, await aPartyNow(pub))).points).toBe(20 + 50 + 300);
});
