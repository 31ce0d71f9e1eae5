import { and, asc, count, eq, getTableColumns, isNull, min, type SQL, sql } from 'drizzle-orm';
import { normalizeText } from '../common/text/normalize-text.js';
import type { Database } from '../database/database.js';
import { prepareUpsert } from '../database/prepare-upsert.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import type { PricedProductRow } from './catalog-product.js';
import {
  catalogRevisions,
  type OfferRow,
  offers,
  type ProductRow,
  products,
  type StoreRow,
  stores,
} from './catalog.tables.js';

/** Ordered by id. A retired product counts as having no offers. */
function listPricedProducts({ orm }: Database, condition: SQL): PricedProductRow[] {
  return orm
    .select({
      ...getTableColumns(products),
      lowestPriceCents: min(offers.priceCents),
      offerCount: count(offers.storeId),
    })
    .from(products)
    .leftJoin(offers, and(eq(offers.productId, products.id), isNull(products.retiredAt)))
    .where(condition)
    .groupBy(products.id)
    .orderBy(products.id)
    .all();
}

/** The products that are not retired, ordered by id. */
export function listActiveProducts(database: Database): PricedProductRow[] {
  return listPricedProducts(database, isNull(products.retiredAt));
}

export function findPricedProduct(
  database: Database,
  productId: string,
): PricedProductRow | undefined {
  return listPricedProducts(database, eq(products.id, productId))[0];
}

const getProductBySkuQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(products)
    .where(eq(products.sku, sql.placeholder('sku')))
    .prepare(),
);

export function findProductBySku(database: Database, sku: string): ProductRow | undefined {
  return getProductBySkuQuery(database).get({ sku });
}

export function prepareProductUpsert(database: Database) {
  return prepareUpsert(database, products, [products.id]);
}

export function updateProduct(
  { orm }: Database,
  productId: string,
  columns: Partial<ProductRow>,
): void {
  orm.update(products).set(columns).where(eq(products.id, productId)).run();
}

const getProductOffersQuery = definePreparedQuery((orm) =>
  orm
    .select({
      productId: offers.productId,
      store: stores.name,
      priceCents: offers.priceCents,
      url: offers.url,
      checkedAt: offers.checkedAt,
    })
    .from(offers)
    .innerJoin(stores, eq(stores.id, offers.storeId))
    .where(eq(offers.productId, sql.placeholder('productId')))
    .orderBy(asc(offers.priceCents), asc(stores.name))
    .prepare(),
);

/** Cheapest first. */
export function listOffers(database: Database, productId: string) {
  return getProductOffersQuery(database).all({ productId });
}

type OfferKey = Pick<OfferRow, 'productId' | 'storeId'>;

const getOfferQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(offers)
    .where(
      and(
        eq(offers.productId, sql.placeholder('productId')),
        eq(offers.storeId, sql.placeholder('storeId')),
      ),
    )
    .prepare(),
);

export function findOffer(database: Database, key: OfferKey): OfferRow | undefined {
  return getOfferQuery(database).get(key);
}

export function hasStoreOffers({ orm }: Database, storeId: string): boolean {
  return orm.select().from(offers).where(eq(offers.storeId, storeId)).get() !== undefined;
}

export function prepareOfferUpsert(database: Database) {
  return prepareUpsert(database, offers, [offers.productId, offers.storeId]);
}

/** Returns whether the offer existed. */
export function deleteOffer({ orm }: Database, { productId, storeId }: OfferKey): boolean {
  const matchesKey = and(eq(offers.productId, productId), eq(offers.storeId, storeId));
  return orm.delete(offers).where(matchesKey).run().changes > 0;
}

const getRevisionQuery = definePreparedQuery((orm) =>
  orm.select().from(catalogRevisions).prepare(),
);

export function getCatalogRevision(database: Database): number {
  return getRevisionQuery(database).get()?.revision ?? 0;
}

/** Keyed by `normalizeText(name)`. */
export function getStoresByName({ orm }: Database): Map<string, StoreRow> {
  const rows = orm.select().from(stores).all();
  return new Map(rows.map((store) => [normalizeText(store.name), store]));
}

export function prepareStoreUpsert(database: Database) {
  return prepareUpsert(database, stores, [stores.id]);
}

/** Returns the number of offers deleted with the store. */
export function deleteStore({ orm }: Database, storeId: string): number {
  const { changes } = orm.delete(offers).where(eq(offers.storeId, storeId)).run();
  orm.delete(stores).where(eq(stores.id, storeId)).run();
  return changes;
}
