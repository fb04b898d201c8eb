import { openPool } from '@partiu/server/db/pool';
import { expect, onTestFinished, test } from 'vitest';
import { manyVenues } from '../../support/discover';
import { useServer } from '../../support/useServer';

const server = useServer();

test('a page of 20 venues travels compressed, in under 5 KB', async () => {
  const here = { lat: -23.56, lng: -46.65 };
  await manyVenues(server, Array(20).fill(here));

  const answer = await fetch(`${server.url}/venues?lat=${here.lat}&lng=${here.lng}`);

  expect(answer.headers.get('content-encoding')).toBe('gzip');
  expect(parseInt(answer.headers.get('content-length'))).toBeLessThan(5000);
  expect((await answer.json()).items).toHaveLength(20);
});

test('a connection prepares a statement once, and no more than 300 of them', async () => {
  const pool = openPool(server.databaseUrl);
  const client = await pool.connect();
  onTestFinished(() => {
    client.release();
    return pool.end();
  });
  const prepared = async () => (await client.query('table pg_prepared_statements')).rowCount;

  for (const value of [1, 2, 3]) await client.query('select $1::int', [value]);
  expect(await prepared()).toBe(1);

  for (let n = 0; n < 310; n++)
    expect((await client.query(`select $1 + ${n} as sum`, [1])).rows).toEqual([{ sum: n + 1 }]);
  expect(await prepared()).toBe(300);
});
