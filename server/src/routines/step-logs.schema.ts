import { z } from 'zod';
import { PRODUCT_CATEGORIES } from '../catalog/product-options.js';
import { productCategorySchema } from '../catalog/product.schema.js';
import { addDaysToDate } from '../common/dates/calendar-date.js';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { periodSchema } from './period.schema.js';

const MAX_BATCH_SIZE = 500;
const MAX_DUE_STEPS_DAY_COUNT = 31;
export const MAX_ADHERENCE_DAY_COUNT = 366;

const stepOrderSchema = z.int().min(1).max(PRODUCT_CATEGORIES.length);

const stepLogSchema = z
  .object({
    date: z.iso.date(),
    period: periodSchema,
    category: productCategorySchema,
    stepOrder: stepOrderSchema.nullable(),
    done: z.boolean(),
    loggedAt: z.iso.datetime(),
  })
  .meta({ id: 'StepLog' });

const newStepLogSchema = stepLogSchema.extend({
  stepOrder: stepOrderSchema.nullish(),
  loggedAt: z.iso
    .datetime({ offset: true })
    .max(40)
    .refine((instant) => Date.parse(instant) >= 0, 'expected an instant from 1970 on'),
});

export const stepLogBatchSchema = z.object({
  items: z.array(newStepLogSchema).max(MAX_BATCH_SIZE),
});

export const stepLogQuerySchema = pageQuerySchema.extend({
  from: z.iso.date().optional(),
  to: z.iso.date().optional(),
});

export const stepLogPageSchema = createPageSchema(stepLogSchema);

export const adherenceQuerySchema = z.object({
  from: z.iso
    .date()
    .optional()
    .describe(`At most the ${MAX_ADHERENCE_DAY_COUNT} days up to "to" are returned.`),
  to: z.iso.date().optional().describe('Inclusive. Defaults to today.'),
});

const adherenceDaySchema = z.object({
  date: z.iso.date(),
  dueStepCount: z.int(),
  doneStepCount: z.int(),
});

export const adherenceSchema = z.object({ days: z.array(adherenceDaySchema) });

export const dueStepsQuerySchema = z
  .object({ from: z.iso.date({ abort: true }), to: z.iso.date({ abort: true }) })
  .refine(({ from, to }) => from <= to && addDaysToDate(to, -MAX_DUE_STEPS_DAY_COUNT) < from, {
    path: ['to'],
    message: `expected a range of 1 to ${MAX_DUE_STEPS_DAY_COUNT} days that starts at from`,
  });

const dueStepsDaySchema = z.object({
  date: z.iso.date(),
  steps: z.array(z.object({ period: periodSchema, category: productCategorySchema })),
});

export const dueStepsSchema = z
  .object({ days: z.array(dueStepsDaySchema).describe('Every date of the range, oldest first.') })
  .meta({ id: 'DueSteps' });

export type StepLog = z.infer<typeof stepLogSchema>;
export type NewStepLog = z.infer<typeof newStepLogSchema>;
export type StepLogBatch = z.infer<typeof stepLogBatchSchema>;
export type StepLogQuery = z.infer<typeof stepLogQuerySchema>;
export type AdherenceDay = z.infer<typeof adherenceDaySchema>;
export type AdherenceQuery = z.infer<typeof adherenceQuerySchema>;
export type Adherence = z.infer<typeof adherenceSchema>;
export type DueStepsQuery = z.infer<typeof dueStepsQuerySchema>;
export type DueSteps = z.infer<typeof dueStepsSchema>;
