import type { StepChange } from '../routine-update.schema.js';
import { getStepContext, type RoutineState } from './alternatives.js';
import { getMatchedConcerns } from './product-traits.js';
import { isSameStep, type PlannedStep } from './routine-plan.js';
import { findRejectionReason } from './step-fit.js';
import { orderSteps } from './step-order.js';

function explainChange(
  state: RoutineState,
  previous: PlannedStep | undefined,
  next: PlannedStep | undefined,
): Pick<StepChange, 'reason' | 'concern'> {
  if (previous?.product) {
    const rejectionReason = findRejectionReason(previous.product, getStepContext(state, previous));
    const isMoved = state.steps.some((step) => step.product?.id === previous.product?.id);
    const replacementReason = next ? 'better_match' : 'lower_priority';
    return {
      reason: rejectionReason ?? (isMoved ? 'other_period' : replacementReason),
      concern: null,
    };
  }
  const [concern] =
    next?.product && next.role === 'targeted'
      ? getMatchedConcerns(next.product, state.criteria)
      : [];
  return concern
    ? { reason: 'concern', concern: concern.key }
    : { reason: 'completes_routine', concern: null };
}

/** The added and removed products. The same change in both periods is listed once. */
export function getStepChanges(
  previousSteps: readonly PlannedStep[],
  state: RoutineState,
): StepChange[] {
  const removedSteps = previousSteps.filter(
    (previous) => !state.steps.some((step) => isSameStep(step, previous)),
  );
  const changesByProducts = new Map<string, StepChange>();

  for (const key of orderSteps([...state.steps, ...removedSteps], [])) {
    const previous = previousSteps.find((step) => isSameStep(step, key));
    const next = state.steps.find((step) => isSameStep(step, key));
    if (previous?.product?.id === next?.product?.id) continue;

    const productIds = `${previous?.product?.id} ${next?.product?.id}`;
    changesByProducts.set(productIds, {
      periods: [...(changesByProducts.get(productIds)?.periods ?? []), key.period],
      category: key.category,
      previousProductName: previous?.product?.name ?? null,
      productName: next?.product?.name ?? null,
      wasManual: previous?.isManual ?? false,
      ...explainChange(state, previous, next),
    });
  }
  return [...changesByProducts.values()];
}
