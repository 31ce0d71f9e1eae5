interface StoreOffer {
  store: string;
  priceCents: number;
}

export function sumPrices(offers: StoreOffer[]): number {
  return offers.reduce((sum, { priceCents }) => sum + priceCents, 0);
}

/** The sets of at most `maxStoreCount` stores that extend `stores` and sell every product. */
function listCoveringStores(
  offersByProduct: StoreOffer[][],
  maxStoreCount: number,
  stores: string[] = [],
): string[][] {
  const missingProducts = offersByProduct.filter(
    (offers) => !offers.some(({ store }) => stores.includes(store)),
  );
  // Branching on the product with the fewest offers keeps the search small.
  const [scarcestOffers] = missingProducts.sort((left, right) => left.length - right.length);
  if (!scarcestOffers) return [stores];
  if (stores.length === maxStoreCount) return [];
  return scarcestOffers.flatMap(({ store }) =>
    listCoveringStores(missingProducts, maxStoreCount, [...stores, store]),
  );
}

/**
 * One offer for each product, from the fewest stores, at the lowest total for that many stores.
 * Each list in `offersByProduct` is one product's offers, cheapest first, and is not empty.
 */
export function findFewestStoresBasket<Offer extends StoreOffer>(
  offersByProduct: Offer[][],
): Offer[] {
  for (let storeCount = 1; storeCount <= offersByProduct.length; storeCount += 1) {
    const [basket] = listCoveringStores(offersByProduct, storeCount)
      .map((stores) =>
        offersByProduct.flatMap(
          (offers) => offers.find(({ store }) => stores.includes(store)) ?? [],
        ),
      )
      .sort((left, right) => sumPrices(left) - sumPrices(right));
    if (basket) return basket;
  }
  return [];
}

/** The lowest price of each product. Among equal prices, the choice with the fewest stores. */
export function findCheapestBasket<Offer extends StoreOffer>(offersByProduct: Offer[][]): Offer[] {
  return findFewestStoresBasket(
    offersByProduct.map((offers) =>
      offers.filter(({ priceCents }) => priceCents === offers[0]?.priceCents),
    ),
  );
}
