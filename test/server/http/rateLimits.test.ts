import { DAY_MS, MINUTE_MS } from '@partiu/contract';
import { createRateLimiter } from '@partiu/server/http/rateLimiter';
import { expect, test } from 'vitest';
import { anEmail, aPerson } from '../../support/factories';
import { outcome, tally } from '../../support/outcomes';
import { useSecondProcess } from '../../support/secondProcess';
import { deliveredTo, useServer } from '../../support/useServer';

const server = useServer();
const second = useSecondProcess(server);
const from = (addresses) => server.nobody.via({ headers: { 'x-forwarded-for': addresses } });
const times = (length, call) => Array.from({ length }, (_, index) => call(index));

test('a limit holds across two processes, for that account alone, until its window ends', async () => {
  const ana = await aPerson(server);
  expect(await tally(times(40, (index) => second.alternate(ana, index).exportMe()))).toEqual({
    ok: 30,
    RATE_LIMITED: 10,
  });
  expect(await outcome((await aPerson(server)).exportMe())).toBe('ok');
  server.clock.advance(DAY_MS);
  expect(await outcome(ana.exportMe())).toBe('ok');
});

test('processes that draw a large limit in shares never pass it together', async () => {
  const processes = times(3, () => createRateLimiter(server.services));
  const waits = await Promise.all(
    times(9000, (index) => processes[index % 3]('ana', { calls: 3000, perMs: MINUTE_MS })),
  );
  expect(waits.filter((seconds) => seconds === 0)).toHaveLength(3000);
  expect(waits).toContain(60);
});

test('a full club signs in from one address', async () => {
  const club = from('198.51.100.1');
  const emails = times(300, anEmail);
  await Promise.all(emails.map((email) => club.requestSignInCode({ email })));
  await deliveredTo(server, emails[0]);
  const signIns = emails.map((email) =>
    club.signIn({ email, code: server.mailTo(email)[0].text.match(/\d{6}/)[0] }),
  );
  expect(await tally(signIns)).toEqual({ ok: 300 });
});

test('a forged forwarding header does not escape the limit, and neither does a neighbouring IPv6 address', async () => {
  // The proxy appends the address that it saw to whatever the client claimed.
  const forger = (index) => from(`203.0.113.${index % 250}, 2001:db8::${index}`);
  for (let round = 0; round < 10; round++) {
    await tally(
      times(100, (index) =>
        forger(round * 100 + index).requestSignInCode({ email: 'not an address' }),
      ),
    );
  }
  expect(await outcome(forger(1001).requestSignInCode({ email: anEmail() }))).toBe('RATE_LIMITED');
  expect(await outcome(from('2001:db8:1::1').requestSignInCode({ email: anEmail() }))).toBe('ok');
});
