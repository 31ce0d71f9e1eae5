import { expect, it } from '@jest/globals';
import { layOutPriceChart } from './priceChartLayout';

function listSteps(...points: [date: string, priceCents: number | null][]) {
  return layOutPriceChart({
    points: points.map(([date, priceCents]) => ({ date, priceCents })),
    endDate: '2027-01-10',
    lowestPriceCents: 0,
  }).steps;
}

it('holds each price until the next, with a gap while there is no offer', () => {
  expect(listSteps(['2027-01-01', 8000], ['2027-01-06', null], ['2027-01-10', 4000])).toEqual([
    { startX: 0, endX: 0.5, y: 0 },
    { startX: 0.9, endX: 1, y: 1 },
  ]);
});

it('centres a constant price', () => {
  expect(listSteps(['2027-01-01', 8000])).toEqual([{ startX: 0, endX: 1, y: 0.5 }]);
});
