import { z } from 'zod';
import { EXCLUSION_CAUSES } from '../../catalog/eligibility.js';
import { ACTIVES } from '../../catalog/ingredients/actives.js';
import { INGREDIENT_GROUPS } from '../../catalog/ingredients/ingredient-groups.js';
import {
  activeSchema,
  productCategorySchema,
  productSummarySchema,
} from '../../catalog/product.schema.js';

const MAX_SPF = 130;

export const productDescriptionSchema = z
  .strictObject({
    name: z.string().trim().min(1).max(80),
    category: productCategorySchema,
    actives: z.array(activeSchema).max(ACTIVES.length).default([]),
    spf: z.int().min(1).max(MAX_SPF).nullable().default(null),
    ingredients: z.string().max(4000).default('').describe("The label's list, as pasted."),
    isMedicine: z.boolean().default(false).describe('A known medicine is also recognised by name.'),
  })
  .refine(({ category, spf }) => category !== 'sunscreen' || spf !== null, {
    path: ['spf'],
    message: 'expected a number for a sunscreen',
  })
  .meta({ id: 'ProductDescription' });

export const exclusionSchema = z.object({
  cause: z.enum(EXCLUSION_CAUSES),
  group: z.enum(INGREDIENT_GROUPS),
});

export const ownedProductSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    category: productCategorySchema,
    product: productSummarySchema.nullable().describe('null for a custom product.'),
    actives: z.array(activeSchema),
    spf: z.int().nullable(),
    ingredients: z.array(z.string()).describe("A custom product's pasted names."),
    hasFullIngredientList: z.boolean(),
    isMedicine: z.boolean(),
    conflicts: z.array(exclusionSchema.extend({ ingredients: z.array(z.string()) })),
  })
  .meta({ id: 'OwnedProduct' });

export const ownedProductsSchema = z.object({ products: z.array(ownedProductSchema) });

export type ProductDescriptionInput = z.infer<typeof productDescriptionSchema>;
export type OwnedProduct = z.infer<typeof ownedProductSchema>;
export type OwnedProducts = z.infer<typeof ownedProductsSchema>;
