import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, it } from 'vitest';
import { createUserWithPassword, logIn, repeatRequest } from './support/auth.js';
import { setCurrentTime, startTestServer, type TestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

function logInWithWrongPassword(server: TestServer) {
  return logIn(server, { password: 'wrong-password' });
}

describe('POST /auth/login', () => {
  it.each(['(11) 91234-5678', '+55 11 91234 5678', '011912345678', '5511912345678'])(
    'finds the account from %s',
    async (phone) => {
      const server = await startTestServer();
      const user = await createUserWithPassword(server);

      const response = await logIn(server, { phone });

      expect(response.body.user.id).toBe(user.id);
    },
  );

  it('reads a leading 55 as the area code of an 11-digit number', async () => {
    const server = await startTestServer();
    await createUserWithPassword(server, { phone: '+5555991234567' });

    const response = await logIn(server, { phone: '55991234567' });

    expect(response.status).toBe(200);
  });

  it('returns the same error for a wrong password and an unknown phone', async () => {
    const server = await startTestServer();
    await createUserWithPassword(server);

    const wrongPassword = await logInWithWrongPassword(server);
    const unknownPhone = await logIn(server, { phone: '+5511955550000' });

    expect(wrongPassword.body).toMatchObject({ statusCode: 400, errorCode: 'invalid_credentials' });
    expect(unknownPhone.body).toEqual(wrongPassword.body);
  });

  it("stores the request's language", async () => {
    const server = await startTestServer();
    await createUserWithPassword(server);

    const response = await logIn(server).set('Accept-Language', 'en-GB');

    expect(response.body.user.language).toBe('en');
  });

  it('rejects the right password after 10 wrong ones', async () => {
    const server = await startTestServer();
    await createUserWithPassword(server);
    await repeatRequest(10, () => logInWithWrongPassword(server));

    const response = await logIn(server);

    expect(response.body).toMatchObject({ statusCode: 429, errorCode: 'too_many_attempts' });
  });

  it('resets the limit after 15 minutes', async () => {
    const server = await startTestServer();
    await createUserWithPassword(server);
    await repeatRequest(10, () => logInWithWrongPassword(server));
    setCurrentTime(addMinutes(new Date(), 15));

    const response = await logIn(server);

    expect(response.status).toBe(200);
  });

  it('checks at most 10 parallel passwords, for an unknown phone too', async () => {
    const server = await startTestServer();

    const responses = await Promise.all(
      Array.from({ length: 15 }, () => logInWithWrongPassword(server)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(400),
      ...Array(5).fill(429),
    ]);
  });

  it('limits the requests of one address', async () => {
    const server = await startTestServer({ environment: { AUTH_REQUESTS_PER_MINUTE: '2' } });
    await repeatRequest(2, () => logIn(server));

    const response = await logIn(server);

    expect(response.body).toMatchObject({ statusCode: 429, errorCode: 'too_many_requests' });
  });
});

describe('sessions', () => {
  it('ends the current session on POST /auth/logout', async () => {
    const server = await startTestServer();
    const user = createUser(server);

    await user.http.post('/auth/logout').expect(204);

    expect((await user.http.get('/me')).status).toBe(401);
  });

  it("keeps the account's other sessions on POST /auth/logout", async () => {
    const server = await startTestServer();
    const user = await createUserWithPassword(server);
    const { token } = (await logIn(server)).body;

    await server.http.post('/auth/logout').auth(token, { type: 'bearer' }).expect(204);

    expect((await user.http.get('/me')).status).toBe(200);
  });

  it.each([
    ['delete', '/me', expect.stringContaining('account_deleted')],
    ['post', '/auth/logout', undefined],
  ])('after %s %s returns 401 with WWW-Authenticate %s', async (method, path, challenge) => {
    const { http } = createUser(await startTestServer());
    await http[method](path).expect(204);

    const response = await http.get('/me').expect(401);

    expect(response.headers['www-authenticate']).toEqual(challenge);
  });

  it('expires a session after 90 days', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    setCurrentTime(addDays(new Date(), 90));

    const response = await user.http.get('/me');

    expect(response.body).toMatchObject({ statusCode: 401, errorCode: 'invalid_session' });
  });
});
