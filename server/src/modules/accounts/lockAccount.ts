import type { Db } from '../../db/database';
import { refuse } from '../../refusal';

/**
 * The first lock of every signed-in write. It settles all races of an account with itself: double
 * scans, double spending, repeated keys, and a write against the account's deletion or suspension.
 */
export async function lockAccount(
  db: Db,
  userId: string,
  { evenIfSuspended = false } = {},
): Promise<void> {
  const account = await db
    .selectFrom('users')
    .select('suspendedAt')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!account) refuse('UNAUTHENTICATED');
  if (account.suspendedAt && !evenIfSuspended) refuse('ACCOUNT_SUSPENDED');
}
