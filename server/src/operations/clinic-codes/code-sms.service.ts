import { Injectable, Logger } from '@nestjs/common';
import { SmsLimitsService } from '../../accounts/verifications/sms-limits.service.js';
import { updateClinicCode } from '../../clinic-codes/clinic-codes.queries.js';
import type { ClinicRow } from '../../clinic-codes/clinics.tables.js';
import { CODE_LIFETIME_DAYS } from '../../clinic-codes/issue-clinic-code.js';
import { hashText } from '../../common/text/hash-text.js';
import { Database } from '../../database/database.js';
import { RetryLaterException } from '../../http/retry-later.exception.js';
import { composeSms } from '../../sms/compose-sms.js';
import { SmsSender, UnconfirmedSmsError } from '../../sms/sms-sender.js';

export interface UnsentCode {
  id: string;
  code: string;
  phone: string;
  clinic: ClinicRow;
}

function composeCodeSms(code: string, clinicName: string) {
  const render = (name: string) =>
    `Viço: ${name} enviou sua análise de pele. No app Viço, use o código de clínica ${code}. ` +
    `Vale por ${CODE_LIFETIME_DAYS} dias. Não compartilhe.`;
  return composeSms(render, clinicName);
}

/** Sends a code while its request waits, because the outbox would store it unhashed. */
@Injectable()
export class CodeSmsService {
  private readonly logger = new Logger(CodeSmsService.name);
  private readonly pendingSendsByCodeId = new Map<string, Promise<void>>();

  constructor(
    private readonly database: Database,
    private readonly smsLimits: SmsLimitsService,
    private readonly smsSender: SmsSender,
  ) {}

  /** Call it after the commit. An unsent code stays valid, for the clinic to hand over in person. */
  async sendCode(unsentCode: UnsentCode): Promise<void> {
    const send = this.chargeAndSend(unsentCode);
    this.pendingSendsByCodeId.set(unsentCode.id, send);
    await send.finally(() => this.pendingSendsByCodeId.delete(unsentCode.id));
  }

  /** The second request of a double click reaches the code's page while the first is still sending. */
  async waitForSend(codeId: string): Promise<void> {
    await Promise.allSettled([this.pendingSendsByCodeId.get(codeId)]);
  }

  private async chargeAndSend(unsentCode: UnsentCode): Promise<void> {
    const { code, phone, clinic } = unsentCode;
    const refundMessage = await this.database.runWhenWritable(() => this.chargeMessage(unsentCode));
    if (!refundMessage) return;

    // An unconfirmed message counts as sent: it may be billed, and may arrive.
    const isSent = await this.smsSender
      .send({ to: phone, text: composeCodeSms(code, clinic.name) })
      .then(
        () => true,
        (error: unknown) => {
          this.logger.error(`The SMS gateway failed: ${String(error)}`);
          return error instanceof UnconfirmedSmsError;
        },
      );
    const markSent = () =>
      updateClinicCode(this.database, hashText(code), { smsSentAt: new Date().toISOString() });
    await this.database.runWhenWritable(() =>
      this.database.runTransaction(isSent ? markSent : refundMessage),
    );
  }

  /** Returns `undefined` past a limit or the budget. */
  private chargeMessage({ phone, clinic }: UnsentCode): (() => void) | undefined {
    try {
      return this.database.runTransaction(() =>
        this.smsLimits.chargeMessage({
          pool: 'notification',
          requester: `${clinic.id} ${phone}`,
          attempts: [
            { kind: 'clinic_code_sms', subject: phone },
            { kind: 'clinic_sender_sms', subject: clinic.id },
          ],
          isBilled: true,
        }),
      );
    } catch (error) {
      if (error instanceof RetryLaterException) return undefined;
      throw error;
    }
  }
}
