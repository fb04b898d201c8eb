import { expect, type Locator, type Page } from '@playwright/test';
import type { TestServer } from '../../support/testServer';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const field = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('textbox', { name, exact: true });

export const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });

export const checkbox = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name });

export const toggle = (page: Page, name: string | RegExp) => page.getByRole('switch', { name });

export const sheet = (page: Page) => page.getByRole('dialog');

export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

/** Screens further down the stack and other tabs stay in the page; this looks only at the one in front. */
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

/** Fills the date or time picker that is open, with `YYYY-MM-DD` or `HH:mm`. */
export async function pick(page: Page, value: string) {
  const input = page.locator('input[type=date], input[type=time]');
  await input.fill(value);
  await button(page, /^(Done|Pronto)$/)
    .last()
    .click();
  await expect(input).toBeHidden();
}

/** Opens the picker of a date or time field, and fills it. */
export async function pickIn(page: Page, label: string, value: string) {
  await button(page, new RegExp(`^${label}: `)).click();
  await pick(page, value);
}

/** All that the app keeps on the phone, as one text. */
export const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

export async function codeSentTo(server: TestServer, email: string, earlierMails = 0) {
  await expect.poll(() => server.mailTo(email).length).toBeGreaterThan(earlierMails);
  return /\b\d{6}\b/.exec(server.mailTo(email).at(-1).text)[0];
}

/** From the e-mail screen to just past the code. */
export async function signInByMail(page: Page, server: TestServer, email: string) {
  const earlierMails = server.mailTo(email).length;
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await field(page, '6-digit code').fill(await codeSentTo(server, email, earlierMails));
}
