import { mkdir, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { seed } from '../../dev/seed';
import { createCamera } from '../browser/support/camera';
import exportApp from '../browser/support/exportApp';
import config from '../playwright.config';
import { startTestServer } from '../support/testServer';
import { photograph } from './photograph';
import { EVENING, meetTown } from './town';

// For example: npm run screenshots -- --only 'owner: (tonight|qr)' --width 320 --english --large-text
const { values } = parseArgs({
  options: {
    only: { type: 'string', default: '.' },
    theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
    width: { type: 'string', multiple: true, default: ['320', '430'] },
    height: { type: 'string' },
    english: { type: 'boolean' },
    'large-text': { type: 'boolean' },
  },
});
const options = {
  folder: fileURLToPath(new URL('../../screenshots', import.meta.url)),
  only: new RegExp(values.only),
  themes: values.theme,
  widths: values.width.map(Number),
  height: values.height && Number(values.height),
  language: values.english ? 'en' : 'pt-BR',
  largeText: values['large-text'],
};

exportApp();
await rm(options.folder, { recursive: true, force: true });
await mkdir(options.folder);

const camera = await createCamera();
const browser = await chromium.launch(camera.fitTo(config.use.launchOptions));
const server = await startTestServer();
try {
  await seed(server, EVENING);
  await photograph(browser, await meetTown(server), { ...options, camera });
  console.log(`The contact sheets are in ${options.folder}`);
} finally {
  await browser.close();
  await camera.remove();
  await server.stop();
}
