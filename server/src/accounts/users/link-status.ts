import { millisecondsInDay } from 'date-fns/constants';
import { getGuardianMode } from './account-status.js';
import { ADULT_AGE, getAge } from './age.js';
import type { GuardianRow } from './guardians.tables.js';
import type { UserRow } from './users.tables.js';

/** Carriers reassign numbers, so two proofs of one phone further apart may be two people's. */
const SAME_HOLDER_DAYS = 90;

const INVITATION_DAYS = 7;

/**
 * `offered`: the account can accept the link. `needs_phone_proof`: it could, after a new SMS code,
 * because it verified the phone long before the minor named it.
 */
export type LinkStatus = 'linked' | 'offered' | 'needs_phone_proof';

/** A minor's account and guardian record. */
export interface MinorRows {
  user: UserRow;
  guardian: GuardianRow;
}

function isWithinDays(dayCount: number, instant: string, otherInstant = new Date().toISOString()) {
  return Math.abs(Date.parse(instant) - Date.parse(otherInstant)) <= dayCount * millisecondsInDay;
}

/** When the minor offered the link: by the guardian's code, or from 16 by an invitation. */
function findOfferTime({ user, guardian }: MinorRows): string | null {
  if (getGuardianMode(getAge(user.birthDate)) === 'supervision') return guardian.phoneVerifiedAt;
  const { invitedAt } = guardian;
  return invitedAt !== null && isWithinDays(INVITATION_DAYS, invitedAt) ? invitedAt : null;
}

/** Whether an adult who verifies the record's phone now can get the link. */
export function isOfferOpen(minor: MinorRows): boolean {
  const offeredAt = findOfferTime(minor);
  return offeredAt !== null && isWithinDays(SAME_HOLDER_DAYS, offeredAt);
}

/** What `account` is to the minor; `undefined` for a stranger. */
export function findLinkStatus(minor: MinorRows, account: UserRow): LinkStatus | undefined {
  const { user, guardian } = minor;
  if (getAge(user.birthDate) >= ADULT_AGE || getAge(account.birthDate) < ADULT_AGE) return;
  if (account.phone !== guardian.phone || account.phoneVerifiedAt === null) return;
  if (guardian.guardianUserId !== null) {
    return guardian.guardianUserId === account.id ? 'linked' : undefined;
  }
  const offeredAt = findOfferTime(minor);
  if (offeredAt === null) return;
  if (isWithinDays(SAME_HOLDER_DAYS, offeredAt, account.phoneVerifiedAt)) return 'offered';
  return isOfferOpen(minor) ? 'needs_phone_proof' : undefined;
}
