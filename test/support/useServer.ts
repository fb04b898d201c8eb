import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { startTestServer, type TestServer } from './testServer';

export const FRIDAY = '2027-03-05';
export const SATURDAY = '2027-03-06';

/** An instant on São Paulo's clock. */
export const at = (date, time) => new Date(`${date}T${time}-03:00`);

/** One server for a test file. Each test starts at 18:00 on a Friday in São Paulo. */
export function useServer(options?) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  beforeEach(() => server.clock.set(at(FRIDAY, '18:00')));
  afterAll(() => server.stop());
  return server;
}

/** All mail to an address, once the queue has run empty. */
export async function deliveredTo(server: TestServer, address) {
  await expect
    .poll(async () => (await sql`select from graphile_worker.jobs`.execute(server.db)).rows)
    .toHaveLength(0);
  return server.mailTo(address);
}
