import fc from 'fast-check';
import { PRODUCT_CATEGORIES } from '../../src/catalog/product-options.js';
import { addDaysToDate } from '../../src/common/dates/calendar-date.js';
import { BUDGETS, CLIMATES, SENSITIVITIES } from '../../src/common/profile-options.js';
import { CONCERN_KEYS, SKIN_TYPES } from '../../src/common/skin-options.js';
import {
  toCustomProduct,
  toOwnedProduct,
} from '../../src/routines/owned-products/owned-product.js';
import { applySwap, rankAlternatives } from '../../src/routines/rules/alternatives.js';
import { completeRoutine } from '../../src/routines/rules/complete-routine.js';
import { listPlacements } from '../../src/routines/rules/placements.js';
import {
  isValidRoutine,
  planFirstRoutine,
  repairRoutine,
  replanProducts,
} from '../../src/routines/rules/plan-routine.js';
import { getRoutineConcerns } from '../../src/routines/rules/routine-concerns.js';
import {
  changePace,
  isRemovable,
  pauseProduct,
  removeStep,
  restoreStep,
} from '../../src/routines/rules/routine-edits.js';
import { PACES, type RoutineState } from '../../src/routines/rules/routine-plan.js';
import { createConcerns } from './analyses.js';
import { buildSampleProducts } from './products.js';
import { buildCriteria, createProductLister } from './routines.js';

const SEED = 20_270_110;
const OWNED_ACTIVES = [
  'retinol',
  'glycolic_acid',
  'salicylic_acid',
  'vitamin_c',
  'niacinamide',
  'panthenol',
];

const sampleProducts = buildSampleProducts(1200);
export const listSampleProducts = createProductLister(sampleProducts);

const concernArbitrary = fc.constantFrom(...CONCERN_KEYS);

/** A user as the rules see them, with the answers that produced `criteria`. */
const userArbitrary = fc
  .record({
    skinType: fc.constantFrom(...SKIN_TYPES),
    tone: fc.integer({ min: 1, max: 6 }),
    age: fc.integer({ min: 13, max: 75 }),
    budget: fc.constantFrom(...BUDGETS),
    climate: fc.constantFrom(...CLIMATES),
    sensitivities: fc.oneof(fc.constant([]), fc.subarray([...SENSITIVITIES])),
    isPregnantOrBreastfeeding: fc.constantFrom(false, false, false, true),
    pace: fc.constantFrom(...PACES),
    usesMedicine: fc.constantFrom(...Array(9).fill(false), true),
    severities: fc.dictionary(concernArbitrary, fc.integer({ min: 0, max: 100 }), { maxKeys: 6 }),
    goals: fc.uniqueArray(concernArbitrary, { maxLength: 2 }),
    rejectedKeys: fc.uniqueArray(concernArbitrary, { maxLength: 2 }),
  })
  .map(({ severities, goals, rejectedKeys, ...profile }) => {
    const isMinor = profile.age < 18;
    const context = {
      ...profile,
      analysis: { concerns: createConcerns({ ...severities, ...(isMinor && { wrinkles: null }) }) },
      goals: goals.filter((key) => !isMinor || key !== 'wrinkles'),
      concernAnswers: Object.fromEntries(
        rejectedKeys.filter((key) => !goals.includes(key)).map((key) => [key, false]),
      ),
    };
    const concerns = getRoutineConcerns(context.analysis, context);
    return { context, criteria: buildCriteria({ ...profile, concerns }) };
  });

const customProductArbitrary = fc
  .record({
    id: fc.uuid(),
    name: fc.constant('Custom'),
    category: fc.constantFrom(...PRODUCT_CATEGORIES),
    actives: fc.subarray(OWNED_ACTIVES, { maxLength: 2 }),
    spf: fc.constantFrom(null, null, 15, 50),
    ingredients: fc.constant([]),
    isMedicine: fc.constant(false),
  })
  .map(({ id, ...description }) => toCustomProduct(id, description));

// Another id keeps an owned product apart from the catalogue's object, as `ProductSource` does.
const ownedProductArbitrary = fc.oneof(
  customProductArbitrary,
  fc
    .constantFrom(...sampleProducts)
    .map((product) => toOwnedProduct({ ...product, id: `owned-${product.id}` })),
);

