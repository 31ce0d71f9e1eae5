import { z } from 'zod';
import { sensitivitySchema } from '../accounts/users/account.schema.js';
import { concernKeySchema, skinTypeSchema, toneSchema } from '../common/skin.schemas.js';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { EXCLUSION_CAUSES, MISMATCH_REASONS } from './eligibility.js';
import { ACTIVES } from './ingredients/actives.js';
import { INGREDIENT_GROUPS } from './ingredients/ingredient-groups.js';
import { offerSchema, priceDropSchema, priceHistorySchema } from './prices/price.schema.js';
import { PRODUCT_CATEGORIES, PRODUCT_TEXTURES } from './product-options.js';
import { QUANTITY_UNITS } from './quantity.js';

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
    quantity: z.object({ amount: z.number(), unit: z.enum(QUANTITY_UNITS) }).nullable(),
    imageUrl: z
      .string()
      .nullable()
      .describe('An https URL, or the path of an image on this server.'),
    texture: z.enum(PRODUCT_TEXTURES).nullable(),
    spf: z.int().nullable(),
    keyActives: z.array(activeSchema),
    lowestPriceCents: z.int().nullable(),
    lowestPriceStaleAt: z.iso.datetime().nullable().describe("The lowest offer's staleAt."),
    offerCount: z.int(),
  })
  .meta({ id: 'ProductSummary' });

const conflictSchema = z.object({
  cause: z.enum(EXCLUSION_CAUSES),
  group: z.enum(INGREDIENT_GROUPS),
});

const fitSummarySchema = z
  .object({
    mismatchReasons: z
      .array(z.enum(MISMATCH_REASONS))
      .describe('Empty when the product is eligible.'),
    conflicts: z.array(conflictSchema),
    skinType: skinTypeSchema.nullable().describe("The user's; null while it is unknown."),
    matchedConcerns: z.array(concernKeySchema),
  })
  .meta({ id: 'FitSummary' });

export const productCardSchema = productSummarySchema
  .extend({ fit: fitSummarySchema })
  .meta({ id: 'ProductCard' });

export type ProductCard = z.infer<typeof productCardSchema>;

/** A product whose price the user follows: a favourite, or one in the routine. */
export const trackedProductSchema = productCardSchema
  .extend({ priceDrop: priceDropSchema.nullable() })
  .meta({ id: 'TrackedProduct' });

export const favoritesSchema = z
  .object({ items: z.array(trackedProductSchema).describe('All of them, newest first.') })
  .meta({ id: 'Favorites' });

export type Favorites = z.infer<typeof favoritesSchema>;

/** A query parameter that may be repeated. */
const createRepeatableSchema = <Value extends z.ZodType>(valueSchema: Value) =>
  z.union([valueSchema, z.array(valueSchema).max(MAX_FILTER_VALUE_COUNT)]);

const priceLimitSchema = z.coerce.number().int().min(0).optional();

export const productQuerySchema = pageQuerySchema.extend({
  query: z.string().max(200).trim().optional(),
  category: createRepeatableSchema(productCategorySchema).optional(),
  brand: createRepeatableSchema(z.string().max(80)).optional(),
  concern: createRepeatableSchema(concernKeySchema).optional(),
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

export const productPageSchema = createPageSchema(productCardSchema)
  .extend({
    totalCount: z.int(),
    searchedText: z
      .string()
      .nullable()
      .describe('What was searched for, when a word of query was corrected or ignored.'),
    ignoredWords: z.array(z.string()).describe('The parts of query that would leave no product.'),
  })
  .meta({ id: 'ProductPage' });

export type ProductPage = z.infer<typeof productPageSchema>;

export const productFacetsSchema = z
  .object({ brands: z.array(z.string()) })
  .meta({ id: 'ProductFacets' });

export type ProductFacets = z.infer<typeof productFacetsSchema>;

const productFitSchema = fitSummarySchema
  .extend({
    conflicts: z.array(conflictSchema.extend({ ingredients: z.array(z.string()) })),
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
    isTinted: z.boolean(),
    isRetired: z.boolean(),
    offers: z.array(offerSchema).describe('Cheapest first.'),
    priceHistory: priceHistorySchema.nullable(),
    priceDrop: priceDropSchema.nullable(),
    fit: productFitSchema,
  })
  .meta({ id: 'Product' });

export type Product = z.infer<typeof productSchema>;
