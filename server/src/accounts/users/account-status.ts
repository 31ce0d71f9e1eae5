import { ADULT_AGE } from './age.js';
import type { GuardianRow } from './guardians.tables.js';

export const ACKNOWLEDGEMENT_AGE = 16;

export const ACCOUNT_STATUSES = ['pending_guardian', 'active'] as const;
export type AccountStatus = (typeof ACCOUNT_STATUSES)[number];

/** The guardian step that `age` requires, or `null` for an adult. */
export function getGuardianMode(age: number): GuardianRow['mode'] | null {
  if (age >= ADULT_AGE) return null;
  return age >= ACKNOWLEDGEMENT_AGE ? 'acknowledgement' : 'supervision';
}

/** Derived on every request and never stored, because it changes on birthdays. */
export function getAccountStatus(
  age: number,
  guardian: Pick<GuardianRow, 'phoneVerifiedAt'> | null,
): AccountStatus {
  const mode = getGuardianMode(age);
  if (mode === null) return 'active';
  if (guardian === null) return 'pending_guardian';
  return mode === 'acknowledgement' || guardian.phoneVerifiedAt !== null
    ? 'active'
    : 'pending_guardian';
}
