import closeWithGrace from 'close-with-grace';
import { createTransport } from 'nodemailer';
import pino from 'pino';
import { createLogger } from './src/log';
import { readSettings, readVariable } from './src/settings';
import { startServer } from './src/start';

try {
  // Lines are written in batches, since a write for each request would wake a thread each time.
  const lines = pino.destination({ sync: false, minLength: 8192, periodicFlush: 100 });
  const log = createLogger(readVariable('LOG_LEVEL'), lines);
  const server = await startServer({
    databaseUrl: readVariable('DATABASE_URL'),
    mailer: createTransport(
      // A stalled mail server must give its job back long before the queue counts it as abandoned.
      {
        url: readVariable('SMTP_URL'),
        connectionTimeout: 10_000,
        greetingTimeout: 10_000,
        socketTimeout: 20_000,
      },
      { from: readVariable('MAIL_FROM') },
    ),
    settings: readSettings(),
    clock: () => new Date(),
    host: readVariable('HOST'),
    port: readVariable('PORT'),
    log,
  });

  closeWithGrace({ delay: 25_000, logger: log }, async ({ err, signal }) => {
    log[err ? 'fatal' : 'info']({ err, signal }, 'stopping');
    await server.stop();
  });
} catch (error) {
  console.error(`Partiu cannot start. ${(error as Error).message}`);
  process.exit(1);
}
