import { createDb } from '@partiu/server/db/database';
import { openPool } from '@partiu/server/db/pool';
import { postgresQueue } from '@partiu/server/jobs/queue';
import { migrateQueue, startWorker } from '@partiu/server/jobs/worker';
import { createLogger } from '@partiu/server/log';
import { afterAll, beforeAll, test } from 'vitest';
import { createTestDatabase } from '../../support/testServer';
import { proxyDatabase } from './faults/proxy';

const log = createLogger('silent');
let database, pool;

beforeAll(async () => {
  database = await createTestDatabase();
  pool = openPool(database.url, { max: 2 });
  await migrateQueue(pool, log);
});
afterAll(() => pool.end().then(database.drop));

// Each step is known by a text in PostgreSQL's answer to it.
test.concurrent.for([
  ['checks its schema', 'biggest_breaking_id'],
  ['starts to listen', 'LISTEN'],
  ['reads its schedule', 'known_since'],
  ['registers its tasks', 'INSERT'],
  ['takes a job', 'first mail'],
  ['records a job as done', 'DELETE'],
])('the queue goes on when PostgreSQL drops it as it %s', async ([task, answer], context) => {
  const proxy = await proxyDatabase(pool, database.url);
  const dropped = proxy.insteadOf(answer, () => {
    proxy.vanish();
    proxy.comeBack();
  });
  const queue = (mail) =>
    postgresQueue.add(createDb(pool), { task, payloads: [{ mail }], urgent: false });
  await queue('first mail');

  const sent = [];
  const worker = startWorker(proxy.url, { [task]: ({ mail }) => void sent.push(mail) }, log);
  context.onTestFinished(() => worker.stop().then(proxy.close));
  await dropped;

  await queue('later mail');
  await context.expect.poll(() => sent).toContain('later mail');
});
