import {
  copyFileSync,
  existsSync,
  readdirSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { addDays } from 'date-fns/addDays';
import { describe, expect, it, vi } from 'vitest';
import { restoreBackup } from '../src/cli/restore-backup.js';
import { CONFIG } from '../src/config/config.js';
import { createBackup } from '../src/database/backups/backup.js';
import { RevocationLog } from '../src/database/revocations/revocation-log.js';
import { RevocationsService } from '../src/database/revocations/revocations.service.js';
import { createAnalysis } from './support/analyses.js';
import {
  confirmReset,
  countRows,
  createUserWithPassword,
  logIn,
  NEW_PASSWORD,
  PASSWORD,
  startReset,
} from './support/auth.js';
import { bookSlot, changeStatus, createProfessional, createSlot } from './support/booking.js';
import {
  createDatabaseFile,
  readDirectoryBytes,
  startServerOnFile,
} from './support/database-file.js';
import { runCommand } from './support/run-command.js';
import { createTemporaryDirectory } from './support/temporary-directory.js';
import { setCurrentTime, startTestServer } from './support/test-server.js';

const NEW_PHONE = '+5521987654321';

/** A server with a signed-in user. `backUp` and `restore` return the backup and the new server. */
async function startScenario() {
  const databasePath = createDatabaseFile();
  const logDirectory = createTemporaryDirectory();
  const environment = {
    DATABASE_PATH: databasePath,
    REVOCATION_LOG_PATH: join(logDirectory, 'revocations.sqlite'),
  };
  const server = await startTestServer({ environment });
  const config = server.app.get(CONFIG);
  const user = await createUserWithPassword(server);
  const backupDirectory = createTemporaryDirectory();

  async function restart() {
    const newServer = await startTestServer({ environment });
    const read = (path: string, token = user.token) =>
      newServer.http.get(path).auth(token, { type: 'bearer' });
    return { ...newServer, read };
  }
  async function restore(backupPath: string) {
    await server.app.close();
    await restoreBackup(config, backupPath);
    return restart();
  }
  const backUp = (source = server) => createBackup(source.database, backupDirectory);
  return {
    server,
    config,
    environment,
    user,
    databasePath,
    logDirectory,
    backUp,
    restore,
    restart,
  };
}

describe('restore', () => {
  it('returns the other data to the state of the backup', async () => {
    const { user, backUp, restore } = await startScenario();
    const backupPath = backUp();
    await user.http.put('/me/language').send({ language: 'en' }).expect(200);

    const restored = await restore(backupPath);

    expect((await restored.read('/me')).body.language).toBe('pt-BR');
  });

  it('deletes a deleted account again', async () => {
    const { user, backUp, restore } = await startScenario();
    const backupPath = backUp();
    await user.http.delete('/me').expect(204);

    const restored = await restore(backupPath);

    expect(countRows(restored, 'users')).toBe(0);
  });

  it('ends a signed-out session again, and no other', async () => {
    const { server, user, backUp, restore } = await startScenario();
    const otherToken = (await logIn(server)).body.token;
    const backupPath = backUp();
    await user.http.post('/auth/logout').expect(204);

    const restored = await restore(backupPath);

    expect((await restored.read('/me')).status).toBe(401);
    expect((await restored.read('/me', otherToken)).status).toBe(200);
  });

  it('keeps a changed password, and only the session that changed it', async () => {
    const { server, user, backUp, restore } = await startScenario();
    const otherToken = (await logIn(server)).body.token;
    const backupPath = backUp();
    const change = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };
    await user.http.put('/me/password').send(change).expect(204);

    const restored = await restore(backupPath);

    expect((await logIn(restored)).status).toBe(400);
    expect((await logIn(restored, { password: NEW_PASSWORD })).status).toBe(200);
    expect((await restored.read('/me')).status).toBe(200);
    expect((await restored.read('/me', otherToken)).status).toBe(401);
  });

  it('keeps a reset password, and ends the earlier sessions', async () => {
    const { server, backUp, restore } = await startScenario();
    const backupPath = backUp();
    await confirmReset(server, await startReset(server)).expect(200);

    const restored = await restore(backupPath);

    expect((await logIn(restored, { password: NEW_PASSWORD })).status).toBe(200);
    expect((await restored.read('/me')).status).toBe(401);
  });

  it('keeps a changed phone', async () => {
    const { server, user, backUp, restore } = await startScenario();
    const backupPath = backUp();
    const { body } = await user.http
      .post('/me/phone')
      .send({ phone: NEW_PHONE, password: PASSWORD });
    const code = server.smsSender.getLastCode(NEW_PHONE);
    await user.http
      .post('/me/phone/confirm')
      .send({ ...body, code })
      .expect(200);

    const restored = await restore(backupPath);

    expect((await restored.read('/me')).body.phone).toBe(NEW_PHONE);
  });

  it('withdraws a withdrawn consent again', async () => {
    const { user, backUp, restore } = await startScenario();
    const backupPath = backUp();
    await user.http.delete('/me/analysis-consent').expect(200);

    const restored = await restore(backupPath);

    expect((await restored.read('/me')).body.analysisConsentAt).toBeNull();
  });

  it('keeps a consent that was withdrawn and given again before the backup', async () => {
    const { user, backUp, restore } = await startScenario();
    await user.http.delete('/me/analysis-consent').expect(200);
    const { body } = await user.http.put('/me/analysis-consent').expect(200);

    const restored = await restore(backUp());

    expect((await restored.read('/me')).body.analysisConsentAt).toBe(body.analysisConsentAt);
  });

  it('deletes a deleted analysis again, and no other', async () => {
    const { server, user, backUp, restore } = await startScenario();
    const [deleted, kept] = [createAnalysis(server, user), createAnalysis(server, user)];
    const backupPath = backUp();
    await user.http.delete(`/analysis/${deleted.id}`).expect(204);

    const restored = await restore(backupPath);

    expect((await restored.read('/analysis')).body.items).toMatchObject([{ id: kept.id }]);
  });

  it.each([
    [
      'a withdrawal',
      (user, { id }) =>
        user.http.patch(`/appointments/${id}/details`).send({ shareAnalysis: false }),
    ],
    ['a cancellation', (user, appointment) => changeStatus(user, appointment, 'cancelled')],
    ['a withdrawn consent', (user) => user.http.delete('/me/analysis-consent')],
    ['the deletion of all analyses', (user) => user.http.delete('/analysis')],
  ])('does not share an analysis again after %s', async (_name, endSharing) => {
    const { server, user, backUp, restore } = await startScenario();
    createAnalysis(server, user);
    const slot = createSlot(server, createProfessional(server).row);
    const { body: appointment } = await bookSlot(user, slot, { shareAnalysis: true });
    const backupPath = backUp();
    await endSharing(user, appointment);

    const restored = await restore(backupPath);

    expect(appointment.shareAnalysis).toBe(true);
    expect((await restored.read('/appointments')).body.items[0].shareAnalysis).toBe(false);
  });

  it('repeats no SMS', async () => {
    const { server, user, config, backUp, restart } = await startScenario();
    await bookSlot(user, createSlot(server, createProfessional(server).row)).expect(201);
    const backupPath = backUp();
    await user.http.delete('/me').expect(204);
    await server.app.close();

    await restoreBackup(config, backupPath);

    expect(countRows(await restart(), 'sms_outbox')).toBe(0);
  });

  it('reapplies a revocation on a second restore of the same backup', async () => {
    const { user, backUp, restore } = await startScenario();
    const backupPath = backUp();
    await user.http.delete('/me').expect(204);
    await (await restore(backupPath)).app.close();

    const restored = await restore(backupPath);

    expect(countRows(restored, 'users')).toBe(0);
  });

  it.each([
    ['lost', (path) => rmSync(dirname(path), { recursive: true })],
    ['corrupt', (path) => writeFileSync(path, 'x'.repeat(5000))],
  ])('works as a command when the database is %s', async (_name, damage) => {
    const { server, environment, user, databasePath, backUp, restart } = await startScenario();
    const backupPath = backUp();
    await user.http.delete('/me').expect(204);
    await server.app.close();
    damage(databasePath);

    const result = await runCommand(environment, 'restore', backupPath);

    expect(result).toEqual({ exitCode: 0, output: expect.stringContaining('account_deletion: 1') });
    expect(countRows(await restart(), 'users')).toBe(0);
  });

  it('keeps the replaced database', async () => {
    const { server, config, backUp } = await startScenario();
    const backupPath = backUp();
    await server.app.close();

    const { replacedPath } = await restoreBackup(config, backupPath);

    expect(existsSync(replacedPath)).toBe(true);
  });
});

