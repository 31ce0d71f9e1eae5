import { HttpStatus, Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { Database } from '../../database/database.js';
import { Job } from '../../database/job.decorator.js';
import { RetryLaterException } from '../../http/retry-later.exception.js';
import {
  deleteExpiredAttempts,
  deleteSubjectAttempts,
  findNthNewestAttempt,
  insertAttempt,
} from './attempts.queries.js';
import type { AttemptKind } from './attempts.tables.js';

export interface Attempt {
  kind: AttemptKind;
  subject: string;
}

const DAY_MINUTES = 24 * 60;

const ATTEMPT_LIMITS: Record<AttemptKind, { maxCount: number; windowMinutes: number }> = {
  // Per recipient.
  sms: { maxCount: 5, windowMinutes: 60 },
  reset_sms: { maxCount: 4, windowMinutes: 60 },
  daily_reset_sms: { maxCount: 10, windowMinutes: DAY_MINUTES },
  recovery_sms: { maxCount: 3, windowMinutes: DAY_MINUTES },
  // Per sender, who could otherwise message any number of phones.
  guardian_sms: { maxCount: 5, windowMinutes: 60 },
  phone_change_sms: { maxCount: 5, windowMinutes: DAY_MINUTES },
  requester_sms: { maxCount: 10, windowMinutes: DAY_MINUTES },
  // Per phone and client address. One address alone cannot reach the next limit.
  wrong_password: { maxCount: 10, windowMinutes: 15 },
  phone_wrong_password: { maxCount: 50, windowMinutes: 60 },
  address_wrong_password: { maxCount: 300, windowMinutes: 15 },
  // Per account, so that the holder of a mistyped phone cannot guess it.
  wrong_birth_date: { maxCount: 5, windowMinutes: 30 * DAY_MINUTES },
  // Per client address, and per phone.
  wrong_clinic_code: { maxCount: 5, windowMinutes: 15 },
  // Per patient's phone, and per clinic.
  clinic_code_sms: { maxCount: 5, windowMinutes: DAY_MINUTES },
  clinic_sender_sms: { maxCount: 200, windowMinutes: DAY_MINUTES },
  // Per email and client address, and per email. One address alone cannot reach the second.
  staff_wrong_password: { maxCount: 5, windowMinutes: 15 },
  staff_email_wrong_password: { maxCount: 30, windowMinutes: 60 },
};

/** Sliding-window limits on SMS messages and on wrong passwords, birth dates and clinic codes. */
@Injectable()
export class AttemptsService {
  constructor(private readonly database: Database) {}

  isBelowLimit(attempt: Attempt): boolean {
    return this.findBlockingAttempt(attempt) === undefined;
  }

  /** Throws a 429 error while any of `attempts` is at its limit. */
  assertBelowLimits(attempts: Attempt[]): void {
    for (const attempt of attempts) {
      const blockingAttempt = this.findBlockingAttempt(attempt);
      if (!blockingAttempt) continue;

      const { kind } = attempt;
      const { maxCount, windowMinutes } = ATTEMPT_LIMITS[kind];
      throw new RetryLaterException({
        status: HttpStatus.TOO_MANY_REQUESTS,
        errorCode: kind.endsWith('sms') ? 'too_many_sms' : 'too_many_attempts',
        message: `The limit of ${maxCount} ${kind} attempts in ${windowMinutes} minutes was reached.`,
        retryAfterSeconds: (Date.parse(blockingAttempt.expiresAt) - Date.now()) / 1000,
      });
    }
  }

  /** Returns the ids of the new rows. */
  recordAttempts(attempts: Attempt[]): string[] {
    return this.database.runTransaction(() =>
      attempts.map(({ kind, subject }) => {
        const expiresAt = addMinutes(new Date(), ATTEMPT_LIMITS[kind].windowMinutes).toISOString();
        return insertAttempt(this.database, kind, subject, expiresAt);
      }),
    );
  }

  clearAttempts(attempts: Attempt[]): void {
    for (const { kind, subject } of attempts) deleteSubjectAttempts(this.database, subject, kind);
  }

  @Job({ intervalMs: 60_000 })
  purgeExpiredAttempts(): void {
    deleteExpiredAttempts(this.database);
  }

  private findBlockingAttempt({ kind, subject }: Attempt) {
    return findNthNewestAttempt(this.database, kind, subject, ATTEMPT_LIMITS[kind].maxCount);
  }
}
