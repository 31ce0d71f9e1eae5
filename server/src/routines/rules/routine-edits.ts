import { addDaysToDate } from '../../common/dates/calendar-date.js';
import { rankAlternatives } from './alternatives.js';
import { completeRoutine, hasThirdNightStep } from './complete-routine.js';
import { updatePastProducts } from './past-products.js';
import { createPlacement, type PlacementRejectionReason } from './placements.js';
import {
  type DraftStep,
  getOtherSteps,
  getProductSteps,
  hasStarted,
  type InactiveStep,
  isSameStep,
  type ListProducts,
  type Pace,
  type PlannedStep,
  type RoutineProduct,
  type RoutineState,
} from './routine-plan.js';
import { ACTIVE_INTERVAL_DAYS } from './start-dates.js';
import { findIneligibilityReason } from './step-fit.js';

function toInactiveStep(
  { criteria }: RoutineState,
  { period, category, role }: PlannedStep,
  product: RoutineProduct,
  cause: InactiveStep['cause'],
): InactiveStep {
  return { period, category, role, product, cause, date: criteria.today };
}

/** The night's only gentle step is required, because its replacement would be another one. */
export function isRemovable({ steps, criteria }: RoutineState, step: PlannedStep): boolean {
  if (step.role === 'basic' || !step.product) return false;
  const isOnlyThirdStep =
    step.period === 'pm' && !hasThirdNightStep(getOtherSteps(steps, step), criteria);
  return step.role === 'targeted' || step.product.isOwned === true || !isOnlyThirdStep;
}

/** `step` must be removable. */
export function removeStep(
  state: RoutineState,
  step: PlannedStep,
  listProducts: ListProducts,
): RoutineState {
  const inactiveSteps = [
    ...state.inactiveSteps.filter((other) => other.cause === 'paused' || !isSameStep(other, step)),
    ...(step.product ? [toInactiveStep(state, step, step.product, 'removed')] : []),
  ];
  return completeRoutine(
    { ...state, inactiveSteps },
    getOtherSteps(state.steps, step),
    listProducts,
  );
}

/** Adds a removed step back, with the best other product if its own is no longer eligible. */
export function restoreStep(
  state: RoutineState,
  step: InactiveStep,
  listProducts: ListProducts,
): RoutineState | PlacementRejectionReason {
  const { criteria } = state;
  const { product, period } = step;
  const [substitute] = findIneligibilityReason(product, criteria)
    ? rankAlternatives(state, { ...step, isManual: true, startDate: criteria.today }, listProducts)
    : [];
  const placement = createPlacement(state, substitute?.product ?? product, [period]);
  return typeof placement === 'string'
    ? placement
    : completeRoutine(state, placement.steps, listProducts);
}

/** An optional step leaves with its product. A basic step stays empty until the user fills it. */
export function pauseProduct(
  state: RoutineState,
  product: RoutineProduct,
  listProducts: ListProducts,
): RoutineState {
  const productSteps = getProductSteps(state.steps, product.id);
  const steps = state.steps.flatMap((step): DraftStep[] => {
    if (!productSteps.includes(step)) return [step];
    return step.role === 'basic' ? [{ ...step, product: null, isManual: true }] : [];
  });
  const inactiveSteps = [
    ...state.inactiveSteps.filter((step) => step.product.id !== product.id),
    ...productSteps.map((step) => toInactiveStep(state, step, product, 'paused')),
  ];
  return completeRoutine({ ...state, inactiveSteps }, steps, listProducts);
}

/** Starts a waiting product today. The products behind it keep their distance. */
export function startStep(
  state: RoutineState,
  step: PlannedStep,
  listProducts: ListProducts,
): RoutineState {
  if (hasStarted(step, state.criteria)) return state;
  const steps = state.steps.map((other) =>
    other === step ? { ...step, startDate: state.criteria.today } : other,
  );
  return completeRoutine(state, steps, listProducts);
}

/** A change to the essential pace stops every active, and they then return one at a time. */
export function changePace(
  state: RoutineState,
  pace: Pace,
  listProducts: ListProducts,
): RoutineState {
  if (pace === state.criteria.pace) return state;
  const criteria = { ...state.criteria, pace };
  const firstDate = addDaysToDate(criteria.today, ACTIVE_INTERVAL_DAYS);
  const steps = state.steps.map((step) =>
    pace === 'essential' && step.role === 'targeted' ? { ...step, startDate: firstDate } : step,
  );
  const pastProducts = updatePastProducts(state, steps);
  return completeRoutine({ ...state, criteria, steps, pastProducts }, steps, listProducts);
}
