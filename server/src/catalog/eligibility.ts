import { ADULT_AGE } from '../accounts/users/age.js';
import type { Budget, Sensitivity } from '../common/profile-options.js';
import type { SkinType } from '../common/skin-options.js';
import type { CatalogProduct } from './catalog-product.js';
import type { IngredientGroup } from './ingredients/ingredient-groups.js';

/** The highest price of one item. */
export const BUDGET_LIMIT_CENTS: Record<Budget, number> = {
  low: 8000,
  mid: 20_000,
  high: Infinity,
};

export const EXCLUSION_CAUSES = ['sensitivity', 'pregnancy', 'age', 'sensitive_skin'] as const;

export const MISMATCH_REASONS = [
  'retired',
  'skin_type',
  'tone',
  'no_offer',
  'budget',
  'no_ingredient_list',
  'excluded_ingredient',
] as const;
export type MismatchReason = (typeof MISMATCH_REASONS)[number];

/** What eligibility depends on. `skinType` and `tone` are not checked while they are `null`. */
export interface EligibilityCriteria {
  skinType: SkinType | null;
  tone: number | null;
  budget: Budget;
  sensitivities: readonly Sensitivity[];
  isPregnantOrBreastfeeding: boolean;
  age: number;
}

export interface ExcludedGroup {
  group: IngredientGroup;
  isLeaveOnOnly?: boolean;
}

interface Exclusion extends ExcludedGroup {
  cause: (typeof EXCLUSION_CAUSES)[number];
}

export const PREGNANCY_EXCLUSIONS: Exclusion[] = [
  { cause: 'pregnancy', group: 'retinoids' },
  { cause: 'pregnancy', group: 'arbutin' },
  { cause: 'pregnancy', group: 'salicylic_acid', isLeaveOnOnly: true },
  { cause: 'pregnancy', group: 'essential_oils' },
];
const MINOR_EXCLUSIONS: Exclusion[] = [
  { cause: 'age', group: 'retinoids' },
  { cause: 'age', group: 'ahas', isLeaveOnOnly: true },
];
const SENSITIVE_SKIN_EXCLUSIONS: Exclusion[] = [
  { cause: 'sensitive_skin', group: 'retinoids' },
  { cause: 'sensitive_skin', group: 'exfoliating_acids' },
  { cause: 'sensitive_skin', group: 'fragrance' },
  { cause: 'sensitive_skin', group: 'drying_alcohol' },
];

export function getExclusions(criteria: EligibilityCriteria): Exclusion[] {
  return [
    ...criteria.sensitivities.map((group): Exclusion => ({ cause: 'sensitivity', group })),
    ...(criteria.isPregnantOrBreastfeeding ? PREGNANCY_EXCLUSIONS : []),
    ...(criteria.age < ADULT_AGE ? MINOR_EXCLUSIONS : []),
    ...(criteria.skinType === 'sensitive' ? SENSITIVE_SKIN_EXCLUSIONS : []),
  ];
}

export function violatesExclusion(
  product: Pick<CatalogProduct, 'isLeaveOn' | 'ingredientGroups'>,
  exclusion: Exclusion,
): boolean {
  if (exclusion.isLeaveOnOnly && !product.isLeaveOn) return false;
  return product.ingredientGroups.includes(exclusion.group);
}

type MismatchTest = (product: CatalogProduct) => boolean;

function createMismatchTests(criteria: EligibilityCriteria): Record<MismatchReason, MismatchTest> {
  const { skinType, tone } = criteria;
  const budgetLimitCents = BUDGET_LIMIT_CENTS[criteria.budget];
  const exclusions = getExclusions(criteria);
  return {
    retired: (product) => product.isRetired,
    skin_type: (product) => skinType !== null && !product.skinTypes.includes(skinType),
    tone: (product) => tone !== null && (tone < product.minTone || tone > product.maxTone),
    no_offer: (product) => product.lowestPriceCents === null,
    budget: (product) => (product.lowestPriceCents ?? 0) > budgetLimitCents,
    no_ingredient_list: (product) => exclusions.length > 0 && !product.hasFullIngredientList,
    excluded_ingredient: (product) =>
      exclusions.some((exclusion) => violatesExclusion(product, exclusion)),
  };
}

/** Every reason why `product` is not eligible; empty when it is. */
export function getMismatchReasons(
  product: CatalogProduct,
  criteria: EligibilityCriteria,
): MismatchReason[] {
  const tests = createMismatchTests(criteria);
  return MISMATCH_REASONS.filter((reason) => tests[reason](product));
}

/** The same rule as `getMismatchReasons`, prepared once for filtering many products. */
export function createEligibilityFilter(criteria: EligibilityCriteria) {
  const tests = Object.values(createMismatchTests(criteria));
  return (product: CatalogProduct): boolean => !tests.some((isMismatch) => isMismatch(product));
}
