import { memoize } from '../../common/text/memoize.js';
import type { Database } from '../../database/database.js';
import type { CatalogProduct } from '../catalog-product.js';
import { type BindValue, toCondition } from './filter-conditions.js';
import { loadProducts } from './product-cache.js';
import type { ProductFilter, TextMatch } from './product-filter.js';

/** Above any price and any name length. */
const RANK_STEP = 100_000_000;

const MAX_CACHED_STATEMENT_COUNT = 200;

export interface ProductSelection {
  filters: ProductFilter[];
  match?: TextMatch;
}

/** Relevance is the text match, then each of `preferences` in turn. */
export interface ProductOrder {
  sort: 'relevance' | 'price_asc' | 'price_desc';
  preferences?: ProductFilter[];
}

/** Products are ordered by ascending rank, then by key. */
type SortKey = [rank: number, key: number];

interface PageLimits {
  limit?: number;
  after?: SortKey;
}

interface RankedProduct {
  product: CatalogProduct;
  sortKey: SortKey;
}

// These statements depend on the filters, and Drizzle takes longer to build one than SQLite to run it.
const createPreparer = ({ connection }: Database) =>
  memoize((text) => connection.prepare(text).raw(), MAX_CACHED_STATEMENT_COUNT);
const preparers = new WeakMap<Database, ReturnType<typeof createPreparer>>();

function runQuery<Row>(database: Database, writeSql: (bind: BindValue) => string): Row[] {
  const parameters: Record<string, string | bigint> = {};
  let parameterCount = 0;
  const text = writeSql((value) => {
    const name = `p${parameterCount++}`;
    // A number would be bound as a float, and converted again for each row.
    parameters[name] = typeof value === 'number' ? BigInt(value) : value;
    return `@${name}`;
  });
  const prepareStatement = preparers.get(database) ?? createPreparer(database);
  preparers.set(database, prepareStatement);
  return prepareStatement(text).all(parameters) as Row[];
}

/** A cross join keeps SQLite from running the text search once for each product. */
function writeSource({ filters, match }: ProductSelection, bind: BindValue): string {
  const condition = filters.map((filter) => toCondition(filter, bind)).join(' and ') || 'true';
  if (!match?.any) return `from product_filters where ${condition}`;
  return `from product_search(${bind(match.any)})
    cross join product_filters on key = product_search.rowid where ${condition}`;
}

/** The expressions that rank a product above a mere match, from the closest. */
function listRankingExpressions({ best, good, any }: TextMatch = {}): string[] {
  return [...new Set([best, good])].flatMap((text) => (text && text !== any ? text : []));
}

/** `undefined` when all products rank equally. */
function writeRank({ match }: ProductSelection, order: ProductOrder, bind: BindValue) {
  if (order.sort !== 'relevance') {
    return `coalesce(${order.sort === 'price_asc' ? '' : '-'}lowest_price_cents, ${RANK_STEP})`;
  }
  const conditions = [
    ...listRankingExpressions(match).map(
      (expression) => `key in (select rowid from product_search(${bind(expression)}))`,
    ),
    ...(order.preferences ?? []).map((filter) => toCondition(filter, bind)),
  ];
  // Each condition outweighs all that follow it.
  const terms = conditions.map(
    (condition, index) =>
      `iif(${condition}, 0, ${RANK_STEP * 2 ** (conditions.length - 1 - index)})`,
  );
  return [...terms, ...(match?.isName ? ['name_length'] : [])].join(' + ') || undefined;
}

function selectRanked(
  database: Database,
  selection: ProductSelection,
  order: ProductOrder,
  { limit = -1, after }: PageLimits,
): RankedProduct[] {
  const sortKeys = runQuery<SortKey>(database, (bind) => {
    const rank = writeRank(selection, order, bind);
    const key = selection.match?.any ? 'product_search.rowid' : 'key';
    // Ordered by its source's own key alone, the scan stops at the limit.
    return `
      select ${rank ?? 0} as page_rank, ${key} as page_key ${writeSource(selection, bind)}
      ${after ? `and (page_rank, page_key) > (${after.map(bind).join()})` : ''}
      order by ${rank ? 'page_rank,' : ''} page_key limit ${bind(limit)}`;
  });
  const productsByKey = loadProducts(
    database,
    sortKeys.map(([, key]) => key),
  );
  return sortKeys.flatMap((sortKey) => {
    const product = productsByKey.get(sortKey[1]);
    return product ? { product, sortKey } : [];
  });
}

/** The products that meet every condition of relevance, and so rank below `RANK_STEP`. */
function narrowToMostRelevant({ filters, match }: ProductSelection, order: ProductOrder) {
  const [closestExpression = match?.any] = listRankingExpressions(match);
  return {
    filters: [...filters, ...(order.preferences ?? [])],
    match: { any: closestExpression, isName: match?.isName },
  };
}

/** Retired products are never selected. Without `limit`, returns every match. */
export function selectProducts(
  database: Database,
  selection: ProductSelection,
  order: ProductOrder,
  page: PageLimits = {},
): RankedProduct[] {
  // In a large catalogue the most relevant products fill the page, and the others need no rank.
  if (order.sort === 'relevance' && page.limit && (page.after?.[0] ?? 0) < RANK_STEP) {
    const mostRelevant = narrowToMostRelevant(selection, order);
    const rows = selectRanked(database, mostRelevant, { sort: 'relevance' }, page);
    if (rows.length === page.limit) return rows;
  }
  return selectRanked(database, selection, order, page);
}

export function countProducts(database: Database, { filters, match }: ProductSelection): number {
  const isTextOnly = filters.every((filter) =>
    Object.values(filter).every((value) => value === undefined),
  );
  const [row] = runQuery<[number]>(database, (bind) =>
    match?.any && isTextOnly
      ? `select count(*) from product_search(${bind(match.any)})`
      : `select count(*) ${writeSource({ filters, match }, bind)}`,
  );
  return row?.[0] ?? 0;
}
