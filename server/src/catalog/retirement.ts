import { normalizeText } from '../common/text/normalize-text.js';
import type { Database } from '../database/database.js';
import { deleteOffers, saveProducts } from './catalog-writes.js';
import {
  deleteStore,
  findOffer,
  findProductBySku,
  getStoresByName,
  listStoreOffers,
} from './catalog.queries.js';
import type { ProductRow, StoreRow } from './catalog.tables.js';
import { createIndexEntry } from './product-index/index-entry.js';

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
  return database.runTransaction(() => {
    const rows = skus.map((sku) => ({ ...getProduct(database, sku), retiredAt }));
    saveProducts(database, rows.map(createIndexEntry));
    return rows;
  });
}

export function retireOffer(database: Database, sku: string, storeName: string): void {
  database.runTransaction(() => {
    const product = getProduct(database, sku);
    const store = getStore(database, storeName);
    const offer = findOffer(database, { productId: product.id, storeId: store.id });
    if (!offer) throw new Error(`${store.name} has no offer for the sku ${product.sku}.`);
    deleteOffers(database, [offer]);
  });
}

/** Returns the number of offers deleted with the store. */
export function retireStore(database: Database, storeName: string): number {
  return database.runTransaction(() => {
    const store = getStore(database, storeName);
    const storeOffers = listStoreOffers(database, store.id);
    deleteOffers(database, storeOffers);
    deleteStore(database, store.id);
    return storeOffers.length;
  });
}
