import { ADULT_AGE } from '../../accounts/users/age.js';
import { getSeverityLevel } from '../../analysis/concerns.js';
import type { CatalogProduct } from '../../catalog/catalog-product.js';
import { createEligibilityFilter } from '../../catalog/eligibility.js';
import type { ProductCategory } from '../../catalog/product-options.js';
import type { Budget } from '../../common/profile-options.js';
import type { ConcernKey } from '../../common/skin-options.js';
import { findConcernActive, getMatchedConcerns, hasSameMainActive } from './product-traits.js';
import {
  getPeriodSteps,
  isSameStep,
  type Period,
  type PlannedStep,
  type RoutineCriteria,
  type StepTemplate,
} from './routine-plan.js';
import { scoreProduct } from './score-product.js';
import { findRejectionReason, fitsStep } from './step-fit.js';
import { orderSteps } from './step-order.js';

const MAX_TARGETED_STEP_COUNT: Record<Budget, number> = { low: 2, mid: 3, high: 4 };
const MAX_MORNING_TARGETED_STEP_COUNT = 2;

/** A product that the user may already have bought is replaced only by a clearly better one. */
const CURRENT_PRODUCT_POINTS = 7;
const CURRENT_STEP_POINTS = 1;

/** The night comes first because it admits fewer products, and the morning then reuses them. */
const BASIC_TEMPLATES: StepTemplate[] = [
  { period: 'pm', category: 'cleanser', role: 'basic' },
  { period: 'am', category: 'cleanser', role: 'basic' },
  { period: 'pm', category: 'moisturizer', role: 'basic' },
  { period: 'am', category: 'moisturizer', role: 'basic' },
  { period: 'am', category: 'sunscreen', role: 'basic' },
];
const FILLER_TEMPLATES: [StepTemplate, StepTemplate] = [
  { period: 'pm', category: 'toner', role: 'filler' },
  { period: 'pm', category: 'serum', role: 'filler' },
];

interface PlanInput {
  criteria: RoutineCriteria;
  products: readonly CatalogProduct[];
  previousSteps?: readonly PlannedStep[];
  /** Which previous products stay for as long as they fit. The others are scored with the candidates. */
  keep?: 'manual' | 'all';
}

/** The input, with `products` reduced to the eligible ones, and the steps chosen so far. */
interface Plan extends Required<Omit<PlanInput, 'keep'>> {
  steps: PlannedStep[];
}

type Candidate = StepTemplate & { product: CatalogProduct };

function findCandidates(
  { products, criteria, steps }: Plan,
  templates: StepTemplate[],
): Candidate[] {
  const openTemplates = templates.filter(
    (template) => !steps.some((step) => isSameStep(step, template)),
  );
  return openTemplates.flatMap((template) => {
    const context = { template, criteria, otherSteps: steps };
    return products
      .filter((product) => fitsStep(product, context))
      .map((product) => ({ ...template, product }));
  });
}

/** The candidates that pass `isPreferred`, or all of them when none does. */
function narrowCandidates(candidates: Candidate[], isPreferred: (item: Candidate) => boolean) {
  const preferredCandidates = candidates.filter(isPreferred);
  return preferredCandidates.length > 0 ? preferredCandidates : candidates;
}

function getContinuityPoints(previousSteps: readonly PlannedStep[], candidate: Candidate): number {
  const steps = previousSteps.filter((step) => step.product?.id === candidate.product.id);
  if (steps.length === 0) return 0;
  const isInSameStep = steps.some((step) => isSameStep(step, candidate));
  return CURRENT_PRODUCT_POINTS + (isInSameStep ? CURRENT_STEP_POINTS : 0);
}

/** Adds the candidate with the highest score; the first wins a tie. Returns whether one existed. */
function addBestCandidate(plan: Plan, candidates: Candidate[]): boolean {
  const { criteria, steps, previousSteps } = plan;
  let best: { candidate: Candidate; score: number } | undefined;
  for (const candidate of candidates) {
    const score =
      scoreProduct(candidate.product, { template: candidate, criteria, otherSteps: steps }) +
      getContinuityPoints(previousSteps, candidate);
    if (!best || score > best.score) best = { candidate, score };
  }
  if (best) steps.push({ ...best.candidate, isManual: false });
  return best !== undefined;
}

function keepFittingSteps({ criteria, steps }: Plan, previousSteps: readonly PlannedStep[]): void {
  for (const step of previousSteps) {
    const context = { template: step, criteria, otherSteps: steps };
    if (step.product && !findRejectionReason(step.product, context)) steps.push(step);
  }
}

const getTargetedSteps = ({ steps }: Plan) => steps.filter((step) => step.role === 'targeted');

const isFiller = (step: PlannedStep) => step.role === 'filler';

const hasThirdNightStep = ({ steps }: Plan) =>
  getPeriodSteps(steps, 'pm').some((step) => step.role !== 'basic');

const getCategories = (concern: ConcernKey): ProductCategory[] =>
  concern === 'dark_circles' ? ['eye'] : ['treatment', 'serum'];

