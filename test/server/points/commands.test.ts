import { DAY_MS } from '@partiu/contract';
import { beforeEach, expect, test } from 'vitest';
import { aPerson, aPlace, people, visit } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { aChallenge, earn } from '../../support/points';
import { ops } from '../../support/production';
import { useServer } from '../../support/useServer';

const server = useServer();
// A command goes by the real time.
beforeEach(() => server.clock.reset());

const add = (target) =>
  ops(
    server,
    'challenges',
    'add',
    'Dois bares',
    '--kind=distinct_venues',
    `--target=${target}`,
    '--reward-points=300',
  );

test("the operator's challenge counts any venues, and only the operator ends it", async () => {
  expect((await add(2)).status).toBe(0);
  const [ana, bar, pub] = await Promise.all([aPerson(server), aPlace(server), aPlace(server)]);
  const [{ id, venueId }] = (await ana.listChallenges()).items;
  expect(venueId).toBeNull();
  expect((await ops(server, 'challenges', 'list')).output).toContain(id);

  await visit(ana, bar);
  expect((await visit(ana, pub)).points).toBe(10 + 10 + 300);

  expect(await outcome(bar.owner.endChallenge({ id }))).toBe('FORBIDDEN');
  await ops(server, 'challenges', 'end', id);
  expect((await ana.listChallenges()).items).toEqual([]);
});

test("a wrong value, or a venue's challenge, is refused with the reason", async () => {
  expect(await add('two')).toEqual({ status: 1, output: expect.stringContaining('target') });
  const { id } = await aChallenge(await aPlace(server));
  expect(await ops(server, 'challenges', 'end', id)).toEqual({
    status: 1,
    output: expect.stringContaining('no such challenge of yours'),
  });
});

test('issuers ranks venues by the points that they issued lately', async () => {
  const guests = await people(server, 3);
  server.clock.advance(-31 * DAY_MS);
  const longAgo = await earn(server, 110, ...guests);
  server.clock.reset();
  const lately = await earn(server, 90, ...guests);

  const top = async (...options) => (await ops(server, 'issuers', '--limit=1', ...options)).output;
  expect(await top()).toMatch(new RegExp(`${lately.id}.* 270 .* 240 .* 3 `));
  expect(await top('--days=40')).toMatch(new RegExp(`${longAgo.id}.* 330 `));
});
