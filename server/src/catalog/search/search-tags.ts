import type { ConcernKey } from '../../common/skin-options.js';
import type { ProductDocument } from '../catalog-product.js';
import type { Active } from '../ingredients/actives.js';
import { findNamedActives } from '../ingredients/named-actives.js';
import { CARE_CATEGORIES, type ProductCategory, type ProductTexture } from '../product-options.js';

/** What a product is, as tokens that `search-concepts.ts` searches for in any wording. */
export type SearchTag =
  | `category_${ProductCategory}`
  | `texture_${ProductTexture}`
  | `${'concern' | 'care'}_${ConcernKey}`
  | `${'active' | 'key' | 'named'}_${Active}`
  | `made_for_${'oily' | 'dry' | 'dark' | 'light'}`
  | 'tinted'
  | 'untinted'
  | 'spf';

export function getSearchTags(product: ProductDocument): SearchTag[] {
  const { category, concerns, skinTypes, texture } = product;
  // An eye cream is the care for dark circles, and for nothing on the rest of the face.
  const careConcerns = concerns.filter(
    (concern) =>
      CARE_CATEGORIES.includes(category) && (category === 'eye') === (concern === 'dark_circles'),
  );
  const tags: (SearchTag | false)[] = [
    `category_${category}`,
    texture !== null && `texture_${texture}`,
    ...concerns.map((concern) => `concern_${concern}` as const),
    ...careConcerns.map((concern) => `care_${concern}` as const),
    ...product.actives.map((active) => `active_${active}` as const),
    ...product.keyActives.map((active) => `key_${active}` as const),
    ...findNamedActives(product.name).map((active) => `named_${active}` as const),
    skinTypes.includes('oily') && !skinTypes.includes('dry') && 'made_for_oily',
    skinTypes.includes('dry') && !skinTypes.includes('oily') && 'made_for_dry',
    product.minTone >= 4 && 'made_for_dark',
    product.maxTone <= 3 && 'made_for_light',
    product.isTinted ? 'tinted' : 'untinted',
    product.spf !== null && 'spf',
  ];
  return tags.filter((tag) => tag !== false);
}
