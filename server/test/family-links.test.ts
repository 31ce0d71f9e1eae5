import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { describe, expect, it } from 'vitest';
import {
  completeSignUp,
  confirmReset,
  createUserWithPassword,
  GUARDIAN,
  isTextStored,
  PASSWORD,
  PHONE,
  repeatRequest,
  startReset,
} from './support/auth.js';
import {
  BIRTHDAY,
  BIRTHDAY_EVE,
  createLinkedMinor,
  listEventKinds,
  listMinorIds,
  listTextsTo,
  readBody,
  setControls,
  startFamily,
} from './support/family.js';
import { setCurrentTime, startTestServer, type TestServer } from './support/test-server.js';
import { createUser, type TestUser } from './support/users.js';

const NEW_PHONE = '+5531988887777';

/** Completes the guardian step with `PHONE`: by a code under 16, else by an acknowledgement. */
async function nameGuardian(server: TestServer, age: number) {
  const minor = createUser(server, { age });
  await minor.http
    .put('/guardian')
    .send({ ...GUARDIAN, phone: PHONE })
    .expect(200);
  const code = server.smsSender.getLastCode(PHONE);
  if (age < 16) await minor.http.post('/guardian/confirm').send({ code }).expect(200);
  return minor;
}

async function provePhone(server: TestServer, user: TestUser, phone: string) {
  const { body } = await user.http
    .post('/me/phone')
    .send({ phone, password: PASSWORD })
    .expect(200);
  const code = server.smsSender.getLastCode(phone);
  await user.http
    .post('/me/phone/confirm')
    .send({ ...body, code })
    .expect(200);
}

function answerInvitation(guardian: TestUser, minor: TestUser, isAccepted: boolean) {
  return guardian.http.post(`/family/invitations/${minor.id}/answer`).send({ isAccepted });
}

describe('the link of a minor under 16', () => {
  it('is announced in the first SMS', async () => {
    const server = await startTestServer();

    await nameGuardian(server, 14);

    expect(server.smsSender.messages[0].text).toContain('supervisione em Familia, no app');
  });

  it('starts when the guardian signs up, without a profile', async () => {
    const server = await startTestServer();
    const minor = await nameGuardian(server, 14);

    const { token, user } = await completeSignUp(server);

    const family = await server.http.get('/family').auth(token, { type: 'bearer' });
    expect(user).toMatchObject({ hasFamily: true, profile: null });
    expect(family.body.minors).toMatchObject([{ id: minor.id, age: 14 }]);
  });

  it('starts with the code when the guardian already has an account', async () => {
    const server = await startTestServer();
    const guardian = createUser(server, { phone: PHONE });

    const minor = await nameGuardian(server, 13);

    expect(await listMinorIds(guardian)).toEqual([minor.id]);
  });

  it('does not start before the minor enters the code', async () => {
    const server = await startTestServer();
    const adult = createUser(server, { phone: GUARDIAN.phone });

    await createUser(server, { age: 14 }).http.put('/guardian').send(GUARDIAN).expect(200);

    expect((await readBody(adult, '/me')).hasFamily).toBe(false);
  });

  it('gives one guardian several minors, the youngest first', async () => {
    const { server, guardian, minor } = await startFamily({ age: 17 });

    const sibling = createLinkedMinor(server, guardian, { age: 13 });

    expect(await listMinorIds(guardian)).toEqual([sibling.id, minor.id]);
  });

  it('starts once a clinic patient verifies the phone', async () => {
    const server = await startTestServer();
    const guardian = await createUserWithPassword(server, { phoneVerifiedAt: null });
    const minor = await nameGuardian(server, 14);
    expect(await listMinorIds(guardian)).toEqual([]);

    await provePhone(server, guardian, PHONE);

    expect(await listMinorIds(guardian)).toEqual([minor.id]);
  });

  it('cannot be ended by the minor', async () => {
    const { minor } = await startFamily({ age: 15 });

    const response = await minor.http.delete('/supervision/link');

    expect(response.body).toMatchObject({ statusCode: 403, errorCode: 'guardian_required' });
  });
});

