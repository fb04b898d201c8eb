import { DAY_MS, endpoints, HOUR_MS } from '@partiu/contract';
import { findDifferences } from '@partiu/server/ops/audit';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { SATURDAY, useServer } from '../../support/useServer';
import { fieldsOf } from './inputs';
import { anyValue, edgeOf, forgedCursor, runs } from './oddValues';
import { insider, samples } from './samples';
import { aScene } from './scene';
import { call, expectAnswerOrRefusal, expectRefusal } from './wire';
import { wrongFor } from './wrongValues';

const server = useServer();
const names = Object.keys(endpoints);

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

test('what got in is swept, mailed and audited like anything else', async () => {
  server.clock.advance(8 * DAY_MS);
  await server.sweep();
  const unsent = sql`select task_identifier, attempts, locked_at, last_error from graphile_worker.jobs`;
  await expect.poll(async () => (await unsent.execute(server.db)).rows).toEqual([]);
  expect(await findDifferences(server.db)).toEqual([]);
});
