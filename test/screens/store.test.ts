import { api, pagedRead, read, write } from '@partiu/app/src/services/api';
import { refreshEverything } from '@partiu/app/src/services/api/client';
import { http, setApiUrl } from '@partiu/app/src/services/http';
import { openStore } from '@partiu/app/src/store';
import { answerKept, offlineCache } from '@partiu/app/src/store/offlineCache';
import { signedIn, signedOut } from '@partiu/app/src/store/session';
import { endpoints } from '@partiu/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { aPerson, aVenue, PAULISTA } from '../support/factories';
import { createDevice, everythingStored } from './support/device';
import { useStandInServer } from './support/standInServer';

const server = useStandInServer();

const { kept, unkept, search, rename, editVenue } = api.injectEndpoints({
  endpoints: (build) => ({
    kept: read(build, endpoints.getVenue, { keepOffline: true }),
    unkept: read(build, endpoints.getVenue, { tags: ['venues'] }),
    editVenue: write(build, endpoints.updateVenue, { refreshes: ['venues'] }),
    search: pagedRead(build, endpoints.searchVenues, { keepOffline: true, latestOnly: true }),
    rename: write(build, endpoints.updateMe),
  }),
}).endpoints;

const stores = [];
afterEach(() => {
  stores.splice(0).forEach((store) => store.dispatch(api.util.resetApiState()));
  http.interceptors.response.clear();
  return new Promise(requestAnimationFrame);
});

async function launch(person?) {
  setApiUrl(server.url);
  stores.push(await openStore(createDevice(person).device));
  return stores.at(-1);
}

const untilStored = (text) => waitFor(async () => expect(await everythingStored()).toContain(text));

async function aVenueSeenBy(person) {
  const owner = await aPerson(server);
  const { id } = await aVenue(owner);
  const store = await launch(person);
  await store.dispatch(kept.initiate({ id }, { subscribe: false }));
  await untilStored('Bar do Zé');
  return { owner, id, store };
}

test('a kept answer shows before the server replies, and stays when it cannot', async () => {
  const ana = await aPerson(server);
  const { id, store: before } = await aVenueSeenBy(ana);
  before.dispatch(refreshEverything());
  await server.setDown(true);

  const store = await launch(ana);
  const request = store.dispatch(kept.initiate({ id }));
  expect(kept.select({ id })(store.getState())).toMatchObject({
    status: 'pending',
    data: { name: 'Bar do Zé' },
  });
  expect(await request).toMatchObject({ error: { code: 'OFFLINE' }, data: { name: 'Bar do Zé' } });
  expect((await store.dispatch(unkept.initiate({ id }))).data).toBeUndefined();
  expect(store.getState()).toMatchObject({
    connection: { online: false },
    session: { token: ana.token },
  });
});

test('an answer is forgotten once the server says that it is gone', async () => {
  const { owner, id } = await aVenueSeenBy(undefined);
  await owner.updateVenue({ id, published: false });
  await (await launch()).dispatch(kept.initiate({ id }));
  await waitFor(async () => expect(await everythingStored()).not.toContain('Bar do Zé'));
});

test.each([
  ['cut short', (stored) => stored.slice(0, 40)],
  ['of another shape', (stored) => JSON.stringify({ ...JSON.parse(stored), answers: '[7]' })],
  [
    'of another version',
    (stored) => JSON.stringify({ ...JSON.parse(stored), _persist: '{"version":0}' }),
  ],
  ['holding an answer that lacks a field', (stored) => stored.replace('category', 'kind')],
])('a cache %s is ignored and refilled', async (_, damage) => {
  const { id } = await aVenueSeenBy(undefined);
  await AsyncStorage.setItem(
    'persist:offlineCache',
    damage(await AsyncStorage.getItem('persist:offlineCache')),
  );

  const store = await launch();
  const request = store.dispatch(kept.initiate({ id }));
  expect(kept.select({ id })(store.getState()).data).toBeUndefined();
  expect((await request).data.name).toBe('Bar do Zé');
});

test("on a shared phone, one person's answers never reach the next, even those still on the way", async () => {
  const [ana, bia] = [await aPerson(server), await aPerson(server, 'Bia Lima')];
  const { id } = await aVenue(ana, { name: 'Rascunho da Ana', published: false });
  const store = await launch(ana);
  await store.dispatch(kept.initiate({ id }));
  await untilStored('Rascunho da Ana');

  const late = store.dispatch(kept.initiate({ id }, { forceRefetch: true }));
  store.dispatch(signedOut({ expired: false }));
  store.dispatch(signedIn({ token: bia.token, user: bia.user }));
  await late;

  await untilStored('Bia Lima');
  expect(JSON.stringify(store.getState())).not.toContain('Rascunho da Ana');
  await waitFor(async () => expect(await everythingStored()).not.toContain('Rascunho da Ana'));
});

test('the cache is bounded, and browsing does not push the tickets out', () => {
  let state = offlineCache.reducer(
    undefined,
    answerKept({ key: 'tickets', route: '/reservations', json: '{}' }),
  );
  for (let venue = 0; venue < 300; venue++) {
    const json = 'x'.repeat(venue < 200 ? 10 : 50_000);
    state = offlineCache.reducer(
      state,
      answerKept({ key: `menu ${venue}`, route: '/venues/:id/menu', json }),
    );
    expect(state.answers.length).toBeLessThanOrEqual(120);
  }
  expect(JSON.stringify(state).length).toBeLessThan(1_000_000);
  expect(state.answers.map(({ key }) => key)).toEqual(
    expect.arrayContaining(['tickets', 'menu 299']),
  );
});

test('a write keeps its Idempotency-Key only across retries of the same input', async () => {
  const store = await launch(await aPerson(server));
  const sent = jest.spyOn(http, 'request');
  async function keyFor(displayName) {
    await store.dispatch(rename.initiate({ displayName }));
    return sent.mock.lastCall[0].headers['Idempotency-Key'];
  }

  await server.setDown(true);
  const first = await keyFor('Aninha');
  expect(await keyFor('Ana S.')).not.toBe(first);
  await server.setDown(false);
  expect(await keyFor('Aninha')).toBe(first);
  expect(await keyFor('Aninha')).not.toBe(first);
});

test('a new search aborts the one before it, which is not a loss of signal', async () => {
  await aVenue(await aPerson(server));
  const store = await launch();
  const earlier = store.dispatch(search.initiate({ ...PAULISTA, q: 'b' }));
  const later = store.dispatch(search.initiate({ ...PAULISTA, q: 'bar' }));
  expect((await earlier).error.name).toBe('AbortError');
  expect((await later).data.pages[0].items).toHaveLength(1);
  expect(store.getState().connection.online).toBe(true);
});

test('a read that was under way when a write landed is asked again', async () => {
  const owner = await aPerson(server);
  const { id } = await aVenue(owner);
  const store = await launch(owner);
  const holdFirstAnswer = http.interceptors.response.use(async (answer) => {
    http.interceptors.response.eject(holdFirstAnswer);
    await store.dispatch(editVenue.initiate({ id, name: 'Bar da Zefa' }));
    return answer;
  });

  store.dispatch(unkept.initiate({ id }));
  await waitFor(() =>
    expect(unkept.select({ id })(store.getState()).data?.name).toBe('Bar da Zefa'),
  );
});
