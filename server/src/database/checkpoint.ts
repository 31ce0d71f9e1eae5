import type Sqlite from 'better-sqlite3';

interface CheckpointResult {
  /** 1 if another connection prevented the checkpoint. */
  busy: number;
  /** The number of pages in the WAL. */
  log: number;
  /** How many of them are in the database file. */
  checkpointed: number;
}

/** `NOOP` only reports, `PASSIVE` takes no write lock, and `TRUNCATE` also empties the WAL file. */
export function runCheckpoint(connection: Sqlite.Database, mode: 'NOOP' | 'PASSIVE' | 'TRUNCATE') {
  const [{ busy, log, checkpointed }] = connection.pragma(`wal_checkpoint(${mode})`) as [
    CheckpointResult,
  ];
  return {
    isComplete: busy === 0 && log === checkpointed,
    pageCount: log,
  };
}
