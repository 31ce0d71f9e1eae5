import type { Page } from '@playwright/test';
import { callApi, createAnalysis, createUser } from '../support/api';
import { failApi, openTab, pressButton } from '../support/app';
import { submitWithLostResponse } from '../support/faults';
import { expect, test } from '../support/fixtures';
import {
  createUserWithRoutine,
  getRoutine,
  getStepCheckbox,
  openRoutineTab,
  openStepDetails,
  selectPeriod,
} from '../support/routine';
import { getMiddayTimeZone } from '../support/timeZone';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

test.use({ timezoneId: getMiddayTimeZone() });

test('building a routine and changing its steps', async ({ page, t }) => {
  const user = await createUser();
  await createAnalysis(user);
  await openRoutineTab(page, t, user);
  await pressButton(page, 'Montar rotina');
  await pressButton(page, 'Seguir só a análise');
  await submitWithLostResponse(page, 'POST /routine/build', getButton(page, 'Montar rotina'));
  await selectPeriod(page, t, 'pm');

  const { name } = (await getRoutine(user)).upcomingSteps.find((step) => step.strongActive).product;
  await getButton(page, name).click();
  await submitWithLostResponse(
    page,
    'POST /routine/{period}/steps/{category}/start',
    getButton(page, 'Começar hoje'),
  );
  await expect(page.getByText(t('routine.step.started'))).toBeVisible();

  await openStepDetails(page, t, name);
  await submitWithLostResponse(
    page,
    'DELETE /routine/{period}/steps/{category}',
    getButton(page, 'Tirar da rotina'),
  );
  await submitWithLostResponse(
    page,
    'POST /routine/{period}/steps/{category}/restore',
    getButton(page, `Recolocar ${name}`),
  );
  await expect(page.getByText(t('routine.removed.restored'))).toBeVisible();

  await openStepDetails(page, t, name);
  await submitWithLostResponse(page, 'POST /routine/paused-products', () =>
    pressButton(page, 'Ardeu'),
  );
  await submitWithLostResponse(
    page,
    'POST /routine/steps',
    getButton(page, /^Usar (?!na )/).first(),
  );
  await expect(page.getByText(t('routine.placement.done'))).toBeVisible();
  expect((await getRoutine(user)).pausedProducts).toMatchObject([{ isReplaced: true }]);

  await getButton(page, 'Seu plano').click();
  await getButton(page, /^Ritmo/).click();
  await page.getByRole('radio', { name: 'Rotina completa' }).click();
  await submitWithLostResponse(page, 'PUT /routine/pace', getButton(page, 'Salvar'));
  await expect(getButton(page, /^Ritmo/)).toContainText('Rotina completa');
});

test('swapping a shared product and reordering it', async ({ page, t }) => {
  const user = await createUserWithRoutine({}, 'essential');
  const [{ product }] = (await getRoutine(user)).steps;
  const { items } = await callApi('GET /routine/am/steps/cleanser/alternatives?sort=price_asc', {
    user,
  });
  const { name } = items[0].product;
  await openRoutineTab(page, t, user);
  await openStepDetails(page, t, product.name);
  await pressButton(page, 'Trocar');
  await page.getByRole('radio', { name: 'Menor preço' }).click();

  await submitWithLostResponse(
    page,
    'PUT /routine/{period}/steps/{category}',
    getButton(page, name).first(),
  );
  await selectPeriod(page, t, 'pm');
  await expect(getStepCheckbox(page, t, 'cleanser')).toContainText(name);

  await openStepDetails(page, t, name);
  await submitWithLostResponse(page, 'PUT /routine/{period}/order', () =>
    pressButton(page, 'Descer'),
  );
  await expect(page.getByRole('heading', { name: 'Passo 2 de 3' })).toBeVisible();
});

test('two failed reorders leave the saved order, also after a restart', async ({ page, t }) => {
  const user = await createUserWithRoutine({}, 'essential');
  const [{ product }] = (await getRoutine(user)).steps;
  await openRoutineTab(page, t, user);
  await selectPeriod(page, t, 'pm');
  await openStepDetails(page, t, product.name);
  await failApi(page, 'offline', '/routine/pm/order');

  await getButton(page, 'Descer').dblclick();

  await expect(page.getByRole('heading', { name: 'Passo 1 de 3' })).toBeVisible();
  await page.reload();
  await openTab(page, 'Rotina');
  await selectPeriod(page, t, 'pm');
  await expect(page.getByRole('checkbox').first()).toContainText(product.name);
});

test('adding, editing and deleting owned products', async ({ page, t }) => {
  const user = await createUserWithRoutine();
  const listNames = async () =>
    (await callApi('GET /owned-products', { user })).products.map(({ name }) => name);
  await openRoutineTab(page, t, user);
  await getButton(page, 'Meus produtos').click();
  await pressButton(page, 'Adicionar produto');
  await getButton(page, 'Descrever o meu produto').click();
  await page.getByLabel('Nome', { exact: true }).fill('Sabonete');
  await page.getByRole('radio', { name: 'Limpeza' }).click();
  await submitWithLostResponse(page, 'POST /owned-products/custom', getButton(page, 'Salvar'));

  await pressButton(page, 'Editar');
  await page.getByLabel('Nome', { exact: true }).fill('Sabonete líquido');
  await submitWithLostResponse(page, 'PUT /owned-products/custom/{id}', getButton(page, 'Salvar'));
  await expect(page.getByRole('heading', { name: 'Sabonete líquido' })).toBeVisible();
  expect(await listNames()).toEqual(['Sabonete líquido']);

  await pressButton(page, 'Não tenho mais');
  await submitWithLostResponse(
    page,
    'DELETE /owned-products/{id}',
    page.getByRole('dialog').getByRole('button', { name: 'Não tenho mais' }),
  );
  await expect(page.getByText(t('routine.owned.emptyMessage'))).toBeVisible();

  await pressButton(page, 'Voltar');
  await getButton(page, 'Compras').click();
  await submitWithLostResponse(
    page,
    'PUT /owned-products/catalog/{id}',
    getButton(page, /^Já tenho Protetor/),
  );
  await expect(getButton(page, /^Já tenho Protetor/)).toBeHidden();
  expect(await listNames()).toHaveLength(1);
});
