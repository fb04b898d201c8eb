import { aPerson, aVenue, PAULISTA } from '../support/factories';
import { expect, test } from './support/fixtures';
import { button, field, radio, stored, text } from './support/steps';

const home = {
  label: 'Home',
  cep: '01310100',
  street: 'Avenida Paulista',
  number: '1000',
  city: 'São Paulo',
  state: 'SP',
};

test('a CEP fills in the address, which saves and becomes active', async ({
  server,
  openPhone,
}) => {
  const ana = await aPerson(server);
  const page = await openPhone({ as: ana, path: 'addresses' });
  await expect(text(page, 'No addresses yet')).toBeVisible();
  await button(page, 'Add an address').click();

  await field(page, 'CEP').pressSequentially('01310100');
  await expect(field(page, 'CEP')).toHaveValue('01310-100');
  await expect(field(page, 'Street')).toHaveValue('Avenida Paulista');
  await expect(field(page, 'City')).toHaveValue('São Paulo');
  await expect(field(page, 'Number')).toBeFocused();
  await page.keyboard.type('1000');
  await field(page, 'Label').fill('Home');
  await button(page, 'Save address').click();

  await expect(radio(page, /^Home, Avenida Paulista, 1000/)).toBeChecked();
  expect((await ana.getMe()).activeAddress).toMatchObject(home);
});

test('an unknown CEP leads to the manual form, and a city centre must be accepted', async ({
  server,
  openPhone,
}) => {
  const ana = await aPerson(server);
  const page = await openPhone({ as: ana, path: 'addresses' });
  await button(page, 'Add an address').click();
  await field(page, 'CEP').fill('87360-000');
  await expect(text(page, "We couldn't find that CEP")).toBeVisible();
  await field(page, 'Street').fill('Rua Um');
  await field(page, 'City').fill('goioe');
  await button(page, 'Goioerê, PR').click();
  await expect(text(page, 'We only know the city.')).toBeVisible();
  await button(page, 'Save address').click();
  await button(page, 'Not now').click();

  await expect(radio(page, /^Home, Rua Um/)).not.toBeChecked();
  expect((await ana.getMe()).activeAddressId).toBeNull();
  await radio(page, /^Home, Rua Um/).click();
  await button(page, 'Use the centre').click();
  await expect(radio(page, /^Home, Rua Um/)).toBeChecked();
});

test('an address off the map says why it is not active, until "I\'m here now"', async ({
  server,
  openPhone,
}) => {
  const ana = await aPerson(server);
  const page = await openPhone({ as: ana, path: 'addresses', at: { lat: -21.1, lng: -44.2 } });
  await button(page, 'Add an address').click();
  await field(page, 'Street').fill('Estrada Velha');
  await field(page, 'City').fill('Bichinho');
  await field(page, 'State').fill('mg');
  await button(page, 'Save address').click();
  await expect(text(page, "Not on the map, so it can't be active")).toBeVisible();

  await button(page, 'Edit Home').click();
  await button(page, "I'm here now").click();
  await expect(text(page, 'Position marked')).toBeVisible();
  await button(page, 'Save address').click();
  await expect(radio(page, /^Home, Estrada/)).toBeChecked();
  expect((await ana.getMe()).activeAddress).toMatchObject({
    lat: -21.1,
    state: 'MG',
    precision: 'device',
  });
});

test('a failed lookup keeps what was typed and can be tried again', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone({ as: await aPerson(server), path: 'addresses/edit' });
  await page.route('**/addresses/lookup', (route) =>
    route.fulfill({ status: 500, json: { code: 'INTERNAL', message: '' } }),
  );
  await field(page, 'Number').fill('42');
  await field(page, 'CEP').fill('22431050');
  await expect(text(page, "We couldn't look up the CEP")).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(field(page, 'Street')).toHaveValue('Rua Dias Ferreira');
  await expect(field(page, 'Number')).toHaveValue('42');
});

test('deleting asks first', async ({ server, openPhone }) => {
  const ana = await aPerson(server);
  await ana.createAddress(home);
  const page = await openPhone({ as: ana, path: 'addresses' });
  await button(page, 'Delete Home').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No addresses yet')).toBeVisible();
});

test('with no account, a typed CEP shows what is near, also after a restart offline', async ({
  server,
  openPhone,
}) => {
  const venue = await aVenue(await aPerson(server));
  const page = await openPhone();
  await button(page, /look around/i).click();
  await expect(text(page, "Add an address to see what's near you")).toBeVisible();
  await button(page, 'Add an address').click();
  await field(page, 'CEP').fill('01310100');
  await expect(text(page, venue.name)).toBeVisible();

  await expect.poll(() => stored(page)).toContain(venue.id);
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(button(page, 'Near: Avenida Paulista')).toBeVisible();
  await expect(text(page, venue.name)).toBeVisible();
});

test("the selector switches between an address and the phone's position", async ({
  server,
  openPhone,
}) => {
  const venue = await aVenue(await aPerson(server));
  const ana = await aPerson(server);
  await ana.createAddress({
    label: 'Hotel',
    street: 'Rua Dias Ferreira',
    city: 'Rio de Janeiro',
    state: 'RJ',
  });
  const page = await openPhone({ as: ana, at: PAULISTA });
  await button(page, 'Near: Hotel').click();
  await radio(page, 'Use my location').click();
  await expect(text(page, venue.name)).toBeVisible();

  await button(page, 'Near: My location').click();
  await radio(page, /^Hotel/).click();
  await expect(button(page, 'Near: Hotel')).toBeVisible();
  await expect(text(page, venue.name)).toBeHidden();
});
