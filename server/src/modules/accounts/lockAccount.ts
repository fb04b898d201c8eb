import { sql } from 'kysely';
import { compileOnce } from '../../db/compileOnce';
import type { Db } from '../../db/database';
import { sendWithNext } from '../../db/transaction';

const lockOrRefuse = compileOnce((db, userId: string, evenIfSuspended: boolean) =>
  db.selectNoFrom(
    sql`coalesce((
      select case when suspended_at is null or ${evenIfSuspended} then true else refuse('ACCOUNT_SUSPENDED') end
      from users where id = ${userId} for no key update
    ), refuse('UNAUTHENTICATED'))`.as('locked'),
  ),
);

/**
 * The first lock of every signed-in write. It settles all races of an account with itself: double
 * scans, double spending, repeated keys, and a write against the account's deletion or suspension.
 * It travels just ahead of the next statement, which is where a refusal shows.
 */
export const lockAccount = (db: Db, userId: string, { evenIfSuspended = false } = {}) =>
  sendWithNext(db, lockOrRefuse(db, userId, evenIfSuspended));
