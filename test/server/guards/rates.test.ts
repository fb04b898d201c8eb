import { readFileSync } from 'node:fs';
import { endpoints, MINUTE_MS } from '@partiu/contract';
import { createRateLimiter } from '@partiu/server/http/rateLimiter';
import { accountRate, addressRate, endpointRates } from '@partiu/server/http/rates';
import { expect, test } from 'vitest';
import { anEmail, aPerson } from '../../support/factories';
import { tally } from '../../support/outcomes';
import { useServer } from '../../support/useServer';
import { samples } from './samples';
import { aScene } from './scene';
import { call, exchange, verdict } from './wire';

const server = useServer();

/** Stands in for all but the last few calls of every window that is open, as other processes would spend them. */
const spendUpTo = (spent) => server.db.updateTable('rateWindows').set({ spent }).execute();
const forgetCalls = () => server.db.deleteFrom('rateWindows').execute();

function expectLimited({ status, headers, body }, { perMs }) {
  expect([status, body.code]).toEqual([429, 'RATE_LIMITED']);
  const waitMs = headers.get('retry-after') * 1000;
  expect(waitMs).toBeGreaterThan(0);
  expect(waitMs).toBeLessThanOrEqual(perMs);
  return waitMs;
}

test('the manual states every rate', () => {
  const manual = readFileSync(new URL('../../../docs/api.md', import.meta.url), 'utf8').replace(
    / +/g,
    ' ',
  );
  const windows = { 1: 'minute', 10: '10 minutes', 1440: 'day' };
  const routeOf = (name) => `\`${endpoints[name].method} ${endpoints[name].path}\``;
  for (const [what, { calls, perMs }] of [
    ['Any, signed in', accountRate],
    ['Any, signed out', addressRate],
    ...Object.entries(endpointRates).map(([name, rate]) => [routeOf(name), rate]),
  ])
    expect(manual).toContain(
      `| ${what} | ${calls.toLocaleString('en')} | ${windows[perMs / MINUTE_MS]} |`,
    );
});

test.each(Object.entries(endpointRates))(
  '%s is limited to %o, until the time that its refusal names',
  async (name, rate) => {
    await forgetCalls();
    const scene = await aScene(server);
    const calls = await Promise.all([1, 2, 3, 4].map(() => samples[name](scene)));
    const next = () => call(server, scene.owner, name, calls.pop());

    await next();
    await spendUpTo(rate.calls - 1);
    expect(verdict(await next())).toBe('ok');
    server.clock.advance(expectLimited(await next(), rate));
    expect(verdict(await next())).not.toBe('RATE_LIMITED');
  },
);

test('an account that has used up its calls is limited alone', async () => {
  const [ana, bia] = [await aPerson(server), await aPerson(server)];
  await forgetCalls();
  await createRateLimiter(server.services)(ana.user.id, accountRate);
  await spendUpTo(accountRate.calls);

  expectLimited(await call(server, ana, 'getMe', {}), accountRate);
  expect(verdict(await call(server, bia, 'getMe', {}))).toBe('ok');
});

test('an address that has used up its calls holds back neither signed-in people nor the health check', async () => {
  const ana = await aPerson(server);
  const headers = { 'x-forwarded-for': '198.51.100.7' };
  await forgetCalls();
  await createRateLimiter(server.services)('198.51.100.7', addressRate);
  await spendUpTo(addressRate.calls);

  const lookUp = (caller) => call(server, caller, 'lookUpCep', { cep: '01310100' }, { headers });
  expectLimited(await lookUp({}), addressRate);
  expectLimited(await lookUp({ token: 'made up' }), addressRate);
  expect(verdict(await lookUp(ana))).toBe('ok');
  expect((await exchange(server, '/health', { headers })).status).toBe(200);
});

test('one mailbox is sent five codes in ten minutes', async () => {
  await forgetCalls();
  const email = anEmail();
  const asks = Array.from({ length: 6 }, () => server.nobody.requestSignInCode({ email }));
  expect(await tally(asks)).toEqual({ ok: 5, RATE_LIMITED: 1 });
});
