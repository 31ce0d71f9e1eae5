import { subHours } from 'date-fns';
import type { OfferRow, ProductRow, StoreRow } from '../../src/catalog/catalog.tables.js';
import { normalizeText } from '../../src/common/text/normalize-text.js';
import { SeededRandom } from '../seeded-random.js';
import {
  createSampleId,
  generateSampleProduct,
  type SampleProduct,
} from './generate-sample-product.js';
import { RETAILER_NAMES, SAMPLE_BRANDS } from './sample-brands.js';

export const SAMPLE_PRODUCT_COUNT = 1240;

const STALE_OFFER_PROBABILITY = 0.12;

/** "Sérum Niacinamida 5%" by Aurela. It has three offers, and the most expensive one is stale. */
const THREE_OFFER_PRODUCT_INDEX = 0;
const THREE_OFFERS = [
  { storeName: 'Farmácia Modelo', priceCents: 6450, ageHours: 26 },
  { storeName: 'Drogaria Exemplo', priceCents: 7190, ageHours: 24 * 12 },
  { storeName: 'Loja Aurela', priceCents: 5990, ageHours: 2 },
];

/** "Sérum Vitamina C 10% Jardim" by Botanê. */
const NO_OFFER_PRODUCT_INDEX = 115;

export interface SampleCatalog {
  stores: StoreRow[];
  products: ProductRow[];
  offers: OfferRow[];
}

function createStore(name: string): StoreRow {
  const host = `${normalizeText(name).replaceAll(' ', '-')}.example.com`;
  return { id: createSampleId(name), name, host, retiredAt: null };
}

function generateOffers({ row, listPriceCents }: SampleProduct, index: number) {
  if (index === THREE_OFFER_PRODUCT_INDEX) return THREE_OFFERS;
  if (index === NO_OFFER_PRODUCT_INDEX) return [];

  const random = new SeededRandom(`offers-${index}`);
  const retailerNames = random.pickItems(RETAILER_NAMES, random.getInteger(1, 4));
  return [`Loja ${row.brand}`, ...retailerNames].map((storeName, storeIndex) => {
    // The brand's own store sells at the list price, so the lowest offer never exceeds it.
    const priceFactor = storeIndex === 0 ? 1 : 0.9 + random.getFloat() * 0.35;
    const isStale = random.getFloat() < STALE_OFFER_PROBABILITY;
    return {
      storeName,
      priceCents:
        Math.floor((listPriceCents * priceFactor) / 100) * 100 + random.pickItem([90, 90, 50, 0]),
      ageHours: isStale ? random.getInteger(24 * 8, 24 * 20) : random.getInteger(1, 24 * 4),
    };
  });
}

/** Fictitious stores, products and offers. Only `checkedAt` depends on `now`. */
export function generateSampleCatalog(productCount: number, now = new Date()): SampleCatalog {
  const storeNames = [...SAMPLE_BRANDS.map((brand) => `Loja ${brand.name}`), ...RETAILER_NAMES];
  const storesByName = new Map(storeNames.map((name) => [name, createStore(name)]));
  const samples = Array.from({ length: productCount }, (_, index) => generateSampleProduct(index));

  const offers = samples.flatMap((sample, index) =>
    generateOffers(sample, index).map(({ storeName, priceCents, ageHours }): OfferRow => {
      const store = storesByName.get(storeName) as StoreRow;
      return {
        productId: sample.row.id,
        storeId: store.id,
        priceCents,
        url: `https://${store.host}/produto/${sample.row.sku.toLowerCase()}`,
        checkedAt: subHours(now, ageHours).toISOString(),
      };
    }),
  );
  return { stores: [...storesByName.values()], products: samples.map(({ row }) => row), offers };
}
