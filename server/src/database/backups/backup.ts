import { mkdirSync, renameSync, rmSync, statfsSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { createPrivateFile } from '../database-file.js';
import type { Database } from '../database.js';
import { formatCopyName } from './backup-retention.js';
import { backupDirectories } from './backups.tables.js';

/** Room for the server's writes, in case the copy shares its disk. */
const RESERVED_DISK_BYTES = 32 * 1024 * 1024;

/** Throws unless a copy of the file at `sourcePath` fits into `directory`. */
export function assertCopyFits(sourcePath: string, directory: string): void {
  const { bavail, bsize } = statfsSync(directory);
  const requiredBytes = statSync(sourcePath).size + RESERVED_DISK_BYTES;
  if (bavail * bsize >= requiredBytes) return;
  throw new Error(
    `${directory} has ${bavail * bsize} bytes free. The copy needs ${requiredBytes}.`,
  );
}

/** Writes a consistent copy of the database into `outputDirectory`, and returns its path. */
export function createBackup(database: Database, outputDirectory: string): string {
  const { connection, orm } = database;
  mkdirSync(outputDirectory, { recursive: true, mode: 0o700 });
  assertCopyFits(database.path, outputDirectory);
  orm
    .insert(backupDirectories)
    .values({ path: resolve(outputDirectory) })
    .onConflictDoNothing()
    .run();

  const path = join(outputDirectory, formatCopyName());
  const partialPath = `${path}.partial`;
  createPrivateFile(partialPath);
  try {
    // VACUUM INTO reads one snapshot without blocking writers, and keeps the empty file's mode.
    connection.prepare('vacuum into ?').run(partialPath);
    renameSync(partialPath, path);
    return path;
  } finally {
    rmSync(partialPath, { force: true });
  }
}
