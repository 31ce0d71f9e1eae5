import { beforeEach, describe, expect, it } from 'vitest';
import { createAnalysis } from './support/analyses.js';
import { createProduct } from './support/products.js';
import {
  findStep,
  findUpcomingStep,
  getCategories,
  getRoutine,
  addStep,
  startWithRoutine,
  swapProduct,
} from './support/routines.js';
import { setCurrentTime } from './support/test-server.js';

const setDate = (date: string) => setCurrentTime(`${date}T15:00:00Z`);

const listStartDates = ({ upcomingSteps }) =>
  upcomingSteps.map(({ category, startDate }) => `${category} ${startDate}`);

/** An essential routine whose acid starts on 18 January and whose vitamin C on 1 February. */
async function startWithTwoActives() {
  const context = await startWithRoutine({ pace: 'essential' });
  const serum = createProduct(context.server, { ingredients: ['Aqua', 'Ascorbic Acid'] });
  await context.user.http
    .patch('/me/profile')
    .send({ goals: ['acne', 'spots'] })
    .expect(200);
  return { ...context, serum };
}

beforeEach(() => setDate('2027-01-04'));

describe('the essential pace', () => {
  it('starts with three steps in each period', async () => {
    const { routine } = await startWithRoutine({ pace: 'essential' });

    expect(getCategories(routine, 'am')).toEqual(['cleanser', 'moisturizer', 'sunscreen']);
    expect(getCategories(routine, 'pm')).toEqual(['cleanser', 'toner', 'moisturizer']);
  });

  it('dates the actives two weeks apart, in the order of the goals', async () => {
    const { user } = await startWithTwoActives();

    expect(listStartDates(await getRoutine(user))).toEqual([
      'treatment 2027-01-18',
      'serum 2027-02-01',
    ]);
  });

  it('leaves an upcoming product out of the total', async () => {
    const { routine } = await startWithRoutine({ pace: 'essential' });

    expect(routine).toMatchObject({ productCount: 4, totalCents: 20_000 });
  });

  it('adds an active on its date with no write, at the announced position', async () => {
    const { user, routine } = await startWithRoutine({ pace: 'essential' });

    setDate('2027-01-18');

    const laterRoutine = await getRoutine(user);
    expect(getCategories(laterRoutine, 'pm')).toEqual([
      'cleanser',
      'toner',
      'treatment',
      'moisturizer',
    ]);
    expect(findStep(laterRoutine, 'pm', 'treatment')?.order).toBe(routine.upcomingSteps[0].order);
  });

  it('counts an active as due only after its date', async () => {
    const { user } = await startWithRoutine({ pace: 'essential' });

    const { body } = await user.http.get('/steplogs/due-steps?from=2027-01-05&to=2027-01-22');

    const dueDays = body.days.filter(({ steps }) =>
      steps.some(({ category }) => category === 'treatment'),
    );
    expect(dueDays.map(({ date }) => date)).toEqual(['2027-01-20', '2027-01-22']);
  });

  it('keeps the dates when a later analysis starts a version', async () => {
    const { server, user } = await startWithTwoActives();
    setDate('2027-01-10');

    createAnalysis(server, user, { severities: { acne: 50 } });

    expect(listStartDates(await getRoutine(user))).toEqual([
      'treatment 2027-01-18',
      'serum 2027-02-01',
    ]);
  });

  it('keeps the date of an upcoming step whose product is swapped', async () => {
    const { server, user } = await startWithTwoActives();
    const azelaicGel = createProduct(server, {
      category: 'treatment',
      ingredients: ['Azelaic Acid'],
    });

    const { body } = await swapProduct(user, 'pm', azelaicGel);

    expect(findUpcomingStep(body, 'pm', 'treatment')).toMatchObject({
      productId: azelaicGel.id,
      startDate: '2027-01-18',
    });
  });

  it('starts the next active two weeks after one that the user starts early', async () => {
    const { user } = await startWithTwoActives();
    setDate('2027-01-11');

    const { body } = await user.http.post('/routine/am/steps/serum/start');

    expect(findStep(body, 'am', 'serum')?.startDate).toBe('2027-01-11');
    expect(listStartDates(body)).toEqual(['treatment 2027-01-25']);
  });

  it('reorders a period without naming its upcoming step', async () => {
    const { user } = await startWithRoutine({ pace: 'essential' });
    const categories = ['toner', 'cleanser', 'moisturizer'];

    const { body } = await user.http.put('/routine/pm/order').send({ categories });

    expect(getCategories(body, 'pm')).toEqual(categories);
  });
});

