import { PassThrough } from 'node:stream';
import { PGlite, types } from '@electric-sql/pglite';
import { btree_gist } from '@electric-sql/pglite/contrib/btree_gist';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
import { createDb } from '@partiu/server/db/database';
import { migrate } from '@partiu/server/db/migrate';
import { buildHttp } from '@partiu/server/http/buildHttp';
import { createTasks } from '@partiu/server/jobs/tasks';
import { createLogger } from '@partiu/server/log';
import { createMovableClock } from '../../dev/server/clock';
import { createStage } from '../../dev/server/stage';
import { testSettings } from '../support/testServer';

const options = {
  extensions: { btree_gist, pg_trgm },
  parsers: { [types.DATE]: String, [types.INT8]: Number, [types.NUMERIC]: Number },
};

/** PGlite as a pool with one connection, which callers take in turn. */
function poolOver(pglite: PGlite) {
  let lastTurn = Promise.resolve();
  const connection = { stream: new PassThrough() };
  async function query(statement, values) {
    const { text = statement, rowMode } = statement;
    const result = values.length
      ? await pglite.query(text, values, { rowMode })
      : (await pglite.exec(text, { rowMode })).at(-1);
    return { command: 'UPDATE', rowCount: result.affectedRows ?? 0, ...result };
  }
  return {
    connect: () =>
      new Promise((lend) => {
        lastTurn = lastTurn.then(
          () => new Promise((release) => lend({ query, connection, release })),
        );
      }),
    end: () => pglite.close(),
  };
}

async function migratedImage() {
  const pglite = await PGlite.create(options);
  await migrate(poolOver(pglite));
  return pglite.dumpDataDir('none').finally(() => pglite.close());
}

const image = migratedImage();

/** The real routes and migrations over an empty database in memory, with the jobs in an array. */
export async function startMemoryServer() {
  const pool = poolOver(await PGlite.create({ ...options, loadDataDir: await image }));
  const clock = createMovableClock();
  const jobs = [];
  const queue = {
    add: async (_, { task, payloads }) =>
      void jobs.push(...JSON.parse(JSON.stringify(payloads)).map((payload) => ({ task, payload }))),
  };
  const services = { db: createDb(pool), clock: clock.now, queue, settings: testSettings() };
  const mailbox = [];
  const tasks = createTasks(services, { sendMail: async (mail) => mailbox.push(mail) });

  let isDown = false;
  const http = await buildHttp(services, createLogger('error'));
  http.addHook('onRequest', async (_, reply) => isDown && reply.code(502).send());
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  const stage = createStage({ url, services }, clock);

  return {
    url,
    signIn: stage.signIn,
    sweep: stage.sweep,
    setClock: clock.set,
    setDown: (down) => void (isDown = down),
    async mailTo(address) {
      for (const { task, payload } of jobs.splice(0)) await tasks[task](payload);
      return mailbox.filter((mail) => mail.to === address);
    },
    async stop() {
      const closed = http.close();
      http.server.closeAllConnections();
      await closed;
      await pool.connect();
      await pool.end();
    },
  };
}
