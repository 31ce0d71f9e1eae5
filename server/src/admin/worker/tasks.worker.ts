import { workerData } from 'piscina';
import { Database } from '../../database/database.js';
import { runTask, type TaskCall } from './tasks.js';

export type WorkerReply =
  { result: unknown } | { error: { message: string; stack?: string; code?: string } };

/** Cloning an error would drop its `code`, by which a busy or full database is recognised. */
export default async function runInWorker(call: TaskCall): Promise<WorkerReply> {
  const database = new Database(workerData.databasePath);
  try {
    return { result: await runTask(database, call) };
  } catch (error) {
    const { message, stack, code } = error as NodeJS.ErrnoException;
    return { error: { message, stack, code } };
  } finally {
    database.onApplicationShutdown();
  }
}
