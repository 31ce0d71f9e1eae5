import type { Draft } from './candidates.js';
import { BASIC_TEMPLATES, completeRoutine, hasThirdNightStep } from './complete-routine.js';
import { assignOwnedProducts } from './placements.js';
import { hasStrongActive } from './product-traits.js';
import {
  type DraftStep,
  getPeriodSteps,
  getTargetedSteps,
  isSameStep,
  isUserChoice,
  type ListProducts,
  type RoutineCriteria,
  type RoutineProduct,
  type RoutineState,
} from './routine-plan.js';
import { isHarshBasic } from './score-product.js';
import { findRejectionReason, getStepContext, servesRole, type StepContext } from './step-fit.js';
import { addTargetedSteps } from './targeted-steps.js';

const isFiller = (step: DraftStep) => step.role === 'filler';

function usesOwnStrongActive({ criteria, otherSteps }: StepContext): boolean {
  return (
    criteria.usesMedicine ||
    otherSteps.some((step) => isUserChoice(step) && hasStrongActive(step.product))
  );
}

/**
 * An empty step is valid only while the user's pause keeps it empty. A harsh product that the rules
 * chose gives way to the user's medicine or strong active.
 */
function isValidStep(step: DraftStep, context: StepContext): boolean {
  if (!step.product) return step.isManual;
  if (findRejectionReason(step.product, context)) return false;
  return (
    isUserChoice(step) || !(usesOwnStrongActive(context) && isHarshBasic(step.product, context))
  );
}

/** Whether planning again could only add steps that no rule requires. */
export function isValidRoutine(state: RoutineState): boolean {
  const { steps, criteria } = state;
  return (
    BASIC_TEMPLATES.every((template) => steps.some((step) => isSameStep(step, template))) &&
    hasThirdNightStep(steps, criteria) &&
    steps.every((step) => isValidStep(step, getStepContext(state, step)))
  );
}

function keepValidSteps({ criteria, steps }: Draft, previousSteps: DraftStep[]): void {
  for (const step of previousSteps) {
    const isOpen = !steps.some((other) => isSameStep(other, step));
    if (isOpen && isValidStep(step, { template: step, criteria, otherSteps: steps }))
      steps.push(step);
  }
}

/** Keeps `keptSteps` that still fit and chooses the others. The result is deterministic. */
function planRoutine(
  previous: RoutineState,
  keptSteps: readonly DraftStep[],
  listProducts: ListProducts,
): RoutineState {
  const { criteria } = previous;
  const inactiveSteps = previous.inactiveSteps.filter(
    (step) => step.cause === 'paused' || servesRole(step.product, { template: step, criteria }),
  );
  const draft: Draft = {
    ...previous,
    inactiveSteps,
    steps: [],
    previousSteps: previous.steps,
    listProducts,
  };

  keepValidSteps(draft, keptSteps.filter(isUserChoice));
  keepValidSteps(
    draft,
    keptSteps.filter((step) => !isFiller(step)),
  );
  // At the essential pace the filler is one of the first purchases, so actives do not replace it.
  if (criteria.pace === 'essential') keepValidSteps(draft, previous.steps.filter(isFiller));
  addTargetedSteps(draft);
  const hasNightActive = getPeriodSteps(getTargetedSteps(draft.steps), 'pm').length > 0;
  if (!hasNightActive) keepValidSteps(draft, keptSteps.filter(isFiller));

  return completeRoutine({ ...previous, inactiveSteps }, draft.steps, listProducts);
}

/** Plans the routine of a user who has none, around the products that they own. */
export function planFirstRoutine(
  criteria: RoutineCriteria,
  ownedProducts: RoutineProduct[],
  listProducts: ListProducts,
): RoutineState {
  const emptyState = { criteria, steps: [], inactiveSteps: [], pastProducts: [] };
  return planRoutine(emptyState, assignOwnedProducts(criteria, ownedProducts), listProducts);
}

/** The user's choices stay while they fit. The other products compete with the catalogue. */
export function replanProducts(state: RoutineState, listProducts: ListProducts): RoutineState {
  return planRoutine(state, state.steps.filter(isUserChoice), listProducts);
}

/** Every product stays while it fits, and the missing steps are added. */
export function repairRoutine(state: RoutineState, listProducts: ListProducts): RoutineState {
  return planRoutine(state, state.steps, listProducts);
}
