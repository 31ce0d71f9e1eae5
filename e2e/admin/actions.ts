import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { TEST_PASSWORD, TEST_STAFF_LOGINS } from '../../server/dev/test-logins';
import { pressButton } from '../support/app';

const STAFF_PASSWORD = 'uma frase comprida';

export function openLink(page: Page, name: string | RegExp) {
  return page.getByRole('link', { name, exact: true }).first().click();
}

export function openFirstRecord(page: Page) {
  return page.getByRole('table').getByRole('link').first().click();
}

export function expectTitle(page: Page, title: string | RegExp) {
  return expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const name = new RegExp(`^${label.replace(/[()$]/g, '\\$&')}( \\(opcional\\))?$`);
    await page.getByLabel(name).fill(value);
  }
}

export async function signIn(page: Page, serverUrl: string, email: string, password: string) {
  await page.goto(`${serverUrl}/admin`);
  await fillFields(page, { 'E-mail': email, Senha: password });
  await pressButton(page, 'Entrar');
  await expect(page.getByRole('button', { name: 'Sair' })).toBeVisible();
}

/** Needs a seeded server. */
export function signInAs(page: Page, serverUrl: string, role: 'operator' | 'clinic') {
  const login = TEST_STAFF_LOGINS.find((candidate) => candidate.role === role);
  return signIn(page, serverUrl, login?.email ?? '', TEST_PASSWORD);
}

export async function choosePassword(page: Page) {
  await fillFields(page, { 'Nova senha': STAFF_PASSWORD, 'Repita a nova senha': STAFF_PASSWORD });
  await pressButton(page, 'Salvar senha');
  await expect(page.getByRole('status')).toContainText('Senha alterada');
}

export function chooseFile(page: Page, name: string, content: string | Buffer) {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  return page.locator('[type=file]').setInputFiles(file);
}

/** From a list's page to the file's preview. */
export async function uploadSheet(page: Page, name: string, content: string | Buffer) {
  await openLink(page, 'Enviar planilha');
  await chooseFile(page, name, content);
  await pressButton(page, 'Ver o que vai mudar');
  await expectTitle(page, 'Confira o que vai mudar');
}

export async function fillPatient(page: Page, phone: string) {
  await fillFields(page, { Celular: phone, 'Data de nascimento': '17051990' });
  await page.getByRole('radio', { name: 'Oleosa' }).check();
  await page.getByRole('radio', { name: 'V', exact: true }).check();
  await fillFields(page, {
    Textura: '64',
    Oleosidade: '71',
    'Poros aparentes': '52',
    Olheiras: '0',
  });
}

/** Unlike the app's preview, these pages are the product, so a finding of any impact counts. */
export async function checkAccessibility(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({
      resultTypes: ['violations'],
      preload: false,
      rules: { 'target-size': { enabled: true } },
    })
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(findings, `axe findings on ${page.url()}`).toEqual([]);
}

export async function checkPage(page: Page, title: string | RegExp) {
  await expectTitle(page, title);
  await page.waitForLoadState();
  await checkAccessibility(page);
}
