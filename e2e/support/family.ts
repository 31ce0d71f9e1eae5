import type { Page } from '@playwright/test';
import { type ApiUser, callApi, createAnalysis, createUser } from './api';

export const GUARDIAN_NAME = 'Marta Souza';

/** Signs up a minor with a routine who names `guardianPhone`. From 16 no link exists yet. */
export async function createMinor(guardianPhone: string, age = 14): Promise<ApiUser> {
  const minor = await createUser({ age, guardian: { name: GUARDIAN_NAME, phone: guardianPhone } });
  await createAnalysis(minor);
  await callApi('POST /routine/build', { user: minor, body: { pace: 'complete' } });
  return minor;
}

export function setControls(guardian: ApiUser, minor: ApiUser, body: object) {
  return callApi(`PATCH /family/minors/${minor.userId}`, { user: guardian, body });
}

/** A guardian without a profile, and a linked minor called Júlia. */
export async function createFamily(age = 14) {
  const guardian = await createUser({ profile: null, hasAnalysisConsent: false });
  const minor = await createMinor(guardian.phone, age);
  if (age >= 16) {
    await callApi('POST /supervision/invitation', { user: minor });
    const body = { isAccepted: true };
    await callApi(`POST /family/invitations/${minor.userId}/answer`, { user: guardian, body });
  }
  await setControls(guardian, minor, { nickname: 'Júlia' });
  return { guardian, minor };
}

/** Presses the row or card whose title is `title`. */
export function openRow(page: Page, title: string) {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    .filter({ visible: true })
    .last()
    .click();
}
