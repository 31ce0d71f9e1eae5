import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildSampleProducts } from '../../../test/support/products.js';
import type { CatalogProduct } from '../../catalog/catalog-product.js';
import { getMismatchReasons } from '../../catalog/eligibility.js';
import { PRODUCT_CATEGORIES } from '../../catalog/product-options.js';
import { BUDGETS, CLIMATES, SENSITIVITIES } from '../../common/profile-options.js';
import { CONCERN_KEYS, SKIN_TYPES } from '../../common/skin-options.js';
import { applySwap, getStepContext, rankAlternatives, type RoutineState } from './alternatives.js';
import { planSteps } from './plan-steps.js';
import { getPeriodSteps, PERIODS, type PlannedStep, type RoutineCriteria } from './routine-plan.js';
import { findRejectionReason } from './step-fit.js';

const SEED = 20_270_110;
const sampleProducts = buildSampleProducts(1200);

const concernsArbitrary = fc
  .uniqueArray(
    fc.record({
      key: fc.constantFrom(...CONCERN_KEYS),
      severity: fc.integer({ min: 20, max: 100 }),
    }),
    { maxLength: 5, selector: ({ key }) => key },
  )
  .map((concerns) => concerns.sort((left, right) => right.severity - left.severity));

const criteriaArbitrary: fc.Arbitrary<RoutineCriteria> = fc.record({
  skinType: fc.constantFrom(...SKIN_TYPES),
  tone: fc.integer({ min: 1, max: 6 }),
  age: fc.integer({ min: 13, max: 75 }),
  budget: fc.constantFrom(...BUDGETS),
  climate: fc.constantFrom(...CLIMATES),
  sensitivities: fc.oneof(fc.constant([]), fc.subarray([...SENSITIVITIES])),
  isPregnantOrBreastfeeding: fc.constantFrom(false, false, false, true),
  concerns: concernsArbitrary,
});

const thinCatalogArbitrary = fc.subarray(sampleProducts, { maxLength: 60 });

/** A routine from the full catalogue, in which the user swapped one step. */
const swappedRoutineArbitrary = fc
  .tuple(criteriaArbitrary, fc.nat(), fc.nat())
  .map(([criteria, stepIndex, productIndex]): RoutineState => {
    const state = { criteria, steps: planSteps({ criteria, products: sampleProducts }) };
    const step = state.steps[stepIndex % state.steps.length] as PlannedStep;
    const alternatives = rankAlternatives(state, step, sampleProducts);
    const product = alternatives[productIndex % alternatives.length];
    return product ? { criteria, steps: applySwap(state, step, product) } : state;
  });

function planRoutines(
  inputArbitrary: fc.Arbitrary<Parameters<typeof planSteps>[0]>,
  numRuns: number,
) {
  return fc
    .sample(inputArbitrary, { seed: SEED, numRuns })
    .map((input): RoutineState => ({ criteria: input.criteria, steps: planSteps(input) }));
}

const products = fc.constant(sampleProducts);
const firstRoutines = planRoutines(fc.record({ criteria: criteriaArbitrary, products }), 3000);
const thinRoutines = planRoutines(
  fc.record({ criteria: criteriaArbitrary, products: thinCatalogArbitrary }),
  1000,
);
const swappedRoutines = fc.sample(swappedRoutineArbitrary, { seed: SEED, numRuns: 500 });
const evolvedRoutines = planRoutines(
  fc.record({
    criteria: criteriaArbitrary,
    products,
    previousSteps: fc.constantFrom(...swappedRoutines.map(({ steps }) => steps)),
    keep: fc.constantFrom('manual' as const, 'all' as const),
  }),
  1000,
);

const getProducts = (steps: readonly PlannedStep[]) => steps.flatMap((step) => step.product ?? []);

const isStrong = ({ category, ingredientGroups }: CatalogProduct) =>
  category !== 'cleanser' &&
  (ingredientGroups.includes('retinoids') || ingredientGroups.includes('exfoliating_acids'));

const matchesConcern = (product: CatalogProduct, { concerns }: RoutineCriteria) =>
  concerns.some(({ key }) => product.concerns.includes(key));

