import { randomInt, randomUUID } from 'node:crypto';
import {
  BadGatewayException,
  BadRequestException,
  Injectable,
  Logger,
  type OnModuleInit,
} from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, lte, or } from 'drizzle-orm';
import { hashText } from '../../common/text/hash-text.js';
import { Database } from '../../database/database.js';
import { SmsSender } from '../../sms/sms-sender.js';
import { UserDataRegistry } from '../users/user-data.registry.js';
import type { UserRow } from '../users/users.tables.js';
import { AttemptsService } from './attempts.service.js';
import {
  type PendingSignUp,
  type VerificationPurpose,
  type VerificationRow,
  verifications,
} from './verifications.tables.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_WRONG_ATTEMPT_COUNT = 5;

interface VerificationRequest {
  purpose: VerificationPurpose;
  phone: string;
  userId?: string;
  pendingSignUp?: PendingSignUp;
  /**
   * A notice holds no code. The API answers it exactly as it answers a code, so only the phone's
   * owner learns whether the phone has an account.
   */
  message: { renderCode: (code: string) => string } | { notice: string };
}

/** A verification that is stored and counted, and whose SMS is still to be sent. */
export interface UnsentVerification {
  id: string;
  phone: string;
  text: string;
  /** The attempts to take back if the gateway does not accept the SMS. */
  attemptIds: string[];
}

type VerificationKey = { id: string } | { userId: string };

function matchKey(key: VerificationKey) {
  return 'id' in key ? eq(verifications.id, key.id) : eq(verifications.userId, key.userId);
}

function hashCode(verificationId: string, code: string): string {
  return hashText(`${verificationId}:${code}`);
}

/** Issues and checks the six-digit SMS codes. */
@Injectable()
export class VerificationsService implements OnModuleInit {
  private readonly logger = new Logger(VerificationsService.name);

  constructor(
    private readonly database: Database,
    private readonly attempts: AttemptsService,
    private readonly smsSender: SmsSender,
    private readonly userData: UserDataRegistry,
  ) {}

  onModuleInit(): void {
    const { orm } = this.database;
    const matchUser = (user: UserRow) =>
      or(eq(verifications.userId, user.id), eq(verifications.phone, user.phone));
    const exportedColumns = { purpose: verifications.purpose, expiresAt: verifications.expiresAt };
    this.userData.register({
      tables: [verifications],
      exportRecords: (user) => ({
        verifications: orm.select(exportedColumns).from(verifications).where(matchUser(user)).all(),
      }),
      deleteRecords: (user) => orm.delete(verifications).where(matchUser(user)).run(),
    });
  }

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
      this.database.orm
        .insert(verifications)
        .values({ ...columns, id, codeHash, expiresAt })
        .run();
      return { id, phone: columns.phone, text, attemptIds: [attemptId] };
    });
  }

  /** If the gateway fails, deletes the verification and its counts, so that a retry is free. */
  async sendSms({ id, phone, text, attemptIds }: UnsentVerification): Promise<void> {
    try {
      await this.smsSender.send({ to: phone, text });
    } catch (error) {
      this.logger.error(`The SMS was not sent: ${String(error)}`);
      this.database.runTransaction(() => {
        this.database.orm.delete(verifications).where(matchKey({ id })).run();
        for (const attemptId of attemptIds) this.attempts.deleteAttempt(attemptId);
      });
      throw new BadGatewayException('The SMS gateway did not accept the message.', {
        errorCode: 'sms_failed',
      });
    }
  }

  /** Finds a verification that has neither expired nor run out of attempts. */
  findOpenVerification(
    purpose: VerificationPurpose,
    key: VerificationKey,
  ): VerificationRow | undefined {
    return this.database.orm
      .select()
      .from(verifications)
      .where(
        and(
          matchKey(key),
          eq(verifications.purpose, purpose),
          gt(verifications.expiresAt, new Date().toISOString()),
          lt(verifications.wrongAttemptCount, MAX_WRONG_ATTEMPT_COUNT),
        ),
      )
      .get();
  }

  /**
   * Returns the verification that `code` answers, which the caller deletes before any `await`.
   * Call it outside a transaction: a rollback would undo the count of a wrong code.
   */
  checkCode(purpose: VerificationPurpose, key: VerificationKey, code: string): VerificationRow {
    const verification = this.findOpenVerification(purpose, key);
    if (!verification) {
      throw new BadRequestException('The code has expired, was used or has no attempts left.', {
        errorCode: 'code_expired',
      });
    }
    if (verification.codeHash !== hashCode(verification.id, code)) {
      this.recordWrongAttempt(verification);
      throw new BadRequestException('The code does not match.', { errorCode: 'invalid_code' });
    }
    return verification;
  }

  recordWrongAttempt({ id, wrongAttemptCount }: VerificationRow): void {
    this.database.orm
      .update(verifications)
      .set({ wrongAttemptCount: wrongAttemptCount + 1 })
      .where(matchKey({ id }))
      .run();
  }

  deleteUserVerifications(purpose: VerificationPurpose, userId: string): void {
    this.database.orm
      .delete(verifications)
      .where(and(matchKey({ userId }), eq(verifications.purpose, purpose)))
      .run();
  }

  deletePendingSignUps(phone: string): void {
    this.database.orm
      .delete(verifications)
      .where(and(eq(verifications.phone, phone), eq(verifications.purpose, 'sign_up')))
      .run();
  }

  @Cron(CronExpression.EVERY_10_MINUTES)
  purgeExpiredVerifications(): void {
    const now = new Date().toISOString();
    this.database.orm.delete(verifications).where(lte(verifications.expiresAt, now)).run();
  }
}
