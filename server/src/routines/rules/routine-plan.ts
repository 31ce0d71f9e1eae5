import type { RankedConcern } from '../../analysis/rank-concerns.js';
import type { CatalogProduct } from '../../catalog/catalog-product.js';
import type { EligibilityCriteria } from '../../catalog/eligibility.js';
import type { Active } from '../../catalog/ingredients/actives.js';
import type { ProductCategory } from '../../catalog/product-options.js';
import type { Climate } from '../../common/profile-options.js';
import type { ConcernKey, SkinType } from '../../common/skin-options.js';

export const PERIODS = ['am', 'pm'] as const;
export type Period = (typeof PERIODS)[number];

/** At the `essential` pace, targeted products start one at a time; at `complete`, at once. */
export const PACES = ['essential', 'complete'] as const;
export type Pace = (typeof PACES)[number];

export interface RoutineConcern extends RankedConcern {
  /** The actives that the advice names for this concern; any one of them follows it. */
  advisedActives: readonly Active[];
}

/** Everything about the user that the choice of products depends on. */
export interface RoutineCriteria extends EligibilityCriteria {
  skinType: SkinType;
  tone: number;
  climate: Climate;
  /** The top concerns, by descending priority. */
  concerns: readonly RoutineConcern[];
  pace: Pace;
  /** One of the user's own products is a medicine. */
  usesMedicine: boolean;
  /** YYYY-MM-DD in the user's time zone. The date changes at 04:00. */
  today: string;
}

/** A custom product is one that the user described; it is owned and has no catalogue row. */
export interface RoutineProduct extends CatalogProduct {
  isOwned?: boolean;
  isCustom?: boolean;
  isMedicine?: boolean;
}

export interface ProductFilter {
  category: ProductCategory;
  /** Matches a product that lists any of them. */
  concerns?: ConcernKey[];
  maxPriceCents?: number;
  query?: string;
}

/** Returns the catalogue products that are eligible for `criteria`, in a stable order. */
export type ListProducts = (
  criteria: EligibilityCriteria,
  filter: ProductFilter,
) => readonly RoutineProduct[];

export interface StepKey {
  period: Period;
  category: ProductCategory;
}

/**
 * A `basic` step is in every routine, a `targeted` step has an active, and a `filler` step is
 * gentle: it is the third step of a night that has no targeted step yet.
 */
export const STEP_ROLES = ['basic', 'targeted', 'filler'] as const;

export interface StepTemplate extends StepKey {
  role: (typeof STEP_ROLES)[number];
}

/** The `startDate` of a step that was stored before start dates were. */
export const UNKNOWN_START_DATE = '1970-01-01';

export interface DraftStep extends StepTemplate {
  /** `null` when no product is eligible for a required step, or its product is paused. */
  product: RoutineProduct | null;
  /** The user chose the product, or emptied the step by pausing its product. */
  isManual: boolean;
  /** The date from which the product is used; `null` until `assignStartDates` sets it. */
  startDate: string | null;
}

export interface PlannedStep extends DraftStep {
  startDate: string;
}

/** A step that the user removed, or whose product the user paused because it stung. */
export interface InactiveStep extends StepTemplate {
  product: RoutineProduct;
  cause: 'removed' | 'paused';
  date: string;
}

export interface PastProduct {
  productId: string;
  name: string;
  category: ProductCategory;
  concerns: ConcernKey[];
  startDate: string;
  endDate: string;
}

export interface RoutineState {
  criteria: RoutineCriteria;
  /** Includes the steps that have not started. */
  steps: readonly PlannedStep[];
  inactiveSteps: readonly InactiveStep[];
  pastProducts: readonly PastProduct[];
}

export function isSameStep(left: StepKey, right: StepKey): boolean {
  return left.period === right.period && left.category === right.category;
}

export function hasStarted({ startDate }: DraftStep, { today }: RoutineCriteria): boolean {
  return startDate !== null && startDate <= today;
}

/** A step that the rules never replace while its product fits. */
export function isUserChoice(step: DraftStep): boolean {
  return step.isManual || Boolean(step.product?.isOwned);
}

export function getPeriodSteps<Step extends StepKey>(steps: readonly Step[], period: Period) {
  return steps.filter((step) => step.period === period);
}

export function getOtherSteps<Step extends StepKey>(steps: readonly Step[], key: StepKey) {
  return steps.filter((step) => !isSameStep(step, key));
}

export function getTargetedSteps<Step extends StepTemplate>(steps: readonly Step[]) {
  return steps.filter((step) => step.role === 'targeted');
}

export function getProductSteps<Step extends { product: RoutineProduct | null }>(
  steps: readonly Step[],
  productId: string,
) {
  return steps.filter((step) => step.product?.id === productId);
}

/** The first step of each product, so that a product of both periods is listed once. */
export function getDistinctProductSteps<Step extends { product: RoutineProduct | null }>(
  steps: readonly Step[],
) {
  return steps.filter(
    (step): step is Step & { product: RoutineProduct } =>
      step.product !== null && getProductSteps(steps, step.product.id)[0] === step,
  );
}

export function getPausedSteps({ inactiveSteps }: Pick<RoutineState, 'inactiveSteps'>) {
  return inactiveSteps.filter((step) => step.cause === 'paused');
}
