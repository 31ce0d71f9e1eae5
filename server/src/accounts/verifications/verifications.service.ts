import { randomInt, randomUUID } from 'node:crypto';
import { BadRequestException, Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { hashText } from '../../common/text/hash-text.js';
import { Database } from '../../database/database.js';
import { Job } from '../../database/job.decorator.js';
import { composeSms } from '../../sms/compose-sms.js';
import type { Attempt } from './attempts.service.js';
import { SmsLimitsService } from './sms-limits.service.js';
import { VERIFICATION_RULES } from './verification-rules.js';
import type { UnsentVerification } from './verification-sms.service.js';
import {
  deleteExpiredVerifications,
  deleteVerifications,
  findOpenVerification,
  incrementWrongAttemptCount,
  insertVerification,
  type VerificationKey,
} from './verifications.queries.js';
import type {
  PendingSignUp,
  VerificationPurpose,
  VerificationRow,
} from './verifications.tables.js';

interface VerificationRequest {
  purpose: VerificationPurpose;
  phone: string;
  userId?: string;
  pendingSignUp?: PendingSignUp;
  /**
   * With a notice or `null`, no code matches. The response is the same as for a code, so only the
   * phone's holder learns whether the phone has an account.
   */
  message: { renderCode: (code: string) => string } | { notice: string } | null;
  /** The client address, or the id of a signed-in user. */
  requester: string;
  /** A limit besides those on the recipient. */
  senderAttempt?: Attempt;
}

function hashCode(verificationId: string, code: string): string {
  return hashText(`${verificationId}:${code}`);
}

/** Issues and checks the SMS codes. */
@Injectable()
export class VerificationsService {
  constructor(
    private readonly database: Database,
    private readonly smsLimits: SmsLimitsService,
  ) {}

  /** Synchronous, so that it can share the caller's transaction. `sendVerification` follows it. */
  createVerification(request: VerificationRequest): UnsentVerification {
    const { message, requester, senderAttempt, ...columns } = request;
    const { purpose, phone } = columns;
    const { codeLength, lifetimeMinutes, pool, recipientLimits } = VERIFICATION_RULES[purpose];
    const id = randomUUID();
    const code = String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
    const codeHash = message && 'renderCode' in message ? hashCode(id, code) : null;
    const text =
      message &&
      composeSms(() => ('notice' in message ? message.notice : message.renderCode(code)));
    const expiresAt = addMinutes(new Date(), lifetimeMinutes).toISOString();
    const attempts = recipientLimits.map((kind): Attempt => ({ kind, subject: phone }));
    if (senderAttempt) attempts.push(senderAttempt);

    return this.database.runTransaction(() => {
      const isBilled = text !== null;
      const refund = this.smsLimits.chargeMessage({ pool, requester, attempts, isBilled });
      insertVerification(this.database, { ...columns, id, codeHash, expiresAt });
      const undo = () => {
        refund();
        deleteVerifications(this.database, purpose, { id });
      };
      return { id, message: isBilled ? { to: phone, text } : undefined, undo };
    });
  }

  /**
   * Returns the verification that `code` matches, which the caller deletes before any `await`.
   * Call it outside a transaction: a rollback would undo the count of a wrong code.
   */
  checkCode(purpose: VerificationPurpose, key: VerificationKey, code: string): VerificationRow {
    const verification = findOpenVerification(this.database, purpose, key);
    if (!verification) {
      throw new BadRequestException('The code has expired, was used or has no attempts left.', {
        errorCode: 'code_expired',
      });
    }
    if (verification.codeHash !== hashCode(verification.id, code)) {
      if (VERIFICATION_RULES[purpose].countsWrongCodes) {
        incrementWrongAttemptCount(this.database, verification.id);
      }
      throw new BadRequestException('The code does not match.', { errorCode: 'invalid_code' });
    }
    return verification;
  }

  @Job({ intervalMs: 10 * 60_000 })
  purgeExpiredVerifications(): void {
    deleteExpiredVerifications(this.database);
  }
}
