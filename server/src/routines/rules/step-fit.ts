import { ADULT_AGE } from '../../accounts/users/age.js';
import {
  type EligibilityCriteria,
  getExclusions,
  getMismatchReasons,
  type MismatchReason,
  violatesExclusion,
} from '../../catalog/eligibility.js';
import {
  getMatchedConcerns,
  getStrongActives,
  hasStrongActive,
  isGentleProduct,
  isMorningProduct,
} from './product-traits.js';
import {
  type DraftStep,
  getOtherSteps,
  type RoutineCriteria,
  type RoutineProduct,
  type RoutineState,
  type StepTemplate,
} from './routine-plan.js';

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
  otherSteps: readonly DraftStep[];
}

export function getStepContext(
  { criteria, steps }: RoutineState,
  template: StepTemplate,
): StepContext {
  return { template, criteria, otherSteps: getOtherSteps(steps, template) };
}

export function hasLowSpf({ category, spf }: RoutineProduct): boolean {
  return category === 'sunscreen' && (spf ?? 0) < MIN_SPF;
}

export function getViolatedExclusions(product: RoutineProduct, criteria: EligibilityCriteria) {
  return getExclusions(criteria).filter((exclusion) => violatesExclusion(product, exclusion));
}

/** The rules on category, SPF, time of day and conflicting actives. */
export function isSafeInStep(
  product: RoutineProduct,
  { template, criteria, otherSteps }: StepContext,
): boolean {
  if (product.category !== template.category || hasLowSpf(product)) return false;
  if (product.isMedicine) return false;
  if (template.period === 'pm' && isMorningProduct(product)) return false;
  if (template.role === 'filler' && !product.isOwned) return isGentleProduct(product);

  const strongActiveCount = getStrongActives(product).length;
  if (strongActiveCount === 0) return true;
  // A basic step is used every day, so it cannot have rest nights.
  const isNightTargetedStep = template.period === 'pm' && template.role === 'targeted';
  const isOnlyStrongActive =
    strongActiveCount === 1 && !otherSteps.some((step) => hasStrongActive(step.product));
  return isNightTargetedStep && isOnlyStrongActive && !criteria.usesMedicine;
}

/** A targeted product to buy must match a top concern; for a minor, that concern must be acne. */
export function servesRole(
  product: RoutineProduct,
  { template, criteria }: Omit<StepContext, 'otherSteps'>,
): boolean {
  if (template.role !== 'targeted' || product.isOwned) return true;
  return getMatchedConcerns(product, criteria).some(
    ({ key }) => criteria.age >= ADULT_AGE || key === 'acne',
  );
}

/** For a product that is already known to be eligible for the user. */
export function fitsStep(product: RoutineProduct, context: StepContext): boolean {
  return isSafeInStep(product, context) && servesRole(product, context);
}

/** Only pregnancy and age keep an owned product out; its other exclusions are warnings. */
export function findIneligibilityReason(
  product: RoutineProduct,
  criteria: EligibilityCriteria,
): StepRejectionReason | undefined {
  if (product.isOwned) {
    const causes = getViolatedExclusions(product, criteria).map(({ cause }) => cause);
    return causes.includes('pregnancy') || causes.includes('age') ? 'exclusion' : undefined;
  }
  const [mismatchReason] = getMismatchReasons(product, criteria);
  return mismatchReason && REJECTION_BY_MISMATCH[mismatchReason];
}

/** The first reason why `product` cannot be used in the step, or `undefined` when it can. */
export function findRejectionReason(
  product: RoutineProduct,
  context: StepContext,
): StepRejectionReason | undefined {
  const ineligibilityReason = findIneligibilityReason(product, context.criteria);
  if (ineligibilityReason) return ineligibilityReason;
  if (!isSafeInStep(product, context)) return 'conflict';
  return servesRole(product, context) ? undefined : 'not_needed';
}
