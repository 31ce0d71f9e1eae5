import { completeRoutine } from './complete-routine.js';
import { estimateMonthlyCost, getPurchasePrice } from './monthly-cost.js';
import { getMatchedConcerns } from './product-traits.js';
import {
  getPausedSteps,
  getProductSteps,
  hasStarted,
  isSameStep,
  type ListProducts,
  type PlannedStep,
  type RoutineProduct,
  type RoutineState,
} from './routine-plan.js';
import { isHarshBasic, scoreProduct } from './score-product.js';
import { fitsStep, getStepContext } from './step-fit.js';

export const ALTERNATIVE_SORTS = ['relevance', 'price_asc', 'monthly_cost_asc'] as const;
type AlternativeSort = (typeof ALTERNATIVE_SORTS)[number];

/** Alternatives are listed by ascending key. The product's id makes each key unique. */
export type AlternativeSortKey = [group: number, value: number, productId: string];

export function compareSortKeys(left: AlternativeSortKey, right: AlternativeSortKey): number {
  return left[0] - right[0] || left[1] - right[1] || left[2].localeCompare(right[2]);
}

/** `step`, and the step of the other period that has the same product or is equally empty. */
export function getSharingSteps({ steps }: RoutineState, step: PlannedStep): PlannedStep[] {
  return steps.filter(
    (other) =>
      isSameStep(other, step) ||
      (other.category === step.category && other.product?.id === step.product?.id),
  );
}

/** The sharing steps in which `product` fits. */
export function getSwappedSteps(state: RoutineState, step: PlannedStep, product: RoutineProduct) {
  return getSharingSteps(state, step).filter((other) =>
    fitsStep(product, getStepContext(state, other)),
  );
}

/** The new product starts today, unless the step is still waiting for its turn. */
export function applySwap(
  state: RoutineState,
  step: PlannedStep,
  product: RoutineProduct,
  listProducts: ListProducts,
): RoutineState {
  const swappedSteps = getSwappedSteps(state, step, product);
  const startDate = hasStarted(step, state.criteria) ? state.criteria.today : step.startDate;
  const steps = state.steps.map((other) =>
    swappedSteps.includes(other) ? { ...other, product, isManual: true, startDate } : other,
  );
  return completeRoutine(state, steps, listProducts);
}

function createSortKeyGetter(state: RoutineState, step: PlannedStep, sort: AlternativeSort) {
  const { criteria } = state;
  const context = getStepContext(state, step);
  return (product: RoutineProduct): AlternativeSortKey => {
    if (sort === 'price_asc') return [0, getPurchasePrice(product), product.id];
    if (sort === 'monthly_cost_asc') {
      const stepCount = getSwappedSteps(state, step, product).length;
      return [0, estimateMonthlyCost(product, criteria, stepCount), product.id];
    }
    const isPreferred =
      getMatchedConcerns(product, criteria).length > 0 && !isHarshBasic(product, context);
    return [isPreferred ? 0 : 1, -scoreProduct(product, context), product.id];
  };
}

/** Every product that can replace the one in `step`. By relevance, mild ones for a concern lead. */
export function rankAlternatives(
  state: RoutineState,
  step: PlannedStep,
  listProducts: ListProducts,
  { sort = 'relevance', query }: { sort?: AlternativeSort; query?: string } = {},
) {
  const context = getStepContext(state, step);
  const excludedSteps = [step, ...getPausedSteps(state)];
  const getSortKey = createSortKeyGetter(state, step, sort);
  return listProducts(state.criteria, { category: step.category, query })
    .filter(
      (product) =>
        fitsStep(product, context) && getProductSteps(excludedSteps, product.id).length === 0,
    )
    .map((product) => ({ product, sortKey: getSortKey(product) }))
    .sort((left, right) => compareSortKeys(left.sortKey, right.sortKey));
}
