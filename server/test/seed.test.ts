import { describe, expect, it } from 'vitest';
import { seedDatabase } from '../dev/seed/seed-database.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../dev/test-logins.js';
import { users } from '../src/accounts/users/users.tables.js';
import { startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

describe('seedDatabase', () => {
  it('adds the test logins to an empty database', async () => {
    const server = await startTestServer();

    await seedDatabase(server.app);

    const credentials = { phone: TEST_LOGINS.newAdult.phone, password: TEST_PASSWORD };
    expect((await server.http.post('/auth/login').send(credentials)).status).toBe(200);
  });

  it('gives the guardian a minor of 14 with a request, and one of 17', async () => {
    const server = await startTestServer();
    await seedDatabase(server.app);
    const credentials = { phone: TEST_LOGINS.guardian.phone, password: TEST_PASSWORD };
    const { token } = (await server.http.post('/auth/login').send(credentials)).body;

    const { body } = await server.http.get('/family').auth(token, { type: 'bearer' });

    expect(body.minors).toMatchObject([
      { age: 14, requests: [{ status: 'awaiting_guardian' }] },
      { age: 17, requests: [] },
    ]);
  });

  it('adds nothing to a database that holds other data', async () => {
    const server = await startTestServer();
    createUser(server);

    await seedDatabase(server.app);

    expect(await server.database.orm.$count(users)).toBe(1);
  });
});
