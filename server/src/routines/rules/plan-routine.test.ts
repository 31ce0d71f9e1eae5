import { describe, expect, it } from 'vitest';
import { buildProduct } from '../../../test/support/products.js';
import { buildCriteria, createProductLister } from '../../../test/support/routines.js';
import type { CatalogProduct } from '../../catalog/catalog-product.js';
import { planFirstRoutine, repairRoutine, replanProducts } from './plan-routine.js';
import { getWeekdays } from './product-traits.js';
import type { RoutineCriteria } from './routine-plan.js';
import { getNoProductReason } from './step-reasons.js';

const ACNE = { key: 'acne', severity: 60 } as const;
const SPOTS = { key: 'spots', severity: 50 } as const;
const WRINKLES = { key: 'wrinkles', severity: 50 } as const;

type Columns = NonNullable<Parameters<typeof buildProduct>[0]>;

const buildActive = (active: string, columns: Columns = {}) =>
  buildProduct({ name: active, ingredients: ['Aqua', active], ...columns });

const planRoutine = (products: CatalogProduct[], criteria = {}) =>
  planFirstRoutine(buildCriteria(criteria), [], createProductLister(products));

/** The steps that have a product, as "period name". */
function planNames(products: CatalogProduct[], criteria: Partial<RoutineCriteria> = {}) {
  return planRoutine(products, criteria).steps.flatMap(({ period, product }) =>
    product ? `${period} ${product.name}` : [],
  );
}

describe('the choice between two products by profile', () => {
  const cases: [string, Partial<RoutineCriteria>, Partial<RoutineCriteria>, Columns, Columns][] = [
    ['climate', { climate: 'humid' }, { climate: 'dry' }, { texture: 'gel' }, { texture: 'cream' }],
    ['tone', { tone: 2 }, { tone: 5 }, {}, { isTinted: true }],
    ['spots', {}, { concerns: [SPOTS] }, {}, { isTinted: true }],
    [
      'age',
      { age: 29 },
      { age: 30 },
      {},
      { keyIngredients: ['Peptídeos'], lowestPriceCents: 6000 },
    ],
    ['budget', {}, { budget: 'low' }, { spf: 70, lowestPriceCents: 8001 }, { spf: 30 }],
    [
      'a sensitivity',
      {},
      { sensitivities: ['parabens'] },
      { ingredients: ['Methylparaben'] },
      { spf: 30 },
    ],
    [
      'pregnancy',
      {},
      { isPregnantOrBreastfeeding: true },
      { ingredients: ['Arbutin'] },
      { spf: 30 },
    ],
  ];

  it.each(cases)('by %s', (_name, firstCriteria, secondCriteria, first, second) => {
    const products = [
      buildProduct({ category: 'sunscreen', name: 'first', ...first }),
      buildProduct({ category: 'sunscreen', name: 'second', ...second }),
    ];

    expect(planNames(products, firstCriteria)).toEqual(['am first']);
    expect(planNames(products, secondCriteria)).toEqual(['am second']);
  });
});

