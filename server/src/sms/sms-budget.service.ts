import { TZDate } from '@date-fns/tz';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { endOfDay } from 'date-fns/endOfDay';
import { getServerDate } from '../common/dates/server-date.js';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import { Metrics } from '../metrics/metrics.js';
import { addToMessageCount, getMessageCount } from './sms-budget.queries.js';
import { SMS_POOLS, type SmsPool } from './sms-budget.tables.js';

/** Each pool has its own part of `SMS_DAILY_BUDGET`, so that abuse of one leaves the others. */
const POOL_PERCENTAGES: Record<SmsPool, number> = {
  new_phone: 40,
  reset: 10,
  recovery: 10,
  notification: 40,
};

@Injectable()
export class SmsBudgetService {
  private readonly logger = new Logger(SmsBudgetService.name);

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    metrics: Metrics,
  ) {
    metrics.addGauge('vico_sms_budget_remaining', "Messages left in today's most spent pool.", () =>
      Math.min(...SMS_POOLS.map((pool) => this.getRemainingCount(pool))),
    );
  }

  getRemainingCount(pool: SmsPool): number {
    return this.getLimit(pool) - getMessageCount(this.database, getServerDate(), pool);
  }

  getSecondsUntilRenewal(): number {
    return (endOfDay(TZDate.tz('America/Sao_Paulo')).getTime() - Date.now()) / 1000;
  }

  isHalfSpent(pool: SmsPool): boolean {
    return this.getRemainingCount(pool) <= this.getLimit(pool) / 2;
  }

  /** Counts one message. Returns a function that refunds it, for a message that was not sent. */
  countMessage(pool: SmsPool): () => void {
    const date = getServerDate();
    addToMessageCount(this.database, date, pool, 1);
    if (this.getRemainingCount(pool) === 0) {
      this.logger.error(`The ${pool} pool of SMS_DAILY_BUDGET is spent for ${date}.`);
    }
    return () => addToMessageCount(this.database, date, pool, -1);
  }

  private getLimit(pool: SmsPool): number {
    return Math.floor((this.config.SMS_DAILY_BUDGET * POOL_PERCENTAGES[pool]) / 100);
  }
}
