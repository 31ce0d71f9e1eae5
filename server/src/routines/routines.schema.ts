import { z } from 'zod';
import { PRODUCT_CATEGORIES } from '../catalog/product-options.js';
import {
  activeSchema,
  productCategorySchema,
  productSummarySchema,
} from '../catalog/product.schema.js';
import { concernKeySchema } from '../common/skin.schemas.js';
import { exclusionSchema } from './owned-products/owned-products.schema.js';
import { periodSchema } from './period.schema.js';
import { routineUpdateSchema } from './routine-update.schema.js';
import { STRONG_ACTIVES } from './rules/product-traits.js';
import { PACES } from './rules/routine-plan.js';
import { stepReasonSchema } from './step-reason.schema.js';

const paceSchema = z.enum(PACES).meta({ id: 'Pace' });

export const weekdaysSchema = z.array(z.int()).describe('When the step is due; 1 is Monday.');

/** A catalogue product has `product`, an owned one has `ownedProduct`, and one may have both. */
const stepProductShape = {
  category: productCategorySchema,
  product: productSummarySchema.nullable(),
  ownedProduct: z
    .object({
      id: z.uuid(),
      name: z.string(),
      hasFullIngredientList: z.boolean(),
      conflicts: z.array(exclusionSchema),
    })
    .nullable(),
};

const routineStepSchema = z
  .object({
    ...stepProductShape,
    period: periodSchema,
    order: z.int().describe('The position within the period, from 1; if upcoming, on startDate.'),
    productId: z.uuid().nullable(),
    reasons: z.array(stepReasonSchema),
    active: activeSchema.nullable().describe('What a targeted step is in the routine for.'),
    strongActive: z.enum(STRONG_ACTIVES).nullable(),
    weekdays: weekdaysSchema,
    scheduledSince: z.iso.date(),
    startDate: z.iso.date().nullable().describe('When the product starts; null if unknown.'),
    isRemovable: z.boolean(),
  })
  .meta({ id: 'RoutineStep' });

const removedStepSchema = z
  .object({ ...stepProductShape, period: periodSchema })
  .meta({ id: 'RemovedStep' });

const pausedProductSchema = z
  .object({
    ...stepProductShape,
    id: z.uuid(),
    periods: z.array(periodSchema),
    pausedOn: z.iso.date(),
    isReplaced: z.boolean(),
  })
  .meta({ id: 'PausedProduct' });

const productStartSchema = z
  .object({
    date: z.iso.date(),
    name: z.string(),
    category: productCategorySchema,
    concerns: z.array(concernKeySchema),
  })
  .meta({ id: 'ProductStart' });

export const routineSchema = z
  .object({
    id: z.uuid(),
    basedOnAnalysisId: z.uuid(),
    version: z.int(),
    updatedAt: z.iso.datetime(),
    hasUnseenUpdate: z.boolean(),
    pace: paceSchema,
    plan: z
      .object({ startDate: z.iso.date(), nextAnalysisDate: z.iso.date() })
      .describe('Eight weeks, with an analysis due after the fourth and the eighth.'),
    steps: z.array(routineStepSchema),
    upcomingSteps: z
      .array(routineStepSchema)
      .describe('The steps that start later, earliest first.'),
    removedSteps: z.array(removedStepSchema),
    pausedProducts: z.array(pausedProductSchema),
    productStarts: z.array(productStartSchema).describe('Current and past products, oldest first.'),
    productCount: z.int().describe('The products of steps that the user does not own.'),
    totalCents: z.int().describe('Their lowest prices. A product of both periods counts once.'),
    monthlyCostCents: z.int().describe('An estimate for the same products.'),
    priceStaleAt: z.iso
      .datetime()
      .nullable()
      .describe('When the first of their prices is 7 days old.'),
    cheaperAlternative: z
      .object({
        period: periodSchema,
        category: productCategorySchema,
        product: productSummarySchema,
        savingCents: z.int(),
      })
      .nullable(),
    updates: z.array(routineUpdateSchema).describe('The latest ones, newest first.'),
  })
  .meta({ id: 'Routine' });

export const buildRequestSchema = z
  .object({ pace: paceSchema.optional().describe('For a first routine. Defaults to complete.') })
  .optional();

export const seenRequestSchema = z
  .object({
    ids: z.array(z.string().max(40)).max(100).optional().describe('Defaults to all updates.'),
  })
  .optional();

export const paceRequestSchema = z.object({ pace: paceSchema });

export const productRequestSchema = z.object({
  productId: z.uuid().describe('A catalogue product or an owned one.'),
});

export const placementRequestSchema = productRequestSchema.extend({
  periods: z
    .array(periodSchema)
    .min(1)
    .max(2)
    .refine(([first, second]) => first !== second, 'expected distinct periods'),
});

export const orderRequestSchema = z.object({
  categories: z.array(productCategorySchema).max(PRODUCT_CATEGORIES.length),
});

export type Routine = z.infer<typeof routineSchema>;
export type BuildRequest = z.infer<typeof buildRequestSchema>;
export type SeenRequest = z.infer<typeof seenRequestSchema>;
export type PaceRequest = z.infer<typeof paceRequestSchema>;
export type ProductRequest = z.infer<typeof productRequestSchema>;
export type PlacementRequest = z.infer<typeof placementRequestSchema>;
export type OrderRequest = z.infer<typeof orderRequestSchema>;