describe('planning', () => {
  it('keeps the required steps, without products, for an empty catalogue', () => {
    const { steps } = planRoutine([], { concerns: [ACNE] });

    expect(steps.map(({ period, category, product }) => [period, category, product])).toEqual([
      ['am', 'cleanser', null],
      ['am', 'moisturizer', null],
      ['am', 'sunscreen', null],
      ['pm', 'cleanser', null],
      ['pm', 'toner', null],
      ['pm', 'moisturizer', null],
    ]);
  });

  it('rejects a sunscreen below SPF 30', () => {
    expect(planNames([buildProduct({ category: 'sunscreen', spf: 29 })])).toEqual([]);
  });

  it('uses one cleanser in both periods', () => {
    const products = ['a', 'b'].map((name) => buildProduct({ category: 'cleanser', name }));

    expect(planNames(products)).toEqual(['am a', 'pm a']);
  });

  it('puts vitamin C in the morning and a retinoid at night', () => {
    const products = [buildActive('Ascorbic Acid'), buildActive('Retinol')];

    expect(planNames(products, { concerns: [WRINKLES] })).toEqual([
      'am Ascorbic Acid',
      'pm Retinol',
    ]);
  });

  it('never combines a retinoid with a leave-on acid', () => {
    const products = [
      buildActive('Salicylic Acid', { category: 'treatment' }),
      buildActive('Retinol'),
    ];

    expect(planNames(products, { concerns: [ACNE, WRINKLES] })).toEqual(['pm Salicylic Acid']);
  });

  it('does not pick two products with the same active for one concern', () => {
    const products = [
      buildActive('Azelaic Acid', { name: 'gel', category: 'treatment' }),
      buildActive('Azelaic Acid', { name: 'serum' }),
    ];

    expect(planNames(products, { concerns: [ACNE] })).toEqual(['am gel', 'pm gel']);
  });

  it('gives a minor one mild acne product and nothing for other concerns', () => {
    const products = ['Salicylic Acid', 'Azelaic Acid', 'Ascorbic Acid'].map((name) =>
      buildActive(name),
    );

    expect(planNames(products, { age: 15, concerns: [ACNE, SPOTS] })).toEqual(['pm Azelaic Acid']);
  });

  it('completes the night of clear skin with a toner that has no acid', () => {
    const products = ['Glycolic Acid', 'Panthenol'].map((name) =>
      buildActive(name, { category: 'toner' }),
    );

    expect(planNames(products)).toEqual(['pm Panthenol']);
  });

  it('does not repeat the active of the moisturizer in the toner', () => {
    const products = [
      buildActive('Niacinamide', { category: 'moisturizer', name: 'moisturizer' }),
      buildActive('Niacinamide', { category: 'toner' }),
      buildActive('Panthenol', { category: 'toner' }),
    ];

    expect(planNames(products, { concerns: [SPOTS] })).toContain('pm Panthenol');
  });

  it('repeats an active rather than choosing an acid cleanser beside a medicine', () => {
    const products = [
      buildActive('Niacinamide', { category: 'moisturizer', name: 'moisturizer' }),
      buildActive('Niacinamide', { category: 'cleanser' }),
      buildActive('Salicylic Acid', { category: 'cleanser' }),
    ];
    const concerns = [ACNE, { key: 'pores', severity: 40 }];

    expect(planNames(products, { concerns, usesMedicine: true })).toContain('pm Niacinamide');
  });

  it.each([{ age: 13 }, { usesMedicine: true }, { pace: 'essential' }])(
    'prefers a plain cleanser to an acid one that matches acne for %j',
    (criteria) => {
      const products = ['Salicylic Acid', 'Glycerin'].map((name) =>
        buildActive(name, { category: 'cleanser' }),
      );

      expect(planNames(products, { concerns: [ACNE], ...criteria })).toEqual([
        'am Glycerin',
        'pm Glycerin',
      ]);
    },
  );

  it('replaces an acid cleanser when the user starts a medicine', () => {
    const products = ['Salicylic Acid', 'Glycerin'].map((name) =>
      buildActive(name, { category: 'cleanser' }),
    );
    const routine = planRoutine(products, { concerns: [ACNE] });

    const { steps } = repairRoutine(
      { ...routine, criteria: { ...routine.criteria, usesMedicine: true } },
      createProductLister(products),
    );

    expect([routine.steps[0].product.name, steps[0].product.name]).toEqual([
      'Salicylic Acid',
      'Glycerin',
    ]);
  });

  it('matches a concern in the cleanser with another active than the moisturizer has', () => {
    const products = [
      buildActive('Niacinamide', { category: 'moisturizer', name: 'moisturizer' }),
      buildActive('Niacinamide', { category: 'cleanser' }),
      buildActive('Tranexamic Acid', { category: 'cleanser' }),
    ];

    expect(planNames(products, { concerns: [SPOTS] })).toContain('pm Tranexamic Acid');
  });

  it('prefers a soothing cleanser when none matches a concern', () => {
    const products = ['Ascorbic Acid', 'Panthenol'].map((name) =>
      buildActive(name, { category: 'cleanser' }),
    );

    expect(planNames(products, { concerns: [ACNE] })).toContain('pm Panthenol');
  });

  it('gives a minor with spots a tinted sunscreen although it has vitamin C', () => {
    const products = [
      buildActive('Niacinamide', { category: 'sunscreen' }),
      buildActive('Ascorbic Acid', { category: 'sunscreen', name: 'tinted', isTinted: true }),
    ];

    expect(planNames(products, { age: 17, concerns: [SPOTS] })).toEqual(['am tinted']);
  });

  it('keeps the current product when another is only slightly better', () => {
    const current = buildProduct({ category: 'sunscreen', lowestPriceCents: 5000 });
    const cheaper = buildProduct({ category: 'sunscreen', lowestPriceCents: 4000 });
    const previous = planRoutine([current], { budget: 'low' });

    const { steps } = replanProducts(previous, createProductLister([cheaper, current]));

    expect(steps).toEqual(previous.steps);
  });

  it('prefers the lower cost a month to the lower price', () => {
    const products = [
      buildActive('Niacinamide', { name: 'small', size: '15 ml', lowestPriceCents: 3000 }),
      buildActive('Niacinamide', { name: 'large', size: '50 ml', lowestPriceCents: 4500 }),
    ];

    expect(
      planNames(products, { budget: 'low', concerns: [{ key: 'pores', severity: 30 }] }),
    ).toEqual(['pm large']);
  });

  it('prefers the advised active to another one for the same concern', () => {
    const products = [
      buildActive('Niacinamide', { lowestPriceCents: 1000 }),
      buildActive('Ascorbic Acid'),
    ];
    const concerns = [{ key: 'spots', severity: 30, advisedActives: ['vitamin_c'] }];

    expect(planNames(products, { concerns })).toContain('am Ascorbic Acid');
  });

  it('adds no retinoid or acid beside a medicine', () => {
    const products = [buildActive('Retinol')];

    expect(planNames(products, { concerns: [WRINKLES], usesMedicine: true })).toEqual([]);
  });
});

describe('getWeekdays', () => {
  it.each([
    ['Niacinamide', {}, 7],
    ['Salicylic Acid', {}, 3],
    ['Salicylic Acid', { age: 15 }, 2],
    ['Salicylic Acid', { skinType: 'dry' }, 2],
    ['Retinol', {}, 2],
  ] as const)('schedules %s for %o on %i days', (active, criteria, dayCount) => {
    expect(getWeekdays(buildActive(active), buildCriteria(criteria))).toHaveLength(dayCount);
  });
});

describe('getNoProductReason', () => {
  const cases: [string, Columns][] = [
    ['none_in_catalog', { spf: 15 }],
    ['none_for_skin', { skinTypes: ['oily'] }],
    ['none_without_exclusions', { ingredients: ['Parfum'] }],
    ['none_within_budget', { lowestPriceCents: 9000 }],
  ];

  it.each(cases)('reports %s', (code, columns) => {
    const context = {
      template: { period: 'am', category: 'sunscreen', role: 'basic' },
      criteria: buildCriteria({ budget: 'low', sensitivities: ['fragrance'] }),
      otherSteps: [],
    };
    const listProducts = createProductLister([buildProduct({ category: 'sunscreen', ...columns })]);

    const reason = getNoProductReason(context, listProducts);

    expect(reason).toEqual({ code });
  });
});
