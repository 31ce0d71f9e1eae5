import { setTimeout } from 'node:timers/promises';
import { addSeconds } from 'date-fns/addSeconds';
import { describe, expect, it, vi } from 'vitest';
import { WriteQueue } from '../src/database/write-queue.js';
import { queueSms } from '../src/sms/sms-outbox.queries.js';
import { requestFakeAnalysis } from './support/analyses.js';
import { countRows, createUserWithPassword, logIn } from './support/auth.js';
import { openOtherConnection, startServerOnFile } from './support/database-file.js';
import { setCurrentTime } from './support/test-server.js';
import { createUser } from './support/users.js';

/** Takes the write lock as an import does. `waitUntilQueued` resolves once writes wait for it. */
function takeWriteLock(databasePath: string) {
  const connection = openOtherConnection(databasePath).exec('begin immediate');
  const waitForLock = vi.spyOn(WriteQueue.prototype, 'waitForLock').mockClear();
  return {
    release: () => connection.exec('commit'),
    waitUntilQueued: (count = 1) =>
      vi.waitUntil(() => waitForLock.mock.calls.length >= count, { timeout: 20_000 }),
  };
}

describe('while another process holds the write lock', () => {
  it('serves a read while a write waits', async () => {
    const server = await startServerOnFile();
    const user = createUser(server);
    const lock = takeWriteLock(server.databasePath);
    const write = user.http.put('/me/language').send({ language: 'en' }).then();
    await lock.waitUntilQueued();

    const response = await user.http.get('/me');
    lock.release();
    await write;

    expect(response.body.language).toBe('pt-BR');
  });

  it('completes waiting writes in the order of their arrival', async () => {
    const server = await startServerOnFile();
    const user = createUser(server);
    const lock = takeWriteLock(server.databasePath);
    const writes = [];
    for (const timeZone of ['America/Manaus', 'America/Recife', 'America/Belem']) {
      writes.push(user.http.put('/me/time-zone').send({ timeZone }).expect(200).then());
      await lock.waitUntilQueued(writes.length);
    }

    lock.release();
    await Promise.all(writes);

    expect((await user.http.get('/me')).body.timeZone).toBe('America/Belem');
  });

  it('completes a write that follows an await', async () => {
    const server = await startServerOnFile();
    await createUserWithPassword(server);
    const lock = takeWriteLock(server.databasePath);
    const response = logIn(server).then();
    await lock.waitUntilQueued();

    lock.release();

    expect((await response).status).toBe(200);
  });

  it('saves an uploaded photo once', async () => {
    const server = await startServerOnFile();
    const user = createUser(server);
    const lock = takeWriteLock(server.databasePath);
    const response = requestFakeAnalysis(user).then();
    await lock.waitUntilQueued();

    lock.release();

    expect((await response).status).toBe(201);
    expect(countRows(server, 'analyses')).toBe(1);
  });

  it('completes a job', async () => {
    const server = await startServerOnFile();
    queueSms(server.database, { to: '+5511912345678', text: 'Consulta cancelada.' });
    const lock = takeWriteLock(server.databasePath);
    await lock.waitUntilQueued();

    lock.release();

    await expect.poll(() => countRows(server, 'sms_outbox'), { timeout: 20_000 }).toBe(0);
    expect(server.smsSender.messages).toHaveLength(1);
  });

  it('returns 503 after 10 seconds', async () => {
    const server = await startServerOnFile();
    const user = createUser(server);
    const lock = takeWriteLock(server.databasePath);
    const response = user.http.put('/me/language').send({ language: 'en' }).then();
    await lock.waitUntilQueued();

    setCurrentTime(addSeconds(new Date(), 10));

    expect((await response).body).toMatchObject({ statusCode: 503, errorCode: 'database_busy' });
  });

  it('does not repeat an operation that has committed a transaction', async () => {
    const { database, databasePath } = await startServerOnFile();
    const operation = vi.fn(async () => {
      database.runTransaction(() => undefined);
      await setTimeout();
      takeWriteLock(databasePath);
      database.runTransaction(() => undefined);
    });

    await expect(database.runWhenWritable(operation)).rejects.toThrow('database is locked');

    expect(operation).toHaveBeenCalledOnce();
  });
});
