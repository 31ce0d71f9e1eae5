import type { Page } from '@playwright/test';
import { callApi, createPhone, createUser, getSmsCode, PASSWORD } from '../support/api';
import { failApi, openApp, pressButton } from '../support/app';
import { createAuthActions, issueClinicCode } from '../support/auth';
import { getButton, submitAndDisconnect, submitWithLostResponse } from '../support/faults';
import { expect, test } from '../support/fixtures';

function expectHeading(page: Page, name: string) {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}

test("a minor's sign-up survives a lost response at every step", async ({ page, t }) => {
  const actions = createAuthActions(page, t);
  const [phone, guardianPhone] = [createPhone(), createPhone()];
  const enterCode = (recipient: string) => async () =>
    actions.enterSmsCode(await getSmsCode(recipient));
  await openApp(page);
  await actions.openFromWelcome('signUp');
  await actions.fillSignUp(phone, 14);
  await pressButton(page, 'Continuar');
  await actions.fillGuardian(createPhone());

  await submitWithLostResponse(page, 'POST /auth/signup', getButton(page, 'Continuar'));
  await submitWithLostResponse(page, 'POST /auth/verify', enterCode(phone));
  await pressButton(page, 'Corrigir os dados do responsável');
  await actions.getField('Celular do responsável').fill(guardianPhone);
  await submitWithLostResponse(page, 'PUT /guardian', getButton(page, 'Continuar'));
  await submitWithLostResponse(page, 'POST /guardian/confirm', enterCode(guardianPhone));

  await expectHeading(page, t('profile.questions.budget.title'));
});

test('a clinic sign-up survives lost responses, a double tap and a restart', async ({
  page,
  t,
}) => {
  const actions = createAuthActions(page, t);
  const code = await issueClinicCode(createPhone());
  await openApp(page);
  await actions.openFromWelcome('clinicCode');
  await submitWithLostResponse(page, 'POST /auth/clinic-code/check', () =>
    actions.submitClinicCode(code),
  );
  await actions.fillClinicPassword();
  const buttonBox = await getButton(page, 'Criar conta').boundingBox();

  await submitWithLostResponse(page, 'POST /auth/clinic-code', getButton(page, 'Criar conta'));
  await page.mouse.click(buttonBox.x + 50, buttonBox.y + 20);

  await expect(page.getByText('Aspecto ressecado').first()).toBeVisible();
  await page.reload();
  await expect(page.getByText('Aspecto ressecado').first()).toBeVisible();
});

test('a reset, a password change and a phone change survive lost responses', async ({
  page,
  t,
}) => {
  const actions = createAuthActions(page, t);
  const { phone } = await createUser();
  const newPhone = createPhone();
  await openApp(page);
  await actions.openFromWelcome('signIn');
  await actions.getField('Celular').fill(phone);
  await pressButton(page, 'Esqueci a senha');

  await submitWithLostResponse(page, 'POST /auth/reset', getButton(page, 'Enviar código'));
  await actions.enterSmsCode(await getSmsCode(phone));
  await actions.getField('Nova senha').fill('senha-provisoria');
  await submitWithLostResponse(
    page,
    'POST /auth/reset/confirm',
    getButton(page, 'Salvar e entrar'),
  );

  await pressButton(page, 'Abrir perfil');
  await pressButton(page, 'Alterar senha');
  await actions.getField('Senha atual').fill('senha-provisoria');
  await actions.getField('Nova senha').fill(PASSWORD);
  await submitWithLostResponse(page, 'PUT /me/password', getButton(page, 'Salvar nova senha'));
  await expect(page.getByText('Senha alterada.')).toBeVisible();

  await pressButton(page, 'Alterar celular');
  await actions.getField('Novo celular').fill(newPhone);
  await actions.getField('Senha atual').fill(PASSWORD);
  await submitWithLostResponse(page, 'POST /me/phone', getButton(page, 'Enviar código'));
  await submitWithLostResponse(page, 'POST /me/phone/confirm', async () =>
    actions.enterSmsCode(await getSmsCode(newPhone)),
  );
  await expect(page.getByText(`-${newPhone.slice(-4)}`)).toBeVisible();
});

test('a sign-in by the return key is sent once, and an offline sign-out revokes its token', async ({
  page,
  t,
}) => {
  const actions = createAuthActions(page, t);
  const { phone } = await createUser();
  await openApp(page);
  await actions.openFromWelcome('signIn');
  await actions.getField('Celular').fill(phone);
  await actions.getField('Senha').fill(PASSWORD);
  await submitWithLostResponse(page, 'POST /auth/login', async () => {
    await actions.getField('Senha').press('Enter');
    await actions.getField('Senha').press('Enter');
  });
  await pressButton(page, 'Abrir perfil');
  const user = JSON.parse(await page.evaluate(() => localStorage.getItem('session')));

  const reconnect = await failApi(page, 'offline');
  await pressButton(page, t('profile.signOut.action'));
  await pressButton(page, t('profile.signOut.confirm'));
  await expect(page.getByText(t('auth.welcome.disclaimer'))).toBeVisible();
  await page.reload();
  await expect(page.getByText(t('auth.welcome.disclaimer'))).toBeVisible();
  await reconnect();

  await expect(() => expect(callApi('GET /me', { user })).rejects.toThrow('401')).toPass();
});

test('a deletion whose response is lost clears the device after a restart', async ({ page, t }) => {
  const user = await createUser();
  await openApp(page, user);
  const reminders = { am: { isEnabled: true, hour: 7, minute: 0 }, pm: { isEnabled: false } };
  const settings = { version: 1, state: { settingsByUserId: { [user.userId]: reminders } } };
  await page.evaluate(
    (value) => localStorage.setItem('reminder-settings', value),
    JSON.stringify(settings),
  );
  await page.reload();
  await pressButton(page, 'Abrir perfil');
  await pressButton(page, 'Exportar ou excluir dados');
  await pressButton(page, 'Excluir minha conta');
  await page.getByLabel('Digite DELETE para confirmar').fill('DELETE');

  const deleteButton = getButton(page, 'Excluir para sempre');
  const reconnect = await submitAndDisconnect(page, 'DELETE /me', deleteButton);
  await expect(page.getByRole('alert')).toHaveText(t('common.write.unconfirmed'));
  await page.reload();
  await reconnect();

  await expect(page.getByText(t('auth.welcome.accountDeleted'))).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(user.userId);
});
