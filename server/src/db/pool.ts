import { userInfo } from 'node:os';
import pg from 'pg';

const { DATE, INT8, NUMERIC } = pg.types.builtins;

// A date stays text, since pg would turn it into a midnight in this process's zone.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

export function openPool(databaseUrl: string, options: pg.PoolConfig = {}): pg.Pool {
  // Like psql, and unlike pg, fall back on the system's user even when $USER is unset.
  if (!new URL(databaseUrl).username) pg.defaults.user ??= userInfo().username;

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    types,
    ...options,
  });
  // A lost connection fails its query and leaves the pool. Unheard, the event would end the process.
  const alreadyReported = () => {};
  pool.on('error', alreadyReported).on('connect', (client) => client.on('error', alreadyReported));
  return pool;
}
