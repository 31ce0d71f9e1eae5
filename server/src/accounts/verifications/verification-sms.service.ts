import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { BadGatewayException, Injectable, Logger } from '@nestjs/common';
import { Database } from '../../database/database.js';
import { type SmsMessage, SmsSender, UnconfirmedSmsError } from '../../sms/sms-sender.js';

const DURATION_SAMPLE_COUNT = 20;

/** A verification that is stored and counted, and whose SMS is still to be sent. */
export interface UnsentVerification {
  id: string;
  /** `undefined` when the phone must receive nothing. */
  message: SmsMessage | undefined;
  /** Deletes the verification and its counts. */
  undo(): void;
}

/** Sends a code while its request waits, because the outbox would store it unhashed. */
@Injectable()
export class VerificationSmsService {
  private readonly logger = new Logger(VerificationSmsService.name);
  private recentDurationsMs: number[] = [];
  private wasLastMessageSent = true;

  constructor(
    private readonly database: Database,
    private readonly smsSender: SmsSender,
  ) {}

  /** Call it after the commit. A message that was certainly not sent counts against no limit. */
  async sendVerification({ message, undo }: UnsentVerification): Promise<void> {
    const isSent = message ? await this.sendMessage(message) : await this.simulateMessage();
    if (isSent) return;

    await this.database.runWhenWritable(() => this.database.runTransaction(undo));
    throw new BadGatewayException('The SMS gateway did not accept the message.', {
      errorCode: 'sms_failed',
    });
  }

  /** An unconfirmed message counts as sent: it may be billed, and its code may arrive. */
  private async sendMessage(message: SmsMessage): Promise<boolean> {
    const startTime = performance.now();
    const isSent = await this.smsSender.send(message).then(
      () => true,
      (error: unknown) => {
        this.logger.error(`The SMS gateway failed: ${String(error)}`);
        return error instanceof UnconfirmedSmsError;
      },
    );
    const durationsMs = [...this.recentDurationsMs, performance.now() - startTime];
    this.recentDurationsMs = durationsMs.slice(-DURATION_SAMPLE_COUNT);
    this.wasLastMessageSent = isSent;
    return isSent;
  }

  /** A faster or more reliable response would reveal that the phone has no account. */
  private async simulateMessage(): Promise<boolean> {
    await setTimeout(this.recentDurationsMs[randomInt(this.recentDurationsMs.length || 1)]);
    return this.wasLastMessageSent;
  }
}
