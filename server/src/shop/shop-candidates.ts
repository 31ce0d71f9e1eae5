import { memoizeCatalogRead } from '../catalog/catalog-cache.js';
import { loadProduct } from '../catalog/product-index/product-cache.js';
import type { ProductFilter } from '../catalog/product-index/product-filter.js';
import {
  countProducts,
  selectProducts,
} from '../catalog/product-index/product-selection.queries.js';
import type { SearchTag } from '../catalog/search/search-tags.js';
import { matchAll, matchTags } from '../catalog/search/search-term.js';
import type { Database } from '../database/database.js';
import { isCheaperTwin } from './shop-rules.js';

// Many users share each of these results, as they share skin types and routine products.

const ROW_CANDIDATE_COUNT = 32;
const MAX_CACHED_LIST_COUNT = 10_000;

/** The first products that have `tag` and pass `filter`. */
export const listRowCandidates = memoizeCatalogRead(
  (database: Database, tag: SearchTag, filter: ProductFilter) => {
    const selection = { match: { any: matchTags(tag) }, filters: [filter] };
    const page = { limit: ROW_CANDIDATE_COUNT };
    return selectProducts(database, selection, { sort: 'relevance' }, page).map(
      (row) => row.product,
    );
  },
  MAX_CACHED_LIST_COUNT,
);

/** Cheapest first, whomever they suit. */
export const listCheaperTwins = memoizeCatalogRead((database: Database, productId: string) => {
  const original = loadProduct(database, productId);
  if (!original?.lowestPriceCents) return [];
  const [mainActive] = original.keyActives;
  const tags: SearchTag[] = [`category_${original.category}`];
  if (mainActive) tags.push(`key_${mainActive}`);
  const selection = {
    match: { any: matchAll(...tags.map((tag) => matchTags(tag))) },
    filters: [{ maxPriceCents: original.lowestPriceCents }],
  };
  return selectProducts(database, selection, { sort: 'price_asc' })
    .map((row) => row.product)
    .filter((product) => isCheaperTwin(product, original));
}, MAX_CACHED_LIST_COUNT);

export const countCatalogProducts = memoizeCatalogRead(
  (database: Database) => countProducts(database, { filters: [] }),
  1,
);
