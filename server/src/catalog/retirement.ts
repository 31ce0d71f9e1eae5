import { normalizeText } from '../common/text/normalize-text.js';
import type { Database } from '../database/database.js';
import { createOfferChange, deleteOffers, saveOffers, saveProducts } from './catalog-writes.js';
import {
  findProductBySku,
  getStoreRow,
  getStoresByName,
  listStoreOffers,
  prepareStoreUpsert,
} from './catalog.queries.js';
import type { OfferRow, ProductRow, StoreRow } from './catalog.tables.js';
import { getStoreHost } from './import/store-host.js';
import { createIndexEntry } from './product-index/index-entry.js';
import { listOffersRetiredWithStore, prepareRetiredOfferUpsert } from './retired-offers.queries.js';

export function getProductBySku(database: Database, sku: string): ProductRow {
  const product = findProductBySku(database, sku.trim().toUpperCase());
  if (!product) throw new Error(`No product has the sku ${sku}.`);
  return product;
}

export function getStoreByName(database: Database, name: string): StoreRow {
  const store = getStoresByName(database).get(normalizeText(name));
  if (!store) throw new Error(`No store is named ${name}.`);
  return store;
}

/** A retired product keeps its offers, hidden, for a later restore. */
export function setProductRetired(database: Database, product: ProductRow, isRetired: boolean) {
  const retiredAt = isRetired ? new Date().toISOString() : null;
  saveProducts(database, [createIndexEntry({ ...product, retiredAt })]);
}

export function retireOffers(database: Database, offers: OfferRow[], isRetiredWithStore = false) {
  const upsertRetiredOffer = prepareRetiredOfferUpsert(database);
  database.runTransaction(() => {
    for (const offer of offers) upsertRetiredOffer({ ...offer, isRetiredWithStore });
    deleteOffers(database, offers);
  });
}

/** A link on a store's former host must not return to the app. */
export function isOfferRestorable(offer: OfferRow, store: StoreRow): boolean {
  return store.retiredAt === null && getStoreHost(new URL(offer.url)) === store.host;
}

/** The offers keep their `checkedAt`, and their prices rejoin the history today. */
function relistOffers(database: Database, offers: OfferRow[]): void {
  const now = new Date().toISOString();
  const changes = offers.map((offer) => ({
    ...createOfferChange({ ...offer, checkedAt: now }),
    offer,
  }));
  saveOffers(database, changes);
}

export function restoreOffer(database: Database, offer: OfferRow): void {
  const store = getStoreRow(database, offer.storeId);
  if (!isOfferRestorable(offer, store)) {
    throw new Error(`${store.name} is retired, or is no longer on the host of ${offer.url}.`);
  }
  relistOffers(database, [offer]);
}

/** Returns the number of offers retired with the store. */
export function retireStore(database: Database, store: StoreRow): number {
  return database.runTransaction(() => {
    const offers = listStoreOffers(database, store.id);
    retireOffers(database, offers, true);
    prepareStoreUpsert(database)({ ...store, retiredAt: new Date().toISOString() });
    return offers.length;
  });
}

/** Returns the number of offers restored with the store. */
export function restoreStore(database: Database, retiredStore: StoreRow): number {
  const store = { ...retiredStore, retiredAt: null };
  return database.runTransaction(() => {
    const offers = listOffersRetiredWithStore(database, store.id).filter((offer) =>
      isOfferRestorable(offer, store),
    );
    prepareStoreUpsert(database)(store);
    relistOffers(database, offers);
    return offers.length;
  });
}
