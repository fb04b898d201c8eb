import { Logger as WorkerLogger, run, runMigrations, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { createDb } from '../db/database';
import { impatient, openPool } from '../db/pool';
import { lockName } from '../db/transaction';
import { repeat } from './repeat';

const levels = { error: 'warn', warning: 'warn', info: 'debug', debug: 'trace' } as const;
const loggerOver = (log: Logger) =>
  new WorkerLogger(() => (level, message) => log[levels[level]](message));

/** Creates or upgrades the queue's own tables, one process at a time. */
export const migrateQueue = (pgPool: Pool, log: Logger) =>
  createDb(pgPool)
    .transaction()
    .execute(async (db) => {
      await lockName(db, 'migrate queue');
      await runMigrations({ pgPool, logger: loggerOver(log) });
    });

/** Works the queue, on connections of its own so that a backlog takes none from requests. */
export function startWorker(databaseUrl: string, taskList: TaskList, log: Logger) {
  const pgPool = openPool(databaseUrl, { ...impatient, max: 4 });

  // A runner gives up when it cannot record a result, as in a database outage, so a new one follows it.
  const stopRunning = repeat(1000, async (stopping) => {
    try {
      const runner = await run({
        pgPool,
        taskList,
        concurrency: 4,
        noHandleSignals: true,
        parsedCronItems: [],
        logger: loggerOver(log),
        // Unbatched, results are written without being awaited, and one that fails ends the process.
        preset: { worker: { completeJobBatchDelay: 20, failJobBatchDelay: 20 } },
      });
      const stop = () =>
        void runner.stop().catch((err) => log.warn({ err }, 'queue did not stop cleanly'));
      if (stopping.aborted) stop();
      stopping.addEventListener('abort', stop);
      // One that has given up may never settle its promise, so its successor does not wait for that.
      const gaveUp = new Promise((resolve) => runner.events.once('pool:fatalError', resolve));
      await Promise.race([runner.promise, gaveUp.then(stop)]).finally(() =>
        stopping.removeEventListener('abort', stop),
      );
    } catch (err) {
      log.error({ err }, 'queue interrupted');
    }
  });

  return {
    /** The queue alone would leave a killed process's jobs locked for four hours. */
    async releaseAbandonedJobs() {
      await pgPool.query(`
        select graphile_worker.force_unlock_workers(array_agg(locked_by))
        from graphile_worker.jobs where locked_at < now() - interval '2 minutes' having count(*) > 0
      `);
    },
    async stop() {
      await stopRunning();
      await pgPool.end();
    },
  };
}
