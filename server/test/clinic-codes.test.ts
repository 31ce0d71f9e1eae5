import { join } from 'node:path';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, it } from 'vitest';
import { clinicCodes } from '../src/clinic-codes/clinic-codes.tables.js';
import { countRows, logIn, PHONE, repeatRequest } from './support/auth.js';
import { issueCode, signUpWithCode } from './support/clinic-codes.js';
import { createTemporaryDirectory } from './support/temporary-directory.js';
import { setCurrentTime, startTestServer, type TestServer } from './support/test-server.js';
import { createUser, getBirthDateForAge } from './support/users.js';

const WRONG_CODE = 'AAAA0000';

function checkCode(server: TestServer, code: string, phone?: string) {
  return server.http.post('/auth/clinic-code/check').send({ code, phone });
}

describe('POST /auth/clinic-code/check', () => {
  it('ignores case, spaces and hyphens', async () => {
    const server = await startTestServer();
    const code = issueCode(server).toLowerCase();

    const response = await checkCode(server, ` ${code.slice(0, 4)}-${code.slice(4)} `);

    expect(response.body).toEqual({ phoneSuffix: '5678' });
  });

  it('leaves the code unused', async () => {
    const server = await startTestServer();
    const code = issueCode(server);

    await checkCode(server, code).expect(200);

    expect((await signUpWithCode(server, code)).status).toBe(200);
  });

  it.each([
    [29, 200],
    [30, 400],
  ])('after %i days returns %i', async (dayCount, status) => {
    const server = await startTestServer();
    const code = issueCode(server);
    setCurrentTime(addDays(new Date(), dayCount));

    expect((await checkCode(server, code)).status).toBe(status);
  });
});

