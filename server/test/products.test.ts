import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { insertSampleCatalog } from '../dev/sample-catalog/insert-sample-catalog.js';
import type { ProductPage } from '../src/catalog/product.schema.js';
import { setProductsRetired } from '../src/catalog/retirement.js';
import { createAnalysis } from './support/analyses.js';
import { createOffer, createProduct } from './support/products.js';
import { setCurrentTime, startTestServer } from './support/test-server.js';
import { createUser, type TestUser } from './support/users.js';

async function getPage(user: TestUser, query: object = {}): Promise<ProductPage> {
  return (await user.http.get('/products').query(query).expect(200)).body;
}

async function findNames(user: TestUser, query: object = {}) {
  return (await getPage(user, query)).items.map((product) => product.name);
}

describe('GET /products?query', () => {
  it.each([
    ['a name without accents or case', 'SERUM acido'],
    ['the start of a word', 'hialu'],
    ['a brand', 'botane'],
    ['an ingredient', 'propanediol'],
    ['an ingredient by its Portuguese name', 'cafeína'],
    ['words from several fields', 'botanê sérum caffeine'],
    ['a phrase with stop words', 'sérum de ácido com cafeína'],
  ])('finds a product by %s', async (_title, query) => {
    const server = await startTestServer();
    createProduct(server, {
      name: 'Sérum Ácido Hialurônico',
      brand: 'Botanê',
      ingredients: ['Propanediol', 'Caffeine'],
    });
    createProduct(server, { name: 'Gel de Limpeza', category: 'cleanser' });

    expect(await findNames(createUser(server), { query })).toEqual(['Sérum Ácido Hialurônico']);
  });

  it('distinguishes one vitamin from another', async () => {
    const server = await startTestServer();
    createProduct(server, { name: 'Gel Luminoso', ingredients: ['Ascorbic Acid'] });
    createProduct(server, { name: 'Creme Vitamina E' });

    expect(await findNames(createUser(server), { query: 'vitamina c' })).toEqual(['Gel Luminoso']);
  });

  it('ranks a match in the name above a match in the ingredients', async () => {
    const server = await startTestServer();
    createProduct(server, { name: 'Gel', ingredients: ['Niacinamide'] });
    createProduct(server, { name: 'Sérum Concentrado Niacinamida' });

    expect(await findNames(createUser(server), { query: 'niacinamida' })).toEqual([
      'Sérum Concentrado Niacinamida',
      'Gel',
    ]);
  });

  it.each(['"sérum', '(sérum]', 'sérum*', '-sérum', "sérum'; --", '%sérum_', 'sérum\u0000'])(
    'reads the punctuation in %j as a separator',
    async (query) => {
      const server = await startTestServer();
      createProduct(server, { name: 'Sérum' });

      expect(await findNames(createUser(server), { query })).toEqual(['Sérum']);
    },
  );

  it.each(['"', '***', 'NEAR(a b)'])('finds nothing for %j', async (query) => {
    const server = await startTestServer();
    createProduct(server, { name: 'Sérum' });

    expect(await findNames(createUser(server), { query })).toEqual([]);
  });
});

