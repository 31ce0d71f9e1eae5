import { onlineManager } from '@tanstack/react-query';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { useSessionStore } from '@/store/session';
import { requestWithoutKey } from './client';
import type { Schemas } from './types';

export type WriteResolution = Schemas['WriteResolution'];

const RESOLVE_TIMEOUT_MS = 8000;
const RESOLVE_INTERVAL_MS = 5000;

/** The server forgets a key after 24 hours, and would then return `not_applied`. */
const MAX_RESOLVABLE_AGE_MS = hoursToMilliseconds(23);

const watchedWrites = new Map<UnconfirmedWrite, (resolution: WriteResolution) => void>();
let resolveTimer: ReturnType<typeof setInterval> | undefined;

/** A write that was sent and got no response from the API, so it may or may not have committed. */
export class UnconfirmedWrite {
  private readonly sentAt = Date.now();
  private resolution?: Promise<WriteResolution>;

  constructor(private readonly idempotencyKey: string) {}

  /** Requests the outcome, which is then final: the server rejects the write if it arrives later. */
  resolve(): Promise<WriteResolution> {
    this.resolution ??= this.fetchResolution().then(
      (resolution) => {
        const listener = watchedWrites.get(this);
        unwatchWrites([this]);
        listener?.(resolution);
        return resolution;
      },
      (error: unknown) => {
        this.resolution = undefined;
        throw error;
      },
    );
    return this.resolution;
  }

  /** Keeps resolving the write, also after its screen closes, until the session changes. */
  watch(listener: (resolution: WriteResolution) => void): void {
    watchedWrites.set(this, listener);
    resolveTimer ??= setInterval(resolveWhileOnline, RESOLVE_INTERVAL_MS);
  }

  private async fetchResolution(): Promise<WriteResolution> {
    if (Date.now() - this.sentAt > MAX_RESOLVABLE_AGE_MS) return { outcome: 'unknown' };
    const params = { header: { 'Idempotency-Key': this.idempotencyKey } };
    return requestWithoutKey((api) => api.POST('/writes/resolve', { params }), {
      timeoutMs: RESOLVE_TIMEOUT_MS,
    });
  }
}

function unwatchWrites(writes: UnconfirmedWrite[]): void {
  for (const write of writes) watchedWrites.delete(write);
  if (watchedWrites.size > 0) return;
  clearInterval(resolveTimer);
  resolveTimer = undefined;
}

export function unwatchAllWrites(): void {
  unwatchWrites([...watchedWrites.keys()]);
}

export function resolveWatchedWrites(): Promise<WriteResolution[]> {
  return Promise.all([...watchedWrites.keys()].map((write) => write.resolve()));
}

function resolveWhileOnline(): void {
  // After a failure the writes stay watched, and the timer calls again.
  if (onlineManager.isOnline()) resolveWatchedWrites().catch(() => undefined);
}

onlineManager.subscribe(resolveWhileOnline);

// The server deletes the keys of a session when it ends.
useSessionStore.subscribe(({ session }, previous) => {
  if (session?.token !== previous.session?.token) unwatchAllWrites();
});
