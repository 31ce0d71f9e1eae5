import { Injectable, Logger } from '@nestjs/common';
import { smsOutbox } from '../booking/appointments/appointments.tables.js';
import { Database } from '../database/database.js';
import { SmsSender } from './sms-sender.js';

@Injectable()
export class SmsOutboxService {
  private readonly logger = new Logger(SmsOutboxService.name);

  constructor(
    private readonly database: Database,
    private readonly smsSender: SmsSender,
  ) {}

  /**
   * Sends the queued messages once the caller's synchronous transaction has ended. Each gets one
   * attempt, and no response waits for it.
   */
  scheduleDelivery(): void {
    Promise.resolve()
      .then(() => this.sendQueuedMessages())
      .catch((error: Error) => this.logger.warn(`An appointment SMS failed: ${error.message}`));
  }

  private async sendQueuedMessages(): Promise<void> {
    const messages = this.database.orm.delete(smsOutbox).returning().all();
    await Promise.all(
      messages.map(({ recipient, text }) => this.smsSender.send({ to: recipient, text })),
    );
  }
}
