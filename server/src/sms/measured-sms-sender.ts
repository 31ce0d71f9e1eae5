import type { Metrics } from '../metrics/metrics.js';
import { type SmsMessage, SmsSender } from './sms-sender.js';

/** Counts the messages of `sender` by result. */
export class MeasuredSmsSender extends SmsSender {
  constructor(
    private readonly sender: SmsSender,
    private readonly metrics: Metrics,
  ) {
    super();
  }

  async send(message: SmsMessage): Promise<void> {
    try {
      await this.sender.send(message);
      this.metrics.smsMessages.inc({ result: 'accepted' });
    } catch (error) {
      this.metrics.smsMessages.inc({ result: 'failed' });
      throw error;
    }
  }
}