describe('a phone that changes hands', () => {
  it("takes the links along on the guardian's phone change", async () => {
    const server = await startTestServer();
    const guardian = await createUserWithPassword(server);
    const minor = createLinkedMinor(server, guardian);

    await provePhone(server, guardian, NEW_PHONE);

    expect(await listMinorIds(guardian)).toEqual([minor.id]);
    expect((await readBody(minor, '/me')).guardian.phone).toBe(NEW_PHONE);
  });

  it('gives no minor to the next holder after a phone change', async () => {
    const server = await startTestServer();
    const guardian = await createUserWithPassword(server);
    createLinkedMinor(server, guardian);
    await provePhone(server, guardian, NEW_PHONE);

    expect((await completeSignUp(server)).user.hasFamily).toBe(false);
  });

  it('gives no minor to the next holder after the guardian deleted the account', async () => {
    const server = await startTestServer();
    const guardian = await createUserWithPassword(server);
    createLinkedMinor(server, guardian);
    await guardian.http.delete('/me').expect(204);

    expect((await completeSignUp(server)).user.hasFamily).toBe(false);
  });

  it.each([
    [89, true],
    [91, false],
  ])('links a sign-up %i days after the code: %s', async (dayCount, hasFamily) => {
    const server = await startTestServer();
    await nameGuardian(server, 13);
    setCurrentTime(addDays(new Date(), dayCount));

    expect((await completeSignUp(server)).user.hasFamily).toBe(hasFamily);
  });

  it("does not reset a guardian's password on an SMS code alone", async () => {
    const server = await startTestServer();
    createLinkedMinor(server, await createUserWithPassword(server));

    const response = await confirmReset(server, await startReset(server));

    expect(response.body.errorCode).toBe('birth_date_required');
  });

  it("resets a guardian's password with the birth date", async () => {
    const server = await startTestServer();
    const guardian = await createUserWithPassword(server);
    createLinkedMinor(server, guardian);
    const reset = await startReset(server);

    const response = await confirmReset(server, { ...reset, birthDate: guardian.birthDate });

    expect(response.body.user.hasFamily).toBe(true);
  });

  async function startOldAccount() {
    const server = await startTestServer();
    const phoneVerifiedAt = subDays(new Date(), 400).toISOString();
    const account = await createUserWithPassword(server, { phoneVerifiedAt });
    return { server, account, minor: await nameGuardian(server, 14) };
  }

  it('shows nothing to an account that verified the phone long before the code', async () => {
    const { account } = await startOldAccount();

    const family = await readBody(account, '/family');

    expect(family).toEqual({ minors: [], invitations: [], needsPhoneProof: true });
  });

  it('links that account once it proves the phone again', async () => {
    const { server, account, minor } = await startOldAccount();

    await provePhone(server, account, PHONE);

    expect(await listMinorIds(account)).toEqual([minor.id]);
  });
});

