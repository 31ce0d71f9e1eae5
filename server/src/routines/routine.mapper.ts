import type { CatalogProduct } from '../catalog/catalog-product.js';
import type { CurrentRoutine } from './routine-store.service.js';
import type { Alternatives, Routine } from './routines.schema.js';
import {
  findCheaperAlternative,
  getPriceDifferenceCents,
  getStepContext,
  getSwappedSteps,
  type RoutineState,
} from './rules/alternatives.js';
import { getStrongActives } from './rules/product-traits.js';
import {
  getDistinctProducts,
  getPeriodSteps,
  isSameStep,
  type PlannedStep,
} from './rules/routine-plan.js';
import { getNoProductReason, getProductReasons } from './rules/step-reasons.js';
import type { StepReason } from './step-reason.schema.js';

function getReasons(
  state: RoutineState,
  step: PlannedStep,
  products: readonly CatalogProduct[],
): StepReason[] {
  const context = getStepContext(state, step);
  if (!step.product) return [getNoProductReason(products, context)];
  const reasons = getProductReasons(step.product, context);
  return step.isManual ? [{ code: 'manual' }, ...reasons] : reasons;
}

export function toRoutine(
  routine: CurrentRoutine,

  products: readonly CatalogProduct[],
): Routine {
  const steps = routine.steps.map((step) => {
    const schedule = routine.openSchedules.find((row) => isSameStep(row, step));
    if (!schedule) throw new Error(`The step ${step.period} ${step.category} has no schedule.`);
    return {
      period: step.period,
      order: getPeriodSteps(routine.steps, step.period).indexOf(step) + 1,
      category: step.category,
      productId: step.product?.id ?? null,
      product: step.product,
      reasons: getReasons(routine, step, products),
      strongActive: getStrongActives(step.product)[0] ?? null,
      weekdays: schedule.weekdays,
      scheduledSince: schedule.startDate,
    };
  });
  const usedProducts = getDistinctProducts(routine.steps);
  const cheaper = findCheaperAlternative(routine, products);

  return {
    ...routine.row,
    basedOnAnalysisId: routine.basedOnAnalysisId,
    hasUnseenUpdate: routine.row.updates.some((update) => !update.isSeen),
    steps,
    productCount: usedProducts.length,
    totalCents: usedProducts.reduce((sum, product) => sum + (product.lowestPriceCents ?? 0), 0),
    cheaperAlternative: cheaper
      ? { ...cheaper.step, product: cheaper.product, savingCents: cheaper.savingCents }
      : null,
  };
}

export function toAlternative(
  state: RoutineState,
  step: PlannedStep,
  product: CatalogProduct,
): Alternatives['items'][number] {
  return {
    product,
    priceDifferenceCents: getPriceDifferenceCents(step, product),
    reasons: getProductReasons(product, getStepContext(state, step)),
    periods: getSwappedSteps(state, step, product).map(({ period }) => period),
  };
}
