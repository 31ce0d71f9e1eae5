import type { CatalogProduct } from './catalog-product.js';
import { getExclusions, getMismatchReasons, violatesExclusion } from './eligibility.js';
import { findGroupIngredients, type Formula } from './ingredients/classify-formula.js';
import type { ProductCard, ProductFit } from './product.schema.js';
import type { SkinContext } from './skin-context.js';

function getFitSummary(product: CatalogProduct, context: SkinContext) {
  return {
    mismatchReasons: getMismatchReasons(product, context),
    conflicts: getExclusions(context).filter((exclusion) => violatesExclusion(product, exclusion)),
    skinType: context.skinType,
    matchedConcerns: context.topConcerns.filter((concern) => product.concerns.includes(concern)),
  };
}

export function toProductCard(product: CatalogProduct, context: SkinContext): ProductCard {
  return { fit: getFitSummary(product, context), ...product };
}

/** Explains eligibility: the reasons for and against `product` for this user. */
export function getProductFit(
  product: CatalogProduct,
  formula: Formula,
  context: SkinContext,
): ProductFit {
  const summary = getFitSummary(product, context);
  const isOverBudget = summary.mismatchReasons.includes('budget');
  return {
    ...summary,
    conflicts: summary.conflicts.map(({ cause, group }) => ({
      cause,
      group,
      ingredients: findGroupIngredients(formula, group),
    })),
    avoidedSensitivities: context.sensitivities.filter(
      (group) => product.hasFullIngredientList && !product.ingredientGroups.includes(group),
    ),
    isWithinBudgetLimit: context.budget !== 'high' && product.offerCount > 0 && !isOverBudget,
  };
}
