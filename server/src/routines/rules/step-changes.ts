import type { StepChange } from '../routine-update.schema.js';
import { getMatchedConcerns } from './product-traits.js';
import {
  getOtherSteps,
  isSameStep,
  isUserChoice,
  type PlannedStep,
  type RoutineProduct,
  type RoutineState,
} from './routine-plan.js';
import { findRejectionReason, getStepContext } from './step-fit.js';
import { orderSteps } from './step-order.js';

/** `previousStep` lets the change be undone. The first release stored neither new field. */
export interface StoredStepChange extends Omit<StepChange, 'isStepRemoved'> {
  isStepRemoved?: boolean;
  previousStep?: Pick<PlannedStep, 'role' | 'isManual' | 'startDate'> & { productId: string };
}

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
): StoredStepChange[] {
  const removedSteps = previousSteps.filter(
    (previous) => !state.steps.some((step) => isSameStep(step, previous)),
  );
  const changesByProducts = new Map<string, StoredStepChange>();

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
      isStepRemoved: !next,
      previousStep: previous?.product
        ? {
            productId: previous.product.id,
            role: previous.role,
            isManual: previous.isManual,
            startDate: previous.startDate,
          }
        : undefined,
      ...explainChange(state, previous, next),
    });
  }
  return [...changesByProducts.values()];
}

/** The steps before `changes`, except where the user has chosen or removed a product since. */
export function undoStepChanges(
  steps: readonly PlannedStep[],
  changes: readonly StoredStepChange[],
  findProduct: (productId: string) => RoutineProduct | undefined,
): PlannedStep[] {
  let restoredSteps = [...steps];
  for (const { periods, category, productName, previousStep } of changes) {
    const product = previousStep && findProduct(previousStep.productId);
    for (const key of periods.map((period) => ({ period, category }))) {
      const step = steps.find((other) => isSameStep(other, key));
      if ((step && isUserChoice(step)) || (step?.product?.name ?? null) !== productName) continue;
      restoredSteps = getOtherSteps(restoredSteps, key);
      if (!product) continue;
      const { role, isManual, startDate } = previousStep;
      restoredSteps.push({ ...key, role, product, isManual, startDate });
    }
  }
  return orderSteps(restoredSteps, steps);
}
