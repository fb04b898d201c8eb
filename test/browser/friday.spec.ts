import { findDifferences } from '@partiu/server/ops/audit';
import { anEvent } from '../support/events';
import { aPerson, aVenue, PAULISTA } from '../support/factories';
import { expect, qrOn, test } from './support/camera';
import { button, checkbox, field, radio, tab, text, toggle } from './support/steps';

test('a whole Friday, with an owner, a host and three guests', async ({
  server,
  openPhone,
  camera,
}) => {
  test.slow();
  server.clock.set('2027-03-05T19:00-03:00');
  const [ze, helo, ...guests] = await Promise.all(
    ['Zé Carlos', 'Helô Dias', 'Ana Souza', 'Bia Lima', 'Caio Prado'].map((name) =>
      aPerson(server, name, 'en'),
    ),
  );
  const venue = await aVenue(ze, { slots: ['20:00', '22:00'], slotCapacity: 2 });
  const party = await anEvent(ze, venue, {
    name: 'Samba de Sexta',
    localStartsAt: '2027-03-05T22:00',
  });
  await ze.createReward({ id: venue.id, title: 'Chope grátis', costPoints: 10 });

  const owner = await openPhone({ as: ze, path: 'manage/tables' });
  await test.step('the owner turns on auto-approval and invites a host', async () => {
    await toggle(owner, /^Approve automatically/).click();
    await button(owner, 'Save').click();
    await expect
      .poll(async () => (await ze.getVenue({ id: venue.id })).autoApproveUpTo)
      .toBeGreaterThan(1);
    await owner.goto('manage/staff');
    await field(owner, 'E-mail').fill(helo.email);
    await button(owner, 'Send invitation').click();
    await expect(button(owner, /^Remove/)).toBeVisible();
  });

  const host = await openPhone({ as: helo, path: 'manage/day-book' });
  const table = (name) => host.getByTestId('booking').filter({ hasText: name });
  const ana = await openPhone({ as: guests[0], at: PAULISTA });
  await test.step('Ana searches for a table, and is approved at once', async () => {
    await button(ana, 'Filters').click();
    await toggle(ana, 'Find a table').click();
    await button(ana, 'Show venues').click();
    await button(ana, 'Reserve 20:00 at Bar do Zé').click();
    await button(ana, /for 2 · Today, 20:00$/).click();
    await expect(text(ana, /^Approved$/)).toBeVisible();
    await expect(table('Ana Souza')).toBeVisible();
  });

  await test.step('a phone booking fills the slot', async () => {
    await button(host, 'Take a booking').click();
    await field(host, "Guest's name").fill('Dona Célia');
    await radio(host, '20:00').click();
    await button(host, 'Save booking').click();
    await expect(text(host, '2 of 2')).toBeVisible();
  });

  const bia = await openPhone({
    as: guests[1],
    path: `venues/${venue.id}/reserve`,
    permissions: ['camera'],
  });
  await test.step("Bia waits, and takes the place that Ana's cancel frees", async () => {
    await expect(radio(bia, /^20:00/)).toBeDisabled();
    await button(bia, 'Tell me if a place opens').click();
    await expect(button(bia, 'Stop waiting')).toBeVisible();

    await button(ana, 'Cancel').click();
    await button(ana, 'Yes, cancel').click();
    await expect(table('Ana Souza')).toBeHidden();

    await bia.goto('notifications');
    await button(bia, /A table opened up/)
      .first()
      .click();
    await button(bia, /for 2 · Today, 20:00$/).click();
    await expect(table('Bia Lima')).toBeVisible();
  });

  const caio = await openPhone({ as: guests[2], path: `events/${party.id}` });
  await button(caio, 'Confirm').click();
  await expect(button(caio, 'Leave list')).toBeVisible();

  server.clock.set('2027-03-05T20:20-03:00');
  for (const phone of [owner, host, bia]) {
    await phone.clock.setSystemTime(server.clock.now());
    await phone.reload();
  }

  await test.step('Bia arrives by QR, and Dona Célia never comes', async () => {
    await owner.goto('manage/qr');
    await camera.pointAt(await qrOn(owner));
    await tab(bia, 'Check in').click();
    await expect(text(bia, '+10 points')).toBeVisible();
    await expect(table('Bia Lima')).toContainText('Arrived');

    await button(host, /^Dona Célia/).click();
    await button(host, 'Mark as no-show').click();
    await expect(table('Dona Célia')).toContainText('No-show');
  });

  await test.step('the host ticks Caio off at the door', async () => {
    await tab(host, 'Tonight').click();
    await expect(host.getByTestId('night')).toContainText('Tables arrived: 1 of 1');
    await button(host, /^Samba de Sexta/).click();
    await checkbox(host, /Caio Prado/).click();
    await expect
      .poll(async () => (await ze.getDoorList({ id: party.id })).items)
      .toMatchObject([{ arrived: true }]);
  });

  await test.step('Bia spends her points, and the host confirms the code', async () => {
    await tab(bia, 'Rewards').click();
    await button(bia, /^Redeem/).click();
    await button(bia, 'Spend 10 points').click();
    const code = await text(bia, /^[A-Z\d]{6}$/).innerText();
    await host.goto('manage/confirm-code');
    await field(host, 'Reward code').fill(code);
    await button(host, 'Confirm').click();
    await expect(text(host, 'Chope grátis')).toBeVisible();
  });

  await test.step('Bia reviews the night, and the owner replies', async () => {
    await bia.goto(`venues/${venue.id}`);
    await button(bia, 'Rate').click();
    await radio(bia, '5 stars').click();
    await button(bia, 'Publish review').click();
    await expect(button(bia, 'Edit review')).toBeVisible();

    await owner.goto('manage/reviews');
    await button(owner, 'Reply to Bia L.').click();
    await field(owner, 'Your reply').fill('Volte sempre!');
    await button(owner, 'Publish reply').click();
    await expect(text(owner, 'Reply from the venue')).toBeVisible();
    await bia.reload();
    await tab(bia, 'Reviews').click();
    await expect(text(bia, 'Volte sempre!')).toBeVisible();
  });

  expect(await findDifferences(server.db)).toEqual([]);
});
