import { callApi, createAnalysis, createUser } from '../support/api';
import { openApp, openTab, pressButton } from '../support/app';
import { getButton, submitWithLostResponse } from '../support/faults';
import { expect, test } from '../support/fixtures';

test.use({ timezoneId: 'America/Manaus' });

test('the time zone, the profile, the consent and the language survive lost responses', async ({
  page,
  t,
}) => {
  const user = await createUser({ profile: null, hasAnalysisConsent: false });
  await submitWithLostResponse(page, 'PUT /me/time-zone', () => openApp(page, user));

  await page.getByRole('radio', { name: 'Econômico' }).click();
  while (!(await getButton(page, 'Concluir').isVisible())) {
    await pressButton(page, /^(Continuar|Pular)/);
  }
  await submitWithLostResponse(page, 'PUT /me/profile', getButton(page, 'Concluir'));

  await pressButton(page, t('home.firstAnalysis.action'));
  await page.getByRole('checkbox', { name: /Autorizo o Viço/ }).click();
  await submitWithLostResponse(page, 'PUT /me/analysis-consent', getButton(page, 'Continuar'));
  await expect(page.getByRole('checkbox', { name: /Autorizo o Viço/ })).toBeHidden();
  await page.reload();

  await pressButton(page, 'Abrir perfil');
  await submitWithLostResponse(
    page,
    'PUT /me/language',
    page.getByRole('tab', { name: 'English' }),
  );
  expect(await callApi('GET /me', { user })).toMatchObject({
    timeZone: 'America/Manaus',
    language: 'en',
    profile: { budget: 'low' },
  });
});

test('deleting analyses and withdrawing the consent survive lost responses', async ({ page }) => {
  const user = await createUser();
  await createAnalysis(user);
  await createAnalysis(user, 'acne_increased');
  await openApp(page, user);
  await openTab(page, 'Evolução');
  await pressButton(page, 'Editar');
  await getButton(page, /^Excluir a análise de/)
    .first()
    .click();

  await submitWithLostResponse(page, 'DELETE /analysis/{id}', getButton(page, 'Excluir análise'));
  await expect(page.getByText('1 análise', { exact: true })).toBeVisible();

  await pressButton(page, 'Abrir perfil');
  await pressButton(page, 'Privacidade');
  await pressButton(page, 'Retirar autorização');
  await page.getByRole('checkbox', { name: 'Apagar também' }).click();
  await submitWithLostResponse(page, 'DELETE /analysis', () =>
    submitWithLostResponse(page, 'DELETE /me/analysis-consent', getButton(page, 'Retirar')),
  );
  await expect(page.getByText('Autorização retirada.')).toBeVisible();
});
