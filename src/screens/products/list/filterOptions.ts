import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import { terms } from '@/locales/pt-BR/terms';
import type { FilterSection, PriceRange, ProductFilters } from './productFilters';

const CATEGORIES = Object.keys(terms.category) as Schemas['ProductCategory'][];
const CONCERNS = Object.keys(terms.concern) as Schemas['ConcernKey'][];
const SKIN_TYPES = Object.keys(terms.skinType) as Schemas['SkinType'][];
const SORTS = ['relevance', 'price_asc', 'price_desc'] as const;

/** The limits of the low and the mid budget, and what lies between and above them. */
const PRICE_RANGES: PriceRange[] = [
  { min: 0, max: 80 },
  { min: 0, max: 200 },
  { min: 80, max: 200 },
  { min: 200 },
];

interface FilterOption {
  label: string;
  isSelected: boolean;
  /** The change to apply when the option is pressed. */
  change: Partial<ProductFilters>;
}

function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

function formatPriceRange(t: TFunction, { min, max }: PriceRange): string {
  if (max === undefined) return t('products.filters.price.above', { min });
  if (min === 0) return t('products.filters.price.upTo', { max });
  return t('products.filters.price.between', { min, max });
}

/** A selected brand is listed even when `brands` lacks it, so that it can be deselected. */
export function getFilterOptions(
  t: TFunction,
  section: FilterSection,
  filters: ProductFilters,
  brands: string[] = [],
): FilterOption[] {
  switch (section) {
    case 'category':
      return CATEGORIES.map((category) => ({
        label: t(`terms.category.${category}`),
        isSelected: filters.categories.includes(category),
        change: { categories: toggleItem(filters.categories, category) },
      }));
    case 'concern':
      return CONCERNS.map((concern) => ({
        label: t(`terms.concern.${concern}`),
        isSelected: filters.concerns.includes(concern),
        change: { concerns: toggleItem(filters.concerns, concern) },
      }));
    case 'brand':
      return [...new Set([...brands, ...filters.brands])].map((brand) => ({
        label: brand,
        isSelected: filters.brands.includes(brand),
        change: { brands: toggleItem(filters.brands, brand) },
      }));
    case 'price':
      return PRICE_RANGES.map((range) => ({
        label: formatPriceRange(t, range),
        isSelected: filters.priceRange === range,
        change: { priceRange: filters.priceRange === range ? undefined : range },
      }));
    case 'skinType':
      return SKIN_TYPES.map((skinType) => ({
        label: t(`terms.skinType.${skinType}`),
        isSelected: filters.skinType === skinType,
        change: { skinType: filters.skinType === skinType ? undefined : skinType },
      }));
    case 'sort':
      return SORTS.map((sort) => ({
        label: t(`products.filters.sort.${sort}`),
        isSelected: filters.sort === sort,
        change: { sort },
      }));
  }
}
