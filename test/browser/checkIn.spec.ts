import { MINUTE_MS } from '@partiu/contract';
import { anEvent } from '../support/events';
import { aPerson, aPlace, visit } from '../support/factories';
import { balanceOf } from '../support/points';
import { expect, qrOn, qrSaying, test } from './support/camera';
import { button, field, radio, tab, text } from './support/steps';

const scanner = { path: 'check-in', permissions: ['camera'] };

function watchScans(page) {
  const sent = [];
  page.on('request', (request) => request.url().endsWith('/checkins') && sent.push(request));
  return sent;
}

test('scans at two venues complete a challenge, and a repeat scan is refused', async ({
  server,
  openPhone,
  camera,
}) => {
  const bar = await aPlace(server);
  const pub = await aPlace(server, { name: 'Pub da Esquina' });
  const atBar = await openPhone({ as: bar.owner, path: 'manage/challenges' });
  await button(atBar, 'New challenge').click();
  await field(atBar, 'Challenge name').fill('Bar crawl');
  await radio(atBar, 'Different venues').click();
  await button(atBar, 'Decrease: Target').click();
  await field(atBar, 'Points for finishing').fill('250');
  await button(atBar, 'Open challenge').click();
  await expect(field(atBar, 'Points for finishing')).toHaveAttribute('aria-invalid', 'true');
  await field(atBar, 'Points for finishing').fill('50');
  await button(atBar, 'Open challenge').click();
  await expect(text(atBar, 'Visit 2 venues, including Bar do Zé')).toBeVisible();
  await atBar.goto('manage/qr');
  const atPub = await openPhone({ as: pub.owner, path: 'manage/qr', theme: 'dark' });

  const guest = await openPhone({ as: await aPerson(server), ...scanner });
  await camera.pointAt(await qrOn(atBar));
  await expect(text(guest, '+10 points')).toBeVisible();
  await expect(text(guest, '1 of 2')).toBeVisible();

  await camera.pointAt(await qrOn(atPub));
  await button(guest, 'Scan another code').click();
  await expect(text(guest, '+60 points')).toBeVisible();

  await tab(guest, 'Rewards').click();
  await expect(button(guest, /^Your balance: 70 points/)).toBeVisible();
  await expect(text(guest, /^Complete$/)).toBeVisible();

  await camera.pointAt(await qrOn(atBar));
  await tab(guest, 'Check in').click();
  await expect(text(guest, 'You already checked in here in the last 12 hours.')).toBeVisible();
  await tab(guest, 'Rewards').click();
  await expect(guest.locator('video')).toHaveCount(0);
});

test('a QR captured 5 minutes earlier is refused', async ({ server, openPhone, camera }) => {
  const ana = await aPerson(server);
  const manager = await openPhone({ as: (await aPlace(server)).owner, path: 'manage/qr' });
  await camera.pointAt(await qrOn(manager));
  server.clock.advance(5 * MINUTE_MS);

  const guest = await openPhone({ as: ana, ...scanner });
  const scans = watchScans(guest);
  await expect(text(guest, 'Code expired, ask for a new one')).toBeVisible();
  await guest.waitForTimeout(2000);
  expect(scans).toHaveLength(1);
  expect(await balanceOf(ana)).toBe(0);
});

test("it keeps scanning after someone else's QR, and a code held in view is sent once", async ({
  server,
  openPhone,
  camera,
}) => {
  const manager = await openPhone({ as: (await aPlace(server)).owner, path: 'manage/qr' });
  const guest = await openPhone({ as: await aPerson(server), ...scanner });
  const scans = watchScans(guest);

  await camera.pointAt(await qrSaying('00020126360014BR.GOV.BCB.PIX0114+55119999999995802BR'));
  await expect(text(guest, 'Not a Partiu code')).toBeVisible();
  expect(scans).toHaveLength(0);

  await camera.pointAt(await qrOn(manager));
  await guest.waitForTimeout(5000);
  await expect(text(guest, "You're checked in!")).toBeVisible();
  expect(scans).toHaveLength(1);

  await button(guest, 'Rate this venue').click();
  await expect(radio(guest, '5 stars')).toBeVisible();
});

test('the QR keeps turning on a phone with a wrong clock and no signal', async ({
  server,
  openPhone,
  camera,
}) => {
  const manager = await openPhone({
    as: (await aPlace(server)).owner,
    path: 'manage/qr',
    before: (page) => page.clock.setSystemTime(Date.now() - 200 * MINUTE_MS),
  });
  await expect(text(manager, /^New code in \d+ s$/)).toBeVisible();
  await manager.context().setOffline(true);
  async function pass(minutes) {
    await manager.clock.setSystemTime(
      (await manager.evaluate(() => Date.now())) + minutes * MINUTE_MS,
    );
    server.clock.advance(minutes * MINUTE_MS);
  }

  await pass(20);
  const guest = await openPhone({ as: await aPerson(server), ...scanner });
  await expect(async () => {
    await camera.pointAt(await qrOn(manager));
    await expect(text(guest, '+10 points')).toBeVisible({ timeout: 3000 });
  }).toPass();

  await pass(11);
  await expect(text(manager, 'Out of codes')).toBeVisible();
  await manager.context().setOffline(false);
  await expect(text(manager, /^New code in \d+ s$/)).toBeVisible();
});

test("an event's QR within 12 hours of the venue's still marks the guest as arrived", async ({
  server,
  openPhone,
  camera,
}) => {
  server.clock.set('2027-03-05T21:00-03:00');
  const [bar, ana] = await Promise.all([aPlace(server), aPerson(server)]);
  const party = await anEvent(bar.owner, bar);
  await visit(ana, bar);
  await ana.joinList({ id: party.id });

  await camera.pointAt(
    await qrOn(await openPhone({ as: bar.owner, path: `manage/events/${party.id}/qr` })),
  );
  const guest = await openPhone({ as: ana, ...scanner });
  await expect(text(guest, 'You are marked as arrived')).toBeVisible();
  expect(await balanceOf(ana)).toBe(10);
});

test('the scanner explains a denied camera, and that it needs a connection', async ({
  server,
  openPhone,
}) => {
  const guest = await openPhone({ as: await aPerson(server), path: 'check-in' });
  await expect(text(guest, 'The camera is blocked')).toBeVisible();
  await expect(button(guest, 'Open settings')).toBeVisible();

  await guest.context().setOffline(true);
  await expect(text(guest, 'Check-in needs a connection')).toBeVisible();
  await guest.context().grantPermissions(['camera']);
  await guest.context().setOffline(false);
  await expect(button(guest, 'Turn the torch on')).toBeVisible();
});
