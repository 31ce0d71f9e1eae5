import type { Page } from '@playwright/test';
import { openApp, pressButton } from '../support/app';
import { createAuthActions } from '../support/auth';
import { LAPTOP } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { buildRoutine, selectPeriod } from '../support/routine';
import {
  checkPage,
  choosePassword,
  fillFields,
  fillPatient,
  openLink,
  signIn,
  uploadSheet,
} from './actions';
import { connectApp, createAnalysedUser } from './app-user';
import { type AdminServer, startServer } from './server';

const PRODUCTS = `Catálogo de janeiro
Código;Nome;Marca;Categoria;Tipo de pele;Ingredientes
1;Gel de Limpeza Suave;Aurela;Limpeza;Todos os tipos;Aqua, Decyl Glucoside, Phenoxyethanol
2;Bruma Hidratante;Aurela;Linha B;Todos os tipos;Aqua, Glycerin, Phenoxyethanol
3;Creme Hidratante Leve;Aurela;Hidratante;Todos os tipos;Aqua, Squalane, Phenoxyethanol
4;Fluido Solar FPS 50;Aurela;Protetor solar;Todos os tipos;Aqua, Zinc Oxide, Phenoxyethanol`;

const OFFERS = `Código;Loja;Preço;Link
1;Farmácia Modelo;R$ 42,90;https://loja.example.com/1
2;Farmácia Modelo;R$ 36,50;https://loja.example.com/2
3;Farmácia Modelo;R$ 54,00;https://loja.example.com/3
4;Farmácia Modelo;R$ 69,90;https://loja.example.com/4`;

let server: AdminServer;

async function signInAsNewStaff(page: Page, role: string, ...options: string[]) {
  const email = `${role}@example.com`;
  const password = await server.createStaff(role, email, 'Marina Duarte', ...options);
  await page.setViewportSize(LAPTOP);
  await signIn(page, server.url, email, password);
  await checkPage(page, 'Crie a sua senha');
  await choosePassword(page);
}

async function applySheet(page: Page, resultTitle: string) {
  await pressButton(page, 'Aplicar no app');
  await checkPage(page, resultTitle);
  await openLink(page, 'Ver o próximo passo');
}

test.beforeAll(async () => void (server = await startServer('src/main.ts')));
test.afterAll(() => server.stop());
test.afterEach(({ otherPage }) => otherPage.unrouteAll({ behavior: 'ignoreErrors' }));

test("an operator takes an empty database to a user's complete routine", async ({
  page,
  otherPage: phone,
  t,
}) => {
  await signInAsNewStaff(page, 'operator');
  await checkPage(page, 'Vamos pôr o Viço no ar');
  await openLink(page, 'Cadastrar lojas');
  await checkPage(page, 'Lojas');
  await openLink(page, 'Nova loja');
  await fillFields(page, { Nome: 'Farmácia Modelo', Site: 'loja.example.com' });
  await pressButton(page, 'Salvar');
  await checkPage(page, 'Farmácia Modelo');

  await openLink(page, 'Produtos');
  await uploadSheet(page, 'produtos.csv', PRODUCTS);
  await checkPage(page, 'Confira o que vai mudar');
  await page.getByLabel('Entender “Linha B” como').selectOption('Tônico');
  await pressButton(page, 'Usar estas respostas');
  await applySheet(page, 'Planilha de produtos');
  await openLink(page, 'Cadastrar ofertas');
  await uploadSheet(page, 'ofertas.csv', OFFERS);
  await applySheet(page, 'Planilha de ofertas');
  await checkPage(page, 'O catálogo está em dia');

  await connectApp(phone, server);
  await openApp(phone, await createAnalysedUser(server));
  await buildRoutine(phone, t);

  await selectPeriod(phone, t, 'am');
  for (const name of ['Gel de Limpeza', 'Creme Hidratante', 'Fluido Solar']) {
    await expect(phone.getByRole('checkbox', { name })).toBeVisible();
  }
  await selectPeriod(phone, t, 'pm');
  for (const name of ['Gel de Limpeza', 'Bruma Hidratante', 'Creme Hidratante']) {
    await expect(phone.getByRole('checkbox', { name })).toBeVisible();
  }
});

test("a code goes from the clinic's form to the patient's result", async ({
  page,
  otherPage: phone,
  t,
}) => {
  await signInAsNewStaff(page, 'clinic', '--clinic', 'Clínica Pele Viva');
  await checkPage(page, 'Enviar uma análise ao paciente');
  await fillPatient(page, '(11) 91234-5678');
  await page.getByRole('button', { name: 'Enviar código por SMS' }).dblclick();
  await checkPage(page, 'Código enviado');
  const [, code = ''] = /de cl.nica (\w+)/.exec(server.getLastSms('+5511912345678')) ?? [];

  const actions = createAuthActions(phone, t);
  await connectApp(phone, server);
  await openApp(phone);
  await actions.openFromWelcome('clinicCode');
  await actions.submitClinicCode(code);
  await actions.fillClinicPassword();
  await pressButton(phone, 'Criar conta');

  await expect(phone.getByText('Poros aparentes').first()).toBeVisible();
  await openLink(page, 'Códigos emitidos');
  await checkPage(page, 'Códigos emitidos');
  await expect(page.getByRole('row', { name: /17\/05\/1990/ })).toContainText('Usado');
});
