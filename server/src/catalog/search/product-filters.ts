import { normalizeText } from '../../common/text/normalize-text.js';
import { createEligibilityFilter } from '../eligibility.js';
import type { ProductQuery } from '../product.schema.js';
import type { SkinContext } from '../skin-context.js';
import type { ColumnDefinition } from './product-columns.js';

const NO_PRICE = -1;

/** A product passes when its column value is within `range`, or is true when there is none. */
interface FilterDefinition extends ColumnDefinition {
  range?: { min: number; max: number };
}

/** One definition per filter that `query` sets. `brandSpellings` are all those in the catalogue. */
export function defineFilters(
  query: ProductQuery,
  brandSpellings: string[],
  context?: SkinContext,
): FilterDefinition[] {
  const { category, brand, skinType, minPriceCents, maxPriceCents } = query;
  const filters: FilterDefinition[] = [];
  if (category) {
    const categories = [category].flat();
    filters.push({
      key: ['category', categories],
      getValue: (product) => categories.includes(product.category),
    });
  }
  if (brand) {
    const brandKeys = [brand].flat().map(normalizeText);
    const brands = brandSpellings.filter((name) => brandKeys.includes(normalizeText(name)));
    filters.push({ key: ['brand', brands], getValue: (product) => brands.includes(product.brand) });
  }
  if (skinType) {
    filters.push({
      key: ['skinType', skinType],
      getValue: (product) => product.skinTypes.includes(skinType),
    });
  }
  if (minPriceCents !== undefined || maxPriceCents !== undefined) {
    filters.push({
      key: ['price'],
      getValue: (product) => product.lowestPriceCents ?? NO_PRICE,
      range: { min: minPriceCents ?? 0, max: maxPriceCents ?? Infinity },
    });
  }
  if (context) {
    filters.push({
      key: ['eligibility', { ...context, analysis: null }],
      getValue: createEligibilityFilter(context),
    });
  }
  return filters;
}
