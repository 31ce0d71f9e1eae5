import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { type ApiUser, callApi, createAnalysis, createUser } from './support/api';
import { openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { createUserWithRoutine, getRoutine, openRoutineTab, selectPeriod } from './support/routine';

type Category = 'cleanser' | 'moisturizer' | 'sunscreen';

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
  const target = await page.getByTestId(`drag-handle-${second}`).boundingBox();
  if (!target) throw new Error(`The handle of ${second} is not visible.`);

  await page.getByTestId(`drag-handle-${first}`).hover();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height * 0.6, { steps: 30 });
  await page.mouse.up();

  await expect.poll(() => getMorningCategories(user)).toEqual([second, first, ...others]);
  await expect(getStepCard(page, t, 'cleanser')).toContainText('2 · ');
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

test('saves a tick and shows it after a restart', async ({ page, t }) => {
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
