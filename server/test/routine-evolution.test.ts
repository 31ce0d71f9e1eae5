import { describe, expect, it } from 'vitest';
import { createAnalysis } from './support/analyses.js';
import {
  changeProduct,
  createProduct,
  retireProduct,
  setProductPrice,
} from './support/products.js';
import {
  findStep,
  getCategories,
  getRoutine,
  startWithRoutine,
  swapProduct,
} from './support/routines.js';
import { startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

const PROFILE = { budget: 'mid', city: 'Recife, PE', sensitivities: [] };

describe('a new analysis, after one with acne at 30', () => {
  it.each([
    [45, 2],
    [44, 1],
    [16, 1],
    [15, 2],
    [null, 1],
  ])('with acne at %s results in version %i', async (acne, version) => {
    const { server, user } = await startWithRoutine();

    const analysis = createAnalysis(server, user, { severities: { acne } });

    expect(await getRoutine(user)).toMatchObject({
      version,
      hasUnseenUpdate: version === 2,
      basedOnAnalysisId: analysis.id,
    });
  });

  it('starts a version when it comes from a clinic', async () => {
    const { server, user } = await startWithRoutine();

    createAnalysis(server, user, { source: 'clinic', severities: { acne: 50 } });

    expect((await getRoutine(user)).version).toBe(2);
  });

  it('starts a version for a new skin type from a clinic', async () => {
    const { server, user } = await startWithRoutine();

    createAnalysis(server, user, { source: 'clinic', skinType: 'oily', severities: { acne: 30 } });

    expect((await getRoutine(user)).updates).toMatchObject([
      { version: 2, skinChanges: [{ kind: 'skin_type', from: 'combination', to: 'oily' }] },
    ]);
  });

  it('ignores a measured skin type that the user has corrected', async () => {
    const { server, user } = await startWithRoutine();
    await user.http
      .put('/me/profile')
      .send({ ...PROFILE, skinTypeOverride: 'normal' })
      .expect(200);

    createAnalysis(server, user, { skinType: 'oily', severities: { acne: 30 } });

    expect((await getRoutine(user)).version).toBe(1);
  });

  it.each([
    ['slow drift from the start of the version', [38, 46], 30],
    ['a change from the previous analysis', [22, 38], 22],
  ])('counts %s', async (_name, severities, from) => {
    const { server, user } = await startWithRoutine();

    for (const acne of severities) createAnalysis(server, user, { severities: { acne } });

    expect((await getRoutine(user)).updates).toMatchObject([
      { version: 2, skinChanges: [{ concern: 'acne', from, to: severities.at(-1) }] },
    ]);
  });

  it('keeps every product below the threshold, even when a better one exists', async () => {
    const { server, user, routine } = await startWithRoutine();
    createProduct(server, { category: 'moisturizer', texture: 'gel' });

    createAnalysis(server, user, { severities: { acne: 16 } });

    expect((await getRoutine(user)).steps).toEqual(routine.steps);
  });

  it('records each added and removed product with its reason', async () => {
    const { server, user } = await startWithRoutine();
    createProduct(server, { name: 'Hyaluronic serum', ingredients: ['Hyaluronic Acid'] });

    createAnalysis(server, user, { severities: { acne: 5, dehydration: 30 } });

    expect((await getRoutine(user)).updates[0]?.stepChanges).toMatchObject([
      { productName: 'Hyaluronic serum', reason: 'concern', concern: 'dehydration' },
      { previousProductName: 'Salicylic gel', productName: null, reason: 'not_needed' },
    ]);
  });

  it('keeps a manual swap over a better product', async () => {
    const { server, user } = await startWithRoutine();
    const chosen = createProduct(server, { category: 'moisturizer', texture: 'cream' });
    await swapProduct(user, 'am', chosen).expect(200);

    createAnalysis(server, user, { severities: { acne: 60 } });

    expect(findStep(await getRoutine(user), 'am', 'moisturizer')?.productId).toBe(chosen.id);
  });

  it('replaces a manual swap that no longer fits, in one step change', async () => {
    const { server, user } = await startWithRoutine();
    const chosen = createProduct(server, { category: 'cleanser', skinTypes: ['combination'] });
    await swapProduct(user, 'am', chosen).expect(200);

    createAnalysis(server, user, { skinType: 'dry', severities: { acne: 30 } });

    expect((await getRoutine(user)).updates[0]?.stepChanges).toMatchObject([
      { periods: ['am', 'pm'], productName: 'Cleanser', wasManual: true, reason: 'skin_type' },
    ]);
  });

  it("keeps the user's order when a step is added", async () => {
    const { server, user } = await startWithRoutine();
    createProduct(server, { ingredients: ['Ascorbic Acid'] });
    const categories = ['moisturizer', 'cleanser', 'sunscreen'];
    await user.http.put('/routine/am/order').send({ categories }).expect(200);

    createAnalysis(server, user, { severities: { acne: 30, spots: 25 } });

    expect(getCategories(await getRoutine(user), 'am')).toEqual([
      'moisturizer',
      'cleanser',
      'serum',
      'sunscreen',
    ]);
  });

  it('clears hasUnseenUpdate once the update is seen', async () => {
    const { server, user } = await startWithRoutine();
    createAnalysis(server, user, { severities: { acne: 60 } });

    await user.http.post('/routine/updates/seen').expect(204);

    expect(await getRoutine(user)).toMatchObject({ version: 2, hasUnseenUpdate: false });
  });
});

it('adds a step for a concern that the first analysis could not measure', async () => {
  const server = await startTestServer();
  createProduct(server, { category: 'eye', ingredients: ['Caffeine'] });
  const user = createUser(server);
  createAnalysis(server, user, { severities: { dark_circles: null } });
  await user.http.post('/routine/build').expect(200);

  createAnalysis(server, user, { severities: { dark_circles: 50 } });

  expect(getCategories(await getRoutine(user), 'pm')).toContain('eye');
});

describe('a profile change', () => {
  it('removes a leave-on salicylic acid in pregnancy', async () => {
    const { user } = await startWithRoutine();

    await user.http
      .put('/me/profile')
      .send({ ...PROFILE, isPregnantOrBreastfeeding: true })
      .expect(200);

    const routine = await getRoutine(user);
    expect(getCategories(routine, 'pm')).toEqual(['cleanser', 'toner', 'moisturizer']);
  });

  it('records the exclusion that removed a product', async () => {
    const { user } = await startWithRoutine();

    await user.http
      .put('/me/profile')
      .send({ ...PROFILE, isPregnantOrBreastfeeding: true })
      .expect(200);

    const routine = await getRoutine(user);
    expect(routine.updates[0]?.cause).toBe('profile');
    expect(routine.updates[0]?.stepChanges[1]).toMatchObject({
      previousProductName: 'Salicylic gel',
      reason: 'exclusion',
    });
  });

  it('creates no update when no product changes', async () => {
    const { user } = await startWithRoutine();

    await user.http
      .put('/me/profile')
      .send({ ...PROFILE, sex: 'female' })
      .expect(200);

    expect((await getRoutine(user)).hasUnseenUpdate).toBe(false);
  });
});

describe('a catalogue change, which emits no event', () => {
  it('replaces a retired product on the next read, and only once', async () => {
    const { server, user, products } = await startWithRoutine();
    createProduct(server, { name: 'New sunscreen', category: 'sunscreen' });
    retireProduct(server, products.sunscreen);

    await getRoutine(user);

    expect((await getRoutine(user)).updates).toMatchObject([
      {
        cause: 'catalog',
        version: 1,
        stepChanges: [{ productName: 'New sunscreen', reason: 'unavailable' }],
      },
    ]);
  });

  it('empties a step whose only product went over the budget', async () => {
    const { server, user, products } = await startWithRoutine();

    setProductPrice(server, products.sunscreen.id, 20_001);

    expect(findStep(await getRoutine(user), 'am', 'sunscreen')).toMatchObject({
      product: null,
      reasons: [{ code: 'none_within_budget' }],
    });
  });

  it('gives rest nights to a product whose new formula has a retinoid', async () => {
    const { server, user, products } = await startWithRoutine();

    changeProduct(server, products.treatment.id, {
      name: 'Gel',
      ingredients: ['Azelaic Acid', 'Retinol'],
    });

    expect(findStep(await getRoutine(user), 'pm', 'treatment')).toMatchObject({
      strongActive: 'retinoid',
      weekdays: [1, 4],
    });
  });

  it('marks the update of a replaced product as seen', async () => {
    const { server, user, products } = await startWithRoutine();
    retireProduct(server, products.sunscreen);

    await user.http.post('/routine/updates/seen').expect(204);

    expect((await getRoutine(user)).updates).toMatchObject([{ cause: 'catalog', isSeen: true }]);
  });

  it('stores the replacement with the next step log', async () => {
    const { server, user, products } = await startWithRoutine();
    createProduct(server, { name: 'New sunscreen', category: 'sunscreen' });
    retireProduct(server, products.sunscreen);

    await user.http.post('/steplogs').send({ items: [] }).expect(204);

    const { body } = await user.http.get('/me/export').expect(200);
    expect(body.routine.steps).toContainEqual(
      expect.objectContaining({ productName: 'New sunscreen' }),
    );
  });

  it('reports a step that lost its product as kept', async () => {
    const { server, user, products } = await startWithRoutine();

    retireProduct(server, products.sunscreen);

    expect((await getRoutine(user)).updates[0]?.stepChanges).toMatchObject([
      { productName: null, isStepRemoved: false },
    ]);
  });

  it('marks only the listed updates as seen, also one that no write has stored yet', async () => {
    const { server, user, products } = await startWithRoutine();
    createAnalysis(server, user, { severities: { acne: 60 } });
    retireProduct(server, products.sunscreen);
    const { updates } = await getRoutine(user);

    await user.http
      .post('/routine/updates/seen')
      .send({ ids: [updates[0].id] })
      .expect(204);

    expect((await getRoutine(user)).updates.map(({ isSeen }) => isSeen)).toEqual([true, false]);
  });

  it('fills an empty step when a product is imported', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    createAnalysis(server, user);
    await user.http.post('/routine/build').expect(200);

    const sunscreen = createProduct(server, { category: 'sunscreen' });

    expect(findStep(await getRoutine(user), 'am', 'sunscreen')?.productId).toBe(sunscreen.id);
  });
});

