import { createRequire } from 'node:module';
import { expect, type Browser, type Page, type Request } from '@playwright/test';
import pMap from 'p-map';
import { qrSaying, type Camera } from '../browser/support/camera';
import { startFrontServer } from '../browser/support/frontServer';
import { launchPhone, type PhoneOptions } from '../browser/support/phone';
import { qrOf } from '../support/factories';
import { catalogue, type Phone, type Step } from './catalogue';
import type { Town } from './town';

// The app is not a package of ES modules, and Playwright cannot import its names.
const { i18n } = createRequire(import.meta.url)('../../app/src/i18n/index.ts');

export interface Shown {
  name: string;
  page: Page;
  /** Waits until nothing loads or moves, for use after a change of theme or size. */
  settle(): Promise<void>;
}

const PATIENCE_MS = 60_000;

const isContent = ({ pathname }: URL) => /^\/api\/(?!health$|me$)/.test(pathname);

const networks = {
  stalled: (page: Page) => page.route(isContent, () => {}),
  failing: (page: Page) =>
    page.route(isContent, (route) => route.fulfill({ status: 500, json: { code: 'INTERNAL' } })),
};

/** Whether the page changes within a few frames. Counting frames holds on a slow machine too. */
const STIRS = `new Promise((resolve) => {
  let frames = 6;
  const watch = new MutationObserver(() => resolve(true));
  watch.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class', 'aria-hidden'] });
  const places = () => [...document.querySelectorAll('[role=heading]')].map((h) => h.getBoundingClientRect().top).join();
  const before = places();
  const tick = () => {
    if (frames--) return requestAnimationFrame(tick);
    watch.disconnect();
    resolve(places() !== before);
  };
  tick();
})`;

/** Nothing that a scene waits for takes a second, and whatever ends a celebration takes longer. */
const DROP_LONG_TIMERS = `(() => {
  const start = setTimeout;
  window.setTimeout = (run, ms, ...rest) => start(ms > 1000 ? () => {} : run, ms, ...rest);
})()`;

function watchStillness(page: Page, { network }: Phone) {
  const waiting = new Set<Request>();
  // The app never reads the body of /health, so that request does not finish.
  const willFinish = (request: Request) =>
    network !== 'stalled' && !request.url().endsWith('/health');
  page.on('request', (request) => willFinish(request) && waiting.add(request));
  page.on('requestfinished', (request) => waiting.delete(request));
  page.on('requestfailed', (request) => waiting.delete(request));
  const loading = () => [...waiting].map((request) => request.url());
  const goingOn = async () => [
    ...loading(),
    ...((await page.evaluate(STIRS)) ? ['drawing'] : loading()),
  ];
  return () => expect.poll(goingOn, { intervals: [20], timeout: PATIENCE_MS }).toEqual([]);
}

function press(page: Page, label: string | RegExp, language: string) {
  const name =
    typeof label === 'string' ? new RegExp(`^${i18n.getFixedT(language)(label)}`) : label;
  const control = page.getByRole('button', { name }).or(page.getByRole('tab', { name }));
  return control.first().tap();
}

/** The navigator follows the browser's history, so a link opens without the cost of a reload. */
const follow = (page: Page, path: string) =>
  page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/${path}`);

interface Options extends PhoneOptions {
  camera: Camera;
  only?: RegExp;
}

/** Brings up each scene in turn, on one page for each phone of the catalogue. */
export async function playScenes(
  browser: Browser,
  { server, people, doors, ids }: Town,
  { camera, only = /./, language = 'pt-BR', ...options }: Options,
  onScene: (scene: Shown) => Promise<void>,
) {
  const front = await startFrontServer(server.url);
  const faults: string[] = [];

  async function take(page: Page, step: Step) {
    if (typeof step === 'string' || step instanceof RegExp) return press(page, step, language);
    await camera.pointAt(await qrSaying(await qrOf(doors[step.scan])));
    await page.getByText(i18n.getFixedT(language)(step.until)).waitFor();
    await camera.pointAway();
  }

  async function playOn([phoneName, phone]: [string, Phone]) {
    const scenes = Object.entries(phone.scenes)
      .map(([name, scene]) => ({ name: `${phoneName}: ${name}`, scene }))
      .filter(({ name }) => only.test(name));
    if (scenes.length === 0) return;

    let settle: Shown['settle'];
    const page = await launchPhone(
      { browser, server, faults, appUrl: front.url },
      {
        ...options,
        language,
        as: people[phone.heldBy],
        path: 'welcome',
        permissions: phone.permissions,
        async before(page) {
          page.setDefaultTimeout(PATIENCE_MS);
          settle = watchStillness(page, phone);
          await networks[phone.network]?.(page);
          await options.before?.(page);
        },
      },
    );
    const welcome = page.getByText(i18n.getFixedT(language)('auth.welcome.title'));
    await welcome.waitFor();
    await settle();
    if (phone.network === 'lost') await page.route('**/api/**', (route) => route.abort());
    if (phone.lingers) await page.evaluate(DROP_LONG_TIMERS);

    for (const { name, scene } of scenes) {
      const [link, ...steps] = [scene].flat() as [string, ...Step[]];
      // Passing through Welcome drops the last scene's screens, with their state and scrolling.
      await follow(page, 'welcome');
      await welcome.waitFor();
      // The empty link means "wherever the app starts", so Discover is reached by its tab.
      await follow(page, link.replace(/:([a-z]\w+)/g, (_, id) => ids[id]) || 'check-in');
      if (link !== 'welcome') await welcome.waitFor({ state: 'detached' });
      for (const step of link ? steps : ['common.tabs.Discover', ...steps]) {
        await settle();
        await take(page, step).catch(({ message }) => faults.push(`${name}: ${message}`));
      }
      await settle();
      await onScene({ name, page, settle });
      await page.keyboard.press('Escape');
      await page.locator('[aria-modal]').waitFor({ state: 'detached' });
    }
    await page.context().close();
  }

  await pMap(Object.entries(catalogue), playOn, { concurrency: 2, stopOnError: false }).finally(
    front.close,
  );
  expect(faults, 'errors in the page').toEqual([]);
}
