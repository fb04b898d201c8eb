import type { Browser, Page } from '@playwright/test';
import type { Person } from '../../../dev/server/stage';
import type { TestServer } from '../../support/testServer';

export interface PhoneOptions {
  /** Already signed in as this person. */
  as?: Person;
  path?: string;
  language?: 'en' | 'pt-BR';
  theme?: 'light' | 'dark';
  width?: number;
  height?: number;
  pixelRatio?: number;
  /** Without it, the location permission is denied. */
  at?: { lat: number; lng: number };
  timeZone?: string;
  permissions?: string[];
  motion?: boolean;
  /** Runs before the app loads, for routes and listeners. */
  before?: (page: Page) => unknown;
}

interface Surroundings {
  browser: Browser;
  server: TestServer;
  appUrl: string;
  /** Collects the page's errors. */
  faults: string[];
}

export async function launchPhone(
  { browser, server, appUrl, faults }: Surroundings,
  options: PhoneOptions = {},
) {
  const { as, at, path = '', width = 390, height = 844, permissions = [] } = options;
  const localStorage = as ? [{ name: 'partiu.token', value: as.token }] : [];
  const phone = await browser.newContext({
    baseURL: appUrl,
    viewport: { width, height },
    deviceScaleFactor: options.pixelRatio,
    hasTouch: true,
    locale: options.language ?? 'en',
    colorScheme: options.theme ?? 'light',
    timezoneId: options.timeZone ?? 'America/Sao_Paulo',
    reducedMotion: options.motion ? 'no-preference' : 'reduce',
    geolocation: at && { latitude: at.lat, longitude: at.lng },
    permissions: at ? [...permissions, 'geolocation'] : permissions,
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
  });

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
}
