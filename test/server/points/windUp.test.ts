import { contextOf } from '@partiu/server/context';
import { transact } from '@partiu/server/db/transaction';
import { clawBackVenuePoints } from '@partiu/server/modules/points/clawBack';
import { refundVenueCodes, returnUnusedCodes } from '@partiu/server/modules/rewards/windUp';
import { beforeEach, expect, test } from 'vitest';
import { aPerson, aPlace } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { aReward, balanceOf, earn } from '../../support/points';
import { useServer } from '../../support/useServer';

const server = useServer();
let bar, farm, ana, reward;
beforeEach(async () => {
  [bar, ana] = await Promise.all([aPlace(server), aPerson(server, 'Ana Souza', 'en')]);
  farm = await earn(server, 100, ana);
  reward = await aReward(bar, { costPoints: 40, stock: 5 });
});

const run = (work, id) =>
  transact(server.db, (db) => work({ ...contextOf(server.services), db }, id));
const redeem = () => ana.redeemReward({ id: reward.id });
const confirm = ({ code }) => bar.owner.confirmRedemption({ id: bar.id, code });
const stock = async () => (await bar.owner.listVenueRewards({ id: bar.id })).items[0].stock;
const news = async () => (await ana.listNotifications()).items.map(({ title }) => title);

test("a departing guest's unused codes go back into stock", async () => {
  await confirm(await redeem());
  const unused = await redeem();
  await run(returnUnusedCodes, ana.user.id);
  expect(await stock()).toBe(4);
  expect(await outcome(confirm(unused))).toBe('REDEMPTION_EXPIRED');
});

test("a departing venue's unused codes are refunded, once", async () => {
  await confirm(await redeem());
  await redeem();
  expect([await run(refundVenueCodes, bar.id), await run(refundVenueCodes, bar.id)]).toEqual([
    1, 0,
  ]);
  expect(await balanceOf(ana)).toBe(60);
  expect(await news()).toEqual(['Your code was cancelled']);
});

test("taking back a venue's points leaves those from elsewhere, and happens once", async () => {
  await earn(server, 70, ana);
  const code = await redeem();
  expect(await run(clawBackVenuePoints, farm.id)).toEqual({ points: 100, guests: 1, codes: 0 });
  expect(await run(clawBackVenuePoints, farm.id)).toEqual({ points: 0, guests: 0, codes: 0 });
  expect(await balanceOf(ana)).toBe(30);
  expect(await news()).toEqual(['Points taken back']);
  expect(await outcome(confirm(code))).toBe('ok');
});

test('where the balance falls short, the newest codes make it up and the change stays', async () => {
  await earn(server, 50, ana);
  const [older, newer] = [await redeem(), await redeem()];
  expect(await run(clawBackVenuePoints, farm.id)).toEqual({ points: 100, guests: 1, codes: 1 });
  expect([await balanceOf(ana), await stock()]).toEqual([10, 4]);
  expect([await outcome(confirm(older)), await outcome(confirm(newer))]).toEqual([
    'ok',
    'REDEMPTION_EXPIRED',
  ]);
});

test('what was already handed over cannot be taken back, and no balance goes below zero', async () => {
  await confirm(await redeem());
  expect(await run(clawBackVenuePoints, farm.id)).toMatchObject({ points: 60 });
  expect(await balanceOf(ana)).toBe(0);
});

test('the ledger refuses to be rewritten', async () => {
  await expect(server.db.updateTable('ledgerEntries').set({ points: 1 }).execute()).rejects.toThrow(
    'append-only',
  );
  await expect(server.db.deleteFrom('ledgerEntries').execute()).rejects.toThrow('append-only');
});
