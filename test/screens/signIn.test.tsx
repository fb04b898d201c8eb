import { screen, waitFor } from '@testing-library/react-native';
import { aPerson } from '../support/factories';
import { everythingStored } from './support/device';
import { openApp } from './support/phone';
import { useStandInServer } from './support/standInServer';
import { fill, press, see } from './support/steps';

const server = useStandInServer();

async function askForCode(email) {
  await press('Sign in');
  await fill('E-mail', email);
  await press('Send code');
  await see('Enter the code');
  return /^\d{6}$/m.exec((await server.mailTo(email)).at(-1).text)[0];
}

const seeHome = async () =>
  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();

test('a first sign-in asks for a name and the terms, and keeps the token in secure storage only', async () => {
  const { secrets } = await openApp(server);
  await fill('6-digit code', await askForCode('bia@partiu.test'));
  await fill('Your name', 'Bia Lima');
  await press("Let's go");
  await see('Tick this to continue.');
  await press(/I am 18 or older/, 'checkbox');
  await press("Let's go");
  await seeHome();

  await waitFor(async () => expect(await everythingStored()).toContain('Bia Lima'));
  expect(secrets.get('partiu.token')).toEqual(expect.any(String));
  expect(await everythingStored()).not.toContain(secrets.get('partiu.token'));
});

test('a wrong code says so, and the right one still works', async () => {
  const ana = await aPerson(server);
  await openApp(server);
  const code = await askForCode(ana.email);
  await fill('6-digit code', code === '000000' ? '000001' : '000000');
  await see(/That code is wrong or has expired/);
  await fill('6-digit code', code);
  await seeHome();
});

test('with the server down, the e-mail stays typed and can be sent again', async () => {
  await openApp(server);
  await press('Sign in');
  await fill('E-mail', 'bia@');
  await press('Send code');
  await see('Enter a valid e-mail address.');

  await server.setDown(true);
  await fill('E-mail', 'bia@partiu.test');
  await press('Send code');
  await see('No connection. Check your signal and try again.');
  await server.setDown(false);
  await press('Try again');
  await see(/We sent it to bia@partiu.test/);
});

test('a 401 returns to Welcome and leaves nothing of the account on the phone', async () => {
  const ana = await aPerson(server, 'Ana Souza', 'en');
  const { secrets, relaunch } = await openApp(server, { as: ana });
  await waitFor(async () => expect(await everythingStored()).toContain('Ana Souza'));

  await ana.signOutEverywhere();
  await relaunch();
  await see('Your night starts here');
  expect(secrets.size).toBe(0);
  await waitFor(async () => expect(await everythingStored()).not.toContain('Ana Souza'));
});
