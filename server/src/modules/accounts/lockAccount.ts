import { compileOnce } from '../../db/compileOnce';
import type { Db } from '../../db/database';
import { refuse } from '../../refusal';

const lockRow = compileOnce((db, userId: string) =>
  db.selectFrom('users').select('suspendedAt').where('id', '=', userId).forNoKeyUpdate(),
);

/**
 * The first lock of every signed-in write. It settles all races of an account with itself: double
 * scans, double spending, repeated keys, and a write against the account's deletion or suspension.
 */
export async function lockAccount(
  db: Db,
  userId: string,
  { evenIfSuspended = false } = {},
): Promise<void> {
  const [account] = (await db.executeQuery(lockRow(db, userId))).rows;
  if (!account) refuse('UNAUTHENTICATED');
  if (account.suspendedAt && !evenIfSuspended) refuse('ACCOUNT_SUSPENDED');
}
