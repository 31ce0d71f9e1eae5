import { closeSync, fdatasyncSync, openSync, readSync, writeSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';
import { runCheckpoint } from '../checkpoint.js';
import { openExistingDatabase } from '../database-file.js';
import { isBusyError } from '../sqlite-errors.js';
import { type ByteRange, listUnusedRanges, MAX_PAGE_COUNT } from './unused-ranges.js';

const PAGES_PER_BATCH = 1024;

/** Leaves the write lock to the server between two batches, and between two attempts. */
const PAUSE_MS = 50;

/**
 * `secure_delete` zeroes a deleted row, but not the copies that a page split left in unused space,
 * nor the older page versions in the WAL. VACUUM would drop them, but blocks writes for minutes and
 * needs twice the disk space. This zeroes the unused bytes in place, and then empties the WAL.
 *
 * It must run in a process of its own: closing a descriptor of the file releases every POSIX lock
 * that the process holds on it, including those of SQLite.
 */
export class TraceEraser {
  private readonly writer: Sqlite.Database;
  /** A connection cannot checkpoint inside its own transaction. */
  private readonly checkpointer: Sqlite.Database;
  private readonly fileDescriptor: number;
  private readonly pageBytes: number;
  private readonly zeros: Buffer;
  private readonly batch: Buffer;

  /** `timeoutMs` limits each wait for a backup, an import or another long transaction. */
  constructor(
    path: string,
    private readonly timeoutMs: number,
  ) {
    this.writer = openExistingDatabase(path);
    this.checkpointer = openExistingDatabase(path, { timeout: PAUSE_MS });
    this.fileDescriptor = openSync(path, 'r+');
    this.pageBytes = this.readPragma('page_size');
    this.zeros = Buffer.alloc(this.pageBytes);
    this.batch = Buffer.alloc(PAGES_PER_BATCH * this.pageBytes);
  }

  /** Erases every trace of the rows that were deleted before the call. */
  async eraseTraces(): Promise<void> {
    this.assertSupportedFile();
    await this.retryUntilDone(() => runCheckpoint(this.checkpointer, 'PASSIVE').isComplete);
    for (
      let pageIndex = 0;
      pageIndex < this.readPragma('page_count');
      pageIndex += PAGES_PER_BATCH
    ) {
      const position = pageIndex * this.pageBytes;
      if (this.findTraces(position).length === 0) continue;
      await this.retryUntilDone(() => this.tryZeroBatch(position));
      fdatasyncSync(this.fileDescriptor);
      await setTimeout(PAUSE_MS);
    }
    await this.retryUntilDone(
      () =>
        runCheckpoint(this.checkpointer, 'PASSIVE').isComplete &&
        runCheckpoint(this.checkpointer, 'TRUNCATE').isComplete,
    );
  }

  close(): void {
    this.writer.close();
    this.checkpointer.close();
    closeSync(this.fileDescriptor);
  }

  private readPragma<Value = number>(name: string): Value {
    return this.writer.pragma(name, { simple: true }) as Value;
  }

  private assertSupportedFile(): void {
    const isSupported =
      this.readPragma<string>('journal_mode') === 'wal' &&
      this.readPragma('auto_vacuum') === 0 &&
      this.readPragma('page_count') < MAX_PAGE_COUNT / 2;
    if (!isSupported) {
      throw new Error(
        `Expected journal_mode WAL, no auto_vacuum and fewer than ${MAX_PAGE_COUNT / 2} pages.`,
      );
    }
  }

  /** The unused ranges of the batch at `position` that hold anything but zeros, as file offsets. */
  private findTraces(position: number): ByteRange[] {
    const byteCount = readSync(this.fileDescriptor, this.batch, { position });
    const traces: ByteRange[] = [];
    for (let offset = 0; offset + this.pageBytes <= byteCount; offset += this.pageBytes) {
      const page = this.batch.subarray(offset, offset + this.pageBytes);
      for (const { start, end } of listUnusedRanges(page)) {
        if (page.compare(this.zeros, start, end, start, end) === 0) continue;
        traces.push({ start: position + offset + start, end: position + offset + end });
      }
    }
    return traces;
  }

  /**
   * In WAL mode only a checkpoint writes to the file. While the write lock is held and the whole
   * WAL is checkpointed, no page can therefore change between its read and its write here.
   */
  private tryZeroBatch(position: number): boolean {
    if (!runCheckpoint(this.checkpointer, 'PASSIVE').isComplete) return false;
    const zeroBatch = this.writer.transaction(() => {
      if (!runCheckpoint(this.checkpointer, 'PASSIVE').isComplete) return false;
      for (const { start, end } of this.findTraces(position)) {
        writeSync(this.fileDescriptor, this.zeros, 0, end - start, start);
      }
      // A commit makes other connections drop their cached pages, which still hold the traces.
      this.writer.pragma(`user_version = ${this.readPragma('user_version')}`);
      return true;
    });
    try {
      return zeroBatch.immediate();
    } catch (error) {
      if (isBusyError(error)) return false;
      throw error;
    }
  }

  private async retryUntilDone(attempt: () => boolean): Promise<void> {
    const deadline = performance.now() + this.timeoutMs;
    while (!attempt()) {
      if (performance.now() > deadline) {
        throw new Error(`A backup or another transaction stayed open for ${this.timeoutMs} ms.`);
      }
      await setTimeout(PAUSE_MS);
    }
  }
}
