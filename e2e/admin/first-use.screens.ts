import { readFileSync } from 'node:fs';
import { pressButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  chooseFile,
  choosePassword,
  expectTitle,
  fillFields,
  fillPatient,
  openLink,
  signIn,
  uploadSheet,
} from './actions';
import { capturePage } from './capture';
import { type AdminServer, startServer } from './server';

const PRODUCTS_WITH_PROBLEMS = `Catálogo de janeiro
SKU;Nome;Marca;Categoria;Tipo de pele;Ingredientes;Estoque
L-1;Água Micelar Suave;Aurela;água micelar;todos os tipos;Aqua, Glycerin, Panthenol, Phenoxyethanol;12
L-2;Balm Labial;Aurela;hidratante labial;todos os tipos;Cera Alba, Tocopherol;3
L-3;Máscara de Argila;Aurela;máscara;oleosa;Aqua, Kaolin, Phenoxyethanol;8
L-4;Creme com Tretinoína;Aurela;tratamento;oleosa;Aqua, Tretinoin;1
L-5;Sérum Retinol 0,5%;;sérum;todas;Veja no site da marca;5
L-6;Creme Noturno Renovador;Aurela;tratamento;todas;Conheça a loja oficial Aurela;5`;

const readExample = (name: string) => readFileSync(`docs/examples/${name}.csv`);

let server: AdminServer;

test.beforeAll(async () => void (server = await startServer('src/main.ts')));
test.afterAll(() => server.stop());

test('an operator with an empty database', async ({ page }) => {
  const password = await server.createStaff('operator', 'marina@example.com', 'Marina Duarte');
  await page.goto(`${server.url}/admin`);
  await capturePage(page, 'sign-in');
  await fillFields(page, { 'E-mail': 'marina@example.com', Senha: 'errada' });
  await pressButton(page, 'Entrar');
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePage(page, 'sign-in-error');
  await signIn(page, server.url, 'marina@example.com', password);
  await capturePage(page, 'password-first');
  await choosePassword(page);
  await capturePage(page, 'home-empty');

  const emptyPages = {
    Ofertas: 'offers',
    Profissionais: 'professionals',
    Avaliações: 'reviews',
    Produtos: 'products',
    Lojas: 'stores',
  };
  for (const [label, name] of Object.entries(emptyPages)) {
    await openLink(page, label);
    await expectTitle(page, new RegExp(label));
    await capturePage(page, `${name}-empty`);
  }
  await uploadSheet(page, 'lojas.csv', readExample('stores'));
  await pressButton(page, 'Aplicar no app');
  await expectTitle(page, 'Planilha de lojas');

  await openLink(page, 'Produtos');
  await openLink(page, 'Enviar planilha');
  await capturePage(page, 'upload');
  await chooseFile(page, 'produtos.csv', 'Código;Nome;Marca\n1;Gel;Aurela');
  await capturePage(page, 'upload-chosen');
  await pressButton(page, 'Ver o que vai mudar');
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePage(page, 'upload-error');

  await openLink(page, 'Produtos');
  await uploadSheet(page, 'catálogo de janeiro.csv', PRODUCTS_WITH_PROBLEMS);
  await capturePage(page, 'preview-errors');
  await openLink(page, /^Com aviso/);
  await capturePage(page, 'preview-notices');

  await openLink(page, 'Produtos');
  await uploadSheet(page, 'produtos.csv', readExample('products'));
  await capturePage(page, 'preview-ready');
  await pressButton(page, 'Aplicar no app');
  await expectTitle(page, 'Planilha de produtos');
  await capturePage(page, 'import-result');
  await openLink(page, 'Ver o próximo passo');
  await capturePage(page, 'home-launching');

  await openLink(page, 'Ofertas');
  await uploadSheet(
    page,
    'ofertas.csv',
    readExample('offers')
      .toString()
      .replace(/^SOL-001.*\n/m, ''),
  );
  await pressButton(page, 'Aplicar no app');
  await openLink(page, 'Ver o próximo passo');
  await capturePage(page, 'home-gaps');
});

test('a clinic', async ({ page, otherPage }) => {
  const password = await server.createStaff(
    'clinic',
    'paula@example.com',
    'Paula Nogueira',
    '--clinic',
    'Clínica Pele Viva',
  );
  await signIn(page, server.url, 'paula@example.com', password);
  await choosePassword(page);
  await openLink(page, 'Códigos emitidos');
  await capturePage(page, 'codes-empty');
  await openLink(page, 'Novo código');
  await capturePage(page, 'code-form');
  await fillFields(page, {
    Celular: '9123-4567',
    'Data de nascimento': '31/02/1990',
    Textura: '640',
    Olheiras: 'leve',
  });
  await pressButton(page, 'Enviar código por SMS');
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePage(page, 'code-form-errors');
  await fillPatient(page, '11912345678');
  await pressButton(page, 'Enviar código por SMS');
  await expectTitle(page, 'Código enviado');
  await capturePage(page, 'code-sent');

  await openLink(page, 'Próximo paciente');
  await fillPatient(page, '11912345678');
  await pressButton(page, 'Enviar código por SMS');
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePage(page, 'code-form-duplicate');
  await pressButton(page, 'Cancelar o anterior e enviar');
  await openLink(page, 'Próximo paciente');
  server.gateway.isFailing = true;
  await fillPatient(page, '81998761234');
  await pressButton(page, 'Enviar código por SMS');
  await expectTitle(page, 'Código criado');
  await capturePage(page, 'code-sms-failed');

  await openLink(page, 'Códigos emitidos');
  await capturePage(page, 'codes');
  await openLink(page, /^Reenviar para/);
  await capturePage(page, 'code-reissue');
  await page.goBack();
  await openLink(page, /^Cancelar o código/);
  await capturePage(page, 'code-revoke');
  await page.goto(`${server.url}/admin/lists/products`);
  await capturePage(page, 'error-role');

  await otherPage.goto(`${server.url}/admin/nada`);
  await capturePage(otherPage, 'error-not-found');
  await page.goto(`${server.url}/admin/codes/new`);
  await fillPatient(page, '21991234567');
  await page.context().clearCookies();
  await pressButton(page, 'Enviar código por SMS');
  await expectTitle(page, 'Sua sessão terminou');
  await capturePage(page, 'error-session');
});
