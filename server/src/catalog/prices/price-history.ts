import { addDaysToDate } from '../../common/dates/calendar-date.js';
import type { PriceChangeRow } from './price-changes.tables.js';
import type { PriceDrop, PriceHistory } from './price.schema.js';

const HISTORY_DAY_COUNT = 90;
const DROP_DAY_COUNT = 30;

/** A smaller change, as from R$ 59,90 to R$ 59,50, is neither a drop nor the end of one. */
const MIN_CHANGE_RATIO = 0.03;

type PriceChange = Omit<PriceChangeRow, 'productId'>;
type PricePoint = PriceHistory['points'][number];

export const getHistoryStartDate = (today: string) => addDaysToDate(today, 1 - HISTORY_DAY_COUNT);

/** The lowest price among the stores, from each date on which it changed. `changes` is oldest first. */
function listLowestPrices(changes: PriceChange[], today: string): PricePoint[] {
  const pricesByStoreId = new Map<string, number>();
  const pricesByDate = new Map<string, number | null>();
  for (const { storeId, date, priceCents } of changes) {
    if (priceCents === null) pricesByStoreId.delete(storeId);
    else pricesByStoreId.set(storeId, priceCents);
    const lowestPriceCents =
      pricesByStoreId.size > 0 ? Math.min(...pricesByStoreId.values()) : null;
    // A check may be dated tomorrow, by an operator in a later time zone.
    pricesByDate.set(date < today ? date : today, lowestPriceCents);
  }
  return [...pricesByDate]
    .map(([date, priceCents]) => ({ date, priceCents }))
    .filter((point, index, points) => point.priceCents !== points[index - 1]?.priceCents);
}

/** The last 90 days, or `null` when no store sold the product in them. */
export function getPriceHistory(changes: PriceChange[], today: string): PriceHistory | null {
  const startDate = getHistoryStartDate(today);
  const allPoints = listLowestPrices(changes, today);
  const startIndex = allPoints.findLastIndex(({ date }) => date <= startDate);
  const points = allPoints
    .slice(Math.max(startIndex, 0))
    .map((point) => (point.date < startDate ? { ...point, date: startDate } : point));
  const prices = points.flatMap(({ priceCents }) => priceCents ?? []);
  if (prices.length === 0) return null;
  return { points, endDate: today, lowestPriceCents: Math.min(...prices) };
}

/** The last significant change of the lowest price, if it was a fall within the last 30 days. */
export function getPriceDrop(changes: PriceChange[], today: string): PriceDrop | null {
  const points = listLowestPrices(changes, today);
  const currentCents = points.at(-1)?.priceCents;
  if (!currentCents) return null;
  const previousIndex = points.findLastIndex(
    ({ priceCents }) =>
      priceCents !== null && Math.abs(priceCents - currentCents) >= priceCents * MIN_CHANGE_RATIO,
  );
  const previousPriceCents = points[previousIndex]?.priceCents;
  const droppedOn = points[previousIndex + 1]?.date;
  if (!previousPriceCents || !droppedOn || previousPriceCents < currentCents) return null;
  return droppedOn > addDaysToDate(today, -DROP_DAY_COUNT)
    ? { previousPriceCents, droppedOn }
    : null;
}