describe('GET /products filters', () => {
  it.each([
    [{ category: 'toner' }, ['Tônico']],
    [{ category: ['toner', 'serum'] }, ['Tônico', 'Sérum']],
    [{ brand: 'botane' }, ['Tônico']],
    [{ skinType: 'oily' }, ['Sérum', 'Creme']],
    [{ minPriceCents: 5000 }, ['Sérum']],
    [{ maxPriceCents: 3000 }, ['Tônico']],
    [{ category: 'toner', skinType: 'oily' }, []],
  ])('applies %j', async (filters, expectedNames) => {
    const server = await startTestServer();
    createProduct(server, {
      name: 'Tônico',
      category: 'toner',
      brand: 'Botanê',
      skinTypes: ['dry'],
      priceCents: 3000,
    });
    createProduct(server, { name: 'Sérum', priceCents: 5000 });
    createProduct(server, { name: 'Creme', category: 'moisturizer', priceCents: null });

    expect(await findNames(createUser(server), { ...filters, sort: 'price_asc' })).toEqual(
      expectedNames,
    );
  });

  it('keeps only eligible products for forMySkin', async () => {
    const server = await startTestServer();
    const user = createUser(server, { profile: { budget: 'low', sensitivities: ['fragrance'] } });
    createAnalysis(server, user, { skinType: 'oily', tone: 5 });
    createProduct(server, { name: 'Elegível' });
    createProduct(server, { skinTypes: ['dry'] });
    createProduct(server, { maxTone: 4 });
    createProduct(server, { priceCents: 8001 });
    createProduct(server, { ingredients: ['Parfum'] });

    expect(await findNames(user, { forMySkin: true })).toEqual(['Elegível']);
  });

  it("applies each user's own criteria for forMySkin", async () => {
    const server = await startTestServer();
    createProduct(server, { name: 'Perfumado', ingredients: ['Parfum'] });
    const sensitiveUser = createUser(server, { profile: { sensitivities: ['fragrance'] } });

    expect(await findNames(createUser(server), { forMySkin: true })).toEqual(['Perfumado']);
    expect(await findNames(sensitiveUser, { forMySkin: true })).toEqual([]);
  });

  it("prefers the user's correction to the analysis", async () => {
    const server = await startTestServer();
    const user = createUser(server, { profile: { skinTypeOverride: 'dry' } });
    createAnalysis(server, user, { skinType: 'oily' });
    createProduct(server, { name: 'Para seca', skinTypes: ['dry'] });
    createProduct(server, { name: 'Para oleosa', skinTypes: ['oily'] });

    expect(await findNames(user, { forMySkin: true })).toEqual(['Para seca']);
  });

  it('ranks products for the top concerns first for forMySkin', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    createAnalysis(server, user, { severities: { dark_circles: 90 } });
    for (let index = 0; index < 10; index++) createProduct(server);
    createProduct(server, { name: 'Para olheiras', concerns: ['dark_circles'] });

    expect(await findNames(user, { forMySkin: true, limit: 1 })).toEqual(['Para olheiras']);
  });
});

describe('GET /products order and pages', () => {
  it.each([
    ['price_asc', ['Barato', 'Caro', 'Sem oferta']],
    ['price_desc', ['Caro', 'Barato', 'Sem oferta']],
  ])('sorts by %s, with unpriced products last', async (sort, expectedNames) => {
    const server = await startTestServer();
    createProduct(server, { name: 'Sem oferta', priceCents: null });
    createProduct(server, { name: 'Caro', priceCents: 9000 });
    createProduct(server, { name: 'Barato', priceCents: 1000 });

    expect(await findNames(createUser(server), { sort })).toEqual(expectedNames);
  });

  it.each([
    {},
    { sort: 'price_asc' },
    { sort: 'price_desc' },
    { query: 'gel' },
    { forMySkin: true },
  ])('returns each match once across the pages of %j', async (query) => {
    const server = await startTestServer();
    insertSampleCatalog(server.database, 200);
    const user = createUser(server);

    let page = await getPage(user, { ...query, limit: 17 });
    const ids = page.items.map((product) => product.id);
    while (page.nextCursor) {
      page = await getPage(user, { ...query, limit: 17, cursor: page.nextCursor });
      ids.push(...page.items.map((product) => product.id));
    }

    expect(ids).toHaveLength(page.totalCount);
    expect(new Set(ids).size).toBe(page.totalCount);
  });

  it('skips nothing when a product of the previous page is retired', async () => {
    const server = await startTestServer();
    const user = createUser(server);
    createProduct(server, { sku: 'FIRST', priceCents: 1000 });
    createProduct(server, { name: 'Segundo', priceCents: 2000 });
    const { nextCursor } = await getPage(user, { sort: 'price_asc', limit: 1 });

    setProductsRetired(server.database, ['FIRST'], true);

    expect(await findNames(user, { sort: 'price_asc', cursor: nextCursor })).toEqual(['Segundo']);
  });

  it('rejects a cursor that no page returned', async () => {
    const server = await startTestServer();

    const response = await createUser(server).http.get('/products?cursor=abc');

    expect(response.status).toBe(400);
  });
});

