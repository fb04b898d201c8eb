import type { Logger } from 'pino';
import type { Services } from './context';
import { createDb } from './db/database';
import { impatient, openPool } from './db/pool';
import { prepareDatabase } from './db/prepare';
import { buildHttp } from './http/buildHttp';
import { postgresQueue } from './jobs/queue';
import { repeat } from './jobs/repeat';
import { runSweeps } from './jobs/sweeps';
import { createTasks } from './jobs/tasks';
import { startWorker } from './jobs/worker';
import type { Mailer } from './mail/mailer';

interface ServerOptions extends Pick<Services, 'clock' | 'settings'> {
  databaseUrl: string;
  mailer: Mailer;
  log: Logger;
  host: string;
  port: number;
  /** Null leaves sweeping to the caller. */
  sweepEveryMs?: number | null;
}

/** One whole server process: the API, the mail queue and the sweeps. */
export async function startServer({
  databaseUrl,
  mailer,
  clock,
  settings,
  log,
  host,
  port,
  sweepEveryMs = 10_000,
}: ServerOptions) {
  await prepareDatabase(databaseUrl, log);

  // A new connection is slow until it has planned its statements, so a short lull closes none.
  const pool = openPool(databaseUrl, { ...impatient, idleTimeoutMillis: 120_000 });
  const services: Services = { db: createDb(pool), clock, queue: postgresQueue, settings };
  const http = await buildHttp(services, log);
  const url = await http.listen({ host, port }).catch((error: Error) => {
    throw new Error(`Cannot listen on HOST ${host} and PORT ${port}: ${error.message}.`);
  });
  const worker = startWorker(databaseUrl, createTasks(services, mailer), log);

  const sweep = () =>
    Promise.all([runSweeps(services), worker.releaseAbandonedJobs()]).catch((err) =>
      log.error({ err }, 'sweep failed'),
    );
  const stopSweeping = sweepEveryMs === null ? undefined : repeat(sweepEveryMs, sweep);

  return {
    url,
    services,
    /** Finishes what is under way first. */
    async stop() {
      await Promise.all([http.close(), stopSweeping?.()]);
      await worker.stop();
      await pool.end();
    },
  };
}
