import { existsSync } from 'node:fs';
import { format, parse } from 'node:path';
import Sqlite from 'better-sqlite3';
import { subDays } from 'date-fns/subDays';
import { type BetterSQLite3Database, drizzle } from 'drizzle-orm/better-sqlite3';
import { gte, lt } from 'drizzle-orm';
import type { Config } from '../../config/config.js';
import { createPrivateFile, MEMORY_PATH } from '../database-file.js';
import { type RevocationRow, revocations } from './revocations.tables.js';

/** Longer than any backup is kept. */
export const REVOCATION_RETENTION_DAYS = 35;

/** An append that meets another process's is repeated by the next one, or by a job. */
const BUSY_TIMEOUT_MS = 50;

const LOG_SCHEMA = `create table if not exists revocations (
  sequence integer primary key, id text not null unique, kind text not null,
  subject_hash text not null, encrypted_details blob not null, created_at text not null)`;

export function getRevocationLogPath({ DATABASE_PATH, REVOCATION_LOG_PATH }: Config): string {
  if (DATABASE_PATH === MEMORY_PATH) return MEMORY_PATH;
  const { dir, name, ext } = parse(DATABASE_PATH);
  return REVOCATION_LOG_PATH ?? format({ dir, name: `revocations-of-${name}`, ext });
}

export function getOldestRetainedTime(): string {
  return subDays(new Date(), REVOCATION_RETENTION_DAYS).toISOString();
}

/** A copy of the table `revocations` in a file of its own, which outlives a lost database. */
export class RevocationLog {
  private readonly connection: Sqlite.Database;
  private readonly orm: BetterSQLite3Database;
  private readonly lastIdQuery: Sqlite.Statement<[], string>;
  private readonly rowInsert: Sqlite.Statement<RevocationRow>;

  constructor(path: string) {
    if (path !== MEMORY_PATH && !existsSync(path)) createPrivateFile(path);
    this.connection = new Sqlite(path, { timeout: BUSY_TIMEOUT_MS });
    this.connection.pragma('journal_mode = WAL');
    // A commit does not wait for the disk. After a power loss, its rows are copied again.
    this.connection.pragma('synchronous = NORMAL');
    // `Checkpointer` checkpoints it off the request thread.
    this.connection.pragma('wal_autocheckpoint = 0');
    this.connection.exec(LOG_SCHEMA);
    this.orm = drizzle(this.connection, { casing: 'snake_case' });
    this.lastIdQuery = this.connection
      .prepare<[], string>('select id from revocations order by sequence desc limit 1')
      .pluck();
    this.rowInsert = this.connection.prepare(
      `insert or ignore into revocations (id, kind, subject_hash, encrypted_details, created_at)
       values (@id, @kind, @subjectHash, @encryptedDetails, @createdAt)`,
    );
  }

  findLastId(): string | undefined {
    return this.lastIdQuery.get();
  }

  /** Oldest first. */
  listRetainedRows(): RevocationRow[] {
    return this.orm
      .select()
      .from(revocations)
      .where(gte(revocations.createdAt, getOldestRetainedTime()))
      .orderBy(revocations.sequence)
      .all();
  }

  /** Skips the rows that the log already has. */
  appendRows(rows: RevocationRow[]): void {
    const insertRows = this.connection.transaction(() => {
      for (const row of rows) this.rowInsert.run(row);
    });
    if (rows.length > 0) insertRows.immediate();
  }

  deleteRowsBefore(time: string): void {
    this.orm.delete(revocations).where(lt(revocations.createdAt, time)).run();
  }

  close(): void {
    this.connection.close();
  }
}
