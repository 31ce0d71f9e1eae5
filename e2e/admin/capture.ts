import type { Page } from '@playwright/test';
import { LAPTOP } from '../support/environment';
import { checkAccessibility } from './actions';

const MAX_HEIGHT = 1500;

/** Saves `screenshots/admin/<name>.png` in a window as tall as the page, and runs axe. */
export async function capturePage(page: Page, name: string) {
  await page.waitForLoadState();
  await page.mouse.move(0, 0);
  const pageHeight = await page.evaluate(async () => {
    await document.fonts.ready;
    return document.documentElement.scrollHeight;
  });
  await page.setViewportSize({ ...LAPTOP, height: Math.min(pageHeight, MAX_HEIGHT) });
  await page.screenshot({ path: `screenshots/admin/${name}.png`, animations: 'disabled' });
  await checkAccessibility(page);
  await page.setViewportSize(LAPTOP);
}
