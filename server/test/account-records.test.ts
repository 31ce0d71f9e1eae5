import { addDays } from 'date-fns/addDays';
import { describe, expect, it } from 'vitest';
import { JobRunner } from '../src/database/job-runner.js';
import {
  countRows,
  createUserWithPassword,
  GUARDIAN,
  isTextStored,
  logIn,
  PHONE,
  requestSignUp,
} from './support/auth.js';
import { issueCode } from './support/clinic-codes.js';
import { setCurrentTime, startTestServer, type TestServer } from './support/test-server.js';

const EXPIRING_TABLES = ['attempts', 'clinic_codes', 'sessions', 'verifications'];

/** A minor with a row in every table of the account features. */
async function createUserWithRecords() {
  const server = await startTestServer();
  const user = await createUserWithPassword(server, { age: 14 });
  await user.http.put('/guardian').send(GUARDIAN);
  await requestSignUp(server);
  await logIn(server, { password: 'wrong-password' });
  issueCode(server);
  return { server, user };
}

function getNonEmptyTables(server: TestServer) {
  return EXPIRING_TABLES.filter((tableName) => countRows(server, tableName) !== 0);
}

async function runScheduledJobs(server: TestServer) {
  for (const job of server.app.get(JobRunner).listJobs()) await job.invoke();
}

describe('the records of the account features', () => {
  it.each([
    ['sessions', 1],
    ['verifications', 2],
    ['attempts', 3],
    ['clinicCodes', 1],
  ])('are exported under %s', async (key, recordCount) => {
    const { user } = await createUserWithRecords();

    const { body } = await user.http.get('/me/export').expect(200);

    expect(body[key]).toHaveLength(recordCount);
  });

  it('are exported with the guardian', async () => {
    const { user } = await createUserWithRecords();

    const { body } = await user.http.get('/me/export').expect(200);

    expect(body.guardian).toMatchObject({ name: GUARDIAN.name, phone: GUARDIAN.phone });
  });

  it('are exported without a hash', async () => {
    const { user } = await createUserWithRecords();

    const response = await user.http.get('/me/export').expect(200);

    expect(response.text).not.toMatch(/[\da-f]{64}|argon2/);
  });

  it("hold neither the user's nor the guardian's phone after deletion", async () => {
    const { server, user } = await createUserWithRecords();

    await user.http.delete('/me').expect(204);

    expect([PHONE, GUARDIAN.phone].filter((phone) => isTextStored(server, phone))).toEqual([]);
  });

  it('keep only the counts of the limits after deletion', async () => {
    const { server, user } = await createUserWithRecords();

    await user.http.delete('/me').expect(204);

    expect(getNonEmptyTables(server)).toEqual(['attempts']);
  });

  it('are purged on a schedule once expired', async () => {
    const { server } = await createUserWithRecords();
    setCurrentTime(addDays(new Date(), 90));

    await runScheduledJobs(server);

    expect(getNonEmptyTables(server)).toEqual([]);
  });

  it('are kept by the schedule until they expire', async () => {
    const { server } = await createUserWithRecords();

    await runScheduledJobs(server);

    expect(getNonEmptyTables(server)).toEqual(EXPIRING_TABLES);
  });
});
