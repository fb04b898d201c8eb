/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its first parameter */
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { startTestServer, type TestServer } from '../../support/testServer';
import { startFrontServer } from './frontServer';
import { launchPhone, type PhoneOptions } from './phone';

interface Fixtures {
  server: TestServer;
  /** Errors in the pages so far. Any that are left at the end fail the test. */
  faults: string[];
  openPhone: (options?: PhoneOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // A server and database for each test, so that none sees another's venues or clock.
  server: async ({}, use) => {
    const server = await startTestServer();
    await use(server);
    await server.stop();
  },

  faults: async ({}, use) => {
    const faults: string[] = [];
    await use(faults);
    expect(faults, 'errors in the page').toEqual([]);
  },

  openPhone: async ({ browser, server, faults }, use) => {
    const front = await startFrontServer(server.url);
    const phones: BrowserContext[] = [];

    await use(async (options) => {
      const page = await launchPhone({ browser, server, faults, appUrl: front.url }, options);
      phones.push(page.context());
      return page;
    });

    await Promise.all(phones.map((phone) => phone.close()));
    front.close();
  },
});

export { expect };
