import { CONCERN_KEYS, SKIN_TYPES } from '../../common/skin-options.js';
import { normalizeText } from '../../common/text/normalize-text.js';
import type { ExcludedGroup } from '../eligibility.js';
import { INGREDIENT_GROUPS } from '../ingredients/ingredient-groups.js';
import { type ProductFilter, toBitMask } from './product-filter.js';

/** Stores `value` as a parameter of the statement, and returns its placeholder. */
export type BindValue = (value: string | number) => string;

function toGroupMask(exclusions: readonly ExcludedGroup[]): number {
  return toBitMask(
    INGREDIENT_GROUPS,
    exclusions.map(({ group }) => group),
  );
}

/** A condition on the columns of `product_filters`. */
export function toCondition(filter: ProductFilter, bind: BindValue): string {
  const { categories, brands, concerns, skinTypes, toneRange, exclusions = [] } = filter;
  const { minPriceCents, maxPriceCents } = filter;
  const conditions = [
    categories && `category in (${categories.map(bind).join()})`,
    brands && `brand_key in (${brands.map(normalizeText).map(bind).join()})`,
    concerns && `concern_mask & ${bind(toBitMask(CONCERN_KEYS, concerns))}`,
    minPriceCents !== undefined && `lowest_price_cents >= ${bind(minPriceCents)}`,
    maxPriceCents !== undefined && `lowest_price_cents <= ${bind(maxPriceCents)}`,
    exclusions.length > 0 &&
      `not group_mask & ${bind(toGroupMask(exclusions.filter((item) => !item.isLeaveOnOnly)))}
       and not leave_on_group_mask & ${bind(toGroupMask(exclusions))} and has_full_ingredient_list`,
    skinTypes && `not ~skin_type_mask & ${bind(toBitMask(SKIN_TYPES, skinTypes))}`,
    toneRange && `max_tone >= ${bind(toneRange[0])} and min_tone <= ${bind(toneRange[1])}`,
  ];
  return conditions.filter(Boolean).join(' and ') || 'true';
}