describe('POST /auth/clinic-code', () => {
  it('creates the account with one clinic analysis', async () => {
    const server = await startTestServer();

    const { token, analysis } = (await signUpWithCode(server, issueCode(server))).body;

    const history = await server.http.get('/analysis').auth(token, { type: 'bearer' });
    expect(analysis.source).toBe('clinic');
    expect(history.body.items).toEqual([analysis]);
  });

  it("lets the patient sign in with the code's phone", async () => {
    const server = await startTestServer();

    await signUpWithCode(server, issueCode(server));

    expect((await logIn(server)).status).toBe(200);
  });

  it('imports a concern that the clinic omitted as null, and a 0 as 0', async () => {
    const server = await startTestServer();
    const concerns = [{ key: 'acne', severity: 0 }];
    const analysis = { skinType: 'oily', tone: 3, texture: 60, oiliness: 70, concerns };

    const response = await signUpWithCode(server, issueCode(server, { analysis }));

    expect(response.body.analysis.severities).toMatchObject({ acne: 0, spots: null, pores: null });
  });

  it('withholds the analysis from a minor until the guardian step', async () => {
    const server = await startTestServer();
    const code = issueCode(server, { birthDate: getBirthDateForAge(17) });

    const response = await signUpWithCode(server, code);

    expect(response.body).toMatchObject({ user: { status: 'pending_guardian' }, analysis: null });
  });

  it('accepts a code once among parallel requests', async () => {
    const server = await startTestServer();
    const code = issueCode(server);

    const responses = await Promise.all([1, 2, 3, 4].map(() => signUpWithCode(server, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
    expect(countRows(server, 'analyses')).toBe(1);
  });

  it('never signs in to an existing account', async () => {
    const server = await startTestServer();
    createUser(server, { phone: PHONE });

    const response = await signUpWithCode(server, issueCode(server));

    expect(response.body).toMatchObject({
      statusCode: 409,
      errorCode: 'clinic_code_account_exists',
    });
  });

  it.each([
    [{ analysisConsentAccepted: true }, expect.any(String)],
    [{}, null],
  ])('with %j sets analysisConsentAt to %s', async (fields, analysisConsentAt) => {
    const server = await startTestServer();

    const response = await signUpWithCode(server, issueCode(server)).send(fields);

    expect(response.body.user.analysisConsentAt).toEqual(analysisConsentAt);
  });

  it('keeps no copy of the analysis with the used code', async () => {
    const server = await startTestServer();

    const { user } = (await signUpWithCode(server, issueCode(server))).body;

    const row = server.database.orm.select().from(clinicCodes).get();
    expect(row).toMatchObject({ usedBy: user.id, analysisPayload: null });
  });
});

describe('POST /me/clinic-code', () => {
  it('imports the analysis into the account with the same phone', async () => {
    const server = await startTestServer();
    const user = createUser(server, { phone: PHONE });

    const response = await user.http.post('/me/clinic-code').send({ code: issueCode(server) });

    expect(response.body).toMatchObject({ userId: user.id, source: 'clinic' });
  });

  it('records the analysis consent after a withdrawal', async () => {
    const server = await startTestServer();
    const user = createUser(server, { phone: PHONE });
    await user.http.delete('/me/analysis-consent').expect(200);

    const body = { code: issueCode(server), analysisConsentAccepted: true };
    await user.http.post('/me/clinic-code').send(body).expect(200);

    expect((await user.http.get('/me')).body.analysisConsentAt).not.toBeNull();
  });

  it('imports nothing when analysisConsentAccepted is false', async () => {
    const server = await startTestServer();
    const user = createUser(server, { phone: PHONE });

    const body = { code: issueCode(server), analysisConsentAccepted: false };
    await user.http.post('/me/clinic-code').send(body).expect(400);

    expect(countRows(server, 'analyses')).toBe(0);
  });

  it("rejects another phone's code and leaves it unused", async () => {
    const server = await startTestServer();
    const code = issueCode(server);

    const response = await createUser(server).http.post('/me/clinic-code').send({ code });

    expect(response.body.errorCode).toBe('clinic_code_phone_mismatch');
    expect((await checkCode(server, code)).status).toBe(200);
  });

  it('rejects a used code', async () => {
    const server = await startTestServer();
    const user = createUser(server, { phone: PHONE });
    const code = issueCode(server);
    await user.http.post('/me/clinic-code').send({ code });

    const response = await user.http.post('/me/clinic-code').send({ code });

    expect(response.body.errorCode).toBe('invalid_clinic_code');
  });
});

describe('the limit on wrong clinic codes', () => {
  it('rejects a valid code after 5 wrong ones', async () => {
    const server = await startTestServer();
    setCurrentTime('2027-01-10T12:00:00Z');
    await repeatRequest(5, () => checkCode(server, WRONG_CODE).expect(400));
    setCurrentTime('2027-01-10T12:05:00Z');

    const response = await checkCode(server, issueCode(server));

    expect(response.body).toMatchObject({ statusCode: 429, errorCode: 'too_many_attempts' });
  });

  it('returns the remaining time in Retry-After', async () => {
    const server = await startTestServer();
    setCurrentTime('2027-01-10T12:00:00Z');
    await repeatRequest(5, () => checkCode(server, WRONG_CODE).expect(400));
    setCurrentTime('2027-01-10T12:05:00Z');

    const response = await checkCode(server, issueCode(server));

    expect(response.headers['retry-after']).toBe('600');
  });

  it('ends after 15 minutes', async () => {
    const server = await startTestServer();
    await repeatRequest(5, () => checkCode(server, WRONG_CODE));
    setCurrentTime(addMinutes(new Date(), 15));

    expect((await checkCode(server, issueCode(server))).status).toBe(200);
  });

  it('is shared by the three routes', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    await repeatRequest(2, () => checkCode(server, WRONG_CODE));
    await repeatRequest(2, () => signUpWithCode(server, WRONG_CODE));
    await user.http.post('/me/clinic-code').send({ code: WRONG_CODE });

    expect((await checkCode(server, WRONG_CODE)).status).toBe(429);
  });

  it('lets a patient behind an address at its limit continue with the phone', async () => {
    const server = await startTestServer();
    await repeatRequest(5, () => checkCode(server, WRONG_CODE));

    const response = await signUpWithCode(server, issueCode(server)).send({ phone: PHONE });

    expect(response.status).toBe(200);
  });

  it('lets a signed-in patient behind an address at its limit redeem a code', async () => {
    const server = await startTestServer();
    const user = createUser(server, { phone: PHONE });
    await repeatRequest(5, () => checkCode(server, WRONG_CODE));

    await user.http
      .post('/me/clinic-code')
      .send({ code: issueCode(server) })
      .expect(200);
  });

  it('hides a valid code from a guesser who names another phone', async () => {
    const server = await startTestServer();
    await repeatRequest(5, () => checkCode(server, WRONG_CODE));

    const response = await checkCode(server, issueCode(server), '+5521988887777');

    expect(response.body.errorCode).toBe('invalid_clinic_code');
  });

  it('allows a guesser who names the phone 5 wrong codes in all', async () => {
    const server = await startTestServer();
    await repeatRequest(5, () => checkCode(server, WRONG_CODE, PHONE).expect(400));

    expect((await checkCode(server, issueCode(server), PHONE)).status).toBe(429);
  });

  it('survives a restart', async () => {
    const environment = { DATABASE_PATH: join(createTemporaryDirectory(), 'vico.sqlite') };
    const server = await startTestServer({ environment });
    await repeatRequest(5, () => checkCode(server, WRONG_CODE));
    await server.app.close();

    const restartedServer = await startTestServer({ environment });

    expect((await checkCode(restartedServer, WRONG_CODE)).status).toBe(429);
  });

  it.each([
    {
      name: 'ignores X-Forwarded-For without a trusted proxy',
      trustedProxies: '',
      forwardedFor: ['192.0.2.1', '192.0.2.2'],
      status: 429,
    },
    {
      name: 'counts each client behind a proxy on loopback separately by default',
      trustedProxies: undefined,
      forwardedFor: ['192.0.2.1', '192.0.2.2'],
      status: 400,
    },
    {
      name: 'ignores an address that the client put before the one that the proxy added',
      trustedProxies: '127.0.0.1',
      forwardedFor: ['192.0.2.1', '192.0.2.2, 192.0.2.1'],
      status: 429,
    },
    {
      name: 'counts an IPv6 subnet as one client',
      trustedProxies: '127.0.0.1',
      forwardedFor: ['2001:db8::1', '2001:db8::2'],
      status: 429,
    },
  ] as const)('$name', async ({ trustedProxies, forwardedFor: [first, second], status }) => {
    const server = await startTestServer({ environment: { TRUSTED_PROXIES: trustedProxies } });
    await repeatRequest(5, () => checkCode(server, WRONG_CODE).set('X-Forwarded-For', first));

    const response = await checkCode(server, WRONG_CODE).set('X-Forwarded-For', second);

    expect(response.status).toBe(status);
  });
});
