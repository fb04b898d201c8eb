import { links } from '@partiu/contract';
import { aPerson, aVenue } from '../support/factories';
import { aHouse } from '../support/reservations';
import { expect, test } from './support/fixtures';
import { button, field, signInByMail, stored, tab, text } from './support/steps';

async function aTable(server) {
  server.clock.set('2027-03-05T18:00-03:00');
  const { owner, guest, book } = await aHouse(server);
  const { id } = await book({ date: '2027-03-06' });
  return { owner, guest, id };
}

test('a link that needs an account signs in first, and has the tabs beneath it', async ({
  server,
  openPhone,
}) => {
  const { guest, id } = await aTable(server);
  const page = await openPhone({ path: links.reservation(id) });
  await signInByMail(page, server, guest.email);
  await expect(text(page, 'Bar do Zé').first()).toBeVisible();
  await button(page, 'Back').click();
  await expect(tab(page, 'Discover')).toBeVisible();
});

test('unknown, damaged and dead links each offer a way on', async ({ server, openPhone }) => {
  const page = await openPhone({ as: await aPerson(server), path: 'no/such/place' });
  await button(page, 'See venues nearby').click();
  await expect(tab(page, 'Discover')).toBeVisible();
  for (const id of ['0b7e', crypto.randomUUID()]) {
    await page.goto(`/${links.reservation(id)}`);
    await expect(text(page, "We couldn't find that")).toBeVisible();
  }
});

test('a cold start with no server shows what was saved, and recovers by itself', async ({
  server,
  openPhone,
}) => {
  const { owner, guest, id } = await aTable(server);
  const page = await openPhone({ as: guest, path: 'reservations' });
  await expect.poll(() => stored(page)).toContain('Bar do Zé');

  await page.route('**/api/**', (route) => route.fulfill({ status: 502 }));
  await page.reload();
  await expect(text(page, "You're offline")).toBeVisible();
  await expect(text(page, 'Pending')).toBeVisible();

  await owner.moveReservation({ id, status: 'approved' });
  await page.unrouteAll();
  await expect(text(page, /^Approved$/)).toBeVisible();
  await expect(text(page, "You're offline")).toBeHidden();

  await page.context().setOffline(true);
  await expect(text(page, "You're offline")).toBeVisible();
  await page.context().setOffline(false);
  await expect(text(page, "You're offline")).toBeHidden();
});

test('after a 401, the next person on the phone finds nothing of the last', async ({
  server,
  openPhone,
}) => {
  const { guest } = await aTable(server);
  const next = await aPerson(server, 'Bia Lima');
  const page = await openPhone({ as: guest, path: 'reservations' });
  await expect.poll(() => stored(page)).toContain('Bar do Zé');

  await guest.signOutEverywhere();
  await page.reload();
  await expect(text(page, 'Your session has ended. Sign in again.')).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(/Bar do Zé|Ana Souza|partiu\.token/);

  await button(page, 'Sign in').click();
  await signInByMail(page, server, next.email);
  await tab(page, 'Reservations').click();
  await expect(text(page, 'Nothing planned yet')).toBeVisible();
});

test('a push message drops in, and opens what it is about', async ({ server, openPhone }) => {
  const { owner, guest, id } = await aTable(server);
  const page = await openPhone({ as: guest, path: 'events' });
  await page.waitForResponse('**/api/notifications*');
  await owner.moveReservation({ id, status: 'approved' });
  await button(page, 'Open').click();
  await expect(page).toHaveURL(new RegExp(links.reservation(id)));
  await expect(text(page, /^Approved$/)).toBeVisible();
});

test("a link picks the venue, and someone removed from its staff is back on the guest's side", async ({
  server,
  openPhone,
}) => {
  const [owner, host] = [await aPerson(server), await aPerson(server, 'Joana Menezes')];
  await aVenue(host, { name: 'Adega da Joana' });
  const venue = await aVenue(owner);
  const member = await owner.inviteStaff({ id: venue.id, email: host.email });

  const page = await openPhone({ as: host, path: links.requests(venue.id) });
  await expect(tab(page, 'Requests')).toHaveAttribute('aria-selected', 'true');
  await expect
    .poll(() => page.evaluate(() => localStorage['persist:preferences']))
    .toContain(venue.id);
  await page.goto('/');
  await expect(tab(page, 'Tonight')).toBeVisible();

  await owner.removeStaff({ id: member.id });
  await page.reload();
  await expect(text(page, "You are not on that venue's staff.")).toBeVisible();
  await expect(tab(page, 'Discover')).toBeVisible();
});

test('a form asks before what was typed is lost', async ({ server, openPhone }) => {
  const page = await openPhone({ as: await aPerson(server), path: 'addresses/edit' });
  await field(page, 'Street').fill('Rua Augusta');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Street')).toHaveValue('Rua Augusta');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(tab(page, 'Discover')).toBeVisible();
});

test('a screen that crashes says so, and can be tried again', async ({
  server,
  openPhone,
  faults,
}) => {
  const { guest, id } = await aTable(server);
  const page = await openPhone({
    as: guest,
    path: links.reservation(id),
    before: (page) =>
      page.route(`**/api/reservations/${id}`, (route) => route.fulfill({ json: { id } })),
  });
  await expect(text(page, 'Something went wrong')).toBeVisible();
  await expect(button(page, 'Back')).toBeVisible();
  expect(faults.splice(0)).not.toEqual([]);

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(text(page, 'Bar do Zé').first()).toBeVisible();
});
