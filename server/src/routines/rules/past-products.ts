import {
  getDistinctProductSteps,
  hasStarted,
  type PastProduct,
  type PlannedStep,
  type RoutineState,
  UNKNOWN_START_DATE,
} from './routine-plan.js';

const MAX_PAST_PRODUCT_COUNT = 30;

function listProductsInUse(
  { criteria }: RoutineState,
  steps: readonly PlannedStep[],
): PastProduct[] {
  return getDistinctProductSteps(steps.filter((step) => hasStarted(step, criteria))).map(
    ({ product: { id, name, category, concerns }, startDate }) => ({
      productId: id,
      name,
      category,
      concerns,
      startDate,
      endDate: criteria.today,
    }),
  );
}

/** Records the products of `previous` that `steps` no longer uses, and forgets those that returned. */
export function updatePastProducts(
  previous: RoutineState,
  steps: readonly PlannedStep[],
): PastProduct[] {
  const currentProducts = listProductsInUse(previous, steps);
  const isCurrent = ({ productId, startDate }: PastProduct) =>
    currentProducts.some((other) => other.productId === productId && other.startDate === startDate);
  return [...previous.pastProducts, ...listProductsInUse(previous, previous.steps)]
    .filter((product) => !isCurrent(product))
    .slice(-MAX_PAST_PRODUCT_COUNT);
}

/** Oldest first. A product that left on the day it started was never really used. */
export function listProductStarts(state: RoutineState): PastProduct[] {
  const usedProducts = state.pastProducts.filter(({ startDate, endDate }) => startDate < endDate);
  return [...usedProducts, ...listProductsInUse(state, state.steps)]
    .filter(({ startDate }) => startDate !== UNKNOWN_START_DATE)
    .sort((left, right) => left.startDate.localeCompare(right.startDate));
}
