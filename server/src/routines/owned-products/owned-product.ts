import {
  type CatalogProduct,
  toCatalogProduct,
  toProductDocument,
} from '../../catalog/catalog-product.js';
import type { Formula } from '../../catalog/ingredients/classify-formula.js';
import { SKIN_TYPES } from '../../common/skin-options.js';
import { hasStrongActive } from '../rules/product-traits.js';
import type { RoutineProduct } from '../rules/routine-plan.js';
import type { ProductDescription } from './owned-products.tables.js';

const NO_PRICE = { lowestPriceCents: null, lowestPriceCheckedAt: null, offerCount: 0 };

/** The key of an active is its INCI name, with underscores. */
export function toFormula({ name, actives, ingredients }: ProductDescription): Formula {
  const keyIngredients = actives.map((active) => active.replaceAll('_', ' '));
  return { name, ingredients, keyIngredients, isIngredientListComplete: null };
}

/** A night cream with a retinoid or an acid needs rest nights, which a basic step cannot have. */
export function toOwnedProduct(product: CatalogProduct): RoutineProduct {
  const needsRestNights = product.category === 'moisturizer' && hasStrongActive(product);
  return { ...product, category: needsRestNights ? 'treatment' : product.category, isOwned: true };
}

export function toCustomProduct(id: string, description: ProductDescription): RoutineProduct {
  const document = toProductDocument({
    ...toFormula(description),
    id,
    sku: id,
    brand: '',
    category: description.category,
    skinTypes: [...SKIN_TYPES],
    concerns: [],
    minTone: 1,
    maxTone: 6,
    texture: null,
    spf: description.spf,
    isTinted: false,
    size: null,
    imageUrl: null,
    imageId: null,
    retiredAt: null,
  });
  const product = toOwnedProduct(toCatalogProduct(document, NO_PRICE));
  return { ...product, isCustom: true, isMedicine: description.isMedicine };
}
