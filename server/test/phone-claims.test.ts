import { addHours } from 'date-fns/addHours';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { listAnalysisIds } from './support/analyses.js';
import {
  completeSignUp,
  confirmReset,
  createUserWithPassword,
  getWrongCode,
  logIn,
  PASSWORD,
  PHONE,
  repeatRequest,
  startReset,
  startSignUp,
} from './support/auth.js';
import { bookSlot, changeStatus, createProfessional, createSlot } from './support/booking.js';
import { issueCode, signUpWithCode } from './support/clinic-codes.js';
import {
  sendQueuedMessages,
  setCurrentTime,
  startTestServer,
  type TestServer,
} from './support/test-server.js';
import { createUser } from './support/users.js';

const PATIENT_BIRTH_DATE = '1980-02-03';
const HOLDER_PASSWORD = 'holder-password';
const NEW_PHONE = '+5571912345678';

function toClient(server: TestServer, { token, user }) {
  return { ...user, http: supertest.agent(server.url).auth(token, { type: 'bearer' }) };
}

/** A patient whose clinic code carried `PHONE`, which no SMS has verified. */
async function startWithClinicPatient() {
  const server = await startTestServer();
  const code = issueCode(server, { birthDate: PATIENT_BIRTH_DATE });
  return { server, patient: toClient(server, (await signUpWithCode(server, code)).body) };
}

/** The real holder of `PHONE` has then signed up. */
async function startWithDisplacedPatient() {
  const { server, patient } = await startWithClinicPatient();
  const holder = toClient(server, await completeSignUp(server, { password: HOLDER_PASSWORD }));
  return { server, patient, holder };
}

/** Returns the body for `POST /me/phone/confirm`. */
async function startPhoneChange(server: TestServer, { http }, phone = NEW_PHONE) {
  const { body } = await http.post('/me/phone').send({ phone, password: PASSWORD }).expect(200);
  return { verificationId: body.verificationId, code: server.smsSender.getLastCode(phone) };
}

async function changePhone(server: TestServer, user, phone = NEW_PHONE) {
  const verification = await startPhoneChange(server, user, phone);
  return (await user.http.post('/me/phone/confirm').send(verification).expect(200)).body;
}

describe('a sign-up with the mistyped phone of a clinic patient', () => {
  it("gives the holder an account with none of the patient's records", async () => {
    const { holder, patient } = await startWithDisplacedPatient();

    const { body, text } = await holder.http.get('/me/export').expect(200);

    expect(holder.phoneStatus).toBe('verified');
    expect(body).toMatchObject({ analyses: [], clinicCodes: [] });
    expect(text).not.toContain(patient.id);
  });

  it("keeps the patient's session and analysis", async () => {
    const { patient } = await startWithDisplacedPatient();

    expect((await patient.http.get('/me')).body.phoneStatus).toBe('displaced');
    expect(await listAnalysisIds(patient)).toHaveLength(1);
  });

  it('signs each person in to their own account', async () => {
    const { server, patient, holder } = await startWithDisplacedPatient();

    expect((await logIn(server)).body.user.id).toBe(patient.id);
    expect((await logIn(server, { password: HOLDER_PASSWORD })).body.user.id).toBe(holder.id);
  });

  it("does not let the patient's sign-in renew the guesses at the holder's password", async () => {
    const { server } = await startWithDisplacedPatient();
    await repeatRequest(9, () => logIn(server, { password: 'wrong-password' }));
    await logIn(server).expect(200);
    await logIn(server, { password: 'wrong-password' }).expect(400);

    await logIn(server, { password: 'wrong-password' }).expect(429);
  });

  it("resets only the holder's password afterwards", async () => {
    const { server, holder } = await startWithDisplacedPatient();

    const response = await confirmReset(server, await startReset(server));

    expect(response.body.user.id).toBe(holder.id);
  });

  it("keeps the holder's clinic code when the patient deletes the account", async () => {
    const { server, patient, holder } = await startWithDisplacedPatient();
    const code = issueCode(server);

    await patient.http.delete('/me').expect(204);

    await holder.http.post('/me/clinic-code').send({ code }).expect(200);
  });

  it("does not let the patient redeem the holder's clinic code", async () => {
    const { server, patient } = await startWithDisplacedPatient();

    const response = await patient.http.post('/me/clinic-code').send({ code: issueCode(server) });

    expect(response.body.errorCode).toBe('clinic_code_phone_mismatch');
  });

  it('succeeds when it started before the clinic code was used', async () => {
    const server = await startTestServer();
    const verification = await startSignUp(server);
    await signUpWithCode(server, issueCode(server)).expect(200);

    await server.http.post('/auth/verify').send(verification).expect(200);
  });

  it('leaves the claim in place until the code is entered', async () => {
    const { server, patient } = await startWithClinicPatient();

    await startSignUp(server);

    expect((await patient.http.get('/me')).body.phoneStatus).toBe('unverified');
  });
});

