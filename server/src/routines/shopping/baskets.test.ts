import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findCheapestBasket, findFewestStoresBasket, sumPrices } from './baskets.js';

const offersByProductArbitrary = fc.array(
  fc
    .uniqueArray(
      fc.record({ store: fc.constantFrom(...'ABCDE'), priceCents: fc.integer({ min: 1, max: 6 }) }),
      {
        minLength: 1,
        maxLength: 4,
        selector: ({ store }) => store,
      },
    )
    .map((offers) => offers.sort((left, right) => left.priceCents - right.priceCents)),
  { maxLength: 6 },
);
const samples = fc.sample(offersByProductArbitrary, { seed: 20_270_110, numRuns: 300 });

const getTotals = (basket) => ({
  storeCount: new Set(basket.map(({ store }) => store)).size,
  totalCents: sumPrices(basket),
});

/** The totals of every way to buy each product once. */
function listAllTotals(offersByProduct) {
  return offersByProduct
    .reduce(
      (baskets, offers) => baskets.flatMap((basket) => offers.map((offer) => [...basket, offer])),
      [[]],
    )
    .map(getTotals);
}

describe.each([
  ['findCheapestBasket', findCheapestBasket, 'totalCents', 'storeCount'],
  ['findFewestStoresBasket', findFewestStoresBasket, 'storeCount', 'totalCents'],
])('%s', (_name, findBasket, firstKey, secondKey) => {
  it(`equals an exhaustive search by ${firstKey}, then by ${secondKey}`, () => {
    for (const offersByProduct of samples) {
      const [expected] = listAllTotals(offersByProduct).sort(
        (left, right) => left[firstKey] - right[firstKey] || left[secondKey] - right[secondKey],
      );

      expect(getTotals(findBasket(offersByProduct))).toEqual(expected);
    }
  });
});
