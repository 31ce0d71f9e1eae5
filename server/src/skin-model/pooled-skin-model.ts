import { Piscina } from 'piscina';
import { SkinModel, type SkinModelResult } from './skin-model.js';

export interface PoolSize {
  workerCount: number;
  /** Photos that may wait while every worker is busy. */
  queueLimit: number;
}

export interface WorkerTask {
  photo: Uint8Array;
  /** Shared memory, set to 1 on abort. A worker answers `null` to a task that is already aborted. */
  abortFlag: Uint8Array;
}

function createTask(photo: Uint8Array): WorkerTask {
  return { photo, abortFlag: new Uint8Array(new SharedArrayBuffer(1)) };
}

/** Runs the model in worker threads. Piscina replaces a worker that crashes. */
export class PooledSkinModel extends SkinModel {
  private pool?: Piscina<WorkerTask, SkinModelResult | null>;
  private pendingCount = 0;

  constructor(
    private readonly size: PoolSize,
    private readonly worker: { filename: string; execArgv: string[] },
  ) {
    super();
  }

  async start(): Promise<void> {
    const { workerCount } = this.size;
    const pool = new Piscina<WorkerTask, SkinModelResult | null>({
      ...this.worker,
      minThreads: workerCount,
      maxThreads: workerCount,
      // An idle worker must keep its event loop running, or decoded photos are not freed.
      atomics: 'disabled',
    });
    // Without a listener, the crash of an idle worker would end the process.
    pool.on('error', (error) => console.error('A skin model worker crashed.', error));
    this.pool = pool;
    await Promise.all(
      Array.from({ length: workerCount }, () => pool.run(createTask(new Uint8Array()))),
    );
  }

  // Piscina's own `signal` option is not used: it terminates the worker, whose restart takes far
  // longer than an analysis, and tasks that carry it do not count towards `maxQueue`.
  async analyze(photo: Uint8Array, signal: AbortSignal): Promise<SkinModelResult> {
    const { pool } = this;
    if (!pool) throw new Error('The skin model is not running; call start() before analyze().');
    signal.throwIfAborted();
    if (this.pendingCount >= this.size.workerCount + this.size.queueLimit) {
      return { status: 'queue_full' };
    }

    this.pendingCount++;
    const task = createTask(photo);
    return new Promise((resolve, reject) => {
      const abortTask = () => {
        Atomics.store(task.abortFlag, 0, 1);
        reject(signal.reason);
      };
      signal.addEventListener('abort', abortTask);
      pool
        .run(task)
        .finally(() => {
          this.pendingCount--;
          signal.removeEventListener('abort', abortTask);
        })
        .then((result) => result && resolve(result), reject);
    });
  }

  async stop(): Promise<void> {
    const { pool } = this;
    this.pool = undefined;
    await pool?.close();
  }
}
