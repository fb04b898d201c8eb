import type { VenueRole } from '@partiu/contract';
import type { Db } from './db/database';
import type { JobQueue } from './jobs/queue';
import type { Settings } from './settings';

/** What an entry point hands in. */
export interface Services {
  db: Db;
  clock: () => Date;
  queue: JobQueue;
  settings: Settings;
}

/** One unit of work: it reads the clock once and, if it writes, `db` is its transaction. */
export interface Context extends Omit<Services, 'clock'> {
  now: Date;
}

export interface Caller {
  id: string;
  tokenHash: string;
}

export interface PublicContext extends Context {
  user?: Caller;
}

/** As much of a context as it takes to build a query for the caller. */
export type Asker = Pick<Context, 'db' | 'now'> & { user?: Pick<Caller, 'id'> };

export interface UserContext extends Context {
  user: Caller;
}

export interface StaffContext extends UserContext {
  /** The venue that the record in the path belongs to. */
  venueId: string;
  role: VenueRole;
}

export const contextOf = (
  { db, clock, queue, settings }: Services,
  user?: Caller,
): PublicContext => ({ db, queue, settings, now: clock(), user });
