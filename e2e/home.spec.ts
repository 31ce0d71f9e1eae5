import { openApp, openTab } from './support/app';
import { expect, test } from './support/fixtures';
import { createUserWithRoutine, getStepCheckbox } from './support/routine';
import { getMiddayTimeZone } from './support/timeZone';

test.use({ timezoneId: getMiddayTimeZone() });

test('a step checked on Home is checked on the Routine tab', async ({ page, t }) => {
  await openApp(page, await createUserWithRoutine());

  await getStepCheckbox(page, t, 'cleanser').click();
  await openTab(page, 'Rotina');

  await expect(getStepCheckbox(page, t, 'cleanser')).toBeChecked();
});
