import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { Schemas } from '@/api/types';

/** The vertical axis spans at least this share of the highest price, so a small change looks small. */
const MIN_RANGE_RATIO = 0.2;

/** One price, from the day on which it began until the next change. */
interface PriceStep {
  startX: number;
  endX: number;
  y: number;
}

/** Positions from 0 to 1, with `y` 0 at the top. A period without an offer has no step. */
export function layOutPriceChart({ points, endDate }: Schemas['PriceHistory']) {
  const prices = points.flatMap(({ priceCents }) => priceCents ?? []);
  const [lowestCents, highestCents] = [Math.min(...prices), Math.max(...prices)];
  const rangeCents = Math.max(highestCents - lowestCents, highestCents * MIN_RANGE_RATIO);
  const topCents = (highestCents + lowestCents + rangeCents) / 2;
  const getY = (priceCents: number) => (topCents - priceCents) / rangeCents;

  const startDate = points[0]?.date ?? endDate;
  const countDays = (date: string) => differenceInCalendarDays(parseISO(date), parseISO(startDate));
  // The last day has a width too, so that today's price is visible.
  const dayCount = countDays(endDate) + 1;
  const steps = points.flatMap(({ date, priceCents }, index): PriceStep | [] => {
    if (priceCents === null) return [];
    const nextDate = points[index + 1]?.date;
    const endX = nextDate ? countDays(nextDate) / dayCount : 1;
    return { startX: countDays(date) / dayCount, endX, y: getY(priceCents) };
  });
  return { steps, startDate, dayCount, highestCents, lowestY: getY(lowestCents) };
}
