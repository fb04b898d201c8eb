import { createDb } from '@partiu/server/db/database';
import { openPool } from '@partiu/server/db/pool';
import { buildHttp } from '@partiu/server/http/buildHttp';
import { postgresQueue } from '@partiu/server/jobs/queue';
import { createLogger } from '@partiu/server/log';
import { createMovableClock } from '../../dev/server/clock';
import { testSettings } from './testServer';

// It works no jobs, so that all mail lands in the first process's mailbox.
const clock = createMovableClock();
const services = {
  db: createDb(openPool(process.argv[2])),
  clock: clock.now,
  queue: postgresQueue,
  settings: testSettings(),
};
const http = await buildHttp(services, createLogger('error'));

process.on('disconnect', () => process.exit());
process.on('message', (time: number) => {
  clock.set(time);
  process.send('set');
});
process.send(await http.listen({ host: '127.0.0.1', port: 0 }));