function getCoveringSteps(plan: Plan, concern: ConcernKey): PlannedStep[] {
  return getTargetedSteps(plan).filter(
    ({ category, product }) =>
      getCategories(concern).includes(category) && product?.concerns.includes(concern),
  );
}

/** The periods with room for a targeted step, the one with fewer first. */
function getOpenPeriods(plan: Plan): Period[] {
  const morningCount = getPeriodSteps(getTargetedSteps(plan), 'am').length;
  const nightCount = getPeriodSteps(getTargetedSteps(plan), 'pm').length;
  if (morningCount >= MAX_MORNING_TARGETED_STEP_COUNT) return ['pm'];
  return morningCount < nightCount ? ['am', 'pm'] : ['pm', 'am'];
}

function addTargetedStep(plan: Plan, concern: ConcernKey, periods: Period[]): void {
  const templates = periods.flatMap((period) =>
    getCategories(concern).map((category): StepTemplate => ({
      period,
      category,
      role: 'targeted',
    })),
  );
  // A second product with the same active would be a second purchase for the same effect.
  const isRedundant = (product: CatalogProduct) =>
    getTargetedSteps(plan).some(
      ({ product: other }) =>
        other?.id !== product.id &&
        other?.concerns.includes(concern) &&
        hasSameMainActive(other, product),
    );
  const candidates = findCandidates(plan, templates).filter(
    ({ product }) => product.concerns.includes(concern) && !isRedundant(product),
  );
  const hasActive = ({ product }: Candidate) => findConcernActive(product, concern) !== undefined;
  addBestCandidate(plan, narrowCandidates(candidates, hasActive));
}

function addAdultSteps(plan: Plan): void {
  const { concerns, budget } = plan.criteria;
  const hasRoom = () => getTargetedSteps(plan).length < MAX_TARGETED_STEP_COUNT[budget];

  // The night needs a third step, so it takes the most severe concern that has a night product.
  for (const { key } of concerns) {
    if (!hasThirdNightStep(plan)) addTargetedStep(plan, key, ['pm']);
  }
  for (const { key } of concerns) {
    if (hasRoom() && getCoveringSteps(plan, key).length === 0) {
      addTargetedStep(plan, key, getOpenPeriods(plan));
    }
  }

  // The most severe concern of the whole face is targeted in both periods, unless it is mild.
  const topConcern = concerns.find(({ key }) => key !== 'dark_circles');
  if (topConcern && hasRoom() && getSeverityLevel(topConcern.severity) !== 'mild') {
    const coveredPeriods = getCoveringSteps(plan, topConcern.key).map((step) => step.period);
    const periods = getOpenPeriods(plan).filter((period) => !coveredPeriods.includes(period));
    addTargetedStep(plan, topConcern.key, periods);
  }
}

function addMinorStep(plan: Plan): void {
  const hasAcne = plan.criteria.concerns.some(({ key }) => key === 'acne');
  if (hasAcne && getTargetedSteps(plan).length === 0) addTargetedStep(plan, 'acne', ['pm']);
}

/** Fills a step that every routine has. With no eligible product, `templates[0]` stays empty. */
function addRequiredStep(plan: Plan, templates: [StepTemplate, ...StepTemplate[]]): void {
  const matchesConcern = ({ product }: Candidate) =>
    getMatchedConcerns(product, plan.criteria).length > 0;
  const isAlreadyUsed = ({ product }: Candidate) =>
    plan.steps.some((step) => step.product?.id === product.id);

  const candidates = narrowCandidates(findCandidates(plan, templates), matchesConcern);
  if (!addBestCandidate(plan, narrowCandidates(candidates, isAlreadyUsed))) {
    plan.steps.push({ ...templates[0], product: null, isManual: false });
  }
}

/** Chooses the morning and night steps. The same input always gives the same steps. */
export function planSteps(input: PlanInput): PlannedStep[] {
  const { criteria, previousSteps = [], keep = 'manual' } = input;
  const products = input.products.filter(createEligibilityFilter(criteria));
  const plan: Plan = { criteria, products, previousSteps, steps: [] };
  const manualSteps = previousSteps.filter((step) => step.isManual);
  const keptSteps = previousSteps.filter((step) => keep === 'all' && !step.isManual);

  keepFittingSteps(plan, [...manualSteps, ...keptSteps.filter((step) => !isFiller(step))]);
  if (criteria.age < ADULT_AGE) addMinorStep(plan);
  else addAdultSteps(plan);

  if (!hasThirdNightStep(plan)) keepFittingSteps(plan, keptSteps.filter(isFiller));
  if (!hasThirdNightStep(plan)) addRequiredStep(plan, FILLER_TEMPLATES);

  for (const template of BASIC_TEMPLATES) {
    if (!plan.steps.some((step) => isSameStep(step, template))) addRequiredStep(plan, [template]);
  }
  return orderSteps(plan.steps, previousSteps);
}
