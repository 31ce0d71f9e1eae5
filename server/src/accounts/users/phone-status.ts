import type { UserRow } from './users.tables.js';

/** `displaced`: the phone was unverified, and another account has since verified it. */
export const PHONE_STATUSES = ['verified', 'unverified', 'displaced'] as const;

type PhoneColumns = Pick<UserRow, 'phone' | 'phoneVerifiedAt'>;

export function getPhoneStatus({ phone, phoneVerifiedAt }: PhoneColumns) {
  if (phone === null) return 'displaced';
  return phoneVerifiedAt === null ? 'unverified' : 'verified';
}

/** The only phone that may receive the user's data, or link the user to a record. */
export function getVerifiedPhone({ phone, phoneVerifiedAt }: PhoneColumns): string | undefined {
  return phone === null || phoneVerifiedAt === null ? undefined : phone;
}

/** The phone that the user signs in with, which may belong to someone else. */
export function getSignInPhone({ id, phone, displacedPhone }: UserRow): string {
  const signInPhone = phone ?? displacedPhone;
  if (signInPhone === null) throw new Error(`The user ${id} has no phone and no displacedPhone.`);
  return signInPhone;
}
