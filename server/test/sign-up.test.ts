import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, it } from 'vitest';
import { users } from '../src/accounts/users/users.tables.js';
import {
  completeSignUp,
  countRows,
  createUserWithPassword,
  getWrongCode,
  isTextStored,
  logIn,
  PASSWORD,
  PHONE,
  repeatRequest,
  requestSignUp,
  startSignUp,
} from './support/auth.js';
import { setCurrentTime, startTestServer } from './support/test-server.js';
import { getBirthDateForAge } from './support/users.js';

describe('POST /auth/signup', () => {
  it('creates no account before the code is verified', async () => {
    const server = await startTestServer();

    await startSignUp(server);

    expect(countRows(server, 'users')).toBe(0);
  });

  it('stores and sends nothing for a 12-year-old', async () => {
    const server = await startTestServer();

    const response = await requestSignUp(server, { birthDate: getBirthDateForAge(12) });

    expect(response.body).toMatchObject({ statusCode: 422, errorCode: 'under_minimum_age' });
    expect(server.smsSender.messages).toEqual([]);
    expect(isTextStored(server, PHONE)).toBe(false);
  });

  it.each([
    ['the last minute of the eve in São Paulo', '2027-03-20T02:59:00Z', 422],
    ['the first minute of the day in São Paulo', '2027-03-20T03:00:00Z', 200],
  ])('for a 13th birthday on %s (%s) returns %i', async (_name, instant, status) => {
    const server = await startTestServer();
    setCurrentTime(instant);

    const response = await requestSignUp(server, { birthDate: '2014-03-20' });

    expect(response.status).toBe(status);
  });

  it.each([
    ['phone', '(11) 3123-4567'],
    ['phone', 'not a phone'],

    ['birthDate', '1995-02-30'],
    ['birthDate', '2999-01-01'],
    ['birthDate', '1850-01-01'],
    ['consentAccepted', false],
    ['disclaimerAccepted', false],
  ])('names the field when %s is %s', async (field, value) => {
    const server = await startTestServer();

    const response = await requestSignUp(server, { [field]: value });

    expect(response.status).toBe(400);
    expect(response.body.message).toContain(field);
  });

  it("writes the SMS in the request's language", async () => {
    const server = await startTestServer();

    await requestSignUp(server).set('Accept-Language', 'en');

    expect(server.smsSender.messages[0]?.text).toMatch(/your sign-up code is \d{6}/);
  });

  it('sends a registered phone a notice in place of a code', async () => {
    const server = await startTestServer();
    await createUserWithPassword(server);

    const response = await requestSignUp(server);

    expect(response.body).toEqual({ verificationId: expect.any(String) });
    expect(server.smsSender.messages).toEqual([
      { to: PHONE, text: expect.stringMatching(/^\D*ja tem uma conta\D*$/) },
    ]);
  });

  it("keeps a registered phone's password", async () => {
    const server = await startTestServer();
    await createUserWithPassword(server);

    await requestSignUp(server, { password: 'another-password' }).expect(200);

    expect((await logIn(server)).status).toBe(200);
  });

  it('rejects the sixth SMS to one phone within an hour', async () => {
    const server = await startTestServer();
    setCurrentTime(new Date());
    await repeatRequest(5, () => requestSignUp(server));

    const response = await requestSignUp(server);

    expect(response.body).toMatchObject({ statusCode: 429, errorCode: 'too_many_sms' });
    expect(response.headers['retry-after']).toBe('3600');
  });

  it('sends no SMS past the limit', async () => {
    const server = await startTestServer();
    setCurrentTime(new Date());
    await repeatRequest(5, () => requestSignUp(server));

    await requestSignUp(server).expect(429);

    expect(server.smsSender.messages).toHaveLength(5);
  });

  it('returns 502 and stores nothing when the gateway fails', async () => {
    const server = await startTestServer();
    server.smsSender.isFailing = true;

    const response = await requestSignUp(server);

    expect(response.body).toMatchObject({ statusCode: 502, errorCode: 'sms_failed' });
    expect(countRows(server, 'verifications')).toBe(0);
  });

  it('does not count failed sends towards the SMS limit', async () => {
    const server = await startTestServer();
    server.smsSender.isFailing = true;
    await repeatRequest(5, () => requestSignUp(server));
    server.smsSender.isFailing = false;

    const session = await completeSignUp(server);

    expect(session.user.phone).toBe(PHONE);
  });
});

describe('POST /auth/verify', () => {
  it('signs in to an active account', async () => {
    const server = await startTestServer();
    const { token } = await completeSignUp(server);

    const response = await server.http.get('/me').auth(token, { type: 'bearer' });

    expect(response.body).toMatchObject({ phone: PHONE, status: 'active', profile: null });
  });

  it("stores the request's language", async () => {
    const server = await startTestServer();
    const verification = await startSignUp(server);

    const response = await server.http
      .post('/auth/verify')
      .set('Accept-Language', 'en')
      .send(verification);

    expect(response.body.user.language).toBe('en');
  });

  it('hashes the password with argon2id', async () => {
    const server = await startTestServer();

    await completeSignUp(server);

    expect(server.database.orm.select().from(users).get()?.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('stores no plain password', async () => {
    const server = await startTestServer();

    await completeSignUp(server);

    expect(isTextStored(server, PASSWORD)).toBe(false);
  });

  it('stores the session token only as a hash', async () => {
    const server = await startTestServer();

    const { token } = await completeSignUp(server);

    expect(isTextStored(server, token)).toBe(false);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('for the right code after %i wrong ones returns %i', async (wrongCount, status) => {
    const server = await startTestServer();
    const verification = await startSignUp(server);
    const wrongVerification = { ...verification, code: getWrongCode(verification.code) };
    await repeatRequest(wrongCount, () => server.http.post('/auth/verify').send(wrongVerification));

    const response = await server.http.post('/auth/verify').send(verification);

    expect(response.status).toBe(status);
  });

  it('rejects a code after 10 minutes', async () => {
    const server = await startTestServer();
    const verification = await startSignUp(server);
    setCurrentTime(addMinutes(new Date(), 10));

    const response = await server.http.post('/auth/verify').send(verification);

    expect(response.body).toMatchObject({ statusCode: 400, errorCode: 'code_expired' });
  });

  it('accepts a code once among parallel requests', async () => {
    const server = await startTestServer();
    const verification = await startSignUp(server);

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => server.http.post('/auth/verify').send(verification)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400]);
  });

  it('uses the password of the sign-up that the code belongs to', async () => {
    const server = await startTestServer();
    const verification = await startSignUp(server);
    await startSignUp(server, { password: 'another-password' });

    await server.http.post('/auth/verify').send(verification);

    expect((await logIn(server)).status).toBe(200);
  });

  it("deletes the phone's other sign-ups", async () => {
    const server = await startTestServer();
    const otherVerification = await startSignUp(server);
    await completeSignUp(server);

    const response = await server.http.post('/auth/verify').send(otherVerification);

    expect(response.body.errorCode).toBe('code_expired');
  });

  it('returns invalid_code for a registered phone', async () => {
    const server = await startTestServer();
    await createUserWithPassword(server);
    const { verificationId } = await startSignUp(server);

    const response = await server.http
      .post('/auth/verify')
      .send({ verificationId, code: '123456' });

    expect(response.body).toMatchObject({ statusCode: 400, errorCode: 'invalid_code' });
  });
});
