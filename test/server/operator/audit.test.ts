import { findDifferences } from '@partiu/server/ops/audit';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { aBusyPerson } from '../../support/busyPerson';
import { ops } from '../../support/production';
import { at, FRIDAY, useServer } from '../../support/useServer';

const server = useServer();

beforeAll(async () => {
  server.clock.set(at(FRIDAY, '18:00'));
  await aBusyPerson(server, 'Ana Souza');
});

test.each([
  ['balances equal the ledger', 'update users set points = points + 1'],
  ['lists count their names', 'delete from rsvps'],
  ['slots count their tables', 'delete from slot_loads'],
  ['ratings follow their reviews', 'update venues set rating_sum = 1'],
  ['check-ins were paid', 'update check_ins set points_awarded = 11'],
  [
    'finished challenges, and no others, were paid',
    'update challenge_progress set completed_at = null',
  ],
  ['codes were charged, and expired ones refunded', `update redemptions set status = 'expired'`],
])('"%s" notices: %s', async (check, damage) => {
  const damaged = await server.db.startTransaction().execute();
  await sql.raw(damage).execute(damaged);
  const differences = await findDifferences(damaged);
  await damaged.rollback().execute();
  expect(new Set(differences.map((difference) => difference.check))).toEqual(new Set([check]));
});

test('the command exits 0 on sound data and 1 on a difference', async () => {
  expect((await ops(server, 'audit')).status).toBe(0);
  await sql`update users set points = points + 1`.execute(server.db);
  const result = await ops(server, 'audit');
  await sql`update users set points = points - 1`.execute(server.db);
  expect(result).toEqual({
    status: 1,
    output: expect.stringContaining('balances equal the ledger'),
  });
});
