import { ADULT_AGE } from '../../accounts/users/age.js';
import { getSeverityLevel } from '../../analysis/concerns.js';
import type { ProductCategory } from '../../catalog/product-options.js';
import type { Budget } from '../../common/profile-options.js';
import type { ConcernKey } from '../../common/skin-options.js';
import {
  addBestCandidate,
  type Candidate,
  type Draft,
  findCandidates,
  narrowItems,
} from './candidates.js';
import {
  addressesConcern,
  findConcernActive,
  hasAnyActive,
  hasSameMainActive,
  hasStrongActive,
} from './product-traits.js';
import {
  type DraftStep,
  getPeriodSteps,
  getTargetedSteps,
  type InactiveStep,
  isSameStep,
  type Period,
  type RoutineConcern,
  type StepTemplate,
} from './routine-plan.js';

const MAX_TARGETED_STEP_COUNT: Record<Budget, number> = { low: 2, mid: 3, high: 4 };

/** With the three basic steps, the morning then has the specification's maximum of five. */
export const MAX_MORNING_OPTIONAL_STEP_COUNT = 2;

type Plan = Pick<Draft, 'criteria' | 'inactiveSteps'> & { steps: readonly DraftStep[] };

export function getConcernCategories(concern: ConcernKey): ProductCategory[] {
  return concern === 'dark_circles' ? ['eye'] : ['treatment', 'serum'];
}

export function countMorningOptionalSteps(steps: readonly StepTemplate[]): number {
  return getPeriodSteps(steps, 'am').filter((step) => step.role !== 'basic').length;
}

/** Whether a step has taken over from `inactiveStep`, in its position or for one of its concerns. */
export function isReplaced(inactiveStep: InactiveStep, steps: readonly DraftStep[]): boolean {
  const { role, product } = inactiveStep;
  if (role !== 'targeted')
    return steps.some((step) => isSameStep(step, inactiveStep) && step.product);
  return getTargetedSteps(steps).some(
    (step) =>
      isSameStep(step, inactiveStep) ||
      (step.isManual && product.concerns.some((key) => addressesConcern(step.product, key))),
  );
}

/** The targeted steps that the user did without. The rules put nothing in their place. */
export function getDeclinedSteps({ inactiveSteps, steps }: Plan): InactiveStep[] {
  return getTargetedSteps(inactiveSteps).filter((step) => !isReplaced(step, steps));
}

export function hasRoomForStep(plan: Plan): boolean {
  const stepCount = getTargetedSteps(plan.steps).length + getDeclinedSteps(plan).length;
  // A medicine is the user's main active, and a physician decides what goes with it.
  const { usesMedicine, budget } = plan.criteria;
  return stepCount < (usesMedicine ? 1 : MAX_TARGETED_STEP_COUNT[budget]);
}

function getCoveringSteps({ steps }: Draft, { key }: RoutineConcern): DraftStep[] {
  return getTargetedSteps(steps).filter((step) => addressesConcern(step.product, key));
}

function hasNightStep(draft: Draft): boolean {
  const steps = [...getTargetedSteps(draft.steps), ...getDeclinedSteps(draft)];
  return steps.some((step) => step.period === 'pm');
}

/** The periods with room for a targeted step, the one with fewer first. */
function getOpenPeriods({ steps }: Draft): Period[] {
  const morningCount = countMorningOptionalSteps(steps);
  if (morningCount >= MAX_MORNING_OPTIONAL_STEP_COUNT) return ['pm'];
  const nightCount = getPeriodSteps(getTargetedSteps(steps), 'pm').length;
  return morningCount < nightCount ? ['am', 'pm'] : ['pm', 'am'];
}

