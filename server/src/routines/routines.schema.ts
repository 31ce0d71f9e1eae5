import { z } from 'zod';
import { PRODUCT_CATEGORIES } from '../catalog/product-options.js';
import { productCategorySchema, productSummarySchema } from '../catalog/product.schema.js';
import { periodSchema } from './period.schema.js';
import { routineUpdateSchema } from './routine-update.schema.js';
import { STRONG_ACTIVES } from './rules/product-traits.js';
import { stepReasonSchema } from './step-reason.schema.js';

const routineStepSchema = z
  .object({
    period: periodSchema,
    order: z.int().meta({ description: 'The position within the period, from 1.' }),
    category: productCategorySchema,
    productId: z.uuid().nullable(),
    product: productSummarySchema.nullable(),
    reasons: z.array(stepReasonSchema),
    strongActive: z.enum(STRONG_ACTIVES).nullable(),
    weekdays: z.array(z.int()).meta({ description: 'When the step is due; 1 is Monday.' }),
    scheduledSince: z.iso.date(),
  })
  .meta({ id: 'RoutineStep' });

export const routineSchema = z
  .object({
    id: z.uuid(),
    basedOnAnalysisId: z.uuid(),
    version: z.int(),
    updatedAt: z.iso.datetime(),
    hasUnseenUpdate: z.boolean(),
    steps: z.array(routineStepSchema),
    productCount: z.int(),
    totalCents: z.int().meta({ description: 'A product used in both periods counts once.' }),
    cheaperAlternative: z
      .object({
        period: periodSchema,
        category: productCategorySchema,
        product: productSummarySchema,
        savingCents: z.int(),
      })
      .nullable(),
    updates: z.array(routineUpdateSchema).meta({ description: 'The latest ones, newest first.' }),
  })
  .meta({ id: 'Routine' });

const alternativeSchema = z
  .object({
    product: productSummarySchema,
    priceDifferenceCents: z.int(),
    reasons: z.array(stepReasonSchema),
    periods: z.array(periodSchema).meta({ description: 'The periods that the swap changes.' }),
  })
  .meta({ id: 'ProductAlternative' });

export const alternativesSchema = z.object({ items: z.array(alternativeSchema) });

export const swapRequestSchema = z.object({ productId: z.uuid() });

export const orderRequestSchema = z.object({
  categories: z.array(productCategorySchema).max(PRODUCT_CATEGORIES.length),
});

export type Routine = z.infer<typeof routineSchema>;
export type Alternatives = z.infer<typeof alternativesSchema>;
export type SwapRequest = z.infer<typeof swapRequestSchema>;
export type OrderRequest = z.infer<typeof orderRequestSchema>;
