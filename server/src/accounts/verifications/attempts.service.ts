import { HttpStatus, Injectable, type OnModuleInit } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { addMinutes } from 'date-fns/addMinutes';
import { and, desc, eq, gt, lte } from 'drizzle-orm';
import { hashText } from '../../common/text/hash-text.js';
import { Database } from '../../database/database.js';
import { RetryLaterException } from '../../http/retry-later.exception.js';
import { UserDataRegistry } from '../users/user-data.registry.js';
import { type AttemptKind, attempts } from './attempts.tables.js';

interface AttemptLimit {
  maxCount: number;
  windowMinutes: number;
  errorCode: string;
}

const ATTEMPT_LIMITS: Record<AttemptKind, AttemptLimit> = {
  // Per recipient.
  sms: { maxCount: 5, windowMinutes: 60, errorCode: 'too_many_sms' },
  // Per minor, who could otherwise message any number of phones by correcting the guardian's.
  guardian_sms: { maxCount: 5, windowMinutes: 60, errorCode: 'too_many_sms' },
  // Per phone, registered or not.
  wrong_password: { maxCount: 10, windowMinutes: 15, errorCode: 'too_many_attempts' },
  // Per client address.
  wrong_clinic_code: { maxCount: 5, windowMinutes: 15, errorCode: 'too_many_attempts' },
};

function matchSubject(subject: string) {
  return eq(attempts.subjectHash, hashText(subject));
}

/** Sliding-window limits on SMS messages, wrong passwords and wrong clinic codes. */
@Injectable()
export class AttemptsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly userData: UserDataRegistry,
  ) {}

  onModuleInit(): void {
    const { orm } = this.database;
    const exportedColumns = { kind: attempts.kind, expiresAt: attempts.expiresAt };
    this.userData.register({
      tables: [attempts],
      exportRecords: ({ phone }) => ({
        attempts: orm.select(exportedColumns).from(attempts).where(matchSubject(phone)).all(),
      }),
      deleteRecords: ({ phone }) => orm.delete(attempts).where(matchSubject(phone)).run(),
    });
  }

  /** Throws a 429 error while `subject` has no attempt of `kind` left. */
  assertBelowLimit(kind: AttemptKind, subject: string): void {
    const { maxCount, windowMinutes, errorCode } = ATTEMPT_LIMITS[kind];
    const now = new Date();
    const blockingAttempt = this.database.orm
      .select()
      .from(attempts)
      .where(
        and(
          matchSubject(subject),
          eq(attempts.kind, kind),
          gt(attempts.expiresAt, now.toISOString()),
        ),
      )
      .orderBy(desc(attempts.expiresAt))
      .limit(1)
      .offset(maxCount - 1)
      .get();
    if (!blockingAttempt) return;

    throw new RetryLaterException({
      status: HttpStatus.TOO_MANY_REQUESTS,
      errorCode,
      message: `The limit of ${maxCount} ${kind} attempts in ${windowMinutes} minutes was reached.`,
      retryAfterSeconds: (Date.parse(blockingAttempt.expiresAt) - now.getTime()) / 1000,
    });
  }

  /** Counts one attempt and returns its id, or throws a 429 error when none is left. */
  recordAttempt(kind: AttemptKind, subject: string): string {
    this.assertBelowLimit(kind, subject);
    const expiresAt = addMinutes(new Date(), ATTEMPT_LIMITS[kind].windowMinutes).toISOString();
    return this.database.orm
      .insert(attempts)
      .values({ kind, subjectHash: hashText(subject), expiresAt })
      .returning()
      .get().id;
  }

  deleteAttempt(id: string): void {
    this.database.orm.delete(attempts).where(eq(attempts.id, id)).run();
  }

  clearAttempts(kind: AttemptKind, subject: string): void {
    this.database.orm
      .delete(attempts)
      .where(and(matchSubject(subject), eq(attempts.kind, kind)))
      .run();
  }

  @Cron(CronExpression.EVERY_10_MINUTES)
  purgeExpiredAttempts(): void {
    const now = new Date().toISOString();
    this.database.orm.delete(attempts).where(lte(attempts.expiresAt, now)).run();
  }
}
