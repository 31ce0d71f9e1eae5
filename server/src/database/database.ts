import { AsyncLocalStorage } from 'node:async_hooks';
import type { OnApplicationShutdown } from '@nestjs/common';
import type Sqlite from 'better-sqlite3';
import { type BetterSQLite3Database, drizzle } from 'drizzle-orm/better-sqlite3';
import { openDatabase } from './database-file.js';
import { isBusyError, isStorageError } from './sqlite-errors.js';
import { WalSync } from './wal-sync.js';
import { WriteQueue } from './write-queue.js';

/** How long a write waits for another connection's write lock. The app waits 15 s for a response. */
const WRITE_LOCK_TIMEOUT_MS = 10_000;

type Synchronous<T> = T extends PromiseLike<unknown> ? never : T;

/** The thread's one SQLite connection. It opens on first use, as some commands have no file yet. */
export class Database implements OnApplicationShutdown {
  /** When a write last failed on a full or faulty disk, in epoch milliseconds. */
  lastStorageErrorTime = 0;
  private openConnection?: Sqlite.Database;
  private openOrm?: BetterSQLite3Database;
  private walSync?: WalSync;
  private readonly writeQueue = new WriteQueue(() => this.connection);
  private readonly currentOperation = new AsyncLocalStorage<{ commitCount: number }>();
  private readonly beforeCommitListeners: (() => void)[] = [];

  constructor(readonly path: string) {}

  get connection(): Sqlite.Database {
    return (this.openConnection ??= openDatabase(this.path, WRITE_LOCK_TIMEOUT_MS));
  }

  get orm(): BetterSQLite3Database {
    return (this.openOrm ??= drizzle(this.connection, { casing: 'snake_case' }));
  }

  /**
   * Runs `callback` in a write transaction, or in a savepoint when one is already open.
   * `callback` must be synchronous: other requests share the connection across an `await`.
   */
  runTransaction<T>(callback: () => Synchronous<T>): T {
    if (this.connection.inTransaction) return this.connection.transaction(callback)();

    const transaction = this.connection.transaction(() => {
      const result = callback();
      for (const listener of this.beforeCommitListeners) listener();
      return result;
    });
    const result = transaction.immediate();
    const operation = this.currentOperation.getStore();
    if (operation) operation.commitCount += 1;
    return result;
  }

  /** Calls `listener` as the last step inside every outermost `runTransaction`. */
  onBeforeCommit(listener: () => void): void {
    this.beforeCommitListeners.push(listener);
  }

  /**
   * For the request thread: the connection no longer waits for a lock, a sync or a checkpoint.
   * `runWhenWritable` and `Checkpointer` then do that asynchronously.
   */
  disableBlockingWaits(): void {
    this.connection.pragma('busy_timeout = 0');
    this.connection.pragma('wal_autocheckpoint = 0');
    if (!this.connection.memory) this.walSync = new WalSync(this.connection);
  }

  /**
   * Runs `operation`, runs it again if it failed on another connection's write lock before
   * committing a transaction, and settles once its writes are durable. Every request that writes and
   * every job already runs in it.
   */
  async runWhenWritable<T>(operation: () => T | Promise<T>): Promise<T> {
    try {
      return await this.retryWhileLocked(operation).finally(() => this.walSync?.syncCommits());
    } catch (error) {
      if (isStorageError(error)) this.lastStorageErrorTime = Date.now();
      throw error;
    }
  }

  private async retryWhileLocked<T>(operation: () => T | Promise<T>): Promise<T> {
    const deadline = Date.now() + WRITE_LOCK_TIMEOUT_MS;
    const outerState = this.currentOperation.getStore();
    const state = outerState ?? { commitCount: 0 };
    const initialCommitCount = state.commitCount;

    if (!outerState && this.writeQueue.length > 0) await this.writeQueue.waitForLock(deadline);
    while (true) {
      try {
        return await this.currentOperation.run(state, operation);
      } catch (error) {
        const isRepeatable = isBusyError(error) && state.commitCount === initialCommitCount;
        if (!isRepeatable || Date.now() >= deadline) throw error;
      }
      await this.writeQueue.waitForLock(deadline);
    }
  }

  /** Whether no table of the application has a row. */
  isEmpty(): boolean {
    const tableNames = this.connection
      .prepare<[], string>(
        `select name from pragma_table_list
         where type = 'table' and name not glob 'sqlite_*' and name not glob '__drizzle*'`,
      )
      .pluck()
      .all();
    return tableNames.every((name) => !this.connection.prepare(`select 1 from "${name}"`).get());
  }

  /** Throws when the connection cannot run a statement. */
  checkConnection(): void {
    this.connection.prepare('select 1').get();
  }

  onApplicationShutdown(): void {
    // Node visits every enabled storage on each new promise, and never collects one.
    this.currentOperation.disable();
    this.openConnection?.close();
  }
}
