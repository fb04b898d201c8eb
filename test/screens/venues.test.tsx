import { screen, waitFor } from '@testing-library/react-native';
import { rangeOf, slotsIn } from '@partiu/app/src/components/venues/slotRange';
import { aPerson, aVenue } from '../support/factories';
import { openApp } from './support/phone';
import { useStandInServer } from './support/standInServer';
import { fill, press, see } from './support/steps';

const server = useStandInServer();

async function aVenueWithADish() {
  const owner = await aPerson(server);
  const { id } = await aVenue(owner);
  const section = await owner.createMenuSection({ id, name: 'Petiscos' });
  const dish = await owner.createMenuItem({ id: section.id, name: 'Coxinha', priceCents: 850 });
  const savedDish = async () => (await owner.getMenu({ id })).items[0].items[0];
  return { owner, id, dish, savedDish };
}

test('a price that could mean two things is asked again', async () => {
  const { owner, dish, savedDish } = await aVenueWithADish();
  await openApp(server, { as: owner, path: `manage/menu/item?id=${dish.id}` });
  await fill('Price', '1.234');
  await press('Save');
  await see(/Thousands or cents/);

  await fill('Price', '1.234,50');
  await press('Save');
  await waitFor(async () => expect((await savedDish()).priceCents).toBe(123450));
});

test("only a menu's first section leads on to its first dish", async () => {
  const owner = await aPerson(server);
  const { id } = await aVenue(owner);
  await openApp(server, { as: owner, path: 'manage/menu' });
  async function addSection(name) {
    await press('New section');
    await fill('Section name', name);
    await press('Save');
  }

  await addSection('Petiscos');
  await fill('Name', 'Coxinha');
  await fill('Price', '8,50');
  await press('Save');
  await addSection('Bebidas');
  await screen.findByRole('button', { name: 'New item: Bebidas' });
  expect((await owner.getMenu({ id })).items).toMatchObject([
    { name: 'Petiscos', items: [{ name: 'Coxinha', priceCents: 850 }] },
    { name: 'Bebidas', items: [] },
  ]);
});

test('a dish is not left looking sold out when that was not saved', async () => {
  const { owner } = await aVenueWithADish();
  await openApp(server, { as: owner, path: 'manage/menu' });
  await see('Coxinha');

  await server.setDown(true);
  await press('Sold out: Coxinha', 'checkbox');
  await see(/^No connection/);
  expect(screen.getByRole('checkbox', { name: 'Sold out: Coxinha' })).not.toBeChecked();
  await server.setDown(false);
});

test('a venue whose door is marked is published in one tap', async () => {
  const owner = await aPerson(server);
  const { id } = await aVenue(owner, { published: false });
  await openApp(server, { as: owner, path: 'manage/venue' });
  await press('Publish');
  await see('Published');
  expect((await owner.getVenue({ id })).published).toBe(true);
});

test.each(['manage/tables', 'manage/events/edit', 'manage/rewards/edit'])(
  "a host who follows a link to %s is told that it is the owner's",
  async (path) => {
    const { owner, id } = await aVenueWithADish();
    const host = await aPerson(server);
    await owner.inviteStaff({ id, email: host.email });
    await openApp(server, { as: host, path });
    await see("Only the venue's owner can change this");
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  },
);

test.each([
  ['23:00', '00:30', 30, ['23:00', '23:30', '00:00', '00:30']],
  ['19:30', '21:30', 60, ['19:30', '20:30', '21:30']],
  ['20:00', '20:00', 60, ['20:00']],
])('slots from %s to %s every %i minutes, and back', (first, last, everyMinutes, slots) => {
  expect(slotsIn({ first, last, everyMinutes })).toEqual(slots);
  expect(rangeOf(slots)).toEqual({ first, last, everyMinutes });
});

test('a range that ends before it starts has no slots', () => {
  expect(slotsIn({ first: '22:00', last: '06:00', everyMinutes: 30 })).toEqual([]);
});
