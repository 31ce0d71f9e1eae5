import type { Database } from '../../database/database.js';
import { findUserByPhone, updateUser } from '../users/users.queries.js';
import {
  deleteVerifications,
  type VerificationKey,
} from '../verifications/verifications.queries.js';

export function deleteResetCodes(database: Database, key: VerificationKey): void {
  deleteVerifications(database, 'password_reset', key);
  deleteVerifications(database, 'password_recovery', key);
}

/**
 * Frees `phone` for `userId`, or for a new account, after an SMS code has proved it. Another
 * account's unverified claim ends; that account keeps its data, sessions and sign-in.
 */
export function releaseOtherClaims(database: Database, phone: string, userId?: string): void {
  const claimant = findUserByPhone(database, phone);
  if (claimant && claimant.id !== userId) {
    if (claimant.phoneVerifiedAt !== null) throw new Error('Two accounts verified one phone.');
    updateUser(database, claimant.id, { phone: null, displacedPhone: phone });
  }
  // Deleting every other open code for the phone is what prevents the error above.
  deleteVerifications(database, 'sign_up', { phone });
  deleteVerifications(database, 'phone_change', { phone });
  deleteResetCodes(database, { phone });
}
