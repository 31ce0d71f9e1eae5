import { type MutationKey, MutationObserver, type QueryClient } from '@tanstack/react-query';
import { dequal } from 'dequal/lite';
import { t } from 'i18next';
import { showToast } from '@/store/toast';
import { isWriteError, WriteError } from './errors';
import { type SendOptions, WriteSender } from './writeSender';

/** A fast response can arrive between the two taps of a double tap. */
const DOUBLE_TAP_WINDOW_MS = 1000;

/** Short, because variables can hold a password or a photo. */
const GC_TIME_MS = 1000;

export interface WriteCallbacks<Data, Variables> {
  onSuccess?: (data: Data, variables: Variables) => unknown;
  onError?: (error: Error, variables: Variables) => unknown;
}

export interface WriteOptions<Data, Variables>
  extends SendOptions<Data, Variables>, WriteCallbacks<Data, Variables> {
  mutationKey?: MutationKey;
  onSettled?: (error: Error | null) => unknown;
}

/** One accepted `mutate`. It is the variables of its TanStack mutation. */
export interface WriteCall<Data, Variables> {
  variables: Variables;
  callbacks?: WriteCallbacks<Data, Variables>;
  abortController: AbortController;
  /** Set when the write is known to be applied, so that nothing is sent. */
  knownResult?: { data: Data };
  succeededAt?: number;
}

let controllerCount = 0;

/** Decides which calls of one `useWrite` hook become mutations, and holds their state. */
export class WriteController<Data, Variables> {
  readonly observer: MutationObserver<Data, Error, WriteCall<Data, Variables>>;
  private readonly sender: WriteSender<Data, Variables, WriteCall<Data, Variables>>;
  private last?: { call: WriteCall<Data, Variables>; result: Promise<Data> };

  constructor(
    queryClient: QueryClient,
    private options: WriteOptions<Data, Variables>,
  ) {
    this.sender = new WriteSender({
      completeCall: (call, data) => this.completeCall(call, data),
      clearCall: () => {
        this.reset();
        void queryClient.invalidateQueries();
      },
    });
    this.observer = new MutationObserver(queryClient, {
      mutationKey: options.mutationKey,
      // The mutations of one scope run in sequence.
      scope: { id: `write-${++controllerCount}` },
      gcTime: GC_TIME_MS,
      mutationFn: async (call) =>
        call.knownResult ? call.knownResult.data : this.sender.sendCall(call, this.options),
      onSuccess: async (data, call) => {
        await this.options.onSuccess?.(data, call.variables);
        call.succeededAt = Date.now();
      },
      onError: (error, call) => {
        if (isWriteError(error, 'unknown', 'response_erased')) void queryClient.invalidateQueries();
        return this.options.onError?.(error, call.variables);
      },
      onSettled: async (_data, error) => {
        await this.options.onSettled?.(error);
        if (isWriteError(error, 'cancelled')) this.observer.reset();
      },
    });
  }

  setOptions(options: WriteOptions<Data, Variables>): void {
    this.options = options;
  }

  readonly mutateAsync = (variables: Variables, callbacks?: WriteCallbacks<Data, Variables>) => {
    if (this.last && this.isSecondTap(this.last.call, variables)) return this.last.result;
    if (this.isPending && !this.options.isIdempotent) {
      return Promise.reject(new WriteError('in_progress'));
    }
    return this.startCall({ variables, callbacks, abortController: new AbortController() });
  };

  readonly mutate = (variables: Variables, callbacks?: WriteCallbacks<Data, Variables>): void => {
    // The state and the callbacks report the error.
    this.mutateAsync(variables, callbacks).catch(() => undefined);
  };

  /** Does nothing while a call is pending, because that call can still be applied. */
  readonly reset = (): void => {
    if (this.isPending) return;
    this.last = undefined;
    this.observer.reset();
  };

  /** Ends the pending call as idle, or as a success if the server had already applied it. */
  readonly cancel = (): void => {
    if (!this.last || !this.isPending) return;
    this.last.call.abortController.abort();
    showToastOnSuccess(this.last.result, t('common.write.cancelledTooLate'));
  };

  /** Unlike a rendered `isPending`, it is true from the moment of the first tap. */
  private get isPending(): boolean {
    return this.observer.getCurrentResult().isPending;
  }

  private isSecondTap(lastCall: WriteCall<Data, Variables>, variables: Variables): boolean {
    const hasJustSucceeded = Date.now() - (lastCall.succeededAt ?? 0) < DOUBLE_TAP_WINDOW_MS;
    const isJoinable = this.isPending || (hasJustSucceeded && !this.options.isIdempotent);
    return isJoinable && dequal(variables, lastCall.variables);
  }

  private startCall(call: WriteCall<Data, Variables>): Promise<Data> {
    const result = this.observer.mutate(call, {
      onSuccess: (data) => call.callbacks?.onSuccess?.(data, call.variables),
      onError: (error) => call.callbacks?.onError?.(error, call.variables),
    });
    this.last = { call, result };
    return result;
  }

  private completeCall(call: WriteCall<Data, Variables>, data: Data): void {
    const result = this.startCall({ ...call, knownResult: { data } });
    showToastOnSuccess(result, t('common.write.confirmedLater'));
  }
}

function showToastOnSuccess(result: Promise<unknown>, message: string): void {
  result.then(
    () => showToast(message),
    () => undefined,
  );
}
