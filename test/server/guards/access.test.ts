import { endpoints } from '@partiu/contract';
import { beforeAll, expect, test } from 'vitest';
import { at, FRIDAY, useServer } from '../../support/useServer';
import { endsSession, samples, samplesByAccess } from './samples';
import { aScene, callersAround } from './scene';
import { call, verdict } from './wire';

const server = useServer();
const names = Object.keys(endpoints);

const inGoodStanding = ['guest', 'otherGuest', 'otherManager', 'removedHost', 'host', 'owner'];
const allowedBy = {
  anyone: ['nobody', 'suspended', ...inGoodStanding],
  signedIn: inGoodStanding,
  holder: ['guest'],
  staff: ['host', 'owner'],
  owner: ['owner'],
};

function expected(name, who) {
  const { access, whileSuspended } = endpoints[name];
  if (allowedBy[access].includes(who)) return 'ok';
  if (who === 'nobody') return 'UNAUTHENTICATED';
  if (who === 'suspended') return whileSuspended ? 'ok' : 'ACCOUNT_SUSPENDED';
  // Staff know of the reservation, but cancelling is the guest's move.
  if (name === 'moveReservation' && allowedBy.staff.includes(who)) return 'FORBIDDEN';
  return access === 'holder' ? 'NOT_FOUND' : 'FORBIDDEN';
}

async function expectNoSecrets(answers: [caller: { email?: string }, text: string][]) {
  const { db } = server;
  const secrets = await db
    .selectFrom('venues')
    .select('qrSecret')
    .unionAll(db.selectFrom('events').select('qrSecret'))
    .execute();
  for (const [{ email }, text] of answers) {
    expect(text).not.toMatch(/qr_?secret/i);
    expect(secrets.filter(({ qrSecret }) => text.includes(qrSecret))).toEqual([]);
    expect((text.match(/[\w.+-]+@[\w.-]+/g) ?? []).filter((found) => found !== email)).toEqual([]);
  }
}

test('every route has a stated rule and a sample call', () => {
  const filed = Object.entries(samplesByAccess).flatMap(([access, calls]) =>
    Object.keys(calls).map((name) => [name, access]),
  );
  expect(Object.fromEntries(filed)).toEqual(
    Object.fromEntries(names.map((name) => [name, endpoints[name].access])),
  );
});

// It comes before the matrix, whose many venues would push this one off the first page of a search.
test('an unpublished venue shows nothing, on any route, to those who hold nothing there', async () => {
  const scene = await (await aScene(server, 'Sigiloso')).furnish();
  const { nobody, otherGuest, otherManager, removedHost } = await callersAround(scene);
  await otherGuest.addFavourite({ id: scene.id });
  const calls = [];
  for (const name of names.filter((name) => !endsSession(name) && name !== 'signIn'))
    calls.push([name, await samples[name](scene, scene.guest)]);
  const reads = calls.filter(([name]) => endpoints[name].method === 'GET');

  async function routesThatShowIt(caller, tried) {
    const showing = [];
    for (const [name, args] of tried)
      if ((await call(server, caller, name, args)).text.includes('Sigiloso')) showing.push(name);
    return showing;
  }

  expect(await routesThatShowIt(otherGuest, reads)).toEqual(
    expect.arrayContaining([
      'getMenu',
      'listChallenges',
      'listFavourites',
      'listReviews',
      'searchEvents',
      'searchRewards',
      'searchVenues',
    ]),
  );
  await scene.owner.updateVenue({ id: scene.id, published: false });
  for (const outsider of [nobody, otherGuest, otherManager, removedHost])
    expect(await routesThatShowIt(outsider, new Set([...reads, ...calls]))).toEqual([]);
  expect(await routesThatShowIt(scene.guest, reads)).toContain('getVenue');
});

// Reads share a scene. Each write has its own.
let furnished, readers;
beforeAll(async () => {
  server.clock.set(at(FRIDAY, '18:00'));
  furnished = await (await aScene(server)).furnish();
  readers = await callersAround(furnished);
});

test.each(names)('%s answers those whom its rule names, and tells them no secret', async (name) => {
  const isRead = endpoints[name].method === 'GET';
  const scene = isRead ? furnished : await aScene(server);
  const callers = isRead ? readers : await callersAround(scene);
  const guestsCall = await samples[name](scene, scene.guest);
  const [verdicts, rule, answers] = [{}, {}, []];

  for (const [who, caller] of Object.entries(callers)) {
    rule[who] = expected(name, who);
    const usesItUp = !isRead && rule[who] === 'ok';
    const args = usesItUp ? await samples[name](scene, caller) : guestsCall;
    const answer = await call(server, caller, name, args);
    verdicts[who] = verdict(answer);
    // Whoever signs in learns their own address.
    answers.push([name === 'signIn' ? args : caller, answer.text]);
  }
  expect(verdicts).toEqual(rule);
  await expectNoSecrets(answers);
});

test('only staff answer a request', async () => {
  const scene = await aScene(server);
  const callers = await callersAround(scene);
  const verdicts = {};
  for (const [who, caller] of Object.entries(callers))
    verdicts[who] = verdict(
      await call(server, caller, 'moveReservation', {
        id: (await scene.request()).id,
        status: 'approved',
      }),
    );
  expect(verdicts).toEqual({
    nobody: 'UNAUTHENTICATED',
    suspended: 'ACCOUNT_SUSPENDED',
    guest: 'FORBIDDEN',
    otherGuest: 'NOT_FOUND',
    otherManager: 'NOT_FOUND',
    removedHost: 'NOT_FOUND',
    host: 'ok',
    owner: 'ok',
  });
});
