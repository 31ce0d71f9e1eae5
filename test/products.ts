import type { Schemas } from '@/api/types';

export function createProductSummary(
  overrides: Partial<Schemas['ProductSummary']> = {},
): Schemas['ProductSummary'] {
  return {
    id: 'product-1',
    name: 'Sérum Niacinamida 5%',
    brand: 'Aurela',
    category: 'serum',
    size: '30 ml',
    quantity: { amount: 30, unit: 'ml' },
    imageUrl: null,
    texture: 'fluid',
    spf: null,
    keyActives: ['niacinamide'],
    lowestPriceCents: 5990,
    lowestPriceStaleAt: '2999-01-01T00:00:00.000Z',
    offerCount: 3,
    ...overrides,
  };
}

export function createOffer(overrides: Partial<Schemas['Offer']> = {}): Schemas['Offer'] {
  return {
    productId: 'product-1',
    store: 'Loja Aurela',
    priceCents: 5990,
    currency: 'BRL',
    url: 'https://loja.example.com/produto/1',
    checkedAt: new Date().toISOString(),
    isStale: false,
    staleAt: '2999-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function createProductFit(
  overrides: Partial<Schemas['ProductFit']> = {},
): Schemas['ProductFit'] {
  return {
    mismatchReasons: [],
    conflicts: [],
    skinType: 'combination',
    matchedConcerns: [],
    avoidedSensitivities: [],
    isWithinBudgetLimit: false,
    ...overrides,
  };
}

export function createProductCard(
  overrides: Partial<Schemas['TrackedProduct']> = {},
): Schemas['TrackedProduct'] {
  return { ...createProductSummary(), fit: createProductFit(), priceDrop: null, ...overrides };
}

export function createProductPage(
  items: Schemas['ProductCard'][],
  overrides: Partial<Schemas['ProductPage']> = {},
): Schemas['ProductPage'] {
  const search = { totalCount: items.length, searchedText: null, ignoredWords: [] };
  return { items, nextCursor: null, ...search, ...overrides };
}

export function createShop(overrides: Partial<Schemas['Shop']> = {}): Schemas['Shop'] {
  const rows = { concernRows: [], sunscreens: [], twins: [], routinePriceDrops: [] };
  return { ...rows, productCount: 1240, ...overrides };
}

export function createProduct(overrides: Partial<Schemas['Product']> = {}): Schemas['Product'] {
  return {
    ...createProductSummary(),
    skinTypes: ['oily', 'combination'],
    concerns: ['pores'],
    minTone: 1,
    maxTone: 6,
    ingredients: ['Aqua', 'Niacinamide', 'Phenoxyethanol'],
    keyIngredients: [{ name: 'Niacinamida', active: 'niacinamide' }],
    isTinted: false,
    isRetired: false,
    offers: [createOffer()],
    priceHistory: null,
    priceDrop: null,
    fit: createProductFit(),
    ...overrides,
  };
}
