import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { insertSampleCatalog } from '../dev/sample-catalog/insert-sample-catalog.js';
import { routines, routineSteps } from '../src/routines/routines.tables.js';
import { stepLogs } from '../src/routines/step-logs.tables.js';
import { stepSchedules } from '../src/routines/step-schedules.tables.js';
import { createAnalysis } from './support/analyses.js';
import { changeProduct, createProduct, setProductPrice } from './support/products.js';
import {
  findStep,
  getCategories,
  getRoutine,
  startWithRoutine,
  swapProduct,
} from './support/routines.js';
import { startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

describe('POST /routine/build', () => {
  it('keeps every product of a low budget at R$ 80 or less', async () => {
    const server = await startTestServer();
    insertSampleCatalog(server.database);
    const user = createUser(server, { profile: { budget: 'low' } });
    createAnalysis(server, user);

    await user.http.post('/routine/build').expect(200);

    const routine = await getRoutine(user);
    expect(getCategories(routine, 'am')).toContain('sunscreen');
    for (const step of routine.steps)
      expect(step.product?.lowestPriceCents).toBeLessThanOrEqual(8000);
  });

  it('starts at version 1 with no update', async () => {
    const { routine, analysis } = await startWithRoutine();

    expect(routine).toMatchObject({
      version: 1,
      hasUnseenUpdate: false,
      basedOnAnalysisId: analysis.id,
    });
  });

  it('returns the concern and the active as the reason for an acid', async () => {
    const { routine } = await startWithRoutine();

    const step = findStep(routine, 'pm', 'treatment');

    expect(step?.reasons[0]).toEqual({
      code: 'concern',
      concern: 'acne',
      active: 'salicylic_acid',
    });
  });

  it('schedules an acid on three nights', async () => {
    const { routine } = await startWithRoutine();

    const step = findStep(routine, 'pm', 'treatment');

    expect(step).toMatchObject({ strongActive: 'exfoliating_acid', weekdays: [1, 3, 5] });
  });

  it('counts a product of both periods once in the total', async () => {
    const { routine } = await startWithRoutine();

    expect(routine.steps).toHaveLength(6);
    expect(routine).toMatchObject({ productCount: 4, totalCents: 20_000 });
  });

  it("follows the user's correction of the skin type", async () => {
    const server = await startTestServer();
    createProduct(server, { category: 'sunscreen', skinTypes: ['oily'] });
    const forDrySkin = createProduct(server, { category: 'sunscreen', skinTypes: ['dry'] });
    const user = createUser(server, { profile: { skinTypeOverride: 'dry' } });
    createAnalysis(server, user, { skinType: 'oily' });

    const response = await user.http.post('/routine/build');

    expect(findStep(response.body, 'am', 'sunscreen')?.productId).toBe(forDrySkin.id);
  });

  it('returns a reason for each empty step of an empty catalogue', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    createAnalysis(server, user);

    const response = await user.http.post('/routine/build').expect(200);

    const emptyStep = expect.objectContaining({
      product: null,
      reasons: [{ code: 'none_in_catalog' }],
    });
    expect(response.body.steps).toEqual(Array(6).fill(emptyStep));
  });

  it('changes nothing when it is repeated', async () => {
    const { user, routine } = await startWithRoutine();

    expect((await user.http.post('/routine/build')).body).toEqual(routine);
  });

  it('requires an analysis', async () => {
    const user = createUser(await startTestServer());

    const response = await user.http.post('/routine/build');

    expect(response.body).toMatchObject({ statusCode: 409, errorCode: 'analysis_required' });
  });
});

describe('GET /routine', () => {
  it("does not return another user's routine, and does not build one", async () => {
    const { server } = await startWithRoutine();
    const otherUser = createUser(server);
    createAnalysis(server, otherUser);

    const response = await otherUser.http.get('/routine');

    expect(response.body).toMatchObject({ statusCode: 404, errorCode: 'routine_not_found' });
  });
});

