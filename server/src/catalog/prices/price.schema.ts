import { z } from 'zod';

export const offerSchema = z
  .object({
    productId: z.uuid(),
    store: z.string(),
    priceCents: z.int(),
    currency: z.literal('BRL'),
    url: z.string().nullable().describe('null for a minor whose store links are off.'),
    checkedAt: z.iso.datetime(),
    isStale: z.boolean().describe('The price was checked more than 7 days ago.'),
    staleAt: z.iso.datetime().describe('When isStale becomes true, for a cached response.'),
  })
  .meta({ id: 'Offer' });

export type Offer = z.infer<typeof offerSchema>;

export const priceDropSchema = z
  .object({ previousPriceCents: z.int(), droppedOn: z.iso.date() })
  .describe('The lowest price fell by 3% or more within the last 30 days.')
  .meta({ id: 'PriceDrop' });

export type PriceDrop = z.infer<typeof priceDropSchema>;

export const priceHistorySchema = z
  .object({
    points: z
      .array(z.object({ date: z.iso.date(), priceCents: z.int().nullable() }))
      .describe('The lowest offer from each date on, oldest first; null while there was none.'),
    endDate: z.iso.date(),
    lowestPriceCents: z.int(),
  })
  .describe('At most the last 90 days.')
  .meta({ id: 'PriceHistory' });

export type PriceHistory = z.infer<typeof priceHistorySchema>;
