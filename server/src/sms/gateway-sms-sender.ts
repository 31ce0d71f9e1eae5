import { z } from 'zod';
import { type SmsMessage, SmsSender, UnconfirmedSmsError } from './sms-sender.js';

const GATEWAY_TIMEOUT_MS = 8000;

/** The connection failed before the request was sent. */
const connectFailureSchema = z.object({
  cause: z.object({
    code: z.enum(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT']),
  }),
});

function rethrowFetchError(error: Error): never {
  if (connectFailureSchema.safeParse(error).success) throw error;
  throw new UnconfirmedSmsError(error.message, { cause: error });
}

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
      redirect: 'manual',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    }).catch(rethrowFetchError);
    await response.body?.cancel();
    if (response.ok) return;
    const message = `The SMS gateway responded with status ${response.status}.`;
    throw response.status === 504 ? new UnconfirmedSmsError(message) : new Error(message);
  }
}
