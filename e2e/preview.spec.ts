import { openApp } from './support/app';
import { expect, test } from './support/fixtures';

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the preview panel signs in with a test login', async ({ page }) => {
    await openApp(page);

    await page.getByRole('button', { name: 'Adult with history' }).click();

    await expect(page.getByRole('button', { name: 'Analisar de novo' })).toBeVisible();
  });
});

test('the preview loads the dev entry and not the phone entry', async ({ page }) => {
  await openApp(page);

  const scriptPaths = await page.evaluate(() =>
    [...document.scripts].map((script) => new URL(script.src).pathname),
  );

  expect(scriptPaths).toEqual(['/dev/index.ts.bundle']);
});
