import type { Page } from '@playwright/test';
import { callApi, createAnalysis, createUser, logInAs } from './support/api';
import { openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { findClinicAnalysis, selectCalendarDay } from './support/progress';

async function openSeededProgress(page: Page) {
  const user = await logInAs('adultWithHistory');
  await openApp(page, user);
  await openTab(page, 'Evolução');
  return user;
}

async function openSeededComparison(page: Page) {
  const user = await openSeededProgress(page);
  await page.getByRole('button', { name: 'Comparar duas datas' }).click();
  return user;
}

test('the chart is redrawn for the selected metric', async ({ page }) => {
  await openSeededProgress(page);
  await page.getByRole('radio', { name: 'Cravos e espinhas' }).click();
  const canvas = page.getByRole('slider').locator('canvas');
  const acneImage = await canvas.screenshot();

  await page.getByRole('radio', { name: 'Textura' }).click();

  await expect(page.getByText(/^De 52 \(.+\) para 73 \(/)).toBeVisible();
  await expect.poll(async () => (await canvas.screenshot()).equals(acneImage)).toBe(false);
});

test('a tap on the chart selects the nearest analysis', async ({ page }) => {
  await openSeededProgress(page);
  await page.getByRole('radio', { name: 'Textura' }).click();
  const chart = page.getByRole('slider', { name: 'Gráfico: Textura' });

  await chart.click({ position: { x: 12, y: 60 } });

  await expect(chart).toHaveAttribute('aria-valuetext', /: 52, entre 46 e 58$/);
});

test('a drag across the chart selects the nearest analysis', async ({ page }) => {
  await openSeededProgress(page);
  await page.getByRole('radio', { name: 'Textura' }).click();
  const chart = page.getByRole('slider', { name: 'Gráfico: Textura' });

  await chart.dragTo(chart, {
    sourcePosition: { x: 20, y: 60 },
    targetPosition: { x: 175, y: 60 },
    steps: 10,
  });

  await expect(chart).toHaveAttribute('aria-valuetext', /Clínica: 63$/);
});

test('the comparison describes each metric and the adherence', async ({ page }) => {
  await openSeededComparison(page);

  await expect(page.getByRole('img', { name: /^Mapa do rosto: Cravos/ })).toBeVisible();
  await expect(page.getByLabel('Textura: de 52 para 73. Melhora de 21 pontos')).toBeVisible();
  await expect(
    page.getByLabel('Cravos e espinhas: de 68 para 31. Melhora de 37 pontos'),
  ).toBeVisible();
  await expect(
    page.getByLabel('Linhas de expressão: de 11 para 11. Sem mudança clara'),
  ).toBeVisible();
  await expect(page.getByText(/^\d{3} de \d{3} passos feitos/)).toBeVisible();
});

test("choosing the clinic's day in the calendar gives no verdict", async ({ page, t }) => {
  const user = await openSeededComparison(page);
  const { items } = await callApi('GET /analysis', { user });
  await page.getByRole('button', { name: /^Antes:/ }).click();

  await selectCalendarDay(page, t, findClinicAnalysis(items).createdAt);

  await expect(page.getByText(/Uma análise é da clínica/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Não dá para comparar' })).toBeVisible();
});

test('a past result opens from the timeline', async ({ page, t }) => {
  await openSeededProgress(page);

  await page.getByRole('button', { name: /Primeira$/ }).click();

  await expect(page.getByText('Moderado · 68')).toBeVisible();
  await expect(page.getByText(t('analysis.result.disclaimer'))).toBeVisible();
});

test('a deleted analysis is removed from the timeline and the server', async ({ page }) => {
  const user = await createUser();
  const keptAnalysis = await createAnalysis(user);
  await createAnalysis(user, 'acne_increased');
  await openApp(page, user);
  await openTab(page, 'Evolução');
  await page.getByRole('button', { name: 'Editar' }).click();
  await page
    .getByRole('button', { name: /^Excluir a análise de/ })
    .first()
    .click();

  await page.getByRole('button', { name: 'Excluir análise' }).click();

  await expect(page.getByText('1 análise', { exact: true })).toBeVisible();
  expect((await callApi('GET /analysis', { user })).items).toMatchObject([{ id: keptAnalysis.id }]);
});
