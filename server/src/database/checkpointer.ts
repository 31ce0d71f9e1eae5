import { existsSync } from 'node:fs';
import { Inject, Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';
import { resolveWorker } from '../common/resolve-worker.js';
import { CONFIG, type Config } from '../config/config.js';
import { runCheckpoint } from './checkpoint.js';
import { Database } from './database.js';
import { Job } from './job.decorator.js';
import { getRevocationLogPath } from './revocations/revocation-log.js';

/** SQLite's own threshold, about 4 MB. */
const CHECKPOINT_PAGE_COUNT = 1000;

/**
 * Copies the WAL into the database file in a worker thread. By default the commit that follows an
 * import or a backup would copy all of it on the request thread.
 */
@Injectable()
export class Checkpointer implements BeforeApplicationShutdown {
  private pool?: Piscina<string, void>;

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
  ) {}

  @Job({ intervalMs: 1000 })
  async checkpointDatabase(): Promise<void> {
    const { connection, path } = this.database;
    if (runCheckpoint(connection, 'NOOP').pageCount < CHECKPOINT_PAGE_COUNT) return;
    await this.checkpointFile(path);
  }

  @Job({ intervalMs: 10 * 60_000 })
  async checkpointRevocationLog(): Promise<void> {
    const path = getRevocationLogPath(this.config);
    if (existsSync(path)) await this.checkpointFile(path);
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.pool?.close();
  }

  private checkpointFile(path: string): Promise<void> {
    const worker = resolveWorker('checkpoint.worker', import.meta.url);
    this.pool ??= new Piscina({ ...worker, minThreads: 1, maxThreads: 1 });
    return this.pool.run(path);
  }
}
