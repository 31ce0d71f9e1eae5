import { type BeforeApplicationShutdown, Injectable } from '@nestjs/common';
import Sqlite from 'better-sqlite3';
import { Piscina } from 'piscina';
import { resolveWorker } from '../../common/resolve-worker.js';
import { MEMORY_PATH } from '../../database/database-file.js';
import { Database } from '../../database/database.js';
import type { TaskCall, TaskName, TaskParameters, TaskResult } from './tasks.js';
import type { WorkerReply } from './tasks.worker.js';

/** Below the proxy's 60 s. Stopping a worker rolls its transaction back. */
const TASK_TIMEOUT_MS = 55_000;

const POOL_OPTIONS = {
  // The second thread serves the lists while the first imports.
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 30 * 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 1024 },
};

/** Whether a task was stopped for its time or its memory. */
export function isTaskLimitError(error: unknown): boolean {
  const { name, code } = error as NodeJS.ErrnoException;
  return name === 'AbortError' || code === 'ERR_WORKER_OUT_OF_MEMORY';
}

/** Runs the back office's heavy work in worker threads, each with its own connection. */
@Injectable()
export class TaskRunner implements BeforeApplicationShutdown {
  private pool?: Piscina<TaskCall, WorkerReply>;

  constructor(private readonly database: Database) {}

  async run<Name extends TaskName>(
    name: Name,
    ...parameters: TaskParameters<Name>
  ): Promise<TaskResult<Name>> {
    const call = { name, parameters };
    // No other connection can open an in-memory database.
    if (this.database.path === MEMORY_PATH) {
      const { runTask } = await import('./tasks.js');
      return (await runTask(this.database, call)) as TaskResult<Name>;
    }

    this.pool ??= new Piscina({
      ...resolveWorker('tasks.worker', import.meta.url),
      ...POOL_OPTIONS,
      workerData: { databasePath: this.database.path },
    });
    const reply = await this.pool.run(call, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) });
    if ('result' in reply) return reply.result as TaskResult<Name>;
    const { message, stack, code = '' } = reply.error;
    const error = code.startsWith('SQLITE_')
      ? new Sqlite.SqliteError(message, code)
      : new Error(message);
    throw Object.assign(error, { stack });
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.pool?.close();
  }
}
