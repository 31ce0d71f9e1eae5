import { z } from 'zod';
import { ACTIVES } from './ingredients/actives.js';
import { PRODUCT_CATEGORIES } from './product-options.js';

export const productCategorySchema = z.enum(PRODUCT_CATEGORIES).meta({ id: 'ProductCategory' });

export const activeSchema = z.enum(ACTIVES).meta({ id: 'Active' });

/** A `CatalogProduct` satisfies this schema; serialisation strips its other fields. */
export const productSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    brand: z.string(),
    category: productCategorySchema,
    size: z.string().nullable(),
    imageUrl: z.string().nullable(),
    lowestPriceCents: z.int().nullable(),
    offerCount: z.int(),
  })
  .meta({ id: 'ProductSummary' });

export type ProductSummary = z.infer<typeof productSummarySchema>;