describe('the link of a minor of 16 or 17', () => {
  async function startInvitation() {
    const server = await startTestServer();
    const guardian = createUser(server, { phone: PHONE });
    const minor = await nameGuardian(server, 16);
    await minor.http.post('/supervision/invitation').expect(200);
    return { server, guardian, minor };
  }

  it('cannot be accepted before the minor invites', async () => {
    const server = await startTestServer();
    const guardian = createUser(server, { phone: PHONE });
    const minor = await nameGuardian(server, 16);

    expect((await answerInvitation(guardian, minor, true)).status).toBe(404);
  });

  it('shows the guardian only the end of the phone before the answer', async () => {
    const { guardian, minor } = await startInvitation();

    expect(await readBody(guardian, '/family')).toEqual({
      minors: [],
      invitations: [{ minorId: minor.id, phoneSuffix: minor.phone.slice(-4) }],
      needsPhoneProof: false,
    });
  });

  it('sends the guardian the invitation', async () => {
    const { server, guardian } = await startInvitation();

    expect(await listTextsTo(server, guardian)).toEqual([expect.stringContaining('abra Familia')]);
  });

  it('starts when the guardian accepts', async () => {
    const { guardian, minor } = await startInvitation();

    await answerInvitation(guardian, minor, true).expect(204);

    expect(await listMinorIds(guardian)).toEqual([minor.id]);
    expect((await readBody(minor, '/supervision')).linkStatus).toBe('linked');
  });

  it('cannot be accepted by another adult', async () => {
    const { server, minor } = await startInvitation();

    expect((await answerInvitation(createUser(server), minor, true)).status).toBe(404);
  });

  it('shows the minor a declined invitation', async () => {
    const { guardian, minor } = await startInvitation();

    await answerInvitation(guardian, minor, false).expect(204);

    expect(await readBody(minor, '/supervision')).toMatchObject({
      linkStatus: 'none',
      events: [{ kind: 'invitation_declined', isNew: true }],
    });
  });

  it('cannot be accepted after the minor withdraws the invitation', async () => {
    const { guardian, minor } = await startInvitation();

    await minor.http.delete('/supervision/link').expect(200);

    expect((await answerInvitation(guardian, minor, true)).status).toBe(404);
  });

  it('cannot be accepted after 7 days', async () => {
    const { guardian, minor } = await startInvitation();

    setCurrentTime(addDays(new Date(), 8));

    expect((await answerInvitation(guardian, minor, true)).status).toBe(404);
  });

  it('limits the invitations of an hour', async () => {
    const { minor } = await startInvitation();
    await repeatRequest(4, () => minor.http.post('/supervision/invitation').expect(200));

    const response = await minor.http.post('/supervision/invitation');

    expect(response.body.errorCode).toBe('too_many_sms');
  });

  it('ends with its controls when the minor ends it, and the guardian gets an SMS', async () => {
    const family = await startFamily({ age: 17 });
    await setControls(family, { dailyLimitMinutes: 30, nickname: 'Caio' }).expect(204);

    const response = await family.minor.http.delete('/supervision/link');

    expect(response.body.controls.dailyLimitMinutes).toBeNull();
    expect(await listMinorIds(family.guardian)).toEqual([]);
    expect(await listTextsTo(family.server, family.guardian)).toEqual([
      'Vico: Caio encerrou o acompanhamento. Voce nao ve mais essa conta.',
    ]);
  });

  it.each([
    [BIRTHDAY_EVE, true],
    [BIRTHDAY, false],
  ])('at %s, around the 16th birthday, starts by a sign-up alone: %s', async (now, hasFamily) => {
    setCurrentTime('2027-03-19T12:00:00Z');
    const server = await startTestServer();
    const minor = createUser(server, { birthDate: '2011-03-20' });
    await minor.http.put('/guardian').send({ ...GUARDIAN, phone: PHONE });
    await minor.http.post('/guardian/confirm').send({ code: server.smsSender.getLastCode(PHONE) });
    setCurrentTime(now);

    expect((await completeSignUp(server)).user.hasFamily).toBe(hasFamily);
  });
});

describe('a guardian who removes the link', () => {
  it.each([14, 17])('leaves a minor of %i pending, without the guardian’s details', async (age) => {
    const { guardian, minor, minorPath } = await startFamily({ age });

    await guardian.http.delete(`${minorPath}/link`).expect(204);

    expect(await readBody(minor, '/me')).toMatchObject({
      status: 'pending_guardian',
      guardian: null,
    });
    expect(await listEventKinds(minor)).toEqual(['guardian_left']);
  });

  it('leaves no nickname stored', async () => {
    const family = await startFamily();
    await setControls(family, { nickname: 'Juju-do-coracao' }).expect(204);

    await family.guardian.http.delete(`${family.minorPath}/link`).expect(204);

    expect(isTextStored(family.server, 'Juju-do-coracao')).toBe(false);
  });
});
