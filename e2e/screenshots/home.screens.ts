import { createAnalysis, createUser, logInAs } from '../support/api';
import { failApi, openApp, openTab } from '../support/app';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { HOME_QUERY_KEYS, restartOffline, waitUntilCached } from '../support/offline';
import { buildRoutine } from '../support/routine';

test('home with history', async ({ page, t }) => {
  await openApp(page, await logInAs('adultWithHistory'));
  await waitUntilCached(page, HOME_QUERY_KEYS);
  await captureScreen(page, 'home');

  await page.getByRole('checkbox').first().hover();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'home-checklist');

  await restartOffline(page);
  await expect(page.getByText(t('common.offlineBanner'))).toBeVisible();
  await captureScreen(page, 'home-offline');
});

test('home from an empty account to a completed routine', async ({ page, t }) => {
  const user = await createUser();
  await openApp(page, user);
  await expect(page.getByText(t('home.firstAnalysis.title'))).toBeVisible();
  await captureScreen(page, 'home-empty');

  await createAnalysis(user);
  await page.reload();
  await expect(page.getByText(t('home.noRoutine.title'))).toBeVisible();
  await captureScreen(page, 'home-no-routine');

  await buildRoutine(page, t);
  await openTab(page, t('common.tabs.Home'));
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  for (const step of await page.getByRole('checkbox').all()) await step.click();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'home-all-done');
});

for (const [failure, state] of [
  ['pending', 'loading'],
  ['error', 'error'],
  ['offline', 'no-connection'],
] as const) {
  test(`home and progress in their ${state} state`, async ({ page, t }) => {
    await failApi(page, failure, '/analysis');
    await openApp(page, await createUser());
    await expect(page.getByRole('tab', { name: t('common.tabs.Home') })).toBeVisible();
    await captureScreen(page, `home-${state}`);

    await openTab(page, t('common.tabs.Progress'));
    await captureScreen(page, `progress-${state}`);
  });
}
