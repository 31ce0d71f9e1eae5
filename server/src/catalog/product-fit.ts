import type { CatalogProduct } from './catalog-product.js';
import { getExclusions, getMismatchReasons, violatesExclusion } from './eligibility.js';
import type { IngredientGroup } from './ingredients/ingredient-groups.js';
import { matchIngredient } from './ingredients/match-ingredient.js';
import type { ProductFit } from './product.schema.js';
import type { SkinContext } from './skin-context.js';

/** Prefers the full list: key ingredients and the name repeat it, usually in another language. */
function findGroupIngredients(product: CatalogProduct, group: IngredientGroup): string[] {
  const listedNames = product.ingredients.filter((name) =>
    matchIngredient(name).groups.includes(group),
  );
  if (listedNames.length > 0) return listedNames;
  return [...product.keyIngredients, product.name].filter((name) =>
    matchIngredient(name, { isKeyIngredient: true }).groups.includes(group),
  );
}

/** Explains eligibility: the reasons for and against `product` for this user. */
export function getProductFit(product: CatalogProduct, context: SkinContext): ProductFit {
  const mismatchReasons = getMismatchReasons(product, context);
  const conflicts = getExclusions(context)
    .filter((exclusion) => violatesExclusion(product, exclusion))
    .map(({ cause, group }) => ({
      cause,
      group,
      ingredients: findGroupIngredients(product, group),
    }));

  return {
    mismatchReasons,
    conflicts,
    skinType: context.skinType,
    matchedConcerns: context.topConcerns.filter((concern) => product.concerns.includes(concern)),
    avoidedSensitivities: context.sensitivities.filter(
      (group) => product.ingredients.length > 0 && !product.ingredientGroups.includes(group),
    ),
    isWithinBudgetLimit:
      context.budget !== 'high' && product.offerCount > 0 && !mismatchReasons.includes('budget'),
  };
}
