import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';
import { resolveWorker } from '../common/resolve-worker.js';
import { runCheckpoint } from './checkpoint.js';
import { Database } from './database.js';
import { Job } from './job.decorator.js';

/** SQLite's own threshold, about 4 MB. */
const CHECKPOINT_PAGE_COUNT = 1000;

/**
 * Copies the WAL into the database file in a worker thread. By default the commit that follows an
 * import or a backup would copy all of it on the request thread.
 */
@Injectable()
export class Checkpointer implements BeforeApplicationShutdown {
  private pool?: Piscina<string, void>;

  constructor(private readonly database: Database) {}

  @Job({ intervalMs: 1000 })
  async checkpointDatabase(): Promise<void> {
    const { connection, path } = this.database;
    if (runCheckpoint(connection, 'NOOP').pageCount < CHECKPOINT_PAGE_COUNT) return;
    const worker = resolveWorker('checkpoint.worker', import.meta.url);
    this.pool ??= new Piscina({ ...worker, minThreads: 1, maxThreads: 1 });
    await this.pool.run(path);
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.pool?.close();
  }
}