describe('PUT /routine/pace', () => {
  it('starts every active at once for complete', async () => {
    const { user } = await startWithTwoActives();

    const { body } = await user.http.put('/routine/pace').send({ pace: 'complete' });

    expect(body.upcomingSteps).toEqual([]);
  });

  it('stops the actives and restarts the plan for essential', async () => {
    const { user } = await startWithRoutine();
    setDate('2027-01-06');

    await user.http.put('/routine/pace').send({ pace: 'essential' }).expect(200);

    const routine = await getRoutine(user);
    expect(listStartDates(routine)).toEqual(['treatment 2027-01-20']);
    expect(routine.plan.startDate).toBe('2027-01-06');
  });

  it('changes nothing when it is repeated on a later day', async () => {
    const { user, routine } = await startWithRoutine({ pace: 'essential' });
    setDate('2027-01-06');

    const { body } = await user.http.put('/routine/pace').send({ pace: 'essential' });

    expect(body).toMatchObject({ plan: routine.plan, upcomingSteps: routine.upcomingSteps });
  });
});

describe('the eight-week plan', () => {
  it.each([
    ['the first weeks', '2027-01-20', '2027-01-04', '2027-02-01'],
    ['the fourth week', '2027-01-27', '2027-01-04', '2027-03-01'],
    ['the eighth week', '2027-02-24', '2027-02-24', '2027-03-24'],
  ])(
    'dates the next analysis after one in %s',
    async (_name, date, startDate, nextAnalysisDate) => {
      const { server, user } = await startWithRoutine();
      setDate(date);

      createAnalysis(server, user, {
        severities: { acne: 30 },
        createdAt: new Date().toISOString(),
      });

      expect((await getRoutine(user)).plan).toEqual({ startDate, nextAnalysisDate });
    },
  );

  it('lists when each current and past product started', async () => {
    const { server, user } = await startWithRoutine();
    const azelaicGel = createProduct(server, {
      name: 'Azelaic gel',
      category: 'treatment',
      ingredients: ['Azelaic Acid'],
    });
    setDate('2027-01-20');

    const { body } = await swapProduct(user, 'pm', azelaicGel);

    expect(body.productStarts.filter(({ category }) => category === 'treatment')).toMatchObject([
      { date: '2027-01-04', name: 'Salicylic gel' },
      { date: '2027-01-20', name: 'Azelaic gel' },
    ]);
  });
});

