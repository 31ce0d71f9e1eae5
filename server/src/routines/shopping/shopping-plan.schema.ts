import { z } from 'zod';
import { offerSchema, priceDropSchema } from '../../catalog/prices/price.schema.js';
import { productSummarySchema } from '../../catalog/product.schema.js';

const shoppingItemSchema = z
  .object({
    product: productSummarySchema,
    startDate: z.iso.date().nullable().describe('null when the product is needed now.'),
    durationDays: z.int().describe('An estimate of how long one package lasts.'),
    monthlyCostCents: z.int(),
    priceDrop: priceDropSchema.nullable(),
  })
  .meta({ id: 'ShoppingItem' });

const basketSchema = z
  .object({ totalCents: z.int(), storeCount: z.int(), offers: z.array(offerSchema) })
  .meta({ id: 'Basket' });

export const shoppingPlanSchema = z
  .object({
    items: z.array(shoppingItemSchema).describe('What the user does not own, in the order to buy.'),
    monthlyCostCents: z.int().describe('For the steps that have started.'),
    finalMonthlyCostCents: z.int().describe('Once every step has started.'),
    cheapestBasket: basketSchema.describe('The items that are needed within 7 days.'),
    fewestStoresBasket: basketSchema,
  })
  .meta({ id: 'ShoppingPlan' });

export type ShoppingPlan = z.infer<typeof shoppingPlanSchema>;
