import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json as readJson } from 'node:stream/consumers';
import { endpoints, limits } from '@partiu/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { aPerson } from '../../support/factories';
import { useServer } from '../../support/useServer';
import { bare, fieldsOf } from './inputs';
import { insider, samples } from './samples';
import { aScene, picture } from './scene';
import { bearer, call, json, verdict } from './wire';

const server = useServer();
const times = (length, item?) => Array.from({ length }, () => item);

const MULTIPART = 'multipart/form-data; boundary=cut';

/** Sends a request's headers, and holds back its body. */
function announce(caller, path, type, bytes) {
  const headers = { ...bearer(caller), 'content-type': type, 'content-length': bytes };
  const sending = request(server.url + path, { method: 'POST', headers }).on('error', () => {});
  sending.flushHeaders();
  onTestFinished(() => void sending.destroy());
  const answer = once(sending, 'response').then(async ([response]) => [
    response.statusCode,
    (await readJson(response)).code,
  ]);
  return { sending, answer };
}

test('a body may be 64 KB, and no more', async () => {
  const guest = await aPerson(server);
  const ofSize = async (bytes) =>
    verdict(await call(server, guest, 'updateMe', {}, { body: json('{}'.padEnd(bytes)) }));
  expect([await ofSize(65_536), await ofSize(65_537)]).toEqual(['ok', 'TOO_LARGE']);
});

test.each([
  ['/reservations', 'application/json'],
  ['/photos', MULTIPART],
])('a gigabyte announced to %s is refused before it is sent', async (path, type) => {
  const guest = await aPerson(server);
  const { answer } = announce(guest, path, type, 2 ** 30);
  expect(await answer).toEqual([413, 'TOO_LARGE']);
});

test.each([
  { accounts: 1, taken: 8, refusal: [429, 'RATE_LIMITED'] },
  { accounts: 3, taken: 16, refusal: [503, 'UNAVAILABLE'] },
])(
  'past $taken uploads under way by $accounts, the next is turned away at once',
  async ({ accounts, taken, refusal }) => {
    const guests = await Promise.all(times(accounts).map(() => aPerson(server)));
    const uploads = times(taken + 1).map((_, index) =>
      announce(guests[index % accounts], '/photos', MULTIPART, '--cut--'.length),
    );
    const answers = uploads.map(({ answer }) => answer);
    expect(await Promise.race(answers)).toEqual(refusal);

    for (const { sending } of uploads) sending.end('--cut--');
    expect((await Promise.all(answers)).filter(([status]) => status === 400)).toHaveLength(taken);
    expect(verdict(await call(server, guests[0], 'uploadPhoto', picture))).toBe('ok');
  },
);

test('an upload leaves nothing on disk, whether it is abandoned, refused or taken', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'partiu-test-'));
  vi.stubEnv('TMPDIR', folder);
  onTestFinished(() => {
    vi.unstubAllEnvs();
    return rm(folder, { recursive: true });
  });
  const guest = await aPerson(server);

  const { sending, answer } = announce(guest, '/photos', MULTIPART, 1_000_000);
  sending.write('--cut\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  sending.write(Buffer.alloc(500_000));
  await expect.poll(() => readdir(folder)).toHaveLength(1);
  sending.destroy();
  await expect(answer).rejects.toThrow();
  await expect.poll(() => readdir(folder)).toEqual([]);

  const upload = async (file) => verdict(await call(server, guest, 'uploadPhoto', file));
  expect([await upload('no picture'), await upload(picture)]).toEqual(['PHOTO_UNREADABLE', 'ok']);
  expect(await readdir(folder)).toEqual([]);
});

test('an address and headers past 16 KB are refused like anything else', async () => {
  expect(verdict(await call(server, {}, 'suggestCities', { q: 'a'.repeat(17_000) }))).toBe(
    'TOO_LARGE',
  );
});

test.each([
  [8, 'ok'],
  [9, 'TOO_LARGE'],
  [30_000, 'TOO_LARGE'],
])('a body nested %i deep is %s', async (depth, expected) => {
  const body = json(`{"cep":"01310100","more":${'['.repeat(depth - 1)}${']'.repeat(depth - 1)}}`);
  expect(verdict(await call(server, {}, 'lookUpCep', {}, { body }))).toBe(expected);
});

const emoji = (count) => '🎉'.repeat(count);

test.each([
  ['updateVenue', 'photos', 10, (count, url) => times(count, url)],
  ['updateVenue', 'slots', 96, (count) => times(count, '20:00')],
  ['updateVenue', 'closedDates', 120, (count) => times(count, '2027-12-25')],
  [
    'updateVenue',
    'hours',
    4,
    (count) => ({ fri: times(count, { opens: '18:00', closes: '02:00' }) }),
  ],
  ['createEvent', 'lineup', 30, (count) => times(count, emoji(limits.name))],
  ['createEvent', 'priceTiers', 10, (count) => times(count, { label: 'Pista', priceCents: 0 })],
  ['searchVenues', 'limit', 100, (count) => count],
  ['searchVenues', 'radius', 50, (count) => count],
])('%s takes %s up to %i', async (name, key, most, valueOf) => {
  const scene = await aScene(server);
  const { url } = await scene.owner.uploadPhoto(picture);
  const withCount = async (count) =>
    verdict(
      await call(server, scene.owner, name, {
        ...samples[name](scene),
        [key]: valueOf(count, url),
      }),
    );
  expect([await withCount(most), await withCount(most + 1)]).toEqual(['ok', 'INVALID_INPUT']);
});

test.each([
  ['createReservation', 'note', 200],
  ['callOffBooking', 'reason', 200],
  ['saveReview', 'comment', 500],
  ['updateVenue', 'description', 300],
  ['updateMe', 'displayName', 80],
])(
  '%s keeps a %s of %i emoji whole, and refuses one more, as its form does',
  async (name, key, most) => {
    const scene = await aScene(server);
    const caller = insider(scene, endpoints[name]);
    const args = await samples[name](scene, caller);
    const [full, over] = [most, most + 1].map((count) => ({ ...args, [key]: emoji(count) }));

    expect(verdict(await call(server, caller, name, over))).toBe('INVALID_INPUT');
    expect((await caller[name](full))[key]).toBe(emoji(most));
    expect([full, over].map((typed) => endpoints[name].input.safeParse(typed).success)).toEqual([
      true,
      false,
    ]);
  },
);

test('no text, list or number in any request is without a bound', () => {
  function unbounded(whole, path) {
    const schema = bare(whole);
    const inner = Object.entries({
      ...schema.properties,
      item: schema.items,
      value: schema.additionalProperties,
    });
    const bound = {
      string: schema.maxLength ?? schema.pattern ?? schema.enum ?? schema.format,
      array: schema.maxItems,
      integer: schema.maximum < 2 ** 31,
      number: schema.maximum,
    };
    return [
      ...(schema.type in bound && !bound[schema.type] ? [path] : []),
      ...inner.flatMap(([key, child]) => (child ? unbounded(child, `${path}.${key}`) : [])),
    ];
  }
  const all = Object.keys(endpoints).flatMap((name) =>
    fieldsOf(name).flatMap(([key, schema]) => unbounded(schema, `${name}.${key}`)),
  );
  expect(all).toEqual([]);
});

test('a HEIC that did not come through the picker is refused with the formats that are taken', async () => {
  const guest = await aPerson(server);
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  const { body } = await call(server, guest, 'uploadPhoto', heic);
  expect(body).toEqual({
    code: 'PHOTO_UNREADABLE',
    message: expect.stringContaining('JPEG, PNG or WebP'),
  });
});
