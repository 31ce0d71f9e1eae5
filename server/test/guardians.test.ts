import { describe, expect, it } from 'vitest';
import {
  completeSignUp,
  getWrongCode,
  GUARDIAN,
  PHONE,
  repeatRequest,
  requestSignUp,
  startSignUp,
} from './support/auth.js';
import { setCurrentTime, startTestServer } from './support/test-server.js';
import { createUser, getBirthDateForAge } from './support/users.js';

const OTHER_PHONE = '+5531988887777';

/** A 14-year-old whose guardian was sent `code`. */
async function createSupervisedMinor() {
  const server = await startTestServer();
  const minor = createUser(server, { age: 14 });
  await minor.http.put('/guardian').send(GUARDIAN).expect(200);
  return { server, minor, code: server.smsSender.getLastCode(GUARDIAN.phone) };
}

describe("a minor's sign-up", () => {
  it.each([
    { age: 13, guardian: GUARDIAN, status: 'pending_guardian', mode: 'supervision' },
    { age: 15, guardian: GUARDIAN, status: 'pending_guardian', mode: 'supervision' },
    { age: 16, guardian: GUARDIAN, status: 'active', mode: 'acknowledgement' },
    { age: 17, guardian: undefined, status: 'pending_guardian', mode: undefined },
    { age: 18, guardian: GUARDIAN, status: 'active', mode: undefined },
  ])('is $status with mode $mode at age $age', async ({ age, guardian, status, mode }) => {
    const server = await startTestServer();

    const { user } = await completeSignUp(server, { birthDate: getBirthDateForAge(age), guardian });

    expect([user.status, user.guardian?.mode]).toEqual([status, mode]);
  });

  it.each([
    [14, [PHONE, GUARDIAN.phone]],
    [16, [PHONE]],
  ])('at age %i sends SMS messages to %j, in that order', async (age, recipients) => {
    const server = await startTestServer();

    await completeSignUp(server, { birthDate: getBirthDateForAge(age), guardian: GUARDIAN });

    expect(server.smsSender.messages.map(({ to }) => to)).toEqual(recipients);
  });

  it("rejects the minor's own phone in another format", async () => {
    const server = await startTestServer();
    const guardian = { ...GUARDIAN, phone: '(11) 91234-5678' };

    const response = await requestSignUp(server, { birthDate: getBirthDateForAge(14), guardian });

    expect(response.body.errorCode).toBe('guardian_phone_not_distinct');
  });

  it("still signs in when the guardian's SMS fails, with no open code", async () => {
    const server = await startTestServer();
    const birthDate = getBirthDateForAge(14);
    const verification = await startSignUp(server, { birthDate, guardian: GUARDIAN });
    server.smsSender.isFailing = true;

    const { token } = (await server.http.post('/auth/verify').send(verification)).body;

    const response = await server.http.get('/guardian/code').auth(token, { type: 'bearer' });
    expect(response.body).toEqual({ isOpen: false });
  });
});

describe('PUT /guardian', () => {
  it('activates a 16-year-old at once', async () => {
    const minor = createUser(await startTestServer(), { age: 16 });

    const response = await minor.http.put('/guardian').send(GUARDIAN);

    expect(response.body).toMatchObject({
      status: 'active',
      guardian: { mode: 'acknowledgement', confirmedAt: expect.any(String) },
    });
  });

  it('issues a code under supervision', async () => {
    const { minor } = await createSupervisedMinor();

    const response = await minor.http.get('/guardian/code');

    expect(response.body).toEqual({ isOpen: true });
  });

  it('requires the acknowledgement', async () => {
    const minor = createUser(await startTestServer(), { age: 16 });

    const response = await minor.http.put('/guardian').send({ ...GUARDIAN, acknowledged: false });

    expect(response.status).toBe(400);
  });

  it("rejects the minor's own phone", async () => {
    const minor = createUser(await startTestServer(), { age: 14 });

    const response = await minor.http.put('/guardian').send({ ...GUARDIAN, phone: minor.phone });

    expect(response.status).toBe(422);
  });

  it('invalidates the earlier code when the phone is corrected', async () => {
    const { minor, code } = await createSupervisedMinor();
    await minor.http.put('/guardian').send({ ...GUARDIAN, phone: OTHER_PHONE });

    const response = await minor.http.post('/guardian/confirm').send({ code });

    expect(response.body.errorCode).toBe('invalid_code');
  });

  it('rejects a change once the guardian has confirmed', async () => {
    const minor = createUser(await startTestServer(), { age: 14, hasConfirmedGuardian: true });

    const response = await minor.http.put('/guardian').send(GUARDIAN);

    expect(response.body).toMatchObject({ statusCode: 409, errorCode: 'guardian_not_pending' });
  });

  it("limits one minor's messages across guardian phones", async () => {
    const minor = createUser(await startTestServer(), { age: 14 });
    await repeatRequest(5, (index) =>
      minor.http.put('/guardian').send({ ...GUARDIAN, phone: `+552199876000${index}` }),
    );

    const response = await minor.http.put('/guardian').send(GUARDIAN);

    expect(response.body).toMatchObject({ statusCode: 429, errorCode: 'too_many_sms' });
  });

  it("does not count failed sends towards the minor's limit", async () => {
    const { server, minor } = await createSupervisedMinor();
    server.smsSender.isFailing = true;
    await repeatRequest(5, () => minor.http.put('/guardian').send(GUARDIAN).expect(502));
    server.smsSender.isFailing = false;

    const response = await minor.http.put('/guardian').send(GUARDIAN);

    expect(response.status).toBe(200);
  });
});

describe('POST /guardian/confirm', () => {
  it("activates the account with the guardian's code", async () => {
    const { minor, code } = await createSupervisedMinor();

    const response = await minor.http.post('/guardian/confirm').send({ code });

    expect(response.body.status).toBe('active');
  });

  it('invalidates the code after 5 wrong attempts', async () => {
    const { minor, code } = await createSupervisedMinor();
    const wrongBody = { code: getWrongCode(code) };
    await repeatRequest(5, () => minor.http.post('/guardian/confirm').send(wrongBody));

    const response = await minor.http.post('/guardian/confirm').send({ code });

    expect(response.body.errorCode).toBe('code_expired');
  });

  it("rejects another minor's code", async () => {
    const { server, code } = await createSupervisedMinor();
    const sibling = createUser(server, { age: 13 });

    const response = await sibling.http.post('/guardian/confirm').send({ code });

    expect(response.status).toBe(400);
  });
});

describe('birthdays', () => {
  const eve = '2027-03-20T02:59:00Z';
  const birthday = '2027-03-20T03:00:00Z';

  it.each([
    [eve, 'pending_guardian'],
    [birthday, 'active'],
  ])('at %s an unconfirmed supervision is %s, around the 16th', async (instant, status) => {
    const server = await startTestServer();
    setCurrentTime('2027-03-01T12:00:00Z');
    const minor = createUser(server, { birthDate: '2011-03-20' });
    await minor.http.put('/guardian').send(GUARDIAN);
    setCurrentTime(instant);

    expect((await minor.http.get('/me')).body.status).toBe(status);
  });

  it.each([
    [eve, 'pending_guardian'],
    [birthday, 'active'],
  ])('at %s an account without a guardian is %s, around the 18th', async (instant, status) => {
    const server = await startTestServer();
    setCurrentTime(instant);
    const user = createUser(server, { birthDate: '2009-03-20' });

    expect((await user.http.get('/me')).body.status).toBe(status);
  });
});
