import { PRODUCT_CATEGORIES } from '../../catalog/product-options.js';
import { getPeriodSteps, isSameStep, PERIODS, type StepKey } from './routine-plan.js';

const getStandardIndex = (step: StepKey) => PRODUCT_CATEGORIES.indexOf(step.category);

function orderPeriodSteps<Step extends StepKey>(steps: Step[], previousSteps: readonly StepKey[]) {
  const orderedSteps = previousSteps.flatMap(
    (previous) => steps.find((step) => isSameStep(step, previous)) ?? [],
  );
  for (const newStep of steps.filter((step) => !orderedSteps.includes(step))) {
    const precedingIndex = orderedSteps.findLastIndex(
      (step) => getStandardIndex(step) < getStandardIndex(newStep),
    );
    orderedSteps.splice(precedingIndex + 1, 0, newStep);
  }
  return orderedSteps;
}

/**
 * Lists the morning and then the night. Steps keep their order in `previousSteps`, and a new step
 * goes after the last one that precedes it in the standard order.
 */
export function orderSteps<Step extends StepKey>(
  steps: readonly Step[],
  previousSteps: readonly StepKey[],
): Step[] {
  return PERIODS.flatMap((period) =>
    orderPeriodSteps(getPeriodSteps(steps, period), previousSteps),
  );
}
