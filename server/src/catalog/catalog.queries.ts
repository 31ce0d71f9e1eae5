import { and, asc, count, eq, getTableColumns, isNull, min, type SQL } from 'drizzle-orm';
import { normalizeText } from '../common/text/normalize-text.js';
import type { Database } from '../database/database.js';
import type { PricedProductRow } from './catalog-product.js';
import { catalogRevisions, offers, products, type StoreRow, stores } from './catalog.tables.js';

/** Ordered by id. A retired product counts as having no offers. */
export function listPricedProducts({ orm }: Database, condition: SQL): PricedProductRow[] {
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

/** Cheapest first. */
export function listOffers({ orm }: Database, productId: string) {
  return orm
    .select({
      productId: offers.productId,
      store: stores.name,
      priceCents: offers.priceCents,
      url: offers.url,
      checkedAt: offers.checkedAt,
    })
    .from(offers)
    .innerJoin(stores, eq(stores.id, offers.storeId))
    .where(eq(offers.productId, productId))
    .orderBy(asc(offers.priceCents), asc(stores.name))
    .all();
}

export function getCatalogRevision({ orm }: Database): number {
  return orm.select().from(catalogRevisions).get()?.revision ?? 0;
}

/** Keyed by `normalizeText(name)`. */
export function getStoresByName({ orm }: Database): Map<string, StoreRow> {
  const rows = orm.select().from(stores).all();
  return new Map(rows.map((store) => [normalizeText(store.name), store]));
}
