import { sql } from 'kysely';
import type { Db } from '../db/database';
import { sendWithNext } from '../db/transaction';

export interface JobQueue {
  /** `db` is the caller's transaction, so the jobs exist exactly if it commits. */
  add(db: Db, jobs: { task: string; payloads: object[]; urgent: boolean }): Promise<void>;
}

export const postgresQueue: JobQueue = {
  async add(db, { task, payloads, urgent }) {
    const addJobs = sql`
      select from json_array_elements(${JSON.stringify(payloads)}) as payload,
        graphile_worker.add_job(${task}, payload, priority => ${urgent ? -1 : 0})
    `;
    await sendWithNext(db, addJobs.compile(db));
  },
};
