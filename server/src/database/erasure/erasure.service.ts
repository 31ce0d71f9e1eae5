import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { type BeforeApplicationShutdown, Injectable } from '@nestjs/common';
import { millisecondsInDay } from 'date-fns/constants';
import { resolveWorker } from '../../common/resolve-worker.js';
import { MEMORY_PATH } from '../database-file.js';
import { Database } from '../database.js';
import { Job } from '../job.decorator.js';
import { traceErasures } from './erasure.tables.js';

/** Erases the last traces of deleted rows from the database's files. */
@Injectable()
export class ErasureService implements BeforeApplicationShutdown {
  private readonly shutdown = new AbortController();

  constructor(private readonly database: Database) {}

  /** In epoch milliseconds, or 0 before the first erasure. */
  getLastErasureTime(): number {
    const row = this.database.orm.select().from(traceErasures).get();
    return row ? Date.parse(row.startedAt) : 0;
  }

  /** The time is stored, so a restart postpones nothing and a failed erasure is soon retried. */
  @Job({ intervalMs: 10 * 60_000 })
  async eraseTracesDaily(): Promise<void> {
    if (this.database.path === MEMORY_PATH) return;
    if (Date.now() - this.getLastErasureTime() >= millisecondsInDay) await this.eraseTraces();
  }

  async eraseTraces(): Promise<void> {
    const { orm, path } = this.database;
    const row = { id: 1, startedAt: new Date().toISOString() };
    const { filename, execArgv } = resolveWorker('erase-traces.process', import.meta.url);
    await promisify(execFile)(process.execPath, [...execArgv, fileURLToPath(filename), path], {
      signal: this.shutdown.signal,
    });
    await this.database.runWhenWritable(() =>
      orm
        .insert(traceErasures)
        .values(row)
        .onConflictDoUpdate({ target: traceErasures.id, set: row })
        .run(),
    );
  }

  beforeApplicationShutdown(): void {
    this.shutdown.abort();
  }
}
