import { openPool } from '@partiu/server/db/pool';

/** The only databases that development, tests and benchmarks may create or drop. */
export type OwnDatabase = 'partiu_dev' | `partiu_${'test' | 'bench'}_${string}`;

/** DATABASE_URL gives the server and the login. The database that it names is left alone. */
export function databaseUrl(name: OwnDatabase | 'postgres'): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost');
  url.pathname = `/${name}`;
  return url.href;
}

export async function administer(statement: string, values?: string[]) {
  const pool = openPool(databaseUrl('postgres'));
  return pool.query(statement, values).finally(() => pool.end());
}

/** Creates the database unless it is there, and gives its address. */
export async function ensureDatabase(name: OwnDatabase): Promise<string> {
  const { rowCount } = await administer('select from pg_database where datname = $1', [name]);
  if (!rowCount) await administer(`create database ${name} template template0 encoding 'UTF8'`);
  return databaseUrl(name);
}

export async function dropDatabase(name: OwnDatabase): Promise<void> {
  await administer(`drop database if exists ${name} with (force)`);
}
