import { DAY_MS } from '@partiu/contract';
import { beforeEach, expect, test } from 'vitest';
import { aPerson, aPlace, people, qrOf } from '../../support/factories';
import { outcome, tally } from '../../support/outcomes';
import { aChallenge, aReward, balanceOf, earn } from '../../support/points';
import { useSecondProcess } from '../../support/secondProcess';
import { useServer } from '../../support/useServer';

const server = useServer();
const second = useSecondProcess(server);
let bar, ana;
beforeEach(async () => {
  [bar, ana] = await Promise.all([aPlace(server), aPerson(server)]);
});

const tenTimes = (client) => Array(10).fill(client).map(second.alternate);

test("one guest's 10 scans at once award once", async () => {
  await aChallenge(bar, { target: 1 });
  const payload = await qrOf(bar);
  expect(await tally(tenTimes(ana).map((guest) => guest.checkIn({ payload })))).toEqual({
    ok: 1,
    ALREADY_CHECKED_IN: 9,
  });
  expect(await balanceOf(ana)).toBe(10 + 50);
});

test('scans at several venues at once finish a challenge once', async () => {
  await aChallenge(bar, { kind: 'distinct_venues', target: 3 });
  const others = await Promise.all(Array.from({ length: 5 }, () => aPlace(server)));
  const payloads = await Promise.all([bar, ...others].map((place) => qrOf(place)));
  await Promise.all(
    payloads.map((payload, index) => second.alternate(ana, index).checkIn({ payload })),
  );
  expect(await balanceOf(ana)).toBe(60 + 50);
});

test('10 redeems at once with points for one issue one code', async () => {
  await earn(server, 60, ana);
  const { id } = await aReward(bar);
  expect(await tally(tenTimes(ana).map((guest) => guest.redeemReward({ id })))).toEqual({
    ok: 1,
    INSUFFICIENT_POINTS: 9,
  });
  expect((await ana.listRedemptions()).items).toHaveLength(1);
  expect(await balanceOf(ana)).toBe(10);
});

test('10 guests at once for a stock of one get one code, and the others keep their points', async () => {
  const guests = await people(server, 10);
  await earn(server, 50, ...guests);
  const { id } = await aReward(bar, { stock: 1 });
  expect(
    await tally(guests.map(second.alternate).map((guest) => guest.redeemReward({ id }))),
  ).toEqual({ ok: 1, OUT_OF_STOCK: 9 });
  expect((await Promise.all(guests.map(balanceOf))).sort()).toEqual([0, ...Array(9).fill(50)]);
});

test('10 challenges opened at once leave 5', async () => {
  expect(await tally(tenTimes(bar.owner).map((owner) => aChallenge({ ...bar, owner })))).toEqual({
    ok: 5,
    TOO_MANY_CHALLENGES: 5,
  });
});

test('a code that 6 hosts confirm at once is handed over once', async () => {
  const hosts = await people(server, 6);
  for (const { email } of hosts) await bar.owner.inviteStaff({ id: bar.id, email });
  await earn(server, 50, ana);
  const { code } = await ana.redeemReward({ id: (await aReward(bar)).id });
  const confirmations = hosts
    .map(second.alternate)
    .map((host) => host.confirmRedemption({ id: bar.id, code }));
  expect(await tally(confirmations)).toEqual({ ok: 1, REDEMPTION_USED: 5 });
});

test('a code confirmed as it expires is either handed over or refunded', async () => {
  await earn(server, 100, ana);
  const { id } = await aReward(bar, { costPoints: 10 });
  const codes = await Promise.all(tenTimes(ana).map((guest) => guest.redeemReward({ id })));
  server.clock.advance(7 * DAY_MS - 1);
  await second.syncClock();
  server.clock.advance(1);

  const counter = bar.owner.via({ url: second.url });
  const confirmations = codes.map(({ code }) =>
    outcome(counter.confirmRedemption({ id: bar.id, code })),
  );
  await Promise.race(confirmations);
  await server.sweep();
  const handedOver = (await Promise.all(confirmations)).filter((result) => result === 'ok');
  expect(await balanceOf(ana)).toBe(100 - 10 * handedOver.length);
});
