import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { type ApiUser, callApi, createAnalysis, createUser } from './support/api';
import { failApi, openApp, openTab, pressButton } from './support/app';
import { expect, test } from './support/fixtures';
import {
  buildRoutine,
  createUserWithRoutine,
  getRoutine,
  getStepCheckbox,
  openRoutineTab,
  selectPeriod,
} from './support/routine';
import { getMiddayTimeZone } from './support/timeZone';

/** The z-index that ReorderableList gives the row that is being dragged. */
const DRAGGED_ROW_SELECTOR = '[style*="z-index: 999"]';

/** The pan starts 20 ms after the row lifts. */
const PAN_DELAY_MS = 100;

async function getMorningCategories(user: ApiUser) {
  const { steps } = await getRoutine(user);
  return steps.filter((step) => step.period === 'am').map((step) => step.category);
}

/** Holds the step's row and drags it down by one row. */
async function dragStepDown(page: Page, t: TFunction, category: string) {
  const row = getStepCheckbox(page, t, category);
  await row.hover();
  const box = await row.boundingBox();
  await page.mouse.down();
  await expect(page.locator(DRAGGED_ROW_SELECTOR).filter({ has: row })).toBeVisible();
  await page.waitForTimeout(PAN_DELAY_MS);
  await page.mouse.move(box.x + box.width / 2, box.y + box.height * 1.7, { steps: 30 });
  await page.mouse.up();
}

test.use({ timezoneId: getMiddayTimeZone() });

test('acceptance check 5: Routine build', async ({ page, t }) => {
  const user = await createUser({ profile: { budget: 'low' } });
  await createAnalysis(user);
  await openRoutineTab(page, t, user);

  await buildRoutine(page, t);

  await expect(getStepCheckbox(page, t, 'sunscreen')).toContainText('FPS');
  const { steps, upcomingSteps } = await getRoutine(user);
  for (const { period, product } of [...steps, ...upcomingSteps]) {
    await selectPeriod(page, t, period);
    await expect(page.getByRole('button', { name: product?.name }).first()).toBeVisible();
    const { offers } = await callApi(`GET /products/${product?.id}`, { user });
    expect(offers[0].priceCents).toBeLessThanOrEqual(8000);
  }
});

test('acceptance check 6: Routine evolves', async ({ page, t }) => {
  const user = await createUserWithRoutine();

  await createAnalysis(user, 'acne_increased');
  await openRoutineTab(page, t, user);

  expect((await getRoutine(user)).version).toBe(2);
  const banner = page.getByRole('button', { name: t('routine.banner.title') });
  await banner.click();
  await expect(page.getByText(t('routine.changes.increase', { from: 46, to: 66 }))).toBeVisible();
  await page.getByRole('button', { name: t('routine.changes.done') }).click();
  await expect(page.getByRole('heading', { name: t('routine.title') })).toBeVisible();
  await expect(banner).toBeHidden();
  await expect.poll(async () => (await getRoutine(user)).hasUnseenUpdate).toBe(false);
});

test('keeps a banner dismissed offline across a restart', async ({ page, t }) => {
  const user = await createUserWithRoutine();
  await createAnalysis(user, 'acne_increased');
  await openRoutineTab(page, t, user);
  const banner = page.getByRole('button', { name: t('routine.banner.title') });
  await expect(banner).toBeVisible();
  const reconnect = await failApi(page, 'offline', '/routine/updates');
  await banner.click();
  await pressButton(page, t('routine.changes.done'));

  await page.reload();

  await expect(getStepCheckbox(page, t, 'cleanser')).toBeVisible();
  await expect(banner).toBeHidden();
  await reconnect();
  await page.reload();
  await expect.poll(async () => (await getRoutine(user)).hasUnseenUpdate).toBe(false);
});

test('fits a night of six steps above the tab bar', async ({ page, t }) => {
  const user = await createUserWithRoutine();
  for (const category of ['toner', 'serum', 'treatment', 'eye']) {
    const body = { name: `Um nome de produto que ocupa duas linhas, ${category}`, category };
    const { id } = await callApi('POST /owned-products/custom', { user, body });
    await callApi('POST /routine/steps', { user, body: { productId: id, periods: ['pm'] } });
  }
  await openRoutineTab(page, t, user);

  await selectPeriod(page, t, 'pm');

  await expect(page.getByRole('checkbox')).toHaveCount(6);
  const lastRow = await page.getByRole('checkbox').last().boundingBox();
  const tab = await page.getByRole('tab', { name: t('common.tabs.Routine') }).boundingBox();
  expect(lastRow.y + lastRow.height).toBeLessThan(tab.y);
});

test('reorders a step by holding and dragging it, but not past the sunscreen', async ({
  page,
  t,
}) => {
  const user = await createUserWithRoutine({}, 'essential');
  await openRoutineTab(page, t, user);

  await dragStepDown(page, t, 'cleanser');

  await expect
    .poll(() => getMorningCategories(user))
    .toEqual(['moisturizer', 'cleanser', 'sunscreen']);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);

  await dragStepDown(page, t, 'cleanser');

  await expect(page.getByText(t('routine.step.sunscreenStaysLast'))).toBeVisible();
  const getTop = async (category: string) =>
    (await getStepCheckbox(page, t, category).boundingBox()).y;
  await expect
    .poll(async () => (await getTop('cleanser')) < (await getTop('sunscreen')))
    .toBe(true);
});

test('saves one step log for a double tap in the guided mode, and shows it after a restart', async ({
  page,
  t,
}) => {
  const user = await createUserWithRoutine();
  await openApp(page, user);
  await pressButton(page, t('routine.guided.open.am'));

  await page.getByRole('button', { name: t('routine.guided.done') }).dblclick();

  await expect
    .poll(async () => (await callApi('GET /steplogs', { user })).items)
    .toMatchObject([{ period: 'am', category: 'cleanser', done: true }]);
  await page.reload();
  await openTab(page, t('common.tabs.Routine'));
  await expect(getStepCheckbox(page, t, 'cleanser')).toBeChecked();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
});

test("schedules from the first release's settings, and opens a tapped reminder's period", async ({
  page,
  t,
}) => {
  const user = await createUserWithRoutine();
  const settings = {
    am: { isEnabled: false, hour: 7, minute: 30 },
    pm: { isEnabled: true, hour: 22, minute: 15 },
  };
  const storedSettings = JSON.stringify({
    state: { settingsByUserId: { [user.userId]: settings } },
    version: 1,
  });
  await page.addInitScript(
    (value) => localStorage.setItem('reminder-settings', value),
    storedSettings,
  );
  await openApp(page, user);
  const readReminders = () => page.evaluate(() => localStorage.getItem('reminders'));
  await expect.poll(readReminders).toContain('Hoje é noite de ácido salicílico');
  await page.getByRole('button', { name: t('common.openProfile') }).click();

  const [{ id }] = JSON.parse(await readReminders());
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('reminder-open', { detail })),
    id,
  );

  await expect(page.getByRole('tab', { name: t('terms.period.pm') })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});
