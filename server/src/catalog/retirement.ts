import { and, eq } from 'drizzle-orm';
import { normalizeText } from '../common/text/normalize-text.js';
import type { Database } from '../database/database.js';
import { getStoresByName } from './catalog.queries.js';
import { offers, type ProductRow, products, type StoreRow, stores } from './catalog.tables.js';

function getProduct({ orm }: Database, sku: string): ProductRow {
  const product = orm
    .select()
    .from(products)
    .where(eq(products.sku, sku.trim().toUpperCase()))
    .get();
  if (!product) throw new Error(`No product has the sku ${sku}.`);
  return product;
}

function getStore(database: Database, name: string): StoreRow {
  const store = getStoresByName(database).get(normalizeText(name));
  if (!store) throw new Error(`No store is named ${name}.`);
  return store;
}

/** Changes all of `skus` or none. A retired product keeps its offers, hidden, for a later restore. */
export function setProductsRetired(
  database: Database,
  skus: string[],
  isRetired: boolean,
): ProductRow[] {
  const retiredAt = isRetired ? new Date().toISOString() : null;
  return database.runTransaction(() =>
    skus.map((sku) => {
      const product = getProduct(database, sku);
      database.orm.update(products).set({ retiredAt }).where(eq(products.id, product.id)).run();
      return product;
    }),
  );
}

export function deleteOffer(database: Database, sku: string, storeName: string): void {
  const product = getProduct(database, sku);
  const store = getStore(database, storeName);
  const { changes } = database.orm
    .delete(offers)
    .where(and(eq(offers.productId, product.id), eq(offers.storeId, store.id)))
    .run();
  if (changes === 0) throw new Error(`${store.name} has no offer for the sku ${product.sku}.`);
}

/** Returns the number of offers deleted with the store. */
export function deleteStore(database: Database, storeName: string): number {
  return database.runTransaction(() => {
    const store = getStore(database, storeName);
    const { changes } = database.orm.delete(offers).where(eq(offers.storeId, store.id)).run();
    database.orm.delete(stores).where(eq(stores.id, store.id)).run();
    return changes;
  });
}
