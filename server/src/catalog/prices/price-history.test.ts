import { describe, expect, it } from 'vitest';
import { addDaysToDate } from '../../common/dates/calendar-date.js';
import { getPriceDrop, getPriceHistory } from './price-history.js';

const TODAY = '2027-06-30';

const getPastDate = (dayCount: number) => addDaysToDate(TODAY, -dayCount);

const createChanges = (
  ...changes: [daysAgo: number, priceCents: number | null, store?: string][]
) =>
  changes.map(([daysAgo, priceCents, storeId = 'A']) => ({
    storeId,
    date: getPastDate(daysAgo),
    priceCents,
  }));

describe('getPriceHistory', () => {
  it('follows the lowest price among the stores', () => {
    const changes = createChanges([30, 6000], [20, 7000, 'B'], [10, 5000, 'B'], [5, null, 'B']);

    expect(getPriceHistory(changes, TODAY)?.points).toEqual([
      { date: getPastDate(30), priceCents: 6000 },
      { date: getPastDate(10), priceCents: 5000 },
      { date: getPastDate(5), priceCents: 6000 },
    ]);
  });

  it('starts with the price that was in force 90 days ago', () => {
    const changes = createChanges([200, 1000], [120, 5000], [10, 6000]);

    expect(getPriceHistory(changes, TODAY)).toMatchObject({
      points: [{ date: getPastDate(89), priceCents: 5000 }, { priceCents: 6000 }],
      lowestPriceCents: 5000,
    });
  });

  it('is null for a product that no store sold in 90 days', () => {
    expect(getPriceHistory(createChanges([200, 1000], [120, null]), TODAY)).toBeNull();
  });
});

describe('getPriceDrop', () => {
  it.each([
    ['a fall', createChanges([40, 10_000], [5, 8000])],
    ['a fall and a small rise', createChanges([40, 10_000], [5, 8000], [1, 8010])],
    ['a cheaper store', createChanges([40, 10_000], [5, 8000, 'B'])],
  ])('reports %s', (_title, changes) => {
    expect(getPriceDrop(changes, TODAY)).toEqual({
      previousPriceCents: 10_000,
      droppedOn: getPastDate(5),
    });
  });

  it.each([
    ['a first price', createChanges([5, 8000])],
    ['a fall under 3%', createChanges([40, 5990], [5, 5950])],
    ['a fall 30 days ago', createChanges([60, 10_000], [30, 8000])],
    ['a fall and then a rise', createChanges([40, 10_000], [10, 8000], [5, 9000])],
    [
      'a fall at a store that is not the cheapest',
      createChanges([40, 5000], [40, 9000, 'B'], [5, 7000, 'B']),
    ],
    ['a removed offer', createChanges([40, 10_000], [10, 8000], [5, null])],
  ])('reports nothing for %s', (_title, changes) => {
    expect(getPriceDrop(changes, TODAY)).toBeNull();
  });
});
