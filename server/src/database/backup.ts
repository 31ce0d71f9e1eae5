import { mkdirSync, readdirSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { subDays } from 'date-fns/subDays';
import type { Database } from './database.js';

/** With a daily run, a deleted account has left every backup before the promised 30 days. */
export const BACKUP_RETENTION_DAYS = 28;

const BACKUP_FILE_NAME = /^vico-\d{8}T\d{9}Z\.sqlite(\.partial)?$/;

/** Writes a consistent copy of the database into `outputDirectory`, and returns its path. */
export function createBackup(database: Database, outputDirectory: string): string {
  // A mistyped path opens a new database, whose copies would displace the real ones.
  if (database.isEmpty()) {
    throw new Error(`The database ${database.connection.name} is empty. Check DATABASE_PATH.`);
  }
  mkdirSync(outputDirectory, { recursive: true, mode: 0o700 });
  const timestamp = new Date().toISOString().replaceAll(/[-:.]/g, '');
  const path = join(outputDirectory, `vico-${timestamp}.sqlite`);

  // VACUUM INTO reads one snapshot without blocking writers, and keeps the empty file's mode.
  const partialPath = `${path}.partial`;
  writeFileSync(partialPath, '', { mode: 0o600, flag: 'wx' });
  database.connection.prepare('vacuum into ?').run(partialPath);
  renameSync(partialPath, path);
  return path;
}

/** Deletes the backups in `directory` that are past their retention, and returns their paths. */
export function deleteExpiredBackups(directory: string): string[] {
  const oldestRetainedTime = subDays(new Date(), BACKUP_RETENTION_DAYS);
  const expiredPaths = readdirSync(directory)
    .filter((name) => BACKUP_FILE_NAME.test(name))
    .map((name) => join(directory, name))
    .filter((path) => statSync(path).mtime < oldestRetainedTime);
  for (const path of expiredPaths) rmSync(path);
  return expiredPaths;
}
