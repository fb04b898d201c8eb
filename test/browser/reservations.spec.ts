import { aPerson, PAULISTA } from '../support/factories';
import { aHouse } from '../support/reservations';
import { expect, test } from './support/fixtures';
import { button, field, pick, radio, signInByMail, tab, text } from './support/steps';

const friday = (time) => `2027-03-05T${time}-03:00`;

test.beforeEach(({ server }) => server.clock.set(friday('18:00')));

test('from Discover, a table for two tonight takes four taps', async ({ server, openPhone }) => {
  const { guest } = await aHouse(server);
  const page = await openPhone({ as: guest, at: PAULISTA });

  await button(page, /^Bar do Zé/).click();
  await button(page, /^Reserve/).click();
  await radio(page, '20:00').click();
  await button(page, 'Request for 2 · Today, 20:00').click();

  await expect(text(page, 'My reservations')).toBeVisible();
  await expect(text(page, 'Pending')).toBeVisible();
  expect((await guest.listReservations()).items).toMatchObject([
    { date: '2027-03-05', slot: '20:00', partySize: 2 },
  ]);
});

test('a full slot is disabled for the next guest', async ({ server, openPhone }) => {
  const { venue, book } = await aHouse(server, { slotCapacity: 1 });
  await book();
  const page = await openPhone({ as: await aPerson(server), path: `venues/${venue.id}/reserve` });
  await expect(radio(page, '20:00')).toBeDisabled();
  await expect(radio(page, '21:00')).toBeEnabled();
});

test('a future table can be cancelled, and a past one has no Cancel', async ({
  server,
  openPhone,
}) => {
  const { guest, bookApproved } = await aHouse(server);
  await bookApproved({ slot: '19:00' });
  const { id } = await bookApproved({ date: '2027-03-06' });
  server.clock.set(friday('22:00'));
  const page = await openPhone({ as: guest, path: 'reservations' });

  await button(page, 'Cancel').click();
  await button(page, 'Yes, cancel').click();
  await expect(text(page, /^Cancelled$/)).toBeVisible();
  expect(await guest.getReservation({ id })).toMatchObject({ status: 'cancelled' });

  await tab(page, 'Past').click();
  await expect(text(page, 'Approved')).toBeVisible();
  await expect(button(page, 'Cancel')).toBeHidden();
});

test('someone waiting is told of a freed place, and lands on the form filled in', async ({
  server,
  openPhone,
}) => {
  const { guest: holder, venue, book } = await aHouse(server, { slotCapacity: 1 });
  const { id } = await book();
  const page = await openPhone({
    as: await aPerson(server, 'Bia', 'en'),
    path: `venues/${venue.id}/reserve`,
  });
  await button(page, 'Increase: People').click();
  await button(page, 'Tell me if a place opens').click();
  await expect(button(page, 'Stop waiting')).toBeVisible();
  await page.goto('reservations');
  await expect(text(page, 'Today · 20:00 · 3 people')).toBeVisible();

  await holder.moveReservation({ id, status: 'cancelled' });
  await page.goto('notifications');
  await button(page, /A table opened up/)
    .first()
    .click();
  await button(page, 'Request for 3 · Today, 20:00').click();
  await expect(text(page, 'Pending')).toBeVisible();
  await expect(text(page, 'Waiting for a place')).toBeHidden();
});

test('the choice survives sign-in, on a phone set to another zone', async ({
  server,
  openPhone,
}) => {
  const { guest, venue } = await aHouse(server);
  await guest.updateMe({ fullName: 'Ana Maria de Souza' });
  server.clock.set(friday('21:30'));
  const page = await openPhone({ path: `venues/${venue.id}/reserve`, timeZone: 'Asia/Tokyo' });
  const send = button(page, 'Request for 2 · Fri, 2 Apr, 00:30');

  await button(page, 'Later day').click();
  await pick(page, '2027-04-02');
  await radio(page, '00:30').click();
  await expect(text(page, '00:30 is early on Saturday, 3 April.')).toBeVisible();
  await field(page, 'Note (optional)').fill('By the window');
  await send.click();
  await signInByMail(page, server, guest.email);
  await expect(field(page, 'Full name (optional)')).toHaveValue('Ana Maria de Souza');
  await send.click();

  await expect(text(page, 'Fri, 2 Apr · 00:30')).toBeVisible();
  expect((await guest.listReservations()).items).toMatchObject([
    { date: '2027-04-02', slot: '00:30', note: 'By the window', fullName: 'Ana Maria de Souza' },
  ]);
});

test('offline, a request cannot be sent', async ({ server, openPhone }) => {
  const { guest, venue } = await aHouse(server);
  const page = await openPhone({ as: guest, path: `venues/${venue.id}/reserve` });
  await radio(page, '20:00').click();
  await page.context().setOffline(true);
  await expect(button(page, /^Request for 2/)).toBeDisabled();
  await expect(text(page, 'You need a connection to do this.')).toBeVisible();
});
