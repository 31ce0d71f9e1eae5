import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { onTestFinished } from 'vitest';
import { createDatabase } from '../../src/database/database-file.js';
import { createTemporaryDirectory } from './temporary-directory.js';
import { startTestServer, type TestServer } from './test-server.js';

/** Creates a migrated database in a temporary directory, and returns its path. */
export function createDatabaseFile() {
  const path = join(createTemporaryDirectory(), 'vico.sqlite');
  createDatabase(path);
  return path;
}

export async function startServerOnFile(databasePath = createDatabaseFile()) {
  const server = await startTestServer({ environment: { DATABASE_PATH: databasePath } });
  return { ...server, databasePath };
}

/** A second connection, as another process would have. It closes when the test finishes. */
export function openOtherConnection(databasePath: string) {
  const connection = new Sqlite(databasePath);
  onTestFinished(() => void connection.close());
  return connection;
}

/** Makes every write that would grow the database fail as on a full disk. */
export function limitDiskSpace({ database }: TestServer) {
  database.connection.pragma('max_page_count = 1');
}

/** Holds a snapshot as a backup does, until the returned connection commits. */
export function startLongRead(databasePath: string) {
  return openOtherConnection(databasePath).exec('begin; select count(*) from users');
}

/** Another process reads the files, because closing one here would release SQLite's locks on it. */
export function readDirectoryBytes(directory: string) {
  const script = `for (const name of fs.readdirSync('.')) process.stdout.write(fs.readFileSync(name))`;
  return execFileSync(process.execPath, ['-e', script], { cwd: directory, maxBuffer: Infinity });
}