describe('pausing a product that stung', () => {
  const pauseProduct = (user, { id }) =>
    user.http.post('/routine/paused-products').send({ productId: id });

  const listGentlerProducts = async (user, { id }) =>
    (await user.http.get(`/routine/paused-products/${id}/gentler-products`).expect(200)).body
      .products;

  it('removes an active and keeps three night steps', async () => {
    const { user, products } = await startWithRoutine();

    const { body } = await pauseProduct(user, products.treatment);

    expect(getCategories(body, 'pm')).toEqual(['cleanser', 'toner', 'moisturizer']);
    expect(body.pausedProducts).toMatchObject([{ id: products.treatment.id, isReplaced: false }]);
  });

  it('leaves a basic step empty in both periods, also on later reads', async () => {
    const { server, user, products } = await startWithRoutine();
    createProduct(server, { category: 'cleanser' });

    await pauseProduct(user, products.cleanser).expect(200);

    const pausedStep = { product: null, reasons: [{ code: 'paused' }] };
    const { steps } = await getRoutine(user);
    expect(steps.filter(({ category }) => category === 'cleanser')).toMatchObject([
      pausedStep,
      pausedStep,
    ]);
  });

  it('offers a product for the same concern with no acid and no fragrance, a week later', async () => {
    const { server, user, products } = await startWithRoutine();
    createProduct(server, { category: 'treatment', ingredients: ['Salicylic Acid', 'Panthenol'] });
    createProduct(server, { category: 'treatment', ingredients: ['Azelaic Acid', 'Parfum'] });
    const gentler = createProduct(server, { category: 'treatment', ingredients: ['Azelaic Acid'] });

    await pauseProduct(user, products.treatment).expect(200);

    expect(await listGentlerProducts(user, products.treatment)).toMatchObject([
      { product: { id: gentler.id }, placement: { periods: ['pm'], startDate: '2027-01-11' } },
    ]);
  });

  it('offers a mineral sunscreen first, for the same day', async () => {
    const { server, user, products } = await startWithRoutine();
    createProduct(server, { category: 'sunscreen', ingredients: ['Panthenol'], priceCents: 1000 });
    const mineral = createProduct(server, { category: 'sunscreen', ingredients: ['Zinc Oxide'] });

    await pauseProduct(user, products.sunscreen).expect(200);

    const [first] = await listGentlerProducts(user, products.sunscreen);
    expect(first).toMatchObject({ product: { id: mineral.id }, placement: { startDate: null } });
  });

  it('keeps its active out of a later version', async () => {
    const { server, user, products } = await startWithRoutine();
    createProduct(server, { category: 'serum', ingredients: ['Salicylic Acid'] });
    await pauseProduct(user, products.treatment).expect(200);

    createAnalysis(server, user, { severities: { acne: 60 } });

    expect(getCategories(await getRoutine(user), 'pm')).toEqual([
      'cleanser',
      'toner',
      'moisturizer',
    ]);
  });

  it('delays the next active of the essential pace by a week', async () => {
    const { user, products } = await startWithRoutine({ pace: 'essential' });
    setDate('2027-01-16');

    const { body } = await pauseProduct(user, products.moisturizer);

    expect(listStartDates(body)).toEqual(['treatment 2027-01-23']);
  });

  it('ends when the user places the product again', async () => {
    const { user, products, routine } = await startWithRoutine();
    await pauseProduct(user, products.treatment).expect(200);

    const { body } = await addStep(user, products.treatment, 'pm');

    expect(getCategories(body, 'pm')).toEqual(getCategories(routine, 'pm'));
    expect(body.pausedProducts).toEqual([]);
  });

  it('changes nothing when it is repeated', async () => {
    const { user, products } = await startWithRoutine();
    const { body: first } = await pauseProduct(user, products.treatment);

    const { body: second } = await pauseProduct(user, products.treatment);

    expect(second).toMatchObject({ steps: first.steps, pausedProducts: first.pausedProducts });
  });
});

describe('removing a step', () => {
  it.each(['am/steps/sunscreen', 'pm/steps/cleanser', 'pm/steps/toner'])(
    'rejects the required %s',
    async (path) => {
      const { user } = await startWithRoutine({ pace: 'essential' });

      const { body } = await user.http.delete(`/routine/${path}`);

      expect(body).toMatchObject({ statusCode: 422, errorCode: 'step_required' });
    },
  );

  it("replaces the night's only active with a gentle step", async () => {
    const { user } = await startWithRoutine();

    const { body } = await user.http.delete('/routine/pm/steps/treatment');

    expect(getCategories(body, 'pm')).toEqual(['cleanser', 'toner', 'moisturizer']);
  });

  it('lasts through a new version', async () => {
    const { server, user } = await startWithRoutine();
    createProduct(server, { category: 'serum', ingredients: ['Azelaic Acid'] });
    await user.http.delete('/routine/pm/steps/treatment').expect(200);

    createAnalysis(server, user, { severities: { acne: 60 } });

    expect((await getRoutine(user)).steps.filter(({ active }) => active)).toEqual([]);
  });

  it('is undone by restoring the step', async () => {
    const { user, routine } = await startWithRoutine();
    await user.http.delete('/routine/pm/steps/treatment').expect(200);

    const { body } = await user.http.post('/routine/pm/steps/treatment/restore');

    expect(body.steps.map(({ productId }) => productId)).toEqual(
      routine.steps.map(({ productId }) => productId),
    );
    expect(body.removedSteps).toEqual([]);
  });
});
