import { setTimeout } from 'node:timers/promises';
import { sql, type CompiledQuery } from 'kysely';
import type { Db } from './database';
import type { DeferrableQuery } from './driver';

const DEADLOCK = '40P01';
const FOREIGN_KEY_VIOLATION = '23503';
const START_OVER = '40001';
const ATTEMPTS = 4;

const lostARace = ({ code }: { code?: string }) =>
  code === DEADLOCK || code === FOREIGN_KEY_VIOLATION || code === START_OVER;

/**
 * Runs `work` in one transaction, and again if it loses a race: PostgreSQL picks it as a deadlock's
 * victim, a guard finds that its checks no longer hold, or a row that it has read, such as an account
 * to notify, is deleted before it points at it.
 */
export async function transact<T>(db: Db, work: (db: Db) => Promise<T>): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (attempt === ATTEMPTS || !lostARace(error as { code?: string })) throw error;
      await setTimeout(Math.random() * 20 * attempt);
    }
  }
}

/**
 * Saves a round trip for a write whose result can wait: it travels with the transaction's next
 * statement, or its commit, which fails if this one does.
 */
export async function sendWithNext<Row>(
  db: Db,
  statement: CompiledQuery<Row>,
  onRowLater: (row: Row) => void = () => {},
): Promise<void> {
  const deferred: CompiledQuery & DeferrableQuery = { ...statement, onRowLater };
  await db.executeQuery(deferred);
}

/** Holds a lock, until the transaction ends, on something that has no row of its own. */
export async function lockName(db: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}
