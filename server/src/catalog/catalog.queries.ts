import { and, asc, eq, isNotNull, isNull, sql } from 'drizzle-orm';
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

export function listSkus({ connection }: Database): string[] {
  return connection.prepare<[], string>('select sku from products').pluck().all();
}

const getProductIdQuery = definePreparedQuery((orm) =>
  orm
    .select({ id: products.id })
    .from(products)
    .where(eq(products.sku, sql.placeholder('sku')))
    .prepare(),
);

export function findProductId(database: Database, sku: string): string | undefined {
  return getProductIdQuery(database).get({ sku })?.id;
}

const getProductNameQuery = definePreparedQuery((orm) =>
  orm
    .select({ sku: products.sku, name: products.name })
    .from(products)
    .where(eq(products.id, sql.placeholder('productId')))
    .prepare(),
);

export function findProductName(database: Database, productId: string) {
  return getProductNameQuery(database).get({ productId });
}

/** The scheme and host of each `imageUrl` that phones load, also for a retired product. */
export function listImageOrigins({ orm }: Database): string[] {
  const { imageUrl, imageId } = products;
  // The host starts at the ninth character, after "https://".
  const origin = sql<string>`substr(${imageUrl}, 1, 7 + instr(substr(${imageUrl}, 9) || '/', '/'))`;
  return orm
    .selectDistinct({ origin })
    .from(products)
    .where(and(isNotNull(imageUrl), isNull(imageId)))
    .all()
    .map((row) => row.origin);
}

const getProductByIdQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(products)
    .where(eq(products.id, sql.placeholder('productId')))
    .prepare(),
);

export function findProductRow(database: Database, productId: string): ProductRow | undefined {
  return getProductByIdQuery(database).get({ productId });
}

export function getProductRow(database: Database, productId: string): ProductRow {
  const row = findProductRow(database, productId);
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

/** Keyed by `normalizeText(name)`. It includes retired stores. */
export function getStoresByName({ orm }: Database): Map<string, StoreRow> {
  const rows = orm.select().from(stores).all();
  return new Map(rows.map((store) => [normalizeText(store.name), store]));
}

export function prepareStoreUpsert(database: Database) {
  return prepareUpsert(database, stores, [stores.id]);
}

const getStoreQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(stores)
    .where(eq(stores.id, sql.placeholder('storeId')))
    .prepare(),
);

export function findStoreRow(database: Database, storeId: string): StoreRow | undefined {
  return getStoreQuery(database).get({ storeId });
}

export function getStoreRow(database: Database, storeId: string): StoreRow {
  const row = findStoreRow(database, storeId);
  if (!row) throw new Error(`No store has the id ${storeId}.`);
  return row;
}
