import { z } from 'zod';
import { productCategorySchema } from '../catalog/product.schema.js';
import { concernKeySchema, scoreSchema, skinTypeSchema } from '../common/skin.schemas.js';
import { periodSchema } from './period.schema.js';
import { STEP_REJECTION_REASONS } from './rules/step-fit.js';

const skinChangeSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('skin_type'), from: skinTypeSchema, to: skinTypeSchema }),
    z.object({
      kind: z.literal('severity'),
      concern: concernKeySchema,
      from: scoreSchema,
      to: scoreSchema,
    }),
  ])
  .meta({ id: 'SkinChange' });

const stepChangeSchema = z
  .object({
    periods: z.array(periodSchema),
    category: productCategorySchema,
    previousProductName: z.string().nullable(),
    productName: z.string().nullable(),
    wasManual: z.boolean(),
    isStepRemoved: z.boolean().describe('False when the step stays, with or without a product.'),
    reason: z.enum([
      ...STEP_REJECTION_REASONS,
      'better_match',
      'lower_priority',
      'other_period',
      'concern',
      'completes_routine',
    ]),
    /** Set when `reason` is `concern`. */
    concern: concernKeySchema.nullable(),
  })
  .meta({ id: 'StepChange' });

export const routineUpdateSchema = z
  .object({
    id: z.string(),
    createdAt: z.iso.datetime(),
    version: z.int(),
    cause: z.enum(['analysis', 'analysis_deleted', 'profile', 'catalog']),
    isSeen: z.boolean(),
    skinChanges: z.array(skinChangeSchema),
    stepChanges: z.array(stepChangeSchema),
  })
  .meta({ id: 'RoutineUpdate' });

export type SkinChange = z.infer<typeof skinChangeSchema>;
export type StepChange = z.infer<typeof stepChangeSchema>;
export type RoutineUpdate = z.infer<typeof routineUpdateSchema>;