describe('deleting an analysis', () => {
  it('returns the routine to the concerns of the remaining one', async () => {
    const { server, user, analysis, routine } = await startWithRoutine();
    const clearSkin = createAnalysis(server, user, { severities: {} });

    await user.http.delete(`/analysis/${clearSkin.id}`).expect(204);

    const restored = await getRoutine(user);
    expect(restored.basedOnAnalysisId).toBe(analysis.id);
    expect(restored.steps).toEqual(routine.steps);
  });

  it("removes its scores from the routine's updates", async () => {
    const { server, user, analysis } = await startWithRoutine();
    createAnalysis(server, user, { severities: {} });

    await user.http.delete(`/analysis/${analysis.id}`).expect(204);

    expect((await getRoutine(user)).updates).toMatchObject([{ skinChanges: [] }]);
  });

  it('restores the products that it replaced, although the new ones still fit', async () => {
    const { server, user, routine } = await startWithRoutine();
    createProduct(server, {
      category: 'moisturizer',
      ingredients: ['Azelaic Acid', 'Niacinamide'],
    });
    const analysis = createAnalysis(server, user, { severities: { acne: 30, pores: 60 } });
    expect((await getRoutine(user)).steps).not.toEqual(routine.steps);

    await user.http.delete(`/analysis/${analysis.id}`).expect(204);

    expect((await getRoutine(user)).steps).toEqual(routine.steps);
  });

  it('keeps a product that the user chose after it', async () => {
    const { server, user } = await startWithRoutine();
    createProduct(server, { category: 'moisturizer', ingredients: ['Niacinamide'] });
    const analysis = createAnalysis(server, user, { severities: { acne: 30, pores: 60 } });
    const chosen = createProduct(server, { category: 'moisturizer' });
    await swapProduct(user, 'am', chosen).expect(200);

    await user.http.delete(`/analysis/${analysis.id}`).expect(204);

    expect(findStep(await getRoutine(user), 'am', 'moisturizer')?.productId).toBe(chosen.id);
  });

  it('removes the banner of its unseen changes', async () => {
    const { server, user } = await startWithRoutine();
    const clearSkin = createAnalysis(server, user, { severities: {} });

    await user.http.delete(`/analysis/${clearSkin.id}`).expect(204);

    expect(await getRoutine(user)).toMatchObject({ hasUnseenUpdate: false, updates: [] });
  });

  it('announces the return of the earlier products if its changes were seen', async () => {
    const { server, user } = await startWithRoutine();
    const clearSkin = createAnalysis(server, user, { severities: {} });
    await user.http.post('/routine/updates/seen').expect(204);

    await user.http.delete(`/analysis/${clearSkin.id}`).expect(204);

    expect((await getRoutine(user)).updates).toMatchObject([
      {
        cause: 'analysis_deleted',
        stepChanges: [{ previousProductName: 'Toner' }, { productName: 'Salicylic gel' }],
      },
    ]);
  });

  it('deletes the routine with the last analysis', async () => {
    const { user, analysis } = await startWithRoutine();

    await user.http.delete(`/analysis/${analysis.id}`).expect(204);

    expect((await user.http.get('/me/export')).body.routine).toBeNull();
    expect((await user.http.get('/routine')).body.errorCode).toBe('routine_not_found');
  });
});
