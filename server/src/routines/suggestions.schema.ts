import { z } from 'zod';
import {
  activeSchema,
  productCategorySchema,
  productSummarySchema,
} from '../catalog/product.schema.js';
import { concernKeySchema } from '../common/skin.schemas.js';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { periodSchema } from './period.schema.js';
import { weekdaysSchema } from './routines.schema.js';
import { ALTERNATIVE_SORTS } from './rules/alternatives.js';
import { GAP_REASONS } from './rules/concern-coverage.js';
import { PLACEMENT_REJECTION_REASONS } from './rules/placements.js';
import { stepReasonSchema } from './step-reason.schema.js';

const DEFAULT_ALTERNATIVE_COUNT = 24;

export const alternativeQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(DEFAULT_ALTERNATIVE_COUNT),
  sort: z.enum(ALTERNATIVE_SORTS).default('relevance'),
  query: z.string().max(200).trim().optional().describe('Search text, as in GET /products.'),
});

const alternativeSchema = z
  .object({
    product: productSummarySchema,
    isOwned: z.boolean(),
    priceDifferenceCents: z.int(),
    monthlyCostCents: z.int(),
    reasons: z.array(stepReasonSchema),
    periods: z.array(periodSchema).describe('The periods that the swap changes.'),
    weekdays: weekdaysSchema,
  })
  .meta({ id: 'ProductAlternative' });

export const alternativePageSchema = createPageSchema(alternativeSchema).extend({
  totalCount: z.int(),
});

const placementSchema = z
  .object({
    periods: z.array(periodSchema),
    replacedProductNames: z.array(z.string()),
    weekdays: weekdaysSchema,
    startDate: z.iso.date().nullable().describe('null when the product starts at once.'),
  })
  .meta({ id: 'Placement' });

export const placementsSchema = z.object({
  placements: z.array(placementSchema).describe('The best one first.'),
  rejectionReason: z
    .enum(PLACEMENT_REJECTION_REASONS)
    .nullable()
    .describe('Set when there is none.'),
});

export const gentlerProductsSchema = z.object({
  products: z
    .array(z.object({ product: productSummarySchema, placement: placementSchema }))
    .describe('At most three, the gentlest first.'),
});

const concernCoverageSchema = z
  .object({
    concern: concernKeySchema,
    isGoal: z.boolean(),
    steps: z.array(z.object({ period: periodSchema, category: productCategorySchema })),
    advisedActives: z.array(activeSchema).describe("What the latest result's advice names."),
    gap: z
      .object({ reason: z.enum(GAP_REASONS), suggestedProduct: productSummarySchema.nullable() })
      .nullable()
      .describe('Why steps is empty, or why none of them has an advised active.'),
  })
  .meta({ id: 'ConcernCoverage' });

export const routineConcernsSchema = z.object({
  concerns: z.array(concernCoverageSchema).describe('The goals and the top concerns, by priority.'),
});

export type AlternativeQuery = z.infer<typeof alternativeQuerySchema>;
export type AlternativePage = z.infer<typeof alternativePageSchema>;
export type Placements = z.infer<typeof placementsSchema>;
export type GentlerProducts = z.infer<typeof gentlerProductsSchema>;
export type RoutineConcerns = z.infer<typeof routineConcernsSchema>;
