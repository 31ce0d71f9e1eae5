import { ADULT_AGE } from '../../accounts/users/age.js';
import type { Active } from '../../catalog/ingredients/actives.js';
import type { ConcernKey } from '../../common/skin-options.js';
import { narrowItems, resemblesPausedProduct } from './candidates.js';
import { listPlacements } from './placements.js';
import {
  addressesConcern,
  findConcernActive,
  hasAnyActive,
  hasStrongActive,
} from './product-traits.js';
import type { ReportedConcern } from './routine-concerns.js';
import {
  getProductSteps,
  getTargetedSteps,
  isUserChoice,
  type ListProducts,
  type PlannedStep,
  type RoutineProduct,
  type RoutineState,
} from './routine-plan.js';
import { scoreProduct } from './score-product.js';
import { getStepContext } from './step-fit.js';
import { getConcernCategories, getDeclinedSteps, hasRoomForStep } from './targeted-steps.js';

/** Why a concern has no step, or none with the advised active. */
export const GAP_REASONS = [
  'rejected',
  'minor',
  'small_change',
  'removed',
  'paused',
  'medicine',
  'no_product',
  'strong_active',
  'user_choice',
  'step_limit',
  'unchanged',
] as const;
type GapReason = (typeof GAP_REASONS)[number];

interface Gap {
  reason: GapReason;
  /** A product that would close the gap, if the user can add one. */
  suggestedProduct: RoutineProduct | null;
}

interface ConcernCoverage {
  steps: PlannedStep[];
  /** `null` when a step addresses the concern as the advice says. */
  gap: Gap | null;
}

/** A cleanser is rinsed off, and a sunscreen's actives are secondary, so neither counts. */
function coversConcern({ role, category, product }: PlannedStep, concern: ConcernKey): boolean {
  if (role !== 'basic') return addressesConcern(product, concern);
  if (category !== 'moisturizer' || !product) return false;
  const hasActive = addressesConcern(product, concern) && findConcernActive(product, concern);
  return concern === 'dehydration' || Boolean(hasActive);
}

/** A moisturizer hydrates with any of its ingredients, not only with the key ones. */
function followsAdvice({ role, product }: PlannedStep, advisedActives: readonly Active[]): boolean {
  if (role !== 'basic') return hasAnyActive(product, advisedActives);
  return product?.actives.some((active) => advisedActives.includes(active)) ?? false;
}

/** The best product for `concern` among those that replace the fewest others. */
function findSuggestion(state: RoutineState, concern: ReportedConcern, products: RoutineProduct[]) {
  const suggestions = products.flatMap((product) => {
    const [placement] = listPlacements(state, product).placements;
    if (!placement || resemblesPausedProduct(state, product)) return [];
    const template = {
      period: placement.periods[0] ?? 'pm',
      category: product.category,
      role: 'targeted',
    } as const;
    const score = scoreProduct(product, getStepContext(state, template));
    return { product, replacedProducts: placement.replacedProducts, score };
  });
  const activeSuggestions = narrowItems(suggestions, ({ product }) =>
    Boolean(findConcernActive(product, concern.key)),
  );
  return narrowItems(activeSuggestions, ({ product }) =>
    hasAnyActive(product, concern.advisedActives),
  ).sort(
    (left, right) =>
      left.replacedProducts.length - right.replacedProducts.length || right.score - left.score,
  )[0];
}

/** The reasons that follow from the user's age and answers, whatever the catalogue holds. */
function findUserReason(
  state: RoutineState,
  { key, isRejected }: ReportedConcern,
): GapReason | undefined {
  if (isRejected) return 'rejected';
  if (state.criteria.age < ADULT_AGE && key !== 'acne') return 'minor';
  if (!state.criteria.concerns.some((concern) => concern.key === key)) return 'small_change';
  return getDeclinedSteps(state).find((step) => addressesConcern(step.product, key))?.cause;
}

function explainGap(
  state: RoutineState,
  concern: ReportedConcern,
  coveringSteps: PlannedStep[],
  listProducts: ListProducts,
): Gap {
  const userReason = findUserReason(state, concern);
  if (userReason) return { reason: userReason, suggestedProduct: null };

  const products = getConcernCategories(concern.key)
    .flatMap((category) => listProducts(state.criteria, { category, concerns: [concern.key] }))
    .filter(
      (product) => coveringSteps.length === 0 || hasAnyActive(product, concern.advisedActives),
    );
  const suggestion = findSuggestion(state, concern, products);
  if (!suggestion) {
    if (products.some((product) => resemblesPausedProduct(state, product)))
      return { reason: 'paused', suggestedProduct: null };
    const isDueToMedicine = state.criteria.usesMedicine && products.some(hasStrongActive);
    return { reason: isDueToMedicine ? 'medicine' : 'no_product', suggestedProduct: null };
  }

  const { product, replacedProducts } = suggestion;
  const toGap = (reason: GapReason) => ({ reason, suggestedProduct: product });
  if (hasStrongActive(product) && replacedProducts.some(hasStrongActive))
    return toGap('strong_active');
  const replacedSteps = replacedProducts.flatMap(({ id }) => getProductSteps(state.steps, id));
  const hasRoom = hasRoomForStep(state);
  if (!hasRoom && state.criteria.usesMedicine) return toGap('medicine');
  const competingSteps = hasRoom ? replacedSteps : getTargetedSteps(state.steps);
  if ([...coveringSteps, ...competingSteps].some(isUserChoice)) return toGap('user_choice');
  return toGap(hasRoom && replacedSteps.length === 0 ? 'unchanged' : 'step_limit');
}

/** The steps that address `concern`, started or not, and why the routine falls short, if it does. */
export function getConcernCoverage(
  state: RoutineState,
  concern: ReportedConcern,
  listProducts: ListProducts,
): ConcernCoverage {
  const { key, isRejected, advisedActives } = concern;
  const steps = isRejected ? [] : state.steps.filter((step) => coversConcern(step, key));
  const isCovered = steps.some(
    (step) => advisedActives.length === 0 || followsAdvice(step, advisedActives),
  );
  return { steps, gap: isCovered ? null : explainGap(state, concern, steps, listProducts) };
}
