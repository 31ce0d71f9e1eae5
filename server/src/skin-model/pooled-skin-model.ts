import { Piscina } from 'piscina';
import { SkinModel, type SkinModelResult, type SkinModelStatus } from './skin-model.js';

/** An analysis takes about 0.1 s, and one of the largest photos about 2 s. */
const WORKER_TIMEOUT_MS = 10_000;

export interface PoolSize {
  workerCount: number;
  /** Photos that may wait while every worker is busy. */
  queueLimit: number;
}

export interface WorkerTask {
  photo: Uint8Array;
  /** Shared memory, set to 1 on abort. A worker returns `null` for a task that is already aborted. */
  abortFlag: Uint8Array;
}

interface PendingTask {
  /** Aborting it makes Piscina terminate the task's worker and start another. */
  termination: AbortController;
  timeout?: NodeJS.Timeout;
}

function createTask(photo: Uint8Array): WorkerTask {
  return { photo, abortFlag: new Uint8Array(new SharedArrayBuffer(1)) };
}

/** Runs the model in worker threads, and replaces a worker that crashes or hangs. */
export class PooledSkinModel extends SkinModel {
  private pool?: Piscina<WorkerTask, SkinModelResult | null>;
  private readonly pendingTasks = new Set<PendingTask>();
  private isResponsive = true;
  private replacedWorkerCount = 0;

  constructor(
    private readonly size: PoolSize,
    private readonly worker: { filename: string; execArgv: string[] },
    private readonly workerTimeoutMs = WORKER_TIMEOUT_MS,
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

  // `signal` is not passed to Piscina, which would terminate the worker. A restart takes far longer
  // than an analysis.
  async analyze(photo: Uint8Array, signal: AbortSignal): Promise<SkinModelResult> {
    signal.throwIfAborted();
    if (this.pendingTasks.size >= this.size.workerCount + this.size.queueLimit) {
      return { status: 'queue_full' };
    }

    const task = createTask(photo);
    return new Promise((resolve, reject) => {
      const abortTask = () => {
        Atomics.store(task.abortFlag, 0, 1);
        reject(signal.reason);
      };
      signal.addEventListener('abort', abortTask);
      this.runTask(task)
        .finally(() => signal.removeEventListener('abort', abortTask))
        .then((result) => result && resolve(result), reject);
    });
  }

  getStatus(): SkinModelStatus {
    const { isResponsive, replacedWorkerCount } = this;
    return { pendingCount: this.pendingTasks.size, isResponsive, replacedWorkerCount };
  }

  private async runTask(task: WorkerTask): Promise<SkinModelResult | null> {
    const { pool } = this;
    if (!pool) throw new Error('The skin model is not running; call start() before analyze().');
    const pendingTask: PendingTask = { termination: new AbortController() };
    this.pendingTasks.add(pendingTask);
    this.startTimeouts();
    try {
      const result = await pool.run(task, { signal: pendingTask.termination.signal });
      this.isResponsive = true;
      return result;
    } finally {
      clearTimeout(pendingTask.timeout);
      this.pendingTasks.delete(pendingTask);
      this.startTimeouts();
    }
  }

  /** Tasks start in order, so the oldest ones are running and the time in the queue does not count. */
  private startTimeouts(): void {
    for (const task of [...this.pendingTasks].slice(0, this.size.workerCount)) {
      task.timeout ??= setTimeout(() => this.replaceWorker(task), this.workerTimeoutMs);
    }
  }

  private replaceWorker({ termination }: PendingTask): void {
    this.isResponsive = false;
    this.replacedWorkerCount += 1;
    termination.abort(new Error(`A skin model worker hung for ${this.workerTimeoutMs} ms.`));
    // The empty task restores `isResponsive` without waiting for a user's photo.
    this.runTask(createTask(new Uint8Array())).catch(() => undefined);
  }

  async stop(): Promise<void> {
    const { pool } = this;
    this.pool = undefined;
    await pool?.close();
  }
}
