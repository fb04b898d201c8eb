import type { Page } from '@playwright/test';
import { manyVenues } from '../support/discover';
import { anEmail, aPerson, aVenue, kmNorthOf, PAULISTA } from '../support/factories';
import { expect, test } from './support/fixtures';
import {
  button,
  checkbox,
  field,
  radio,
  signInByMail,
  stored,
  tab,
  text,
  toggle,
} from './support/steps';

const north = (km) => kmNorthOf(PAULISTA, km);
const cards = (page: Page) => page.getByTestId('venue-card');

/** The names from top to bottom. A recycling list keeps its rows in any order in the page. */
const expectListed = (page: Page, names: string[]) =>
  expect
    .poll(() =>
      cards(page).evaluateAll((all) =>
        all
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((card) => card.querySelector('[aria-label]').ariaLabel.split(',')[0]),
      ),
    )
    .toEqual(names);

test.beforeEach(({ server }) => server.clock.set(new Date('2027-03-05T18:00-03:00')));

test('a first sign-in lands on the prompt to add an address, with no points', async ({
  server,
  openPhone,
}) => {
  const guest = await openPhone();
  await button(guest, 'Sign in').click();
  await signInByMail(guest, server, anEmail());
  await field(guest, 'Your name').fill('Bia Lima');
  await guest.getByRole('checkbox').click();
  await button(guest, "Let's go").click();

  await expect(text(guest, "Add an address to see what's near you")).toBeVisible();
  await expect(text(guest, /^0\spoints$/)).toBeVisible();
  await expect(text(guest, /^Bia$/)).toBeVisible();
  await button(guest, /^Add .*address/).click();
  await expect(guest).toHaveURL(/addresses/);
});

test('only the near venue is listed until the radius is widened, then both, nearest first', async ({
  server,
  openPhone,
}) => {
  const person = await aPerson(server);
  await person.createAddress({
    label: 'Casa',
    street: 'Avenida Paulista',
    city: 'São Paulo',
    state: 'SP',
    ...PAULISTA,
  });
  await manyVenues(server, [
    { name: 'Longe', ...north(20) },
    { name: 'Perto', ...north(2) },
  ]);
  const guest = await openPhone({ as: person });

  await expectListed(guest, ['Perto']);
  await expect(text(guest, /2\.0\skm/)).toBeVisible();
  await button(guest, /Widen to 50\skm/).click();
  await expectListed(guest, ['Perto', 'Longe']);
  await radio(guest, /15\skm/).click();
  await expectListed(guest, ['Perto']);
});

test('on the smallest phone a visitor sees the whole first venue without scrolling', async ({
  server,
  openPhone,
}) => {
  await manyVenues(server, [
    { name: 'Cantina e Pizzaria Recanto da Família Bertolucci do Bixiga' },
  ]);
  const visitor = await openPhone({ at: PAULISTA, width: 320, height: 568 });
  await button(visitor, 'Look around first').click();
  const card = await cards(visitor).boundingBox();
  expect(card.y + card.height).toBeLessThan((await tab(visitor, 'Discover').boundingBox()).y);
});

test('search ignores accents, combines with a category, and offers a way back', async ({
  server,
  openPhone,
}) => {
  await manyVenues(server, [
    { name: 'Casa do Açaí', category: 'cafe' },
    { name: 'Forno', category: 'pizza', ...north(1) },
  ]);
  const guest = await openPhone({ as: await aPerson(server), at: PAULISTA });

  await guest.getByRole('searchbox').pressSequentially(' ACAI ');
  await expectListed(guest, ['Casa do Açaí']);
  await expect(guest.getByRole('searchbox')).toBeFocused();
  await radio(guest, 'Pizza').click();
  await expect(text(guest, 'Nothing nearby matches')).toBeVisible();
  await button(guest, 'Show all venues').click();
  await expectListed(guest, ['Casa do Açaí', 'Forno']);
});

