import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, it } from 'vitest';
import { countRows, GUARDIAN } from './support/auth.js';
import { type Family, readBody, runJob, setControls, startFamily } from './support/family.js';
import { listReadUrls, listWriteRequests } from './support/openapi-requests.js';
import { setCurrentTime } from './support/test-server.js';
import { createUser, type TestUser } from './support/users.js';

/** 15:00 in São Paulo. */
const NOW = '2027-03-01T18:00:00Z';

const UNLIMITED_ROUTES = [
  // Step logs.
  'GET /routine',
  'GET /steplogs',
  'GET /steplogs/due-steps',
  'POST /routine/updates/seen',
  'POST /steplogs',
  // The controls.
  'DELETE /supervision/link',
  'GET /guardian/code',
  'GET /supervision',
  'POST /guardian/change',
  'POST /guardian/change/confirm',
  'POST /guardian/confirm',
  'POST /supervision/invitation',
  'POST /supervision/seen-events',
  'POST /supervision/usage',
  'PUT /guardian',
  // The account and the data rights.
  'DELETE /analysis',
  'DELETE /analysis/{id}',
  'DELETE /me',
  'DELETE /me/analysis-consent',
  'GET /me',
  'GET /me/export',
  'PATCH /me/profile',
  'POST /auth/logout',
  'POST /me/phone',
  'POST /me/phone/confirm',
  'PUT /me/language',
  'PUT /me/password',
  'PUT /me/time-zone',
  // Existing appointments.
  'GET /appointments',
  'GET /appointments/{id}/calendar-file',
  'PATCH /appointments/{id}',
  'PATCH /appointments/{id}/details',
];

/** The `count` minutes before the current one. */
function listPastMinutes(count: number) {
  const currentMinute = Math.floor(Date.now() / 60_000);
  return Array.from({ length: count }, (_, index) => currentMinute - 1 - index);
}

function reportUsage(minor: TestUser, epochMinutes: number[]) {
  return minor.http.post('/supervision/usage').send({ epochMinutes }).expect(200);
}

/** A minor with a limit of 30 minutes who has used `usedCount` of them. */
async function startWithUsage(usedCount: number, options = {}, server = undefined) {
  setCurrentTime('2027-02-20T12:00:00Z');
  const family = await startFamily(options, server);
  setCurrentTime(NOW);
  await setControls(family, { dailyLimitMinutes: 30 }).expect(204);
  await reportUsage(family.minor, listPastMinutes(usedCount));
  return family;
}

async function isLimited({ minor }: Family) {
  return (await minor.http.get('/products')).body.errorCode === 'guardian_required';
}

async function listMinuteCounts({ guardian }: Family) {
  const [{ usage }] = (await readBody(guardian, '/family')).minors;
  return usage.map(({ minuteCount }) => minuteCount);
}

