import { getSeverityLevel } from '../../analysis/concerns.js';
import type { CatalogProduct } from '../../catalog/catalog-product.js';
import type { ProductTexture } from '../../catalog/product-options.js';
import { ADULT_AGE } from '../../users/age.js';
import type { Budget, Climate } from '../../users/profile-options.js';
import {
  findConcernActive,
  getMatchedConcerns,
  hasAgeActive,
  hasStrongActive,
  isEasilyIrritated,
} from './product-traits.js';
import type { RoutineCriteria } from './routine-plan.js';
import type { StepContext } from './step-fit.js';

const TINTED_MIN_TONE = 4;
const HIGH_SPF = 50;

/** Points for matching the most severe concern with one of its actives, by the step's role. */
const CONCERN_POINTS = { targeted: 20, basic: 5, filler: 5 };

const POINTS = {
  preferredTint: 15,
  unneededTint: -4,
  highSpf: 3,
  ageActive: 6,
  fragranceOrAlcohol: -2,
  harshActive: -12,
  repeatedActive: -6,
  repeatedBrand: -2,
};

const CREAMY_TEXTURE_POINTS = { cream: 10, balm: 6, lotion: 6, gel: -4, foam: -4 };
const TEXTURE_POINTS: Record<Climate, Partial<Record<ProductTexture, number>>> = {
  humid: { gel: 10, gel_cream: 6, fluid: 6, foam: 6, cream: -4, balm: -6, oil: -6 },
  dry: CREAMY_TEXTURE_POINTS,
  cold: CREAMY_TEXTURE_POINTS,
  temperate: {},
};

/** The price that costs a product one point. */
const CENTS_PER_POINT: Record<Budget, number> = { low: 1000, mid: 4000, high: 20_000 };

/** Texture matters in the basic steps, which cover the whole face every day. */
export function getTexturePoints(product: CatalogProduct, { slot, criteria }: StepContext): number {
  if (slot.role !== 'basic' || !product.texture) return 0;
  return TEXTURE_POINTS[criteria.climate][product.texture] ?? 0;
}

/** Why a tinted sunscreen is preferred for this user, if it is. */
export function findTintCause({ concerns, tone }: RoutineCriteria) {
  if (concerns.some(({ key }) => key === 'spots')) return 'spots';
  return tone >= TINTED_MIN_TONE ? 'tone' : undefined;
}

function getConcernPoints(product: CatalogProduct, { slot, criteria }: StepContext): number {
  const topSeverity = criteria.concerns[0]?.severity ?? 1;
  const relevance = getMatchedConcerns(product, criteria).reduce(
    (sum, { key, severity }) => sum + (findConcernActive(product, key) ? severity : severity / 2),
    0,
  );
  return (CONCERN_POINTS[slot.role] * relevance) / topSeverity;
}

function getSunscreenPoints(product: CatalogProduct, { criteria }: StepContext): number {
  if (product.category !== 'sunscreen') return 0;
  const tintPoints = findTintCause(criteria) ? POINTS.preferredTint : POINTS.unneededTint;
  return (
    (product.isTinted ? tintPoints : 0) + ((product.spf ?? 0) >= HIGH_SPF ? POINTS.highSpf : 0)
  );
}

/** Whether the product's actives are allowed, but more than this skin or this routine calls for. */
function isHarsh(product: CatalogProduct, { slot, criteria, otherSteps }: StepContext): boolean {
  if (hasStrongActive(product)) {
    const isMild = getMatchedConcerns(product, criteria).every(
      ({ severity }) => getSeverityLevel(severity) === 'mild',
    );
    return isMild || isEasilyIrritated(criteria);
  }
  if (slot.role !== 'basic') return false;
  if (criteria.age < ADULT_AGE && findConcernActive(product, 'acne')) return true;
  const isAcidCleanser = product.ingredientGroups.includes('exfoliating_acids');
  const hasOtherStrongActive = otherSteps.some((step) => hasStrongActive(step.product));
  return isAcidCleanser && (hasOtherStrongActive || isEasilyIrritated(criteria));
}

function getRepetitionPoints(product: CatalogProduct, { slot, otherSteps }: StepContext): number {
  let points = 0;
  for (const { product: other, role } of otherSteps) {
    if (!other || other.id === product.id) continue;
    if (other.brand === product.brand) points += POINTS.repeatedBrand;
    const areBothTargeted = role === 'targeted' && slot.role === 'targeted';
    if (areBothTargeted && other.keyActives.some((active) => product.keyActives.includes(active))) {
      points += POINTS.repeatedActive;
    }
  }
  return points;
}

/** How well a product that fits the step suits it. Only differences between scores matter. */
export function scoreProduct(product: CatalogProduct, context: StepContext): number {
  const { criteria } = context;
  const hasFragranceOrAlcohol = product.ingredientGroups.some(
    (group) => group === 'fragrance' || group === 'drying_alcohol',
  );
  return (
    getConcernPoints(product, context) +
    getTexturePoints(product, context) +
    getSunscreenPoints(product, context) +
    getRepetitionPoints(product, context) +
    (hasAgeActive(product, criteria) ? POINTS.ageActive : 0) +
    (hasFragranceOrAlcohol ? POINTS.fragranceOrAlcohol : 0) +
    (isHarsh(product, context) ? POINTS.harshActive : 0) -
    (product.lowestPriceCents ?? 0) / CENTS_PER_POINT[criteria.budget]
  );
}
