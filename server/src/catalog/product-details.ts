import type { Database } from '../database/database.js';
import { memoizeCatalogRead } from './catalog-cache.js';
import { getProductRow, listOffers } from './catalog.queries.js';
import { classifyFormula } from './ingredients/classify-formula.js';
import { matchIngredient } from './ingredients/match-ingredient.js';
import { getStaleAt } from './prices/offer-staleness.js';
import { listPriceChanges } from './prices/price-changes.queries.js';
import { getPriceDrop, getPriceHistory } from './prices/price-history.js';

// The parts of a product's page that are the same for every user.

const MAX_CACHED_PRODUCT_COUNT = 4000;

export const loadFormula = memoizeCatalogRead((database: Database, productId: string) => {
  const formula = getProductRow(database, productId);
  const keyIngredients = classifyFormula(formula).keyIngredients.map((name) => ({
    name,
    active: matchIngredient(name).actives[0] ?? null,
  }));
  return { formula, keyIngredients };
}, MAX_CACHED_PRODUCT_COUNT);

/** Cheapest first. */
export const loadOffers = memoizeCatalogRead(
  (database: Database, productId: string) =>
    listOffers(database, productId).map((offer) => ({
      staleAt: getStaleAt(offer.checkedAt),
      ...offer,
    })),
  MAX_CACHED_PRODUCT_COUNT,
);

export const loadPriceTrend = memoizeCatalogRead(
  (database: Database, productId: string, today: string) => {
    const changes = listPriceChanges(database, productId, today);
    return {
      priceHistory: getPriceHistory(changes, today),
      priceDrop: getPriceDrop(changes, today),
    };
  },
  MAX_CACHED_PRODUCT_COUNT,
);
