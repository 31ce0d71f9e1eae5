import type { Page } from '@playwright/test';
import { callApi, createPhone, createUser, getSmsCode, PASSWORD } from '../support/api';
import { failApi, openApp, pressButton } from '../support/app';
import { createAuthActions, issueClinicCode } from '../support/auth';
import { captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { getButton, submitAndDisconnect } from '../support/faults';
import { expect, test } from '../support/fixtures';

const RESEND_DELAY_MS = 30_000;

async function captureWithText(page: Page, name: string, text: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

async function createClinicUser() {
  const phone = createPhone();
  const acceptance = { consentAccepted: true, disclaimerAccepted: true };
  const body = { code: await issueClinicCode(phone), password: PASSWORD, ...acceptance };
  const { token, user } = await callApi('POST /auth/clinic-code', { body });
  return { token, userId: user.id, phone };
}

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

test('welcome and sign-up', async ({ page, t }) => {
  await page.clock.install();
  const actions = createAuthActions(page, t);
  const [phone, guardianPhone] = [createPhone(), createPhone()];
  const pressContinue = () => pressButton(page, t('common.continue'));
  await openApp(page);
  await captureWithText(page, 'auth-welcome', t('auth.welcome.disclaimer'));
  await pressButton(page, t('auth.welcome.signUp'));
  await captureWithText(page, 'auth-welcome-unaccepted', t('auth.welcome.disclaimerRequired'));

  await actions.openFromWelcome('signUp');
  await captureWithText(page, 'auth-sign-up', t('auth.signUp.title'));
  await pressContinue();
  await captureWithText(page, 'auth-sign-up-invalid', t('auth.fields.phoneInvalid'));
  await actions.fillSignUp(phone, 12);
  await pressContinue();
  await captureWithText(page, 'auth-sign-up-underage', t('auth.signUp.underageTitle'));

  await pressButton(page, t('auth.signUp.backToStart'));
  await pressButton(page, t('auth.welcome.signUp'));
  await actions.fillSignUp(phone, 14);
  await captureScreen(page, 'auth-sign-up-filled');
  await pressContinue();
  await captureWithText(page, 'auth-guardian', t('auth.guardian.title'));
  await actions.fillGuardian(guardianPhone);
  const restoreApi = await failApi(page, 'offline', '/auth');
  await pressContinue();
  await captureWithText(page, 'auth-guardian-offline', t('common.errors.needs_connection'));
  await restoreApi();

  await pressContinue();
  await actions.enterSmsCode('482');
  await captureScreen(page, 'auth-sms-code');
  const code = await getSmsCode(phone);
  await actions.enterSmsCode(getWrongCode(code));
  await expect(page.getByText(t('auth.errors.invalid_code'))).toBeVisible();
  await page.clock.fastForward(RESEND_DELAY_MS);
  await captureWithText(page, 'auth-sms-code-wrong', t('auth.smsCode.resend'));

  await actions.enterSmsCode(code);
  await captureWithText(page, 'auth-guardian-pending', t('auth.guardian.pendingDescription'));
  const wrongGuardianCode = getWrongCode(await getSmsCode(guardianPhone));
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    await expect(actions.getField(t('auth.fields.smsCode'))).toBeEmpty();
    await actions.enterSmsCode(wrongGuardianCode);
  }
  await captureWithText(page, 'auth-guardian-no-code', t('auth.guardian.noCodeDescription'));
});

test('clinic code', async ({ page, t }) => {
  const actions = createAuthActions(page, t);
  const phone = createPhone();
  const code = await issueClinicCode(phone);
  await openApp(page);
  await actions.openFromWelcome('clinicCode');
  await captureWithText(page, 'auth-clinic-code', t('auth.clinicCode.title'));

  // Injected, because the real limit would block this address for every later test.
  const json = { statusCode: 429, errorCode: 'too_many_attempts', message: 'Injected failure.' };
  const headers = { 'Retry-After': '840', 'Access-Control-Expose-Headers': 'Retry-After' };
  await page.route(`${API_URL}/auth/**`, (route) => route.fulfill({ status: 429, headers, json }), {
    times: 1,
  });
  await actions.submitClinicCode(code);
  await captureWithText(page, 'auth-clinic-code-limit', t('common.wait.minutes', { count: 14 }));

  await actions.getField(t('auth.fields.phone')).fill(phone);
  await actions.submitClinicCode(code);
  await captureWithText(page, 'auth-clinic-password', t('auth.clinicCode.passwordTitle'));
  await actions.fillClinicPassword();
  const createButton = getButton(page, t('auth.clinicCode.submit'));
  const reconnect = await submitAndDisconnect(page, 'POST /auth/clinic-code', createButton);
  await captureWithText(page, 'auth-clinic-unconfirmed', t('common.write.unconfirmed'));
  await reconnect();
  await expect(getButton(page, t('common.continue'))).toBeEnabled();
  await captureScreen(page, 'auth-clinic-result');
});

test('unverified and displaced phones', async ({ page, t }) => {
  const actions = createAuthActions(page, t);
  const user = await createClinicUser();
  await callApi('PUT /me/profile', {
    user,
    body: { budget: 'mid', city: null, sensitivities: [] },
  });
  await openApp(page, user);
  await captureWithText(page, 'auth-phone-notice', t('auth.changePhone.unverified.notice'));
  await page.getByText(t('auth.changePhone.unverified.notice')).click();
  await captureWithText(page, 'auth-phone-confirm', t('auth.changePhone.unverified.description'));

  await createUser({ phone: user.phone });
  await page.reload();
  await pressButton(page, t('common.openProfile'));
  await captureWithText(
    page,
    'auth-phone-displaced-notice',
    t('auth.changePhone.displaced.notice'),
  );
  await page.getByText(t('auth.changePhone.displaced.notice')).last().click();
  const newPhone = createPhone();
  await actions.getField(t('auth.fields.phone')).fill(newPhone);
  await actions.getField(t('auth.changePassword.currentPassword')).fill('wrong-password');
  await pressButton(page, t('auth.reset.sendCode'));
  await captureWithText(
    page,
    'auth-phone-displaced',
    t('auth.changePassword.currentPasswordWrong'),
  );

  await actions.getField(t('auth.changePassword.currentPassword')).fill(PASSWORD);
  await pressButton(page, t('auth.reset.sendCode'));
  await captureWithText(page, 'auth-phone-code', t('auth.smsCode.title'));
  await actions.enterSmsCode(await getSmsCode(newPhone));
  await captureWithText(page, 'auth-phone-saved', t('auth.changePhone.saved'));
  await pressButton(page, t('auth.changePhone.link'));
  await captureWithText(page, 'auth-phone-change', t('auth.changePhone.newPhone'));

  await pressButton(page, t('common.back'));
  await pressButton(page, t('profile.links.RedeemClinicCode'));
  await pressButton(page, t('auth.clinicCode.redeem'));
  await captureWithText(page, 'auth-clinic-redeem', t('auth.clinicCode.analysisConsentRequired'));
});

test('outage and recovery code', async ({ page, t }) => {
  const actions = createAuthActions(page, t);
  const { phone } = await createUser();
  for (let index = 0; index < 4; index++) await callApi('POST /auth/reset', { body: { phone } });
  await openApp(page);
  await actions.openFromWelcome('signIn');
  await page.route(`${API_URL}/**`, (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await actions.signIn(phone, PASSWORD);
  await captureWithText(page, 'auth-sign-in-outage', t('common.connection.error.outage'));
  await page.unroute(`${API_URL}/**`);

  await pressButton(page, t('auth.signIn.forgotPassword'));
  await pressButton(page, t('auth.reset.sendCode'));
  await expect(actions.getField(t('auth.reset.recoveryCode'))).toBeVisible();
  await actions.getField(t('auth.reset.recoveryCode')).fill(await getSmsCode(phone));
  await captureScreen(page, 'auth-reset-recovery');
});

test('change password, expired session, sign-in and reset', async ({ page, t }) => {
  const actions = createAuthActions(page, t);
  const { phone } = await createClinicUser();
  const user = await createUser();
  await openApp(page, user);
  await pressButton(page, t('common.openProfile'));
  await pressButton(page, t('profile.links.ChangePassword'));
  await actions.getField(t('auth.changePassword.currentPassword')).fill('wrong-password');
  await actions.getField(t('auth.fields.newPassword')).fill(PASSWORD);
  await pressButton(page, t('auth.changePassword.submit'));
  await captureWithText(
    page,
    'auth-change-password',
    t('auth.changePassword.currentPasswordWrong'),
  );

  await callApi('POST /auth/logout', { user });
  await pressButton(page, t('auth.changePassword.submit'));
  await captureWithText(page, 'auth-welcome-expired', t('common.errors.invalid_session'));

  await actions.openFromWelcome('signIn');
  await captureWithText(page, 'auth-sign-in', t('auth.signIn.title'));
  await actions.signIn(phone, 'wrong-password');
  await captureWithText(page, 'auth-sign-in-wrong', t('auth.errors.invalid_credentials'));

  await pressButton(page, t('auth.signIn.forgotPassword'));
  await captureWithText(page, 'auth-reset', t('auth.reset.title'));
  await pressButton(page, t('auth.reset.sendCode'));
  await captureWithText(page, 'auth-reset-confirm', t('auth.reset.confirmTitle'));
  await actions.enterSmsCode(await getSmsCode(phone));
  await actions.getField(t('auth.fields.newPassword')).fill(PASSWORD);
  await pressButton(page, t('auth.reset.submit'));
  await captureWithText(page, 'auth-reset-birth-date', t('auth.errors.birth_date_required'));
});
