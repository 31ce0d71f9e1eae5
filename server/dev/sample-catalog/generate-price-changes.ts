import type { OfferRow } from '../../src/catalog/catalog.tables.js';
import type { PriceChangeRow } from '../../src/catalog/prices/price-changes.tables.js';
import { addDaysToDate } from '../../src/common/dates/calendar-date.js';
import { SeededRandom } from '../seeded-random.js';

const FIRST_PRICE_AGE_DAYS = 120;

/** Older than any sample check, so that no price changed after it was last checked. */
const LAST_CHANGE_AGES_DAYS = [21, 26, 38, 47, 60];

/** An offer's past prices, ending in its current one. */
export function generatePriceChanges(offer: OfferRow, today: string): PriceChangeRow[] {
  const { productId, storeId } = offer;
  const random = new SeededRandom(productId + storeId);
  const createChange = (ageDays: number, priceCents: number) => ({
    productId,
    storeId,
    date: addDaysToDate(today, -ageDays),
    priceCents,
  });
  const pickPastPrice = () =>
    Math.round((offer.priceCents * (0.94 + random.getFloat() * 0.26)) / 100) * 100 - 10;

  const lastChangeAgeDays = random.pickItem(LAST_CHANGE_AGES_DAYS);
  return [
    createChange(FIRST_PRICE_AGE_DAYS, pickPastPrice()),
    createChange(lastChangeAgeDays + random.getInteger(10, 40), pickPastPrice()),
    createChange(lastChangeAgeDays, offer.priceCents),
  ];
}