const pickItem = (items, index: number) => items[index % items.length];

/** Each takes a state and random values, and returns the state after one action or event. */
const EDITS = {
  swap(state, { index, otherIndex }) {
    const step = pickItem(state.steps, index);
    const alternative = pickItem(rankAlternatives(state, step, listSampleProducts), otherIndex);
    return alternative ? applySwap(state, step, alternative.product, listSampleProducts) : state;
  },
  remove(state, { index }) {
    const step = pickItem(
      state.steps.filter((candidate) => isRemovable(state, candidate)),
      index,
    );
    return step ? removeStep(state, step, listSampleProducts) : state;
  },
  restore(state, { index }) {
    const step = pickItem(
      state.inactiveSteps.filter(({ cause }) => cause === 'removed'),
      index,
    );
    const result = step ? restoreStep(state, step, listSampleProducts) : state;
    return typeof result === 'string' ? state : result;
  },
  pause(state, { index }) {
    const { product } = pickItem(state.steps, index);
    return product ? pauseProduct(state, product, listSampleProducts) : state;
  },
  place(state, { index, product }) {
    const placement = pickItem(listPlacements(state, product).placements, index);
    return placement ? completeRoutine(state, placement.steps, listSampleProducts) : state;
  },
  changePace: (state, { index }) => changePace(state, pickItem(PACES, index), listSampleProducts),
  changeProfile(state, { user }) {
    const { pace, today } = state.criteria;
    return replanProducts(
      { ...state, criteria: { ...user.criteria, pace, today } },
      listSampleProducts,
    );
  },
  changeProfileSilently(state, { user }) {
    const { pace, today } = state.criteria;
    const changedState = { ...state, criteria: { ...user.criteria, pace, today } };
    return isValidRoutine(changedState)
      ? changedState
      : repairRoutine(changedState, listSampleProducts);
  },
  wait: (state, { index }) => ({
    ...state,
    criteria: { ...state.criteria, today: addDaysToDate(state.criteria.today, index % 30) },
  }),
};

const editArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  index: fc.nat(),
  otherIndex: fc.nat(),
  product: fc.oneof(ownedProductArbitrary, fc.constantFrom(...sampleProducts)),
  user: userArbitrary,
});

const takeSamples = (arbitrary, numRuns: number) => fc.sample(arbitrary, { seed: SEED, numRuns });

export function sampleFirstRoutines(count: number) {
  return takeSamples(userArbitrary, count).map(({ criteria, context }) => ({
    ...planFirstRoutine(criteria, [], listSampleProducts),
    context,
  }));
}

export function sampleThinCatalogRoutines(count: number): RoutineState[] {
  const catalogArbitrary = fc.subarray(sampleProducts, { maxLength: 60 });
  return takeSamples(fc.tuple(userArbitrary, catalogArbitrary), count).map(
    ([{ criteria }, products]) => planFirstRoutine(criteria, [], createProductLister(products)),
  );
}

export function sampleOwnerRoutines(count: number) {
  const productsArbitrary = fc.uniqueArray(ownedProductArbitrary, {
    minLength: 1,
    maxLength: 8,
    selector: ({ id }) => id,
  });
  return takeSamples(fc.tuple(userArbitrary, productsArbitrary), count).map(
    ([{ criteria, context }, ownedProducts]) => ({
      ...planFirstRoutine(criteria, ownedProducts, listSampleProducts),
      context,
      ownedProducts,
    }),
  );
}

/** Every state that `count` users pass through in up to 12 random actions and events each. */
export function sampleEditedRoutines(count: number): RoutineState[] {
  const editsArbitrary = fc.array(editArbitrary, { minLength: 4, maxLength: 12 });
  return takeSamples(fc.tuple(userArbitrary, editsArbitrary), count).flatMap(
    ([{ criteria }, edits]) => {
      let state = planFirstRoutine(criteria, [], listSampleProducts);
      return edits.map((edit) => {
        state = EDITS[edit.name](state, edit);
        return { ...state, editName: edit.name };
      });
    },
  );
}
