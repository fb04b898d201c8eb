import { defineConfig } from '@playwright/test';
import which from 'which';

const chromium = ['chromium', 'chromium-browser', 'google-chrome']
  .map((name) => which.sync(name, { nothrow: true }))
  .find((path) => path !== null);
if (!chromium) throw new Error('The browser tests need Chromium on PATH.');

export default defineConfig({
  testDir: 'browser',
  globalSetup: './browser/support/exportApp.ts',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromium },
  },
});
