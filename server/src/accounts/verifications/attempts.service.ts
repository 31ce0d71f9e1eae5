import { HttpStatus, Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { Database } from '../../database/database.js';
import { Job } from '../../database/job.decorator.js';
import { RetryLaterException } from '../../http/retry-later.exception.js';
import {
  deleteExpiredAttempts,
  deleteSubjectAttempts,
  insertAttempt,
  listCountedAttempts,
} from './attempts.queries.js';
import type { AttemptKind } from './attempts.tables.js';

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

/** Sliding-window limits on SMS messages, wrong passwords and wrong clinic codes. */
@Injectable()
export class AttemptsService {
  constructor(private readonly database: Database) {}

  /** Throws a 429 error while `subject` has no attempt of `kind` left. */
  assertBelowLimit(kind: AttemptKind, subject: string): void {
    const { maxCount, windowMinutes, errorCode } = ATTEMPT_LIMITS[kind];
    const blockingAttempt = listCountedAttempts(this.database, kind, subject, maxCount)[
      maxCount - 1
    ];
    if (!blockingAttempt) return;

    throw new RetryLaterException({
      status: HttpStatus.TOO_MANY_REQUESTS,
      errorCode,
      message: `The limit of ${maxCount} ${kind} attempts in ${windowMinutes} minutes was reached.`,
      retryAfterSeconds: (Date.parse(blockingAttempt.expiresAt) - Date.now()) / 1000,
    });
  }

  /** Counts one attempt and returns its id, or throws a 429 error when none is left. */
  recordAttempt(kind: AttemptKind, subject: string): string {
    this.assertBelowLimit(kind, subject);
    const expiresAt = addMinutes(new Date(), ATTEMPT_LIMITS[kind].windowMinutes).toISOString();
    return insertAttempt(this.database, kind, subject, expiresAt);
  }

  clearAttempts(kind: AttemptKind, subject: string): void {
    deleteSubjectAttempts(this.database, subject, kind);
  }

  @Job({ intervalMs: 10 * 60_000 })
  purgeExpiredAttempts(): void {
    deleteExpiredAttempts(this.database);
  }
}
