import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { startServerOnFile } from './support/database-file.js';
import { listMinorIds, readBody } from './support/family.js';
import { createTemporaryDirectory } from './support/temporary-directory.js';
import { setCurrentTime } from './support/test-server.js';

const dump = readFileSync('test/released-databases/b02e952.sql', 'utf8');
const [releaseLine] = readFileSync('test/released-databases/b02e952.jsonl', 'utf8').split('\n');
const release = JSON.parse(releaseLine);

const MINOR_ID = 'f701a90a-b9e4-4d5e-ab4b-8a1663d41463';
const PENDING_APPOINTMENT_ID = '9ee917b2-aeb1-4d7a-93ad-5af035ebffa0';
const GUARDIAN_PHONE = '+5511990000130';

/** The release let a minor of 14 book any specialty, so the fixture's minor gets such appointments. */
const MINOR_APPOINTMENTS_SQL = `
  update appointments set patient_id = '${MINOR_ID}';
  update professionals set specialty = 'plastic_surgery';`;

async function startUpgradedServer(extraSql: string) {
  const path = join(createTemporaryDirectory(), 'vico.sqlite');
  new Sqlite(path).exec(dump).exec(extraSql).close();
  setCurrentTime(release.time);
  const server = await startServerOnFile(path);
  const signIn = (token: string) => ({
    http: supertest.agent(server.url).auth(token, { type: 'bearer' }),
  });
  return { server, signIn };
}

describe('a minor in a database that b02e952 wrote', () => {
  it('keeps every appointment in its status', async () => {
    const { signIn } = await startUpgradedServer(MINOR_APPOINTMENTS_SQL);

    const { items } = await readBody(signIn(release.tokens.minor), '/appointments');

    const statuses = items.map(({ status }) => status).sort();
    expect(statuses).toEqual(['cancelled', 'completed', 'completed', 'pending']);
  });

  it('keeps a pending appointment with its professional, who now sees the guardian', async () => {
    const { signIn } = await startUpgradedServer(MINOR_APPOINTMENTS_SQL);

    const visit = await readBody(
      signIn(release.tokens.professional),
      `/me/listing/visits/${PENDING_APPOINTMENT_ID}`,
    );

    expect(visit).toMatchObject({
      status: 'pending',
      patientPhone: GUARDIAN_PHONE,
      isPhoneVerified: true,
      minor: { age: 14, guardianName: 'Marta Exemplo' },
    });
  });

  it('is linked when the guardian signs up', async () => {
    const { server, signIn } = await startUpgradedServer('');
    const { body } = await server.http.post('/auth/signup').send({
      phone: GUARDIAN_PHONE,
      password: release.password,
      birthDate: '1985-01-01',
      consentAccepted: true,
      disclaimerAccepted: true,
    });
    const code = server.smsSender.getLastCode(GUARDIAN_PHONE);

    const session = await server.http.post('/auth/verify').send({ ...body, code });

    expect(await listMinorIds(signIn(session.body.token))).toEqual([MINOR_ID]);
  });

  it('is offered to a guardian who already had an account', async () => {
    const { signIn } = await startUpgradedServer(`update guardians set phone = '+5581990000101'`);
    const guardian = signIn(release.tokens.patient);

    await guardian.http
      .post(`/family/invitations/${MINOR_ID}/answer`)
      .send({ isAccepted: true })
      .expect(204);

    expect(await listMinorIds(guardian)).toEqual([MINOR_ID]);
  });

  it("does not treat an acknowledged guardian's phone as verified", async () => {
    const { signIn } = await startUpgradedServer(`
      update guardians set phone = '+5581990000101', mode = 'acknowledgement';
      update users set birth_date = '2010-01-01' where id = '${MINOR_ID}'`);

    expect((await readBody(signIn(release.tokens.minor), '/me')).status).toBe('active');
    expect((await readBody(signIn(release.tokens.patient), '/me')).hasFamily).toBe(false);
  });
});
