import { dequal } from 'dequal/lite';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { showToast } from '@/store/toast';
import { assertOnline, type ApiClient, type ApiResult, sendRequest } from './client';
import { ConnectionError, hasErrorCode, UnconfirmedWriteError, WriteError } from './errors';
import { resolveWatchedWrites, UnconfirmedWrite, type WriteResolution } from './unconfirmedWrites';

export interface SendOptions<Data, Variables> {
  request: (api: ApiClient, variables: Variables) => Promise<ApiResult<Data>>;
  /**
   * The write sets or deletes a value, so it is harmless after another with other variables. Such
   * calls then run in sequence. Without it, the first call stands and the second is not sent.
   */
  isIdempotent?: boolean;
  /** The user loses nothing if the outcome stays unknown, so that reads as a connection error. */
  isTransient?: boolean;
  /** An error that means that the write is already done, such as `not_found` for a deletion. */
  successErrorCode?: string;
  timeoutMs?: number;
}

interface Attempt<Variables> {
  variables: Variables;
  abortController: AbortController;
}

/** How a sender reports an outcome that arrives after its call has failed as unconfirmed. */
interface LateOutcomeHandlers<Data, Call> {
  completeCall(call: Call, data: Data): void;
  /** The write was not applied, or its response is gone. */
  clearCall(): void;
}

const LATE_OUTCOME_MESSAGES = {
  not_applied: 'common.write.failedLater',
  response_erased: 'common.write.errors.response_erased',
  unknown: 'common.write.errors.unknown',
} as const;

function readResolution<Data>({ outcome, response }: WriteResolution, failure: unknown): Data {
  if (outcome === 'applied') return response as Data;
  throw outcome === 'not_applied' ? failure : new WriteError(outcome);
}

/** Sends the calls of one `useWrite` hook, each only once every earlier write has an outcome. */
export class WriteSender<Data, Variables, Call extends Attempt<Variables>> {
  private unconfirmed?: { call: Call; write: UnconfirmedWrite };
  private isSending = false;

  constructor(private readonly handlers: LateOutcomeHandlers<Data, Call>) {}

  async sendCall(call: Call, options: SendOptions<Data, Variables>): Promise<Data> {
    this.isSending = true;
    try {
      const repeatedResult = await this.resolveOwnWrite(call, options);
      if (repeatedResult) return repeatedResult.data;
      await this.resolveOtherWrites(options);
      await assertOnline();
      return await this.sendWithNewKey(call, options);
    } finally {
      this.isSending = false;
    }
  }

  /** Returns the earlier call's result if it was applied and `call` repeats it. */
  private async resolveOwnWrite(call: Call, { isIdempotent }: SendOptions<Data, Variables>) {
    if (!this.unconfirmed) return undefined;
    const { call: earlierCall, write } = this.unconfirmed;
    const resolution = await write.resolve().catch(throwUnconfirmed);
    this.unconfirmed = undefined;
    const isRepeat = dequal(call.variables, earlierCall.variables);
    if (resolution.outcome === 'not_applied' || (isIdempotent && !isRepeat)) return undefined;

    const data = readResolution<Data>(resolution, undefined);
    if (isRepeat) return { data };
    this.handlers.completeCall(earlierCall, data);
    throw new WriteError('earlier_write_applied');
  }

  /** The user may have left a screen and be repeating its write on a new one. */
  private async resolveOtherWrites({ isIdempotent, isTransient }: SendOptions<Data, Variables>) {
    const resolutions = await resolveWatchedWrites();
    if (isIdempotent || isTransient) return;
    if (resolutions.some(({ outcome }) => outcome !== 'not_applied')) {
      throw new WriteError('earlier_write_applied');
    }
  }

  private async sendWithNewKey(call: Call, options: SendOptions<Data, Variables>): Promise<Data> {
    const { signal } = call.abortController;
    const idempotencyKey = randomUUID();
    const write = new UnconfirmedWrite(idempotencyKey);
    try {
      return await sendRequest((api) => options.request(api, call.variables), {
        signal,
        idempotencyKey,
        timeoutMs: options.timeoutMs,
      });
    } catch (error) {
      const { successErrorCode } = options;
      if (successErrorCode && hasErrorCode(error, successErrorCode)) return undefined as Data;
      // An unexpected failure can follow the commit.
      if (hasErrorCode(error, 'internal_error')) {
        return readResolution(await write.resolve().catch(() => Promise.reject(error)), error);
      }
      if (!(error instanceof ConnectionError || signal.aborted)) throw error;
      const resolution = await write.resolve().catch((resolveError: unknown) => {
        if (options.isTransient) throw error;
        this.watchWrite(call, write);
        return throwUnconfirmed(resolveError);
      });
      return readResolution(resolution, signal.aborted ? new WriteError('cancelled') : error);
    }
  }

  private watchWrite(call: Call, write: UnconfirmedWrite): void {
    this.unconfirmed = { call, write };
    write.watch(({ outcome, response }) => {
      // A running call reads the outcome itself, in `resolveOwnWrite`.
      if (this.isSending) return;
      this.unconfirmed = undefined;
      if (outcome === 'applied') return this.handlers.completeCall(call, response as Data);
      this.handlers.clearCall();
      showToast(t(LATE_OUTCOME_MESSAGES[outcome]));
    });
  }
}

function throwUnconfirmed(cause: unknown): never {
  throw new UnconfirmedWriteError(cause instanceof ConnectionError ? cause.reason : 'outage');
}
