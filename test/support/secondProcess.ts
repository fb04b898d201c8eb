import { fork } from 'node:child_process';
import { once } from 'node:events';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import type { TestServer } from './testServer';

/** Another server process on the same database, for races that one process could settle by luck. */
export function useSecondProcess(server: TestServer) {
  let child;
  const second = {
    url: '',
    /** Every other caller goes through this process, the rest through the first. */
    alternate: (client, index) => (index % 2 ? client.via({ url: second.url }) : client),
    /** Call it after moving the first server's clock. */
    async syncClock() {
      child.send(server.clock.now().getTime());
      await once(child, 'message');
    },
  };

  beforeAll(async () => {
    child = fork(new URL('secondProcessMain.ts', import.meta.url), [server.databaseUrl], {
      execArgv: ['--import', 'tsx'],
    });
    [second.url] = await once(child, 'message');
  });
  beforeEach(second.syncClock);
  afterAll(async () => {
    child.kill();
    await once(child, 'exit');
  });
  return second;
}
