import { aPerson, aPlace, PAULISTA } from '../support/factories';
import { aReward, balanceOf, earn } from '../support/points';
import { expect, test } from './support/fixtures';
import { button, field, stored, text } from './support/steps';

test('40 points do not buy a reward of 50, and the balance is unchanged', async ({
  server,
  openPhone,
}) => {
  const ana = await aPerson(server);
  await earn(server, 40, ana);
  await aReward(await aPlace(server));

  const guest = await openPhone({ as: ana, path: 'rewards', at: PAULISTA });
  await expect(button(guest, /^Your balance: 40 points/)).toBeVisible();
  await button(guest, 'Redeem: Chope').click();
  await expect(guest.getByRole('alert')).toContainText(
    'Not enough points: it costs 50 and you have 40.',
  );
  await expect(button(guest, /^Your balance: 40 points/)).toBeVisible();
  expect(await balanceOf(ana)).toBe(40);
});

test('a venue offers a reward, a guest redeems it, and the venue hands it over', async ({
  server,
  openPhone,
}) => {
  const [bar, ana] = await Promise.all([aPlace(server), aPerson(server)]);
  await earn(server, 80, ana);
  const manager = await openPhone({ as: bar.owner, path: 'manage/rewards' });
  await button(manager, 'New reward').click();
  await field(manager, 'What the guest gets').fill('Caipirinha');
  await button(manager, 'Save').click();
  await expect(text(manager, '20 left · 1 per guest')).toBeVisible();

  const guest = await openPhone({ as: ana, path: 'rewards', at: PAULISTA });
  await button(guest, 'Redeem: Caipirinha').click();
  await button(guest, 'Spend 50 points').click();
  await expect(text(guest, 'Show this code at the counter')).toBeVisible();
  const code = await text(guest, /^[A-Z\d]{6}$/).innerText();

  await button(manager, 'Confirm a reward code').click();
  await field(manager, 'Reward code').fill('000000');
  await button(manager, 'Confirm').click();
  await expect(text(manager, "That isn't one of this venue's codes.")).toBeVisible();
  await field(manager, 'Reward code').fill(code.toLowerCase());
  await button(manager, 'Confirm').click();
  await expect(manager.getByRole('heading', { name: 'Caipirinha' })).toBeVisible();
  await expect(text(manager, 'To Ana Souza')).toBeVisible();

  await expect(text(guest, 'The venue has confirmed your code.')).toBeVisible();
  await button(guest, 'Back').click();
  await expect(button(guest, /^Your balance: 30 points/)).toBeVisible();
  await expect(text(guest, code)).toHaveCount(0);
  await button(guest, /^Your balance/).click();
  await expect(text(guest, '−50')).toBeVisible();
});

test('a code can be opened after a cold start with no signal', async ({ server, openPhone }) => {
  const ana = await aPerson(server);
  const { id } = await aReward(await earn(server, 100, ana));
  const { code } = await ana.redeemReward({ id });
  const guest = await openPhone({ as: ana, path: 'rewards' });
  await expect(button(guest, 'Redeem: Chope')).toBeEnabled();
  for (const kept of [code, 'perGuestLimit'])
    await expect.poll(() => stored(guest)).toContain(kept);

  await guest.route('**/api/**', (route) => route.abort());
  await guest.reload();
  await expect(button(guest, 'Redeem: Chope')).toBeDisabled();
  await button(guest, /^Chope, Bar da Serra/).click();
  await expect(text(guest, 'Show this code at the counter')).toBeVisible();
  await expect(text(guest, code)).toBeVisible();
});
