/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its first parameter */
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { Person } from '../../../dev/server/stage';
import { startTestServer, type TestServer } from '../../support/testServer';
import { startFrontServer } from './frontServer';

interface PhoneOptions {
  /** Already signed in as this person. */
  as?: Person;
  path?: string;
  language?: 'en' | 'pt-BR';
  theme?: 'light' | 'dark';
  width?: number;
  height?: number;
  /** Without it, the location permission is denied. */
  at?: { lat: number; lng: number };
  timeZone?: string;
  permissions?: string[];
  motion?: boolean;
  /** Runs before the app loads, for routes and listeners. */
  before?: (page: Page) => unknown;
}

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

    await use(async (options = {}) => {
      const { as, at, path = '', width = 390, height = 844, permissions = [] } = options;
      const localStorage = as ? [{ name: 'partiu.token', value: as.token }] : [];
      const phone = await browser.newContext({
        baseURL: front.url,
        viewport: { width, height },
        hasTouch: true,
        locale: options.language ?? 'en',
        colorScheme: options.theme ?? 'light',
        timezoneId: options.timeZone ?? 'America/Sao_Paulo',
        reducedMotion: options.motion ? 'no-preference' : 'reduce',
        geolocation: at && { latitude: at.lat, longitude: at.lng },
        permissions: at ? [...permissions, 'geolocation'] : permissions,
        storageState: { cookies: [], origins: [{ origin: front.url, localStorage }] },
      });
      phones.push(phone);

      const clockWasMoved = Math.abs(server.clock.now().getTime() - Date.now()) > 60_000;
      if (clockWasMoved) await phone.clock.setSystemTime(server.clock.now());

      const page = await phone.newPage();
      page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
      // An error that a boundary catches reaches only the console.
      page.on('console', (line) => {
        if (line.type() === 'error' && /^\w*Error: /.test(line.text())) faults.push(line.text());
      });
      page.on('response', async (response) => {
        if (response.url().includes('.bundle') && response.status() >= 400)
          faults.push(await response.text());
      });

      await options.before?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(phones.map((phone) => phone.close()));
    front.close();
  },
});

export { expect };
