import type { SmsText } from './compose-sms.js';

export interface SmsMessage {
  /** The recipient in E.164 format. */
  to: string;
  text: SmsText;
}

/** The gateway may have accepted the message, but its response never arrived. */
export class UnconfirmedSmsError extends Error {}

export abstract class SmsSender {
  /** Rejects with `UnconfirmedSmsError`, or with any other error when nothing was sent. */
  abstract send(message: SmsMessage): Promise<void>;
}
