import { Injectable, Logger } from '@nestjs/common';
import { Database } from '../database/database.js';
import { Job } from '../database/job.decorator.js';
import { dequeueMessages } from './sms-outbox.queries.js';
import { type SmsMessage, SmsSender } from './sms-sender.js';

const DELIVERY_INTERVAL_MS = 1000;

/** Polls the outbox, which requests, jobs and operator commands all write to. */
@Injectable()
export class SmsOutboxService {
  private readonly logger = new Logger(SmsOutboxService.name);

  constructor(
    private readonly database: Database,
    private readonly smsSender: SmsSender,
  ) {}

  /** Each message gets one attempt. */
  @Job({ intervalMs: DELIVERY_INTERVAL_MS })
  async sendQueuedMessages(): Promise<void> {
    await Promise.all(dequeueMessages(this.database).map((message) => this.sendMessage(message)));
  }

  private async sendMessage(message: SmsMessage): Promise<void> {
    try {
      await this.smsSender.send(message);
    } catch (error) {
      this.logger.warn(`A queued SMS was not sent: ${String(error)}`);
    }
  }
}
