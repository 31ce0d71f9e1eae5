import { chmodSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { runCheckpoint } from '../src/database/checkpoint.js';
import { Checkpointer } from '../src/database/checkpointer.js';
import { Database } from '../src/database/database.js';
import { createDatabaseFile, startServerOnFile } from './support/database-file.js';
import { runCommand } from './support/run-command.js';
import { insertStepLogs } from './support/step-logs.js';
import { createTemporaryDirectory } from './support/temporary-directory.js';
import { createUser } from './support/users.js';

function listFileModes(directory: string) {
  return readdirSync(directory).map((name) => statSync(join(directory, name)).mode & 0o777);
}

describe('a DATABASE_PATH that names no database', () => {
  it.each([
    ['issue-clinic-code', '+5511912345678', '1995-03-20', '../docs/examples/clinic-analysis.json'],
    ['import-stores', '../docs/examples/stores.csv'],
    ['backup', 'unused'],
  ])('fails %s, which creates nothing', async (...commandArguments) => {
    const directory = createTemporaryDirectory();
    const DATABASE_PATH = join(directory, 'vico.sqlite');

    const result = await runCommand({ DATABASE_PATH }, ...commandArguments);

    expect(result).toEqual({
      exitCode: 1,
      output: `No database exists at ${DATABASE_PATH}. Check DATABASE_PATH, or run create-database.\n`,
    });
    expect(readdirSync(directory)).toEqual([]);
  });

  it.each(['', 'not a database'])('leaves a file that holds %j unchanged', (content) => {
    const path = join(createTemporaryDirectory(), 'notes.txt');
    writeFileSync(path, content);

    expect(() => new Database(path).isEmpty()).toThrow('is not a readable Viço database');

    expect(readFileSync(path, 'utf8')).toBe(content);
  });
});

describe('create-database', () => {
  it('creates a database that the server opens', async () => {
    const DATABASE_PATH = join(createTemporaryDirectory(), 'new', 'vico.sqlite');

    const result = await runCommand({ DATABASE_PATH }, 'create-database');

    expect(result).toEqual({ exitCode: 0, output: `Created ${DATABASE_PATH}\n` });
    expect(new Database(DATABASE_PATH).isEmpty()).toBe(true);
  });

  it('keeps an existing database', async () => {
    const server = await startServerOnFile();
    const user = createUser(server);

    await runCommand({ DATABASE_PATH: server.databasePath }, 'create-database');

    expect((await user.http.get('/me')).status).toBe(200);
  });
});

describe("the database's files", () => {
  it('are readable only by their owner', async () => {
    const { databasePath } = await startServerOnFile();

    expect(new Set(listFileModes(dirname(databasePath)))).toEqual(new Set([0o600]));
  });

  it('lose the world-readable mode of an earlier release', async () => {
    const databasePath = createDatabaseFile();
    chmodSync(databasePath, 0o644);

    await startServerOnFile(databasePath);

    expect(new Set(listFileModes(dirname(databasePath)))).toEqual(new Set([0o600]));
  });

  it('are synced before a write gets its response', async () => {
    const server = await startServerOnFile();
    const user = createUser(server);
    const file = await open(`${server.databasePath}-wal`);
    const datasync = vi.spyOn(Object.getPrototypeOf(file), 'datasync');
    await file.close();
    datasync.mockRejectedValue(new Error('EIO'));
    onTestFinished(() => datasync.mockRestore());

    const response = await user.http.put('/me/language').send({ language: 'en' });

    expect(response.status).toBe(500);
  });

  it('have a WAL of one page after the job that follows a large write', async () => {
    const server = await startServerOnFile();
    insertStepLogs(server, createUser(server), 150_000);

    await server.app.get(Checkpointer).checkpointDatabase();

    await expect.poll(() => statSync(`${server.databasePath}-wal`).size).toBeLessThan(2 * 4096);
  });

  it("have their WAL restarted by the checkpoint's worker, and not by the next request", async () => {
    const server = await startServerOnFile();
    insertStepLogs(server, createUser(server), 50_000);

    await server.app.get(Checkpointer).checkpointDatabase();

    await expect.poll(() => runCheckpoint(server.database.connection, 'NOOP').pageCount).toBe(1);
  });
});
