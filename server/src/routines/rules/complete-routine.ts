import {
  addBestCandidate,
  type Candidate,
  type Draft,
  findCandidates,
  narrowItems,
} from './candidates.js';
import { updatePastProducts } from './past-products.js';
import {
  countActiveRepeats,
  getMatchedConcerns,
  getSameActiveSteps,
  hasStrongActive,
} from './product-traits.js';
import {
  type DraftStep,
  getPeriodSteps,
  getProductSteps,
  getTargetedSteps,
  hasStarted,
  type InactiveStep,
  isSameStep,
  isUserChoice,
  type ListProducts,
  type RoutineCriteria,
  type RoutineState,
  type StepTemplate,
} from './routine-plan.js';
import { isHarshBasic } from './score-product.js';
import { assignStartDates } from './start-dates.js';
import { orderSteps } from './step-order.js';

const MAX_INACTIVE_STEP_COUNT = 30;

/** Half of the shortest routine, so that no active is in most of the steps. */
const MAX_STEPS_PER_ACTIVE = 3;

/**
 * In planning order. The night admits fewer products, and the morning then reuses them. The cleanser
 * is last so that a product that stays on the skin gets the best active.
 */
export const BASIC_TEMPLATES: StepTemplate[] = [
  { period: 'pm', category: 'moisturizer', role: 'basic' },
  { period: 'am', category: 'moisturizer', role: 'basic' },
  { period: 'am', category: 'sunscreen', role: 'basic' },
  { period: 'pm', category: 'cleanser', role: 'basic' },
  { period: 'am', category: 'cleanser', role: 'basic' },
];
export const FILLER_TEMPLATES: StepTemplate[] = [
  { period: 'pm', category: 'toner', role: 'filler' },
  { period: 'pm', category: 'serum', role: 'filler' },
];

const getOptionalNightSteps = (steps: readonly DraftStep[]) =>
  getPeriodSteps(steps, 'pm').filter((step) => step.role !== 'basic');

export function hasThirdNightStep(steps: readonly DraftStep[], criteria: RoutineCriteria): boolean {
  return getOptionalNightSteps(steps).some((step) => hasStarted(step, criteria));
}

function exceedsActiveLimit({ product, role, category }: Candidate, { steps }: Draft): boolean {
  const isInBothPeriods = role === 'basic' && category !== 'sunscreen';
  const stepCount = getSameActiveSteps(product, steps).length + (isInBothPeriods ? 2 : 1);
  return stepCount > MAX_STEPS_PER_ACTIVE;
}

/** Fills one of `templates`. With no eligible product, `emptyTemplate` stays without one. */
function addRequiredStep(draft: Draft, templates: StepTemplate[], emptyTemplate: StepTemplate) {
  // Only a basic step must match a concern, so a filler does not repeat an active to do so.
  const matchesConcern = ({ product, role }: Candidate) =>
    getMatchedConcerns(product, draft.criteria).length > 0 &&
    (role === 'basic' || countActiveRepeats(product, draft.steps) === 0);
  const isAlreadyUsed = ({ product }: Candidate) =>
    getProductSteps(draft.steps, product.id).length > 0;

  // A filler starts at once, which a product that is waiting for its turn must not.
  const isWaiting = ({ product }: Candidate) =>
    getTargetedSteps(getProductSteps(draft.steps, product.id)).some(
      (step) => !hasStarted(step, draft.criteria),
    );

  const availableCandidates = findCandidates(draft, templates).filter(
    (candidate) => !isWaiting(candidate),
  );
  const isMild = (candidate: Candidate) =>
    !isHarshBasic(candidate.product, {
      template: candidate,
      criteria: draft.criteria,
      otherSteps: draft.steps,
    });
  const preferences = [
    isMild,
    matchesConcern,
    (candidate: Candidate) => !exceedsActiveLimit(candidate, draft),
    isAlreadyUsed,
  ];
  if (addBestCandidate(draft, preferences.reduce(narrowItems, availableCandidates))) return;
  const startDate = draft.previousSteps.find(
    (step) => isSameStep(step, emptyTemplate) && !step.product,
  )?.startDate;
  draft.steps.push({
    ...emptyTemplate,
    product: null,
    isManual: false,
    startDate: startDate ?? null,
  });
}

function addThirdNightStep(draft: Draft): void {
  const openTemplate = FILLER_TEMPLATES.find(
    (template) => !draft.steps.some((step) => isSameStep(step, template)),
  );
  if (openTemplate) return addRequiredStep(draft, FILLER_TEMPLATES, openTemplate);

  // Waiting products hold both filler positions, and at most one of them is strong.
  const firstStep = getOptionalNightSteps(draft.steps).find(
    (step) => !hasStrongActive(step.product),
  );
  draft.steps = draft.steps.map((step) =>
    step === firstStep ? { ...step, startDate: draft.criteria.today } : step,
  );
}

/** A filler from before today may have been bought, so it stays. */
function isUnusedFiller(step: DraftStep, { today }: RoutineCriteria): boolean {
  const isUnused = !step.product || step.startDate === today;
  return step.role === 'filler' && !isUserChoice(step) && isUnused;
}

function isBackInRoutine(inactiveStep: InactiveStep, steps: readonly DraftStep[]): boolean {
  const productSteps = getProductSteps(steps, inactiveStep.product.id);
  if (inactiveStep.cause === 'paused') return productSteps.length > 0;
  return steps.some(
    (step) => isSameStep(step, inactiveStep) && (step.isManual || productSteps.includes(step)),
  );
}

/**
 * Turns the steps that a rule or the user chose into the routine that follows `previous`: dated,
 * in order, and with every step that the specification requires.
 */
export function completeRoutine(
  previous: RoutineState,
  chosenSteps: readonly DraftStep[],
  listProducts: ListProducts,
): RoutineState {
  const { criteria } = previous;
  const inactiveSteps = previous.inactiveSteps
    .filter((step) => !isBackInRoutine(step, chosenSteps))
    .slice(-MAX_INACTIVE_STEP_COUNT);
  const draft: Draft = {
    ...previous,
    inactiveSteps,
    steps: [...chosenSteps],
    previousSteps: previous.steps,
    listProducts,
  };
  for (const template of BASIC_TEMPLATES) {
    if (!draft.steps.some((step) => isSameStep(step, template)))
      addRequiredStep(draft, [template], template);
  }

  draft.steps = assignStartDates(draft);
  const stepsWithoutFiller = draft.steps.filter((step) => !isUnusedFiller(step, criteria));
  if (hasThirdNightStep(stepsWithoutFiller, criteria)) draft.steps = stepsWithoutFiller;
  else if (!hasThirdNightStep(draft.steps, criteria)) addThirdNightStep(draft);

  const steps = orderSteps(assignStartDates(draft), previous.steps);
  return {
    criteria,
    steps,
    inactiveSteps: inactiveSteps.filter((step) => !isBackInRoutine(step, steps)),
    pastProducts: updatePastProducts(previous, steps),
  };
}
