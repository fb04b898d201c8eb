import type { Page } from '@playwright/test';

const SCALE = 2;

/** Grows each text as a phone would: icons stay, and `maxFontSizeMultiplier` holds. */
const GROW = `new MutationObserver(() => {
  const texts = [...document.querySelectorAll(':is([dir], [dir] > span, input, textarea):not([data-grown])')].map((node) => {
    let scale = ${SCALE};
    let fiber = node[Object.keys(node).find((key) => key.startsWith('__reactFiber'))];
    for (let up = 0; fiber && up < 5; up++, fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      scale = Math.min(scale, allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? scale));
    }
    const { fontSize, lineHeight } = getComputedStyle(node);
    return { node, size: parseFloat(fontSize) * scale, height: parseFloat(lineHeight) * scale };
  });
  for (const { node, size, height } of texts) {
    node.dataset.grown = '';
    node.style.fontSize = size + 'px';
    if (height) node.style.lineHeight = height + 'px';
  }
}).observe(document, { subtree: true, childList: true })`;

/** A browser has no text size setting, and always tells the app that the scale is 1. */
export async function imitateLargeText(page: Page) {
  await page.addInitScript(GROW);
  await page.route(/\.(js|bundle)(\?|$)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale: 1,', `fontScale: ${SCALE},`);
    await route.fulfill({ response, body });
  });
}
