import { and, eq, exists, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { prepareUpsert } from '../database/prepare-upsert.js';
import type { OfferKey } from './catalog.tables.js';
import { type RetiredOfferRow, retiredOffers } from './retired-offers.tables.js';

export function findRetiredOffer({ orm }: Database, key: OfferKey): RetiredOfferRow | undefined {
  const { productId, storeId } = retiredOffers;
  return orm
    .select()
    .from(retiredOffers)
    .where(and(eq(productId, key.productId), eq(storeId, key.storeId)))
    .get();
}

export function listOffersRetiredWithStore({ orm }: Database, storeId: string): RetiredOfferRow[] {
  return orm
    .select()
    .from(retiredOffers)
    .where(and(eq(retiredOffers.storeId, storeId), eq(retiredOffers.isRetiredWithStore, true)))
    .all();
}

export function prepareRetiredOfferUpsert(database: Database) {
  return prepareUpsert(database, retiredOffers, [retiredOffers.productId, retiredOffers.storeId]);
}

/** Deletes the retired copy of every offer that is listed again. */
export function deleteRelistedOffers({ orm }: Database): void {
  const listedOffer = sql`(select 1 from offers
    where offers.product_id = retired_offers.product_id and offers.store_id = retired_offers.store_id)`;
  orm.delete(retiredOffers).where(exists(listedOffer)).run();
}
