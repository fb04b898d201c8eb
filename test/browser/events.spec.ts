import { anEvent } from '../support/events';
import { anEmail, aPerson, aVenue, kmNorthOf, PAULISTA, people } from '../support/factories';
import { expect, test } from './support/fixtures';
import { button, field, sheet, signInByMail, tab, text } from './support/steps';

test.beforeEach(({ server }) => server.clock.set('2027-03-05T18:00-03:00'));

async function aParty(server, changes = {}) {
  const [owner, guest] = await people(server, 2);
  const venue = await aVenue(owner, kmNorthOf(PAULISTA, 2));
  const { id } = await anEvent(owner, venue, changes);
  return { owner, guest, venue, id, path: `events/${id}` };
}

test('Confirm moves the count to 1, and Leave back to 0', async ({ server, openPhone }) => {
  const { guest } = await aParty(server);
  const phone = await openPhone({ as: guest, path: 'events', at: PAULISTA });
  await button(
    phone,
    /^Samba de Sexta, Bar do Zé, Today · 22:00, 2.0\skm, R\$\s20,00 to R\$\s35,00, 0 confirmed$/,
  ).click();
  await expect(text(phone, 'Grupo Raiz')).toBeVisible();

  await button(phone, 'Confirm').click();
  await expect(text(phone, '1 confirmed')).toBeVisible();
  await button(phone, 'Back').click();
  await expect(button(phone, /1 confirmed, On the list$/)).toBeVisible();

  await tab(phone, 'Reservations').click();
  await button(phone, 'Samba de Sexta, Bar do Zé, On the list').click();
  await button(phone, 'Leave list').click();
  await button(phone, 'Leave').click();
  await expect(text(phone, '0 confirmed')).toBeVisible();
  await expect(button(phone, 'Confirm')).toBeEnabled();
});

test("an empty list offers a wider search, and an event paints from its card's data", async ({
  server,
  openPhone,
}) => {
  const { id } = await aParty(server, { address: 'Sítio Longe', ...kmNorthOf(PAULISTA, 20) });
  const phone = await openPhone({ path: 'events', at: PAULISTA });
  await expect(text(phone, 'No upcoming events nearby')).toBeVisible();
  await button(phone, 'Search within 50 km').click();

  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await phone.route(`**/api/events/${id}`, (route) => held.then(() => route.continue()));
  await button(phone, /^Samba de Sexta/).click();
  await expect(phone.getByRole('heading', { name: 'Samba de Sexta' })).toBeVisible();
  await expect(text(phone, 'Sítio Longe')).toBeHidden();
  letThrough();
  await expect(text(phone, 'Sítio Longe')).toBeVisible();
});

test('someone signed out signs in, comes back, and gives a full name for the door', async ({
  server,
  openPhone,
}) => {
  const { owner, id, path } = await aParty(server);
  const { email } = await server.signIn(anEmail(), 'Bia');
  const phone = await openPhone({ path });
  await button(phone, 'Confirm').click();
  await signInByMail(phone, server, email);

  await button(phone, /^Name and phone for the door/).click();
  await field(phone, /^Full name/).fill('Beatriz Conceição');
  await button(sheet(phone), 'Confirm').click();
  await expect(button(phone, 'Leave list')).toBeVisible();
  expect((await owner.getDoorList({ id })).items).toMatchObject([
    { fullName: 'Beatriz Conceição' },
  ]);
});

test('a list that fills up first says so, and offers the waiting list', async ({
  server,
  openPhone,
}) => {
  const { guest, id, path } = await aParty(server, { capacity: 1 });
  const phone = await openPhone({ as: guest, path });
  await expect(text(phone, 'Last place')).toBeVisible();
  await (await aPerson(server)).joinList({ id });

  await button(phone, 'Confirm').click();
  await expect(button(phone, 'List full')).toBeDisabled();
  await button(phone, 'Tell me if a place opens').click();
  await expect(button(phone, 'Stop waiting')).toBeVisible();
});

test("a running party is listed on the venue's clock, with its list closed", async ({
  server,
  openPhone,
}) => {
  await aParty(server, { localStartsAt: '2027-03-05T23:00' });
  server.clock.set('2027-03-06T01:00-03:00');
  const phone = await openPhone({ path: 'events', at: PAULISTA, timeZone: 'Asia/Tokyo' });
  await button(phone, /Today · 23:00.*Happening now$/).click();
  await expect(button(phone, 'List closed')).toBeDisabled();
});

test('offline, the list and the event stay readable and Confirm says why it is off', async ({
  server,
  openPhone,
}) => {
  const { guest } = await aParty(server);
  const phone = await openPhone({ as: guest, path: 'events', at: PAULISTA });
  await expect(button(phone, /^Samba de Sexta/)).toBeVisible();
  await phone.waitForFunction(() => JSON.stringify(localStorage).includes('Samba de Sexta'));
  await phone.route('**/api/**', (route) => route.abort());
  await phone.reload();

  await button(phone, /^Samba de Sexta/).click();
  await phone.context().setOffline(true);
  await expect(button(phone, 'Confirm')).toBeDisabled();
  await expect(text(phone, 'You need a connection to do this.')).toBeVisible();
});