describe('the cheaper alternative', () => {
  /** The search for an alternative runs on the user's first write after a catalogue change. */
  async function startWithCheaperCleanser(columns = {}) {
    const { server, user } = await startWithRoutine();
    createProduct(server, { category: 'treatment', priceCents: 1000 });
    const cleanser = createProduct(server, { category: 'cleanser', priceCents: 3000, ...columns });
    await user.http.post('/steplogs').send({ items: [] }).expect(204);
    return { server, user, cleanser };
  }

  it('is a product that matches the same concerns', async () => {
    const { user, cleanser } = await startWithCheaperCleanser();

    const { cheaperAlternative } = await getRoutine(user);

    expect(cheaperAlternative).toMatchObject({ product: { id: cleanser.id }, savingCents: 2000 });
  });

  it('is not a smaller package that costs more a month', async () => {
    const { user } = await startWithCheaperCleanser({ size: '30 ml' });

    expect((await getRoutine(user)).cheaperAlternative).toBeNull();
  });

  it('follows its new price on the next read', async () => {
    const { server, user, cleanser } = await startWithCheaperCleanser();

    setProductPrice(server, cleanser.id, 3500);

    expect((await getRoutine(user)).cheaperAlternative).toMatchObject({ savingCents: 1500 });
  });

  it('is withdrawn when its price rises to the current one', async () => {
    const { server, user, cleanser } = await startWithCheaperCleanser();

    setProductPrice(server, cleanser.id, 5000);

    expect((await getRoutine(user)).cheaperAlternative).toBeNull();
  });

  it('is withdrawn when it is retired', async () => {
    const { server, user, cleanser } = await startWithCheaperCleanser();

    changeProduct(server, cleanser.id, { retiredAt: new Date().toISOString() });

    expect((await getRoutine(user)).cheaperAlternative).toBeNull();
  });

  it('is withdrawn when a new sensitivity excludes it', async () => {
    const { user } = await startWithCheaperCleanser({ ingredients: ['Methylparaben'] });

    await user.http
      .patch('/me/profile')
      .send({ sensitivities: ['parabens'] })
      .expect(200);

    expect((await getRoutine(user)).cheaperAlternative).toBeNull();
  });
});

describe('swapping a product', () => {
  it('lists only eligible alternatives, with their price differences', async () => {
    const { server, user } = await startWithRoutine();
    const eligible = createProduct(server, { category: 'sunscreen', priceCents: 6550 });
    createProduct(server, { category: 'sunscreen', priceCents: 20_001 });

    const response = await user.http.get('/routine/am/steps/sunscreen/alternatives');

    expect(response.body.items).toMatchObject([
      { product: { id: eligible.id }, priceDifferenceCents: 1550 },
    ]);
  });

  it('pages through every eligible product by price', async () => {
    const { server, user } = await startWithRoutine();
    const prices = Array.from({ length: 30 }, (_, index) => 1000 + 100 * Math.floor(index / 2));
    for (const priceCents of prices) createProduct(server, { category: 'cleanser', priceCents });
    const path = '/routine/am/steps/cleanser/alternatives';

    const { body: first } = await user.http.get(path).query({ sort: 'price_asc', limit: 25 });
    const { body: second } = await user.http
      .get(path)
      .query({ sort: 'price_asc', cursor: first.nextCursor });

    const items = [...first.items, ...second.items];
    expect(items.map(({ product }) => product.lowestPriceCents)).toEqual(prices);
    expect(second).toMatchObject({ nextCursor: null, totalCount: 30 });
  });

  it('searches the alternatives', async () => {
    const { server, user } = await startWithRoutine();
    createProduct(server, { name: 'Espuma Suave', category: 'cleanser' });
    const match = createProduct(server, { name: 'Gel Vitamina C', category: 'cleanser' });

    const { body } = await user.http.get(
      '/routine/am/steps/cleanser/alternatives?query=vitamina c',
    );

    expect(body.items).toMatchObject([{ product: { id: match.id } }]);
  });

  it('returns the nights on which an alternative is due', async () => {
    const { server, user } = await startWithRoutine();
    createProduct(server, { category: 'treatment', ingredients: ['Azelaic Acid', 'Retinol'] });

    const { body } = await user.http.get('/routine/pm/steps/treatment/alternatives');

    expect(body.items).toMatchObject([{ weekdays: [1, 4] }]);
  });

  it('replaces a shared product in both periods', async () => {
    const { server, user } = await startWithRoutine();
    const cleanser = createProduct(server, { category: 'cleanser' });

    await swapProduct(user, 'am', cleanser).expect(200);

    const routine = await getRoutine(user);
    expect(findStep(routine, 'am', 'cleanser')?.productId).toBe(cleanser.id);
    expect(findStep(routine, 'pm', 'cleanser')?.productId).toBe(cleanser.id);
  });

  it('creates no update', async () => {
    const { server, user } = await startWithRoutine();
    const cleanser = createProduct(server, { category: 'cleanser' });

    await swapProduct(user, 'am', cleanser).expect(200);

    const routine = await getRoutine(user);
    expect(routine.hasUnseenUpdate).toBe(false);
  });

  it('keeps the night product when the new product is for the morning only', async () => {
    const { server, user, products } = await startWithRoutine();
    const withSpf = createProduct(server, { category: 'moisturizer', spf: 30 });

    const response = await swapProduct(user, 'am', withSpf).expect(200);

    expect(findStep(response.body, 'pm', 'moisturizer')?.productId).toBe(products.moisturizer.id);
  });

  it.each<[string, Parameters<typeof createProduct>[1]]>([
    ['another skin type', { skinTypes: ['dry'] }],
    ['another tone', { maxTone: 3 }],
    ['a price over the budget', { priceCents: 20_001 }],
    ['no offer', { priceCents: null }],
    ['a retirement date', { retiredAt: '2026-01-01T00:00:00.000Z' }],
    ['a retinoid for every day', { ingredients: ['Retinol'] }],
    ['another category', { category: 'serum' }],
  ])('rejects a product with %s', async (_name, columns) => {
    const { server, user, routine } = await startWithRoutine();
    const { id } = createProduct(server, { category: 'moisturizer', ...columns });

    const response = await swapProduct(user, 'pm', { id, category: 'moisturizer' });

    expect(response.body).toMatchObject({ statusCode: 422, errorCode: 'product_not_eligible' });
    expect(await getRoutine(user)).toEqual(routine);
  });

  it('rejects an ingredient that the user is sensitive to', async () => {
    const { server, user } = await startWithRoutine();
    const profile = { budget: 'mid', city: 'Recife, PE', sensitivities: ['fragrance'] };
    await user.http.put('/me/profile').send(profile).expect(200);
    const scented = createProduct(server, { category: 'cleanser', ingredients: ['Parfum'] });

    const response = await swapProduct(user, 'am', scented);

    expect(response.body.errorCode).toBe('product_not_eligible');
  });

  it('rejects an unknown product', async () => {
    const { user } = await startWithRoutine();

    const response = await swapProduct(user, 'am', { id: randomUUID(), category: 'cleanser' });

    expect(response.body.errorCode).toBe('product_not_eligible');
  });

  it('rejects a step that the routine does not have', async () => {
    const { user, products } = await startWithRoutine();

    const response = await swapProduct(user, 'pm', products.sunscreen);

    expect(response.body).toMatchObject({ statusCode: 404, errorCode: 'step_not_found' });
  });
});

