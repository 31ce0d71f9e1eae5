import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

/** The longest entrance animation, which Playwright cannot fast-forward: it runs in JavaScript. */
const ANIMATION_DURATION_MS = 700;

/** Saves `screenshots/<size>-<language>/<name>.png`, and fails on a serious axe finding. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const directory = test.info().project.name.replace('screenshots-', 'screenshots/');
  await page.screenshot({ path: `${directory}/${name}.png` });

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // Keyboard scrolling is a browser concern; a phone's screen reader scrolls any scroll view.
    .options({
      resultTypes: ['violations'],
      rules: { 'scrollable-region-focusable': { enabled: false } },
    })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(findings, `axe findings on ${name}`).toEqual([]);
}
