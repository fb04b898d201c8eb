import type { Logger } from 'pino';
import { migrateQueue } from '../jobs/worker';
import { migrate } from './migrate';
import { openPool } from './pool';

/** Brings the schema up to date. Any number of processes may do so at the same moment. */
export async function prepareDatabase(databaseUrl: string, log: Logger): Promise<void> {
  const pool = openPool(databaseUrl);
  try {
    await pool.query('select').catch((error: NodeJS.ErrnoException) => {
      throw new Error(
        `The database at DATABASE_URL cannot be used: ${error.message || error.code}.`,
      );
    });
    await migrate(pool);
    await migrateQueue(pool, log);
  } finally {
    await pool.end();
  }
}
