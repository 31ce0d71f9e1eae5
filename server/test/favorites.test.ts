import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import { expect, it } from 'vitest';
import { insertFavorite } from '../src/catalog/favorites/favorites.queries.js';
import { MAX_FAVORITE_COUNT } from '../src/catalog/favorites/favorites.service.js';
import { createOffer, createProduct, retireProduct } from './support/products.js';
import { startTestServer } from './support/test-server.js';
import { createUser, type TestUser } from './support/users.js';

async function listFavorites(user: TestUser) {
  return (await user.http.get('/me/favorites').expect(200)).body.items;
}

async function startWithFavorite(columns = {}) {
  const server = await startTestServer();
  const user = createUser(server);
  const product = createProduct(server, columns);
  await user.http.put(`/me/favorites/${product.id}`).expect(204);
  return { server, user, product };
}

it('lists the newest favourite first', async () => {
  const { server, user } = await startWithFavorite({ name: 'Primeiro' });

  await user.http.put(`/me/favorites/${createProduct(server, { name: 'Segundo' }).id}`);

  expect(await listFavorites(user)).toMatchObject([{ name: 'Segundo' }, { name: 'Primeiro' }]);
});

it('adds a product once, however often it is sent', async () => {
  const { user, product } = await startWithFavorite();

  await user.http.put(`/me/favorites/${product.id}`).expect(204);

  expect(await listFavorites(user)).toHaveLength(1);
});

it('accepts the removal of a favourite twice', async () => {
  const { user, product } = await startWithFavorite();

  await user.http.delete(`/me/favorites/${product.id}`).expect(204);
  await user.http.delete(`/me/favorites/${product.id}`).expect(204);

  expect(await listFavorites(user)).toEqual([]);
});

it("neither lists nor removes another user's favourite", async () => {
  const { server, user, product } = await startWithFavorite();
  const otherUser = createUser(server);
  expect(await listFavorites(otherUser)).toEqual([]);

  await otherUser.http.delete(`/me/favorites/${product.id}`);

  expect(await listFavorites(user)).toHaveLength(1);
});

it('marks a favourite whose price fell', async () => {
  const { server, user, product } = await startWithFavorite({ priceCents: null });
  const checkedAt = subDays(new Date(), 9).toISOString();
  createOffer(server, product.id, { priceCents: 6000, checkedAt });

  createOffer(server, product.id, { priceCents: 5000 });

  expect(await listFavorites(user)).toMatchObject([{ priceDrop: { previousPriceCents: 6000 } }]);
});

it('keeps a retired favourite, without a price', async () => {
  const { server, user, product } = await startWithFavorite();

  retireProduct(server, product);

  expect(await listFavorites(user)).toMatchObject([{ lowestPriceCents: null }]);
});

it('returns 404 for an unknown product', async () => {
  const user = createUser(await startTestServer());

  expect((await user.http.put(`/me/favorites/${randomUUID()}`)).status).toBe(404);
});

it('rejects a favourite past the limit', async () => {
  const server = await startTestServer();
  const user = createUser(server);
  for (let index = 0; index < MAX_FAVORITE_COUNT; index++) {
    insertFavorite(server.database, user.id, createProduct(server, { priceCents: null }).id);
  }

  const response = await user.http.put(`/me/favorites/${createProduct(server).id}`);

  expect(response.body.errorCode).toBe('favorite_limit_reached');
});

it('exports favourites by name', async () => {
  const { user } = await startWithFavorite({ name: 'Sérum Luz' });

  const { body } = await user.http.get('/me/export');

  expect(body.favorites).toMatchObject([{ productName: 'Sérum Luz', brand: 'Aurela' }]);
});
