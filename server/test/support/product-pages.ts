import type { ProductPage } from '../../src/catalog/product.schema.js';
import type { TestUser } from './users.js';

export async function getProductPage(user: TestUser, query: object = {}): Promise<ProductPage> {
  return (await user.http.get('/products').query(query).expect(200)).body;
}

export async function findNames(user: TestUser, query: object = {}) {
  return (await getProductPage(user, query)).items.map((product) => product.name);
}
