import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { type ApiUser, callApi, createAnalysis, createUser } from './support/api';
import { openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { createUserWithRoutine, getRoutine, openRoutineTab, selectPeriod } from './support/routine';
import { getMiddayTimeZone } from './support/timeZone';

type Category = 'cleanser' | 'moisturizer' | 'sunscreen';

/** The z-index that ReorderableList gives the card that is being dragged. */
const DRAGGED_CARD_SELECTOR = '[style*="z-index: 999"]';

const getStepCard = (page: Page, t: TFunction, category: Category) =>
  page.getByRole('button', { name: new RegExp(`^${t(`terms.category.${category}`)}: `) });

const getCheckbox = (page: Page, t: TFunction, category: Category) =>
  page.getByRole('checkbox', {
    name: t('routine.step.markDone', { category: t(`terms.category.${category}`) }),
  });

async function getMorningCategories(user: ApiUser) {
  const { steps } = await getRoutine(user);
  return steps.filter((step) => step.period === 'am').map((step) => step.category);
}

/** Drags the step's handle down by `cardCount` cards. */
async function dragStep(page: Page, category: Category, cardCount: number) {
  const handle = page.getByTestId(`drag-handle-${category}`);
  await handle.hover();
  const box = await handle.boundingBox();
  if (!box) throw new Error(`The handle of ${category} is not visible.`);
  await page.mouse.down();
  await expect(page.locator(DRAGGED_CARD_SELECTOR).filter({ has: handle })).toBeVisible();
  await page.mouse.move(box.x + box.width / 2, box.y + box.height * (0.5 + 1.2 * cardCount), {
    steps: 30,
  });
  await page.mouse.up();
}

test.use({ timezoneId: getMiddayTimeZone() });

test('acceptance check 5: Routine build', async ({ page, t }) => {
  const user = await createUser({ profile: { budget: 'low' } });
  await createAnalysis(user);
  await openRoutineTab(page, t, user);

  await page.getByRole('button', { name: t('routine.empty.build') }).click();
  await selectPeriod(page, t, 'am');

  await expect(getStepCard(page, t, 'sunscreen')).toContainText('FPS');
  for (const { period, product } of (await getRoutine(user)).steps) {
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

test('swaps a shared product in both periods', async ({ page, t }) => {
  const user = await createUserWithRoutine();
  const { items } = await callApi('GET /routine/am/steps/cleanser/alternatives', { user });
  const { name } = items[0].product;
  await openRoutineTab(page, t, user);
  await selectPeriod(page, t, 'am');

  const swapLabel = t('routine.step.swapProduct', { category: t('terms.category.cleanser') });
  await page.getByRole('button', { name: swapLabel }).click();
  await page.getByRole('dialog').getByRole('button', { name }).first().click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getStepCard(page, t, 'cleanser')).toContainText(name);
  await selectPeriod(page, t, 'pm');
  await expect(getStepCard(page, t, 'cleanser')).toContainText(name);
});

test('reorders a step by dragging its handle', async ({ page, t }) => {
  const user = await createUserWithRoutine();
  const [first, second, ...others] = await getMorningCategories(user);
  await openRoutineTab(page, t, user);
  await selectPeriod(page, t, 'am');

  await dragStep(page, 'cleanser', 1);

  await expect.poll(() => getMorningCategories(user)).toEqual([second, first, ...others]);
  await expect(getStepCard(page, t, 'cleanser')).toContainText('2 · ');
});

test('restores the position of a step that is dropped after the sunscreen', async ({ page, t }) => {
  await openRoutineTab(page, t, await createUserWithRoutine());
  await selectPeriod(page, t, 'am');
  await page.getByText(t('routine.total.title')).scrollIntoViewIfNeeded();
  const getTop = async (category: Category) =>
    (await getStepCard(page, t, category).boundingBox())?.y ?? NaN;

  await dragStep(page, 'moisturizer', 1);

  await expect(page.getByText(t('routine.step.sunscreenStaysLast'))).toBeVisible();
  await expect
    .poll(async () => (await getTop('moisturizer')) < (await getTop('sunscreen')))
    .toBe(true);
});

test('reorders a step with the move buttons', async ({ page, t }) => {
  const user = await createUserWithRoutine();
  const [first, second, ...others] = await getMorningCategories(user);
  await openRoutineTab(page, t, user);
  await selectPeriod(page, t, 'am');

  await getStepCard(page, t, 'cleanser').click();
  await page.getByRole('button', { name: t('routine.step.moveDown') }).click();

  await expect.poll(() => getMorningCategories(user)).toEqual([second, first, ...others]);
});

test('saves a step log and shows it after a restart', async ({ page, t }) => {
  const user = await createUserWithRoutine();
  await openRoutineTab(page, t, user);
  await selectPeriod(page, t, 'am');

  await getCheckbox(page, t, 'moisturizer').click();

  await expect
    .poll(async () => (await callApi('GET /steplogs', { user })).items)
    .toMatchObject([{ period: 'am', category: 'moisturizer', done: true }]);
  await page.reload();
  await openTab(page, t('common.tabs.Routine'));
  await selectPeriod(page, t, 'am');
  await expect(getCheckbox(page, t, 'moisturizer')).toBeChecked();
  await expect(getCheckbox(page, t, 'cleanser')).not.toBeChecked();
});