describe('the daily time limit', () => {
  it.each([
    [29, false],
    [30, true],
  ])('of 30 minutes rejects a request after %i: %s', async (usedCount, expected) => {
    expect(await isLimited(await startWithUsage(usedCount))).toBe(expected);
  });

  it('lasts to the end of the last minute', async () => {
    const family = await startWithUsage(29);
    await reportUsage(family.minor, [Date.now() / 60_000]);

    expect(await isLimited(family)).toBe(false);
  });

  it('leaves only the listed routes to a minor with a session', async () => {
    const { server } = await startWithUsage(0);
    const reads = listReadUrls(server).map((url) => ({ method: 'get', url, body: undefined }));
    const admittingRoutes = [];

    for (const { method, url, body } of [...reads, ...listWriteRequests(server)]) {
      const isPublic = (await server.http[method](url).send(body)).status !== 401;
      // Each request has its own minor, because some routes end the session.
      const { minor } = await startWithUsage(30, {}, server);
      const response = await minor.http[method](url).send(body);
      if (isPublic || response.body.message?.includes('daily limit')) continue;
      const path = url.split('?')[0].replace(/[\da-f-]{36}|undefined/, '{id}');
      admittingRoutes.push(`${method.toUpperCase()} ${path}`);
    }

    expect(admittingRoutes.sort()).toEqual(UNLIMITED_ROUTES.toSorted());
  });

  it('still saves a step log', async () => {
    const { minor } = await startWithUsage(30);
    const stepLog = { date: '2027-03-01', period: 'am', category: 'cleanser', done: true };

    await minor.http
      .post('/steplogs')
      .send({ items: [{ ...stepLog, loggedAt: NOW }] })
      .expect(204);

    expect((await readBody(minor, '/steplogs')).items).toMatchObject([stepLog]);
  });

  it('holds for a client that reports nothing', async () => {
    const family = await startWithUsage(0);

    for (let minute = 0; minute < 30; minute++) {
      expect(await isLimited(family)).toBe(false);
      setCurrentTime(addMinutes(new Date(), 1));
      if (minute % 7 === 0) runJob(family.server, 'saveRequestMinutes');
    }

    expect(await isLimited(family)).toBe(true);
  });

  it.each([45, null])('ends at once when the guardian sets %s', async (dailyLimitMinutes) => {
    const family = await startWithUsage(30);

    await setControls(family, { dailyLimitMinutes }).expect(204);

    expect(await isLimited(family)).toBe(false);
  });

  it.each([
    ['2027-03-02T03:59:00Z', true],
    ['2027-03-02T04:00:00Z', false],
  ])("at %s, around the minor's midnight in Manaus, applies: %s", async (now, expected) => {
    const family = await startWithUsage(30, { timeZone: 'America/Manaus' });

    setCurrentTime(now);

    expect(await isLimited(family)).toBe(expected);
  });

  it("spends tomorrow's minutes when the minor moves to tomorrow's time zone", async () => {
    const family = await startWithUsage(30);
    const setTimeZone = (timeZone) => family.minor.http.put('/me/time-zone').send({ timeZone });
    await setTimeZone('Asia/Tokyo').expect(200);
    setCurrentTime(addMinutes(new Date(), 30));
    await reportUsage(family.minor, listPastMinutes(30));
    await setTimeZone('America/Sao_Paulo').expect(200);

    setCurrentTime(addDays(new Date(), 1));

    expect(await isLimited(family)).toBe(true);
  });
});

describe('time in the app', () => {
  it('counts a minute once across reports and requests', async () => {
    const family = await startWithUsage(10);

    await family.minor.http.get('/products').expect(200);
    await reportUsage(family.minor, [...listPastMinutes(10), Date.now() / 60_000]);

    expect((await listMinuteCounts(family)).at(-1)).toBe(11);
  });

  it('adds offline minutes to their own days', async () => {
    const family = await startWithUsage(0);
    const twoDaysAgo = listPastMinutes(12).map((minute) => minute - 2 * 1440);

    await reportUsage(family.minor, twoDaysAgo);

    expect(await listMinuteCounts(family)).toEqual([0, 0, 0, 0, 12, 0, 0]);
  });

  it('ignores minutes in the future or beyond the kept days', async () => {
    const family = await startWithUsage(0);
    const [minute] = listPastMinutes(1);

    await reportUsage(family.minor, [minute + 5, minute - 8 * 1440, -1, Number.MAX_SAFE_INTEGER]);

    expect(countRows(family.server, 'usage_days')).toBe(0);
  });

  it('does not count step logs', async () => {
    const family = await startWithUsage(0);

    await readBody(family.minor, '/steplogs');

    expect((await listMinuteCounts(family)).at(-1)).toBe(0);
  });

  it('is not collected without a link', async () => {
    const { server, guardian } = await startFamily();
    const unlinkedMinor = createUser(server, { age: 17 });
    await unlinkedMinor.http.put('/guardian').send(GUARDIAN).expect(200);

    for (const user of [guardian, unlinkedMinor]) await reportUsage(user, listPastMinutes(3));

    expect(countRows(server, 'usage_days')).toBe(0);
  });

  it('is erased after a week', async () => {
    const { server } = await startWithUsage(10);
    setCurrentTime(addDays(new Date(), 8));

    runJob(server, 'purgeOldUsage');

    expect(countRows(server, 'usage_days')).toBe(0);
  });
});
