import type { ConcernKey, SkinType } from '../../common/skin-options.js';
import {
  BUDGET_LIMIT_CENTS,
  type EligibilityCriteria,
  type ExcludedGroup,
  getExclusions,
} from '../eligibility.js';
import type { ProductCategory } from '../product-options.js';

/** A product passes when it meets every field that is set. */
export interface ProductFilter {
  /** Any of these. */
  categories?: readonly ProductCategory[];
  brands?: readonly string[];
  concerns?: readonly ConcernKey[];
  /** All of these. */
  skinTypes?: readonly SkinType[];
  /** At least one tone in this range. */
  toneRange?: [minTone: number, maxTone: number];
  /** A product with no offer fails either limit. */
  minPriceCents?: number;
  maxPriceCents?: number;
  /** A product with no full ingredient list fails any exclusion. */
  exclusions?: readonly ExcludedGroup[];
}

/** FTS5 expressions, each narrower than the next. `any` is required, and the others rank higher. */
export interface TextMatch {
  best?: string;
  good?: string;
  any?: string;
  /** The text may be a name, so of two equal matches the shorter name is the closer. */
  isName?: boolean;
}

/** Passes exactly the products for which `getMismatchReasons` is empty. */
export function toEligibilityFilter(criteria: EligibilityCriteria): ProductFilter {
  const { skinType, tone, budget } = criteria;
  return {
    skinTypes: skinType === null ? undefined : [skinType],
    toneRange: tone === null ? undefined : [tone, tone],
    maxPriceCents: Math.min(BUDGET_LIMIT_CENTS[budget], Number.MAX_SAFE_INTEGER),
    exclusions: getExclusions(criteria),
  };
}

/** Bit `n` is set when `values` has `options[n]`. */
export function toBitMask<Option>(options: readonly Option[], values: readonly Option[]): number {
  return values.reduce((mask, value) => mask | (1 << options.indexOf(value)), 0);
}
