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

async function startRunner(pgPool: Pool, taskList: TaskList, log: Logger) {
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
  let isSound = true;
  const trouble = new Promise<{ error: unknown }>((resolve) => {
    runner.events.once('worker:getJob:error', resolve).once('pool:fatalError', resolve);
  }).then(({ error }) => {
    isSound = false;
    log.error({ err: error }, 'queue interrupted');
  });

  return {
    isSound: () => isSound,
    /** One in trouble may never finish stopping, so it is not waited for. */
    stop: () =>
      Promise.race([
        runner.stop().catch((err) => log.warn({ err }, 'queue did not stop cleanly')),
        trouble,
      ]),
  };
}

/**
 * Works the queue, on connections of its own so that a backlog takes none from requests.
 *
 * A runner that meets a fault is replaced, since it may not recover: it quits when it cannot record a
 * result, and takes no job ever after if its first query fails.
 */
export function startWorker(databaseUrl: string, taskList: TaskList, log: Logger) {
  const pgPool = openPool(databaseUrl, { ...impatient, max: 4 });
  let runner: Awaited<ReturnType<typeof startRunner>> | undefined;

  const stopReplacing = repeat(5000, async () => {
    if (runner?.isSound()) return;
    try {
      const successor = await startRunner(pgPool, taskList, log);
      // Only now that the database answers: a runner stopped as its connection breaks ends the process.
      await runner?.stop();
      runner = successor;
    } catch (err) {
      log.error({ err }, 'queue cannot start');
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
      await stopReplacing();
      await runner?.stop();
      await pgPool.end();
    },
  };
}
