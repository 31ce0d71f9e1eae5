import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { insertSampleCatalog } from '../dev/sample-catalog/insert-sample-catalog.js';
import { getProductBySku, setProductRetired } from '../src/catalog/retirement.js';
import { createAnalysis } from './support/analyses.js';
import { findNames, getProductPage } from './support/product-pages.js';
import { createOffer, createProduct } from './support/products.js';
import { setCurrentTime, startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

describe('GET /products filters', () => {
  it.each([
    [{ category: 'toner' }, ['Tônico']],
    [{ category: ['toner', 'serum'] }, ['Tônico', 'Sérum']],
    [{ brand: 'botane' }, ['Tônico']],
    [{ concern: 'redness' }, ['Tônico']],
    [{ concern: ['acne', 'redness'] }, ['Tônico']],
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
      concerns: ['redness'],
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
  it('lists eligible products first, each with its fit', async () => {
    const server = await startTestServer();
    createProduct(server, { priceCents: null });
    createProduct(server, { ingredients: ['Parfum'] });
    createProduct(server);
    const user = createUser(server, { profile: { sensitivities: ['fragrance'] } });

    const { items } = await getProductPage(user);

    expect(items.map(({ fit }) => fit.mismatchReasons)).toEqual([
      [],
      ['excluded_ingredient'],
      ['no_offer'],
    ]);
  });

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
    { query: 'manchas' },
    { query: 'aqua' },
    { forMySkin: true },
  ])('returns each match once across the pages of %j', async (query) => {
    const server = await startTestServer();
    insertSampleCatalog(server.database, 200);
    const user = createUser(server, { profile: { budget: 'low', goals: ['acne'] } });

    let page = await getProductPage(user, { ...query, limit: 17 });
    const ids = page.items.map((product) => product.id);
    while (page.nextCursor) {
      page = await getProductPage(user, { ...query, limit: 17, cursor: page.nextCursor });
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
    const { nextCursor } = await getProductPage(user, { sort: 'price_asc', limit: 1 });

    setProductRetired(server.database, getProductBySku(server.database, 'FIRST'), true);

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

  it('returns the history and the drop of the lowest price', async () => {
    setCurrentTime('2027-03-10T12:00:00.000Z');
    const server = await startTestServer();
    const { id } = createProduct(server, { priceCents: null });
    createOffer(server, id, { priceCents: 3000, checkedAt: '2026-06-01T12:00:00.000Z' });
    createOffer(server, id, { priceCents: 6000, checkedAt: '2026-07-01T12:00:00.000Z' });
    createOffer(server, id, { priceCents: 5000, checkedAt: '2027-03-02T01:00:00.000Z' });

    const { body } = await createUser(server).http.get(`/products/${id}`);

    expect(body).toMatchObject({
      priceDrop: { previousPriceCents: 6000, droppedOn: '2027-03-01' },
      priceHistory: {
        points: [
          { date: '2026-12-11', priceCents: 6000 },
          { date: '2027-03-01', priceCents: 5000 },
        ],
        lowestPriceCents: 5000,
      },
    });
  });

  it('returns an offer that was added since the last request', async () => {
    const server = await startTestServer();
    const { id } = createProduct(server, { priceCents: 5000 });
    const { http } = createUser(server);
    await http.get(`/products/${id}`).expect(200);

    createOffer(server, id, { store: 'Nova', priceCents: 4000 });

    expect((await http.get(`/products/${id}`)).body).toMatchObject({
      lowestPriceCents: 4000,
      offers: [{ priceCents: 4000 }, { priceCents: 5000 }],
      priceHistory: { lowestPriceCents: 4000 },
    });
  });

  it('follows the date while the catalogue is unchanged', async () => {
    setCurrentTime('2027-03-10T12:00:00.000Z');
    const server = await startTestServer();
    const { id } = createProduct(server);
    const { http } = createUser(server);
    await http.get(`/products/${id}`).expect(200);

    setCurrentTime('2027-03-20T12:00:00.000Z');

    expect((await http.get(`/products/${id}`)).body).toMatchObject({
      offers: [{ isStale: true }],
      priceHistory: { endDate: '2027-03-20' },
    });
  });

  it('keeps no trace of a price that was corrected on the same day', async () => {
    const server = await startTestServer();
    const { id } = createProduct(server, { priceCents: 429 });
    createOffer(server, id, { priceCents: 4290 });

    const { body } = await createUser(server).http.get(`/products/${id}`);

    expect(body.priceHistory.lowestPriceCents).toBe(4290);
  });

  it('ends the history in the current price after a backdated import', async () => {
    setCurrentTime('2027-03-10T12:00:00.000Z');
    const server = await startTestServer();
    const { id } = createProduct(server, { priceCents: null });
    createOffer(server, id, { priceCents: 6000, checkedAt: '2027-03-05T12:00:00.000Z' });
    createOffer(server, id, { priceCents: 7000, checkedAt: '2027-02-01T12:00:00.000Z' });

    const { body } = await createUser(server).http.get(`/products/${id}`);

    expect(body.priceHistory.points).toEqual([
      { date: '2027-03-05', priceCents: 6000 },
      { date: '2027-03-10', priceCents: 7000 },
    ]);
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
