import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { callApi, PASSWORD } from './api';
import { pressButton } from './app';

/** 1 January is the same text in day-first and month-first formats. */
function getBirthDateText(age: number) {
  return `01/01/${new Date().getFullYear() - age}`;
}

export async function issueClinicCode(phone: string, age?: number): Promise<string> {
  const query = age ? `?birthDate=${new Date().getFullYear() - age}-01-01` : '';
  return (await callApi(`POST /dev/clinic-codes/${encodeURIComponent(phone)}${query}`)).code;
}

/** The user's actions on the account screens, in the language of `t`. */
export function createAuthActions(page: Page, t: TFunction) {
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });

  const pressCheckbox = () => page.getByRole('checkbox').click();

  return {
    getField,
    pressCheckbox,

    async openFromWelcome(choice: 'signUp' | 'signIn' | 'clinicCode') {
      await pressCheckbox();
      await pressButton(page, t(`auth.welcome.${choice}`));
    },

    async fillSignUp(phone: string, age: number) {
      await getField(t('auth.fields.phone')).fill(phone);
      await getField(t('auth.fields.birthDate')).fill(getBirthDateText(age));
      await getField(t('auth.fields.password')).fill(PASSWORD);
      await pressCheckbox();
    },

    async fillGuardian(phone: string) {
      await getField(t('auth.guardian.name')).fill('Marta Albuquerque');
      await getField(t('auth.guardian.phone')).fill(phone);
      await pressCheckbox();
    },

    async signIn(phone: string, password: string) {
      await getField(t('auth.fields.phone')).fill(phone);
      await getField(t('auth.fields.password')).fill(password);
      await pressButton(page, t('auth.signIn.submit'));
    },

    enterSmsCode: (code: string) => getField(t('auth.fields.smsCode')).fill(code),

    async submitClinicCode(code: string) {
      await getField(t('auth.clinicCode.label')).fill(code);
      await getField(t('auth.clinicCode.label')).press('Enter');
    },

    async fillClinicPassword() {
      await getField(t('auth.fields.password')).fill(PASSWORD);
      for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
    },
  };
}
