import type { Pool, PoolConfig } from 'pg';
import { createDb, type Db } from '../db/database';
import { openPool } from '../db/pool';
import { createLogger } from '../log';
import { readVariable } from '../settings';
import { prepareDatabase } from '../db/prepare';

/** Gives an operator's command the database at DATABASE_URL, migrated, and closes it afterwards. */
export async function withDatabase<T>(
  work: (db: Db, pool: Pool) => Promise<T>,
  options?: PoolConfig,
): Promise<T> {
  const url = readVariable('DATABASE_URL');
  await prepareDatabase(url, createLogger('error'));
  const pool = openPool(url, options);
  try {
    return await work(createDb(pool), pool);
  } finally {
    await pool.end();
  }
}
