import { createAnalysis, createUser } from './support/api';
import { openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { getMiddayTimeZone } from './support/timeZone';

test.use({ timezoneId: getMiddayTimeZone() });

test('a step checked on Home is checked on the Routine tab', async ({ page }) => {
  const user = await createUser();
  await createAnalysis(user);
  await openApp(page, user);
  await page.getByRole('button', { name: 'Montar rotina' }).click();

  await page.getByRole('checkbox', { name: /^Limpeza/ }).click();
  await openTab(page, 'Rotina');

  await expect(page.getByRole('checkbox', { name: 'Limpeza: feito hoje' })).toBeChecked();
});
