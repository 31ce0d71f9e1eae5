import { createOfferChange, saveOffers, saveProducts } from '../../src/catalog/catalog-writes.js';
import { prepareStoreUpsert } from '../../src/catalog/catalog.queries.js';
import { createIndexEntry } from '../../src/catalog/product-index/index-entry.js';
import type { Database } from '../../src/database/database.js';
import { generateSampleCatalog, SAMPLE_PRODUCT_COUNT } from './generate-sample-catalog.js';

export function insertSampleCatalog(database: Database, productCount = SAMPLE_PRODUCT_COUNT): void {
  const { stores, products, offers } = generateSampleCatalog(productCount);
  const upsertStore = prepareStoreUpsert(database);
  database.runTransaction(() => {
    for (const store of stores) upsertStore(store);
    saveProducts(database, products.map(createIndexEntry));
    saveOffers(
      database,
      offers.map((offer) => createOfferChange(offer)),
    );
  });
}
