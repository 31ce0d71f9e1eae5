import type { CatalogProduct } from '../../catalog/catalog-product.js';
import type { EligibilityCriteria } from '../../catalog/eligibility.js';
import type { ProductCategory } from '../../catalog/product-options.js';
import type { Climate } from '../../common/profile-options.js';
import type { ConcernKey, SkinType } from '../../common/skin-options.js';

export const PERIODS = ['am', 'pm'] as const;
export type Period = (typeof PERIODS)[number];

/** Everything about the user that the choice of products depends on. */
export interface RoutineCriteria extends EligibilityCriteria {
  skinType: SkinType;
  tone: number;
  climate: Climate;
  /** The top concerns, by descending severity. */
  concerns: readonly { key: ConcernKey; severity: number }[];
}

export interface StepKey {
  period: Period;
  category: ProductCategory;
}

/**
 * A `basic` step is in every routine, a `targeted` step addresses a top concern, and a `filler`
 * step is the gentle third step of a night that has no targeted step.
 */
export const STEP_ROLES = ['basic', 'targeted', 'filler'] as const;

export interface StepTemplate extends StepKey {
  role: (typeof STEP_ROLES)[number];
}

export interface PlannedStep extends StepTemplate {
  /** `null` when no product is eligible for a required step. */
  product: CatalogProduct | null;
  /** The user chose the product. */
  isManual: boolean;
}

export function isSameStep(left: StepKey, right: StepKey): boolean {
  return left.period === right.period && left.category === right.category;
}

export function getPeriodSteps<Step extends StepKey>(steps: readonly Step[], period: Period) {
  return steps.filter((step) => step.period === period);
}

export function getOtherSteps(steps: readonly PlannedStep[], key: StepKey): PlannedStep[] {
  return steps.filter((step) => !isSameStep(step, key));
}

/** A product used in both periods is listed once. */
export function getDistinctProducts(steps: readonly PlannedStep[]): CatalogProduct[] {
  const products = steps.flatMap((step) => step.product ?? []);
  return [...new Map(products.map((product) => [product.id, product])).values()];
}
