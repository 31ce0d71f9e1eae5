import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import {
  callApi,
  createAnalysis,
  createPhone,
  createUser,
  getSmsCode,
  PASSWORD,
} from './support/api';
import { openApp, pressButton } from './support/app';
import { createAuthActions, issueClinicCode } from './support/auth';
import { submitWithLostResponse } from './support/faults';
import { expect, test } from './support/fixtures';

function logIn(phone: string, password = PASSWORD) {
  return callApi('POST /auth/login', { body: { phone, password } });
}

function expectHeading(page: Page, name: string) {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Signs up a 14-year-old up to the screen for the guardian's code. */
async function signUpMinor(page: Page, t: TFunction) {
  const actions = createAuthActions(page, t);
  const [phone, guardianPhone] = [createPhone(), createPhone()];
  await openApp(page);
  await actions.openFromWelcome('signUp');
  await actions.fillSignUp(phone, 14);
  await pressButton(page, 'Continuar');
  await actions.fillGuardian(guardianPhone);
  await pressButton(page, 'Continuar');
  await expectHeading(page, 'Confira seu SMS');
  await actions.enterSmsCode(await getSmsCode(phone));
  await expectHeading(page, 'Falta seu responsável');
  return { actions, phone };
}

test('acceptance check 1: Sign-up age block', async ({ page, t }) => {
  const actions = createAuthActions(page, t);
  const phone = createPhone();
  await openApp(page);
  await actions.openFromWelcome('signUp');

  await actions.fillSignUp(phone, 12);
  await pressButton(page, 'Continuar');

  await expect(page.getByText('Não criamos uma conta nem guardamos seus dados.')).toBeVisible();
  expect(await getSmsCode(phone)).toBeNull();
  await expect(logIn(phone)).rejects.toThrow('invalid_credentials');
});

test('acceptance check 2: Minor needs guardian', async ({ page, t }) => {
  const { phone } = await signUpMinor(page, t);

  await page.reload();

  await expectHeading(page, 'Falta seu responsável');
  await expect(page.getByRole('tab')).toHaveCount(0);
  const { token, user } = await logIn(phone);
  expect(user.status).toBe('pending_guardian');
  const minor = { token, userId: user.id, phone };
  await expect(createAnalysis(minor)).rejects.toThrow('guardian_required');
});

test('acceptance check 10: Clinic code', async ({ page, otherPage, t }) => {
  const actions = createAuthActions(page, t);
  const phone = createPhone();
  const code = await issueClinicCode(phone);
  await openApp(page);
  await actions.openFromWelcome('clinicCode');

  await actions.submitClinicCode(code.toLowerCase());
  await actions.fillClinicPassword();
  await pressButton(page, 'Criar conta');

  await expect(page.getByText('Aspecto ressecado').first()).toBeVisible();
  await pressButton(page, 'Continuar');
  await expectHeading(page, t('profile.questions.budget.title'));
  const { items } = await callApi('GET /analysis', { user: await logIn(phone) });
  expect(items).toMatchObject([{ source: 'clinic' }]);

  const otherActions = createAuthActions(otherPage, t);
  await openApp(otherPage);
  await otherActions.openFromWelcome('clinicCode');
  await otherActions.submitClinicCode(code);
  await expect(otherPage.getByRole('alert')).toContainText('já foi usado');
});

test("a clinic's minor moves to an own phone, and names the first as the guardian's", async ({
  page,
  t,
}) => {
  const actions = createAuthActions(page, t);
  const [guardianPhone, ownPhone] = [createPhone(), createPhone()];
  await openApp(page);
  await actions.openFromWelcome('clinicCode');
  await actions.submitClinicCode(await issueClinicCode(guardianPhone, 15));
  await actions.fillClinicPassword();
  await pressButton(page, 'Criar conta');

  await pressButton(page, /^A clínica cadastrou você/);
  await actions.getField('Celular').fill(ownPhone);
  await actions.getField('Senha atual').fill(PASSWORD);
  await pressButton(page, 'Enviar código');
  await expect(actions.getField(t('auth.fields.smsCode'))).toBeVisible();
  await actions.enterSmsCode(await getSmsCode(ownPhone));
  await actions.fillGuardian(guardianPhone);
  await pressButton(page, 'Continuar');
  await expect(actions.getField(t('auth.fields.smsCode'))).toBeVisible();
  await actions.enterSmsCode(await getSmsCode(guardianPhone));

  await expect(page.getByText('Aspecto ressecado').first()).toBeVisible();
});

test('going back through the sign-up steps keeps the field values', async ({ page, t }) => {
  const actions = createAuthActions(page, t);
  await openApp(page);
  await actions.openFromWelcome('signUp');
  await actions.fillSignUp(createPhone(), 16);
  await pressButton(page, 'Continuar');
  await actions.fillGuardian(createPhone());
  await pressButton(page, 'Continuar');
  await expectHeading(page, 'Confira seu SMS');

  await pressButton(page, 'Voltar');
  await expect(actions.getField('Nome do responsável')).toHaveValue('Marta Albuquerque');
  await pressButton(page, 'Voltar');

  await expect(actions.getField('Senha')).toHaveValue(PASSWORD);
});

test("the code sent to a guardian's corrected phone activates the minor", async ({ page, t }) => {
  const { actions } = await signUpMinor(page, t);
  const correctedPhone = createPhone();
  await pressButton(page, 'Corrigir os dados do responsável');
  await actions.getField('Celular do responsável').fill(correctedPhone);
  await pressButton(page, 'Continuar');
  await expectHeading(page, 'Falta seu responsável');

  await actions.enterSmsCode(await getSmsCode(correctedPhone));

  await expectHeading(page, t('profile.questions.budget.title'));
});

test('a forgotten password is replaced by SMS', async ({ page, t }) => {
  const actions = createAuthActions(page, t);
  const { phone } = await createUser();
  await openApp(page);
  await actions.openFromWelcome('signIn');
  await actions.signIn(phone, 'senha-esquecida');
  await expect(page.getByRole('alert')).toHaveText('Celular ou senha incorretos.');

  await pressButton(page, 'Esqueci a senha');
  await pressButton(page, 'Enviar código');
  await expectHeading(page, 'Crie uma nova senha');
  await actions.enterSmsCode(await getSmsCode(phone));
  await actions.getField('Nova senha').fill('minha-nova-senha');
  await pressButton(page, 'Salvar e entrar');

  await expect(page.getByRole('tab', { name: 'Início' })).toBeVisible();
  expect((await logIn(phone, 'minha-nova-senha')).user.phone).toBe(phone);
});

test('a signed-in user consents and redeems a clinic code from Profile', async ({ page, t }) => {
  const actions = createAuthActions(page, t);
  const user = await createUser({ hasAnalysisConsent: false });
  await openApp(page, user);
  await pressButton(page, 'Abrir perfil');
  await pressButton(page, 'Usar código da clínica');

  await actions.pressCheckbox();
  await submitWithLostResponse(page, 'POST /me/clinic-code', async () =>
    actions.submitClinicCode(await issueClinicCode(user.phone)),
  );

  await expect(page.getByRole('button', { name: 'Montar rotina' })).toBeVisible();
  expect((await callApi('GET /me', { user })).analysisConsentAt).not.toBeNull();
});
