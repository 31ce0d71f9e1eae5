import { readdirSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { addDays } from 'date-fns/addDays';
import { describe, expect, it } from 'vitest';
import { BackupRetention } from '../src/database/backups/backup-retention.js';
import { createBackup } from '../src/database/backups/backup.js';
import { startServerOnFile } from './support/database-file.js';
import { createTemporaryDirectory } from './support/temporary-directory.js';
import { setCurrentTime } from './support/test-server.js';
import { createUser } from './support/users.js';

async function startServerWithBackup() {
  const server = await startServerOnFile();
  const user = createUser(server);
  const directory = createTemporaryDirectory();
  const backupPath = createBackup(server.database, directory);
  const runRetentionJob = (dayCount: number) => {
    setCurrentTime(addDays(new Date(), dayCount));
    return server.app.get(BackupRetention).deleteExpiredBackups();
  };
  return { server, user, directory, backupPath, runRetentionJob };
}

describe('a backup', () => {
  it('holds the accounts of a running server', async () => {
    const { user, backupPath } = await startServerWithBackup();

    const restoredServer = await startServerOnFile(backupPath);
    const response = await restoredServer.http.get('/me').auth(user.token, { type: 'bearer' });

    expect(response.body).toMatchObject({ phone: user.phone, profile: { city: 'Recife, PE' } });
  });

  it('is readable only by its owner', async () => {
    const { backupPath } = await startServerWithBackup();

    expect(statSync(backupPath).mode & 0o777).toBe(0o600);
  });

  it('leaves no partial file when it fails', async () => {
    const { database } = await startServerOnFile();
    const directory = createTemporaryDirectory();
    // VACUUM fails inside a transaction.
    const backUp = () => createBackup(database, directory);

    expect(() => database.runTransaction(backUp)).toThrow('VACUUM');

    expect(readdirSync(directory)).toEqual([]);
  });
});

describe("the server's retention job", () => {
  it('keeps a backup for 27 days', async () => {
    const { directory, backupPath, runRetentionJob } = await startServerWithBackup();

    await runRetentionJob(27);

    expect(readdirSync(directory)).toEqual([basename(backupPath)]);
  });

  it('deletes a backup after 29 days, without another run of the command', async () => {
    const { directory, runRetentionJob } = await startServerWithBackup();

    await runRetentionJob(29);

    expect(readdirSync(directory)).toEqual([]);
  });

  it('deletes an old backup that has a new modification time', async () => {
    const { backupPath, runRetentionJob } = await startServerWithBackup();
    utimesSync(backupPath, new Date(), addDays(new Date(), 29));

    expect(await runRetentionJob(29)).toEqual([backupPath]);
  });

  it('deletes no other file', async () => {
    const { directory, backupPath, runRetentionJob } = await startServerWithBackup();
    writeFileSync(join(directory, 'vico-notes.sqlite'), '');

    expect(await runRetentionJob(29)).toEqual([backupPath]);
  });
});
