import type { Database } from '../../database/database.js';
import { defineCatalogCache } from '../catalog-cache.js';
import type { CatalogProduct } from '../catalog-product.js';
import { findCatalogProduct, listKeysAfter, listProductsByKey } from './product-index.queries.js';

// Planning a routine reads thousands of products, and parsing them takes longer than the planning.
// Callers share the products, and must not change them.
const getProductCache = defineCatalogCache(() => ({
  productsByKey: new Map<number, CatalogProduct>(),
  productsById: new Map<string, CatalogProduct>(),
  /** `preloadProducts` has loaded every product up to this key. */
  lastPreloadedKey: 0,
}));

/** Returns a map that has at least the products of `keys`. */
export function loadProducts(database: Database, keys: number[]): Map<number, CatalogProduct> {
  const { productsByKey, productsById } = getProductCache(database);
  const missingKeys = keys.filter((key) => !productsByKey.has(key));
  if (missingKeys.length === 0) return productsByKey;
  for (const { key, product } of listProductsByKey(database, missingKeys)) {
    productsByKey.set(key, product);
    productsById.set(product.id, product);
  }
  return productsByKey;
}

export function loadProduct(database: Database, productId: string): CatalogProduct | undefined {
  const { productsById } = getProductCache(database);
  const product = productsById.get(productId) ?? findCatalogProduct(database, productId);
  if (product) productsById.set(productId, product);
  return product;
}

/** Loads the next `count` products of the current revision, and returns whether more may follow. */
export function preloadProducts(database: Database, count: number): boolean {
  const cache = getProductCache(database);
  const keys = listKeysAfter(database, cache.lastPreloadedKey, count);
  loadProducts(database, keys);
  cache.lastPreloadedKey = keys.at(-1) ?? cache.lastPreloadedKey;
  return keys.length === count;
}
