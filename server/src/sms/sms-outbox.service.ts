import { Injectable, Logger } from '@nestjs/common';
import { addSeconds } from 'date-fns/addSeconds';
import { Database } from '../database/database.js';
import { Job } from '../database/job.decorator.js';
import { composeSms } from './compose-sms.js';
import { SmsBudgetService } from './sms-budget.service.js';
import { deleteMessage, listDueMessages, updateMessage } from './sms-outbox.queries.js';
import type { OutboxRow } from './sms-outbox.tables.js';
import { SmsSender, UnconfirmedSmsError } from './sms-sender.js';

const BATCH_SIZE = 20;
const FIRST_RETRY_DELAY_SECONDS = 30;
const MAX_RETRY_DELAY_SECONDS = 3600;

/** The last attempt falls about a day after the first. */
const MAX_ATTEMPT_COUNT = 31;

interface DeliveryAttempt {
  row: OutboxRow;
  refund(): void;
}

/** Polls the outbox, which requests, jobs and operator commands all write to. */
@Injectable()
export class SmsOutboxService {
  private readonly logger = new Logger(SmsOutboxService.name);

  constructor(
    private readonly database: Database,
    private readonly budget: SmsBudgetService,
    private readonly smsSender: SmsSender,
  ) {}

  /** An outbox with nothing due takes no write lock. Past the budget, messages wait for the next day. */
  @Job({ intervalMs: 1000 })
  async sendQueuedMessages(): Promise<void> {
    while (listDueMessages(this.database, 1).length > 0) {
      const rowCount = Math.min(BATCH_SIZE, this.budget.getRemainingCount('notification'));
      if (rowCount <= 0) return;
      const attempts = await this.database.runWhenWritable(() =>
        this.database.runTransaction(() =>
          listDueMessages(this.database, rowCount).map((row) => this.startAttempt(row)),
        ),
      );
      await Promise.all(attempts.map((attempt) => this.sendMessage(attempt)));
    }
  }

  /** Schedules the next attempt before this one, so that a crash cannot lose the message. */
  private startAttempt(row: OutboxRow): DeliveryAttempt {
    const delaySeconds = Math.min(
      FIRST_RETRY_DELAY_SECONDS * 2 ** row.attemptCount,
      MAX_RETRY_DELAY_SECONDS,
    );
    const nextAttemptAt = addSeconds(new Date(), delaySeconds).toISOString();
    const attemptCount = row.attemptCount + 1;
    updateMessage(this.database, row.id, { attemptCount, nextAttemptAt });
    return { row: { ...row, attemptCount }, refund: this.budget.countMessage('notification') };
  }

  private async sendMessage(attempt: DeliveryAttempt): Promise<void> {
    const { id, recipient, text } = attempt.row;
    // A row that an earlier release queued may be neither GSM-7 nor one segment.
    const message = { to: recipient, text: composeSms((fittedText) => fittedText, text) };
    const recordResult = await this.smsSender.send(message).then(
      () => () => deleteMessage(this.database, id),
      (error: unknown) => () => this.recordFailure(attempt, error),
    );
    await this.database.runWhenWritable(() => this.database.runTransaction(recordResult));
  }

  private recordFailure({ row, refund }: DeliveryAttempt, error: unknown): void {
    if (!(error instanceof UnconfirmedSmsError)) refund();
    const message = `Attempt ${row.attemptCount} of a queued SMS failed: ${String(error)}`;
    if (row.attemptCount < MAX_ATTEMPT_COUNT) return this.logger.warn(message);
    deleteMessage(this.database, row.id);
    this.logger.error(`${message} The message was dropped.`);
  }
}
