import type { Page } from '@playwright/test';
import { callApi, createAnalysis, createUser, logInAs } from '../support/api';
import { openApp, openTab } from '../support/app';
import { captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { HOME_QUERY_KEYS, restartOffline, waitUntilCached } from '../support/offline';
import { findClinicAnalysis, selectCalendarDay } from '../support/progress';

const THREE_DAYS_MS = 3 * 24 * 60 * 60 * 1000;

/** The API cannot backdate an analysis, so a long history is served to the page directly. */
function serveLongHistory(
  page: Page,
  template: { severities: object; ranges: object },
  analysisCount: number,
) {
  const getAcne = (index: number) =>
    Math.round(30 + index / 5 + 8 * Math.sin(index / 9) + 3 * Math.sin(index * 1.7));
  const items = Array.from({ length: analysisCount }, (_, index) => ({
    ...template,
    id: `analysis-${index}`,
    createdAt: new Date(Date.now() - index * THREE_DAYS_MS).toISOString(),
    modelVersion: index < analysisCount / 2 ? 'fake' : 'earlier',
    severities: { ...template.severities, acne: getAcne(index) },
    ranges: { ...template.ranges, acne: { low: getAcne(index) - 6, high: getAcne(index) + 6 } },
  }));
  return page.route(`${API_URL}/analysis?*`, (route) =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
}

test('progress with three months of history', async ({ page, t }) => {
  await openApp(page, await logInAs('adultWithHistory'));
  await openTab(page, t('common.tabs.Progress'));
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'progress');

  await page.getByRole('slider').click({ position: { x: 120, y: 60 } });
  await captureScreen(page, 'progress-point');

  await page.getByText(t('progress.timeline.first'), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-timeline');

  await page.getByRole('button', { name: t('progress.timeline.edit') }).click();
  const deleteButton = page.getByRole('button', {
    name: t('progress.deletion.open', { date: '' }),
  });
  await deleteButton.nth(3).scrollIntoViewIfNeeded();
  await captureScreen(page, 'progress-edit');
  await deleteButton.nth(1).click();
  await captureScreen(page, 'progress-delete');

  await waitUntilCached(page, HOME_QUERY_KEYS);
  await restartOffline(page);
  await openTab(page, t('common.tabs.Progress'));
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'progress-offline');
});

test('comparison', async ({ page, t }) => {
  const user = await logInAs('adultWithHistory');
  await openApp(page, user);
  await openTab(page, t('common.tabs.Progress'));
  await page.getByRole('button', { name: t('progress.compare.open') }).click();
  await captureScreen(page, 'compare');

  await page.getByRole('tab', { name: t('progress.compare.side.before') }).click();
  await captureScreen(page, 'compare-before');

  await page
    .getByText(/^\d+%$/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'compare-adherence');

  const { items } = await callApi('GET /analysis', { user });
  const earlierButton = page.getByRole('button', { name: `${t('progress.compare.side.before')}:` });
  await earlierButton.click();
  await selectCalendarDay(page, t, items[1].createdAt);
  await captureScreen(page, 'compare-calendar');

  await page.getByRole('button', { name: t('common.close') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await earlierButton.click();
  await selectCalendarDay(page, t, findClinicAnalysis(items).createdAt);
  await captureScreen(page, 'compare-clinic');
});

test('progress with 0, 1, 2 and 200 analyses', async ({ page, t }) => {
  const user = await createUser();
  const captureProgress = async (name: string, expectedText: string) => {
    await openApp(page, user);
    await openTab(page, t('common.tabs.Progress'));
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, name);
  };

  await captureProgress('progress-empty', t('progress.empty.title'));
  const analysis = await createAnalysis(user, 'uncertain');
  await captureProgress('progress-1-analysis', t('progress.analysisCount', { count: 1 }));
  await createAnalysis(user, 'uncertain');
  await captureProgress(
    'progress-2-analyses',
    t('progress.analysisCount', { count: 2, month: '' }),
  );
  await page.getByRole('button', { name: t('progress.compare.open') }).click();
  await captureScreen(page, 'compare-within-noise');
  await serveLongHistory(page, analysis, 200);
  await captureProgress(
    'progress-200-analyses',
    t('progress.analysisCount', { count: 200, month: '' }),
  );
});
