import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'node:path';
import { migrate } from '@partiu/server/db/migrate';
import { openPool } from '@partiu/server/db/pool';
import { findDifferences } from '@partiu/server/ops/audit';
import { serverPath } from '@partiu/server/serverPath';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase, startTestServer } from '../../support/testServer';
import { at, FRIDAY } from '../../support/useServer';
import { readings } from './stored/readings';

// A fixture is plain SQL for the schema of its own migration, so later migrations leave it as it is.
const FIXTURES = new URL('stored/', import.meta.url);

const sqlFilesIn = (folder) =>
  readdirSync(folder)
    .filter((file) => file.endsWith('.sql'))
    .map((file) => parse(file).name)
    .sort();
const migrations = sqlFilesIn(serverPath('migrations'));

const TABLES = `
  select table_name as table, string_agg(quote_ident(column_name), ', ') as columns
  from information_schema.tables join information_schema.columns using (table_schema, table_name)
  where table_schema = 'public' and table_type = 'BASE TABLE' and table_name not like 'kysely%'
  group by table_name`;

async function rowsOf(pool, tables) {
  const contents = {};
  for (const { table, columns } of tables)
    contents[table] = (
      await pool.query(
        `select to_jsonb(r) as row from (select ${columns} from ${table}) r order by 1`,
      )
    ).rows;
  return contents;
}

test('every migration has a fixture and a reading', () => {
  expect(sqlFilesIn(FIXTURES)).toEqual(migrations);
  expect(Object.keys(readings)).toEqual(migrations);
});

test.each(migrations)('a database filled at %s opens whole at the latest', async (last) => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const pool = openPool(database.url);
  onTestFinished(() => pool.end());

  const applied = migrations.filter((name) => name <= last);
  for (const name of applied) {
    await migrate(pool, name);
    await pool.query(readFileSync(new URL(`${name}.sql`, FIXTURES), 'utf8'));
  }
  const { rows: tables } = await pool.query(TABLES);
  const stored = await rowsOf(pool, tables);
  const unfilled = Object.keys(stored).filter((table) => stored[table].length === 0);
  expect(unfilled, 'tables that no fixture fills').toEqual([]);

  const server = await startTestServer({ database });
  onTestFinished(server.stop);
  server.clock.set(at(FRIDAY, '18:00'));
  expect(await rowsOf(pool, tables)).toEqual(stored);
  expect(await findDifferences(server.db)).toEqual([]);

  const [guest, owner] = ['guest-token', 'owner-token'].map((token) =>
    server.nobody.via({ headers: { authorization: `Bearer ${token}` } }),
  );
  for (const name of applied) await readings[name]({ guest, owner });

  // Old rows must also be able to run their course: fall due, be exported and be deleted.
  server.clock.set(at('2027-05-01', '18:00'));
  await server.sweep();
  for (const person of [guest, owner]) {
    await person.exportMe();
    await person.deleteMe();
    expect(await findDifferences(server.db)).toEqual([]);
  }
});
