import { and, asc, eq, isNull, sql } from 'drizzle-orm';
import { normalizeText } from '../common/text/normalize-text.js';
import type { Database } from '../database/database.js';
import { prepareUpsert } from '../database/prepare-upsert.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import {
  catalogRevisions,
  type OfferKey,
  type OfferRow,
  offers,
  type ProductRow,
  products,
  type StoreRow,
  stores,
} from './catalog.tables.js';

export function listProductRows({ orm }: Database): ProductRow[] {
  return orm.select().from(products).all();
}

export function listProductKeys({ orm }: Database): Pick<ProductRow, 'id' | 'sku'>[] {
  return orm.select({ id: products.id, sku: products.sku }).from(products).all();
}

const getProductByIdQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(products)
    .where(eq(products.id, sql.placeholder('productId')))
    .prepare(),
);

export function getProductRow(database: Database, productId: string): ProductRow {
  const row = getProductByIdQuery(database).get({ productId });
  if (!row) throw new Error(`No product has the id ${productId}.`);
  return row;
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
    .innerJoin(products, eq(products.id, offers.productId))
    .where(and(eq(offers.productId, sql.placeholder('productId')), isNull(products.retiredAt)))
    .orderBy(asc(offers.priceCents), asc(stores.name))
    .prepare(),
);

/** Cheapest first. A retired product has none. */
export function listOffers(database: Database, productId: string) {
  return getProductOffersQuery(database).all({ productId });
}

const isOffer = and(
  eq(offers.productId, sql.placeholder('productId')),
  eq(offers.storeId, sql.placeholder('storeId')),
);

const getOfferQuery = definePreparedQuery((orm) =>
  orm.select().from(offers).where(isOffer).prepare(),
);

export function findOffer(database: Database, key: OfferKey): OfferRow | undefined {
  return getOfferQuery(database).get(key);
}

export function listStoreOffers({ orm }: Database, storeId: string): OfferRow[] {
  return orm.select().from(offers).where(eq(offers.storeId, storeId)).all();
}

export function prepareOfferUpsert(database: Database) {
  return prepareUpsert(database, offers, [offers.productId, offers.storeId]);
}

const getOfferDeletion = definePreparedQuery((orm) => orm.delete(offers).where(isOffer).prepare());

export function deleteOffer(database: Database, key: OfferKey): void {
  getOfferDeletion(database).run(key);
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

export function deleteStore({ orm }: Database, storeId: string): void {
  orm.delete(stores).where(eq(stores.id, storeId)).run();
}
