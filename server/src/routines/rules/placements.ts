import { ADULT_AGE } from '../../accounts/users/age.js';
import { ACTIVES_BY_CONCERN } from '../../catalog/ingredients/actives.js';
import { BASIC_TEMPLATES } from './complete-routine.js';
import {
  getMatchedConcerns,
  hasAnyActive,
  hasSameMainActive,
  hasStrongActive,
  isGentleProduct,
} from './product-traits.js';
import {
  type DraftStep,
  getDistinctProductSteps,
  isSameStep,
  isUserChoice,
  type Period,
  type RoutineCriteria,
  type RoutineProduct,
  type StepTemplate,
} from './routine-plan.js';
import { findRejectionReason, hasLowSpf, STEP_REJECTION_REASONS } from './step-fit.js';
import { countMorningOptionalSteps, MAX_MORNING_OPTIONAL_STEP_COUNT } from './targeted-steps.js';

export const PLACEMENT_REJECTION_REASONS = [
  ...STEP_REJECTION_REASONS,
  'medicine',
  'used_with_medicine',
  'low_spf',
  'morning_full',
] as const;
export type PlacementRejectionReason = (typeof PLACEMENT_REJECTION_REASONS)[number];

/** The actives that can irritate, or that take weeks to judge. */
const TARGETED_ACTIVES = (['acne', 'spots', 'wrinkles', 'dark_circles'] as const).flatMap(
  (concern) => ACTIVES_BY_CONCERN[concern],
);

interface Plan {
  criteria: RoutineCriteria;
  steps: readonly DraftStep[];
}

/** The steps after a product has been put in `periods`, before `completeRoutine`. */
export interface Placement {
  periods: Period[];
  steps: DraftStep[];
  /** The products that leave a step. */
  replacedProducts: RoutineProduct[];
}

const isBasicProduct = ({ category }: RoutineProduct) =>
  BASIC_TEMPLATES.some((template) => template.category === category);

function getRole(product: RoutineProduct, criteria: RoutineCriteria): StepTemplate['role'] {
  if (isBasicProduct(product)) return 'basic';
  if (hasStrongActive(product)) return 'targeted';
  if (product.isOwned) return hasAnyActive(product, TARGETED_ACTIVES) ? 'targeted' : 'filler';
  const matchesConcern = getMatchedConcerns(product, criteria).length > 0;
  const isOnlyGentle = product.category === 'toner' || !matchesConcern || criteria.age < ADULT_AGE;
  return isGentleProduct(product) && isOnlyGentle ? 'filler' : 'targeted';
}

/** Whether `step` must leave for `product`, although it is in another position. */
function isDisplaced(step: DraftStep, product: RoutineProduct, criteria: RoutineCriteria): boolean {
  const other = step.product;
  if (!other || other.id === product.id || step.role !== 'targeted') return false;
  if (getRole(product, criteria) !== 'targeted') return false;
  if (hasStrongActive(other) && hasStrongActive(product)) return true;
  if (criteria.age < ADULT_AGE && !other.isOwned)
    return other.concerns.some((key) => product.concerns.includes(key));
  const isSameArea = (other.category === 'eye') === (product.category === 'eye');
  return !isUserChoice(step) && isSameArea && hasSameMainActive(other, product);
}

function explainConflict(
  product: RoutineProduct,
  criteria: RoutineCriteria,
): PlacementRejectionReason {
  if (hasLowSpf(product)) return 'low_spf';
  return hasStrongActive(product) && criteria.usesMedicine ? 'used_with_medicine' : 'conflict';
}

/** Puts `product` in the step of its category in each of `periods`, or returns why it cannot. */
export function createPlacement(
  plan: Plan,
  product: RoutineProduct,
  periods: Period[],
): Placement | PlacementRejectionReason {
  if (product.isMedicine) return 'medicine';
  const { criteria } = plan;
  const role = getRole(product, criteria);
  const templates = periods.map((period) => ({ period, category: product.category, role }));
  const otherSteps = plan.steps.filter(
    (step) =>
      !templates.some((template) => isSameStep(template, step)) &&
      !isDisplaced(step, product, criteria),
  );

  for (const template of templates) {
    const reason = findRejectionReason(product, { template, criteria, otherSteps });
    if (reason) return reason === 'conflict' ? explainConflict(product, criteria) : reason;
  }
  const newSteps = templates.map((template) => ({
    ...template,
    product,
    isManual: true,
    startDate: null,
  }));
  const steps = [...otherSteps, ...newSteps];
  if (countMorningOptionalSteps(steps) > MAX_MORNING_OPTIONAL_STEP_COUNT) return 'morning_full';

  const replacedSteps = plan.steps.filter(
    (step) => !otherSteps.includes(step) && step.product?.id !== product.id,
  );
  return {
    periods,
    steps,
    replacedProducts: getDistinctProductSteps(replacedSteps).map((step) => step.product),
  };
}

function listPeriodChoices(product: RoutineProduct): Period[][] {
  return isBasicProduct(product) ? [['am', 'pm'], ['am'], ['pm']] : [['pm'], ['am'], ['am', 'pm']];
}

/**
 * Where `product` can go, the best choice first: both periods for a basic product, and the fewest
 * replaced products for any other. `rejectionReason` is set when it can go nowhere.
 */
export function listPlacements(
  plan: Plan,
  product: RoutineProduct,
): { placements: Placement[]; rejectionReason: PlacementRejectionReason | null } {
  const results = listPeriodChoices(product).map((periods) =>
    createPlacement(plan, product, periods),
  );
  const placements = results.filter((result) => typeof result !== 'string');
  if (!isBasicProduct(product)) {
    placements.sort((left, right) => left.replacedProducts.length - right.replacedProducts.length);
  }
  // Every product conflicts with some period, so any other reason is the more specific one.
  const reasons = results.filter((result) => typeof result === 'string');
  const rejectionReason = reasons.find((reason) => reason !== 'conflict') ?? 'conflict';
  return { placements, rejectionReason: placements.length > 0 ? null : rejectionReason };
}

/** The steps of a first routine that `ownedProducts` fill. The earlier product wins a position. */
export function assignOwnedProducts(
  criteria: RoutineCriteria,
  ownedProducts: RoutineProduct[],
): DraftStep[] {
  return ownedProducts.reduce((steps: DraftStep[], product) => {
    const { placements } = listPlacements({ criteria, steps }, product);
    return placements.find(({ replacedProducts }) => replacedProducts.length === 0)?.steps ?? steps;
  }, []);
}
