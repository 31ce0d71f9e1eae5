import Sqlite from 'better-sqlite3';
import { runCheckpoint } from './checkpoint.js';

/** SQLite reuses the WAL only if no write overlaps a checkpoint, so steady writes would grow it. */
const MAX_WAL_PAGE_COUNT = 4000;

/** How long a truncation keeps writers waiting for a reader to finish. */
const BUSY_TIMEOUT_MS = 50;

export default function checkpointDatabase(path: string): void {
  const connection = new Sqlite(path, { fileMustExist: true, timeout: BUSY_TIMEOUT_MS });
  try {
    const { isComplete, pageCount } = runCheckpoint(connection, 'PASSIVE');
    if (isComplete && pageCount > MAX_WAL_PAGE_COUNT) runCheckpoint(connection, 'TRUNCATE');
  } finally {
    connection.close();
  }
}
