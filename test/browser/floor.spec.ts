import { aPerson, people } from '../support/factories';
import { aHouse } from '../support/reservations';
import { expect, test } from './support/fixtures';
import { button, field, radio, sheet, signInByMail, tab, text } from './support/steps';

test.beforeEach(({ server }) => server.clock.set('2027-03-05T18:00-03:00'));

test('a request for four is pending until the manager approves, and the guest gets a push', async ({
  server,
  openPhone,
}) => {
  const house = await aHouse(server);
  const manager = await openPhone({ as: house.owner, path: 'manage/requests' });
  await expect(text(manager, 'All answered')).toBeVisible();

  const guest = await openPhone({ as: house.guest, path: `venues/${house.venue.id}/reserve` });
  await radio(guest, '20:00').click();
  await button(guest, /^Increase/).click({ clickCount: 2 });
  await button(guest, /^Request for 4/).click();
  await expect(text(guest, /^Pending$/)).toBeVisible();

  await expect(manager.getByTestId('request')).toContainText('Ana Souza');
  await expect(manager.getByRole('img', { name: '4 people' })).toBeVisible();
  await button(manager, 'Approve').click();
  await expect(text(manager, 'All answered')).toBeVisible();

  const [push] = (await house.guest.listNotifications()).items;
  await expect(guest.getByRole('status').filter({ hasText: push.title })).toBeVisible();
  await expect(text(guest, /^Approved$/)).toBeVisible();
});

test('the reasons for a declined request and a table called off reach their guests', async ({
  server,
  openPhone,
}) => {
  const { owner, guest, book, bookApproved } = await aHouse(server);
  const joao = await aPerson(server, 'João Antônio');
  const [request, table] = [await book(), await bookApproved({}, joao)];
  const page = await openPhone({ as: owner, path: 'manage/requests' });

  await button(page, 'Decline').click();
  await field(page, 'Reason (optional)').fill('Festa fechada');
  await button(page, 'Decline request').click();
  await expect(text(page, 'All answered')).toBeVisible();
  expect(await guest.getReservation({ id: request.id })).toMatchObject({
    status: 'declined',
    reason: 'Festa fechada',
  });

  await tab(page, 'Day book').click();
  await page.getByRole('searchbox').fill('antonio');
  await button(page, /^João Antônio, 2 people/).click();
  await button(page, 'Call off').click();
  await field(page, 'Reason').fill('Faltou luz');
  await button(page, 'Call off table').click();
  await expect(page.getByTestId('booking')).toContainText('Cancelled');
  expect(await joao.getReservation({ id: table.id })).toMatchObject({
    cancelledBy: 'venue',
    reason: 'Faltou luz',
  });
});

test("a no-show marked in the day book counts in the week's figures at once", async ({
  server,
  openPhone,
}) => {
  const { owner, bookApproved } = await aHouse(server);
  await bookApproved();
  server.clock.set('2027-03-05T20:45-03:00');
  const page = await openPhone({ as: owner, path: 'manage' });
  const thisWeek = text(page, 'in the last 7 days').locator('..');
  await radio(page, 'No-shows').click();
  await expect(thisWeek).toHaveText(/^0/);

  await tab(page, 'Day book').click();
  await button(page, /^Ana Souza, 2 people/).click();
  await button(sheet(page), /no-show/i).click();
  await tab(page, 'Tonight').click();
  await expect(thisWeek).toHaveText(/^1/);
});

test('a reason being typed on Tonight outlives the arrival of sooner requests', async ({
  server,
  openPhone,
}) => {
  const { owner, guest, book } = await aHouse(server);
  const { id } = await book({ slot: '21:00' });
  const page = await openPhone({ as: owner, path: 'manage' });
  await button(page, 'Decline').click();
  await field(page, 'Reason (optional)').fill('Festa fechada');

  for (const other of await people(server, 2)) await book({ slot: '19:00' }, other);
  await expect(page.getByTestId('request')).toHaveCount(3);
  await button(page, 'Decline request').click();
  await expect
    .poll(() => guest.getReservation({ id }))
    .toMatchObject({ status: 'declined', reason: 'Festa fechada' });
});

test('the day book marks an arrival, undoes it, and closes a slot or the rest of the night', async ({
  server,
  openPhone,
}) => {
  const { owner, bookApproved, slots } = await aHouse(server);
  await bookApproved();
  const page = await openPhone({ as: owner, path: 'manage/day-book' });

  await button(page, 'Mark arrived: Ana Souza').click();
  await expect(page.getByTestId('booking')).toContainText('Arrived');
  await button(page, 'Undo: Ana Souza').click();
  await expect(page.getByTestId('booking')).not.toContainText('Arrived');

  await button(page, 'Close 19:00').click();
  await expect(button(page, 'Reopen 19:00')).toBeVisible();
  expect(await slots()).toMatchObject({ '19:00': 'closed', '21:00': 'free' });
  await button(page, 'Close the rest of the day').click();
  await expect(button(page, 'Reopen the rest of the day')).toBeVisible();
  expect(Object.values(await slots())).toEqual(Array(4).fill('closed'));
});

test("staff sign in to the venue's side, and seat one walk-in after another", async ({
  server,
  openPhone,
}) => {
  const { owner, venue } = await aHouse(server);
  server.clock.set('2027-03-05T20:10-03:00');
  const page = await openPhone();
  await button(page, /^Sign in/).click();
  await signInByMail(page, server, owner.email);
  await tab(page, 'Day book').click();

  await button(page, 'Take a booking').click();
  await tab(page, 'Walk-in').click();
  await field(page, "Guest's name").fill('Seu Jorge');
  await button(page, 'Save booking').click();
  await expect(page.getByRole('status')).toContainText('Booking saved');
  // Forced, so that the tap does not wait for the toast above the button to go.
  await button(page, 'Take a booking').click({ force: true });
  await expect(field(page, "Guest's name")).toHaveValue('');
  expect((await owner.listBookings({ id: venue.id })).items).toMatchObject([
    { slot: '20:00', attendance: 'arrived' },
  ]);
});
