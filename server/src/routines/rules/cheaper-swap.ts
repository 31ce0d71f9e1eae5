import { getSharingSteps, getSwappedSteps } from './alternatives.js';
import { resemblesPausedProduct } from './candidates.js';
import { estimateMonthlyCost, getPurchasePrice } from './monthly-cost.js';
import { getMatchedConcerns, hasSameMainActive } from './product-traits.js';
import {
  getDistinctProductSteps,
  isUserChoice,
  type ListProducts,
  type PlannedStep,
  type RoutineProduct,
  type RoutineState,
  type StepKey,
} from './routine-plan.js';
import { scoreProduct } from './score-product.js';
import { findIneligibilityReason, getStepContext } from './step-fit.js';

const MIN_SAVING_CENTS = 1000;

/** How many points a cheaper product may score below the current one and still be suggested. */
const MAX_SCORE_LOSS = 6;

export interface CheaperSwap extends StepKey {
  productId: string;
  savingCents: number;
}

/** The products that do the job of `step` for less, both per package and per month. */
function listCheaperProducts(
  state: RoutineState,
  step: PlannedStep & { product: RoutineProduct },
  listProducts: ListProducts,
): RoutineProduct[] {
  const { criteria } = state;
  const concerns = getMatchedConcerns(step.product, criteria).map(({ key }) => key);
  const products = listProducts(criteria, {
    category: step.category,
    maxPriceCents: getPurchasePrice(step.product) - MIN_SAVING_CENTS,
    concerns: concerns.length > 0 ? concerns.slice(0, 1) : undefined,
  });
  if (products.length === 0) return [];

  const context = getStepContext(state, step);
  const minScore = scoreProduct(step.product, context) - MAX_SCORE_LOSS;
  const maxMonthlyCents = estimateMonthlyCost(step.product, criteria, 1);
  const stepCount = getSharingSteps(state, step).length;
  return products.filter(
    (product) =>
      !product.isOwned &&
      product.isTinted === step.product.isTinted &&
      concerns.every((key) => product.concerns.includes(key)) &&
      (step.role !== 'targeted' || hasSameMainActive(product, step.product)) &&
      estimateMonthlyCost(product, criteria, 1) <= maxMonthlyCents &&
      !resemblesPausedProduct(state, product) &&
      getSwappedSteps(state, step, product).length === stepCount &&
      scoreProduct(product, context) >= minScore,
  );
}

/** The swap that saves most while matching the same concerns nearly as well. */
export function findCheaperSwap(
  state: RoutineState,
  listProducts: ListProducts,
): CheaperSwap | undefined {
  const swaps = getDistinctProductSteps(state.steps)
    .filter((step) => !isUserChoice(step))
    .flatMap((step) =>
      listCheaperProducts(state, step, listProducts).map((product) => ({
        period: step.period,
        category: step.category,
        productId: product.id,
        savingCents: getPurchasePrice(step.product) - getPurchasePrice(product),
      })),
    );
  return swaps.sort((left, right) => right.savingCents - left.savingCents)[0];
}

/** The swap to `product` at today's prices, if it still qualifies. It does not search the catalogue. */
export function recheckCheaperSwap(
  state: RoutineState,
  product: RoutineProduct | undefined,
): CheaperSwap | undefined {
  if (!product || findIneligibilityReason(product, state.criteria)) return undefined;
  return findCheaperSwap(state, (_criteria, { category, maxPriceCents = Infinity }) =>
    product.category === category && getPurchasePrice(product) <= maxPriceCents ? [product] : [],
  );
}
