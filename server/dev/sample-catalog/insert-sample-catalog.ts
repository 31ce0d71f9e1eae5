import { saveOffers, saveProducts } from '../../src/catalog/catalog-writes.js';
import { prepareStoreUpsert } from '../../src/catalog/catalog.queries.js';
import { savePriceChange } from '../../src/catalog/prices/price-changes.queries.js';
import { createIndexEntry } from '../../src/catalog/product-index/index-entry.js';
import { getServerDate } from '../../src/common/dates/server-date.js';
import type { Database } from '../../src/database/database.js';
import { generatePriceChanges } from './generate-price-changes.js';
import { generateSampleCatalog, SAMPLE_PRODUCT_COUNT } from './generate-sample-catalog.js';

export function insertSampleCatalog(database: Database, productCount = SAMPLE_PRODUCT_COUNT): void {
  const { stores, products, offers } = generateSampleCatalog(productCount);
  const upsertStore = prepareStoreUpsert(database);
  const today = getServerDate();
  database.runTransaction(() => {
    for (const store of stores) upsertStore(store);
    saveProducts(database, products.map(createIndexEntry));
    saveOffers(
      database,
      offers.map((offer) => ({ offer, priceDate: null })),
    );
    for (const change of offers.flatMap((offer) => generatePriceChanges(offer, today))) {
      savePriceChange(database, change, today);
    }
  });
}
