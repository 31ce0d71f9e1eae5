import { expect, type Page, test } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { components } from '../../src/api/schema';

type Analysis = components['schemas']['Analysis'];

export function findClinicAnalysis(analyses: Analysis[]): Analysis {
  const analysis = analyses.find(({ source }) => source === 'clinic');
  if (!analysis) throw new Error('analyses has no item with source "clinic".');
  return analysis;
}

/** Pages the open calendar forward to the day of `instant`, and selects it. */
export async function selectCalendarDay(page: Page, t: TFunction, instant: string) {
  const { locale, timezoneId } = test.info().project.use;
  const dayName = new Date(instant).toLocaleDateString(locale === 'en' ? 'en-GB' : locale, {
    day: 'numeric',
    month: 'long',
    timeZone: timezoneId,
  });
  const calendar = page.getByRole('dialog');
  const day = calendar.getByRole('radio', { name: `, ${dayName}` });
  await expect(calendar).toBeVisible();
  while (!(await day.isVisible())) {
    await calendar.getByRole('button', { name: t('common.nextMonth') }).click();
  }
  await day.click();
}
