import { aPerson, aVenue, PAULISTA, people } from '../support/factories';
import { expect, test } from './support/fixtures';
import { button, radio, sheet, tab, text } from './support/steps';

const scrollTo = (page, words) =>
  expect(async () => {
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 20_000);
    await expect(text(page, words)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });

test.beforeEach(({ server }) => server.clock.set(new Date('2027-03-05T18:00-03:00')));

test('a crowd that the manager sets shows with its age, and lapses after three hours', async ({
  server,
  openPhone,
}) => {
  const [owner, person] = await people(server, 2);
  const { id } = await aVenue(owner);
  const manager = await openPhone({ as: owner, path: 'manage/venue' });
  const guest = await openPhone({ as: person, at: PAULISTA });
  await expect(text(guest, 'no recent update')).toBeVisible();

  await radio(manager, 'High').click();
  await expect.poll(async () => (await owner.getVenue({ id })).crowd).toBe('high');
  await guest.clock.setSystemTime(server.clock.now());
  await button(guest, /^Bar do Zé/).click();
  await expect(text(guest, /^High$/)).toBeVisible();
  await expect(text(guest, 'updated 0 min ago')).toBeVisible();

  server.clock.set(new Date('2027-03-05T21:05-03:00'));
  const later = await openPhone({ path: `venues/${id}` });
  await expect(text(later, 'no recent update')).toBeVisible();
  await expect(text(later, /^High$/)).toBeHidden();
});

test("the page paints from the card's data, and a table for two tonight takes four taps", async ({
  server,
  openPhone,
}) => {
  const [owner, person] = await people(server, 2);
  const { id } = await aVenue(owner);
  const guest = await openPhone({ as: person, at: PAULISTA });
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  await guest.route(`**/api/venues/${id}`, (route) => answered.then(() => route.continue()));

  await button(guest, /^Bar do Zé/).click();
  await expect(guest.getByRole('heading', { name: 'Bar do Zé' })).toBeVisible();
  answer();
  await button(guest, 'Reserve').click();
  await radio(guest, '20:00').click();
  await button(guest, /^Request for 2/).click();
  await expect
    .poll(async () => (await person.listReservations({})).items)
    .toMatchObject([{ date: '2027-03-05', slot: '20:00', partySize: 2 }]);
});

test('Route, WhatsApp and Share hand the right link to another app', async ({
  server,
  openPhone,
}) => {
  const { id } = await aVenue(await aPerson(server), { phone: '(11) 91234-5678' });
  const handed = [];
  const visitor = await openPhone({
    path: `venues/${id}`,
    async before(page) {
      await page.exposeFunction('handOver', (link) => handed.push(link));
      // A link to another site is noted and cancelled before any request is made.
      await page.addInitScript(`
        navigator.share = ({ text }) => handOver(text);
        navigation.onnavigate = (event) => {
          if (event.destination.url.startsWith(location.origin)) return;
          event.preventDefault();
          handOver(event.destination.url);
        };
      `);
      await page.context().route(/^https:/, (route) => route.abort());
    },
  });
  for (const app of ['Waze', 'Google Maps']) {
    await button(visitor, 'Route').click();
    await button(visitor, app).click();
    await expect(sheet(visitor)).toHaveCount(0);
  }
  await button(visitor, 'WhatsApp').click();
  await button(visitor, 'Share').click();
  await expect
    .poll(() => handed)
    .toEqual([
      'https://waze.com/ul?ll=-23.5648%2C-46.6519&navigate=yes',
      'https://www.google.com/maps/dir/?api=1&destination=-23.5648%2C-46.6519',
      'https://wa.me/5511912345678',
      expect.stringMatching(`Bar do Zé.*/open/venues/${id}$`),
    ]);
});

test('a menu of 500 dishes shows prices and what is sold out, with few rows mounted', async ({
  server,
  openPhone,
}) => {
  const owner = await aPerson(server);
  const { id } = await aVenue(owner);
  const section = await owner.createMenuSection({ id, name: 'Petiscos' });
  const dishes = Array.from({ length: 500 }, (_, order) => ({
    sectionId: section.id,
    order,
    name: `Prato ${order + 1}`,
    priceCents: 1990 + order,
    soldOut: order === 1,
  }));
  await server.db.insertInto('menuItems').values(dishes).execute();
  const visitor = await openPhone({ path: `venues/${id}` });

  await expect(text(visitor, /R\$\s19,90/)).toBeAttached();
  await button(visitor, 'Menu').click();
  await expect(text(visitor, /^Prato 6$/)).toBeInViewport();
  await expect(visitor.getByTestId('dish').filter({ hasText: 'Sold out' })).toHaveText([
    /^Prato 2R/,
  ]);
  await scrollTo(visitor, 'Prato 500');
  expect(await visitor.getByTestId('dish').count()).toBeLessThanOrEqual(40);
});

test('the Reviews tab pages, and the Rewards tab lists what points buy', async ({
  server,
  openPhone,
}) => {
  const [owner, ...authors] = await people(server, 26);
  const { id } = await aVenue(owner);
  await owner.createReward({ id, title: 'Um chope', costPoints: 50 });
  const reviews = authors.map(({ user }, index) => {
    const createdAt = new Date(Date.UTC(2027, 1, index + 1));
    return {
      userId: user.id,
      venueId: id,
      stars: 4,
      comment: `Visita ${index + 1}.`,
      createdAt,
      updatedAt: createdAt,
    };
  });
  await server.db.insertInto('reviews').values(reviews).execute();
  const visitor = await openPhone({ path: `venues/${id}` });

  await expect(text(visitor, '25 reviews')).toBeVisible();
  await tab(visitor, 'Rewards').click();
  await expect(text(visitor, 'Um chope')).toBeVisible();
  await tab(visitor, 'Reviews').click();
  await scrollTo(visitor, 'Visita 1.');
});

test('a favourite is kept in its list, and taking it out can be undone', async ({
  server,
  openPhone,
}) => {
  const [owner, person] = await people(server, 2);
  await aVenue(owner);
  const guest = await openPhone({ as: person, at: PAULISTA });
  await button(guest, /^Bar do Zé/).click();
  await button(guest, 'Save to favourites').click();
  await expect.poll(async () => (await person.listFavourites({})).items).toHaveLength(1);
  await button(guest, 'Back').click();
  await button(guest, 'Favourites').click();

  await button(guest, 'Remove from favourites').click();
  await expect(text(guest, 'No favourites yet')).toBeVisible();
  await button(guest, 'Undo').click();
  await expect(button(guest, /^Bar do Zé/)).toBeVisible();
});

test('a venue that was taken down since the list loaded says so', async ({ server, openPhone }) => {
  const [owner, person] = await people(server, 2);
  const { id } = await aVenue(owner);
  const guest = await openPhone({ as: person, at: PAULISTA });
  await expect(button(guest, /^Bar do Zé/)).toBeVisible();
  await owner.updateVenue({ id, published: false });
  await button(guest, /^Bar do Zé/).click();
  await expect(text(guest, "We couldn't find that")).toBeVisible();
});
