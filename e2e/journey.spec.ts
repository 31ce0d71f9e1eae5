import { allowCamera, capturePhoto } from './support/analysis';
import { createPhone, getSmsCode } from './support/api';
import { openApp } from './support/app';
import { createAuthActions } from './support/auth';
import { expect, test } from './support/fixtures';

test('a new adult goes from Welcome to a routine built from a selfie', async ({ page, t }) => {
  const phone = createPhone();
  const { leaveWelcome, fillSignUp, enterSmsCode, press, pressCheckbox } = createAuthActions(
    page,
    t,
  );
  await allowCamera(page);
  await openApp(page);

  await leaveWelcome('signUp');
  await fillSignUp(phone, 29);
  await press('Continuar');
  await expect(page.getByRole('heading', { name: 'Confira seu SMS' })).toBeVisible();
  await enterSmsCode(await getSmsCode(phone));

  await page.getByRole('radio', { name: 'Econômico' }).click();
  await press('Continuar');
  await page.getByRole('searchbox').fill('recife');
  await press('Recife, PE');
  await press('Continuar');
  await page.getByRole('radio', { name: 'Masculino' }).click();
  await press('Continuar');
  await page.getByRole('checkbox', { name: 'Fragrância' }).click();
  await press('Concluir');

  await press('Fazer minha análise');
  await pressCheckbox();
  await press('Continuar');
  await capturePhoto(page, t);
  await press('Analisar');
  await press('Montar rotina');

  await page.getByRole('tab', { name: 'Manhã' }).click();
  await expect(page.getByRole('checkbox', { name: /Proteção solar|FPS/ })).toBeVisible();
});
