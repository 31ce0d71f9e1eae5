import { describe, expect, it } from 'vitest';
import {
  confirmReset,
  createUserWithPassword,
  getWrongCode,
  logIn,
  NEW_PASSWORD,
  PASSWORD,
  repeatRequest,
  startReset,
  startSignUp,
} from './support/auth.js';
import { startTestServer } from './support/test-server.js';

describe('password reset', () => {
  it('accepts the new password', async () => {
    const server = await startTestServer();
    await createUserWithPassword(server);

    await confirmReset(server, await startReset(server)).expect(200);

    expect((await logIn(server, { password: NEW_PASSWORD })).status).toBe(200);
  });

  it('rejects the previous password', async () => {
    const server = await startTestServer();
    await createUserWithPassword(server);

    await confirmReset(server, await startReset(server)).expect(200);

    expect((await logIn(server, { password: PASSWORD })).status).toBe(400);
  });

  it('ends every earlier session', async () => {
    const server = await startTestServer();
    const user = await createUserWithPassword(server);

    await confirmReset(server, await startReset(server));

    expect((await user.http.get('/me')).status).toBe(401);
  });

  it('resets the limit on wrong passwords', async () => {
    const server = await startTestServer();
    await createUserWithPassword(server);
    await repeatRequest(10, () => logIn(server, { password: 'wrong-password' }));

    await confirmReset(server, await startReset(server));

    expect((await logIn(server, { password: NEW_PASSWORD })).status).toBe(200);
  });

  it('rejects a wrong code', async () => {
    const server = await startTestServer();
    await createUserWithPassword(server);
    const reset = await startReset(server);

    const response = await confirmReset(server, { ...reset, code: getWrongCode(reset.code) });

    expect(response.body).toMatchObject({ statusCode: 400, errorCode: 'invalid_code' });
  });

  it('accepts a code once among parallel requests', async () => {
    const server = await startTestServer();
    await createUserWithPassword(server);
    const reset = await startReset(server);

    const responses = await Promise.all([confirmReset(server, reset), confirmReset(server, reset)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('rejects a code that was sent for a sign-up', async () => {
    const server = await startTestServer();
    const signUp = await startSignUp(server);

    const response = await confirmReset(server, { ...signUp, password: NEW_PASSWORD });

    expect(response.body.errorCode).toBe('code_expired');
  });

  it('returns invalid_code for an unknown phone', async () => {
    const server = await startTestServer();
    const reset = await startReset(server);

    const response = await confirmReset(server, { ...reset, code: '123456' });

    expect(reset.code).toBeUndefined();
    expect(response.body.errorCode).toBe('invalid_code');
  });
});

describe('password reset of an unverified phone', () => {
  const birthDate = '1990-05-17';

  async function startUnverifiedReset() {
    const server = await startTestServer();
    await createUserWithPassword(server, { phoneVerifiedAt: null, birthDate });
    return { server, reset: await startReset(server) };
  }

  it('requires the birth date', async () => {
    const { server, reset } = await startUnverifiedReset();

    const response = await confirmReset(server, reset);

    expect(response.body).toMatchObject({ statusCode: 422, errorCode: 'birth_date_required' });
  });

  it('counts a wrong birth date as a wrong attempt', async () => {
    const { server, reset } = await startUnverifiedReset();
    await repeatRequest(5, () => confirmReset(server, { ...reset, birthDate: '1990-05-18' }));

    const response = await confirmReset(server, { ...reset, birthDate });

    expect(response.body.errorCode).toBe('code_expired');
  });

  it('verifies the phone, so that the next reset needs no birth date', async () => {
    const { server, reset } = await startUnverifiedReset();
    await confirmReset(server, { ...reset, birthDate }).expect(200);

    const response = await confirmReset(server, await startReset(server));

    expect(response.status).toBe(200);
  });
});

describe('PUT /me/password', () => {
  const change = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };

  it('replaces the password', async () => {
    const server = await startTestServer();
    const user = await createUserWithPassword(server);

    await user.http.put('/me/password').send(change).expect(204);

    expect((await logIn(server, { password: NEW_PASSWORD })).status).toBe(200);
  });

  it('ends every session but the current one', async () => {
    const server = await startTestServer();
    const user = await createUserWithPassword(server);
    const { token } = (await logIn(server)).body;

    await user.http.put('/me/password').send(change);

    expect((await user.http.get('/me')).status).toBe(200);
    expect((await server.http.get('/me').auth(token, { type: 'bearer' })).status).toBe(401);
  });

  it('returns 400 and not 401 for a wrong current password', async () => {
    const server = await startTestServer();
    const user = await createUserWithPassword(server);

    const response = await user.http.put('/me/password').send({ ...change, currentPassword: 'x' });

    expect(response.body).toMatchObject({ statusCode: 400, errorCode: 'invalid_credentials' });
  });

  it('shares the count of wrong passwords with sign-in', async () => {
    const server = await startTestServer();
    const user = await createUserWithPassword(server);
    await repeatRequest(10, () => logIn(server, { password: 'wrong-password' }));

    const response = await user.http.put('/me/password').send(change);

    expect(response.status).toBe(429);
  });
});