test('a slow search is given up when the text changes', async ({ server, openPhone }) => {
  await manyVenues(server, [{ name: 'Sol' }, { name: 'Lua', ...north(1) }]);
  const guest = await openPhone({ as: await aPerson(server), at: PAULISTA });
  await expectListed(guest, ['Sol', 'Lua']);
  await guest.route(/q=sol/, () => {}, { times: 1 });

  const [slow] = await Promise.all([
    guest.waitForRequest(/q=sol/),
    guest.getByRole('searchbox').fill('sol'),
  ]);
  await guest.getByRole('searchbox').fill('lua');
  await expectListed(guest, ['Lua']);
  expect(slow.failure().errorText).toContain('ABORTED');

  await guest.getByRole('searchbox').fill('sol');
  await expectListed(guest, ['Sol']);
});

test('filters keep what is open and as full as wanted, and a tap drops each', async ({
  server,
  openPhone,
}) => {
  const hours = { fri: [{ opens: '17:00', closes: '02:00' }] };
  const crowdUpdatedAt = server.clock.now();
  await manyVenues(server, [
    { name: 'Fechado', crowd: 'low', crowdUpdatedAt },
    { name: 'Cheio', hours, crowd: 'high', crowdUpdatedAt, ...north(1) },
    { name: 'Calmo', hours, crowd: 'low', crowdUpdatedAt, ...north(2) },
  ]);
  const guest = await openPhone({ as: await aPerson(server), at: PAULISTA });

  await button(guest, 'Filters').click();
  await toggle(guest, 'Open now').click();
  await checkbox(guest, 'Low').click();
  await button(guest, 'Show venues').click();
  await expectListed(guest, ['Calmo']);
  await button(guest, 'Remove filter: Low').click();
  await expectListed(guest, ['Cheio', 'Calmo']);
});

test("a table for three shows each card's free slots, and one opens the form filled in", async ({
  server,
  openPhone,
}) => {
  const [, venue] = await manyVenues(server, [
    { name: 'Balcão', maxParty: 2 },
    { name: 'Salão', slots: ['19:30', '20:30', '23:00'], ...north(1) },
  ]);
  const person = await aPerson(server);
  const guest = await openPhone({ as: person, at: PAULISTA });

  await button(guest, 'Filters').click();
  await toggle(guest, 'Find a table').click();
  await radio(guest, 'Saturday, 6 March').click();
  await button(guest, 'Increase: People').click();
  await button(guest, 'Show venues').click();
  await expectListed(guest, ['Salão']);
  await expect(button(guest, /^Reserve .* at Salão/)).toHaveText(['19:30', '20:30']);

  await button(guest, 'Reserve 20:30 at Salão').click();
  await button(guest, /^Request for 3/).click();
  await expect
    .poll(async () => (await person.listReservations({})).items)
    .toMatchObject([{ venueId: venue.id, date: '2027-03-06', slot: '20:30', partySize: 3 }]);
  await tab(guest, 'Discover').click();
  await expect(button(guest, /^Reserve .* at Salão/)).toHaveText(['19:30']);
});

test('a list of 1,000 venues pages to its end with few cards mounted', async ({
  server,
  openPhone,
}) => {
  await manyVenues(
    server,
    Array.from({ length: 1000 }, (_, i) => ({ name: `Bar ${i + 1}`, ...north(i / 150) })),
  );
  const guest = await openPhone({
    as: await aPerson(server),
    at: PAULISTA,
    // Ten pages scroll by sooner than fifty.
    before: (page) =>
      page.route(/api\/venues\?/, (route) =>
        route.continue({ url: `${route.request().url()}&limit=100` }),
      ),
  });
  await cards(guest).first().hover();
  await expect(async () => {
    await guest.mouse.wheel(0, 60_000);
    await expect(text(guest, 'Bar 1000')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
  expect(await cards(guest).count()).toBeLessThanOrEqual(40);
});

test('with no signal the last list and venue come from the phone, and Reserve waits', async ({
  server,
  openPhone,
}) => {
  await aVenue(await aPerson(server));
  const guest = await openPhone({ as: await aPerson(server), at: PAULISTA });
  await cards(guest).click();
  await expect.poll(() => stored(guest)).toContain('slotCapacity');

  await guest.route('**/api/**', (route) => route.abort());
  await guest.goto('');
  await expect(text(guest, /You're offline/)).toBeVisible();
  await expectListed(guest, ['Bar do Zé']);
  await cards(guest).click();
  await expect(text(guest, 'Avenida Paulista, 900')).toBeVisible();
  await expect(button(guest, 'Reserve')).toBeDisabled();
});
