import type { SmsPool } from '../../sms/sms-budget.tables.js';
import type { AttemptKind } from './attempts.tables.js';
import type { VerificationPurpose } from './verifications.tables.js';

interface VerificationRule {
  codeLength: number;
  lifetimeMinutes: number;
  countsWrongCodes: boolean;
  pool: SmsPool;
  recipientLimits: AttemptKind[];
}

const SHORT_CODE = { codeLength: 6, lifetimeMinutes: 10, countsWrongCodes: true };
const NEW_PHONE: VerificationRule = { ...SHORT_CODE, pool: 'new_phone', recipientLimits: ['sms'] };

export const VERIFICATION_RULES: Record<VerificationPurpose, VerificationRule> = {
  sign_up: NEW_PHONE,
  guardian: NEW_PHONE,
  new_guardian: NEW_PHONE,
  current_guardian: NEW_PHONE,
  phone_change: NEW_PHONE,
  password_reset: {
    ...SHORT_CODE,
    pool: 'reset',
    recipientLimits: ['reset_sms', 'daily_reset_sms'],
  },
  // Anyone can use up the resets of a phone, and the attempts of a short code. This code is too long
  // to guess, so it needs no limit that a stranger could reach.
  password_recovery: {
    codeLength: 12,
    lifetimeMinutes: 24 * 60,
    countsWrongCodes: false,
    pool: 'recovery',
    recipientLimits: ['recovery_sms'],
  },
};
