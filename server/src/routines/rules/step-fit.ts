import { ADULT_AGE } from '../../accounts/users/age.js';
import type { CatalogProduct } from '../../catalog/catalog-product.js';
import { getMismatchReasons, type MismatchReason } from '../../catalog/eligibility.js';
import {
  getMatchedConcerns,
  getStrongActives,
  hasStrongActive,
  isGentleProduct,
  isMorningProduct,
} from './product-traits.js';
import type { PlannedStep, RoutineCriteria, StepTemplate } from './routine-plan.js';

const MIN_SPF = 30;

export const STEP_REJECTION_REASONS = [
  'unavailable',
  'skin_type',
  'tone',
  'budget',
  'exclusion',
  'conflict',
  'not_needed',
] as const;
export type StepRejectionReason = (typeof STEP_REJECTION_REASONS)[number];

const REJECTION_BY_MISMATCH: Record<MismatchReason, StepRejectionReason> = {
  retired: 'unavailable',
  no_offer: 'unavailable',
  skin_type: 'skin_type',
  tone: 'tone',
  budget: 'budget',
  no_ingredient_list: 'exclusion',
  excluded_ingredient: 'exclusion',
};

/** A step's template, the user it is for and the rest of the routine. */
export interface StepContext {
  template: StepTemplate;
  criteria: RoutineCriteria;
  otherSteps: readonly PlannedStep[];
}

/** The rules on category, SPF, time of day and conflicting actives. */
export function isSafeInStep(
  product: CatalogProduct,
  { template, otherSteps }: StepContext,
): boolean {
  if (product.category !== template.category) return false;
  if (template.category === 'sunscreen' && (product.spf ?? 0) < MIN_SPF) return false;
  if (template.period === 'pm' && isMorningProduct(product)) return false;
  if (template.role === 'filler') return isGentleProduct(product);

  const strongActiveCount = getStrongActives(product).length;
  if (strongActiveCount === 0) return true;
  // A basic step is used every day, so it cannot have rest nights.
  const isNightTargetedStep = template.period === 'pm' && template.role === 'targeted';
  const isOnlyStrongActive =
    strongActiveCount === 1 && !otherSteps.some((step) => hasStrongActive(step.product));
  return isNightTargetedStep && isOnlyStrongActive;
}

/** A targeted step must match a top concern; for a minor, that concern must be acne. */
function servesRole(product: CatalogProduct, { template, criteria }: StepContext): boolean {
  if (template.role !== 'targeted') return true;
  return getMatchedConcerns(product, criteria).some(
    ({ key }) => criteria.age >= ADULT_AGE || key === 'acne',
  );
}

/** For a product that is already known to be eligible for the user. */
export function fitsStep(product: CatalogProduct, context: StepContext): boolean {
  return isSafeInStep(product, context) && servesRole(product, context);
}

/** The first reason why `product` cannot be used in the step, or `undefined` when it can. */
export function findRejectionReason(
  product: CatalogProduct,
  context: StepContext,
): StepRejectionReason | undefined {
  const [mismatchReason] = getMismatchReasons(product, context.criteria);
  if (mismatchReason) return REJECTION_BY_MISMATCH[mismatchReason];
  if (!isSafeInStep(product, context)) return 'conflict';
  return servesRole(product, context) ? undefined : 'not_needed';
}
