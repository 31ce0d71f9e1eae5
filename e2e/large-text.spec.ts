import type { Locator } from '@playwright/test';
import { createAnalysis, createUser } from './support/api';
import { openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { createUserWithRoutine, selectPeriod } from './support/routine';

const FONT_SCALE = 2;

async function expectAbove(content: Locator, footer: Locator) {
  await expect(async () => {
    const contentBox = await content.boundingBox();
    const footerBox = await footer.boundingBox();
    expect(contentBox.y + contentBox.height).toBeLessThanOrEqual(footerBox.y);
  }).toPass({ timeout: 20_000 });
}

test('the result shows the level of its first concern without scrolling', async ({ page, t }) => {
  const user = await createUser();
  const [{ level, severity }] = (await createAnalysis(user)).concerns;
  await openApp(page, user, FONT_SCALE);

  await page.getByText(t('home.latest.today')).click();

  await expectAbove(
    page.getByText(`${t(`analysis.level.${level}`)} · ${severity}`),
    page.getByText(t('analysis.result.disclaimer')),
  );
});

test('the routine shows three steps without scrolling', async ({ page, t }) => {
  await openApp(page, await createUserWithRoutine(), FONT_SCALE);

  await openTab(page, t('common.tabs.Routine'));
  await selectPeriod(page, t, 'am');

  await expectAbove(
    page.getByRole('checkbox').nth(2),
    page.getByRole('tab', { name: t('common.tabs.Routine') }),
  );
});
