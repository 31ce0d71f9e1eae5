import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { components } from '../../src/api/schema';
import { type ApiUser, callApi, createAnalysis, createUser } from './api';
import { openApp, openTab } from './app';

export type Routine = components['schemas']['Routine'];

export function getRoutine(user: ApiUser): Promise<Routine> {
  return callApi('GET /routine', { user });
}

export async function createUserWithRoutine(profile = {}): Promise<ApiUser> {
  const user = await createUser({ profile });
  await createAnalysis(user);
  await callApi('POST /routine/build', { user });
  return user;
}

export async function selectPeriod(page: Page, t: TFunction, period: 'am' | 'pm') {
  const tab = page.getByRole('tab', { name: t(`terms.period.${period}`), exact: true });
  await tab.click();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
}

export async function openRoutineTab(page: Page, t: TFunction, user: ApiUser) {
  await openApp(page, user);
  await openTab(page, t('common.tabs.Routine'));
}
