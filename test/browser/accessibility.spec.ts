import { seed } from '../../dev/seed';
import { seriousFaults } from '../scenes/audit';
import { playScenes } from '../scenes/play';
import { EVENING, meetTown } from '../scenes/town';
import { expect, test } from './support/camera';

test('axe finds nothing serious in any scene, light or dark', async ({
  browser,
  server,
  camera,
}) => {
  test.setTimeout(20 * 60_000);
  await seed(server, EVENING);
  const found = [];

  await playScenes(browser, await meetTown(server), { camera }, async ({ name, page, settle }) => {
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await settle();
      for (const fault of await seriousFaults(page))
        found.push(`${name} (${colorScheme}): ${fault}`);
    }
  });

  expect(found).toEqual([]);
});
