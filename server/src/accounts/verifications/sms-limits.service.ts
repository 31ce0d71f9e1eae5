import { HttpStatus, Inject, Injectable, UnprocessableEntityException } from '@nestjs/common';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { CONFIG, type Config } from '../../config/config.js';
import { Database } from '../../database/database.js';
import { RetryLaterException } from '../../http/retry-later.exception.js';
import { SmsBudgetService } from '../../sms/sms-budget.service.js';
import type { SmsPool } from '../../sms/sms-budget.tables.js';
import { deleteAttempts } from './attempts.queries.js';
import { type Attempt, AttemptsService } from './attempts.service.js';

interface SmsCharge {
  pool: SmsPool;
  /** The client address, or the id of a signed-in user. */
  requester: string;
  attempts: Attempt[];
  /** False when nothing will be sent, but the limits must behave as if it were. */
  isBilled: boolean;
}

/** Decides whether a request may send an SMS, and counts it. */
@Injectable()
export class SmsLimitsService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly attempts: AttemptsService,
    private readonly budget: SmsBudgetService,
  ) {}

  /** A satellite or other non-geographic number has no country, so it is never allowed. */
  assertCountryAllowed(phone: string): void {
    const country = parsePhoneNumberFromString(phone)?.country;
    if (country && this.config.SMS_COUNTRIES.includes(country)) return;
    throw new UnprocessableEntityException(
      `phone: expected a number from ${this.config.SMS_COUNTRIES.join(', ')}.`,
      { errorCode: 'phone_country_not_supported' },
    );
  }

  /** Throws `RetryLaterException` past a limit. Returns a function that refunds the counts. */
  chargeMessage({ pool, requester, attempts, isBilled }: SmsCharge): () => void {
    if (this.budget.getRemainingCount(pool) <= 0) {
      throw new RetryLaterException({
        status: HttpStatus.SERVICE_UNAVAILABLE,
        errorCode: 'sms_budget_spent',
        message: `The ${pool} pool of the daily SMS budget is spent.`,
        retryAfterSeconds: this.budget.getSecondsUntilRenewal(),
      });
    }
    const requesterAttempt: Attempt = { kind: 'requester_sms', subject: `${pool} ${requester}` };
    // Many people share an address, so this limit applies only while the pool is at risk.
    this.attempts.assertBelowLimits(
      this.budget.isHalfSpent(pool) ? [...attempts, requesterAttempt] : attempts,
    );

    const attemptIds = this.attempts.recordAttempts([...attempts, requesterAttempt]);
    const refundMessage = isBilled ? this.budget.countMessage(pool) : undefined;
    return () => {
      deleteAttempts(this.database, attemptIds);
      refundMessage?.();
    };
  }
}
