import Sqlite from 'better-sqlite3';

/** Whether another connection holds a lock that the failed statement needed. */
export function isBusyError(error: unknown): boolean {
  return error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
}

/** Whether the disk is full, read-only or faulty. */
export function isStorageError(error: unknown): boolean {
  return error instanceof Sqlite.SqliteError && /^SQLITE_(FULL|IOERR|READONLY)/.test(error.code);
}
