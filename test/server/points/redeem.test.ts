import { DAY_MS } from '@partiu/contract';
import { randomCode } from '@partiu/server/modules/rewards/codes';
import { beforeEach, describe, expect, test } from 'vitest';
import { aPerson, aPlace } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { aReward, balanceOf, earn } from '../../support/points';
import { useServer } from '../../support/useServer';

const server = useServer();
let bar, ana, reward;
beforeEach(async () => {
  [bar, ana] = await Promise.all([aPlace(server), aPerson(server, 'Ana Souza', 'en')]);
  await earn(server, 100, ana);
  reward = await aReward(bar, { stock: 3 });
});

const redeem = (guest = ana, input = {}) => guest.redeemReward({ id: reward.id, ...input });
const edit = (changes) => bar.owner.updateReward({ id: reward.id, ...changes });
const confirm = (code, { id, owner } = bar) => owner.confirmRedemption({ id, code });
const stock = async () => (await bar.owner.listVenueRewards({ id: bar.id })).items[0].stock;

describe('redeeming', () => {
  test('trades points and a unit of stock for a code that lasts 7 days', async () => {
    expect(await redeem()).toMatchObject({
      status: 'issued',
      title: 'Chope',
      costPoints: 50,
      localExpiresAt: '2027-03-12T18:00',
    });
    expect([await balanceOf(ana), await stock()]).toEqual([50, 2]);
  });

  test('codes have six characters and no look-alikes', () => {
    for (const code of Array.from({ length: 500 }, randomCode))
      expect(code).toMatch(/^[^\W_a-z0O1IL2Z5S8B]{6}$/);
  });

  test.each([
    [{ costPoints: 100 }, 'ok', 0],
    [{ costPoints: 101 }, 'INSUFFICIENT_POINTS', 100],
    [{ stock: 0 }, 'OUT_OF_STOCK', 100],
    [{ active: false }, 'NOT_FOUND', 100],
  ])('with 100 points, a reward with %j: %s', async (changes, expected, balance) => {
    await edit(changes);
    expect(await outcome(redeem())).toBe(expected);
    expect(await balanceOf(ana)).toBe(balance);
  });

  test('is refused at an unpublished venue, where a code from before is still honoured', async () => {
    const { code } = await redeem();
    await bar.owner.updateVenue({ id: bar.id, published: false });
    expect(await outcome(redeem())).toBe('NOT_FOUND');
    expect(await outcome(confirm(code))).toBe('ok');
  });

  test('never charges a price that the guest did not see', async () => {
    await edit({ costPoints: 80 });
    expect(await outcome(redeem(ana, { costPoints: 50 }))).toBe('REWARD_COST_CHANGED');
  });

  test('counts open and used codes against the limit per guest', async () => {
    await edit({ perGuestLimit: 1 });
    const { code } = await redeem();
    expect(await outcome(redeem())).toBe('REWARD_LIMIT_REACHED');
    await confirm(code);
    expect(await outcome(redeem())).toBe('REWARD_LIMIT_REACHED');
  });

  test('twice with one key gives one code and one deduction', async () => {
    const retrying = ana.via({ headers: { 'idempotency-key': 'one tap' } });
    expect(await redeem(retrying)).toEqual(await redeem(retrying));
    expect([await balanceOf(ana), await stock()]).toEqual([50, 2]);
  });
});

describe('confirming', () => {
  test('takes the code in any case, with spaces or hyphens, once, and names what was paid for', async () => {
    const { id, code } = await redeem();
    await edit({ title: 'Água', costPoints: 5 });
    const typed = ` ${code.slice(0, 2)} ${code.slice(2, 4)}-${code.slice(4)} `.toLowerCase();
    expect(await confirm(typed)).toMatchObject({
      status: 'used',
      title: 'Chope',
      costPoints: 50,
      guestName: 'Ana Souza',
    });
    expect(await outcome(confirm(code))).toBe('REDEMPTION_USED');
    expect((await ana.getRedemption({ id })).status).toBe('used');
  });

  test("works only at the code's venue, and nobody else can read it", async () => {
    const { id, code } = await redeem();
    const pub = await aPlace(server);
    expect(await outcome(confirm(code, pub))).toBe('NOT_FOUND');
    expect(await outcome(pub.owner.getRedemption({ id }))).toBe('NOT_FOUND');
  });

  test("is refused for a host's own code", async () => {
    const { code } = await redeem();
    await bar.owner.inviteStaff({ id: bar.id, email: ana.email });
    expect(await outcome(ana.confirmRedemption({ id: bar.id, code }))).toBe('OWN_VENUE');
  });

  test.each([
    [7 * DAY_MS - 1, 'issued', 'ok', 50],
    [7 * DAY_MS, 'expired', 'REDEMPTION_EXPIRED', 100],
  ])(
    'after %i ms and before any sweep, a code reads as %s',
    async (wait, status, expected, balance) => {
      const { id, code } = await redeem();
      server.clock.advance(wait);
      expect((await ana.listRedemptions({ status })).items).toMatchObject([{ id, status }]);
      expect(await outcome(confirm(code))).toBe(expected);
      server.clock.advance(DAY_MS);
      await server.sweep();
      expect(await balanceOf(ana)).toBe(balance);
    },
  );
});

describe('after 7 days', () => {
  test('the cost that was paid and the stock come back once, with a notification', async () => {
    const { id } = await redeem();
    await edit({ costPoints: 5 });
    server.clock.advance(7 * DAY_MS - 1);
    await server.sweep();
    expect(await balanceOf(ana)).toBe(50);

    server.clock.advance(1);
    await Promise.all([server.sweep(), server.sweep()]);
    expect([await balanceOf(ana), await stock()]).toEqual([100, 3]);
    expect((await ana.listNotifications()).items).toMatchObject([
      {
        kind: 'reward',
        refId: id,
        link: `redemptions/${id}`,
        body: expect.stringContaining('50 points are back'),
      },
    ]);
  });

  test('the points, the stock and the limit are free again without waiting for the sweep', async () => {
    await edit({ costPoints: 100, stock: 1, perGuestLimit: 1 });
    await redeem();
    server.clock.advance(7 * DAY_MS);
    expect(await outcome(redeem())).toBe('ok');
    await server.sweep();
    expect([await balanceOf(ana), await stock()]).toEqual([0, 0]);
  });

  test('a code that took no stock returns none', async () => {
    await edit({ stock: null });
    await redeem();
    await edit({ stock: 5 });
    server.clock.advance(7 * DAY_MS);
    await server.sweep();
    expect([await balanceOf(ana), await stock()]).toEqual([100, 5]);
  });
});
