import type { Page } from '@playwright/test';
import { callApi, createAnalysis, createUser } from '../support/api';
import { failApi } from '../support/app';
import { captureScreen } from '../support/capture';
import { API_URL, PREVIEW_ORIGIN } from '../support/environment';
import { expect, test } from '../support/fixtures';
import {
  createUserWithRoutine,
  getRoutine,
  openRoutineTab,
  selectPeriod,
} from '../support/routine';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

function getPastDate(dayCount: number) {
  const instant = Date.now() - dayCount * 24 * 60 * 60 * 1000;
  return new Date(instant).toLocaleDateString('en-CA', { timeZone: 'America/Sao_Paulo' });
}

test('routine steps and sheets', async ({ page, t }) => {
  const user = await createUserWithRoutine({ sensitivities: ['fragrance'] });
  const { steps } = await getRoutine(user);
  const loggedAt = new Date().toISOString();
  const items = [2, 3, 4, 6].flatMap((dayCount) =>
    steps.map(({ period, category }) => {
      return { date: getPastDate(dayCount), period, category, done: true, loggedAt };
    }),
  );
  await callApi('POST /steplogs', { user, body: { items } });
  // The API cannot backdate a routine, so the test serves the past week's due steps.
  const days = [1, 2, 3, 4, 5, 6].map((dayCount) => ({ date: getPastDate(dayCount), steps }));
  await page.route(`${API_URL}/steplogs/due-steps?*`, (route) => route.fulfill({ json: { days } }));
  await openRoutineTab(page, t, user);
  const closeSheet = async () => {
    await getButton(page, t('common.close')).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  };

  await selectPeriod(page, t, 'am');
  const checkboxes = page.getByRole('checkbox');
  await checkboxes.first().click();
  await captureScreen(page, 'routine-morning');

  const swapButton = getButton(
    page,
    t('routine.step.swapProduct', { category: t('terms.category.cleanser') }),
  );
  await swapButton.click();
  await expect(page.getByText(t('routine.swap.sharedDescription'))).toBeVisible();
  await captureScreen(page, 'routine-swap');
  await closeSheet();

  for (const checkbox of (await checkboxes.all()).slice(1)) await checkbox.click();
  await page.getByText(t('routine.total.disclaimer')).scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'routine-finished');

  await selectPeriod(page, t, 'pm');
  await captureScreen(page, 'routine-night');
  const strongStep = steps.find((step) => step.strongActive) ?? steps[0];
  await getButton(page, `${strongStep?.product?.name}. `).click();
  await captureScreen(page, 'routine-step-details');
  await closeSheet();

  await failApi(page, 'offline');
  await swapButton.click();
  await expect(page.getByRole('heading', { name: t('common.offlineTitle') })).toBeVisible();
  await captureScreen(page, 'routine-swap-offline');
  await closeSheet();
  await page.getByText(t('common.offlineBanner')).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'routine-offline');
});

test('routine update and reminders', async ({ page, context, t }) => {
  const user = await createUserWithRoutine();
  await createAnalysis(user, 'acne_increased');
  const body = { budget: 'low', city: 'Recife, PE', sensitivities: ['exfoliating_acids'] };
  await callApi('PUT /me/profile', { user, body });
  await openRoutineTab(page, t, user);
  await selectPeriod(page, t, 'am');
  await captureScreen(page, 'routine-updated');

  await getButton(page, t('routine.banner.title')).click();
  await captureScreen(page, 'routine-changes');
  await getButton(page, t('routine.changes.done')).click();

  await getButton(page, t('routine.reminders.title')).click();
  await captureScreen(page, 'routine-reminders-off');
  const morningSwitch = page.getByRole('switch', { name: t('routine.reminders.switch.am') });
  await context.grantPermissions([]);
  await morningSwitch.click();
  await expect(page.getByText(t('routine.reminders.deniedTitle'))).toBeVisible();
  await captureScreen(page, 'routine-reminders-denied');

  await context.grantPermissions(['notifications']);
  await morningSwitch.click();
  await expect(morningSwitch).toBeChecked();
  await captureScreen(page, 'routine-reminders-on');
  await getButton(page, `${t('routine.reminders.switch.am')}: `).click();
  await captureScreen(page, 'routine-reminder-time');
});

test('routine loading, error and empty states', async ({ page, t }) => {
  const user = await createUser();
  const endError = await failApi(page, 'error', '/routine');
  await openRoutineTab(page, t, user);
  const retryButton = getButton(page, t('common.retry'));
  await expect(retryButton).toBeVisible();
  await captureScreen(page, 'routine-error');
  await endError();

  const endPending = await failApi(page, 'pending', '/routine');
  await retryButton.click();
  await captureScreen(page, 'routine-loading');
  await endPending();

  await expect(page.getByText(t('routine.empty.noAnalysisMessage'))).toBeVisible();
  await captureScreen(page, 'routine-empty');

  await createAnalysis(user);
  await page.goto(`${PREVIEW_ORIGIN}/preview.css`);
  await page.evaluate(() => localStorage.removeItem('query-cache'));
  await openRoutineTab(page, t, user);
  await expect(page.getByText(t('routine.empty.noRoutineMessage'))).toBeVisible();
  await captureScreen(page, 'routine-not-built');

  // The sample catalogue fills every step, so the test removes products from the response.
  await page.route(`${API_URL}/routine/build`, async (route) => {
    const routine = await (await route.fetch()).json();
    for (const step of routine.steps.filter(({ order }: { order: number }) => order === 1)) {
      Object.assign(step, { product: null, reasons: [{ code: 'none_within_budget' }] });
    }
    await route.fulfill({ json: routine });
  });
  await getButton(page, t('routine.empty.build')).click();
  await selectPeriod(page, t, 'am');
  await captureScreen(page, 'routine-partial');
});
