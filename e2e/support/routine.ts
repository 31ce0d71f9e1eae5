import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { components } from '../../src/api/schema';
import { type ApiUser, callApi, createAnalysis, createUser } from './api';
import { openApp, openTab, pressButton } from './app';

export type Routine = components['schemas']['Routine'];

export function getRoutine(user: ApiUser): Promise<Routine> {
  return callApi('GET /routine', { user });
}

export async function createUserWithRoutine(profile = {}, pace = 'complete'): Promise<ApiUser> {
  const user = await createUser({ profile });
  await createAnalysis(user);
  await callApi('POST /routine/build', { user, body: { pace } });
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

export function getStepCheckbox(page: Page, t: TFunction, category: string) {
  return page.getByRole('checkbox', { name: new RegExp(`^${t(`terms.category.${category}`)}`) });
}

export async function openStepDetails(page: Page, t: TFunction, product: string) {
  await pressButton(page, t('routine.step.details', { product }));
  await expect(page.getByRole('dialog')).toBeVisible();
}

/** From a "Build routine" button, through the setup with its defaults, to the Routine tab. */
export async function buildRoutine(page: Page, t: TFunction) {
  await pressButton(page, t('routine.empty.build'));
  await pressButton(page, t('routine.setup.goals.skip'));
  await pressButton(page, t('routine.empty.build'));
  await expect(page.getByRole('checkbox').first()).toBeVisible();
}
