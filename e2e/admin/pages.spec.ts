import type { Page } from '@playwright/test';
import { pressButton } from '../support/app';
import { API_URL, LAPTOP } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { checkPage, fillFields, fillPatient, openFirstRecord, openLink, signInAs } from './actions';

// Together with production.spec.ts, these run axe on every page. They change no seeded record.

test.use({ viewport: LAPTOP });

async function checkLink(page: Page, name: string | RegExp, title: string | RegExp = name) {
  await openLink(page, name);
  await checkPage(page, title);
}

test('the catalogue pages pass axe', async ({ page }) => {
  await signInAs(page, API_URL, 'operator');
  await checkPage(page, 'O que pede atenção');
  await checkLink(page, 'Atualizar preços', 'Enviar planilha de ofertas');

  await checkLink(page, 'Produtos');
  await openFirstRecord(page);
  await checkPage(page, /VC-00001/);
  await checkLink(page, 'Enviar foto', 'Foto do produto');
  await checkLink(page, 'Ofertas');
  await openFirstRecord(page);
  await checkPage(page, /VC-/);
  await checkLink(page, 'Retirar do app', 'Retirar esta oferta?');
  await checkLink(page, 'Profissionais');
  await checkLink(page, 'Novo profissional');
});

test('the pages about people pass axe', async ({ page }) => {
  await signInAs(page, API_URL, 'operator');

  await checkLink(page, 'Avaliações', 'Avaliações publicadas');
  await checkLink(page, /^Remover avaliação/, 'Remover esta avaliação?');
  await checkLink(page, 'Contas do app');
  await fillFields(page, { 'Celular da conta': '81990000007' });
  await pressButton(page, 'Buscar conta');
  await checkPage(page, 'Conta (81) 99000-0007');
  await checkLink(page, 'Remover o responsável', 'Remover o responsável?');
  await checkLink(page, 'Equipe e clínicas');
  await checkLink(page, /^Desativar/, 'Desativar este acesso?');
  await page.goBack();
  await checkLink(page, /^Nova senha/, 'Criar uma senha provisória?');
  await checkLink(page, 'Histórico', 'Quem mudou o quê');
});

test("the sign-in, error and clinic's pages pass axe", async ({ page }) => {
  await page.goto(`${API_URL}/admin/missing`);
  await checkPage(page, 'Página não encontrada');
  await checkLink(page, 'Ir para o início', 'Entre no painel');

  await signInAs(page, API_URL, 'clinic');
  await pressButton(page, 'Enviar código por SMS');
  await expect(page.getByRole('alert')).toBeVisible();
  await checkPage(page, 'Enviar uma análise ao paciente');
  await fillPatient(page, '21991230000');
  await pressButton(page, 'Enviar código por SMS');
  await checkLink(page, /^Reenviar para/, 'Reenviar o código?');
  await page.goBack();
  await checkLink(page, /^Cancelar o código/, 'Cancelar este código?');
});

test("a double click's second half does not confirm a warning", async ({ page }) => {
  await signInAs(page, API_URL, 'operator');
  await openLink(page, 'Ofertas');
  await openFirstRecord(page);
  await fillFields(page, { 'Preço (R$)': '1,00' });
  await pressButton(page, 'Salvar');
  const confirmButton = page.getByRole('button', { name: 'Está certo, salvar' });
  await confirmButton.hover();
  await page.waitForLoadState();

  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });

  await expect(confirmButton).not.toHaveAttribute('aria-busy');
});
