import { z } from 'zod';
import { type SmsMessage, SmsSender } from './sms-sender.js';

const GATEWAY_TIMEOUT_MS = 8000;

export const smsGatewayConfigSchema = z.object({
  SMS_GATEWAY_URL: z.url({ protocol: /^https?$/ }),
  SMS_GATEWAY_TOKEN: z.string().min(1),
});

/** Posts `{ to, text }` to the deployment's SMS gateway. */
export class GatewaySmsSender extends SmsSender {
  constructor(private readonly config: z.infer<typeof smsGatewayConfigSchema>) {
    super();
  }

  async send({ to, text }: SmsMessage): Promise<void> {
    const response = await fetch(this.config.SMS_GATEWAY_URL, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${this.config.SMS_GATEWAY_TOKEN}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({ to, text }),
      redirect: 'error',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The SMS gateway responded with status ${response.status}.`);
  }
}
