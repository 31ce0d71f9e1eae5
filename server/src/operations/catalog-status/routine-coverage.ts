import type { CatalogProduct } from '../../catalog/catalog-product.js';
import { createEligibilityFilter, type EligibilityCriteria } from '../../catalog/eligibility.js';
import { selectProducts } from '../../catalog/product-index/product-selection.queries.js';
import type { ProductCategory } from '../../catalog/product-options.js';
import { getServerDate } from '../../common/dates/server-date.js';
import { type Budget, BUDGETS, SENSITIVITIES } from '../../common/profile-options.js';
import { SKIN_TYPES, type SkinType } from '../../common/skin-options.js';
import type { Database } from '../../database/database.js';
import { BASIC_TEMPLATES, FILLER_TEMPLATES } from '../../routines/rules/complete-routine.js';
import type { RoutineCriteria, StepTemplate } from '../../routines/rules/routine-plan.js';
import { isSafeInStep } from '../../routines/rules/step-fit.js';

export const TONES = [1, 2, 3, 4, 5, 6];

const ADULT = { age: 30, sensitivities: [], isPregnantOrBreastfeeding: false };

const AUDIENCE_CRITERIA = {
  adults: ADULT,
  minors: { ...ADULT, age: 15 },
  pregnant: { ...ADULT, isPregnantOrBreastfeeding: true },
  all_sensitivities: { ...ADULT, sensitivities: SENSITIVITIES },
} satisfies Record<string, Partial<EligibilityCriteria>>;

export type Audience = keyof typeof AUDIENCE_CRITERIA;
export const AUDIENCES = Object.keys(AUDIENCE_CRITERIA) as [Audience, ...Audience[]];

/** `night_step` is the toner or gentle serum that a night without a targeted step needs. */
export type MissingStep = ProductCategory | 'night_step';

export interface CoverageCell {
  budget: Budget;
  skinType: SkinType;
  tone: number;
  missingSteps: MissingStep[];
}

/** For clear skin, which gets no targeted step and so needs the most from the basic products. */
function createCoverageCriteria(
  audience: Audience,
  { budget, skinType, tone }: Omit<CoverageCell, 'missingSteps'>,
): RoutineCriteria {
  return {
    ...AUDIENCE_CRITERIA[audience],
    budget,
    skinType,
    tone,
    climate: 'temperate',
    concerns: [],
    pace: 'essential',
    usesMedicine: false,
    today: getServerDate(),
  };
}

function listMissingSteps(products: CatalogProduct[], criteria: RoutineCriteria): MissingStep[] {
  const isEligible = createEligibilityFilter(criteria);
  const canFill = (template: StepTemplate) => {
    const context = { template, criteria, otherSteps: [] };
    return products.some((product) => isSafeInStep(product, context) && isEligible(product));
  };
  const categories = BASIC_TEMPLATES.filter((template) => !canFill(template)).map(
    ({ category }) => category,
  );
  return [
    ...new Set(categories),
    ...(FILLER_TEMPLATES.some(canFill) ? [] : ['night_step' as const]),
  ];
}

/** The steps that the planner would leave empty, for each audience's budgets, skin types and tones. */
export function computeCoverage(database: Database, audiences: Audience[]): CoverageCell[][] {
  const categories = [...BASIC_TEMPLATES, ...FILLER_TEMPLATES].map(({ category }) => category);
  const rows = selectProducts(database, { filters: [{ categories }] }, { sort: 'relevance' });
  const products = rows.map(({ product }) => product);
  const cells = BUDGETS.flatMap((budget) =>
    SKIN_TYPES.flatMap((skinType) => TONES.map((tone) => ({ budget, skinType, tone }))),
  );
  return audiences.map((audience) =>
    cells.map((cell) => ({
      ...cell,
      missingSteps: listMissingSteps(products, createCoverageCriteria(audience, cell)),
    })),
  );
}
