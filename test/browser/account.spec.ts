import { readFile } from 'node:fs/promises';
import { aPerson } from '../support/factories';
import { aHouse } from '../support/reservations';
import { expect, test } from './support/fixtures';
import {
  button,
  codeSentTo,
  field,
  radio,
  sheet,
  stored,
  tab,
  text,
  toggle,
} from './support/steps';

test.beforeEach(({ server }) => server.clock.set('2027-03-05T12:00-03:00'));

const accountsOf = (server, { email }) =>
  server.db.selectFrom('users').select('id').where('authSubject', '=', email).execute();

test('the profile, the e-mail switch, the language and the appearance outlast a restart', async ({
  server,
  openPhone,
}) => {
  const ana = await aPerson(server, 'Ana Souza', 'en');
  const phone = await openPhone({ as: ana, path: 'account' });
  await button(phone, /^Edit profile/).click();
  await field(phone, 'Display name').fill('Aninha');
  await field(phone, 'Full name (optional)').fill('Ana Maria Souza');
  await button(phone, 'Save').click();
  await expect(phone.getByRole('heading', { name: 'Aninha' })).toBeVisible();

  await toggle(phone, 'E-mail updates').click();
  await button(phone, /^Appearance/).click();
  await radio(phone, 'Dark').click();
  await button(phone, /^Language/).click();
  await radio(phone, 'Português').click();
  await expect
    .poll(() => ana.getMe())
    .toMatchObject({
      displayName: 'Aninha',
      fullName: 'Ana Maria Souza',
      mailEnabled: false,
      language: 'pt-BR',
    });
  await expect(sheet(phone)).toHaveCount(0);

  await phone.reload();
  await expect(button(phone, 'Aparência, Escura')).toBeVisible();
  await expect(toggle(phone, 'Avisos por e-mail')).not.toBeChecked();
});

test('an owner goes from Account to the venue side, and back', async ({ server, openPhone }) => {
  const { owner } = await aHouse(server);
  const phone = await openPhone({ as: owner });
  await button(phone, 'Account').click();
  await button(phone, 'Bar do Zé, Manage this venue').click();
  await tab(phone, 'My venue').click();
  await button(phone, 'Account').click();
  await button(phone, /^Switch to guest mode/).click();
  await expect(tab(phone, 'Discover')).toBeVisible();
});

test('the export is a JSON file with my data, and no secret or stranger', async ({
  server,
  openPhone,
}) => {
  const { guest, owner, book } = await aHouse(server);
  await book({ note: 'Aniversário da Ana' });
  await book({ note: 'Recado da Bia' }, await aPerson(server, 'Bia Lima'));
  const phone = await openPhone({ as: guest, path: 'account' });
  const [file] = await Promise.all([
    phone.waitForEvent('download'),
    button(phone, /^Export my data/).click(),
  ]);

  const json = await readFile(await file.path(), 'utf8');
  expect(file.suggestedFilename()).toBe('partiu-my-data.json');
  expect(JSON.parse(json)).toMatchObject({
    user: { authSubject: guest.email },
    reservations: [{ note: 'Aniversário da Ana' }],
  });
  for (const foreign of [guest.token, owner.email, 'Bia']) expect(json).not.toContain(foreign);
});

test('deleting in the app asks first, cancels the table and wipes the phone', async ({
  server,
  openPhone,
}) => {
  const { guest, book, slots } = await aHouse(server, { slotCapacity: 1 });
  await book();
  const phone = await openPhone({ as: guest, path: 'account' });
  await button(phone, 'Delete account').click();
  await expect(text(phone, /Your upcoming reservations are cancelled/)).toBeVisible();
  await button(phone, 'Keep my account').click();
  expect(await slots()).toMatchObject({ '20:00': 'full' });

  await button(phone, 'Delete account').click();
  await button(phone, 'Delete for good').click();
  await expect(text(phone, 'Your account has been deleted.')).toBeVisible();
  await expect(text(phone, 'Your night starts here')).toBeVisible();
  expect(await accountsOf(server, guest)).toEqual([]);
  expect(await slots()).toMatchObject({ '20:00': 'free' });
  for (const trace of [guest.email, guest.token])
    await expect.poll(() => stored(phone)).not.toContain(trace);
});

test('the web page deletes an account without the app, given the right code', async ({
  server,
  page,
}) => {
  const ana = await aPerson(server);
  const earlierMails = server.mailTo(ana.email).length;
  await page.goto(`${server.url}/delete-account?lang=en`);
  await field(page, 'Account e-mail').fill(ana.email);
  await button(page, 'Send me a code').click();
  const code = await codeSentTo(server, ana.email, earlierMails);

  await field(page, 'Code').fill(code === '000000' ? '000001' : '000000');
  await button(page, 'Delete my account for good').click();
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');
  expect(await accountsOf(server, ana)).toHaveLength(1);

  await field(page, 'Code').fill(code);
  await button(page, 'Delete my account for good').click();
  await expect(page.getByRole('status')).toContainText('Your account has been deleted.');
  expect(await accountsOf(server, ana)).toEqual([]);
});

test('signing out everywhere also signs out the other phone', async ({ server, openPhone }) => {
  const ana = await aPerson(server);
  const lost = await openPhone({ as: await server.signIn(ana.email, 'Ana Souza') });
  await expect(tab(lost, 'Discover')).toBeVisible();
  const phone = await openPhone({ as: ana, path: 'account' });
  await button(phone, 'Sign out everywhere').click();
  await button(sheet(phone), 'Sign out everywhere').click();
  await expect(text(phone, 'Your night starts here')).toBeVisible();
  await lost.reload();
  await expect(text(lost, 'Your night starts here')).toBeVisible();
});
