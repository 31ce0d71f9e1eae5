import { describe, expect, it } from 'vitest';
import {
  generateSampleCatalog,
  SAMPLE_PRODUCT_COUNT,
} from '../dev/sample-catalog/generate-sample-catalog.js';
import { createEligibilityFilter } from '../src/catalog/eligibility.js';
import { ACTIVES_BY_CONCERN } from '../src/catalog/ingredients/actives.js';
import { PRODUCT_CATEGORIES } from '../src/catalog/product-options.js';
import { SENSITIVITIES } from '../src/common/profile-options.js';
import { SKIN_TYPES } from '../src/common/skin-options.js';
import { buildSampleProducts } from './support/products.js';

const products = buildSampleProducts(SAMPLE_PRODUCT_COUNT);

describe('the sample catalogue', () => {
  it('is the same on every run', () => {
    const now = new Date();

    expect(generateSampleCatalog(200, now)).toEqual(generateSampleCatalog(200, now));
  });

  it('gives every product a distinct name', () => {
    expect(new Set(products.map((product) => product.name)).size).toBe(SAMPLE_PRODUCT_COUNT);
  });

  it('has 2 to 5 offers per product, except for one product with none', () => {
    const otherCounts = products
      .map((product) => product.offerCount)
      .filter((count) => count < 2 || count > 5);

    expect(otherCounts).toEqual([0]);
  });

  it('lists an active for each concern that a product claims', () => {
    const unsupported = products.filter(({ concerns, actives }) => {
      return !concerns.every((concern) =>
        ACTIVES_BY_CONCERN[concern].some((active) => actives.includes(active)),
      );
    });

    expect(unsupported).toEqual([]);
  });

  it.each(SKIN_TYPES.flatMap((skinType) => [1, 2, 3, 4, 5, 6].map((tone) => ({ skinType, tone }))))(
    'covers every category for $skinType skin of tone $tone under every restriction',
    (skin) => {
      const isEligible = createEligibilityFilter({
        ...skin,
        budget: 'low',
        sensitivities: SENSITIVITIES,
        isPregnantOrBreastfeeding: true,
        age: 14,
      });

      const categories = new Set(products.filter(isEligible).map((product) => product.category));

      expect(categories).toEqual(new Set(PRODUCT_CATEGORIES));
    },
  );
});
