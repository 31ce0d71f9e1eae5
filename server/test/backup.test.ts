import { readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { addDays } from 'date-fns/addDays';
import { describe, expect, it } from 'vitest';
import { createBackup, deleteExpiredBackups } from '../src/database/backup.js';
import { createTemporaryDirectory } from './support/temporary-directory.js';
import { setCurrentTime, startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

async function startServerWithUser() {
  const directory = createTemporaryDirectory();
  const environment = { DATABASE_PATH: join(directory, 'vico.sqlite') };
  const server = await startTestServer({ environment });
  return { server, user: createUser(server), backupDirectory: join(directory, 'backups') };
}

describe('backup', () => {
  it('restores the accounts of a running server', async () => {
    const { server, user, backupDirectory } = await startServerWithUser();
    const backupPath = createBackup(server.database, backupDirectory);

    const restoredServer = await startTestServer({ environment: { DATABASE_PATH: backupPath } });
    const response = await restoredServer.http.get('/me').auth(user.token, { type: 'bearer' });

    expect(response.body).toMatchObject({ phone: user.phone, profile: { city: 'Recife, PE' } });
  });

  it('is readable only by its owner', async () => {
    const { server, backupDirectory } = await startServerWithUser();

    const backupPath = createBackup(server.database, backupDirectory);

    expect(statSync(backupPath).mode & 0o777).toBe(0o600);
  });

  it('rejects an empty database', async () => {
    const server = await startTestServer();

    expect(() => createBackup(server.database, createTemporaryDirectory())).toThrow(
      /DATABASE_PATH/,
    );
  });

  it('keeps a copy for 27 days', async () => {
    const { server, backupDirectory } = await startServerWithUser();
    const backupPath = createBackup(server.database, backupDirectory);
    setCurrentTime(addDays(new Date(), 27));

    deleteExpiredBackups(backupDirectory);

    expect(readdirSync(backupDirectory)).toEqual([basename(backupPath)]);
  });

  it('deletes a copy after 29 days', async () => {
    const { server, backupDirectory } = await startServerWithUser();
    createBackup(server.database, backupDirectory);
    setCurrentTime(addDays(new Date(), 29));

    deleteExpiredBackups(backupDirectory);

    expect(readdirSync(backupDirectory)).toEqual([]);
  });

  it('never deletes a file that it did not create', async () => {
    const { backupDirectory } = await startServerWithUser();
    setCurrentTime(addDays(new Date(), 29));

    expect(deleteExpiredBackups(join(backupDirectory, '..'))).toEqual([]);
  });
});
