import { createLogger } from '@partiu/server/log';
import type { Mailer } from '@partiu/server/mail/mailer';
import { startServer } from '@partiu/server/start';
import { seed } from '../seed';
import { createMovableClock } from './clock';
import { administer, databaseUrl, dropDatabase, ensureDatabase } from './databases';
import { createStage } from './stage';

const DATABASE = 'partiu_dev';

const optionsFor = (publicUrl: string) => ({
  databaseUrl: databaseUrl(DATABASE),
  log: createLogger('warn'),
  settings: {
    publicUrl,
    appSecret: 'a secret that only development of Partiu uses',
    trustProxy: [],
    operator: { name: 'Partiu', contact: 'contato@partiu.test' },
  },
});

async function isSeeded() {
  const { rowCount } = await administer(
    `select from pg_database where datname = '${DATABASE}' and shobj_description(oid, 'pg_database') = 'seeded'`,
  ).catch((error: NodeJS.ErrnoException) => {
    const { host } = new URL(databaseUrl('postgres'));
    throw new Error(
      `PostgreSQL at ${host} cannot be used (${error.message || error.code}). Start it, or set DATABASE_URL to a server and login such as postgres://user:password@localhost:5432.`,
    );
  });
  return rowCount === 1;
}

/** The mark is written last, so a seed that was interrupted starts again from nothing. */
export async function seedOnce(publicUrl: string) {
  if (await isSeeded()) return;
  console.log('Creating the sample venues and drawing their pictures. This happens once.');
  await dropDatabase(DATABASE);
  await ensureDatabase(DATABASE);

  const clock = createMovableClock();
  const server = await startServer({
    ...optionsFor(publicUrl),
    mailer: { sendMail: async () => undefined },
    clock: clock.now,
    host: '127.0.0.1',
    port: 0,
    sweepEveryMs: null,
  });
  await seed(createStage(server, clock)).finally(server.stop);
  await administer(`comment on database ${DATABASE} is 'seeded'`);
}

export const startDevServer = (
  publicUrl: string,
  listening: { host: string; port: number; mailer: Mailer },
) => startServer({ ...optionsFor(publicUrl), ...listening, clock: () => new Date() });
