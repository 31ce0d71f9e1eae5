import { ADULT_AGE } from '../../accounts/users/age.js';
import type { CatalogProduct } from '../../catalog/catalog-product.js';
import { type Active, ACTIVES_BY_CONCERN } from '../../catalog/ingredients/actives.js';
import type { ConcernKey } from '../../common/skin-options.js';
import type { RoutineCriteria } from './routine-plan.js';

export const STRONG_ACTIVES = ['retinoid', 'exfoliating_acid'] as const;
type StrongActive = (typeof STRONG_ACTIVES)[number];

const WRINKLE_ACTIVE_MIN_AGE = 30;

/** ISO weekdays: 1 is Monday. */
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const THREE_NIGHTS = [1, 3, 5];
const TWO_NIGHTS = [1, 4];

/** The leave-on actives that need rest nights, found anywhere in the ingredient list. */
export function getStrongActives(product: CatalogProduct | null): StrongActive[] {
  const strongActives: StrongActive[] = [];
  if (!product?.isLeaveOn) return strongActives;
  if (product.ingredientGroups.includes('retinoids')) strongActives.push('retinoid');
  if (product.ingredientGroups.includes('exfoliating_acids')) {
    strongActives.push('exfoliating_acid');
  }
  return strongActives;
}

export function hasStrongActive(product: CatalogProduct | null): boolean {
  return getStrongActives(product).length > 0;
}

export function isMorningProduct({ isLeaveOn, keyActives, spf }: CatalogProduct): boolean {
  return Boolean(spf) || (isLeaveOn && keyActives.includes('vitamin_c'));
}

export function findConcernActive(
  product: CatalogProduct,
  concern: ConcernKey,
): Active | undefined {
  return product.keyActives.find((active) => ACTIVES_BY_CONCERN[concern].includes(active));
}

export function hasSameMainActive(left: CatalogProduct, right: CatalogProduct): boolean {
  return left.keyActives.length > 0 && left.keyActives[0] === right.keyActives[0];
}

export function getMatchedConcerns(product: CatalogProduct, { concerns }: RoutineCriteria) {
  return concerns.filter(({ key }) => product.concerns.includes(key));
}

export function hasAgeActive(product: CatalogProduct, { age }: RoutineCriteria): boolean {
  const isFavored = age >= WRINKLE_ACTIVE_MIN_AGE && product.isLeaveOn;
  return isFavored && findConcernActive(product, 'wrinkles') !== undefined;
}

/** A mild toner or a hydrating serum, whose full ingredient list is known. */
export function isGentleProduct(product: CatalogProduct): boolean {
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
  return criteria.age < ADULT_AGE || criteria.isPregnantOrBreastfeeding || hasRedness;
}

/** The ISO weekdays on which a step with `product` is due. */
export function getWeekdays(product: CatalogProduct | null, criteria: RoutineCriteria): number[] {
  const strongActives = getStrongActives(product);
  if (strongActives.length === 0) return EVERY_DAY;
  const needsMoreRest =
    strongActives.includes('retinoid') || criteria.skinType === 'dry' || needsMildActives(criteria);
  return needsMoreRest ? TWO_NIGHTS : THREE_NIGHTS;
}
