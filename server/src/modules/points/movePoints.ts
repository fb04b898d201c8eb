import { sql, type Insertable } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../db/database';

export type Movement = Omit<Insertable<Tables['ledgerEntries']>, 'id' | 'createdAt'>;

/**
 * The only way that points move: one statement writes the ledger and the balances, so the two cannot
 * differ. The caller holds the lock of each account. Answers the new balances by user id.
 */
export async function movePoints({ db, now }: Context, movements: Movement[]) {
  const { rows } = await sql<{ id: string; points: number }>`
    with entries as (
      insert into ledger_entries (user_id, points, cause, ref_id, venue_id, title, created_at)
      select *, ${now}::timestamptz from jsonb_to_recordset(${JSON.stringify(movements)}::jsonb)
        as movement ("userId" uuid, points integer, cause text, "refId" uuid, "venueId" uuid, title text)
      returning user_id, points
    )
    update users set points = users.points + moved.points
    from (select user_id, sum(points) as points from entries group by user_id) as moved
    where users.id = moved.user_id and users.id = any(${movements.map(({ userId }) => userId)})
    returning users.id, users.points
  `.execute(db);
  return new Map(rows.map(({ id, points }) => [id, points]));
}

/** Locks other people's accounts, always in one order, and answers their balances by user id. */
export async function lockBalances({ db }: Context, userIds: string[]) {
  const accounts = await db
    .selectFrom('users')
    .select(['id', 'points'])
    .where(sql<boolean>`id = any(${userIds})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return new Map(accounts.map(({ id, points }) => [id, points]));
}
