import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import which from 'which';

const chromium = ['chromium', 'chromium-browser', 'google-chrome']
  .map((name) => which.sync(name, { nothrow: true }))
  .find((path) => path !== null);
if (!chromium) throw new Error('The browser tests need Chromium on PATH.');

// Chromium draws its address bar's pop-ups for every new context, at a second of CPU each. Naming
// features replaces Playwright's own list, so those that would use the network are repeated here.
const unwanted = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  'MediaRouter',
  'DialMediaRouteProvider',
  'OptimizationHints',
  'Translate',
  'HttpsUpgrades',
  'PaintHolding',
];

export default defineConfig({
  testDir: 'browser',
  globalSetup: './browser/support/exportApp.ts',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromium, args: [`--disable-features=${unwanted}`] },
  },
});
