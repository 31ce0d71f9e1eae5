import { randomInt, randomUUID } from 'node:crypto';
import { BadGatewayException, BadRequestException, Injectable, Logger } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { hashText } from '../../common/text/hash-text.js';
import { Database } from '../../database/database.js';
import { Job } from '../../database/job.decorator.js';
import { SmsSender } from '../../sms/sms-sender.js';
import { deleteAttempts } from './attempts.queries.js';
import { AttemptsService } from './attempts.service.js';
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

const CODE_LIFETIME_MINUTES = 10;

interface VerificationRequest {
  purpose: VerificationPurpose;
  phone: string;
  userId?: string;
  pendingSignUp?: PendingSignUp;
  /**
   * A notice holds no code. The response is the same as for a code, so only the phone's
   * owner learns whether the phone has an account.
   */
  message: { renderCode: (code: string) => string } | { notice: string };
}

/** A verification that is stored and counted, and whose SMS is still to be sent. */
export interface UnsentVerification {
  id: string;
  purpose: VerificationPurpose;
  phone: string;
  text: string;
  /** The attempts to delete if the gateway does not accept the SMS. */
  attemptIds: string[];
}

function hashCode(verificationId: string, code: string): string {
  return hashText(`${verificationId}:${code}`);
}

/** Issues and checks the six-digit SMS codes. */
@Injectable()
export class VerificationsService {
  private readonly logger = new Logger(VerificationsService.name);

  constructor(
    private readonly database: Database,
    private readonly attempts: AttemptsService,
    private readonly smsSender: SmsSender,
  ) {}

  /** Synchronous, so that it can share the caller's transaction. `sendSms` follows the commit. */
  createVerification({ message, ...columns }: VerificationRequest): UnsentVerification {
    const id = randomUUID();
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const isNotice = 'notice' in message;
    const text = isNotice ? message.notice : message.renderCode(code);
    const codeHash = isNotice ? null : hashCode(id, code);
    const expiresAt = addMinutes(new Date(), CODE_LIFETIME_MINUTES).toISOString();

    return this.database.runTransaction(() => {
      const attemptId = this.attempts.recordAttempt('sms', columns.phone);
      insertVerification(this.database, { ...columns, id, codeHash, expiresAt });
      return { id, purpose: columns.purpose, phone: columns.phone, text, attemptIds: [attemptId] };
    });
  }

  /** If the gateway fails, deletes the verification and its counts, so that it counts against no limit. */
  async sendSms({ id, purpose, phone, text, attemptIds }: UnsentVerification): Promise<void> {
    try {
      await this.smsSender.send({ to: phone, text });
    } catch (error) {
      this.logger.error(`The SMS was not sent: ${String(error)}`);
      this.database.runTransaction(() => {
        deleteVerifications(this.database, purpose, { id });
        deleteAttempts(this.database, attemptIds);
      });
      throw new BadGatewayException('The SMS gateway did not accept the message.', {
        errorCode: 'sms_failed',
      });
    }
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
      incrementWrongAttemptCount(this.database, verification.id);
      throw new BadRequestException('The code does not match.', { errorCode: 'invalid_code' });
    }
    return verification;
  }

  @Job({ intervalMs: 10 * 60_000 })
  purgeExpiredVerifications(): void {
    deleteExpiredVerifications(this.database);
  }
}
