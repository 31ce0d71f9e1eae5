import type { ProductQuery } from '@/api/products';
import type { Schemas } from '@/api/types';

/** In whole reais. A price equal to `max` belongs to the range, and one equal to `min` does not. */
export interface PriceRange {
  min: number;
  max?: number;
}

export interface ProductFilters {
  isForMySkin: boolean;
  sort: NonNullable<ProductQuery['sort']>;
  categories: Schemas['ProductCategory'][];
  concerns: Schemas['ConcernKey'][];
  brands: string[];
  priceRange: PriceRange | undefined;
  skinType: Schemas['SkinType'] | undefined;
}

export const FILTER_SECTIONS = [
  'concern',
  'category',
  'price',
  'brand',
  'skinType',
  'sort',
] as const;
export type FilterSection = (typeof FILTER_SECTIONS)[number];

export const DEFAULT_FILTERS: ProductFilters = {
  isForMySkin: false,
  sort: 'relevance',
  categories: [],
  concerns: [],
  brands: [],
  priceRange: undefined,
  skinType: undefined,
};

/** The field of `ProductFilters` that each section edits. */
const SECTION_FIELDS = {
  category: 'categories',
  concern: 'concerns',
  brand: 'brands',
  price: 'priceRange',
  skinType: 'skinType',
  sort: 'sort',
} as const;

export function isSectionActive(filters: ProductFilters, section: FilterSection): boolean {
  const field = SECTION_FIELDS[section];
  const value = filters[field];
  return Array.isArray(value) ? value.length > 0 : value !== DEFAULT_FILTERS[field];
}

export function hasActiveFilter(filters: ProductFilters): boolean {
  return (
    filters.isForMySkin || FILTER_SECTIONS.some((section) => isSectionActive(filters, section))
  );
}

export function clearSection(filters: ProductFilters, section: FilterSection): ProductFilters {
  const field = SECTION_FIELDS[section];
  return { ...filters, [field]: DEFAULT_FILTERS[field] };
}

/** Lists are sorted, so that one selection has one cache entry whatever order it was made in. */
export function toProductQuery(searchText: string, filters: ProductFilters): ProductQuery {
  const { min, max } = filters.priceRange ?? {};
  return {
    query: searchText.trim() || undefined,
    forMySkin: filters.isForMySkin ? 'true' : undefined,
    category: [...filters.categories].sort(),
    concern: [...filters.concerns].sort(),
    brand: [...filters.brands].sort(),
    skinType: filters.skinType,
    minPriceCents: min ? min * 100 + 1 : undefined,
    maxPriceCents: max && max * 100,
    sort: filters.sort,
  };
}
