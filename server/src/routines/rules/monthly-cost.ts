import type { ProductCategory } from '../../catalog/product-options.js';
import { getWeekdays } from './product-traits.js';
import {
  getDistinctProductSteps,
  getProductSteps,
  type PlannedStep,
  type RoutineCriteria,
  type RoutineProduct,
} from './routine-plan.js';

const DAYS_PER_MONTH = 30;

/** An opened package is usually labelled for 12 months, so a large one is not free. */
const MAX_DURATION_DAYS = 360;

/** In ml or g, which count as equal. `usualSize` stands in for a size that the catalogue lacks. */
const AMOUNTS: Record<ProductCategory, { perUse: number; usualSize: number }> = {
  cleanser: { perUse: 1.5, usualSize: 150 },
  toner: { perUse: 1, usualSize: 150 },
  serum: { perUse: 0.3, usualSize: 30 },
  treatment: { perUse: 0.3, usualSize: 30 },
  eye: { perUse: 0.1, usualSize: 15 },
  moisturizer: { perUse: 0.5, usualSize: 50 },
  sunscreen: { perUse: 1, usualSize: 50 },
};

/** How many days one package lasts when `stepCount` steps use it. */
export function estimateDurationDays(
  product: RoutineProduct,
  criteria: RoutineCriteria,
  stepCount: number,
): number {
  const { perUse, usualSize } = AMOUNTS[product.category];
  const usesPerDay = (stepCount * getWeekdays(product, criteria).length) / 7;
  const dayCount = (product.quantity?.amount ?? usualSize) / (perUse * usesPerDay);
  return Math.min(Math.ceil(dayCount), MAX_DURATION_DAYS);
}

/** An owned product costs nothing. */
export function getPurchasePrice(product: RoutineProduct | null): number {
  return product?.isOwned ? 0 : (product?.lowestPriceCents ?? 0);
}

/** In cents, when `stepCount` steps use the product. */
export function estimateMonthlyCost(
  product: RoutineProduct,
  criteria: RoutineCriteria,
  stepCount: number,
): number {
  const durationDays = estimateDurationDays(product, criteria, stepCount);
  return Math.round((getPurchasePrice(product) * DAYS_PER_MONTH) / durationDays);
}

export function estimateTotalMonthlyCost(
  steps: readonly PlannedStep[],
  criteria: RoutineCriteria,
): number {
  return getDistinctProductSteps(steps)
    .map(({ product }) =>
      estimateMonthlyCost(product, criteria, getProductSteps(steps, product.id).length),
    )
    .reduce((sum, cents) => sum + cents, 0);
}
