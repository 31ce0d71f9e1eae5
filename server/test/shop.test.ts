import { addDays } from 'date-fns';
import { expect, it } from 'vitest';
import { insertSampleCatalog } from '../dev/sample-catalog/insert-sample-catalog.js';
import type { Shop } from '../src/shop/shop.schema.js';
import { createAnalysis } from './support/analyses.js';
import { changeProduct, createOffer, createProduct } from './support/products.js';
import { startWithRoutine } from './support/routines.js';
import { setCurrentTime, startTestServer } from './support/test-server.js';
import { createUser, type TestUser } from './support/users.js';

async function getShop(user: TestUser): Promise<Shop> {
  return (await user.http.get('/shop').expect(200)).body;
}

async function getSampleShop(profile) {
  const server = await startTestServer();
  insertSampleCatalog(server.database, 400);
  const user = createUser(server, { profile });
  createAnalysis(server, user, { severities: { acne: 70 } });
  return getShop(user);
}

it("puts a goal's row before the concerns of the analysis", async () => {
  const { concernRows } = await getSampleShop({ goals: ['spots'] });

  expect(concernRows).toMatchObject([
    { concern: 'spots', isGoal: true },
    { concern: 'acne', isGoal: false },
  ]);
});

it('suggests only eligible products', async () => {
  const profile = { goals: ['wrinkles'], budget: 'low', isPregnantOrBreastfeeding: true };

  const { concernRows, sunscreens } = await getSampleShop(profile);

  const products = [...concernRows.flatMap((row) => row.items), ...sunscreens];
  expect(products.length).toBeGreaterThan(10);
  expect(products.flatMap(({ fit }) => fit.mismatchReasons)).toEqual([]);
});

it('starts a row with different brands and actives', async () => {
  const { concernRows } = await getSampleShop({ goals: ['spots'] });

  const products = concernRows[0].items.slice(0, 4);
  expect(new Set(products.map(({ brand }) => brand)).size).toBe(4);
  expect(new Set(products.map(({ keyActives }) => keyActives[0])).size).toBe(4);
});

it('suggests no tinted sunscreen while the tone is unknown', async () => {
  const server = await startTestServer();
  createProduct(server, { name: 'Com cor', category: 'sunscreen', isTinted: true });
  createProduct(server, { name: 'Sem cor', category: 'sunscreen' });

  expect((await getShop(createUser(server))).sunscreens).toMatchObject([{ name: 'Sem cor' }]);
});

it("returns a routine product's cheaper twin", async () => {
  const { server, user, products } = await startWithRoutine();
  changeProduct(server, products.cleanser.id, { size: '150 ml' });
  const twin = createProduct(server, { category: 'cleanser', size: '150 ml', priceCents: 3000 });

  expect((await getShop(user)).twins).toMatchObject([
    { product: { id: twin.id }, routineProduct: { id: products.cleanser.id }, savingCents: 2000 },
  ]);
});

it('returns the routine products whose price fell', async () => {
  const { server, user, products } = await startWithRoutine();
  setCurrentTime(addDays(new Date(), 1));

  createOffer(server, products.sunscreen.id, { priceCents: 4000 });

  expect((await getShop(user)).routinePriceDrops).toMatchObject([
    { id: products.sunscreen.id, priceDrop: { previousPriceCents: 5000 } },
  ]);
});

it("skips a cheaper twin that does not suit the user's skin", async () => {
  const { server, user, products } = await startWithRoutine();
  changeProduct(server, products.cleanser.id, { size: '150 ml' });
  const cleanser = { category: 'cleanser', size: '150 ml' };
  createProduct(server, { ...cleanser, priceCents: 2000, minTone: 6, maxTone: 6 });
  const twin = createProduct(server, { ...cleanser, priceCents: 3000 });

  expect((await getShop(user)).twins).toMatchObject([{ product: { id: twin.id } }]);
});

it('returns a product that was added since the last request', async () => {
  const server = await startTestServer();
  const user = createUser(server);
  await getShop(user);

  const { id } = createProduct(server, { category: 'sunscreen' });

  expect(await getShop(user)).toMatchObject({ sunscreens: [{ id }], productCount: 1 });
});
