import {
  chmodSync,
  closeSync,
  copyFileSync,
  existsSync,
  fsyncSync,
  mkdirSync,
  openSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { DATABASE_FILE_SUFFIXES, openExistingDatabase } from '../database-file.js';
import { isBusyError } from '../sqlite-errors.js';
import { formatCopyName } from './backup-retention.js';
import { assertCopyFits } from './backup.js';

/** Throws if another process has the SQLite file open. A missing or corrupt file passes. */
export function assertNotInUse(path: string): void {
  if (!existsSync(path)) return;
  const connection = new Sqlite(path, { timeout: 0 });
  try {
    connection.exec('pragma locking_mode = exclusive; begin exclusive; rollback');
  } catch (error) {
    if (isBusyError(error))
      throw new Error(`${path} is in use. Stop the server.`, { cause: error });
  } finally {
    connection.close();
  }
}

export function assertBackupIntact(path: string): void {
  if (!existsSync(path)) throw new Error(`No backup exists at ${path}.`);
  const connection = openExistingDatabase(path, { readonly: true });
  try {
    const result = connection.pragma('quick_check(1)', { simple: true });
    if (result !== 'ok') throw new Error(`${path} is corrupt: ${result}`);
  } finally {
    connection.close();
  }
}

export function syncFile(path: string): void {
  const fileDescriptor = openSync(path, 'r');
  fsyncSync(fileDescriptor);
  closeSync(fileDescriptor);
}

/**
 * Copies the backup beside the database, lets `prepareCopy` change the copy, and only then puts it
 * in the database's place. Returns the new path of the replaced database, which expires like a backup.
 */
export async function replaceDatabase(
  databasePath: string,
  backupPath: string,
  prepareCopy: (copyPath: string) => Promise<void>,
): Promise<string | undefined> {
  const directory = dirname(databasePath);
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  assertCopyFits(backupPath, directory);
  const basePath = join(directory, formatCopyName());
  const copyPath = `${basePath}.partial`;
  const replacedPath = `${basePath}.replaced`;
  try {
    copyFileSync(backupPath, copyPath);
    chmodSync(copyPath, 0o600);
    await prepareCopy(copyPath);
    syncFile(copyPath);

    // A WAL that stayed would be applied to the restored file, and corrupt it.
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      if (existsSync(databasePath + suffix))
        renameSync(databasePath + suffix, replacedPath + suffix);
    }
    renameSync(copyPath, databasePath);
    syncFile(directory);
    return existsSync(replacedPath) ? replacedPath : undefined;
  } finally {
    for (const suffix of DATABASE_FILE_SUFFIXES) rmSync(copyPath + suffix, { force: true });
  }
}
