import { createDb } from '@partiu/server/db/database';
import { openPool } from '@partiu/server/db/pool';
import { postgresQueue } from '@partiu/server/jobs/queue';
import { afterAll, beforeAll, beforeEach, onTestFailed } from 'vitest';
import { createMovableClock } from '../../../../dev/server/clock';
import { createStage } from '../../../../dev/server/stage';
import { startProduction } from '../../../support/production';
import { startSmtpServer } from '../../../support/smtpServer';
import { createTestDatabase, testSettings } from '../../../support/testServer';
import { proxyDatabase, startProxy } from './proxy';

async function deploy() {
  const [database, smtp] = await Promise.all([createTestDatabase(), startSmtpServer()]);
  const pool = openPool(database.url, { max: 2 });
  const toDatabase = await proxyDatabase(pool, database.url);
  const toMail = await startProxy({ host: '127.0.0.1', port: Number(new URL(smtp.url).port) });

  const processes = [];
  const addProcess = async () =>
    processes.push(
      await startProduction({ DATABASE_URL: toDatabase.url, SMTP_URL: `smtp://${toMail.address}` }),
    );
  await addProcess();

  const clock = createMovableClock();
  const db = createDb(pool);
  const services = { db, clock: clock.now, queue: postgresQueue, settings: testSettings() };
  return {
    databaseUrl: database.url,
    /** Straight to the database, past the proxy. */
    pool,
    smtp,
    toDatabase,
    toMail,
    /** Those that are running, oldest first. */
    processes,
    addProcess,
    killOldest: () => processes.shift().stop('SIGKILL'),
    stage: () => createStage({ url: processes[0].url, services }, clock),
    health: async () => (await fetch(`${processes[0].url}/health`)).status,
    async stop() {
      await Promise.all(processes.map((running) => running.stop('SIGKILL')));
      await Promise.all([toDatabase.close(), toMail.close(), smtp.stop(), pool.end()]);
      await database.drop();
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof deploy>>;

async function showTrouble({ processes, pool }: Deployment) {
  const lines = processes.flatMap((running) => running.output().split('\n'));
  console.error(
    lines
      .filter((line) => !line.startsWith('{"level":30'))
      .slice(-40)
      .join('\n'),
  );
  console.error((await pool.query('select * from graphile_worker.jobs limit 5')).rows);
}

/** The built server, which reaches a database and a mail server of its own through proxies. */
export function useDeployment() {
  const deployment = {} as Deployment;
  beforeAll(async () => void Object.assign(deployment, await deploy()));
  beforeEach(() => onTestFailed(() => showTrouble(deployment)));
  afterAll(() => deployment.stop());
  return deployment;
}
