import { DAY_MS, endpoints, HOUR_MS, pathParamNames } from '@partiu/contract';
import { findDifferences } from '@partiu/server/ops/audit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aPerson } from '../../support/factories';
import { deliveredTo, SATURDAY, useServer } from '../../support/useServer';
import { anyValue, edgeOf, fieldsOf, forgedCursor, oddText, runs, wrongFor } from './inputs';
import { insider, samples } from './samples';
import { aScene, picture } from './scene';
import { call, exchange, expectRefusal, json, multipart } from './wire';

const server = useServer();
const names = Object.keys(endpoints);

function expectAnswerOrRefusal(answer, name?) {
  if (answer.status >= 300) expectRefusal(answer, endpoints[name], name);
}

/** One to three fields of an endpoint, most at an edge of their schema and some far outside it. */
const changesTo = (fields) =>
  fc
    .shuffledSubarray(fields, { minLength: 1, maxLength: Math.min(3, fields.length) })
    .chain((chosen) =>
      fc.record(
        Object.fromEntries(
          chosen.map(([key, schema]) => [
            key,
            fc.oneof({ weight: 7, arbitrary: edgeOf(schema, key) }, anyValue),
          ]),
        ),
      ),
    );

test.each(names.filter((name) => endpoints[name].input))(
  '%s refuses wrong values, and survives odd ones',
  async (name) => {
    const endpoint = endpoints[name];
    const isRead = endpoint.method === 'GET';
    const fields = fieldsOf(name);
    let scene = await aScene(server);
    const sample = () => samples[name](scene, insider(scene, endpoint));
    let args = await sample();
    const send = (changes) => call(server, insider(scene, endpoint), name, { ...args, ...changes });

    for (const [key, schema] of fields) {
      // A URL cannot carry half of a surrogate pair.
      for (const value of wrongFor(schema).filter(
        (wrong) => !isRead || String(wrong).isWellFormed(),
      ))
        expectRefusal(await send({ [key]: value }), endpoint, `${key}: ${JSON.stringify(value)}`);
    }

    let written = 0;
    const leftOut = Object.fromEntries(fields.map(([key]) => [key, undefined]));
    await fc.assert(
      fc.asyncProperty(changesTo(fields), async (changes) => {
        const answer = await send(changes);
        expectAnswerOrRefusal(answer, name);
        if (isRead || answer.status >= 300) return;
        // Before a limit on how many there can be hides the rest of the handler.
        if (++written % (name === 'createChallenge' ? 5 : 20) === 0) scene = await aScene(server);
        args = await sample();
      }),
      { ...runs(6 * fields.length), examples: [[leftOut]] },
    );
  },
);

test('a forged cursor gives a page or a refusal, on every list', async () => {
  const scene = await (await aScene(server)).furnish();
  const lists = names.filter((name) => endpoints[name].input?.shape.cursor);
  const ask = async (name, cursor) =>
    expectAnswerOrRefusal(
      await call(server, insider(scene, endpoints[name]), name, {
        ...samples[name](scene),
        cursor,
      }),
      name,
    );
  await fc.assert(
    fc.asyncProperty(
      forgedCursor,
      async (cursor) => void (await Promise.all(lists.map((name) => ask(name, cursor)))),
    ),
    runs(30),
  );
});

test('an id that is not one, or names nothing, is not found on any route', async () => {
  const scene = await aScene(server);
  for (const name of names.filter((name) => pathParamNames(endpoints[name]).length > 0)) {
    const caller = insider(scene, endpoints[name]);
    const args = endpoints[name].input ? await samples[name](scene, caller) : {};
    for (const id of ['\0', "1' or '1", 'x'.repeat(2000)])
      expectRefusal(await call(server, caller, name, { ...args, id }), endpoints[name], name);

    const { status } = await call(server, caller, name, { ...args, id: caller.user.id });
    const isSafeToRepeat = name === 'removeFavourite' || name === 'deleteReview';
    expect(status, name).toBe(isSafeToRepeat ? 204 : 404);
  }
});

test('a body that is not a JSON object is refused on every route that takes one', async () => {
  const { id, owner } = await aScene(server);
  const bodies = [
    ...['{"a":', '[]', '7', '{"__proto__":{"a":1}}', Buffer.from([0xff, 0xfe, 0x7b])].map(json),
    'plain text',
    new URLSearchParams({ name: 'form' }),
    multipart('a file'),
  ];
  for (const name of names.filter((name) => endpoints[name].method !== 'GET')) {
    const takesOne = endpoints[name].input || endpoints[name].upload;
    for (const [index, body] of bodies.slice(0, takesOne ? undefined : 1).entries()) {
      const answer = await call(server, owner, name, { id }, { body });
      expectRefusal(answer, endpoints[name], `${name} #${index}`);
      expect(answer.status, `${name} #${index}`).toBe(400);
    }
  }
});

