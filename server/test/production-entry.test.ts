import { readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { renderSyntheticFace } from '../dev/synthetic-face/render-synthetic-face.js';
import { profiles } from '../src/accounts/users/users.tables.js';
import { Database } from '../src/database/database.js';
import { createDatabaseFile } from './support/database-file.js';
import { spawnProductionEntry, startProductionProcess } from './support/production-process.js';
import { createTemporaryDirectory } from './support/temporary-directory.js';
import { startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

async function createUsersWithoutProfile(databasePath: string, count: number) {
  const server = await startTestServer({ environment: { DATABASE_PATH: databasePath } });
  const users = Array.from({ length: count }, () => createUser(server, { profile: null }));
  await server.app.close();
  return users;
}

describe('production entry', () => {
  it('exits with 1 without SMS_GATEWAY_URL', async () => {
    const { exit, errorOutput } = spawnProductionEntry({ DATABASE_PATH: ':memory:' });

    expect(await exit).toEqual([1, null]);
    expect(await errorOutput).toContain('SMS_GATEWAY_URL');
  });

  it('exits with 1 and creates nothing when DATABASE_PATH names no file', async () => {
    const directory = createTemporaryDirectory();
    const databasePath = join(directory, 'mistyped', 'vico.sqlite');

    await expect(startProductionProcess(databasePath)).rejects.toThrow(
      `No database exists at ${databasePath}`,
    );

    expect(readdirSync(directory)).toEqual([]);
  });

  it('seeds nothing', async () => {
    const databasePath = createDatabaseFile();

    await startProductionProcess(databasePath);

    expect(new Database(databasePath).isEmpty()).toBe(true);
  });

  it('closes the database on SIGTERM', async () => {
    const databasePath = createDatabaseFile();
    const { child, exit } = await startProductionProcess(databasePath);

    child.kill('SIGTERM');
    await exit;

    expect(readdirSync(dirname(databasePath))).toEqual([
      'revocations-of-vico.sqlite',
      'vico.sqlite',
    ]);
  });

  it('loses no acknowledged write when it is killed during writes', async () => {
    const databasePath = createDatabaseFile();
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
    const databasePath = createDatabaseFile();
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
