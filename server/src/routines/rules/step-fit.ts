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
import type { PlannedStep, RoutineCriteria, StepSlot } from './routine-plan.js';

const MIN_SPF = 30;

export const MISFIT_REASONS = [
  'unavailable',
  'skin_type',
  'tone',
  'budget',
  'exclusion',
  'conflict',
  'not_needed',
] as const;
export type MisfitReason = (typeof MISFIT_REASONS)[number];

const MISFIT_BY_MISMATCH: Record<MismatchReason, MisfitReason> = {
  retired: 'unavailable',
  no_offer: 'unavailable',
  skin_type: 'skin_type',
  tone: 'tone',
  budget: 'budget',
  no_ingredient_list: 'exclusion',
  excluded_ingredient: 'exclusion',
};

/** A step's position, the user it is for and the rest of the routine. */
export interface StepContext {
  slot: StepSlot;
  criteria: RoutineCriteria;
  otherSteps: readonly PlannedStep[];
}

/** The rules on category, SPF, time of day and conflicting actives. */
export function isSafeInSlot(product: CatalogProduct, { slot, otherSteps }: StepContext): boolean {
  if (product.category !== slot.category) return false;
  if (slot.category === 'sunscreen' && (product.spf ?? 0) < MIN_SPF) return false;
  if (slot.period === 'pm' && isMorningProduct(product)) return false;
  if (slot.role === 'filler') return isGentleProduct(product);

  const strongActiveCount = getStrongActives(product).length;
  if (strongActiveCount === 0) return true;
  // A basic step is used every day, so it cannot have rest nights.
  const isNightTargetedStep = slot.period === 'pm' && slot.role === 'targeted';
  const isOnlyStrongActive =
    strongActiveCount === 1 && !otherSteps.some((step) => hasStrongActive(step.product));
  return isNightTargetedStep && isOnlyStrongActive;
}

/** A targeted step must match a top concern; for a minor, that concern must be acne. */
function servesRole(product: CatalogProduct, { slot, criteria }: StepContext): boolean {
  if (slot.role !== 'targeted') return true;
  return getMatchedConcerns(product, criteria).some(
    ({ key }) => criteria.age >= ADULT_AGE || key === 'acne',
  );
}

/** For a product that is already known to be eligible for the user. */
export function fitsSlot(product: CatalogProduct, context: StepContext): boolean {
  return isSafeInSlot(product, context) && servesRole(product, context);
}

/** The first reason why `product` cannot be used in the step, or `undefined` when it can. */
export function findMisfitReason(
  product: CatalogProduct,
  context: StepContext,
): MisfitReason | undefined {
  const [mismatchReason] = getMismatchReasons(product, context.criteria);
  if (mismatchReason) return MISFIT_BY_MISMATCH[mismatchReason];
  if (!isSafeInSlot(product, context)) return 'conflict';
  return servesRole(product, context) ? undefined : 'not_needed';
}
