import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Db } from './database';

const DEADLOCK = '40P01';
const FOREIGN_KEY_VIOLATION = '23503';
const ATTEMPTS = 4;

const lostARace = ({ code }: { code?: string }) =>
  code === DEADLOCK || code === FOREIGN_KEY_VIOLATION;

/**
 * Runs `work` in one transaction, and again if it loses a race: PostgreSQL picks it as a deadlock's
 * victim, or a row that it has read, such as an account to notify, is deleted before it points at it.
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

/** Holds a lock, until the transaction ends, on something that has no row of its own. */
export async function lockName(db: Db, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);
}
