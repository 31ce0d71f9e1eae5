import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { renderSyntheticFace } from '../dev/synthetic-face/render-synthetic-face.js';
import { profiles } from '../src/accounts/users/users.tables.js';
import { Database } from '../src/database/database.js';
import { spawnProductionEntry, startProductionProcess } from './support/production-process.js';
import { createTemporaryDirectory } from './support/temporary-directory.js';
import { startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

const createDatabasePath = () => join(createTemporaryDirectory(), 'vico.sqlite');

async function createUsersWithoutProfile(databasePath: string, count: number) {
  const server = await startTestServer({ environment: { DATABASE_PATH: databasePath } });
  const users = Array.from({ length: count }, () => createUser(server, { profile: null }));
  server.database.connection.close();
  return users;
}

describe('production entry', () => {
  it('exits with 1 without SMS_GATEWAY_URL', async () => {
    const { exit, errorOutput } = spawnProductionEntry({ DATABASE_PATH: ':memory:' });

    expect(await exit).toEqual([1, null]);
    expect(await errorOutput).toContain('SMS_GATEWAY_URL');
  });

  it('creates the database and seeds nothing', async () => {
    const databasePath = createDatabasePath();

    await startProductionProcess(databasePath);

    expect(new Database(databasePath).isEmpty()).toBe(true);
  });

  it('closes the database on SIGTERM', async () => {
    const directory = createTemporaryDirectory();
    const { child, exit } = await startProductionProcess(join(directory, 'vico.sqlite'));

    child.kill('SIGTERM');
    await exit;

    expect(readdirSync(directory)).toEqual(['vico.sqlite']);
  });

  it('loses no acknowledged write when it is killed during writes', async () => {
    const databasePath = createDatabasePath();
    const users = await createUsersWithoutProfile(databasePath, 200);
    const { child, exit, http } = await startProductionProcess(databasePath);
    const acknowledgedUserIds: string[] = [];

    await Promise.allSettled(
      users.map(async ({ id, token }) => {
        const profile = { budget: 'low', city: 'Recife, PE', sensitivities: [] };
        await http.put('/me/profile').auth(token, { type: 'bearer' }).send(profile).expect(200);
        if (acknowledgedUserIds.push(id) === 50) child.kill('SIGKILL');
      }),
    );
    await exit;

    const storedProfiles = new Database(databasePath).orm.select().from(profiles).all();
    expect(storedProfiles.map(({ userId }) => userId)).toEqual(
      expect.arrayContaining(acknowledgedUserIds),
    );
  });

  it('analyses a photo with the real model', async () => {
    const databasePath = createDatabasePath();
    const [{ token }] = await createUsersWithoutProfile(databasePath, 1);
    const { http } = await startProductionProcess(databasePath);
    const photo = await renderSyntheticFace();

    const response = await http
      .post('/analysis')
      .auth(token, { type: 'bearer' })
      .attach('photo', photo, 'photo.jpg');

    expect(response.status).toBe(201);
  });

  it('logs a request that the body parser rejects, without its URL', async () => {
    const { http, readLogEntry } = await startProductionProcess(':memory:');

    await http.post('/auth/login?lat=-8.05').type('json').send('{"phone":').expect(400);

    expect(await readLogEntry()).toEqual({
      level: 30,
      time: expect.any(Number),
      msg: 'request completed',
      method: 'POST',
      route: null,
      statusCode: 400,
      errorCode: 'invalid_request',
      durationMs: expect.any(Number),
    });
  });
});
