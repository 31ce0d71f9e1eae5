import { beforeEach, describe, expect, it } from 'vitest';
import { createProduct } from './support/products.js';
import { startWithRoutine, swapProduct } from './support/routines.js';
import { setCurrentTime, startTestServer, type TestServer } from './support/test-server.js';
import { createUser, type TestUser } from './support/users.js';

async function listDays(user: TestUser, from: string, to: string) {
  return (await user.http.get('/steplogs/due-steps').query({ from, to }).expect(200)).body.days;
}

/** The dates of the range on which the night's `category` is due. */
async function listDueDates(user: TestUser, category: string, from: string, to: string) {
  return (await listDays(user, from, to)).flatMap(({ date, steps }) =>
    steps.filter((step) => step.period === 'pm' && step.category === category).map(() => date),
  );
}

/** Replaces the treatment, which is due on three nights, with one that is due every night. */
function swapToDailyTreatment(server: TestServer, user: TestUser) {
  const product = createProduct(server, { category: 'treatment', ingredients: ['Azelaic Acid'] });
  return swapProduct(user, 'pm', product).expect(200);
}

// A Sunday.
beforeEach(() => setCurrentTime('2026-05-03T12:00:00-03:00'));

describe('GET /steplogs/due-steps', () => {
  it('returns every date of the range, also without a routine', async () => {
    const user = createUser(await startTestServer());

    expect(await listDays(user, '2026-05-02', '2026-05-03')).toEqual([
      { date: '2026-05-02', steps: [] },
      { date: '2026-05-03', steps: [] },
    ]);
  });

  it('follows the current routine on future dates', async () => {
    const { user } = await startWithRoutine();

    expect(await listDueDates(user, 'treatment', '2026-05-04', '2026-05-10')).toEqual([
      '2026-05-04',
      '2026-05-06',
      '2026-05-08',
    ]);
  });

  it('keeps the past nights of a product that was swapped for a daily one', async () => {
    const { server, user } = await startWithRoutine();
    setCurrentTime('2026-05-07T12:00:00-03:00');

    await swapToDailyTreatment(server, user);

    expect(await listDueDates(user, 'treatment', '2026-05-04', '2026-05-09')).toEqual([
      '2026-05-04',
      '2026-05-06',
      '2026-05-08',
      '2026-05-09',
    ]);
  });

  it.each([
    ['America/Sao_Paulo', ['2026-05-04']],
    ['America/Rio_Branco', []],
  ])('applies the 04:00 cutoff in the time zone %s', async (timeZone, expectedDates) => {
    const { server, user } = await startWithRoutine();
    await user.http.put('/me/time-zone').send({ timeZone }).expect(200);
    // 05:00 on Tuesday in São Paulo. In Rio Branco it is 03:00, which is still Monday's night.
    setCurrentTime('2026-05-05T08:00:00Z');

    await swapToDailyTreatment(server, user);

    expect(await listDueDates(user, 'treatment', '2026-05-04', '2026-05-04')).toEqual(
      expectedDates,
    );
  });

  it('lists a step once after a move to a time zone with an earlier date', async () => {
    const { server, user, products } = await startWithRoutine();
    setCurrentTime('2026-05-05T08:00:00Z');
    await swapToDailyTreatment(server, user);
    await user.http.put('/me/time-zone').send({ timeZone: 'America/Rio_Branco' }).expect(200);

    await swapProduct(user, 'pm', products.treatment).expect(200);

    const stepLog = { date: '2026-05-04', period: 'pm', category: 'treatment', done: true };
    await user.http
      .post('/steplogs')
      .send({ items: [{ ...stepLog, loggedAt: new Date().toISOString() }] })
      .expect(204);
    expect(await listDueDates(user, 'treatment', '2026-05-04', '2026-05-04')).toEqual([
      '2026-05-04',
    ]);
  });

  it.each([
    ['2026-05-01', '2026-05-31', 200],
    ['2026-05-01', '2026-06-01', 400],
    ['2026-05-02', '2026-05-01', 400],
    ['2026-05-01', '2026-13-01', 400],
  ])('for the range from %s to %s returns %i', async (from, to, status) => {
    const user = createUser(await startTestServer());

    expect((await user.http.get('/steplogs/due-steps').query({ from, to })).status).toBe(status);
  });
});
