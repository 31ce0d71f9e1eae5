import { z } from 'zod';
import { normalizeText } from '../../common/text/normalize-text.js';
import { applyParser } from '../../csv/cell-schemas.js';
import { CellError } from '../../csv/csv-errors.js';
import type { CsvImport } from '../../csv/run-csv-import.js';
import {
  findOffer,
  findProductBySku,
  getStoresByName,
  prepareOfferUpsert,
} from '../catalog.queries.js';
import { createOfferChange, saveOffers } from '../catalog-writes.js';
import { httpsUrlCell, skuCell, storeNameCell } from './catalog-cells.js';
import { parseCheckDate } from './parse-check-date.js';
import { parsePriceCents } from './parse-price.js';
import { getStoreHost } from './store-host.js';

const TRACKING_PARAMETER = /[?&](?:utm_\w+|gclid|fbclid|srsltid)=/i;

const offerRowSchema = z.object({
  sku: skuCell,
  store: storeNameCell,
  price: z.string().transform(applyParser(parsePriceCents)),
  url: httpsUrlCell.refine(
    (url) => !TRACKING_PARAMETER.test(url),
    'Remove the tracking parameters (utm_*, gclid, fbclid, srsltid).',
  ),
  checked_at: z.string().transform(applyParser(parseCheckDate)).nullish(),
});

export type OfferImportRow = z.infer<typeof offerRowSchema>;

export const offersImport: CsvImport<OfferImportRow> = {
  rowSchema: offerRowSchema,
  keyColumn: 'sku',
  getRowKey: (row) => JSON.stringify([row.sku, normalizeText(row.store)]),

  createRowWriter(database) {
    const importedAt = new Date().toISOString();
    const storesByName = getStoresByName(database);
    const upsertOffer = prepareOfferUpsert(database);

    return (row) => {
      const product = findProductBySku(database, row.sku);
      if (!product)
        throw new CellError('sku', `No product has the sku ${row.sku}. Run import-products first.`);
      const store = storesByName.get(normalizeText(row.store));
      if (!store)
        throw new CellError('store', `No store is named ${row.store}. Run import-stores first.`);
      const host = getStoreHost(new URL(row.url));
      if (host !== store.host) {
        throw new CellError('url', `The host is ${host}, but ${store.name} is on ${store.host}.`);
      }

      const key = { productId: product.id, storeId: store.id };
      const offer = {
        ...key,
        priceCents: row.price,
        url: row.url,
        checkedAt: row.checked_at ?? importedAt,
      };
      const stored = findOffer(database, key);
      saveOffers(database, [createOfferChange(offer, stored)]);
      return upsertOffer(offer, stored);
    };
  },
};
