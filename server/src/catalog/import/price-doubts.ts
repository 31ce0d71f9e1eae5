import type { CellProblem } from '../../csv/import-problems.js';
import type { Database } from '../../database/database.js';
import type { OfferRow } from '../catalog.tables.js';
import { listOffers } from '../catalog.queries.js';
import { findLastPriceCents } from '../prices/price-changes.queries.js';

const MAX_PRICE_RATIO = 2;

const formatPrice = (cents: number) => `R$ ${(cents / 100).toFixed(2).replace('.', ',')}`;

const isFarFrom = (cents: number, otherCents: number) =>
  Math.max(cents, otherCents) > Math.min(cents, otherCents) * MAX_PRICE_RATIO;

/** A misplaced comma, as in 4,29 for 42,90. A store's first price is compared with the others'. */
export function listPriceDoubts(
  database: Database,
  offer: OfferRow,
  storedOffer: OfferRow | undefined,
): CellProblem[] {
  const lastPriceCents = storedOffer?.priceCents ?? findLastPriceCents(database, offer);
  if (lastPriceCents !== undefined) {
    if (!isFarFrom(offer.priceCents, lastPriceCents)) return [];
    const message = `This is under half or over twice the last price, ${formatPrice(lastPriceCents)}.`;
    return [{ code: 'price_jump', column: 'price', message, parameters: { lastPriceCents } }];
  }

  const otherPrices = listOffers(database, offer.productId).map((other) => other.priceCents);
  const [lowestPriceCents] = otherPrices;
  if (!lowestPriceCents || !otherPrices.every((cents) => isFarFrom(offer.priceCents, cents)))
    return [];
  const message = `This is under half or over twice every other store's price, from ${formatPrice(lowestPriceCents)}.`;
  return [{ code: 'price_outlier', column: 'price', message, parameters: { lowestPriceCents } }];
}
