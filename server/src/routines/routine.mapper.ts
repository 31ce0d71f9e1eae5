import type { CurrentRoutine } from './routine-store.service.js';
import { toRoutineUpdate } from './routine-updates.js';
import type { Routine } from './routines.schema.js';
import type { CheaperSwap } from './rules/cheaper-swap.js';
import { estimateTotalMonthlyCost, getPurchasePrice } from './rules/monthly-cost.js';
import { listProductStarts } from './rules/past-products.js';
import { findStepActive, getStrongActives } from './rules/product-traits.js';
import { isRemovable } from './rules/routine-edits.js';
import {
  getDistinctProductSteps,
  getPausedSteps,
  getPeriodSteps,
  getProductSteps,
  hasStarted,
  isSameStep,
  type PlannedStep,
  type RoutineCriteria,
  type RoutineProduct,
  UNKNOWN_START_DATE,
} from './rules/routine-plan.js';
import { getStepContext, getViolatedExclusions } from './rules/step-fit.js';
import { getNoProductReason, getProductReasons } from './rules/step-reasons.js';
import { isReplaced } from './rules/targeted-steps.js';
import type { StepReason } from './step-reason.schema.js';
import type { StepScheduleRow } from './step-schedules.tables.js';

function describeProduct(product: RoutineProduct | null, criteria: RoutineCriteria) {
  const ownedProduct = product?.isOwned
    ? {
        id: product.id,
        name: product.name,
        hasFullIngredientList: product.hasFullIngredientList,
        conflicts: getViolatedExclusions(product, criteria),
      }
    : null;
  return { product: product?.isCustom ? null : product, ownedProduct };
}

function getReasons(routine: CurrentRoutine, step: PlannedStep): StepReason[] {
  const context = getStepContext(routine, step);
  if (!step.product) {
    return [
      step.isManual
        ? { code: 'paused' }
        : getNoProductReason(context, routine.products.listProducts),
    ];
  }
  const reasons = getProductReasons(step.product, context);
  return step.isManual ? [{ code: 'manual' }, ...reasons] : reasons;
}

/** The position of `step` among the steps that have started by today, or by its own start date. */
export function getStepOrder({ steps, criteria }: CurrentRoutine, step: PlannedStep): number {
  const earlierSteps = getPeriodSteps(steps, step.period).filter(
    (other) => hasStarted(other, criteria) || other.startDate <= step.startDate,
  );
  return earlierSteps.indexOf(step) + 1;
}

function toStep(
  routine: CurrentRoutine,
  step: PlannedStep,
  schedules: StepScheduleRow[],
): Routine['steps'][number] {
  const schedule = schedules.find((row) => isSameStep(row, step));
  if (!schedule) throw new Error(`The step ${step.period} ${step.category} has no schedule.`);
  const { product, ownedProduct } = describeProduct(step.product, routine.criteria);
  return {
    period: step.period,
    order: getStepOrder(routine, step),
    category: step.category,
    productId: product?.id ?? null,
    product,
    ownedProduct,
    reasons: getReasons(routine, step),
    active: findStepActive(step, routine.criteria) ?? null,
    strongActive: getStrongActives(step.product)[0] ?? null,
    weekdays: schedule.weekdays,
    scheduledSince: schedule.startDate,
    startDate: step.startDate === UNKNOWN_START_DATE ? null : step.startDate,
    isRemovable: isRemovable(routine, step),
  };
}

function listPausedProducts(routine: CurrentRoutine): Routine['pausedProducts'] {
  const pausedSteps = getPausedSteps(routine);
  return getDistinctProductSteps(pausedSteps).map(({ product, category, date }) => {
    const productSteps = getProductSteps(pausedSteps, product.id);
    return {
      ...describeProduct(product, routine.criteria),
      id: product.id,
      category,
      periods: productSteps.map(({ period }) => period),
      pausedOn: date,
      isReplaced: productSteps.every((step) => isReplaced(step, routine.steps)),
    };
  });
}

function getCosts(steps: readonly PlannedStep[], criteria: RoutineCriteria) {
  const products = getDistinctProductSteps(steps).flatMap(({ product }) =>
    product.isOwned ? [] : product,
  );
  const [priceStaleAt = null] = products
    .flatMap((product) => product.lowestPriceStaleAt ?? [])
    .sort();
  return {
    productCount: products.length,
    totalCents: products.reduce((sum, product) => sum + getPurchasePrice(product), 0),
    monthlyCostCents: estimateTotalMonthlyCost(steps, criteria),
    priceStaleAt,
  };
}

export function toRoutine(
  routine: CurrentRoutine,
  schedules: StepScheduleRow[],
  cheaperSwap: CheaperSwap | null,
): Routine {
  const { row, criteria } = routine;
  const startedSteps = routine.steps.filter((step) => hasStarted(step, criteria));
  const upcomingSteps = routine.steps
    .filter((step) => !hasStarted(step, criteria))
    .sort((left, right) => left.startDate.localeCompare(right.startDate));
  const cheaperProduct = cheaperSwap && routine.products.findProduct(cheaperSwap.productId);

  return {
    id: row.id,
    basedOnAnalysisId: routine.latestAnalysis.id,
    version: row.version,
    updatedAt: row.updatedAt,
    hasUnseenUpdate: row.updates.some((update) => !update.isSeen),
    pace: criteria.pace,
    plan: routine.plan,
    steps: startedSteps.map((step) => toStep(routine, step, schedules)),
    upcomingSteps: upcomingSteps.map((step) => toStep(routine, step, schedules)),
    removedSteps: routine.inactiveSteps
      .filter(({ cause }) => cause === 'removed')
      .map(({ period, category, product }) => ({
        period,
        category,
        ...describeProduct(product, criteria),
      })),
    pausedProducts: listPausedProducts(routine),
    productStarts: listProductStarts(routine).map(({ startDate, name, category, concerns }) => ({
      date: startDate,
      name,
      category,
      concerns,
    })),
    ...getCosts(startedSteps, criteria),
    cheaperAlternative: cheaperProduct ? { ...cheaperSwap, product: cheaperProduct } : null,
    updates: row.updates.map(toRoutineUpdate),
  };
}
