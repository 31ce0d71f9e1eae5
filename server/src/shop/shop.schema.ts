import { z } from 'zod';
import {
  productCardSchema,
  productSummarySchema,
  trackedProductSchema,
} from '../catalog/product.schema.js';
import { concernKeySchema } from '../common/skin.schemas.js';

const twinSchema = z
  .object({
    product: productCardSchema,
    routineProduct: productSummarySchema,
    savingCents: z.int().describe('The difference between the two lowest offers.'),
  })
  .describe('A cheaper product with the same main active as one in the routine.')
  .meta({ id: 'Twin' });

export const shopSchema = z
  .object({
    concernRows: z.array(
      z.object({
        concern: concernKeySchema,
        isGoal: z.boolean(),
        items: z.array(productCardSchema),
      }),
    ),
    sunscreens: z.array(productCardSchema),
    twins: z.array(twinSchema).describe('The largest saving first.'),
    routinePriceDrops: z.array(trackedProductSchema),
    productCount: z.int().describe('Of the whole catalogue.'),
  })
  .describe('Every product that is suggested here is eligible for the user.')
  .meta({ id: 'Shop' });

export type Shop = z.infer<typeof shopSchema>;
