import { z } from 'zod';
import { sensitivitySchema } from '../accounts/users/account.schema.js';
import { concernKeySchema, skinTypeSchema, toneSchema } from '../common/skin.schemas.js';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { EXCLUSION_CAUSES, MISMATCH_REASONS } from './eligibility.js';
import { ACTIVES } from './ingredients/actives.js';
import { INGREDIENT_GROUPS } from './ingredients/ingredient-groups.js';
import { PRODUCT_CATEGORIES, PRODUCT_TEXTURES } from './product-options.js';

const MAX_FILTER_VALUE_COUNT = 50;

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

/** A query parameter that may be repeated. */
const createRepeatableSchema = <Value extends z.ZodType>(valueSchema: Value) =>
  z.union([valueSchema, z.array(valueSchema).max(MAX_FILTER_VALUE_COUNT)]);

const priceLimitSchema = z.coerce.number().int().min(0).optional();

export const productQuerySchema = pageQuerySchema.extend({
  query: z.string().max(200).trim().optional(),
  category: createRepeatableSchema(productCategorySchema).optional(),
  brand: createRepeatableSchema(z.string().max(80)).optional(),
  skinType: skinTypeSchema.optional(),
  minPriceCents: priceLimitSchema,
  maxPriceCents: priceLimitSchema,
  forMySkin: z
    .enum(['true', 'false'])
    .optional()
    .describe('Only products that are eligible for the user.'),
  sort: z.enum(['relevance', 'price_asc', 'price_desc']).default('relevance'),
});

export type ProductQuery = z.infer<typeof productQuerySchema>;

export const productPageSchema = createPageSchema(productSummarySchema)
  .extend({ totalCount: z.int() })
  .meta({ id: 'ProductPage' });

export type ProductPage = z.infer<typeof productPageSchema>;

export const productFacetsSchema = z
  .object({ brands: z.array(z.string()) })
  .meta({ id: 'ProductFacets' });

export type ProductFacets = z.infer<typeof productFacetsSchema>;

const offerSchema = z
  .object({
    productId: z.uuid(),
    store: z.string(),
    priceCents: z.int(),
    currency: z.literal('BRL'),
    url: z.string(),
    checkedAt: z.iso.datetime(),
    isStale: z.boolean().describe('The price was checked more than 7 days ago.'),
    staleAt: z.iso.datetime().describe('When isStale becomes true, for a cached response.'),
  })
  .meta({ id: 'Offer' });

const productFitSchema = z
  .object({
    mismatchReasons: z
      .array(z.enum(MISMATCH_REASONS))
      .describe('Empty when the product is eligible.'),
    conflicts: z.array(
      z.object({
        cause: z.enum(EXCLUSION_CAUSES),
        group: z.enum(INGREDIENT_GROUPS),
        ingredients: z.array(z.string()),
      }),
    ),
    skinType: skinTypeSchema.nullable().describe("The user's; null before the first analysis."),
    matchedConcerns: z.array(concernKeySchema),
    avoidedSensitivities: z.array(sensitivitySchema),
    isWithinBudgetLimit: z.boolean().describe('False as well when the budget is unlimited.'),
  })
  .meta({ id: 'ProductFit' });

export type ProductFit = z.infer<typeof productFitSchema>;

export const productSchema = productSummarySchema
  .extend({
    skinTypes: z.array(skinTypeSchema),
    concerns: z.array(concernKeySchema),
    minTone: toneSchema,
    maxTone: toneSchema,
    ingredients: z.array(z.string()).describe('Empty when the full list is unknown.'),
    keyIngredients: z.array(z.object({ name: z.string(), active: activeSchema.nullable() })),
    texture: z.enum(PRODUCT_TEXTURES).nullable(),
    spf: z.int().nullable(),
    isTinted: z.boolean(),
    isRetired: z.boolean(),
    offers: z.array(offerSchema).describe('Cheapest first.'),
    fit: productFitSchema,
  })
  .meta({ id: 'Product' });

export type Product = z.infer<typeof productSchema>;
