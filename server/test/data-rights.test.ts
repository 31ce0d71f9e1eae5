import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import { describe, expect, it, vi } from 'vitest';
import { seedDatabase } from '../dev/seed/seed-database.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../dev/test-logins.js';
import { DataRightsService } from '../src/accounts/data-rights/data-rights.service.js';
import { ReviewsUserData } from '../src/booking/reviews/reviews.user-data.js';
import { countRows } from './support/auth.js';
import { limitDiskSpace, startLongRead, startServerOnFile } from './support/database-file.js';
import { insertStepLogs } from './support/step-logs.js';
import { startTestServer, type TestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

async function logIn(server: TestServer, phone: string) {
  const response = await server.http.post('/auth/login').send({ phone, password: TEST_PASSWORD });
  return { userId: response.body.user.id, authorization: `Bearer ${response.body.token}` };
}

describe('GET /me/export', () => {
  it('holds the account and the profile', async () => {
    const user = createUser(await startTestServer(), { profile: { sensitivities: ['lanolin'] } });

    const response = await user.http.get('/me/export').expect(200);

    expect(response.body).toMatchObject({
      user: { id: user.id, phone: user.phone, birthDate: user.birthDate, role: 'consumer' },
      profile: { city: 'Recife, PE', sensitivities: ['lanolin'] },
    });
  });

  it("holds nothing of another user's", async () => {
    const server = await startTestServer();
    const otherUser = createUser(server);

    const response = await createUser(server).http.get('/me/export').expect(200);

    expect(response.text).not.toContain(otherUser.id);
    expect(response.text).not.toContain(otherUser.phone);
  });

  it('holds no secret and no photo for an account with history', async () => {
    const server = await startTestServer();
    await seedDatabase(server.app);
    const { authorization } = await logIn(server, TEST_LOGINS.adultWithHistory.phone);

    const response = await server.http.get('/me/export').set({ authorization }).expect(200);

    expect(response.text).not.toMatch(/"\w*(hash|token|password|photo)\w*":|\$argon2/i);
  });

  it('holds every step log of a long history once, in order', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    insertStepLogs(server, user, 5000);

    const { stepLogs } = (await user.http.get('/me/export').expect(200)).body;

    const dates = stepLogs.map(({ date }) => date);
    expect(dates).toHaveLength(5000);
    expect(dates).toEqual([...new Set(dates)].sort());
  });

  it('reads a long history only as fast as the client receives it', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    insertStepLogs(server, user, 20_000);
    const stream = server.app.get(DataRightsService).exportData(user).getStream();
    await once(stream, 'readable');

    server.database.connection.exec('delete from step_logs');

    expect((await json(stream)).stepLogs.length).toBeLessThan(2000);
  });

  it('is available to a minor who awaits a guardian', async () => {
    const user = createUser(await startTestServer(), { age: 14, profile: null });

    const response = await user.http.get('/me/export').expect(200);

    expect(response.body.user.status).toBe('pending_guardian');
  });
});

describe('DELETE /me', () => {
  it('ends the session', async () => {
    const user = createUser(await startTestServer());

    await user.http.delete('/me').expect(204);

    expect((await user.http.get('/me')).status).toBe(401);
  });

  it("keeps another user's account", async () => {
    const server = await startTestServer();
    const otherUser = createUser(server);

    await createUser(server).http.delete('/me').expect(204);

    expect((await otherUser.http.get('/me')).body.profile.city).toBe('Recife, PE');
  });

  it('deletes a long history, and not that of another user', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    insertStepLogs(server, user, 5000);
    insertStepLogs(server, createUser(server), 3000);

    await user.http.delete('/me').expect(204);

    expect(countRows(server, 'step_logs')).toBe(3000);
  });

  it('deletes nothing when one source fails', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    vi.spyOn(server.app.get(ReviewsUserData), 'deleteRecords').mockImplementation(() => {
      throw new Error('Source failure.');
    });

    await user.http.delete('/me').expect(500);

    expect((await user.http.get('/me')).status).toBe(200);
  });

  it('succeeds on a disk that has no room for the database to grow', async () => {
    const server = await startServerOnFile();
    const user = createUser(server);
    insertStepLogs(server, createUser(server), 5000);
    limitDiskSpace(server);

    await user.http.delete('/me').expect(204);
  });

  it('succeeds while a backup reads the database', async () => {
    const server = await startServerOnFile();
    const user = createUser(server);
    startLongRead(server.databasePath);

    await user.http.delete('/me').expect(204);
  });
});
