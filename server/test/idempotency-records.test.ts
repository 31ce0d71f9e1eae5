import { addHours } from 'date-fns/addHours';
import { describe, expect, it } from 'vitest';
import {
  IdempotencyService,
  MAX_RECORDS_PER_USER,
} from '../src/accounts/idempotency/idempotency.service.js';
import { requestFakeAnalysis } from './support/analyses.js';
import {
  countRows,
  createUserWithPassword,
  isTextStored,
  logIn,
  PASSWORD,
  repeatRequest,
} from './support/auth.js';
import { createKeyHeader, resolveWrite } from './support/idempotency.js';
import { setCurrentTime, startTestServer, type TestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

function countStoredResponses({ database }: TestServer) {
  const sql = 'select count(encrypted_response) from idempotency_records';
  return database.connection.prepare(sql).pluck().get();
}

describe('idempotency records', () => {
  it('hold neither the key, the password nor the token of a sign-in', async () => {
    const server = await startTestServer();
    await createUserWithPassword(server);
    const keyHeader = createKeyHeader();

    const { body } = await logIn(server).set(keyHeader).expect(200);

    const secrets = [keyHeader['Idempotency-Key'], PASSWORD, body.token];
    expect(secrets.filter((secret) => isTextStored(server, secret))).toEqual([]);
    expect(countStoredResponses(server)).toBe(1);
  });

  it('give equal requests different fingerprints, so that none can be guessed', async () => {
    const server = await startTestServer();
    await createUserWithPassword(server);

    await repeatRequest(2, () => logIn(server).set(createKeyHeader()).expect(200));

    const sql = 'select count(distinct fingerprint) from idempotency_records';
    expect(server.database.connection.prepare(sql).pluck().get()).toBe(2);
  });

  it('lose every response of a deleted account, that of its sign-in too', async () => {
    const server = await startTestServer();
    const user = await createUserWithPassword(server);
    await logIn(server).set(createKeyHeader()).expect(200);
    await requestFakeAnalysis(user).set(createKeyHeader()).expect(201);

    await user.http.delete('/me').expect(204);

    expect(countRows(server, 'idempotency_records')).toBe(0);
  });

  it('lose the response of a deleted analysis', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    const keyHeader = createKeyHeader();
    const { body } = await requestFakeAnalysis(user).set(keyHeader).expect(201);

    await user.http.delete(`/analysis/${body.id}`).expect(204);

    expect(countStoredResponses(server)).toBe(0);
    expect(await resolveWrite(user, keyHeader)).toEqual({ outcome: 'response_erased' });
  });

  it('do not let a replay restore a deleted analysis', async () => {
    const user = createUser(await startTestServer());
    const keyHeader = createKeyHeader();
    await requestFakeAnalysis(user).set(keyHeader).expect(201);
    await user.http.delete('/analysis').expect(204);

    await requestFakeAnalysis(user).set(keyHeader).expect(410);
  });

  it.each([
    [23, 1],
    [25, 0],
  ])('after %i hours number %i', async (hours, expectedCount) => {
    const server = await startTestServer();
    await createUser(server).http.put('/me/analysis-consent').set(createKeyHeader()).expect(200);

    setCurrentTime(addHours(new Date(), hours));
    server.app.get(IdempotencyService).purgeExpiredIdempotencyRecords();

    expect(countRows(server, 'idempotency_records')).toBe(expectedCount);
  });

  it('are limited per user', async () => {
    const server = await startTestServer();
    const { http } = createUser(server);

    await repeatRequest(MAX_RECORDS_PER_USER + 5, () =>
      http.put('/me/analysis-consent').set(createKeyHeader()).expect(200),
    );

    expect(countRows(server, 'idempotency_records')).toBe(MAX_RECORDS_PER_USER);
  });
});
