import { aPerson, aVenue } from '../support/factories';
import { expect, test } from './support/fixtures';
import { button, field } from './support/steps';

test('a field’s error is announced, and the field is marked as invalid', async ({ openPhone }) => {
  const phone = await openPhone({ path: 'sign-in' });
  await field(phone, 'E-mail').fill('ana@');
  await button(phone, 'Send code').click();

  await expect(phone.getByRole('alert')).toContainText('valid e-mail');
  await expect(field(phone, 'E-mail')).toHaveAttribute('aria-invalid', 'true');
});

test('a toast interrupts for a failure, and waits its turn for a success', async ({
  server,
  openPhone,
}) => {
  server.clock.set('2027-03-05T18:00:00-03:00');
  const owner = await aPerson(server);
  const venue = await aVenue(owner);
  const guest = await aPerson(server);
  await guest.createReservation({
    venueId: venue.id,
    date: '2027-03-05',
    slot: '21:00',
    partySize: 2,
  });
  const phone = await openPhone({ as: owner, path: 'manage/requests' });

  await phone.route('**/api/reservations/**', (route) =>
    route.fulfill({ status: 500, json: { code: 'INTERNAL' } }),
  );
  await button(phone, 'Approve').click();
  await expect(phone.getByRole('alert')).toContainText('on our side');

  await phone.unrouteAll();
  await button(phone, 'Approve').click();
  await expect(phone.getByRole('status')).toContainText('approved');
});

test('a screen that fails to load says so aloud', async ({ server, openPhone }) => {
  const phone = await openPhone({
    as: await aPerson(server),
    path: 'favourites',
    before: (page) =>
      page.route(/\/api\/.*favourites/, (route) =>
        route.fulfill({ status: 500, json: { code: 'INTERNAL' } }),
      ),
  });

  await expect(phone.getByRole('alert')).toContainText('on our side');
});

test('a sheet takes the focus, holds it, and gives it back', async ({ server, openPhone }) => {
  const phone = await openPhone({ as: await aPerson(server), path: 'account' });
  const opener = button(phone, /^Language/);
  const sheet = phone.getByRole('dialog', { name: 'Language' });
  const focusedSheet = sheet.and(phone.locator(':focus-within'));

  await opener.press('Enter');
  await expect(focusedSheet).toBeVisible();
  for (const key of ['Tab', 'Shift+Tab']) {
    // More presses than the sheet has controls.
    for (let presses = 0; presses < 8; presses++) {
      await phone.keyboard.press(key);
      await expect(focusedSheet).toBeVisible();
    }
  }

  await phone.keyboard.press('Escape');
  await expect(sheet).toHaveCount(0);
  await expect(opener).toBeFocused();
});
