import { readdir, readFile } from 'node:fs/promises';
import { parse } from 'node:path';
import { Migrator, sql, type Migration } from 'kysely';
import { serverPath } from '../serverPath';
import type { Db } from './database';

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
export async function migrate(db: Db, upTo?: string): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error;
}
