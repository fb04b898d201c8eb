import type { Browser } from '@playwright/test';
import { writeContactSheet, type Shot } from './contactSheet';
import { imitateLargeText } from './largeText';
import { playScenes } from './play';
import type { Town } from './town';

const PER_SHEET = 6;

/** A small phone is also a short one. */
const heightAt = (width: number) => Math.round(width * (width < 360 ? 2 : 2.167));

/** Writes contact sheets such as `dark-320-04.png` into the folder. */
export async function photograph(browser: Browser, town: Town, options) {
  const { folder, themes, widths, height, only, language, largeText, camera } = options;
  const shots: (Shot & { variant: string })[] = [];

  const before = largeText ? imitateLargeText : undefined;
  const played = playScenes(
    browser,
    town,
    { only, camera, language, before, width: widths[0] },
    async ({ name, page, settle }) => {
      for (const width of widths) {
        for (const colorScheme of themes) {
          await page.setViewportSize({ width, height: height ?? heightAt(width) });
          await page.emulateMedia({ colorScheme });
          await settle();
          const picture = await page.screenshot({ animations: 'disabled' });
          shots.push({ name, picture, variant: `${colorScheme}-${width}` });
        }
      }
    },
  );

  // A scene that breaks should not cost the pictures of all the others.
  await played.finally(async () => {
    const phoneOf = ({ name }: Shot) => name.split(':')[0];
    shots.sort((a, b) => phoneOf(a).localeCompare(phoneOf(b)));
    for (const variant of new Set(shots.map((shot) => shot.variant))) {
      const left = shots.filter((shot) => shot.variant === variant);
      for (let number = 1; left.length > 0; number++) {
        const file = `${folder}/${variant}-${String(number).padStart(2, '0')}.png`;
        await writeContactSheet(file, left.splice(0, PER_SHEET));
      }
    }
  });
}
