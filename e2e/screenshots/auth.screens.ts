import type { Page } from '@playwright/test';
import { callApi, createPhone, createUser, getSmsCode, PASSWORD } from '../support/api';
import { failApi, openApp, pressButton } from '../support/app';
import { createAuthActions, issueClinicCode } from '../support/auth';
import { captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

const RESEND_DELAY_MS = 30_000;

async function captureWithText(page: Page, name: string, text: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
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
  await page.clock.fastForward(RESEND_DELAY_MS);
  await expect(page.getByText(t('auth.smsCode.resend'))).toBeVisible();
  await captureWithText(page, 'auth-sms-code-wrong', t('auth.errors.invalid_code'));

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
  const code = await issueClinicCode(createPhone());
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

  await actions.submitClinicCode(code);
  await captureWithText(page, 'auth-clinic-password', t('auth.clinicCode.passwordTitle'));
  await actions.submitClinicPassword();
  await captureWithText(page, 'auth-clinic-result', t('terms.concern.dehydration'));
});

test('change password, expired session, sign-in and reset', async ({ page, t }) => {
  const actions = createAuthActions(page, t);
  const phone = createPhone();
  const acceptance = { consentAccepted: true, disclaimerAccepted: true };
  const body = { code: await issueClinicCode(phone), password: PASSWORD, ...acceptance };
  await callApi('POST /auth/clinic-code', { body });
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
