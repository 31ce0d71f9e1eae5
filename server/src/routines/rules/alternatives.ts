import type { CatalogProduct } from '../../catalog/catalog-product.js';
import { createEligibilityFilter } from '../../catalog/eligibility.js';
import { getMatchedConcerns } from './product-traits.js';
import {
  getOtherSteps,
  isSameStep,
  type PlannedStep,
  type RoutineCriteria,
} from './routine-plan.js';
import { scoreProduct } from './score-product.js';
import { fitsStep, type StepContext } from './step-fit.js';

const MIN_SAVING_CENTS = 1000;

/** How many points a cheaper product may score below the current one and still be suggested. */
const MAX_SUGGESTION_SCORE_LOSS = 6;

export interface RoutineState {
  criteria: RoutineCriteria;
  steps: readonly PlannedStep[];
}

export function getStepContext({ criteria, steps }: RoutineState, step: PlannedStep): StepContext {
  return { template: step, criteria, otherSteps: getOtherSteps(steps, step) };
}

function getSharingSteps({ steps }: RoutineState, step: PlannedStep): PlannedStep[] {
  return steps.filter(
    (other) => isSameStep(other, step) || (other.product && other.product.id === step.product?.id),
  );
}

/** `step`, and the other period's step if it has the same product and `product` fits there too. */
export function getSwappedSteps(state: RoutineState, step: PlannedStep, product: CatalogProduct) {
  return getSharingSteps(state, step).filter((other) =>
    fitsStep(product, getStepContext(state, other)),
  );
}

export function applySwap(state: RoutineState, step: PlannedStep, product: CatalogProduct) {
  const swappedSteps = getSwappedSteps(state, step, product);
  return state.steps.map((other) =>
    swappedSteps.includes(other) ? { ...other, product, isManual: true } : other,
  );
}

/** The products that can replace the one in `step`: those that match a concern first, best first. */
export function rankAlternatives(
  state: RoutineState,
  step: PlannedStep,
  products: readonly CatalogProduct[],
): CatalogProduct[] {
  const context = getStepContext(state, step);
  return products
    .filter((product) => product.id !== step.product?.id && fitsStep(product, context))
    .filter(createEligibilityFilter(state.criteria))
    .map((product) => ({
      product,
      matchRank: getMatchedConcerns(product, state.criteria).length > 0 ? 0 : 1,
      score: scoreProduct(product, context),
    }))
    .sort((left, right) => left.matchRank - right.matchRank || right.score - left.score)
    .map(({ product }) => product);
}

/** What the user would pay for `product` beyond the step's current product; negative if less. */
export function getPriceDifferenceCents(step: PlannedStep, product: CatalogProduct): number {
  return (product.lowestPriceCents ?? 0) - (step.product?.lowestPriceCents ?? 0);
}

/** The swap that saves most while matching the same concerns nearly as well. */
export function findCheaperAlternative(state: RoutineState, products: readonly CatalogProduct[]) {
  const isEligible = createEligibilityFilter(state.criteria);
  let best: { step: PlannedStep; product: CatalogProduct; savingCents: number } | undefined;

  for (const step of state.steps) {
    if (!step.product || step.isManual) continue;
    const context = getStepContext(state, step);
    const concerns = getMatchedConcerns(step.product, state.criteria);
    const minScore = scoreProduct(step.product, context) - MAX_SUGGESTION_SCORE_LOSS;
    const sharingStepCount = getSharingSteps(state, step).length;

    for (const product of products) {
      const savingCents = -getPriceDifferenceCents(step, product);
      const isBetterSuggestion =
        product.category === step.category &&
        product.isTinted === step.product.isTinted &&
        savingCents >= MIN_SAVING_CENTS &&
        savingCents > (best?.savingCents ?? 0) &&
        concerns.every(({ key }) => product.concerns.includes(key)) &&
        isEligible(product) &&
        getSwappedSteps(state, step, product).length === sharingStepCount &&
        scoreProduct(product, context) >= minScore;
      if (isBetterSuggestion) best = { step, product, savingCents };
    }
  }
  return best;
}