describe('GET /products/facets', () => {
  it('lists each brand once, alphabetically', async () => {
    const server = await startTestServer();
    for (const brand of ['Solenne', 'Ébano', 'ébano', 'Aurela']) createProduct(server, { brand });

    const { body } = await createUser(server).http.get('/products/facets');

    expect(body.brands).toEqual(['Aurela', expect.stringMatching(/^ébano$/i), 'Solenne']);
  });
});

describe('GET /products/:id', () => {
  it('lists the offers cheapest first', async () => {
    const server = await startTestServer();
    const { id } = createProduct(server, { priceCents: 9990 });
    createOffer(server, id, { store: 'A', priceCents: 10_000 });
    createOffer(server, id, { store: 'Z', priceCents: 990 });

    const { body } = await createUser(server).http.get(`/products/${id}`);

    expect(body.offers).toMatchObject([
      { priceCents: 990 },
      { priceCents: 9990 },
      { priceCents: 10_000 },
    ]);
  });

  it.each([
    ['2027-03-03T12:00:00.000Z', false],
    ['2027-03-03T11:59:59.000Z', true],
  ])('at noon on 10 March, an offer checked at %s has isStale %s', async (checkedAt, isStale) => {
    setCurrentTime('2027-03-10T12:00:00.000Z');
    const server = await startTestServer();
    const { id } = createProduct(server, { priceCents: null });
    createOffer(server, id, { checkedAt });

    const { body } = await createUser(server).http.get(`/products/${id}`);

    expect(body.offers).toMatchObject([{ isStale }]);
  });

  it('derives key ingredients and concerns that the operator omitted', async () => {
    const server = await startTestServer();
    const { id } = createProduct(server, { ingredients: ['Aqua', 'Glycerin', 'Kojic Acid'] });

    const { body } = await createUser(server).http.get(`/products/${id}`);

    expect(body).toMatchObject({
      keyIngredients: [{ name: 'Kojic Acid', active: 'kojic_acid' }],
      concerns: ['spots'],
    });
  });

  it("returns the product's fit for the user", async () => {
    const server = await startTestServer();
    const user = createUser(server, { profile: { budget: 'low', sensitivities: ['parabens'] } });
    createAnalysis(server, user, { skinType: 'oily', severities: { pores: 90 } });
    const { id } = createProduct(server, { concerns: ['pores'] });

    const { body } = await user.http.get(`/products/${id}`);

    expect(body.fit).toEqual({
      mismatchReasons: [],
      conflicts: [],
      skinType: 'oily',
      matchedConcerns: ['pores'],
      avoidedSensitivities: ['parabens'],
      isWithinBudgetLimit: true,
    });
  });

  it("names the ingredients that conflict with the user's sensitivities", async () => {
    const server = await startTestServer();
    const user = createUser(server, { profile: { sensitivities: ['fragrance'] } });
    const { id } = createProduct(server, { ingredients: ['Aqua', 'Parfum', 'Limonene'] });

    const { body } = await user.http.get(`/products/${id}`);

    expect(body.fit.conflicts).toEqual([
      { cause: 'sensitivity', group: 'fragrance', ingredients: ['Parfum', 'Limonene'] },
    ]);
  });

  it("never describes the fit from another user's skin", async () => {
    const server = await startTestServer();
    const otherUser = createUser(server, { profile: { sensitivities: ['fragrance'] } });
    createAnalysis(server, otherUser);
    const { id } = createProduct(server, { ingredients: ['Parfum'] });
    await otherUser.http.get(`/products/${id}`).expect(200);

    const { body } = await createUser(server).http.get(`/products/${id}`);

    expect(body.fit).toMatchObject({ skinType: null, conflicts: [] });
  });

  it('returns a retired product, without offers', async () => {
    const server = await startTestServer();
    const { id } = createProduct(server, { retiredAt: new Date().toISOString() });

    const { body } = await createUser(server).http.get(`/products/${id}`);

    expect(body).toMatchObject({ isRetired: true, offers: [], lowestPriceCents: null });
  });

  it('returns 404 for an unknown id', async () => {
    const server = await startTestServer();

    const response = await createUser(server).http.get(`/products/${randomUUID()}`);

    expect(response.status).toBe(404);
  });
});
