import { aPerson } from '../support/factories';
import { expect, test } from './support/fixtures';
import { button, checkbox, codeSentTo, field, signInByMail, tab, text } from './support/steps';

test('a first sign-in ends on Discover, with the address prompt and no points', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone();
  await button(page, 'Sign in').click();
  await signInByMail(page, server, 'bia@partiu.test');
  await expect(field(page, 'Your name')).toBeVisible();

  // Closing the app is no way round the name and the terms.
  await page.goto('/');
  await field(page, 'Your name').fill('Bia Lima');
  await checkbox(page, /I am 18 or older/).click();
  await button(page, "Let's go").click();

  await expect(text(page, "Add an address to see what's near you")).toBeVisible();
  await expect(button(page, /\b0 points/)).toBeVisible();
  const account = await server.db.selectFrom('users').selectAll().executeTakeFirst();
  expect(account).toMatchObject({
    displayName: 'Bia Lima',
    language: 'en',
    termsAcceptedAt: expect.any(Date),
  });
});

test('a new code can be asked for after the countdown', async ({ server, openPhone }) => {
  const { email } = await aPerson(server);
  const page = await openPhone({ path: 'sign-in', before: (page) => page.clock.install() });
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await expect(text(page, /New code in \d+ s/)).toBeVisible();
  await codeSentTo(server, email);

  await page.clock.fastForward(31_000);
  server.clock.advance(31_000);
  await button(page, 'Send a new code').click();
  await expect(text(page, 'We sent a new code.')).toBeVisible();
  await field(page, '6-digit code').fill(await codeSentTo(server, email, 1));
  await expect(tab(page, 'Discover')).toBeVisible();
});

test('a call that gets no answer times out, and can be tried again', async ({ openPhone }) => {
  const page = await openPhone({ path: 'sign-in' });
  let stalled = true;
  await page.route('**/api/auth/code', (route) => stalled || route.continue());
  await field(page, 'E-mail').fill('bia@partiu.test');
  await button(page, 'Send code').click();
  await expect(text(page, 'That took too long. Try again.')).toBeVisible({ timeout: 40_000 });

  stalled = false;
  await button(page, 'Try again').click();
  await expect(text(page, 'We sent it to bia@partiu.test')).toBeVisible();
});

test('looking around first is remembered', async ({ openPhone }) => {
  const page = await openPhone();
  await button(page, 'Look around first').click();
  await expect(tab(page, 'Discover')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => localStorage['persist:preferences']))
    .toContain('"lookingAround":"true"');
  await page.goto('/');
  await expect(tab(page, 'Discover')).toBeVisible();
});

test("the account's language follows the phone's", async ({ server, openPhone }) => {
  const ana = await aPerson(server, 'Ana Souza', 'en');
  const page = await openPhone({ as: ana, language: 'pt-BR' });
  await expect(tab(page, 'Descobrir')).toBeVisible();
  await expect.poll(async () => (await ana.getMe()).language).toBe('pt-BR');
});
