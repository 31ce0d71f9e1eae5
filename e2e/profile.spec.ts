import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { type ApiUser, callApi, createAnalysis, createUser, PASSWORD } from './support/api';
import { openApp, pressButton } from './support/app';
import { expect, test } from './support/fixtures';

async function openProfile(page: Page, user: ApiUser) {
  await openApp(page, user);
  await pressButton(page, 'Abrir perfil');
}

test('acceptance check 11: Export and delete', async ({ page, t }) => {
  const user = await createUser();
  const analysis = await createAnalysis(user);
  await callApi('POST /routine/build', { user });
  await openProfile(page, user);
  await pressButton(page, 'Exportar ou excluir dados');

  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Exportar meus dados');
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toMatch(/\.json$/);
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    user: { phone: user.phone },
    profile: { city: 'Recife, PE' },
    analyses: [{ id: analysis.id }],
    routine: { basedOnAnalysisId: analysis.id },
  });

  await pressButton(page, 'Excluir minha conta');
  await page.getByLabel('Digite DELETE para confirmar').fill('DELETE');
  await pressButton(page, 'Excluir para sempre');
  await page.getByRole('checkbox').click();
  await pressButton(page, t('auth.welcome.signIn'));
  await page.getByLabel('Celular', { exact: true }).fill(user.phone);
  await page.getByLabel('Senha', { exact: true }).fill(PASSWORD);
  await pressButton(page, 'Entrar');

  await expect(page.getByText('Celular ou senha incorretos.')).toBeVisible();
  const storedKeys = await page.evaluate(() => Object.keys(localStorage));
  expect(storedKeys.filter((key) => key.includes(user.userId))).toEqual([]);
});

test('profile setup saves every answer and opens the tabs', async ({ page }) => {
  const user = await createUser({ profile: null });
  await openApp(page, user);

  await page.getByRole('radio', { name: 'Econômico' }).click();
  await pressButton(page, 'Continuar');
  await page.getByRole('searchbox').fill('petrolina');
  await pressButton(page, 'Petrolina, PE');
  await expect(page.getByRole('radio', { name: 'Seco' })).toBeChecked();
  await page.getByRole('radio', { name: 'Ameno' }).click();
  await pressButton(page, 'Continuar');
  await page.getByRole('radio', { name: 'Feminino' }).click();
  await pressButton(page, 'Continuar');
  await page.getByRole('checkbox', { name: 'Fragrância' }).click();
  await pressButton(page, 'Continuar');
  await page.getByRole('radio', { name: /^Sim/ }).click();
  await pressButton(page, 'Concluir');

  await expect(page.getByRole('tab', { name: 'Início' })).toBeVisible();
  expect((await callApi('GET /me', { user })).profile).toMatchObject({
    budget: 'low',
    city: 'Petrolina, PE',
    climate: 'temperate',
    sex: 'female',
    sensitivities: ['fragrance'],
    isPregnantOrBreastfeeding: true,
  });
});

test('a new city and its climate show in the profile', async ({ page }) => {
  await openProfile(page, await createUser());

  await pressButton(page, /^Cidade/);
  await pressButton(page, 'Trocar');
  await pressButton(page, 'Curitiba, PR');
  await pressButton(page, 'Salvar');

  await expect(page.getByRole('button', { name: 'Cidade Curitiba, PR' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Clima Frio' })).toBeVisible();
});

test('an answered skin type changes the products of the routine', async ({ page }) => {
  const user = await createUser();
  await createAnalysis(user);
  await callApi('POST /routine/build', { user });
  await openProfile(page, user);

  await pressButton(page, /^Tipo de pele/);
  for (const name of ['Repuxando', 'Seco ou áspero', 'Quase nunca']) {
    await page.getByRole('radio', { name }).click();
  }

  await expect(page.getByText('Seca · Suas respostas')).toBeVisible();
  const { steps } = await callApi('GET /routine', { user });
  expect(steps.length).toBeGreaterThanOrEqual(6);
  for (const { product } of steps) {
    expect((await callApi(`GET /products/${product.id}`, { user })).skinTypes).toContain('dry');
  }
});

test('the language persists across a restart and is saved on the server', async ({ page }) => {
  const user = await createUser();
  await openProfile(page, user);

  await page.getByRole('tab', { name: 'English' }).click();
  await expect.poll(async () => (await callApi('GET /me', { user })).language).toBe('en');
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('revoking the analysis consent can delete past analyses', async ({ page }) => {
  const user = await createUser();
  await createAnalysis(user);
  await openProfile(page, user);
  await pressButton(page, 'Privacidade');

  await pressButton(page, 'Retirar autorização');
  await page.getByRole('checkbox', { name: 'Apagar também' }).click();
  await pressButton(page, 'Retirar');

  await expect(page.getByText('Autorização retirada.')).toBeVisible();
  expect((await callApi('GET /analysis', { user })).items).toEqual([]);
  await expect(createAnalysis(user)).rejects.toThrow('consent_required');
});