function expectAll(routines: RoutineState[], holdsRule: (routine: RoutineState) => boolean) {
  expect(routines.find((routine) => !holdsRule(routine))).toBeUndefined();
}

describe.each([
  ['a first routine', firstRoutines],
  ['a routine from a thin catalogue', thinRoutines],
  ['a routine after a swap', swappedRoutines],
  ['a routine that evolved to another profile', evolvedRoutines],
])('%s', (_name, routines) => {
  it('ends the morning with its only sunscreen, of SPF 30 or more', () => {
    expectAll(routines, ({ steps }) => {
      const sunscreens = steps.filter((step) => step.category === 'sunscreen');
      const lastStep = getPeriodSteps(steps, 'am').at(-1);
      const hasEnoughSpf = getProducts(sunscreens).every(({ spf }) => spf !== null && spf >= 30);
      return sunscreens.length === 1 && sunscreens[0] === lastStep && hasEnoughSpf;
    });
  });

  it.each([
    ['am', 5],
    ['pm', 6],
  ] as const)('has 3 or more %s steps, and at most %i', (period, maxCount) => {
    expectAll(routines, ({ steps }) => {
      const stepCount = getPeriodSteps(steps, period).length;
      return stepCount >= 3 && stepCount <= maxCount;
    });
  });

  it('has each category once per period, in the standard order', () => {
    expectAll(routines, ({ steps }) =>
      PERIODS.every((period) => {
        const categories = getPeriodSteps(steps, period).map((step) => step.category);
        return (
          `${categories}` === `${PRODUCT_CATEGORIES.filter((name) => categories.includes(name))}`
        );
      }),
    );
  });

  it('respects skin type, tone, budget and exclusions', () => {
    expectAll(routines, ({ steps, criteria }) =>
      getProducts(steps).every((product) => getMismatchReasons(product, criteria).length === 0),
    );
  });

  it('has at most one retinoid or leave-on acid, and only at night', () => {
    expectAll(
      routines,
      ({ steps }) =>
        getProducts(steps).filter(isStrong).length <= 1 &&
        !getProducts(getPeriodSteps(steps, 'am')).some(isStrong),
    );
  });

  it('has no leave-on vitamin C at night', () => {
    expectAll(routines, ({ steps }) =>
      getProducts(getPeriodSteps(steps, 'pm')).every(
        ({ isLeaveOn, keyActives }) => !isLeaveOn || !keyActives.includes('vitamin_c'),
      ),
    );
  });

  it('matches a top concern in every targeted step', () => {
    expectAll(routines, ({ steps, criteria }) =>
      getProducts(steps.filter((step) => step.role === 'targeted')).every((product) =>
        matchesConcern(product, criteria),
      ),
    );
  });

  it('is unchanged by the recheck of a read', () => {
    expectAll(routines, (routine) =>
      routine.steps.every(
        (step) =>
          !step.product || !findRejectionReason(step.product, getStepContext(routine, step)),
      ),
    );
  });
});

describe('a first routine from the sample catalogue', () => {
  it('has a product in every step', () => {
    expectAll(firstRoutines, ({ steps }) => steps.every((step) => step.product));
  });

  it('gives a minor the basic steps and one more', () => {
    expectAll(firstRoutines, ({ steps, criteria }) => criteria.age >= 18 || steps.length === 6);
  });

  it('misses the top concerns in a basic step only when no eligible product matches', () => {
    expectAll(firstRoutines.slice(0, 500), (routine) =>
      routine.steps.every(
        (step) =>
          (step.product && matchesConcern(step.product, routine.criteria)) ||
          step.role !== 'basic' ||
          !rankAlternatives(routine, step, sampleProducts).some((product) =>
            matchesConcern(product, routine.criteria),
          ),
      ),
    );
  });

  it('is the same when planned again', () => {
    for (const { criteria, steps } of firstRoutines.slice(0, 100)) {
      expect(planSteps({ criteria, products: sampleProducts })).toEqual(steps);
    }
  });
});
