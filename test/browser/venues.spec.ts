import sharp from 'sharp';
import { aPerson, aVenue, PAULISTA } from '../support/factories';
import { expect, test } from './support/fixtures';
import { button, checkbox, field, pick, radio, sheet, tab, text } from './support/steps';

const FRIDAY_EVENING = new Date('2027-03-05T18:00-03:00');
const SATURDAY = '2027-03-06';

async function choosePhotos(page, buttonName, colours) {
  const files = colours.map(async (background) => ({
    name: `${background}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await sharp({ create: { width: 400, height: 300, channels: 3, background } })
      .jpeg()
      .toBuffer(),
  }));
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles(await Promise.all(files));
}

test('an owner sets up a bar from nothing and publishes it', async ({ server, openPhone }) => {
  const page = await openPhone({ as: await aPerson(server), path: 'new-venue', at: PAULISTA });
  await field(page, 'Venue name').fill('Boteco da Esquina');
  await radio(page, /^Bar$/).click();
  await button(page, 'Continue').click();
  await field(page, 'CEP').fill('01310-100');
  await expect(field(page, 'Street')).toHaveValue('Avenida Paulista');
  await field(page, 'Number').fill('1000');
  await button(page, 'Back').click();
  await expect(field(page, 'Venue name')).toHaveValue('Boteco da Esquina');
  await button(page, 'Continue').click();
  await button(page, 'Create venue').click();

  await button(page, 'Add a cover photo').click();
  await choosePhotos(page, 'Add photos', ['red', 'lime', 'blue']);
  await button(page, 'Make photo 3 the cover').click();
  await button(page, 'Remove photo 2').click();
  await button(page, 'Save').click();

  await button(page, 'Say when you open').click();
  await button(page, 'Friday').click();
  await button(page, /^Closes/).click();
  await pick(page, '02:00');
  await checkbox(page, 'Saturday').click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();

  await expect(text(page, '2 of 4 steps')).toBeVisible();
  expect((await server.nobody.searchVenues(PAULISTA)).items).toEqual([]);
  await button(page, 'Publish').click();
  await button(sheet(page), "I'm here now").click();
  await button(sheet(page), 'Publish').click();
  await expect(text(page, /^Published$/)).toBeVisible();

  const [{ id }] = (await server.nobody.searchVenues(PAULISTA)).items;
  const venue = await server.nobody.getVenue({ id });
  const night = [{ opens: '18:00', closes: '02:00' }];
  expect(venue).toMatchObject({ ...PAULISTA, precision: 'device', number: '1000' });
  expect(venue.hours).toEqual({ fri: night, sat: night });
  expect(venue.photos).toHaveLength(2);
  const cover = await sharp(await (await fetch(venue.photos[0])).arrayBuffer()).stats();
  expect(cover.dominant.b).toBeGreaterThan(200);
});

test('an owner writes, orders and prunes the menu', async ({ server, openPhone }) => {
  const owner = await aPerson(server);
  const { id } = await aVenue(owner);
  await owner.createMenuSection({ id, name: 'Drinks' });
  const menu = () => expect.poll(async () => (await server.nobody.getMenu({ id })).items);
  const page = await openPhone({ as: owner, path: 'manage/menu' });

  await button(page, 'New section').click();
  await button(page, 'Snacks').click();
  await button(page, 'Save').click();

  await button(page, 'New item: Snacks').click();
  await field(page, 'Name').fill('Coxinha');
  await field(page, 'Price').fill('8.500');
  await button(page, 'Save').click();
  await expect(text(page, /Thousands or cents/)).toBeVisible();
  await field(page, 'Price').fill('8,50');
  await choosePhotos(page, 'Add a photo', ['orange']);
  await expect(button(page, 'Change photo')).toBeVisible();
  await button(page, 'Save').click();

  await button(page, 'New item: Snacks').click();
  await field(page, 'Name').fill('Pastel');
  await field(page, 'Price').fill('R$ 12');
  await button(page, 'Save').click();

  await checkbox(page, 'Sold out: Pastel').click();
  await menu().toMatchObject([{}, { items: [{ soldOut: false }, { soldOut: true }] }]);
  await button(page, 'Reorder').click();
  await button(page, 'Move Pastel up').click();
  await tab(page, 'Sections').click();
  await button(page, 'Move Drinks down').click();
  await button(page, 'Done').click();
  await menu().toMatchObject([
    {
      items: [
        { name: 'Pastel', priceCents: 1200 },
        { name: 'Coxinha', priceCents: 850, photo: expect.any(String) },
      ],
    },
    { name: 'Drinks' },
  ]);

  await button(page, /^Pastel/).click();
  await field(page, 'Name').fill('Never mind');
  await button(page, 'Delete item').click();
  await button(sheet(page), 'Delete').click();
  await button(page, 'Edit section: Drinks').click();
  await button(page, 'Delete section').click();
  await button(sheet(page), 'Delete').click();
  await menu().toMatchObject([{ name: 'Snacks', items: [{ name: 'Coxinha' }] }]);
});

test('an owner is told what guests keep', async ({ server, openPhone }) => {
  server.clock.set(FRIDAY_EVENING);
  const [owner, guest] = [await aPerson(server), await aPerson(server)];
  const { id } = await aVenue(owner, { slots: ['22:00', '23:00'] });
  const table = await guest.createReservation({
    venueId: id,
    date: SATURDAY,
    slot: '23:00',
    partySize: 2,
  });
  const page = await openPhone({ as: owner, path: 'manage/venue' });

  await button(page, /^Tables/).click();
  await checkbox(page, '23:00').click();
  await button(page, /^Last/).click();
  await pick(page, '00:30');
  await radio(page, '30 min').click();
  await button(page, 'Increase: New tables per slot').click();
  await expect(text(page, 'Up to 15 reservations a day')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, /This affects 1 reservation/)).toBeVisible();

  await button(page, /^Closed dates/).click();
  await button(page, 'Close a date').click();
  await pick(page, SATURDAY);
  await button(page, 'Save').click();

  await button(page, 'Unpublish').click();
  await expect(sheet(page)).toContainText('Guests keep what they hold: 1 reservation.');
  await button(sheet(page), 'Unpublish').click();
  await expect(text(page, 'Not published')).toBeVisible();

  expect(await owner.getVenue({ id })).toMatchObject({
    slots: ['22:00', '22:30', '23:30', '00:00', '00:30'],
    closedDates: [SATURDAY],
  });
  expect((await guest.getReservation({ id: table.id })).status).toBe('pending');
});

test('an owner of two venues edits the one switched to', async ({ server, openPhone }) => {
  const owner = await aPerson(server);
  await aVenue(owner);
  const { id } = await aVenue(owner, { name: 'Pizzaria' });
  const page = await openPhone({ as: owner, path: 'manage/venue' });

  await button(page, 'Switch').click();
  await radio(page, /^Pizzaria/).click();
  await button(page, /^Profile/).click();
  await field(page, 'Venue name').fill('Forno do Zé');
  await button(page, 'Save').click();
  await button(page, /^Address/).click();
  await radio(page, /^Amazon time/).click();
  await button(page, 'Save').click();

  await expect(text(page, 'Forno do Zé')).toBeVisible();
  expect(await owner.getVenue({ id })).toMatchObject({
    name: 'Forno do Zé',
    timeZone: 'America/Manaus',
    ...PAULISTA,
  });
});

test('a host is invited, sets the crowd and leaves; another is removed', async ({
  server,
  openPhone,
}) => {
  const [owner, host] = [await aPerson(server), await aPerson(server)];
  const { id } = await aVenue(owner);
  await owner.inviteStaff({ id, email: 'caio@partiu.test', name: 'Caio' });

  const ownerPage = await openPhone({ as: owner, path: 'manage/staff' });
  await field(ownerPage, 'E-mail').fill(host.email);
  await field(ownerPage, 'Name (optional)').fill('Bia');
  await button(ownerPage, 'Send invitation').click();
  await expect(button(ownerPage, 'Remove Bia')).toBeVisible();
  await expect(field(ownerPage, 'E-mail')).toHaveValue('');
  await button(ownerPage, 'Remove Caio').click();
  await button(sheet(ownerPage), 'Remove').click();

  const page = await openPhone({ as: host, path: `manage/venue?venueId=${id}` });
  await radio(page, /high/i).click();
  await expect(text(page, 'updated 0 min ago')).toBeVisible();
  await expect(button(page, 'Confirm a reward code')).toBeVisible();
  await expect(button(page, /^(Menu|Staff|Unpublish)/)).toHaveCount(0);

  await button(page, 'Leave the staff').click();
  await button(sheet(page), 'Leave the staff').click();
  await expect(tab(page, 'Discover')).toBeVisible();
  expect((await owner.listStaff({ id })).items).toEqual([]);
});
