import { hasSameMainActive } from './product-traits.js';
import {
  type DraftStep,
  getPausedSteps,
  isSameStep,
  type ListProducts,
  type ProductFilter,
  type RoutineProduct,
  type RoutineState,
  type StepTemplate,
} from './routine-plan.js';
import { scoreProduct } from './score-product.js';
import { fitsStep } from './step-fit.js';

/** A product that the user may already have bought is replaced only by a clearly better one. */
const CURRENT_PRODUCT_POINTS = 7;
const CURRENT_STEP_POINTS = 1;

/** A routine that is being planned: `steps` are those chosen so far. */
export interface Draft extends Omit<RoutineState, 'steps'> {
  steps: DraftStep[];
  previousSteps: RoutineState['steps'];
  listProducts: ListProducts;
}

export type Candidate = StepTemplate & { product: RoutineProduct };

/** A paused product is never chosen again, nor is another one with the active that stung. */
export function resemblesPausedProduct(
  state: Pick<RoutineState, 'inactiveSteps'>,
  product: RoutineProduct,
): boolean {
  return getPausedSteps(state).some(
    (step) =>
      step.product.id === product.id ||
      (step.role === 'targeted' && product.isLeaveOn && hasSameMainActive(step.product, product)),
  );
}

/** The products that fit each of `templates` whose step the draft does not have yet. */
export function findCandidates(
  draft: Draft,
  templates: StepTemplate[],
  filter: Pick<ProductFilter, 'concerns'> = {},
): Candidate[] {
  const { criteria, steps, listProducts } = draft;
  return templates
    .filter((template) => !steps.some((step) => isSameStep(step, template)))
    .flatMap((template) => {
      // A spread of `template` for each of thousands of candidates would slow the planning.
      const { period, category, role } = template;
      const context = { template, criteria, otherSteps: steps };
      return listProducts(criteria, { category, ...filter })
        .filter((product) => fitsStep(product, context) && !resemblesPausedProduct(draft, product))
        .map((product) => ({ period, category, role, product }));
    });
}

/** The items that pass `isPreferred`, or all of them when none does. */
export function narrowItems<Item>(items: Item[], isPreferred: (item: Item) => boolean): Item[] {
  const preferredItems = items.filter(isPreferred);
  return preferredItems.length > 0 ? preferredItems : items;
}

function getContinuityPoints({ previousSteps }: Draft, candidate: Candidate): number {
  const steps = previousSteps.filter((step) => step.product?.id === candidate.product.id);
  if (steps.length === 0) return 0;
  const isInSameStep = steps.some((step) => isSameStep(step, candidate));
  return CURRENT_PRODUCT_POINTS + (isInSameStep ? CURRENT_STEP_POINTS : 0);
}

/** Adds the candidate with the highest score; the first wins a tie. Returns whether one existed. */
export function addBestCandidate(draft: Draft, candidates: Candidate[]): boolean {
  const { criteria, steps } = draft;
  let best: { candidate: Candidate; score: number } | undefined;
  for (const candidate of candidates) {
    const score =
      scoreProduct(candidate.product, { template: candidate, criteria, otherSteps: steps }) +
      getContinuityPoints(draft, candidate);
    if (!best || score > best.score) best = { candidate, score };
  }
  if (best) steps.push({ ...best.candidate, isManual: false, startDate: null });
  return best !== undefined;
}
