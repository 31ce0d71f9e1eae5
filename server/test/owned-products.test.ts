import { describe, expect, it } from 'vitest';
import { ACTIVES } from '../src/catalog/ingredients/actives.js';
import { toCustomProduct } from '../src/routines/owned-products/owned-product.js';
import { ownedProducts } from '../src/routines/owned-products/owned-products.tables.js';
import { createAnalysis } from './support/analyses.js';
import { createProduct } from './support/products.js';
import {
  findStep,
  getCategories,
  getRoutine,
  addStep,
  startWithRoutine,
} from './support/routines.js';
import { startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

const SCENTED_LIST =
  'Ingredientes: Aqua, Glycerin, Cetearyl Alcohol, Dimethicone, Phenoxyethanol, Parfum, Linalool, Citric Acid.';

async function createCustomProduct(user, description = {}) {
  const body = { name: 'Creme da vovó', category: 'moisturizer', ...description };
  return (await user.http.post('/owned-products/custom').send(body).expect(201)).body;
}

const ownProduct = (user, { id }) => user.http.put(`/owned-products/catalog/${id}`).expect(200);

const getPlacements = async (user, { id }) =>
  (await user.http.get(`/routine/placements/${id}`).expect(200)).body;

describe('a custom product', () => {
  it.each(ACTIVES)('keeps the active %s', (active) => {
    const description = {
      name: 'A',
      category: 'serum',
      actives: [active],
      spf: null,
      ingredients: [],
    };

    expect(toCustomProduct('id', description).keyActives).toEqual([active]);
  });

  it('names the pasted ingredients that the user is sensitive to', async () => {
    const user = createUser(await startTestServer(), { profile: { sensitivities: ['fragrance'] } });

    const product = await createCustomProduct(user, { ingredients: SCENTED_LIST });

    expect(product).toMatchObject({
      hasFullIngredientList: true,
      conflicts: [
        { cause: 'sensitivity', group: 'fragrance', ingredients: ['Parfum', 'Linalool'] },
      ],
    });
  });

  it('fills its steps, with no catalogue product and no cost', async () => {
    const { user } = await startWithRoutine();
    const product = await createCustomProduct(user);

    const { body } = await addStep(user, product, 'am', 'pm');

    expect(findStep(body, 'pm', 'moisturizer')).toMatchObject({
      productId: null,
      ownedProduct: { name: 'Creme da vovó', hasFullIngredientList: false },
    });
    expect(body.totalCents).toBe(15_000);
  });

  it('stays in its step with a warning when a new sensitivity excludes it', async () => {
    const { user } = await startWithRoutine();
    await addStep(
      user,
      await createCustomProduct(user, { ingredients: SCENTED_LIST }),
      'pm',
    ).expect(200);

    await user.http
      .patch('/me/profile')
      .send({ sensitivities: ['fragrance'] })
      .expect(200);

    expect(findStep(await getRoutine(user), 'pm', 'moisturizer')?.ownedProduct.conflicts).toEqual([
      { cause: 'sensitivity', group: 'fragrance' },
    ]);
  });

  it('replaces the acid if its name has retinol, and gets rest nights', async () => {
    const { user } = await startWithRoutine();

    const product = await createCustomProduct(user, {
      name: 'Sérum Retinol 0,3%',
      category: 'serum',
    });

    expect((await getPlacements(user, product)).placements).toMatchObject([
      { periods: ['pm'], replacedProductNames: ['Salicylic gel'], weekdays: [1, 4] },
    ]);
  });

  it('leaves the routine in pregnancy if it has retinol', async () => {
    const { user } = await startWithRoutine();
    await addStep(user, await createCustomProduct(user, { actives: ['retinol'] }), 'pm').expect(
      200,
    );

    await user.http.patch('/me/profile').send({ isPregnantOrBreastfeeding: true }).expect(200);

    expect((await getRoutine(user)).steps.filter((step) => step.ownedProduct)).toEqual([]);
  });

  it.each([
    ['low_spf', { category: 'sunscreen', spf: 15 }],
    ['medicine', { name: 'Tretinoína 0,05%', category: 'treatment' }],
    ['conflict', { category: 'serum', actives: ['retinol', 'glycolic_acid'] }],
  ])('has no placement for the reason %s', async (rejectionReason, description) => {
    const { user } = await startWithRoutine();

    const product = await createCustomProduct(user, description);

    expect(await getPlacements(user, product)).toEqual({ placements: [], rejectionReason });
  });

  it('removes the acid from the routine if it is a medicine', async () => {
    const { user } = await startWithRoutine();

    await createCustomProduct(user, { name: 'Pomada', category: 'treatment', isMedicine: true });

    expect(getCategories(await getRoutine(user), 'pm')).toEqual([
      'cleanser',
      'toner',
      'moisturizer',
    ]);
  });

  it('is replaced by a catalogue product when it is deleted', async () => {
    const { user, products } = await startWithRoutine();
    const product = await createCustomProduct(user);
    await addStep(user, product, 'am', 'pm').expect(200);

    await user.http.delete(`/owned-products/${product.id}`).expect(204);

    expect(findStep(await getRoutine(user), 'pm', 'moisturizer')?.productId).toBe(
      products.moisturizer.id,
    );
  });

  it('is rechecked in its step when its description is replaced', async () => {
    const { user } = await startWithRoutine();
    const { id, name, category } = await createCustomProduct(user);
    await addStep(user, { id }, 'am', 'pm').expect(200);

    await user.http
      .put(`/owned-products/custom/${id}`)
      .send({ name, category, spf: 30 })
      .expect(200);

    const ownedSteps = (await getRoutine(user)).steps.filter((step) => step.ownedProduct);
    expect(ownedSteps).toMatchObject([{ period: 'am' }]);
  });

  it('is unknown to another user', async () => {
    const { server, user } = await startWithRoutine();
    const product = await createCustomProduct(createUser(server));

    await addStep(user, product, 'pm').expect(422);
    await user.http
      .put(`/owned-products/custom/${product.id}`)
      .send({ name: 'A', category: 'serum' })
      .expect(404);
  });

  it('rejects a sunscreen without an SPF', async () => {
    const user = createUser(await startTestServer());

    const { body } = await user.http
      .post('/owned-products/custom')
      .send({ name: 'A', category: 'sunscreen' });

    expect(body.message).toContain('spf: expected a number for a sunscreen');
  });
});

describe('an owned catalogue product', () => {
  it('leaves the total and keeps its step', async () => {
    const { user, products } = await startWithRoutine();

    await ownProduct(user, products.sunscreen);

    const routine = await getRoutine(user);
    expect(findStep(routine, 'am', 'sunscreen')?.productId).toBe(products.sunscreen.id);
    expect(routine).toMatchObject({ productCount: 3, totalCents: 15_000, hasUnseenUpdate: false });
  });

  it('is exempt from budget, skin type and tone', async () => {
    const { server, user } = await startWithRoutine();
    const product = createProduct(server, {
      category: 'cleanser',
      priceCents: 90_000,
      skinTypes: ['dry'],
      maxTone: 1,
    });
    await addStep(user, product, 'am').expect(422);

    await ownProduct(user, product);

    await addStep(user, product, 'am').expect(200);
  });

  it('fills its steps in the first routine', async () => {
    const server = await startTestServer();
    createProduct(server, { category: 'cleanser', priceCents: 100 });
    const product = createProduct(server, { category: 'cleanser', skinTypes: ['dry'] });
    const user = createUser(server);
    createAnalysis(server, user);
    await ownProduct(user, product);

    const { body } = await user.http.post('/routine/build');

    expect(findStep(body, 'am', 'cleanser')?.productId).toBe(product.id);
  });

  it('is listed once when it is added twice', async () => {
    const { user, products } = await startWithRoutine();
    await ownProduct(user, products.toner);

    await ownProduct(user, products.toner);

    expect((await user.http.get('/owned-products')).body.products).toHaveLength(1);
  });
});

it('rejects a sixth morning step', async () => {
  const { user } = await startWithRoutine();
  for (const category of ['toner', 'serum']) {
    await addStep(user, await createCustomProduct(user, { category }), 'am').expect(200);
  }

  const response = await addStep(user, await createCustomProduct(user, { category: 'eye' }), 'am');

  expect(response.body.message).toContain('morning_full');
});

it('rejects the 51st owned product', async () => {
  const user = createUser(await startTestServer());
  for (let index = 0; index < 50; index += 1) await createCustomProduct(user);

  const { body } = await user.http
    .post('/owned-products/custom')
    .send({ name: 'A', category: 'serum' });

  expect(body.errorCode).toBe('too_many_owned_products');
});

describe('data rights', () => {
  it('exports catalogue and custom products by name', async () => {
    const { user, products } = await startWithRoutine();
    await ownProduct(user, products.toner);
    await createCustomProduct(user);

    const { body } = await user.http.get('/me/export');

    expect(body.ownedProducts).toMatchObject([{ name: 'Toner' }, { name: 'Creme da vovó' }]);
  });

  it('deletes them with the account', async () => {
    const { server, user } = await startWithRoutine();
    await createCustomProduct(user);

    await user.http.delete('/me').expect(204);

    expect(server.database.orm.select().from(ownedProducts).all()).toEqual([]);
  });
});
