import { userInfo } from 'node:os';
import pg from 'pg';

const { DATE, INT8, NUMERIC } = pg.types.builtins;

// A date stays text, since pg would turn it into a midnight in this process's zone.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

/** For a running server's pools, so that no lock and no dead connection holds anything for long. */
export const impatient: pg.PoolConfig = {
  // All below the app's 15 seconds, so that it hears a refusal rather than nothing.
  statement_timeout: 10_000,
  query_timeout: 12_000,
  idle_in_transaction_session_timeout: 12_000,
};

/** For a pool that runs COPY, which needs its connection to itself. */
export const forCopying: pg.PoolConfig = { pipeline: false };

export function openPool(databaseUrl: string, options: pg.PoolConfig = {}): pg.Pool {
  // Like psql, and unlike pg, fall back on the system's user even when $USER is unset.
  if (!new URL(databaseUrl).username) pg.defaults.user ??= userInfo().username;

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    // Only in this mode does pg send statements ahead, and close a connection whose query timed out.
    pipeline: true,
    types,
    ...options,
  });
  // A lost connection fails its query and leaves the pool. Unheard, the event would end the process.
  const alreadyReported = () => {};
  return pool
    .on('error', alreadyReported)
    .on('connect', (client) => client.on('error', alreadyReported));
}
