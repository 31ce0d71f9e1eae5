import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { onTestFinished } from 'vitest';
import { Database } from '../../src/database/database.js';
import { createTemporaryDirectory } from './temporary-directory.js';
import { startTestServer, type TestServer } from './test-server.js';

/** Creates a migrated database in a temporary directory, and returns its path. */
export function createDatabaseFile() {
  const path = join(createTemporaryDirectory(), 'vico.sqlite');
  new Database(path).connection.close();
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
