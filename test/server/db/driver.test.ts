import { compileOnce } from '@partiu/server/db/compileOnce';
import { createDb } from '@partiu/server/db/database';
import { openPool } from '@partiu/server/db/pool';
import { sendWithNext, transact } from '@partiu/server/db/transaction';
import { sql } from 'kysely';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createTestDatabase } from '../../support/testServer';

let pool, db;

// One connection, so that whatever a test leaves on it meets the next statement.
beforeAll(async () => {
  const database = await createTestDatabase();
  pool = openPool(database.url, { max: 1 });
  db = createDb(pool);
  await pool.query('create table tallies (bar_tab integer primary key)');
  return () => pool.end().then(database.drop);
});
beforeEach(async () => void (await pool.query('delete from tallies')));

const add = (db, barTab) => db.insertInto('tallies').values({ barTab });
const saved = async (from = db) =>
  (await from.selectFrom('tallies').selectAll().orderBy('barTab').execute()).map(
    ({ barTab }) => barTab,
  );

test('statements that arise together share trips, and each gets its own answer or error', async () => {
  let trips = 0;
  pool.on('acquire', () => trips++);
  const divisors = Array.from({ length: 40 }, (_, n) => n % 7);

  const answers = await Promise.all(
    divisors.map((divisor) =>
      sql`select 60 / ${divisor}::int as share`.execute(db).then(
        ({ rows }) => rows[0].share,
        ({ message }) => message,
      ),
    ),
  );

  expect(answers).toEqual(divisors.map((divisor) => (divisor ? 60 / divisor : 'division by zero')));
  expect(trips).toBe(3);
});

test('a write is kept although its neighbour on the trip fails', async () => {
  await Promise.allSettled([1, 1, 2].map((tab) => add(db, tab).execute()));
  expect(await saved()).toEqual([1, 2]);
});

test('a statement never joins a transaction that is open at the time', async () => {
  let outside;
  const failing = transact(db, async (inside) => {
    await add(inside, 1).execute();
    outside = add(db, 2).execute();
    await sql`select pg_sleep(0.01)`.execute(inside);
    throw new Error('changed my mind');
  });
  await expect(failing).rejects.toThrow('changed my mind');
  await outside;
  expect(await saved()).toEqual([2]);
});

test('a write sent with the next statement runs before it, and one sent with the commit is kept', async () => {
  const seen = await transact(db, async (db) => {
    await sendWithNext(db, add(db, 1).compile());
    const soFar = await saved(db);
    await sendWithNext(db, add(db, 2).compile());
    return soFar;
  });
  expect([seen, await saved()]).toEqual([[1], [1, 2]]);
});

test('a write that fails on its way with the commit fails the whole transaction', async () => {
  const failing = transact(db, async (db) => {
    await add(db, 1).execute();
    await sendWithNext(db, add(db, 1).compile());
    await sendWithNext(db, add(db, 2).returningAll().compile());
  });
  await expect(failing).rejects.toMatchObject({ code: '23505' });
  expect(await saved()).toEqual([]);
  // This statement was first sent into the failed transaction, where it could not be prepared.
  expect(await add(db, 2).returningAll().execute()).toEqual([{ barTab: 2 }]);
});

test('a swallowed error does not pass for a commit', async () => {
  const careless = transact(db, async (db) => {
    await add(db, 1).execute();
    await Promise.allSettled([add(db, 1).execute()]);
  });
  await expect(careless).rejects.toThrow(/abort/i);
  expect(await saved()).toEqual([]);
});

test('a statement that is compiled once takes new values each time', async () => {
  const addBoth = compileOnce((db, first, second) =>
    db.insertInto('tallies').values([{ barTab: second }, { barTab: sql`${first}::int + ${100}` }]),
  );
  await db.executeQuery(addBoth(db, 1, 2));
  await db.executeQuery(addBoth(db, 3, 4));
  expect(await saved()).toEqual([2, 4, 101, 103]);
});

test('a connection prepares a statement once, and no more than 300 of them', async () => {
  const prepared = async () => (await pool.query('table pg_prepared_statements')).rowCount;
  const before = await prepared();

  for (const value of [1, 2, 3]) await sql`select ${value}::int`.execute(db);
  expect(await prepared()).toBe(before + 1);

  for (let n = 0; n < 310; n++)
    expect((await sql`select ${1} + ${sql.lit(n)} as sum`.execute(db)).rows).toEqual([
      { sum: n + 1 },
    ]);
  expect(await prepared()).toBe(300);
});