test('a venue anywhere on Earth, in any zone, can be read and searched from anywhere', async () => {
  const { id, owner, guest, furnish } = await aScene(server);
  await furnish();
  server.clock.advance(HOUR_MS);
  const { lat, lng, timeZone } = Object.fromEntries(
    fieldsOf('updateVenue').map(([key, schema]) => [key, edgeOf(schema, key)]),
  );
  const wish = { date: SATURDAY, time: '20:00', partySize: 2 };

  await fc.assert(
    fc.asyncProperty(
      fc.record({ lat, lng }),
      fc.option(timeZone, { nil: undefined }),
      fc.record({ lat, lng }),
      async (place, timeZone, elsewhere) => {
        expectAnswerOrRefusal(await call(server, owner, 'updateVenue', { id, ...place, timeZone }));
        const reads = [
          ...[
            'listSlots',
            'getDayBook',
            'listBookings',
            'getTonight',
            'listWeekFigures',
            'getUsualCrowd',
          ].map((name) => [owner, name, { id }]),
          ...['searchVenues', 'searchEvents', 'searchRewards', 'listChallenges'].flatMap((name) =>
            [place, elsewhere].map((origin) => [guest, name, origin]),
          ),
          [guest, 'searchVenues', { ...place, ...wish }],
        ];
        await Promise.all(
          reads.map(async ([caller, name, args]) =>
            expect((await call(server, caller, name, args)).status, name).toBe(200),
          ),
        );
      },
    ),
    {
      ...runs(15),
      examples: [[{ lat: 1e-160, lng: 5e-324 }, 'Asia/Kathmandu', { lat: 0, lng: 0 }]],
    },
  );
});

test('odd headers are refused or ignored', async () => {
  const guest = await aPerson(server);
  const header = fc.constantFrom(
    'authorization',
    'idempotency-key',
    'content-type',
    'content-encoding',
    'accept-encoding',
    'accept-language',
    'x-forwarded-for',
    'origin',
  );
  const value = fc.oneof(
    fc.string(),
    fc.constantFrom('Bearer ', 'ÿ', '*;q=x', 'multipart/form-data', 'a'.repeat(5000)),
  );
  await fc.assert(
    fc.asyncProperty(fc.dictionary(header, value, { minKeys: 1, maxKeys: 2 }), async (headers) => {
      expectAnswerOrRefusal(await call(server, guest, 'updateMe', { language: 'en' }, { headers }));
      expect((await exchange(server, '/terms', { headers })).status).toBe(200);
    }),
    runs(50),
  );
});

test('a damaged photo or upload is taken or refused', async () => {
  const guest = await aPerson(server);
  const damage = fc.array(fc.tuple(fc.nat(picture.length - 1), fc.nat(255)), {
    minLength: 1,
    maxLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(damage, async (bytes) => {
      const file = Buffer.from(picture);
      for (const [index, byte] of bytes) file[index] = byte;
      expectAnswerOrRefusal(await call(server, guest, 'uploadPhoto', file), 'uploadPhoto');
    }),
    runs(20),
  );

  const part = '--cut\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc\r\n';
  const headers = { 'content-type': 'multipart/form-data; boundary=cut' };
  for (const body of [
    'nothing',
    '--cut--',
    part,
    `${part}${part}--cut--`,
    '--cut\r\n\0\r\n\r\n\r\n--cut--',
  ])
    expectRefusal(
      await call(server, guest, 'uploadPhoto', {}, { body, headers }),
      endpoints.uploadPhoto,
      body,
    );
});

test('pages and pictures answer any address with a page or a refusal', async () => {
  const path = fc.constantFrom(
    '/open/venues/*',
    '/open/events/*',
    '/open/*',
    '/previews/*.jpg',
    '/photos/*/card.webp',
    '/photos/*',
    '/terms?lang=*',
    '/privacy?lang=*&lang=*',
    '/delete-account?*',
    '/health?*',
    '/x*',
  );
  const piece = fc.oneof(
    oddText.map((text) => encodeURIComponent(text.toWellFormed())),
    fc.constantFrom('%', '%ed%a0%80', '%ff', 'x'.repeat(3000)),
    fc.uuid(),
  );
  await fc.assert(
    fc.asyncProperty(path, piece, async (pattern, text) => {
      const answer = await exchange(server, pattern.replaceAll('*', text));
      if (answer.body) expectAnswerOrRefusal(answer);
      else expect([200, 404]).toContain(answer.status);
    }),
    runs(150),
  );
});

test('what got in is swept, mailed and audited like anything else', async () => {
  server.clock.advance(8 * DAY_MS);
  await server.sweep();
  await deliveredTo(server, 'a@partiu.test');
  expect(await findDifferences(server.db)).toEqual([]);
});
