import { AsyncLocalStorage } from 'node:async_hooks';
import { HttpException, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { addHours } from 'date-fns/addHours';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { z } from 'zod';
import { Database } from '../../database/database.js';
import { Job } from '../../database/job.decorator.js';
import { SessionsService } from '../auth/sessions.service.js';
import type { IdempotencyKey } from './idempotency-key.js';
import { assertReplayable } from './idempotency.errors.js';
import {
  deleteExpiredRecords,
  deleteRecords,
  findRecord,
  listUserRecords,
  upsertRecord,
} from './idempotency.queries.js';
import type { WriteResolution } from './idempotency.schema.js';
import type { IdempotencyRecord } from './idempotency.tables.js';

const RECORD_LIFETIME_HOURS = 24;
export const MAX_RECORDS_PER_USER = 100;

const newSessionSchema = z.object({ token: z.string() });

type RecordColumns = Partial<IdempotencyRecord> & Pick<IdempotencyRecord, 'state'>;

interface KeyedWrite {
  key: IdempotencyKey;
  fingerprint: string;
  hasCommitted: boolean;
}

/** Applies each write at most once per `Idempotency-Key`, and keeps its response for a replay. */
@Injectable()
export class IdempotencyService implements OnApplicationShutdown {
  private readonly logger = new Logger(IdempotencyService.name);
  private readonly currentWrite = new AsyncLocalStorage<KeyedWrite>();
  private readonly runningTasks = new Map<string, Promise<unknown>>();

  constructor(
    private readonly database: Database,
    private readonly sessions: SessionsService,
  ) {
    database.onBeforeCommit(() => this.markCurrentWriteCommitted());
  }

  onApplicationShutdown(): void {
    this.currentWrite.disable();
  }

  /** Runs `handler`, or returns the response of the earlier request that had `key`. */
  runOnce(key: IdempotencyKey, fingerprint: string, handler: () => Promise<unknown>) {
    return this.runExclusively(key, async () => {
      const record = findRecord(this.database, key.recordId);
      if (!record) return this.runWrite({ key, fingerprint, hasCommitted: false }, handler);
      assertReplayable(record, fingerprint);
      return this.readResponse(key, record);
    });
  }

  /** Returns the outcome of the write that had `key`. A write that has not committed never will. */
  resolveWrite(key: IdempotencyKey): Promise<WriteResolution> {
    return this.runExclusively(key, async (): Promise<WriteResolution> => {
      const record = findRecord(this.database, key.recordId);
      switch (record?.state) {
        case 'completed':
          return { outcome: 'applied', response: this.readResponse(key, record) };
        case 'erased':
          return { outcome: 'response_erased' };
        case 'committed':
          return { outcome: 'unknown' };
        case 'cancelled':
          return { outcome: 'not_applied' };
        case undefined:
          // The records of an ended session are deleted, so their absence proves nothing.
          if (key.token !== undefined) this.sessions.authenticate(key.token);
          this.saveRecord(key, { state: 'cancelled' }, key.token);
          return { outcome: 'not_applied' };
      }
    });
  }

  @Job({ intervalMs: minutesToMilliseconds(1) })
  purgeExpiredIdempotencyRecords(): void {
    deleteExpiredRecords(this.database);
  }

  /** Runs the tasks of one key in sequence, so that a duplicate waits for the first request. */
  private async runExclusively<T>({ recordId }: IdempotencyKey, task: () => Promise<T>) {
    while (this.runningTasks.has(recordId)) {
      await Promise.allSettled([this.runningTasks.get(recordId)]);
    }
    const runningTask = task().finally(() => this.runningTasks.delete(recordId));
    this.runningTasks.set(recordId, runningTask);
    return runningTask;
  }

  private async runWrite(write: KeyedWrite, handler: () => Promise<unknown>): Promise<unknown> {
    try {
      const body = await this.currentWrite.run(write, handler);
      await this.runAfterWrite(() => this.saveResponse(write, body));
      return body;
    } catch (error) {
      // A rejected request commits only counts, such as that of a wrong code, so its key stays free.
      if (write.hasCommitted && error instanceof HttpException) {
        await this.runAfterWrite(() => deleteRecords(this.database, [write.key.recordId]));
      }
      throw error;
    }
  }

  /** If `operation` fails, the record stays `committed`, which is safe. */
  private async runAfterWrite(operation: () => void): Promise<void> {
    await this.database.runWhenWritable(operation).catch((error: unknown) => {
      this.logger.error(`The idempotency record was not updated: ${String(error)}`);
    });
  }

  /** Runs inside the write's transaction, so that a crash cannot separate the write from its key. */
  private markCurrentWriteCommitted(): void {
    const write = this.currentWrite.getStore();
    if (!write || !this.runningTasks.has(write.key.recordId)) return;
    this.saveRecord(write.key, { state: 'committed', fingerprint: write.fingerprint });
    write.hasCommitted = true;
  }

  private saveResponse({ key, fingerprint }: KeyedWrite, body: unknown): void {
    const token = newSessionSchema.safeParse(body).data?.token ?? key.token;
    const hasSessionEnded = token !== undefined && !this.sessions.findUserByToken(token);
    if (body === undefined) this.saveRecord(key, { state: 'completed', fingerprint }, token);
    else if (hasSessionEnded) this.saveRecord(key, { state: 'erased', fingerprint });
    else {
      const encryptedResponse = key.encryptResponse(body);
      this.saveRecord(key, { state: 'completed', fingerprint, encryptedResponse }, token);
    }
  }

  /** Links the record to the session of `token`, and evicts that user's oldest records. */
  private saveRecord(key: IdempotencyKey, columns: RecordColumns, token?: string): void {
    const user = token === undefined ? undefined : this.sessions.findUserByToken(token);
    const expiresAt = addHours(new Date(), RECORD_LIFETIME_HOURS).toISOString();
    const sessionTokenHash = user?.sessionTokenHash;
    this.database.runTransaction(() => {
      const otherRecords = user ? listUserRecords(this.database, user.id) : [];
      const evictedIds = otherRecords.slice(MAX_RECORDS_PER_USER - 1).map(({ id }) => id);
      if (evictedIds.length > 0) deleteRecords(this.database, evictedIds);
      upsertRecord(this.database, { ...columns, id: key.recordId, sessionTokenHash, expiresAt });
    });
  }

  private readResponse(key: IdempotencyKey, { encryptedResponse }: IdempotencyRecord): unknown {
    return encryptedResponse ? key.decryptResponse(encryptedResponse) : undefined;
  }
}
