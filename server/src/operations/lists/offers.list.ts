import { findOffer, findProductName, getStoreRow } from '../../catalog/catalog.queries.js';
import type { OfferKey, OfferRow } from '../../catalog/catalog.tables.js';
import { type OfferImportRow, offersImporter } from '../../catalog/import/offers.import.js';
import { findRetiredOffer } from '../../catalog/retired-offers.queries.js';
import { restoreOffer, retireOffers } from '../../catalog/retirement.js';
import { formatAmount, formatInstant } from '../format-values.js';
import { searchOffers } from './lists.queries.js';
import type { RecordList } from './record-list.js';

export const getOfferId = ({ productId, storeId }: OfferKey) => `${productId}_${storeId}`;

export const offersList: RecordList<OfferImportRow, OfferRow> = {
  name: 'offers',
  importer: offersImporter,
  moneyColumns: ['price'],
  searchRecords: searchOffers,
  isRetired: (offer) => 'isRetiredWithStore' in offer,

  findRecord(database, id) {
    const [productId = '', storeId = ''] = id.split('_');
    const key = { productId, storeId };
    return findOffer(database, key) ?? findRetiredOffer(database, key);
  },

  toSubject(database, offer) {
    const product = findProductName(database, offer.productId);
    const store = getStoreRow(database, offer.storeId);
    return {
      recordId: getOfferId(offer),
      label: `${product?.name} (${product?.sku}) · ${store.name}`,
    };
  },

  toCells(database, offer): Record<keyof OfferImportRow, string> {
    const { date, time, seconds } = formatInstant(offer.checkedAt);
    return {
      sku: findProductName(database, offer.productId)?.sku ?? '',
      store: getStoreRow(database, offer.storeId).name,
      price: formatAmount(offer.priceCents),
      url: offer.url,
      checked_at: `${date} ${time}:${seconds}`,
    };
  },

  setRetired(database, offer, isRetired) {
    if (isRetired) retireOffers(database, [offer]);
    else restoreOffer(database, offer);
    return 0;
  },
};

/** Dates every offer now, whatever its `checked_at` cell holds. */
export const offersCheckedNowImporter: typeof offersImporter = {
  ...offersImporter,
  createRowPlanner(database) {
    const planRow = offersImporter.createRowPlanner(database);
    return (row) => planRow({ ...row, checked_at: null });
  },
};
