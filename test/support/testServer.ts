import { randomBytes } from 'node:crypto';
import { createLogger } from '@partiu/server/log';
import { startServer } from '@partiu/server/start';
import { createMovableClock } from '../../dev/server/clock';
import { dropDatabase, ensureDatabase } from '../../dev/server/databases';
import { createStage } from '../../dev/server/stage';

export const testSettings = () => ({
  publicUrl: 'http://127.0.0.1',
  appSecret: 'a secret that only the tests of Partiu use',
  trustProxy: ['loopback'],
  operator: { name: 'Partiu Testes Ltda.', contact: 'contato@partiu.test' },
});

export async function createTestDatabase() {
  const name = `partiu_test_${randomBytes(6).toString('hex')}` as const;
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}

/** The real server on a database of its own. Sweeps run only when a test calls `sweep`. */
export async function startTestServer({
  settings = testSettings(),
  log = createLogger('error'),
  database = undefined,
  mailer = undefined,
} = {}) {
  database ??= await createTestDatabase();
  const clock = createMovableClock();
  const mailbox = [];
  const server = await startServer({
    databaseUrl: database.url,
    mailer: mailer ?? { sendMail: async (mail) => mailbox.push(mail) },
    clock: clock.now,
    settings,
    log,
    host: '127.0.0.1',
    port: 0,
    sweepEveryMs: null,
  });
  settings.publicUrl = server.url;

  return {
    ...createStage(server, clock),
    services: server.services,
    databaseUrl: database.url,
    /** What has reached an address so far, oldest first. */
    mailTo: (address) => mailbox.filter((mail) => mail.to === address),
    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