describe('restore changes nothing', () => {
  it('while the server runs', async () => {
    const { environment, backUp } = await startScenario();

    const result = await runCommand(environment, 'restore', backUp());

    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('Stop the server') });
  });

  it.each([
    [
      'from a truncated backup',
      /Viço database|corrupt|malformed/,
      ({ backupPath }) => truncateSync(backupPath, 100_000),
    ],
    [
      'without the revocation log',
      /No revocation log/,
      ({ logDirectory }) => rmSync(logDirectory, { recursive: true }),
    ],
    [
      'from a backup that is older than the log',
      /over 35 days old/,
      () => setCurrentTime(addDays(new Date(), 36)),
    ],
  ])('%s', async (_name, message, arrange) => {
    const { server, config, databasePath, logDirectory, backUp } = await startScenario();
    const backupPath = backUp();
    await server.app.close();
    arrange({ backupPath, logDirectory });

    await expect(restoreBackup(config, backupPath)).rejects.toThrow(message);

    expect(readdirSync(dirname(databasePath))).toEqual(['vico.sqlite']);
  });
});

describe('the revocation log', () => {
  it('is reapplied at the start to a backup that was copied into place', async () => {
    const { server, user, databasePath, backUp, restart } = await startScenario();
    const backupPath = backUp();
    await user.http.delete('/me').expect(204);
    await server.app.close();

    copyFileSync(backupPath, databasePath);

    expect(countRows(await restart(), 'users')).toBe(0);
  });

  it('holds no id, phone, token hash or password hash', async () => {
    const { server, user, logDirectory } = await startScenario();
    const { connection } = server.database;
    const tokenHash = connection.prepare('select token_hash from sessions').pluck().get();
    const change = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };
    await user.http.put('/me/password').send(change).expect(204);
    await user.http.delete('/me').expect(204);

    const bytes = readDirectoryBytes(logDirectory);

    const texts = ['password_change', user.id, user.phone, tokenHash, '$argon2'];
    expect(texts.filter((text) => bytes.includes(text))).toEqual(['password_change']);
  });

  it('fails no request when it cannot be written, and catches up later', async () => {
    const { server, user, backUp, restore } = await startScenario();
    const backupPath = backUp();
    const appendRows = vi
      .spyOn(RevocationLog.prototype, 'appendRows')
      .mockThrow(new Error('Disk full.'));
    await user.http.delete('/me').expect(204);
    appendRows.mockRestore();

    server.app.get(RevocationsService).copyRevocationsToLog();

    expect(countRows(await restore(backupPath), 'users')).toBe(0);
  });

  it('forgets a revocation after 35 days', async () => {
    const server = await startServerOnFile();
    await (await createUserWithPassword(server)).http.delete('/me').expect(204);
    setCurrentTime(addDays(new Date(), 36));

    server.app.get(RevocationsService).purgeExpiredRevocations();

    expect(countRows(server, 'revocations')).toBe(0);
  });
});
