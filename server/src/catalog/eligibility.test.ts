import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildProduct, buildSampleProducts } from '../../test/support/products.js';
import { BUDGETS, SENSITIVITIES } from '../common/profile-options.js';
import { SKIN_TYPES } from '../common/skin-options.js';
import type { PricedProductRow } from './catalog-product.js';
import {
  createEligibilityFilter,
  type EligibilityCriteria,
  getMismatchReasons,
} from './eligibility.js';

const ADULT: EligibilityCriteria = {
  skinType: 'normal',
  tone: 3,
  budget: 'high',
  sensitivities: [],
  isPregnantOrBreastfeeding: false,
  age: 30,
};
const PREGNANT = { isPregnantOrBreastfeeding: true };

type Case = [title: string, Partial<PricedProductRow>, Partial<EligibilityCriteria>];

const getReasons = (columns: Case[1], criteria: Case[2]) =>
  getMismatchReasons(buildProduct(columns), { ...ADULT, ...criteria });

describe('getMismatchReasons', () => {
  it.each<[...Case, string]>([
    ['another skin type', { skinTypes: ['oily'] }, {}, 'skin_type'],
    ['a tone below the range', { minTone: 4 }, {}, 'tone'],
    ['a tone above the range', { maxTone: 2 }, {}, 'tone'],
    ['R$ 80,01 on the low budget', { lowestPriceCents: 8001 }, { budget: 'low' }, 'budget'],
    ['R$ 200,01 on the mid budget', { lowestPriceCents: 20_001 }, { budget: 'mid' }, 'budget'],
    ['a product that no store sells', { lowestPriceCents: null }, {}, 'no_offer'],
    ['a retired product', { retiredAt: '2027-01-01T00:00:00.000Z' }, {}, 'retired'],
    [
      'an unknown list with a sensitivity',
      { ingredients: [] },
      { sensitivities: ['lanolin'] },
      'no_ingredient_list',
    ],
    ['an unknown list for a minor', { ingredients: [] }, { age: 17 }, 'no_ingredient_list'],
  ])('rejects %s', (_title, columns, criteria, reason) => {
    expect(getReasons(columns, criteria)).toEqual([reason]);
  });

  it.each<Case>([
    ['a sensitivity', { ingredients: ['Parfum'] }, { sensitivities: ['fragrance'] }],
    [
      'a sensitivity among the key ingredients',
      { keyIngredients: ['Retinol'] },
      { sensitivities: ['retinoids'] },
    ],
    ['a retinoid in pregnancy', { ingredients: ['Retinol'] }, PREGNANT],
    ['arbutin in pregnancy', { ingredients: ['Arbutin'] }, PREGNANT],
    ['leave-on salicylic acid in pregnancy', { ingredients: ['Salicylic Acid'] }, PREGNANT],
    ['an essential oil in pregnancy', { ingredients: ['Mentha Piperita Oil'] }, PREGNANT],
    ['a retinoid at 17', { ingredients: ['Retinol'] }, { age: 17 }],
    ['a leave-on AHA at 17', { ingredients: ['Glycolic Acid'] }, { age: 17 }],
    ['a retinoid on sensitive skin', { ingredients: ['Retinol'] }, { skinType: 'sensitive' }],
    ['an acid on sensitive skin', { ingredients: ['Mandelic Acid'] }, { skinType: 'sensitive' }],
    ['fragrance on sensitive skin', { ingredients: ['Linalool'] }, { skinType: 'sensitive' }],
    ['alcohol on sensitive skin', { ingredients: ['Alcohol Denat.'] }, { skinType: 'sensitive' }],
  ])('excludes %s', (_title, columns, criteria) => {
    expect(getReasons(columns, criteria)).toEqual(['excluded_ingredient']);
  });

  it.each<Case>([
    ['R$ 80,00 on the low budget', { lowestPriceCents: 8000 }, { budget: 'low' }],
    [
      'a salicylic cleanser in pregnancy',
      { category: 'cleanser', ingredients: ['Salicylic Acid'] },
      PREGNANT,
    ],
    [
      'an AHA cleanser at 17',
      { category: 'cleanser', ingredients: ['Glycolic Acid'] },
      { age: 17 },
    ],
    ['leave-on salicylic acid at 17', { ingredients: ['Salicylic Acid'] }, { age: 17 }],
    ['a retinoid at 18', { ingredients: ['Retinol'] }, { age: 18 }],
    ['an unknown list when nothing is excluded', { ingredients: [] }, {}],
    [
      'any skin type and tone before the first analysis',
      { skinTypes: ['oily'], minTone: 6 },
      { skinType: null, tone: null },
    ],
  ])('accepts %s', (_title, columns, criteria) => {
    expect(getReasons(columns, criteria)).toEqual([]);
  });
});

describe('createEligibilityFilter', () => {
  it('accepts exactly the products that have no mismatch reason', () => {
    const criteriaArbitrary = fc.record({
      skinType: fc.constantFrom(null, ...SKIN_TYPES),
      tone: fc.integer({ min: 1, max: 6 }),
      budget: fc.constantFrom(...BUDGETS),
      sensitivities: fc.subarray([...SENSITIVITIES]),
      isPregnantOrBreastfeeding: fc.boolean(),
      age: fc.integer({ min: 13, max: 60 }),
    });
    fc.assert(
      fc.property(
        fc.constantFrom(...buildSampleProducts(400)),
        criteriaArbitrary,
        (product, criteria) => {
          expect(createEligibilityFilter(criteria)(product)).toBe(
            getMismatchReasons(product, criteria).length === 0,
          );
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
