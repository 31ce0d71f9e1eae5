import type { Page } from '@playwright/test';
import { callApi, createAnalysis, createUser, logInAs } from '../support/api';
import { failApi, pressButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { API_URL, PREVIEW_ORIGIN } from '../support/environment';
import { expect, test } from '../support/fixtures';
import {
  createUserWithRoutine,
  getRoutine,
  openRoutineTab,
  openStepDetails,
  selectPeriod,
} from '../support/routine';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function scrollToEnd(page: Page) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 5000);
}

/** The guided mode ignores taps for a second after each step. */
async function pressGuidedButton(page: Page, name: string) {
  await page.waitForTimeout(1100);
  await pressButton(page, name);
}

test('routine of a user with history', async ({ page, t }) => {
  await openRoutineTab(page, t, await logInAs('adultWithHistory'));
  await selectPeriod(page, t, 'am');
  await captureScreen(page, 'routine-updated');
  await selectPeriod(page, t, 'pm');
  await scrollToEnd(page);
  await captureScreen(page, 'routine-links');

  await getButton(page, t('routine.plan.title')).click();
  await expect(page.getByText(t('routine.plan.expectations'))).toBeVisible();
  await captureScreen(page, 'routine-plan-history');
});

test('routine steps and guided mode', async ({ page, t }) => {
  const user = await createUserWithRoutine({
    budget: 'high',
    sensitivities: ['fragrance'],
    goals: ['spots', 'dark_circles'],
  });
  const { steps } = await getRoutine(user);
  await openRoutineTab(page, t, user);

  await selectPeriod(page, t, 'am');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'routine-morning');
  await pressButton(page, t('routine.guided.continue.am'));
  await captureScreen(page, 'routine-guided-morning');
  while (await getButton(page, t('routine.guided.skip')).isVisible())
    await pressGuidedButton(page, t('routine.guided.done'));
  await captureScreen(page, 'routine-guided-end');
  await pressGuidedButton(page, t('routine.guided.finish'));
  await captureScreen(page, 'routine-finished');

  await selectPeriod(page, t, 'pm');
  await captureScreen(page, 'routine-night');
  await pressButton(page, t('routine.guided.open.pm'));
  await captureScreen(page, 'routine-guided-night');
  await pressButton(page, t('common.close'));

  const { product } = steps.findLast(
    (step) => step.period === 'pm' && step.category !== 'eye' && step.active,
  );
  await openStepDetails(page, t, product.name);
  await captureScreen(page, 'routine-step-details');
  await pressButton(page, t('routine.step.swap'));
  await expect(page.getByText(/\d+ op/)).toBeVisible();
  await captureScreen(page, 'routine-swap');
  await page.getByRole('searchbox').fill('glicólico');
  await captureScreen(page, 'routine-swap-search');
  await pressButton(page, t('common.back'));

  await openStepDetails(page, t, product.name);
  await pressButton(page, t('routine.irritation.action'));
  await expect(
    page.getByRole('heading', { name: t('routine.irritation.gentlerTitle') }),
  ).toBeVisible();
  await captureScreen(page, 'routine-irritation');
  await scrollToEnd(page);
  await captureScreen(page, 'routine-irritation-options');
  await pressButton(page, t('common.back'));
  await captureScreen(page, 'routine-paused');

  await failApi(page, 'offline');
  await page.getByRole('checkbox').first().click();
  await expect(page.getByText(t('common.offlineBanner')).last()).toBeVisible();
  await captureScreen(page, 'routine-offline');
});

test('routine setup, owned products, plan and shopping', async ({ page, t }) => {
  const user = await createUser({ profile: { budget: 'low', sensitivities: ['fragrance'] } });
  await createAnalysis(user);
  await openRoutineTab(page, t, user);
  await pressButton(page, t('routine.empty.build'));
  await page.getByRole('checkbox', { name: t('routine.setup.goals.option.spots') }).click();
  await captureScreen(page, 'routine-setup-goals');
  await pressButton(page, t('common.continue'));
  await captureScreen(page, 'routine-setup-pace');

  await getButton(page, t('routine.owned.add')).click();
  await page.getByRole('searchbox').fill('hidratante');
  await captureScreen(page, 'owned-search');
  await getButton(page, t('routine.owned.search.describe')).click();
  await page
    .getByLabel(t('routine.owned.form.name'), { exact: true })
    .fill('Creme Facial de Lavanda');
  await page.getByRole('radio', { name: t('terms.category.moisturizer') }).click();
  await captureScreen(page, 'owned-form');
  await page
    .getByLabel(t('routine.owned.form.ingredients'))
    .fill('Aqua, Glycerin, Cetearyl Alcohol, Dimethicone, Phenoxyethanol, Parfum, Linalool');
  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('routine.owned.check.conflictTitle'))).toBeVisible();
  await captureScreen(page, 'owned-conflict');
  await pressButton(page, t('routine.owned.done'));
  await pressButton(page, t('routine.empty.build'));
  await selectPeriod(page, t, 'pm');
  await captureScreen(page, 'routine-essential');

  await getButton(page, t('routine.plan.title')).click();
  await captureScreen(page, 'routine-plan');
  await page
    .getByText(t('routine.plan.expectations'))
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'routine-plan-expectations');
  await getButton(page, t('routine.setup.pace.name')).last().click();
  await page.getByRole('radio', { name: t('routine.setup.pace.complete.title') }).click();
  await captureScreen(page, 'routine-pace');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));

  await getButton(page, t('routine.shopping.title')).click();
  await expect(page.getByText(t('routine.shopping.now'))).toBeVisible();
  await captureScreen(page, 'shopping');
  await scrollToEnd(page);
  await captureScreen(page, 'shopping-baskets');
  await pressButton(page, t('common.back'));

  await callApi('POST /owned-products/custom', {
    user,
    body: { name: 'Sérum Niacinamida 10%', category: 'serum' },
  });
  await page.reload();
  await page.getByRole('tab', { name: t('common.tabs.Routine') }).click();
  await getButton(page, t('routine.owned.summary')).click();
  await captureScreen(page, 'owned-list');
  await getButton(page, 'Sérum Niacinamida 10%').last().click();
  await captureScreen(page, 'owned-placement');
});

test('routine update and reminders', async ({ page, context, t }) => {
  const user = await createUserWithRoutine({ budget: 'low', goals: ['wrinkles', 'spots'] });
  await createAnalysis(user, 'acne_increased');
  await openRoutineTab(page, t, user);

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

  const restartApp = async () => {
    await page.goto(`${PREVIEW_ORIGIN}/preview.css`);
    await page.evaluate(() => localStorage.removeItem('query-cache'));
    await openRoutineTab(page, t, user);
  };
  await createAnalysis(user);
  await restartApp();
  await expect(page.getByText(t('routine.empty.noRoutineMessage'))).toBeVisible();
  await captureScreen(page, 'routine-not-built');

  // The sample catalogue fills every step, so the test removes products from the response.
  const routine = await callApi('POST /routine/build', { user });
  for (const step of routine.steps.filter(({ order }) => order === 1)) {
    Object.assign(step, { product: null, reasons: [{ code: 'none_within_budget' }] });
  }
  await page.route(`${API_URL}/routine`, (route) => route.fulfill({ json: routine }));
  await restartApp();
  await selectPeriod(page, t, 'am');
  await captureScreen(page, 'routine-partial');

  await getButton(page, t('routine.owned.summary')).click();
  await captureScreen(page, 'owned-empty');
});
