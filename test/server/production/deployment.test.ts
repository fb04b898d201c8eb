import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { anEmail, aVenue } from '../../support/factories';
import { runBuilt, startProduction } from '../../support/production';
import { startSmtpServer } from '../../support/smtpServer';
import { createTestDatabase } from '../../support/testServer';
import { openPool } from '@partiu/server/db/pool';
import { shiftDate } from '@partiu/contract';

let database, smtp, settings;

beforeAll(async () => {
  [database, smtp] = await Promise.all([createTestDatabase(), startSmtpServer()]);
  settings = { DATABASE_URL: database.url, SMTP_URL: smtp.url };
});
afterAll(() => Promise.all([database.drop(), smtp.stop()]));

async function start(changes = {}) {
  const server = await startProduction({ ...settings, ...changes });
  onTestFinished(() => server.stop());
  return server;
}

async function signIn({ nobody }) {
  const email = anEmail();
  await nobody.requestSignInCode({ email });
  await expect.poll(() => smtp.mailTo(email)).toHaveLength(1);
  const [code] = smtp.mailTo(email)[0].text.match(/\d{6}/);
  const { token } = await nobody.signIn({ email, code, displayName: 'Ana Souza' });
  return { ...nobody.via({ headers: { authorization: `Bearer ${token}` } }), email, code, token };
}

test('three processes started at once on an empty database all come up', async () => {
  const empty = await createTestDatabase();
  onTestFinished(empty.drop);
  for (const { url } of await Promise.all(
    [1, 2, 3].map(() => start({ DATABASE_URL: empty.url })),
  )) {
    expect(await (await fetch(`${url}/health`)).json()).toEqual({ status: 'ok' });
  }
});

test('a mail outage blocks no booking and loses no mail', async () => {
  const server = await start();
  const [owner, guest] = [await signIn(server), await signIn(server)];
  const venue = await aVenue(owner);
  const book = (days) =>
    guest.createReservation({
      venueId: venue.id,
      date: shiftDate(venue.localNow.slice(0, 10), days),
      slot: '20:00',
      partySize: 2,
    });

  await book(1);
  await expect.poll(() => smtp.mailTo(owner.email)).toHaveLength(2);

  await smtp.stop();
  expect(await book(2)).toMatchObject({ status: 'pending' });
  await expect.poll(server.output).toContain('ECONNREFUSED');
  expect(smtp.mailTo(owner.email)).toHaveLength(2);

  await smtp.start();
  await expect.poll(() => smtp.mailTo(owner.email)).toHaveLength(3);
  expect(smtp.mailTo(owner.email)[2]).toMatchObject({
    from: { value: [{ address: 'ola@partiu.test' }] },
    html: expect.stringContaining('PARTIU'),
  });
});

test('the log is JSON with request ids, and holds no code, token, address or position', async () => {
  const server = await start();
  const { email, code, token } = await signIn(server);
  const response = await fetch(`${server.url}/venues?lat=-23.5611&lng=-46.6559`);
  const { output } = await server.stop();
  const lines = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({
      reqId: response.headers.get('x-request-id'),
      route: '/venues',
      status: 200,
    }),
  );
  for (const secret of [email, token, '23.5611']) expect(output).not.toContain(secret);
  expect(output).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test('a stop finishes the request under way, then exits 0', async () => {
  const server = await start();
  const guest = await signIn(server);
  const pool = openPool(database.url);
  const blocker = await pool.connect();
  await blocker.query('begin; select from users for update');
  const renaming = guest.updateMe({ displayName: 'Bia' });
  const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await pool.query(waiting)).rowCount).toBe(1);

  const stopped = server.stop();
  await expect.poll(server.output).toContain('stopping');
  blocker.release(true);
  await pool.end();
  expect(await renaming).toMatchObject({ displayName: 'Bia' });
  expect((await stopped).status).toBe(0);
});

test.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'mysql://127.0.0.1/partiu'],
  ['SMTP_URL', 'mail.partiu.test'],
  ['MAIL_FROM', 'Partiu'],
  ['PUBLIC_URL', 'partiu.test'],
  ['APP_SECRET', 'short'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'true'],
])('%s=%s stops it with a sentence that names the setting', async (name, value) => {
  const { ended } = runBuilt('start', [], { ...settings, [name]: value });
  expect(await ended).toEqual({
    status: 1,
    output: expect.stringMatching(`^Partiu cannot start. ${name} is not .*\n$`),
  });
});
