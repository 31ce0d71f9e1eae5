import type { Locator, Page } from '@playwright/test';
import {
  callApi,
  createAnalysis,
  createPhone,
  createUser,
  getSmsCode,
  logInAs,
  PASSWORD,
} from '../support/api';
import { failApi, openApp, pressButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';

function openRow(page: Page, title: string) {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    .click();
}

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

async function createMinor() {
  const phone = createPhone();
  const guardian = { name: 'Maria Aparecida dos Santos', phone: createPhone(), acknowledged: true };
  const birthDate = `${new Date().getFullYear() - 17}-01-01`;
  const consents = { consentAccepted: true, disclaimerAccepted: true };
  const { verificationId } = await callApi('POST /auth/signup', {
    body: { phone, password: PASSWORD, birthDate, guardian, ...consents },
  });
  const body = { verificationId, code: await getSmsCode(phone) };
  const session = await callApi('POST /auth/verify', { body });
  const user = { token: session.token, userId: session.user.id, phone };
  await callApi('PUT /me/profile', {
    user,
    body: { budget: 'low', city: null, sensitivities: [] },
  });
  return user;
}

test('profile setup', async ({ page, t }) => {
  await openApp(page, await createUser({ profile: null }));
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'profile-setup-budget');

  let restoreApi = await failApi(page, 'pending', '/cities');
  await pressButton(page, t('common.continue'));
  await captureScreen(page, 'profile-setup-city-loading');
  await restoreApi();
  restoreApi = await failApi(page, 'offline', '/cities');
  await page.getByRole('searchbox').fill('sao jo');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'profile-setup-city-offline');
  await restoreApi();
  await page.getByRole('searchbox').fill('estocolmo');
  await expect(page.getByText(t('profile.citySearch.empty'))).toBeVisible();
  await captureScreen(page, 'profile-setup-city-empty');
  await page.getByRole('searchbox').fill('');
  await expect(page.getByText('Aracaju, SE')).toBeVisible();
  await captureScreen(page, 'profile-setup-city');
  await pressButton(page, 'Belo Horizonte, MG');
  await captureScreen(page, 'profile-setup-climate');

  await pressButton(page, t('common.continue'));
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'profile-setup-sex');
  await pressButton(page, t('common.continue'));
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'profile-setup-sensitivities');
  await pressButton(page, t('common.continue'));
  await captureScreen(page, 'profile-setup-pregnancy');
  await failApi(page, 'error', '/me/profile');
  await pressButton(page, t('profile.setup.finish'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'profile-setup-error');
});

test('profile, privacy and data rights', async ({ page, t }) => {
  const user = await createUser({
    profile: { sensitivities: ['fragrance', 'essential_oils'], toneOverride: 4 },
  });
  await createAnalysis(user);
  await openApp(page, user);
  await pressButton(page, t('common.openProfile'));
  await captureScreen(page, 'profile');
  await scrollToTop(page.getByRole('heading', { name: t('profile.sections.care') }));
  await captureScreen(page, 'profile-account');
  await pressButton(page, t('profile.signOut.action'));
  await captureScreen(page, 'profile-sign-out');
  await pressButton(page, t('common.cancel'));

  for (const [key, name] of [
    ['tone', 'tone'],
    ['skinType', 'skin-type'],
  ] as const) {
    await openRow(page, t(`profile.traits.${key}`));
    await captureScreen(page, `profile-edit-${name}`);
    await pressButton(page, t('common.back'));
  }
  for (const document of ['privacy', 'terms', 'credits'] as const) {
    await openRow(page, t(`profile.legal.${document}.name`));
    await captureScreen(page, `profile-legal-${document}`);
    await pressButton(page, t('common.back'));
  }

  await openRow(page, t('profile.links.Privacy'));
  await captureScreen(page, 'profile-privacy');
  await pressButton(page, t('profile.consent.revoke'));
  await captureScreen(page, 'profile-privacy-revoke');
  await pressButton(page, t('profile.consent.revokeConfirm'));
  await expect(page.getByText(t('profile.consent.revoked'))).toBeVisible();
  await captureScreen(page, 'profile-privacy-revoked');
  await expect(page.getByText(t('profile.consent.revoked'))).toBeHidden();
  await pressButton(page, t('common.back'));

  await openRow(page, t('profile.links.DataRights'));
  await captureScreen(page, 'profile-data-rights');
  await failApi(page, 'offline');
  await pressButton(page, t('profile.dataRights.export'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'profile-data-rights-offline');
  await pressButton(page, t('profile.dataRights.delete'));
  await captureScreen(page, 'profile-delete');
  await page.getByRole('textbox').fill('DELETE');
  await pressButton(page, t('profile.deletion.confirm'));
  await captureScreen(page, 'profile-delete-offline');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));
  await scrollToTop(page.getByText(t('common.offlineBanner')).last());
  await captureScreen(page, 'profile-offline');
});

test('profile of a minor and of a professional', async ({ page, t }) => {
  await openApp(page, await createMinor());
  await pressButton(page, t('common.openProfile'));
  await scrollToTop(page.getByRole('heading', { name: t('profile.sections.guardian') }));
  await captureScreen(page, 'profile-guardian');

  await openApp(page, await logInAs('professional'));
  await pressButton(page, t('common.openProfile'));
  await expect(page.getByText(t('profile.links.ProfessionalArea'))).toBeVisible();
  await captureScreen(page, 'profile-professional');
});
