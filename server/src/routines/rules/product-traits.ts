import { ADULT_AGE } from '../../accounts/users/age.js';
import { type Active, ACTIVES_BY_CONCERN } from '../../catalog/ingredients/actives.js';
import type { ConcernKey } from '../../common/skin-options.js';
import type { DraftStep, RoutineCriteria, RoutineProduct } from './routine-plan.js';

export const STRONG_ACTIVES = ['retinoid', 'exfoliating_acid'] as const;
type StrongActive = (typeof STRONG_ACTIVES)[number];

const WRINKLE_ACTIVE_MIN_AGE = 30;

const SOOTHING_ACTIVES: Active[] = ['panthenol', 'centella', 'hyaluronic_acid', 'ceramides'];

/** ISO weekdays: 1 is Monday. */
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const THREE_NIGHTS = [1, 3, 5];
const TWO_NIGHTS = [1, 4];

/** The leave-on actives that need rest nights, found anywhere in the ingredient list. */
export function getStrongActives(product: RoutineProduct | null): StrongActive[] {
  const strongActives: StrongActive[] = [];
  if (!product?.isLeaveOn) return strongActives;
  if (product.ingredientGroups.includes('retinoids')) strongActives.push('retinoid');
  if (product.ingredientGroups.includes('exfoliating_acids')) {
    strongActives.push('exfoliating_acid');
  }
  return strongActives;
}

export function hasStrongActive(product: RoutineProduct | null): boolean {
  return getStrongActives(product).length > 0;
}

export function isMorningProduct({ isLeaveOn, keyActives, spf }: RoutineProduct): boolean {
  return Boolean(spf) || (isLeaveOn && keyActives.includes('vitamin_c'));
}

export function findConcernActive(
  product: RoutineProduct,
  concern: ConcernKey,
): Active | undefined {
  return product.keyActives.find((active) => ACTIVES_BY_CONCERN[concern].includes(active));
}

export function hasSameMainActive(left: RoutineProduct, right: RoutineProduct): boolean {
  return left.keyActives.length > 0 && left.keyActives[0] === right.keyActives[0];
}

/** The steps in which another product has the main active of `product`. */
export function getSameActiveSteps(product: RoutineProduct, steps: readonly DraftStep[]) {
  return steps.filter(
    ({ product: other }) => other && other.id !== product.id && hasSameMainActive(other, product),
  );
}

/** How many other products of `steps` have the main active of `product`. */
export function countActiveRepeats(product: RoutineProduct, steps: readonly DraftStep[]): number {
  return new Set(getSameActiveSteps(product, steps).map((step) => step.product?.id)).size;
}

export function getMatchedConcerns(product: RoutineProduct, { concerns }: RoutineCriteria) {
  return concerns.filter(({ key }) => product.concerns.includes(key));
}

/** Only an eye product addresses dark circles, and it addresses nothing else. */
export function addressesConcern(product: RoutineProduct | null, concern: ConcernKey): boolean {
  if (!product?.concerns.includes(concern)) return false;
  return (product.category === 'eye') === (concern === 'dark_circles');
}

export function hasAnyActive(product: RoutineProduct | null, actives: readonly Active[]): boolean {
  return product?.keyActives.some((active) => actives.includes(active)) ?? false;
}

export function hasSoothingActive(product: RoutineProduct): boolean {
  return hasAnyActive(product, SOOTHING_ACTIVES);
}

/** The active that a targeted step is in the routine for. */
export function findStepActive({ role, product }: DraftStep, criteria: RoutineCriteria) {
  if (role !== 'targeted' || !product) return undefined;
  const concernActives = criteria.concerns.flatMap(
    ({ key }) => findConcernActive(product, key) ?? [],
  );
  return concernActives[0] ?? product.keyActives[0];
}

export function hasAgeActive(product: RoutineProduct, { age }: RoutineCriteria): boolean {
  const isFavored = age >= WRINKLE_ACTIVE_MIN_AGE && product.isLeaveOn;
  return isFavored && findConcernActive(product, 'wrinkles') !== undefined;
}

/** A mild toner or a hydrating serum, whose full ingredient list is known. */
export function isGentleProduct(product: RoutineProduct): boolean {
  const isHydratingSerum =
    product.category === 'serum' && findConcernActive(product, 'dehydration') !== undefined;
  return (
    (product.category === 'toner' || isHydratingSerum) &&
    product.hasFullIngredientList &&
    !product.ingredientGroups.includes('drying_alcohol') &&
    !hasStrongActive(product) &&
    findConcernActive(product, 'acne') === undefined
  );
}

export function needsMildActives(criteria: RoutineCriteria): boolean {
  const hasRedness = criteria.concerns.some(({ key }) => key === 'redness');
  const { age, isPregnantOrBreastfeeding, usesMedicine } = criteria;
  return age < ADULT_AGE || isPregnantOrBreastfeeding || usesMedicine || hasRedness;
}

/** The ISO weekdays on which a step with `product` is due. */
export function getWeekdays(product: RoutineProduct | null, criteria: RoutineCriteria): number[] {
  const strongActives = getStrongActives(product);
  if (strongActives.length === 0) return EVERY_DAY;
  const needsMoreRest =
    strongActives.includes('retinoid') || criteria.skinType === 'dry' || needsMildActives(criteria);
  return needsMoreRest ? TWO_NIGHTS : THREE_NIGHTS;
}
