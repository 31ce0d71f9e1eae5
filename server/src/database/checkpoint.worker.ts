import Sqlite from 'better-sqlite3';
import { runCheckpoint } from './checkpoint.js';
import { isBusyError } from './sqlite-errors.js';

/** SQLite reuses the WAL only if no write overlaps a checkpoint, so steady writes would grow it. */
const MAX_WAL_PAGE_COUNT = 4000;

/** How long a truncation keeps writers waiting for a reader to finish. */
const BUSY_TIMEOUT_MS = 50;

/**
 * The first write after a complete checkpoint restarts the WAL, and waits for the disk to sync its
 * header. This write changes nothing, and keeps that wait off the request thread.
 */
function restartWal(connection: Sqlite.Database): void {
  try {
    connection.pragma('user_version = 0');
  } catch (error) {
    if (!isBusyError(error)) throw error;
  }
}

export default function checkpointDatabase(path: string): void {
  const connection = new Sqlite(path, { fileMustExist: true, timeout: BUSY_TIMEOUT_MS });
  try {
    const { isComplete, pageCount } = runCheckpoint(connection, 'PASSIVE');
    if (!isComplete || pageCount === 0) return;
    if (pageCount > MAX_WAL_PAGE_COUNT) runCheckpoint(connection, 'TRUNCATE');
    restartWal(connection);
  } finally {
    connection.close();
  }
}