describe('an unverified phone', () => {
  it("opens the patient's account for a sign-up with the same birth date", async () => {
    const { server, patient } = await startWithClinicPatient();

    const { user } = await completeSignUp(server, { birthDate: PATIENT_BIRTH_DATE });

    expect(user).toMatchObject({ id: patient.id, phoneStatus: 'verified' });
  });

  it('allows its holder 5 guesses at the birth date across reset codes', async () => {
    const { server } = await startWithClinicPatient();
    const reset = await startReset(server);
    await repeatRequest(5, () => confirmReset(server, { ...reset, birthDate: '1990-01-01' }));
    setCurrentTime(addHours(new Date(), 48));

    const body = { ...(await startReset(server)), birthDate: PATIENT_BIRTH_DATE };

    await confirmReset(server, body).expect(429);
  });

  it('receives no notification of an appointment', async () => {
    const { server, patient } = await startWithClinicPatient();
    const professional = createProfessional(server);
    const { body } = await bookSlot(patient, createSlot(server, professional.row)).expect(201);

    await changeStatus(professional, body, 'confirmed').expect(200);

    expect((await sendQueuedMessages(server)).map(({ to }) => to)).toEqual([professional.phone]);
  });
});

describe('a phone change', () => {
  async function startWithUser(options = {}) {
    const server = await startTestServer();
    return { server, user: await createUserWithPassword(server, options) };
  }

  it('moves the sign-in to the new phone', async () => {
    const { server, user } = await startWithUser();

    await changePhone(server, user);

    await logIn(server, { phone: NEW_PHONE }).expect(200);
    await logIn(server).expect(400);
  });

  it('verifies the current phone of a clinic patient', async () => {
    const { server, patient } = await startWithClinicPatient();

    expect((await changePhone(server, patient, PHONE)).phoneStatus).toBe('verified');
  });

  it('gives a displaced patient a verified phone', async () => {
    const { server, patient } = await startWithDisplacedPatient();

    const account = await changePhone(server, patient);

    expect(account).toMatchObject({ phone: NEW_PHONE, phoneStatus: 'verified' });
    await logIn(server).expect(400);
  });

  it("displaces another account's unverified claim", async () => {
    const { server, user } = await startWithUser();
    const patient = createUser(server, { phone: NEW_PHONE, phoneVerifiedAt: null });

    await changePhone(server, user);

    expect((await patient.http.get('/me')).body.phoneStatus).toBe('displaced');
  });

  it("sends no code to another account's verified phone", async () => {
    const { server, user } = await startWithUser();
    createUser(server, { phone: NEW_PHONE });

    expect((await startPhoneChange(server, user)).code).toBeUndefined();
  });

  it('rejects its code once another account has verified the phone', async () => {
    const { server, user } = await startWithUser({ phone: NEW_PHONE });
    const verification = await startPhoneChange(server, user, PHONE);
    await completeSignUp(server);

    const response = await user.http.post('/me/phone/confirm').send(verification);

    expect(response.body.errorCode).toBe('code_expired');
  });

  it('invalidates a reset code that went to the old phone', async () => {
    const { server, user } = await startWithUser();
    const reset = await startReset(server);

    await changePhone(server, user);

    expect((await confirmReset(server, reset)).body.errorCode).toBe('code_expired');
  });

  it('rejects a wrong code', async () => {
    const { server, user } = await startWithUser();
    const { verificationId, code } = await startPhoneChange(server, user);

    const body = { verificationId, code: getWrongCode(code) };

    await user.http.post('/me/phone/confirm').send(body).expect(400);
  });

  it("rejects another user's code", async () => {
    const { server, user } = await startWithUser();
    const verification = await startPhoneChange(server, user);

    await createUser(server).http.post('/me/phone/confirm').send(verification).expect(400);
  });

  it.each([
    [{ password: 'wrong-password' }, 'invalid_credentials'],
    [{ phone: PHONE }, 'phone_unchanged'],
    [{ phone: '+351912345678' }, 'phone_country_not_supported'],
    [{ phone: '+5511977770000' }, 'guardian_phone_not_distinct'],
  ])('with %j returns %s and sends nothing', async (fields, errorCode) => {
    const { server, user } = await startWithUser({ age: 14, hasConfirmedGuardian: true });

    const body = { phone: NEW_PHONE, password: PASSWORD, ...fields };
    const response = await user.http.post('/me/phone').send(body);

    expect(response.body.errorCode).toBe(errorCode);
    expect(server.smsSender.messages).toEqual([]);
  });

  it('is rejected for a professional', async () => {
    const { http } = createProfessional(await startTestServer());

    const response = await http.post('/me/phone').send({ phone: NEW_PHONE, password: PASSWORD });

    expect(response.body.errorCode).toBe('phone_owns_listing');
  });
});

describe('a phone change before the guardian step', () => {
  it("lets a clinic's minor name the phone that the clinic gave as the guardian's", async () => {
    const server = await startTestServer();
    const code = issueCode(server, { birthDate: `${new Date().getFullYear() - 15}-01-01` });
    const minor = toClient(server, (await signUpWithCode(server, code)).body);
    await changePhone(server, minor);

    const guardian = { name: 'Marta Souza', phone: PHONE, acknowledged: true };
    const response = await minor.http.put('/guardian').send(guardian).expect(200);

    expect(response.body).toMatchObject({ phone: NEW_PHONE, guardian: { phone: PHONE } });
  });

  it('is rejected for a verified phone', async () => {
    const user = await createUserWithPassword(await startTestServer(), { age: 14 });

    const body = { phone: NEW_PHONE, password: PASSWORD };
    const response = await user.http.post('/me/phone').send(body);

    expect(response.body.errorCode).toBe('guardian_required');
  });
});
