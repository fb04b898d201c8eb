import { readdir, readFile } from 'node:fs/promises';
import { parse } from 'node:path';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import type pg from 'pg';
import { serverPath } from '../serverPath';

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(serverPath('migrations'))) {
    const statements = await readFile(serverPath('migrations', file), 'utf8');
    migrations[parse(file).name] = {
      up: async (db) => void (await sql.raw(statements).execute(db)),
    };
  }
  return migrations;
}

/** Applies pending migrations in one transaction, under a lock that other processes wait for. */
export async function migrate(pool: pg.Pool, upTo?: string): Promise<void> {
  // Kysely's own driver, because the lock belongs to a connection and outlasts the transaction.
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error;
}
