import type { Database } from '../../database/database.js';
import type { CatalogProduct } from '../catalog-product.js';
import { getCatalogRevision } from '../catalog.queries.js';
import { listKeysAfter, listProductsByKey } from './product-index.queries.js';

interface ProductCache {
  revision: number;
  productsByKey: Map<number, CatalogProduct>;
  /** `preloadProducts` has loaded every product up to this key. */
  lastPreloadedKey: number;
}

// Planning a routine reads thousands of products, and parsing them takes longer than the planning.
const caches = new WeakMap<Database, ProductCache>();

function getCurrentCache(database: Database): ProductCache {
  const revision = getCatalogRevision(database);
  let cache = caches.get(database);
  if (cache?.revision !== revision) {
    cache = { revision, productsByKey: new Map(), lastPreloadedKey: 0 };
    caches.set(database, cache);
  }
  return cache;
}

/** Returns a map that has at least the products of `keys`. Callers share them, and must not change them. */
export function loadProducts(database: Database, keys: number[]): Map<number, CatalogProduct> {
  const { productsByKey } = getCurrentCache(database);
  const missingKeys = keys.filter((key) => !productsByKey.has(key));
  if (missingKeys.length === 0) return productsByKey;
  for (const { key, product } of listProductsByKey(database, missingKeys)) {
    productsByKey.set(key, product);
  }
  return productsByKey;
}

/** Loads the next `count` products of the current revision. */
export function preloadProducts(database: Database, count: number): void {
  const cache = getCurrentCache(database);
  const keys = listKeysAfter(database, cache.lastPreloadedKey, count);
  loadProducts(database, keys);
  cache.lastPreloadedKey = keys.at(-1) ?? cache.lastPreloadedKey;
}
