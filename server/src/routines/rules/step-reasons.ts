import { ADULT_AGE } from '../../accounts/users/age.js';
import {
  BUDGET_LIMIT_CENTS,
  type EligibilityCriteria,
  getMismatchReasons,
} from '../../catalog/eligibility.js';
import type { StepReason } from '../step-reason.schema.js';
import { findConcernActive, getMatchedConcerns, hasAgeActive } from './product-traits.js';
import type { ListProducts, RoutineProduct } from './routine-plan.js';
import { findTintCause, getTexturePoints } from './score-product.js';
import { isSafeInStep, type StepContext } from './step-fit.js';

const TONE_COUNT = 6;

const NO_RESTRICTION: EligibilityCriteria = {
  skinType: null,
  tone: null,
  budget: 'high',
  sensitivities: [],
  isPregnantOrBreastfeeding: false,
  age: ADULT_AGE,
};

function getConcernReasons(product: RoutineProduct, { criteria }: StepContext): StepReason[] {
  return getMatchedConcerns(product, criteria).map(({ key }) => ({
    code: 'concern',
    concern: key,
    active: findConcernActive(product, key) ?? null,
  }));
}

function getSunscreenReasons(product: RoutineProduct, { criteria }: StepContext): StepReason[] {
  if (product.category !== 'sunscreen' || product.spf === null) return [];
  const reasons: StepReason[] = [];
  const tintCause = product.isTinted && findTintCause(criteria);
  if (tintCause === 'spots') reasons.push({ code: 'tinted_for_spots' });
  if (tintCause === 'tone') reasons.push({ code: 'tinted_for_tone', tone: criteria.tone });
  return [...reasons, { code: 'spf', spf: product.spf }];
}

function getClimateReasons(product: RoutineProduct, context: StepContext): StepReason[] {
  const { climate } = context.criteria;
  const isFavored = climate !== 'temperate' && getTexturePoints(product, context) > 0;
  return isFavored ? [{ code: 'climate', climate }] : [];
}

function getProfileReasons(product: RoutineProduct, { criteria }: StepContext): StepReason[] {
  const { skinType, tone, sensitivities, age, budget } = criteria;
  const reasons: StepReason[] = [];
  if (hasAgeActive(product, criteria)) reasons.push({ code: 'age' });
  reasons.push({ code: 'skin_type', skinType });
  if (product.maxTone - product.minTone + 1 < TONE_COUNT) reasons.push({ code: 'tone', tone });
  if (sensitivities.length > 0)
    reasons.push({ code: 'free_of', sensitivities: [...sensitivities] });
  if (criteria.isPregnantOrBreastfeeding) reasons.push({ code: 'pregnancy' });
  if (age < ADULT_AGE) reasons.push({ code: 'minor' });
  if (budget !== 'high') reasons.push({ code: 'budget', limitCents: BUDGET_LIMIT_CENTS[budget] });
  return reasons;
}

/** Why `product` suits the step, the most specific reason first. */
export function getProductReasons(product: RoutineProduct, context: StepContext): StepReason[] {
  const reasons: StepReason[] = context.template.role === 'filler' ? [{ code: 'gentle' }] : [];
  reasons.push(
    ...getSunscreenReasons(product, context),
    ...getClimateReasons(product, context),
    ...getConcernReasons(product, context),
    // An owned product is exempt from the profile's rules, so they are no reason for it.
    ...(product.isOwned ? [] : getProfileReasons(product, context)),
  );
  if (context.otherSteps.some((step) => step.product?.id === product.id)) {
    reasons.push({ code: 'shared' });
  }
  return reasons;
}

/** Names the rule that leaves a step empty, by disabling the rules one after another. */
export function getNoProductReason(context: StepContext, listProducts: ListProducts): StepReason {
  const { criteria, template } = context;
  const listSafeProducts = (relaxedCriteria: EligibilityCriteria) =>
    listProducts(relaxedCriteria, { category: template.category }).filter((product) =>
      isSafeInStep(product, context),
    );
  const suitsSkin = (product: RoutineProduct) =>
    !getMismatchReasons(product, criteria).some(
      (reason) => reason === 'skin_type' || reason === 'tone',
    );

  if (listSafeProducts({ ...criteria, budget: 'high' }).length > 0) {
    return { code: 'none_within_budget' };
  }
  const safeProducts = listSafeProducts(NO_RESTRICTION);
  if (safeProducts.some(suitsSkin)) return { code: 'none_without_exclusions' };
  return { code: safeProducts.length > 0 ? 'none_for_skin' : 'none_in_catalog' };
}
