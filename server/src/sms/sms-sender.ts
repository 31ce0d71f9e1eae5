export interface SmsMessage {
  /** The recipient in E.164 format. */
  to: string;
  text: string;
}

export abstract class SmsSender {
  /** Rejects when the message was not accepted for delivery. */
  abstract send(message: SmsMessage): Promise<void>;
}
