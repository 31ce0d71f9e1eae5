/** In the order of application. */
export const PRODUCT_CATEGORIES = [
  'cleanser',
  'toner',
  'serum',
  'treatment',
  'eye',
  'moisturizer',
  'sunscreen',
] as const;
export type ProductCategory = (typeof PRODUCT_CATEGORIES)[number];

/** The categories that exist to address a concern. */
export const CARE_CATEGORIES: readonly ProductCategory[] = ['serum', 'treatment', 'eye'];

export const PRODUCT_TEXTURES = [
  'gel',
  'gel_cream',
  'cream',
  'lotion',
  'fluid',
  'liquid',
  'foam',
  'oil',
  'balm',
  'stick',
] as const;
export type ProductTexture = (typeof PRODUCT_TEXTURES)[number];
