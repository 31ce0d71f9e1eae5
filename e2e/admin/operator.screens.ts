import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  chooseFile,
  expectTitle,
  fillFields,
  openFirstRecord,
  openLink,
  signInAs,
  uploadSheet,
} from './actions';
import { capturePage } from './capture';
import { type AdminServer, startServer } from './server';

let server: AdminServer;

const signInAsOperator = (page: Page) => signInAs(page, server.url, 'operator');

async function submitAndCapture(
  page: Page,
  buttonName: string,
  role: 'alert' | 'status',
  name: string,
) {
  await Promise.all([page.waitForEvent('load'), pressButton(page, buttonName)]);
  await expect(page.getByRole(role)).toBeVisible();
  await capturePage(page, name);
}

test.beforeAll(async () => void (server = await startServer('dev/main.ts')));
test.afterAll(() => server.stop());
test.beforeEach(({ page }) => signInAsOperator(page));

test('products', async ({ page, otherPage }) => {
  await capturePage(page, 'home');
  await openLink(page, /sem lista completa/);
  await capturePage(page, 'products-no-ingredient-list');
  await page.getByRole('searchbox').fill('xyz');
  await pressButton(page, 'Buscar');
  await capturePage(page, 'products-no-match');
  await openLink(page, 'Novo produto');
  await submitAndCapture(page, 'Salvar', 'alert', 'product-errors');

  await openLink(page, 'Produtos');
  await openFirstRecord(page);
  await openLink(page, 'Enviar foto');
  await capturePage(page, 'product-image');
  await chooseFile(page, 'foto.png', readFileSync('assets/icon.png'));
  await submitAndCapture(page, 'Salvar foto', 'status', 'product');

  await signInAsOperator(otherPage);
  await otherPage.goto(page.url());
  await fillFields(otherPage, { Marca: 'Aurela Pro' });
  await pressButton(otherPage, 'Salvar');
  await expect(otherPage.getByRole('status')).toBeVisible();
  await fillFields(page, { Tamanho: '60 ml' });
  await submitAndCapture(page, 'Salvar', 'alert', 'product-conflict');
  await openLink(page, 'Trocar foto');
  await page.getByText('Remover a foto').click();
  await capturePage(page, 'product-image-removal');
  await openLink(page, 'Produtos');
  await capturePage(page, 'products');
});

test('offers and stores', async ({ page }) => {
  await openLink(page, /preços com mais de 7 dias/);
  await capturePage(page, 'offers-stale');
  await openFirstRecord(page);
  const getValue = (label: string) => page.getByLabel(label, { exact: true }).inputValue();
  const [sku, store, url] = await Promise.all(['Código do produto', 'Loja', 'Link'].map(getValue));
  await fillFields(page, { 'Preço (R$)': '4,29' });
  await submitAndCapture(page, 'Salvar', 'alert', 'offer-doubt');

  await openLink(page, 'Ofertas');
  await openLink(page, 'Nova oferta');
  await capturePage(page, 'offer-new');
  await openLink(page, 'Ofertas');
  await openLink(page, 'Enviar planilha');
  await capturePage(page, 'upload-offers');
  await openLink(page, 'Ofertas');
  const rows = [`${sku};${store};4,29;${url}`, `VC-00003;${store};1.290,00;${url}`];
  await uploadSheet(page, 'preços.csv', `Código;Loja;Preço;Link\n${rows.join('\n')}`);
  await capturePage(page, 'preview-outliers');
  await pressButton(page, 'Confirmar todas as que não ignorei');
  await expect(page.getByRole('button', { name: 'Aplicar no app' })).toBeVisible();
  await capturePage(page, 'preview-changes');
  await pressButton(page, 'Aplicar no app');
  await expectTitle(page, 'Planilha de ofertas');

  await openLink(page, 'Produtos');
  await uploadSheet(page, 'catálogo.xlsx', readFileSync('server/test/workbooks/catalog.xlsx'));
  await capturePage(page, 'preview-sheets');

  await openLink(page, 'Lojas');
  await capturePage(page, 'stores');
  await openFirstRecord(page);
  await openLink(page, 'Retirar do app');
  await capturePage(page, 'store-retire');
  await submitAndCapture(page, 'Retirar do app', 'status', 'store-retired');
});

test('people', async ({ page }) => {
  await openLink(page, 'Profissionais');
  await capturePage(page, 'professionals');
  await openFirstRecord(page);
  await capturePage(page, 'professional');
  await openLink(page, 'Avaliações');
  await capturePage(page, 'reviews');
  await openLink(page, /^Remover avaliação/);
  await page.getByRole('radio', { name: 'Propaganda' }).check();
  await capturePage(page, 'review-removal');
  await pressButton(page, 'Remover avaliação');
  await expect(page.getByRole('status')).toBeVisible();

  await openLink(page, 'Contas do app');
  await capturePage(page, 'account-search');
  await fillFields(page, { 'Celular da conta': '81990000007' });
  await pressButton(page, 'Buscar conta');
  await expectTitle(page, /^Conta \(81\)/);
  await capturePage(page, 'account');
  await page.getByRole('radio', { name: 'Um responsável avisou' }).check();
  await fillFields(page, { 'Data correta': `01/01/${new Date().getFullYear() - 11}` });
  await submitAndCapture(page, 'Corrigir a data', 'alert', 'account-under-age');
  await fillFields(page, { 'Data correta': `01/01/${new Date().getFullYear() - 14}` });
  await submitAndCapture(page, 'Excluir a conta', 'alert', 'account-stricter');
  await submitAndCapture(page, 'Está certo, corrigir', 'status', 'account-corrected');
  await openLink(page, 'Remover o responsável');
  await capturePage(page, 'guardian-removal');
});

test('staff and history', async ({ page }) => {
  await openLink(page, 'Equipe e clínicas');
  await openLink(page, /^Desativar/);
  await capturePage(page, 'staff-disable');
  await page.goBack();
  await openLink(page, /^Nova senha/);
  await capturePage(page, 'staff-reset');
  await submitAndCapture(page, 'Criar senha provisória', 'status', 'team');
  await openLink(page, 'Histórico');
  await capturePage(page, 'history');
  await openLink(page, 'Códigos');
  await capturePage(page, 'history-empty');
  await openLink(page, 'Trocar senha');
  await submitAndCapture(page, 'Salvar senha', 'alert', 'password');
});
