import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, it } from 'vitest';
import { Database } from '../src/database/database.js';
import { signUpWithCode } from './support/clinic-codes.js';
import { startServerOnFile } from './support/database-file.js';
import { createTemporaryDirectory } from './support/temporary-directory.js';
import { sendQueuedMessages, setCurrentTime } from './support/test-server.js';

// Neither file may change: a failure here means that an upgrade would lose data.
const dump = readFileSync('test/released-databases/b02e952.sql', 'utf8');
// The time and the credentials of the dump, then the stored values in the release's own responses.
const [release, ...responses] = readFileSync('test/released-databases/b02e952.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

/** `extraSql` runs on the released schema, before the upgrade. */
async function startUpgradedServer(extraSql = '') {
  const path = join(createTemporaryDirectory(), 'vico.sqlite');
  new Sqlite(path).exec(dump).exec(extraSql).close();
  setCurrentTime(release.time);
  return startServerOnFile(path);
}

/** The export's lists have no defined order. */
function sortListsById(body: object) {
  return JSON.parse(JSON.stringify(body), (_key, value) =>
    Array.isArray(value) && value[0]?.id ? value.sort((a, b) => a.id.localeCompare(b.id)) : value,
  );
}

function listSchemaObjects({ connection }: Database) {
  return connection.prepare('select type, name, sql from sqlite_schema order by name').all();
}

describe('a database that b02e952 wrote', () => {
  it.each(responses)(
    'returns what the release returned for $path of $account',
    async ({ account, path, body }) => {
      const server = await startUpgradedServer();

      const response = await server.http
        .get(path)
        .auth(release.tokens[account], { type: 'bearer' });

      expect(sortListsById(response.body)).toMatchObject(sortListsById(body));
    },
  );

  it('keeps every row', async () => {
    const { database } = await startUpgradedServer();
    const releasedConnection = new Sqlite(':memory:').exec(dump);
    const tableNames = releasedConnection
      .prepare("select name from sqlite_schema where type = 'table'")
      .pluck()
      .all();

    for (const name of tableNames) {
      const countRows = (connection) =>
        connection.prepare(`select count(*) from ${name}`).pluck().get();
      expect(countRows(releasedConnection), name).toBeGreaterThan(0);
      expect(countRows(database.connection), name).toBeGreaterThanOrEqual(
        countRows(releasedConnection),
      );
    }
  });

  it('gets the schema of a new database', async () => {
    const { database } = await startUpgradedServer();

    expect(listSchemaObjects(database)).toEqual(listSchemaObjects(new Database(':memory:')));
  });

  it('violates no foreign key', async () => {
    const { database } = await startUpgradedServer();

    expect(database.connection.pragma('foreign_key_check')).toEqual([]);
  });

  it.each([
    ['patient', { skinTypeSource: 'photo', tone: 4, toneSource: 'answers' }],
    ['clinicPatient', { skinType: 'dry', skinTypeSource: 'clinic', tone: 2, toneSource: 'clinic' }],
  ])('gives %s the skin %j, and asks the questions', async (account, skin) => {
    const server = await startUpgradedServer();

    const response = await server.http.get('/me').auth(release.tokens[account], { type: 'bearer' });

    expect(response.body).toMatchObject({ skin, areSkinQuestionsDue: true });
  });

  it('keeps a correction that overrode a clinic analysis', async () => {
    const server = await startUpgradedServer(`
      update analyses set created_at = '2020-01-01T12:00:00.000Z' where source = 'clinic';
      insert into profiles (user_id, budget, climate, sensitivities, skin_type_override)
      select user_id, 'mid', 'dry', '[]', 'oily' from analyses where source = 'clinic'`);

    const response = await server.http
      .get('/me')
      .auth(release.tokens.clinicPatient, { type: 'bearer' });

    expect(response.body.skin).toMatchObject({ skinType: 'oily', skinTypeSource: 'answers' });
  });

  it('gives an analysis the range of its model, and accepts no further photo', async () => {
    const server = await startUpgradedServer();

    const response = await server.http
      .get('/analysis')
      .auth(release.tokens.patient, { type: 'bearer' });

    expect(response.body.items[0]).toMatchObject({
      severities: { acne: 66 },
      ranges: { acne: { low: 59, high: 73 } },
      refinableUntil: null,
    });
  });

  it('accepts a photo under a stored consent', async () => {
    const server = await startUpgradedServer();

    const response = await server.http
      .post('/analysis')
      .auth(release.tokens.patient, { type: 'bearer' })
      .set('x-fake-skin-result', 'combination')
      .attach('photo', Buffer.from('photo'), 'photo.jpg');

    expect(response.body).toMatchObject({ tone: 4, toneSource: 'answers' });
  });

  it('accepts a stored password', async () => {
    const server = await startUpgradedServer();

    const credentials = { phone: '+5581990000101', password: release.password };
    const response = await server.http.post('/auth/login').send(credentials);

    expect(response.status).toBe(200);
  });

  it('completes a sign-up that awaits its SMS code', async () => {
    const server = await startUpgradedServer();

    const response = await server.http.post('/auth/verify').send(release.pendingSignUp);

    expect(response.body.user).toMatchObject({ phone: '+5531990000108', birthDate: '2000-05-05' });
  });

  it('accepts an unused clinic code', async () => {
    const server = await startUpgradedServer();

    const response = await signUpWithCode(server, release.clinicCode);

    expect(response.body.user).toMatchObject({ phone: '+5521990000107' });
  });

  it('sends a queued SMS', async () => {
    const server = await startUpgradedServer();

    expect(await sendQueuedMessages(server)).toContainEqual({
      to: '+5581990000101',
      text: expect.stringContaining('sua consulta foi cancelada'),
    });
  });
});
