import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import { findTextFaults } from './findTextFaults';

/** The longest entrance animation, which Playwright cannot fast-forward: it runs in JavaScript. */
const ANIMATION_DURATION_MS = 700;

async function findAxeFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // Keyboard scrolling is a browser concern; a phone's screen reader scrolls any scroll view.
    .options({
      resultTypes: ['violations'],
      rules: { 'scrollable-region-focusable': { enabled: false } },
    })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/**
 * Saves `screenshots/<project>/<name>.png`. Fails on a serious axe finding or, with large text, on
 * a text that does not fit.
 */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const { name: projectName, metadata } = test.info().project;
  const directory = projectName.replace('screenshots-', 'screenshots/');
  await page.screenshot({ path: `${directory}/${name}.png` });

  const faults = metadata.fontScale ? await findTextFaults(page) : await findAxeFaults(page);
  expect.soft(faults, `Faults on ${name}`).toEqual([]);
}