function findConcernCandidates(draft: Draft, concern: RoutineConcern, periods: Period[]) {
  const declinedSteps = getDeclinedSteps(draft);
  const templates = periods
    .flatMap((period) =>
      getConcernCategories(concern.key).map((category): StepTemplate => ({
        period,
        category,
        role: 'targeted',
      })),
    )
    .filter((template) => !declinedSteps.some((step) => isSameStep(step, template)));
  const hasDeclinedStrongActive = draft.inactiveSteps.some((step) => hasStrongActive(step.product));
  const coveringSteps = getCoveringSteps(draft, concern);
  // A second product with the same active would be a second purchase for the same effect.
  const isRedundant = ({ product }: Candidate) =>
    coveringSteps.some(
      ({ product: other }) => other && other.id !== product.id && hasSameMainActive(other, product),
    );
  return findCandidates(draft, templates, { concerns: [concern.key] }).filter(
    (candidate) =>
      !isRedundant(candidate) && !(hasDeclinedStrongActive && hasStrongActive(candidate.product)),
  );
}

/** Prefers the advised active, then any known active, to a product that only claims the concern. */
function addConcernStep(draft: Draft, concern: RoutineConcern, periods: Period[]): void {
  const candidates = narrowItems(
    findConcernCandidates(draft, concern, periods),
    ({ product }) => findConcernActive(product, concern.key) !== undefined,
  );
  addBestCandidate(
    draft,
    narrowItems(candidates, ({ product }) => hasAnyActive(product, concern.advisedActives)),
  );
}

function addAdvisedStep(draft: Draft, concern: RoutineConcern): void {
  const isAdvised = ({ product }: Pick<DraftStep, 'product'>) =>
    hasAnyActive(product, concern.advisedActives);
  if (getCoveringSteps(draft, concern).some(isAdvised)) return;
  const candidates = findConcernCandidates(draft, concern, getOpenPeriods(draft));
  addBestCandidate(draft, candidates.filter(isAdvised));
}

function isCoveredByMoisturizer({ key, severity, isGoal }: RoutineConcern): boolean {
  return key === 'dehydration' && !isGoal && getSeverityLevel(severity) === 'mild';
}

function addAdultSteps(draft: Draft, concerns: RoutineConcern[]): void {
  const activeConcerns = concerns.filter((concern) => !isCoveredByMoisturizer(concern));
  for (const concern of activeConcerns) {
    // The user's swaps and own products never take the room of a goal or of the first concern.
    const isGuaranteed = concern.isGoal || concern === draft.criteria.concerns[0];
    if ((isGuaranteed || hasRoomForStep(draft)) && getCoveringSteps(draft, concern).length === 0) {
      addConcernStep(draft, concern, getOpenPeriods(draft));
    }
  }
  for (const concern of activeConcerns) {
    if (hasRoomForStep(draft)) addAdvisedStep(draft, concern);
  }
  // The night needs a third step, and one for a concern is worth more than a filler.
  for (const concern of concerns) {
    if (hasRoomForStep(draft) && !hasNightStep(draft)) addConcernStep(draft, concern, ['pm']);
  }

  // The first concern of the whole face is targeted in both periods, unless it is mild.
  const firstConcern = concerns.find(({ key }) => key !== 'dark_circles');
  if (firstConcern && hasRoomForStep(draft) && getSeverityLevel(firstConcern.severity) !== 'mild') {
    const coveredPeriods = getCoveringSteps(draft, firstConcern).map((step) => step.period);
    const periods = getOpenPeriods(draft).filter((period) => !coveredPeriods.includes(period));
    addConcernStep(draft, firstConcern, periods);
  }
}

function addMinorStep(draft: Draft, concerns: RoutineConcern[]): void {
  const acne = concerns.find(({ key }) => key === 'acne');
  for (const period of ['pm', 'am'] as const) {
    if (acne && getCoveringSteps(draft, acne).length === 0) addConcernStep(draft, acne, [period]);
  }
}

/** Adds steps to `draft` for the top concerns that its steps do not cover. */
export function addTargetedSteps(draft: Draft): void {
  const declinedSteps = getDeclinedSteps(draft);
  const concerns = draft.criteria.concerns.filter(
    ({ key }) => !declinedSteps.some((step) => addressesConcern(step.product, key)),
  );
  if (draft.criteria.age < ADULT_AGE) addMinorStep(draft, concerns);
  else addAdultSteps(draft, concerns);
}
