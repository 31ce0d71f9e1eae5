import { isPast } from 'date-fns/isPast';
import { isSameSecond } from 'date-fns/isSameSecond';
import { z } from 'zod';
import { normalizeText } from '../../common/text/normalize-text.js';
import { applyParser, type CellResult, rejectCell } from '../../csv/cell-schemas.js';
import { CellError, type CellProblem } from '../../csv/import-problems.js';
import type { Importer } from '../../csv/importer.js';
import { createOfferChange, saveOffers } from '../catalog-writes.js';
import {
  findOffer,
  findProductId,
  getCatalogRevision,
  getStoresByName,
} from '../catalog.queries.js';
import type { OfferRow, StoreRow } from '../catalog.tables.js';
import { getStaleAt } from '../prices/offer-staleness.js';
import {
  httpsUrlCell,
  SKU_ALIASES,
  skuCell,
  STORE_ALIASES,
  storeNameCell,
} from './catalog-cells.js';
import { parseCheckDate } from './parse-check-date.js';
import { parsePriceCents } from './parse-price.js';
import { listPriceDoubts } from './price-doubts.js';
import { SimilarSkus } from './similar-skus.js';
import { getStoreHost } from './store-host.js';

const TRACKING_PARAMETER = /[?&](?:utm_\w+|gclid|fbclid|srsltid)=/i;

function parseUntrackedUrl(url: string): CellResult<string> {
  if (!TRACKING_PARAMETER.test(url)) return { value: url };
  const message = 'Remove the tracking parameters (utm_*, gclid, fbclid, srsltid).';
  return rejectCell('tracking_parameter', message);
}

const offerRowSchema = z.object({
  sku: skuCell,
  store: storeNameCell,
  price: z.string().max(40).transform(applyParser(parsePriceCents)),
  url: httpsUrlCell.transform(applyParser(parseUntrackedUrl)),
  checked_at: z.string().max(40).transform(applyParser(parseCheckDate)).nullish(),
});

export type OfferImportRow = z.infer<typeof offerRowSchema>;

function createUnknownSkuError(similarSku: string | undefined): CellError {
  const advice = similarSku
    ? `${similarSku} differs only by leading zeros, so format the column as text.`
    : 'Run import-products first.';
  return new CellError({
    code: 'unknown_sku',
    column: 'sku',
    message: `No product has this sku. ${advice}`,
    parameters: similarSku ? { similarSku } : {},
  });
}

function checkStore(store: StoreRow | undefined, url: string): asserts store is StoreRow {
  if (!store) {
    const message = 'No store has this name. Run import-stores first.';
    throw new CellError({ code: 'unknown_store', column: 'store', message });
  }
  if (store.retiredAt !== null) {
    const message = `${store.name} is retired. Run restore-store or import-stores first.`;
    throw new CellError({ code: 'store_retired', column: 'store', message });
  }
  if (getStoreHost(new URL(url)) === store.host) return;
  throw new CellError({
    code: 'wrong_host',
    column: 'url',
    message: `${store.name} is on ${store.host}.`,
    parameters: { store: store.name, host: store.host },
  });
}

/** A downloaded list has no milliseconds, and must import again unchanged. */
function mergeCheckTime(checkedAt: string, stored: OfferRow | undefined): string {
  return stored && isSameSecond(checkedAt, stored.checkedAt) ? stored.checkedAt : checkedAt;
}

/** The operator typed a new price into a downloaded list, and left its old date. */
function listNotices(record: OfferRow, stored: OfferRow | undefined): CellProblem[] {
  const isDateKept =
    record.checkedAt === stored?.checkedAt && record.priceCents !== stored.priceCents;
  if (!isDateKept || !isPast(getStaleAt(record.checkedAt))) return [];
  const message = 'The price is new and its date is not, so the app marks it as possibly changed.';
  return [{ code: 'check_date_kept', column: 'checked_at', message }];
}

export const offersImporter: Importer<OfferImportRow, OfferRow> = {
  rowSchema: offerRowSchema,
  columnAliases: {
    sku: SKU_ALIASES,
    store: STORE_ALIASES,
    price: ['preço', 'preço atual', 'preço de venda', 'valor'],
    url: ['link', 'link do produto', 'link da oferta', 'endereço', 'página'],
    checked_at: ['verificado em', 'conferido em', 'atualizado em', 'data da consulta', 'data'],
  },
  keyColumn: 'sku',
  getRowKey: (row) => JSON.stringify([row.sku, normalizeText(row.store)]),
  getRevision: getCatalogRevision,

  createRowPlanner(database) {
    const importedAt = new Date().toISOString();
    const storesByName = getStoresByName(database);
    const similarSkus = new SimilarSkus(database);

    return (row) => {
      const productId = findProductId(database, row.sku);
      if (!productId) throw createUnknownSkuError(similarSkus.find(row.sku));
      const store = storesByName.get(normalizeText(row.store));
      checkStore(store, row.url);

      const key = { productId, storeId: store.id };
      const stored = findOffer(database, key);
      const record = {
        ...key,
        priceCents: row.price,
        url: row.url,
        checkedAt: row.checked_at ? mergeCheckTime(row.checked_at, stored) : importedAt,
      };
      const confirmations = listPriceDoubts(database, record, stored);
      return { record, stored, confirmations, notices: listNotices(record, stored) };
    };
  },

  prepareSave(database, changes) {
    const offerChanges = changes.map(({ record, stored }) => createOfferChange(record, stored));
    return () => saveOffers(database, offerChanges);
  },
};
