import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { insertSampleCatalog } from '../dev/sample-catalog/insert-sample-catalog.js';
import { reindexProducts } from '../src/catalog/catalog-writes.js';
import { getCatalogRevision } from '../src/catalog/catalog.queries.js';
import { createEligibilityFilter } from '../src/catalog/eligibility.js';
import { toEligibilityFilter } from '../src/catalog/product-index/product-filter.js';
import { selectProducts } from '../src/catalog/product-index/product-selection.queries.js';
import { BUDGETS, SENSITIVITIES } from '../src/common/profile-options.js';
import { SKIN_TYPES } from '../src/common/skin-options.js';
import { createCatalog, createCatalogWithOffer } from './support/catalog-import.js';
import { startServerOnFile } from './support/database-file.js';
import { findNames } from './support/product-pages.js';
import { createProduct } from './support/products.js';
import { createTemporaryDirectory } from './support/temporary-directory.js';
import { setCurrentTime, startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

const SLOGAN = 'Ingredientes disponíveis no site da marca';

describe('an imported cell that is not a list', () => {
  it('is named in the summary', () => {
    const { notices } = createCatalog().importProducts({ ingredients: SLOGAN });

    expect(notices).toMatchObject([
      { code: 'no_full_ingredient_list', parameters: { sku: 'A-1' } },
    ]);
  });

  it.each([
    ['a pregnant user', { profile: { isPregnantOrBreastfeeding: true } }],
    ['a minor', { age: 16, hasConfirmedGuardian: true }],
    ['a user with a sensitivity', { profile: { sensitivities: ['lanolin'] } }],
  ])('keeps the product from %s', async (_title, options) => {
    const server = await startTestServer();
    createCatalogWithOffer(server.database).importProducts({ ingredients: SLOGAN });

    expect(await findNames(createUser(server, options), { forMySkin: true })).toEqual([]);
  });

  it('is not shown as the ingredient list', async () => {
    const server = await startTestServer();
    const catalog = createCatalog(server.database);
    catalog.importProducts({ ingredients: SLOGAN });

    const { body } = await createUser(server).http.get(`/products/${catalog.findProduct().id}`);

    expect(body.ingredients).toEqual([]);
  });
});

describe('a short list that is marked complete', () => {
  it.each([
    ['stays full while a later file repeats it', 'Squalane', true],
    ['loses the mark when a later file changes it', 'Niacinamida, Pantenol', false],
  ])('%s', (_title, ingredients, hasFullIngredientList) => {
    const catalog = createCatalog();
    catalog.importProducts({ ingredients: 'Squalane', 'lista completa': 'sim' });

    catalog.importProducts({ ingredients });

    expect(catalog.findProduct()).toMatchObject({ hasFullIngredientList });
  });
});

describe('stored products', () => {
  it('leave the routine of a pregnant user on the upgrade from b02e952', async () => {
    const path = join(createTemporaryDirectory(), 'vico.sqlite');
    const [releaseLine] = readFileSync('test/released-databases/b02e952.jsonl', 'utf8').split('\n');
    const release = JSON.parse(releaseLine);
    new Sqlite(path)
      .exec(readFileSync('test/released-databases/b02e952.sql', 'utf8'))
      .exec(`update products set ingredients = '["${SLOGAN}"]'`)
      .exec('update profiles set is_pregnant_or_breastfeeding = 1')
      .close();
    setCurrentTime(release.time);

    const server = await startServerOnFile(path);

    const responses = await Promise.all(
      Object.values(release.tokens).map((token) =>
        server.http.get('/routine').auth(token, { type: 'bearer' }),
      ),
    );
    const steps = responses.flatMap(({ body }) => body.steps ?? []);
    expect(steps.length).toBeGreaterThan(0);
    expect(steps.filter((step) => step.product)).toEqual([]);
  });

  it('are classified again when they were indexed under other rules', () => {
    const catalog = createCatalog();
    catalog.importProducts({ name: 'Sérum Retinol' });
    catalog.database.connection.exec(`update product_documents
      set fingerprint = 'earlier', document = json_set(document, '$.ingredientGroups', json('[]'))`);

    reindexProducts(catalog.database);

    expect(catalog.findProduct()?.ingredientGroups).toEqual(['retinoids']);
  });

  it('are not written again under the same rules', () => {
    const { database } = createCatalogWithOffer();
    const revision = getCatalogRevision(database);

    reindexProducts(database);

    expect(getCatalogRevision(database)).toBe(revision);
  });
});

it('selects in SQL exactly the products that the eligibility rule accepts', () => {
  const { database } = createCatalog();
  insertSampleCatalog(database, 400);
  createProduct({ database }, { ingredients: [SLOGAN] });
  const listProducts = (filters) =>
    selectProducts(database, { filters }, { sort: 'relevance' }).map((row) => row.product);
  const allProducts = listProducts([]);
  const criteriaArbitrary = fc.record({
    skinType: fc.constantFrom(null, ...SKIN_TYPES),
    tone: fc.option(fc.integer({ min: 1, max: 6 })),
    budget: fc.constantFrom(...BUDGETS),
    sensitivities: fc.subarray([...SENSITIVITIES], { maxLength: 2 }),
    isPregnantOrBreastfeeding: fc.boolean(),
    age: fc.constantFrom(15, 30),
  });

  const property = fc.property(criteriaArbitrary, (criteria) => {
    expect(listProducts([toEligibilityFilter(criteria)]).map(({ id }) => id)).toEqual(
      allProducts.filter(createEligibilityFilter(criteria)).map(({ id }) => id),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});
