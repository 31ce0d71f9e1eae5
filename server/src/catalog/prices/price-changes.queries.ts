import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { createPlaceholders } from '../../database/prepare-upsert.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import type { OfferKey } from '../catalog.tables.js';
import { type PriceChangeRow, priceChanges } from './price-changes.tables.js';
import { getHistoryStartDate } from './price-history.js';

const isOfProduct = eq(priceChanges.productId, sql.placeholder('productId'));
const isOfOffer = and(isOfProduct, eq(priceChanges.storeId, sql.placeholder('storeId')));

const getChangesQuery = definePreparedQuery((orm) => {
  const { storeId, date, priceCents } = priceChanges;
  // A store's changes up to startDate form one group, and max() selects the price of the last.
  return orm
    .select({ storeId, date: sql<string>`max(${date})`, priceCents })
    .from(priceChanges)
    .where(isOfProduct)
    .groupBy(storeId, sql`max(${date}, ${sql.placeholder('startDate')})`)
    .orderBy(sql`max(${date})`)
    .prepare();
});

/** The changes within the history that ends on `today`, after the prices it starts with. */
export function listPriceChanges(database: Database, productId: string, today: string) {
  return getChangesQuery(database).all({ productId, startDate: getHistoryStartDate(today) });
}

const getLastPriceQuery = definePreparedQuery((orm) =>
  orm
    .select({ priceCents: priceChanges.priceCents })
    .from(priceChanges)
    .where(and(isOfOffer, isNotNull(priceChanges.priceCents)))
    .orderBy(desc(priceChanges.date))
    .prepare(),
);

/** Also of an offer that was removed. */
export function findLastPriceCents(database: Database, key: OfferKey): number | undefined {
  return getLastPriceQuery(database).get(key)?.priceCents ?? undefined;
}

const getUpsertQuery = definePreparedQuery((orm) => {
  const date = sql.placeholder('date');
  const lastDate = sql`(select max(${priceChanges.date}) from ${priceChanges} where ${isOfOffer})`;
  const forwardDate = sql`iif(${date} < ${lastDate}, max(${lastDate}, ${sql.placeholder('today')}), ${date})`;
  return orm
    .insert(priceChanges)
    .values({ ...createPlaceholders(priceChanges), date: forwardDate })
    .onConflictDoUpdate({
      target: [priceChanges.productId, priceChanges.storeId, priceChanges.date],
      set: { priceCents: sql`excluded.price_cents` },
    })
    .prepare();
});

/** A change dated before the offer's last one counts from `today`, so history ends in the current price. */
export function savePriceChange(database: Database, change: PriceChangeRow, today: string): void {
  getUpsertQuery(database).run({ ...change, today });
}
