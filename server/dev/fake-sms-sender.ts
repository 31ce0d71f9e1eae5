import { type SmsMessage, SmsSender } from '../src/sms/sms-sender.js';

/** Records messages instead of sending them. */
export class FakeSmsSender extends SmsSender {
  readonly messages: SmsMessage[] = [];

  /** While true, `send` rejects as it does when the gateway is down. */
  isFailing = false;

  constructor(private readonly onSend?: (message: SmsMessage) => void) {
    super();
  }

  async send(message: SmsMessage): Promise<void> {
    if (this.isFailing) throw new Error('The fake SMS gateway is failing.');
    this.messages.push(message);
    this.onSend?.(message);
  }

  /** The last code sent to `phone`, or to anyone when `phone` is omitted. */
  getLastCode(phone?: string): string | undefined {
    return this.messages
      .filter((message) => phone === undefined || message.to === phone)
      .map((message) => message.text.match(/\b(\d{6}|\d{12})\b/)?.[0])
      .findLast((code) => code !== undefined);
  }
}
