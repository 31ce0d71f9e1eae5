import { getServerDate } from '../common/dates/server-date.js';
import type { Database } from '../database/database.js';
import {
  deleteOffer,
  listProductRows,
  prepareOfferUpsert,
  prepareProductUpsert,
} from './catalog.queries.js';
import type { OfferKey, OfferRow } from './catalog.tables.js';
import { savePriceChange } from './prices/price-changes.queries.js';
import { createIndexEntry, type IndexEntry } from './product-index/index-entry.js';
import {
  getFingerprints,
  refreshIndexedPrices,
  saveIndexEntries,
} from './product-index/product-index.queries.js';
import { deleteRelistedOffers } from './retired-offers.queries.js';

// Every write to `products` and `offers` is here, and keeps the index and the price history in step.

export interface OfferChange {
  offer: OfferRow;
  /** The date from which a new price counts, or `null` when the price is the same. */
  priceDate: string | null;
}

const listProductIds = (keys: OfferKey[]) => [...new Set(keys.map((key) => key.productId))];

export function saveProducts(database: Database, entries: IndexEntry[]): void {
  const upsertProduct = prepareProductUpsert(database);
  database.runTransaction(() => {
    for (const { row } of entries) upsertProduct(row);
    saveIndexEntries(database, entries);
  });
}

export function createOfferChange(offer: OfferRow, storedOffer?: OfferRow): OfferChange {
  const isSamePrice = offer.priceCents === storedOffer?.priceCents;
  return { offer, priceDate: isSamePrice ? null : getServerDate(new Date(offer.checkedAt)) };
}

export function saveOffers(database: Database, changes: OfferChange[]): void {
  const upsertOffer = prepareOfferUpsert(database);
  const today = getServerDate();
  database.runTransaction(() => {
    for (const { offer, priceDate } of changes) {
      upsertOffer(offer);
      if (priceDate) savePriceChange(database, { ...offer, date: priceDate }, today);
    }
    deleteRelistedOffers(database);
    refreshIndexedPrices(database, listProductIds(changes.map(({ offer }) => offer)));
  });
}

export function deleteOffers(database: Database, keys: OfferKey[]): void {
  const today = getServerDate();
  database.runTransaction(() => {
    for (const key of keys) {
      deleteOffer(database, key);
      savePriceChange(database, { ...key, date: today, priceCents: null }, today);
    }
    refreshIndexedPrices(database, listProductIds(keys));
  });
}

/** Applies the current rules to every stored product, and writes those whose result has changed. */
export function reindexProducts(database: Database): void {
  const listOutdatedEntries = () => {
    const fingerprints = getFingerprints(database);
    return listProductRows(database)
      .map(createIndexEntry)
      .filter(({ row, fingerprint }) => fingerprints.get(row.id) !== fingerprint);
  };
  if (listOutdatedEntries().length === 0) return;
  // Read again under the lock, in case an import has changed a product since. Saving the rows too
  // raises the catalogue's revision, which outdates results that other features have stored.
  database.runTransaction(() => saveProducts(database, listOutdatedEntries()));
}
