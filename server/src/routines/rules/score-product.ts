import { ADULT_AGE } from '../../accounts/users/age.js';
import { getSeverityLevel } from '../../analysis/concerns.js';
import type { ProductTexture } from '../../catalog/product-options.js';
import type { Budget, Climate } from '../../common/profile-options.js';
import { estimateMonthlyCost } from './monthly-cost.js';
import {
  countActiveRepeats,
  findConcernActive,
  getMatchedConcerns,
  hasAgeActive,
  hasSoothingActive,
  hasStrongActive,
  needsMildActives,
} from './product-traits.js';
import type { RoutineCriteria, RoutineProduct } from './routine-plan.js';
import type { StepContext } from './step-fit.js';

const TINTED_MIN_TONE = 4;
const HIGH_SPF = 50;

/** Points for matching a goal or the most severe concern with one of its actives, by the step's role. */
const CONCERN_POINTS = { targeted: 20, basic: 8, filler: 5 };
const CLAIM_WITHOUT_ACTIVE_WEIGHT = 0.5;
const COVERED_CONCERN_WEIGHT = 0.4;

const POINTS = {
  preferredTint: 15,
  unneededTint: -10,
  highSpf: 3,
  ageActive: 6,
  fragranceOrAlcohol: -2,
  warrantedActive: 4,
  soothingActive: 6,
  harshActive: -30,
  repeatedActive: -10,
  repeatedBrand: -1,
};

const CREAMY_TEXTURE_POINTS = { cream: 10, balm: 6, lotion: 6, gel: -4, foam: -4 };
const TEXTURE_POINTS: Record<Climate, Partial<Record<ProductTexture, number>>> = {
  humid: { gel: 10, gel_cream: 6, fluid: 6, foam: 6, cream: -4, balm: -6, oil: -6 },
  dry: CREAMY_TEXTURE_POINTS,
  cold: CREAMY_TEXTURE_POINTS,
  temperate: {},
};

/** The cost a month that takes one point from a product. */
const MONTHLY_CENTS_PER_POINT: Record<Budget, number> = { low: 200, mid: 800, high: 4000 };

/** Texture matters in the basic steps, which cover the whole face every day. */
export function getTexturePoints(
  product: RoutineProduct,
  { template, criteria }: StepContext,
): number {
  if (template.role !== 'basic' || !product.texture) return 0;
  return TEXTURE_POINTS[criteria.climate][product.texture] ?? 0;
}

/** Why a tinted sunscreen is preferred for this user, if it is. */
export function findTintCause({ concerns, tone }: RoutineCriteria) {
  if (concerns.some(({ key }) => key === 'spots')) return 'spots';
  return tone >= TINTED_MIN_TONE ? 'tone' : undefined;
}

function getConcernPoints(product: RoutineProduct, context: StepContext): number {
  const { template, criteria, otherSteps } = context;
  const maxSeverity = Math.max(...criteria.concerns.map(({ severity }) => severity));
  let totalWeight = 0;
  for (const { key, severity, isGoal } of getMatchedConcerns(product, criteria)) {
    const isCovered = otherSteps.some(
      ({ role, product: other }) =>
        role === 'targeted' && other?.id !== product.id && other?.concerns.includes(key),
    );
    const claimWeight = findConcernActive(product, key) ? 1 : CLAIM_WITHOUT_ACTIVE_WEIGHT;
    const concernWeight = isGoal ? 1 : severity / maxSeverity;
    totalWeight += concernWeight * claimWeight * (isCovered ? COVERED_CONCERN_WEIGHT : 1);
  }
  return CONCERN_POINTS[template.role] * totalWeight;
}

function getSunscreenPoints(product: RoutineProduct, { criteria }: StepContext): number {
  if (product.category !== 'sunscreen') return 0;
  const tintPoints = findTintCause(criteria) ? POINTS.preferredTint : POINTS.unneededTint;
  return (
    (product.isTinted ? tintPoints : 0) + ((product.spf ?? 0) >= HIGH_SPF ? POINTS.highSpf : 0)
  );
}

/** An acid or a retinoid is warranted only above a mild concern, on tolerant skin. */
function isIrritantWarranted(product: RoutineProduct, criteria: RoutineCriteria): boolean {
  const isAboveMild = getMatchedConcerns(product, criteria).some(
    ({ severity }) => getSeverityLevel(severity) !== 'mild',
  );
  return isAboveMild && !needsMildActives(criteria);
}

function getStrongActivePoints(product: RoutineProduct, { criteria }: StepContext): number {
  if (!hasStrongActive(product)) return 0;
  return isIrritantWarranted(product, criteria) ? POINTS.warrantedActive : POINTS.harshActive;
}

/**
 * Whether a cleanser or moisturizer adds actives that a minor does not need, or an acid that is
 * unwarranted, a second one, or ahead of the essential pace.
 */
export function isHarshBasic(
  product: RoutineProduct,
  { template, criteria, otherSteps }: StepContext,
): boolean {
  if (template.role !== 'basic' || template.category === 'sunscreen') return false;
  const hasAdultActive =
    findConcernActive(product, 'acne') ?? findConcernActive(product, 'wrinkles');
  if (criteria.age < ADULT_AGE && hasAdultActive) return true;
  if (!product.ingredientGroups.includes('exfoliating_acids')) return false;
  return (
    criteria.pace === 'essential' ||
    otherSteps.some((step) => hasStrongActive(step.product)) ||
    !isIrritantWarranted(product, criteria)
  );
}

function getRepetitionPoints(product: RoutineProduct, { otherSteps }: StepContext): number {
  const repeatsBrand = otherSteps.some(
    ({ product: other }) => other?.brand === product.brand && other.id !== product.id,
  );
  return (
    (repeatsBrand ? POINTS.repeatedBrand : 0) +
    countActiveRepeats(product, otherSteps) * POINTS.repeatedActive
  );
}

/** A soothing formula suits a filler, and any product that matches no concern. */
function getSoothingPoints(product: RoutineProduct, { template, criteria }: StepContext): number {
  const isPreferred =
    template.role === 'filler' || getMatchedConcerns(product, criteria).length === 0;
  return isPreferred && hasSoothingActive(product) ? POINTS.soothingActive : 0;
}

function getCostPoints(product: RoutineProduct, { template, criteria, otherSteps }: StepContext) {
  // A targeted product that another step already uses needs no further purchase.
  const isReused =
    template.role === 'targeted' && otherSteps.some((step) => step.product?.id === product.id);
  if (isReused) return 0;
  // A filler only completes the night, so it is not worth more on a higher budget.
  const budget = template.role === 'filler' ? 'low' : criteria.budget;
  return -estimateMonthlyCost(product, criteria, 1) / MONTHLY_CENTS_PER_POINT[budget];
}

/** How well a product that fits the step suits it. Only differences between scores matter. */
export function scoreProduct(product: RoutineProduct, context: StepContext): number {
  const { criteria } = context;
  const hasFragranceOrAlcohol = product.ingredientGroups.some(
    (group) => group === 'fragrance' || group === 'drying_alcohol',
  );
  return (
    getConcernPoints(product, context) +
    getTexturePoints(product, context) +
    getSunscreenPoints(product, context) +
    getRepetitionPoints(product, context) +
    getStrongActivePoints(product, context) +
    getSoothingPoints(product, context) +
    getCostPoints(product, context) +
    (hasAgeActive(product, criteria) ? POINTS.ageActive : 0) +
    (hasFragranceOrAlcohol ? POINTS.fragranceOrAlcohol : 0) +
    (isHarshBasic(product, context) ? POINTS.harshActive : 0)
  );
}
