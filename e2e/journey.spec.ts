import { allowCamera, answerSkinQuestions, capturePhoto } from './support/analysis';
import { createPhone, getSmsCode } from './support/api';
import { openApp, pressButton } from './support/app';
import { createAuthActions } from './support/auth';
import { expect, test } from './support/fixtures';
import { buildRoutine } from './support/routine';

test('a new adult goes from Welcome to a routine built from a selfie', async ({ page, t }) => {
  const phone = createPhone();
  const { openFromWelcome, fillSignUp, enterSmsCode, pressCheckbox } = createAuthActions(page, t);
  await allowCamera(page);
  await openApp(page);

  await openFromWelcome('signUp');
  await fillSignUp(phone, 29);
  await pressButton(page, 'Continuar');
  await expect(page.getByRole('heading', { name: 'Confira seu SMS' })).toBeVisible();
  await enterSmsCode(await getSmsCode(phone));

  await page.getByRole('radio', { name: 'Econômico' }).click();
  await pressButton(page, 'Continuar');
  await page.getByRole('searchbox').fill('recife');
  await pressButton(page, 'Recife, PE');
  await pressButton(page, 'Continuar');
  await page.getByRole('radio', { name: 'Masculino' }).click();
  await pressButton(page, 'Continuar');
  await page.getByRole('checkbox', { name: 'Fragrância' }).click();
  await pressButton(page, 'Concluir');

  await pressButton(page, 'Fazer minha análise');
  await pressCheckbox();
  await pressButton(page, 'Continuar');
  await answerSkinQuestions(page, t);
  await capturePhoto(page, t);
  await pressButton(page, 'Analisar');
  await buildRoutine(page, t);

  await page.getByRole('tab', { name: 'Manhã' }).click();
  await expect(page.getByRole('checkbox', { name: /Proteção solar|FPS/ })).toBeVisible();
});
