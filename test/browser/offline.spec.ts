import type { Page } from '@playwright/test';
import { anEvent } from '../support/events';
import { PAULISTA, visit } from '../support/factories';
import { aReward, earn } from '../support/points';
import { aHouse } from '../support/reservations';
import { expect, test } from './support/fixtures';
import { button, field, radio, stored, tab, text } from './support/steps';

const API = '**/api/**';
const NEEDS_SIGNAL = 'You need a connection to do this.';
const banner = (phone: Page) => text(phone, "You're offline. Showing what was saved.");
const see = (phone: Page, words) => expect(text(phone, words).first()).toBeVisible();

const expectKept = (phone: Page, words) => expect.poll(() => stored(phone)).toContain(words);

/** The page itself stands for the installed app, so only the API goes away. */
async function restartWithNoSignal(phone: Page) {
  await phone.route(API, (route) => route.abort());
  await phone.goto('');
}

/** A guest who holds a table, a place on one of two lists and a reward code, and has checked in. */
async function aRegular(server) {
  server.clock.set('2027-03-05T12:00-03:00');
  const { guest, owner, venue, bookApproved } = await aHouse(server);
  const place = { ...venue, owner };
  await guest.createAddress({
    label: 'Casa',
    street: 'Avenida Paulista',
    city: 'São Paulo',
    state: 'SP',
    ...PAULISTA,
  });
  const section = await owner.createMenuSection({ id: venue.id, name: 'Petiscos' });
  await owner.createMenuItem({ id: section.id, name: 'Coxinha', priceCents: 1200 });
  await bookApproved();
  await guest.joinList({ id: (await anEvent(owner, venue)).id });
  await anEvent(owner, venue, { name: 'Forró de Sábado', localStartsAt: '2027-03-06T21:00' });
  await earn(server, 110, guest);
  await visit(guest, place);
  const { code } = await guest.redeemReward({ id: (await aReward(place)).id });
  return { guest, place, code };
}

/** Goes through all that the phone keeps, and checks the five writes on the way. */
async function tour(phone: Page, code, { offline }) {
  async function expectWrite(name, reason = NEEDS_SIGNAL) {
    await expect(button(phone, name)).toBeEnabled({ enabled: !offline });
    await expect(text(phone, reason).first()).toBeVisible({ visible: offline });
    await expect(banner(phone)).toBeVisible({ visible: offline });
  }

  await tab(phone, 'Discover').click();
  await expect(banner(phone)).toBeVisible({ visible: offline });
  await button(phone, /^Bar do Zé/).click();
  await see(phone, 'Coxinha');
  await expectWrite('Reserve');
  for (const name of ['Check in', 'Rate'])
    await expectWrite(name, 'Checking in and rating come back with the signal.');
  await button(phone, 'Back').click();

  await tab(phone, 'Events').click();
  await button(phone, /^Forró de Sábado/).click();
  await see(phone, 'DJ Lua');
  await expectWrite('Confirm');
  await button(phone, 'Back').click();

  await tab(phone, 'Reservations').click();
  await see(phone, 'Approved');
  await see(phone, 'Samba de Sexta');

  await tab(phone, 'Rewards').click();
  await expectWrite('Redeem: Chope');
  await see(phone, code);
}

test('a cold start with no signal shows what was seen, holds back the five writes, and recovers by itself', async ({
  server,
  openPhone,
}) => {
  const { guest, place, code } = await aRegular(server);
  const phone = await openPhone({ as: guest });
  await tour(phone, code, { offline: false });
  await expectKept(phone, 'perGuestLimit');

  await restartWithNoSignal(phone);
  await tour(phone, code, { offline: true });
  await tab(phone, 'Check in').click();
  await see(phone, 'Check-in needs a connection');

  await tab(phone, 'Discover').click();
  await place.owner.updateVenue({ id: place.id, name: 'Bar da Zefa' });
  await phone.unroute(API);
  await see(phone, 'Bar da Zefa');
  await expect(banner(phone)).toBeHidden();
});

test('tickets and codes are there offline even if their tabs were never opened', async ({
  server,
  openPhone,
}) => {
  const { guest, code } = await aRegular(server);
  const phone = await openPhone({ as: guest });
  for (const words of [code, 'Samba de Sexta', 'approved']) await expectKept(phone, words);

  await restartWithNoSignal(phone);
  await tab(phone, 'Reservations').click();
  await see(phone, 'Approved');
  await see(phone, 'Samba de Sexta');
  await tab(phone, 'Rewards').click();
  await see(phone, code);
});

test('a review typed as the signal drops is kept, and goes out once it is back', async ({
  server,
  openPhone,
}) => {
  const { guest, place } = await aRegular(server);
  const phone = await openPhone({ as: guest, path: `venues/${place.id}/review` });
  await radio(phone, '4 stars').click();
  await field(phone, 'Comment (optional)').fill('Só não pega celular.');
  await phone.route(API, (route) => route.abort());
  await button(phone, 'Publish review').click({ force: true });
  await see(phone, NEEDS_SIGNAL);
  await expect(button(phone, 'Publish review')).toBeDisabled();

  await phone.unroute(API);
  await button(phone, 'Publish review').click();
  await see(phone, 'Review published. Thanks!');
  expect((await guest.getVenue({ id: place.id })).myReview).toEqual({
    stars: 4,
    comment: 'Só não pega celular.',
  });
});
