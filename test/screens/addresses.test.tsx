import { deviceChosen, followDevice, origin, radiusChosen } from '@partiu/app/src/store/origin';
import { signedOut } from '@partiu/app/src/store/session';
import { screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { aPerson, aVenue, PAULISTA } from '../support/factories';
import { everythingStored } from './support/device';
import { openApp } from './support/phone';
import { useStandInServer } from './support/standInServer';
import { fill, press, see, seeFocusOn } from './support/steps';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const server = useStandInServer();

function phoneIs(at, accuracy = 10) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: !!at });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: !!at });
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: at?.lat, longitude: at?.lng, accuracy },
  });
}
beforeEach(() => phoneIs(null));

test('a CEP fills in the form, and the saved address becomes active', async () => {
  const ana = await aPerson(server);
  await openApp(server, { as: ana, path: 'addresses' });
  await press('Add an address');
  await fill('CEP', '0131010');
  await press('Save address');
  await see('A CEP has 8 digits.');

  await fill('CEP', '01.310-100');
  await screen.findByDisplayValue('Avenida Paulista');
  await fill('Number', '1000');
  await press('Work', 'radio');
  await press('Save address');
  await see('Active');
  expect((await ana.getMe()).activeAddress).toMatchObject({
    label: 'Work',
    cep: '01310100',
    number: '1000',
  });
});

test('each failed save leads to the first wrong field on the screen', async () => {
  await openApp(server, { as: await aPerson(server), path: 'addresses/edit' });
  for (const [label, text] of Object.entries({ City: 'Goioerê', State: 'PR', Street: 'Rua Um' })) {
    await press('Save address');
    await seeFocusOn(label);
    await fill(label, text);
  }
});

test('adding an unknown CEP to a saved address loses neither its fields nor its marked spot', async () => {
  const ana = await aPerson(server);
  const saved = await ana.createAddress({
    label: 'Casa',
    street: 'Rua Um',
    city: 'Goioerê',
    state: 'PR',
    lat: -24.17,
    lng: -53.01,
  });
  await openApp(server, { as: ana, path: 'addresses' });
  await press('Edit Casa');
  await fill('CEP', '87360000');
  await see(/couldn't find that CEP/);
  await press('Save address');
  await see('Address saved');
  expect((await ana.getMe()).activeAddress).toEqual({ ...saved, cep: '87360000' });
});

test('"I\'m here now" says why it cannot mark the spot', async () => {
  await openApp(server, { as: await aPerson(server), path: 'addresses/edit' });
  await fill('CEP', '13010000');
  await see('Approximate position');
  await press("I'm here now");
  await see("Partiu isn't allowed to see your location.");
  phoneIs(PAULISTA, 3000);
  await press("I'm here now");
  await see(/signal is too vague/);
  phoneIs(PAULISTA);
  await press("I'm here now");
  await see('Position marked');
});

test('the last position serves after a restart with no signal, and no dialog opens unasked', async () => {
  const venue = await aVenue(await aPerson(server));
  phoneIs(PAULISTA);
  const phone = await openApp(server, { as: await aPerson(server) });
  await see(venue.name);
  await waitFor(async () => expect(await everythingStored()).toContain('-46.652'));
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('No signal'));
  await phone.relaunch();
  await see(venue.name);
  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    mayShowUserSettingsDialog: false,
  });
});

test('jitter does not move the origin, and nothing of it outlives sign-out', () => {
  const after = (...actions) => actions.reduce(origin.reducer, undefined);
  const here = deviceChosen({ lat: -23.56449, lng: -46.6519 });
  const asked = followDevice.pending('id');
  const answered = (lat) =>
    followDevice.fulfilled({ lat, lng: -46.6519, accuracyMetres: 30 }, 'id');

  expect(after(here, asked, answered(-23.5648)).device).toEqual({ lat: -23.564, lng: -46.652 });
  expect(after(here, asked, answered(-23.57)).device).toEqual({ lat: -23.57, lng: -46.652 });
  expect(
    after(here, radiusChosen(50), asked, signedOut({ expired: false }), answered(-23.57)),
  ).toMatchObject({ device: null, prefersDevice: false, radius: 15 });
});
