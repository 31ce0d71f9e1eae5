import { normalizeText } from '../common/text/normalize-text.js';
import type { Database } from '../database/database.js';
import {
  deleteOffer,
  deleteStore,
  findProductBySku,
  getStoresByName,
  updateProduct,
} from './catalog.queries.js';
import type { ProductRow, StoreRow } from './catalog.tables.js';

function getProduct(database: Database, sku: string): ProductRow {
  const product = findProductBySku(database, sku.trim().toUpperCase());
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
      updateProduct(database, product.id, { retiredAt });
      return product;
    }),
  );
}

export function retireOffer(database: Database, sku: string, storeName: string): void {
  const product = getProduct(database, sku);
  const store = getStore(database, storeName);
  if (deleteOffer(database, { productId: product.id, storeId: store.id })) return;
  throw new Error(`${store.name} has no offer for the sku ${product.sku}.`);
}

/** Returns the number of offers deleted with the store. */
export function retireStore(database: Database, storeName: string): number {
  return database.runTransaction(() => deleteStore(database, getStore(database, storeName).id));
}
