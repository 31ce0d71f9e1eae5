import { readFileSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { createFakeReading, FakeSkinModel } from '../dev/fake-skin-model.js';
import { seedDatabase } from '../dev/seed/seed-database.js';
import { IdempotencyKey } from '../src/accounts/idempotency/idempotency-key.js';
import { listAnalysisIds, requestFakeAnalysis, uploadPhoto } from './support/analyses.js';
import { countRows, getWrongCode, requestSignUp, startSignUp } from './support/auth.js';
import { bookSlot, createSlot, startBookingScenario } from './support/booking.js';
import { startServerOnFile } from './support/database-file.js';
import { createKeyHeader, resolveWrite } from './support/idempotency.js';
import { listWriteRequests } from './support/openapi-requests.js';
import { startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

/** Starts a server whose skin model returns only after `finishAnalysis` is called. */
async function startServerWithSlowModel() {
  let finishAnalysis = () => {};
  const finished = new Promise<void>((resolve) => (finishAnalysis = resolve));
  const skinModel = new FakeSkinModel();
  const analyze = vi.spyOn(skinModel, 'analyze').mockImplementation(async () => {
    await finished;
    return { status: 'measured', reading: createFakeReading() };
  });
  const user = createUser(await startTestServer({ skinModel }));
  return { user, analyze, finishAnalysis };
}

/** Stops the next keyed write between its commit and the storage of its response. */
function failAfterNextCommit() {
  const spy = vi.spyOn(IdempotencyKey.prototype, 'encryptResponse');
  spy.mockImplementationOnce(() => {
    spy.mockRestore();
    throw new Error('Injected failure.');
  });
}

describe('every write route', () => {
  it('documents the Idempotency-Key header', () => {
    const { paths } = JSON.parse(readFileSync('openapi.json', 'utf8'));

    const undocumentedOperations = Object.values(paths)
      .flatMap((operations) => Object.entries(operations))
      .filter(([method]) => method !== 'get')
      .filter(([, { parameters }]) => !/Idempotency-?Key/.test(JSON.stringify(parameters)));

    expect(undocumentedOperations).toEqual([]);
  });

  it('rejects a key that was resolved as not_applied', async () => {
    const server = await startTestServer();
    await seedDatabase(server.app);
    const admittingRoutes = [];

    for (const { method, path, url, body } of listWriteRequests(server)) {
      const user = createUser(server);
      const keyHeader = createKeyHeader();
      await resolveWrite(user, keyHeader);
      const response = await user.http[method](url).set(keyHeader).send(body);
      if (response.body.errorCode !== 'idempotency_key_cancelled') admittingRoutes.push(path);
    }

    expect(admittingRoutes).toEqual(['/writes/resolve']);
  });
});

describe('a repeated Idempotency-Key', () => {
  it('returns the first status and body without a second write', async () => {
    const user = createUser(await startTestServer());
    const keyHeader = createKeyHeader();
    const firstResponse = await requestFakeAnalysis(user).set(keyHeader).expect(201);

    await requestFakeAnalysis(user).set(keyHeader).expect(201, firstResponse.body);

    expect(await listAnalysisIds(user)).toEqual([firstResponse.body.id]);
  });

  it('returns the first response after a restart', async () => {
    const server = await startServerOnFile();
    const keyHeader = createKeyHeader();
    const { body } = await requestSignUp(server).set(keyHeader).expect(200);

    const restartedServer = await startServerOnFile(server.databasePath);

    await requestSignUp(restartedServer).set(keyHeader).expect(200, body);
    expect(restartedServer.smsSender.messages).toEqual([]);
  });

  it('applies one write for concurrent requests', async () => {
    const { user, analyze, finishAnalysis } = await startServerWithSlowModel();
    const keyHeader = createKeyHeader();

    const uploads = Promise.all([1, 2, 3, 4].map(() => uploadPhoto(user).set(keyHeader)));
    await vi.waitFor(() => expect(analyze).toHaveBeenCalled());
    finishAnalysis();

    const responseIds = (await uploads).map(({ body }) => body.id);
    expect([...new Set(responseIds)]).toEqual(await listAnalysisIds(user));
  });

  it('accepts the same fields in another order', async () => {
    const { patient, slot } = await startBookingScenario();
    const keyHeader = createKeyHeader();
    const { body } = await bookSlot(patient, slot).set(keyHeader).expect(201);

    const replay = patient.http.post('/appointments').send({ patientName: 'Ana', slotId: slot.id });

    await replay.set(keyHeader).expect(201, body);
  });

  it.each([{ note: 'Outra' }, { shareAnalysis: true }])(
    'returns 422 when a booking adds %j',
    async (fields) => {
      const { patient, slot } = await startBookingScenario();
      const keyHeader = createKeyHeader();
      await bookSlot(patient, slot).set(keyHeader).expect(201);

      const response = await bookSlot(patient, slot, fields).set(keyHeader).expect(422);

      expect(response.body.errorCode).toBe('idempotency_key_reused');
    },
  );

  it('returns 422 for another photo', async () => {
    const user = createUser(await startTestServer());
    const keyHeader = createKeyHeader();
    await requestFakeAnalysis(user).set(keyHeader).expect(201);

    const response = await uploadPhoto(user, Buffer.from('other photo')).set(keyHeader).expect(422);

    expect(response.body.errorCode).toBe('idempotency_key_reused');
  });

  it('returns 422 on another route', async () => {
    const user = createUser(await startTestServer());
    const keyHeader = createKeyHeader();
    await user.http.put('/me/analysis-consent').set(keyHeader).expect(200);

    await user.http.delete('/me/analysis-consent').set(keyHeader).expect(422);
  });

  it("runs another user's request as a new write", async () => {
    const server = await startTestServer();
    const otherUser = createUser(server);
    const keyHeader = createKeyHeader();
    await createUser(server).http.put('/me/analysis-consent').set(keyHeader).expect(200);

    const response = await otherUser.http.put('/me/analysis-consent').set(keyHeader).expect(200);

    expect(response.body.id).toBe(otherUser.id);
  });

  it('runs again after a rejection that committed a count', async () => {
    const server = await startTestServer();
    const verification = await startSignUp(server);
    const verify = (code) =>
      server.http
        .post('/auth/verify')
        .set(keyHeader)
        .send({ ...verification, code });
    const keyHeader = createKeyHeader();
    await verify(getWrongCode(verification.code)).expect(400);

    await verify(verification.code).expect(200);
  });

  it.each([
    ['delete', '/me'],
    ['post', '/auth/logout'],
  ])('returns 204 for %s %s although the session has ended', async (method, path) => {
    const { http } = createUser(await startTestServer());
    const keyHeader = createKeyHeader();
    await http[method](path).set(keyHeader).expect(204);

    await http[method](path).set(keyHeader).expect(204);
  });

  it('does not admit an ended session to another route', async () => {
    const { http } = createUser(await startTestServer());
    const keyHeader = createKeyHeader();
    await http.post('/auth/logout').set(keyHeader).expect(204);

    await http.delete('/me').set(keyHeader).expect(401);
  });

  it('returns 409 and writes nothing when the server failed after the commit', async () => {
    const { server, patient, slot } = await startBookingScenario();
    const keyHeader = createKeyHeader();
    failAfterNextCommit();
    await bookSlot(patient, slot).set(keyHeader);

    const response = await bookSlot(patient, slot).set(keyHeader).expect(409);

    expect(response.body.errorCode).toBe('write_outcome_unknown');
    expect(countRows(server, 'appointments')).toBe(1);
  });
});

describe('a write with an Idempotency-Key', () => {
  it('is rolled back when its key cannot be stored', async () => {
    const { server, patient, slot } = await startBookingScenario();
    server.database.connection.exec(`create trigger reject_key before insert on idempotency_records
      begin select raise(abort, 'Injected failure.'); end`);

    await bookSlot(patient, slot).set(createKeyHeader()).expect(500);

    expect(countRows(server, 'appointments')).toBe(0);
  });

  it.each(['', 'k'.repeat(256)])('returns 400 for a key of an invalid length', async (key) => {
    const { http } = createUser(await startTestServer());

    await http.put('/me/analysis-consent').set('Idempotency-Key', key).expect(400);
  });

  it('returns 400 for a guessable key without a session', async () => {
    await requestSignUp(await startTestServer())
      .set('Idempotency-Key', 'sign-up-1')
      .expect(400);
  });

  it('returns 400 for a body that is nested 20,000 levels deep', async () => {
    const { http } = createUser(await startTestServer());
    const body = `${'['.repeat(20_000)}${']'.repeat(20_000)}`;

    await http.put('/me/language').set(createKeyHeader()).type('json').send(body).expect(400);
  });
});

describe('POST /writes/resolve', () => {
  it('returns the response of an applied write exactly as it was sent', async () => {
    const user = createUser(await startTestServer());
    const keyHeader = createKeyHeader();
    const { body } = await user.http.put('/me/analysis-consent').set(keyHeader).expect(200);

    expect(await resolveWrite(user, keyHeader)).toEqual({ outcome: 'applied', response: body });
  });

  it('waits for a write that is still running', async () => {
    const { user, analyze, finishAnalysis } = await startServerWithSlowModel();
    const keyHeader = createKeyHeader();
    const upload = uploadPhoto(user)
      .set(keyHeader)
      .then(({ body }) => body);
    await vi.waitFor(() => expect(analyze).toHaveBeenCalled());

    const resolution = resolveWrite(user, keyHeader);
    await user.http.get('/me').expect(200);
    finishAnalysis();

    expect(await resolution).toEqual({ outcome: 'applied', response: await upload });
  });

  it('stops a delayed request after returning not_applied', async () => {
    const { server, patient, slot } = await startBookingScenario();
    const keyHeader = createKeyHeader();
    expect(await resolveWrite(patient, keyHeader)).toEqual({ outcome: 'not_applied' });

    await bookSlot(patient, slot).set(keyHeader).expect(409);

    expect(countRows(server, 'appointments')).toBe(0);
  });

  it('returns not_applied for a rejected write', async () => {
    const { server, professional, patient } = await startBookingScenario();
    const pastSlot = createSlot(server, professional.row, '2020-01-01T12:00:00.000Z');
    const keyHeader = createKeyHeader();
    await bookSlot(patient, pastSlot).set(keyHeader).expect(409);

    expect(await resolveWrite(patient, keyHeader)).toEqual({ outcome: 'not_applied' });
  });

  it("returns nothing of another user's write", async () => {
    const { server, patient, slot } = await startBookingScenario();
    const keyHeader = createKeyHeader();
    await bookSlot(patient, slot).set(keyHeader).expect(201);

    expect(await resolveWrite(createUser(server), keyHeader)).toEqual({ outcome: 'not_applied' });
  });

  it('returns applied for an account deletion', async () => {
    const user = createUser(await startTestServer());
    const keyHeader = createKeyHeader();
    await user.http.delete('/me').set(keyHeader).expect(204);

    expect(await resolveWrite(user, keyHeader)).toEqual({ outcome: 'applied' });
  });

  it('returns 401 for any other write of an ended session', async () => {
    const { patient, slot } = await startBookingScenario();
    const keyHeader = createKeyHeader();
    await bookSlot(patient, slot).set(keyHeader).expect(201);
    await patient.http.post('/auth/logout').expect(204);

    await patient.http.post('/writes/resolve').set(keyHeader).expect(401);
  });

  it('returns unknown when the server failed after the commit', async () => {
    const { patient, slot } = await startBookingScenario();
    const keyHeader = createKeyHeader();
    failAfterNextCommit();
    await bookSlot(patient, slot).set(keyHeader);

    expect(await resolveWrite(patient, keyHeader)).toEqual({ outcome: 'unknown' });
  });
});
