import { subWeeks } from 'date-fns/subWeeks';
import { and, count, eq, isNotNull, isNull, lte, type SQL, sql } from 'drizzle-orm';
import { users } from '../../accounts/users/users.tables.js';
import { professionals } from '../../booking/professionals/professionals.tables.js';
import { offers, products, stores } from '../../catalog/catalog.tables.js';
import {
  productDocuments,
  productFilters,
} from '../../catalog/product-index/product-index.tables.js';
import { retiredOffers } from '../../catalog/retired-offers.tables.js';
import { mapKeys } from '../../common/map-keys.js';
import type { Database } from '../../database/database.js';
import { countWhere, matchWords, normalizeInSql, type RowRange } from '../search.queries.js';
import type { ListFilter, ListView } from './record-list.js';

// Each search scans its table, so the server runs them in a worker.

type ViewConditions = Partial<Record<ListView, SQL | undefined>>;

const countViews = (conditions: ViewConditions) =>
  mapKeys(Object.keys(conditions) as ListView[], (view) => countWhere(conditions[view]));

const matchView = (conditions: ViewConditions, { view }: ListFilter) =>
  conditions[view] ?? sql`false`;

const matchProduct = (database: Database, query: string) =>
  matchWords(database, [products.sku, products.name, products.brand], query);

export function searchProducts(
  database: Database,
  filter: ListFilter,
  { offset, limit }: RowRange,
) {
  const { lowestPriceCents, offerCount, hasFullIngredientList } = productFilters;
  const views = {
    active: isNull(products.retiredAt),
    no_ingredient_list: eq(hasFullIngredientList, false),
    no_offer: eq(offerCount, 0),
    retired: isNotNull(products.retiredAt),
  };
  const matchesQuery = matchProduct(database, filter.query);
  const isDocument = eq(productDocuments.productId, products.id);
  const isFilterRow = eq(productFilters.key, productDocuments.key);
  const { orm } = database;
  return {
    items: orm
      .select({ record: products, lowestPriceCents, offerCount, hasFullIngredientList })
      .from(products)
      .innerJoin(productDocuments, isDocument)
      .leftJoin(productFilters, isFilterRow)
      .where(and(matchView(views, filter), matchesQuery))
      .orderBy(products.sku)
      .limit(limit)
      .offset(offset)
      .all(),
    counts:
      orm
        .select(countViews(views))
        .from(products)
        .innerJoin(productDocuments, isDocument)
        .leftJoin(productFilters, isFilterRow)
        .where(matchesQuery)
        .get() ?? {},
  };
}

type OfferTable = typeof offers | typeof retiredOffers;

function selectOffers({ orm }: Database, table: OfferTable) {
  const { sku, name, brand } = products;
  return orm
    .select({ record: table, product: { sku, name, brand }, storeName: stores.name })
    .from(table)
    .innerJoin(products, eq(products.id, table.productId))
    .innerJoin(stores, eq(stores.id, table.storeId));
}

/** Oldest price first. The offers of a retired product are in no view: the app does not show them. */
export function searchOffers(database: Database, filter: ListFilter, { offset, limit }: RowRange) {
  const { query, storeId, view } = filter;
  const isListedProduct = and(isNull(products.retiredAt), matchProduct(database, query));
  const productIds = sql`(select ${products.id} from ${products} where ${isListedProduct})`;
  const matchFilter = (table: OfferTable) =>
    and(sql`${table.productId} in ${productIds}`, storeId ? eq(table.storeId, storeId) : undefined);
  const isStale = lte(offers.checkedAt, subWeeks(new Date(), 1).toISOString());
  const countOffers = (table: OfferTable, views: ViewConditions) =>
    database.orm.select(countViews(views)).from(table).where(matchFilter(table)).get();

  const table = view === 'retired' ? retiredOffers : offers;
  return {
    items: selectOffers(database, table)
      .where(and(matchFilter(table), view === 'stale' ? isStale : undefined))
      .orderBy(table.checkedAt, products.sku, stores.name)
      .limit(limit)
      .offset(offset)
      .all(),
    counts: {
      ...countOffers(offers, { active: sql`true`, stale: isStale }),
      ...countOffers(retiredOffers, { retired: sql`true` }),
    },
  };
}

/** Cheapest first, then the retired ones. It reads by index, so a request may call it. */
export function listProductOffers(database: Database, productId: string) {
  return [offers, retiredOffers].flatMap((table) =>
    selectOffers(database, table)
      .where(eq(table.productId, productId))
      .orderBy(table.priceCents)
      .all(),
  );
}

export function searchStores(database: Database, filter: ListFilter, { offset, limit }: RowRange) {
  const views = { active: isNull(stores.retiredAt), retired: isNotNull(stores.retiredAt) };
  const matchesQuery = matchWords(database, [stores.name, stores.host], filter.query);
  const { orm } = database;
  const offerCounts = orm
    .select({ storeId: offers.storeId, offerCount: count().as('offer_count') })
    .from(offers)
    .innerJoin(products, eq(products.id, offers.productId))
    .where(isNull(products.retiredAt))
    .groupBy(offers.storeId)
    .as('offer_counts');
  const isOfStore = eq(offerCounts.storeId, stores.id);
  return {
    items: orm
      .select({ record: stores, offerCount: offerCounts.offerCount })
      .from(stores)
      .leftJoin(offerCounts, isOfStore)
      .where(and(matchView(views, filter), matchesQuery))
      .orderBy(normalizeInSql(database, sql`${stores.name}`))
      .limit(limit)
      .offset(offset)
      .all(),
    counts:
      orm
        .select(countViews(views))
        .from(stores)
        .leftJoin(offerCounts, isOfStore)
        .where(matchesQuery)
        .get() ?? {},
  };
}

export function searchProfessionals(database: Database, filter: ListFilter, range: RowRange) {
  const { name, registration, city, phone, retiredAt } = professionals;
  const views = { active: isNull(retiredAt), retired: isNotNull(retiredAt) };
  const matchesQuery = matchWords(database, [name, registration, city, phone], filter.query);
  const isOwner = and(eq(users.phone, phone), isNotNull(users.phoneVerifiedAt));
  const { orm } = database;
  return {
    items: orm
      .select({ record: professionals, hasAccount: sql`${users.id} is not null`.mapWith(Boolean) })
      .from(professionals)
      .leftJoin(users, isOwner)
      .where(and(matchView(views, filter), matchesQuery))
      .orderBy(normalizeInSql(database, sql`${name}`), professionals.id)
      .limit(range.limit)
      .offset(range.offset)
      .all(),
    counts:
      orm
        .select(countViews(views))
        .from(professionals)
        .leftJoin(users, isOwner)
        .where(matchesQuery)
        .get() ?? {},
  };
}
