import { describe, expect, it } from 'vitest';
import { insertSampleCatalog } from '../dev/sample-catalog/insert-sample-catalog.js';
import { createAnalysis } from './support/analyses.js';
import { createProduct } from './support/products.js';
import {
  findStep,
  getCategories,
  getCoverage,
  getRoutine,
  addStep,
  startWithRoutine,
  swapProduct,
} from './support/routines.js';
import { startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

const VITAMIN_C = { name: 'Vitamin C serum', ingredients: ['Aqua', 'Ascorbic Acid'] };

describe('a goal', () => {
  it('gets a step although the photo does not show it', async () => {
    const { server, user } = await startWithRoutine();
    const serum = createProduct(server, VITAMIN_C);

    await user.http
      .patch('/me/profile')
      .send({ goals: ['spots'] })
      .expect(200);

    expect(findStep(await getRoutine(user), 'am', 'serum')?.productId).toBe(serum.id);
  });

  it('is listed first among the concerns', async () => {
    const { user } = await startWithRoutine();
    await user.http
      .patch('/me/profile')
      .send({ goals: ['spots'] })
      .expect(200);

    const { body } = await user.http.get('/routine/concerns');

    expect(body.concerns).toMatchObject([{ concern: 'spots', isGoal: true }, { concern: 'acne' }]);
  });
});

describe('a rejected concern', () => {
  it('loses its step', async () => {
    const { user } = await startWithRoutine();

    await user.http
      .patch('/me/profile')
      .send({ concernAnswers: { acne: false } })
      .expect(200);

    expect(getCategories(await getRoutine(user), 'pm')).toEqual([
      'cleanser',
      'toner',
      'moisturizer',
    ]);
  });

  it('still starts a version when it rises by 20', async () => {
    const { server, user } = await startWithRoutine();
    await user.http
      .patch('/me/profile')
      .send({ concernAnswers: { acne: false } })
      .expect(200);

    createAnalysis(server, user, { severities: { acne: 50 } });

    expect(await getRoutine(user)).toMatchObject({ version: 2, hasUnseenUpdate: true });
    expect((await getCoverage(user, 'acne')).gap.reason).toBe('rejected');
  });
});

describe('advice that names vitamin C', () => {
  it('leads to a routine with vitamin C', async () => {
    const server = await startTestServer();
    insertSampleCatalog(server.database);
    const user = createUser(server, { profile: { budget: 'low' } });
    const { id } = createAnalysis(server, user, {
      severities: { dehydration: 33, spots: 31, pores: 25 },
    });

    const { body: routine } = await user.http.post('/routine/build');

    const { body: analysis } = await user.http.get(`/analysis/${id}`);
    expect(analysis.concerns.find(({ key }) => key === 'spots').advice).toContain('Vitamina C');
    expect(routine.steps.map(({ active }) => active)).toContain('vitamin_c');
  });

  it('has the reason no_product when the catalogue has none', async () => {
    const { server, user } = await startWithRoutine();
    createProduct(server, { ingredients: ['Aqua', 'Niacinamide'] });

    createAnalysis(server, user, { severities: { acne: 30, spots: 50 } });

    expect(await getCoverage(user, 'spots')).toMatchObject({
      advisedActives: ['vitamin_c'],
      gap: { reason: 'no_product' },
    });
  });

  it('has the reason small_change for a concern that appeared below the threshold', async () => {
    const { server, user } = await startWithRoutine();
    createAnalysis(server, user, { severities: { acne: 30, spots: 15 } });
    createProduct(server, VITAMIN_C);

    createAnalysis(server, user, { severities: { acne: 30, spots: 22 } });

    expect(await getCoverage(user, 'spots')).toMatchObject({
      steps: [],
      gap: { reason: 'small_change' },
    });
  });

  it('has the reason minor under 18', async () => {
    const server = await startTestServer();
    createProduct(server, VITAMIN_C);
    const user = createUser(server, { age: 16, hasConfirmedGuardian: true });
    createAnalysis(server, user, { severities: { spots: 50 } });

    await user.http.post('/routine/build').expect(200);

    expect((await getCoverage(user, 'spots')).gap.reason).toBe('minor');
  });
});

describe('breakouts that rise from 46 to 66 with manual swaps in place', () => {
  async function startWithSwaps() {
    const { server, user, products } = await startWithRoutine();
    createAnalysis(server, user, { severities: { acne: 46, pores: 40 } });
    const ingredients = ['Aqua', 'Niacinamide'];
    await swapProduct(
      user,
      'pm',
      createProduct(server, { category: 'treatment', ingredients }),
    ).expect(200);
    return { server, user, products };
  }

  it('name the concern as having no step, with a product to add', async () => {
    const { server, user, products } = await startWithSwaps();

    createAnalysis(server, user, { severities: { acne: 66, pores: 40 } });

    expect(await getCoverage(user, 'acne')).toMatchObject({
      steps: [],
      gap: { reason: 'user_choice', suggestedProduct: { id: products.treatment.id } },
    });
  });

  it('get a step if a position is free, even beyond the count of the budget', async () => {
    const { server, user } = await startWithSwaps();
    const ingredients = ['Aqua', 'Niacinamide'];
    await addStep(user, createProduct(server, { category: 'serum', ingredients }), 'am').expect(
      200,
    );
    await addStep(user, createProduct(server, { category: 'treatment', ingredients }), 'am').expect(
      200,
    );
    const acneSerum = createProduct(server, { ingredients: ['Aqua', 'Azelaic Acid'] });

    createAnalysis(server, user, { severities: { acne: 66, pores: 40 } });

    expect(findStep(await getRoutine(user), 'pm', 'serum')?.productId).toBe(acneSerum.id);
  });
});
