import { describe, expect, it } from 'vitest';
import { startWithRoutine } from './support/routines.js';
import { setCurrentTime, startTestServer } from './support/test-server.js';
import { createUser, type TestUser } from './support/users.js';

const STEP_LOG = {
  date: '2026-05-04',
  period: 'pm',
  category: 'cleanser',
  done: true,
  loggedAt: '2026-05-04T23:00:00.000Z',
};

function postStepLogs(user: TestUser, ...overrides: object[]) {
  return user.http
    .post('/steplogs')
    .send({ items: overrides.map((item) => ({ ...STEP_LOG, ...item })) });
}

async function listStepLogs(user: TestUser, query = {}) {
  return (await user.http.get('/steplogs').query(query).expect(200)).body;
}

describe('POST /steplogs', () => {
  it('keeps the date of a step log at 22:30 in São Paulo, which is the next day in UTC', async () => {
    const user = createUser(await startTestServer());

    await postStepLogs(user, { date: '2026-05-04', loggedAt: '2026-05-04T22:30:00-03:00' }).expect(
      204,
    );

    expect((await listStepLogs(user)).items).toMatchObject([
      { date: '2026-05-04', loggedAt: '2026-05-05T01:30:00.000Z' },
    ]);
  });

  it('stores a replayed step log once', async () => {
    const user = createUser(await startTestServer());

    await postStepLogs(user, {}).expect(204);
    await postStepLogs(user, {}).expect(204);

    expect((await listStepLogs(user)).items).toHaveLength(1);
  });

  it('keeps the latest loggedAt, whichever arrives last', async () => {
    const user = createUser(await startTestServer());

    await postStepLogs(user, { done: false, loggedAt: '2026-05-04T20:00:01-03:00' }).expect(204);
    await postStepLogs(user, { done: true, loggedAt: '2026-05-04T23:00:00Z' }).expect(204);

    expect((await listStepLogs(user)).items).toMatchObject([{ done: false }]);
  });

  it('keeps a step log on its category after a reorder', async () => {
    const { user } = await startWithRoutine();
    await postStepLogs(user, { category: 'cleanser' });

    const categories = ['treatment', 'cleanser', 'moisturizer'];
    await user.http.put('/routine/pm/order').send({ categories }).expect(200);

    expect((await listStepLogs(user)).items).toMatchObject([
      { category: 'cleanser', stepOrder: 1 },
    ]);
  });

  it.each([
    [{ date: '2026-02-30' }, 'invalid_request'],
    [{ loggedAt: '0000-01-01T00:00:00+05:00' }, 'invalid_request'],
    [{ date: '2020-01-01' }, 'step_log_too_old'],
    [{ date: '2999-01-01' }, 'step_log_in_future'],
    [{ loggedAt: '2999-01-01T00:00:00Z' }, 'step_log_in_future'],
  ])('rejects a batch that holds %j, and saves none of it', async (invalidItem, errorCode) => {
    const user = createUser(await startTestServer());

    const response = await postStepLogs(user, { period: 'am' }, invalidItem);

    expect(response.body.errorCode).toBe(errorCode);
    expect((await listStepLogs(user)).items).toEqual([]);
  });
});

describe('GET /steplogs', () => {
  it('pages through an inclusive date range', async () => {
    const user = createUser(await startTestServer());
    await postStepLogs(user, ...[1, 2, 3, 4, 5].map((day) => ({ date: `2026-05-0${day}` })));
    const query = { from: '2026-05-02', to: '2026-05-04', limit: 2 };

    const firstPage = await listStepLogs(user, query);
    const secondPage = await listStepLogs(user, { ...query, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ date: '2026-05-02' }, { date: '2026-05-03' }]);
    expect(secondPage).toMatchObject({ items: [{ date: '2026-05-04' }], nextCursor: null });
  });

  it("does not list another user's step logs", async () => {
    const server = await startTestServer();
    await postStepLogs(createUser(server), {}).expect(204);

    expect((await listStepLogs(createUser(server))).items).toEqual([]);
  });
});

describe('GET /steplogs/adherence', () => {
  it('counts the step logs against the steps due, without the rest night or an undone step', async () => {
    setCurrentTime('2026-05-04T15:00:00Z');
    const { user } = await startWithRoutine();
    setCurrentTime('2026-05-06T15:00:00Z');
    await postStepLogs(user, { date: '2026-05-05' }, { date: '2026-05-06', done: false });

    const response = await user.http.get('/steplogs/adherence');

    expect(response.body.days).toEqual([
      { date: '2026-05-05', dueStepCount: 5, doneStepCount: 1 },
      { date: '2026-05-06', dueStepCount: 6, doneStepCount: 0 },
    ]);
  });

  it('counts the night step logs of a routine built after midnight for the evening before', async () => {
    setCurrentTime('2026-05-06T00:30:00-03:00');
    const { user } = await startWithRoutine();
    await postStepLogs(user, { date: '2026-05-05', period: 'pm' });

    const response = await user.http.get('/steplogs/adherence');

    expect(response.body.days[0]).toEqual({
      date: '2026-05-05',
      dueStepCount: 1,
      doneStepCount: 1,
    });
  });
});
