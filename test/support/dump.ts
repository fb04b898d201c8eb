import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const run = promisify(execFile);

/** The whole database as `pg_dump` writes it, the job queue included. */
export const dump = async (databaseUrl) =>
  (await run('pg_dump', ['--no-owner', databaseUrl], { maxBuffer: Infinity })).stdout;

export async function restore(databaseUrl, statements) {
  const psql = run('psql', [
    '--quiet',
    '--no-psqlrc',
    '--single-transaction',
    '--set=ON_ERROR_STOP=1',
    '--file=-',
    databaseUrl,
  ]);
  psql.child.stdin.end(statements);
  await psql;
}
