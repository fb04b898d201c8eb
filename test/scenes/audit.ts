import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** What axe, with all of its rules, calls serious or critical in the page as it is now. */
export async function seriousFaults(page: Page) {
  // Loading axe again for each run would take longer than the run.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // The other mode is for cross-origin frames, and opens a second page each time.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [{ html, failureSummary }] }) => `${id} in ${html} ${failureSummary}`);
}
