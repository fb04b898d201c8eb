import { DAY_MS, MINUTE_MS } from '@partiu/contract';
import { expect, test } from 'vitest';
import { anEmail, aPerson } from '../../support/factories';
import { outcome, tally } from '../../support/outcomes';
import { deliveredTo, useServer } from '../../support/useServer';

const server = useServer();

async function codeFor(email) {
  await server.nobody.requestSignInCode({ email });
  return (await deliveredTo(server, email.trim().toLowerCase())).at(-1).text.match(/\b\d{6}\b/)[0];
}
const otherThan = (code) => (code === '000000' ? '111111' : '000000');
const attempt = (email, code) => outcome(server.nobody.signIn({ email, code }));

test('a mailed code creates an account with no points and no name', async () => {
  const email = anEmail();
  const { token, user } = await server.nobody.signIn({ email, code: await codeFor(email) });
  expect(user).toMatchObject({
    displayName: '',
    points: 0,
    activeAddressId: null,
    termsAcceptedAt: null,
    venues: [],
  });
  expect(
    await server.nobody.via({ headers: { authorization: `Bearer ${token}` } }).getMe(),
  ).toEqual(user);
});

test('an address matches whatever its case and spaces, and keeps its name', async () => {
  const ana = await aPerson(server, 'Ana Souza');
  const email = ` ${ana.email.toUpperCase()} `;
  const { user } = await server.nobody.signIn({
    email,
    code: await codeFor(email),
    displayName: 'Outra',
  });
  expect(user).toMatchObject({ id: ana.user.id, displayName: 'Ana Souza' });
});

test('the reply is the same with or without an account', async () => {
  const { email } = await aPerson(server);
  expect(await server.nobody.requestSignInCode({ email })).toEqual(
    await server.nobody.requestSignInCode({ email: anEmail() }),
  );
});

test('a code works once, even when sent many times at once', async () => {
  const email = anEmail();
  const code = await codeFor(email);
  const attempts = Array.from({ length: 8 }, () => server.nobody.signIn({ email, code }));
  expect(await tally(attempts)).toEqual({ ok: 1, WRONG_SIGN_IN_CODE: 7 });
});

test.each([
  [10 * MINUTE_MS - 1, 'ok'],
  [10 * MINUTE_MS, 'WRONG_SIGN_IN_CODE'],
])('a code %i ms old gives %s', async (age, expected) => {
  const email = anEmail();
  const code = await codeFor(email);
  server.clock.advance(age);
  expect(await attempt(email, code)).toBe(expected);
});

test.each([
  [4, 'ok'],
  [5, 'WRONG_SIGN_IN_CODE'],
])('the right code after %i wrong ones gives %s', async (tries, expected) => {
  const email = anEmail();
  const code = await codeFor(email);
  await Promise.all(Array.from({ length: tries }, () => attempt(email, otherThan(code))));
  expect(await attempt(email, code)).toBe(expected);
});

test('new codes buy 20 guesses a day in all', async () => {
  const email = anEmail();
  for (let round = 0; round < 4; round++) {
    const code = await codeFor(email);
    for (let guess = 0; guess < 5; guess++) await attempt(email, otherThan(code));
    server.clock.advance(11 * MINUTE_MS);
  }
  expect(await outcome(server.nobody.requestSignInCode({ email }))).toBe('RATE_LIMITED');
  server.clock.advance(DAY_MS);
  expect(await attempt(email, await codeFor(email))).toBe('ok');
});

test('signing out ends one session, and signing out everywhere ends all', async () => {
  const phone = await aPerson(server);
  const [tablet, laptop] = await Promise.all([1, 2].map(() => server.signIn(phone.email, 'Ana')));
  await phone.signOut();
  expect([await outcome(phone.getMe()), await outcome(tablet.getMe())]).toEqual([
    'UNAUTHENTICATED',
    'ok',
  ]);
  await tablet.signOutEverywhere();
  expect(await outcome(laptop.getMe())).toBe('UNAUTHENTICATED');
});