describe('PUT /routine/:period/order', () => {
  it('saves the order of the period', async () => {
    const { user } = await startWithRoutine();
    const categories = ['moisturizer', 'cleanser', 'sunscreen'];

    await user.http.put('/routine/am/order').send({ categories }).expect(200);

    const reordered = await getRoutine(user);
    expect(getCategories(reordered, 'am')).toEqual(categories);
    expect(findStep(reordered, 'am', 'cleanser')?.order).toBe(2);
  });

  it("keeps the other period's order", async () => {
    const { user, routine } = await startWithRoutine();
    const categories = ['moisturizer', 'cleanser', 'sunscreen'];

    await user.http.put('/routine/am/order').send({ categories }).expect(200);

    const reordered = await getRoutine(user);
    expect(getCategories(reordered, 'pm')).toEqual(getCategories(routine, 'pm'));
  });

  it.each([
    [['sunscreen', 'cleanser', 'moisturizer'], 'sunscreen_not_last'],
    [['cleanser', 'sunscreen'], 'routine_changed'],
    [['cleanser', 'cleanser', 'sunscreen'], 'routine_changed'],
  ])('rejects %j with %s', async (categories, errorCode) => {
    const { user } = await startWithRoutine();

    const response = await user.http.put('/routine/am/order').send({ categories });

    expect(response.body.errorCode).toBe(errorCode);
  });
});

describe('data rights', () => {
  const stepLog = {
    date: '2026-05-04',
    period: 'am',
    category: 'cleanser',
    done: true,
    loggedAt: '2026-05-04T10:00:00Z',
  };

  it('exports the routine', async () => {
    const { user } = await startWithRoutine();

    const { body } = await user.http.get('/me/export').expect(200);

    expect(body.routine.steps[0]).toMatchObject({ productName: 'Cleanser' });
  });

  it('exports the step logs', async () => {
    const { user } = await startWithRoutine();
    await user.http.post('/steplogs').send({ items: [stepLog] });

    const { body } = await user.http.get('/me/export').expect(200);

    expect(body.stepLogs).toMatchObject([{ date: '2026-05-04', done: true }]);
  });

  it('deletes every routine table row with the account', async () => {
    const { server, user } = await startWithRoutine();
    await user.http.post('/steplogs').send({ items: [stepLog] });

    await user.http.delete('/me').expect(204);

    for (const table of [routines, routineSteps, stepSchedules, stepLogs]) {
      expect(server.database.orm.select().from(table).all()).toEqual([]);
    }
  });
});
