import { z } from 'zod';
import { CLIMATES } from '../common/profile-options.js';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';

/** "Name, UF" in a request. */
export const cityNameSchema = z.string().min(1).max(100);

const citySchema = z
  .object({
    name: z.string().meta({ example: 'Recife, PE' }),
    lat: z.number(),
    lng: z.number(),
    climate: z.enum(CLIMATES),
    timeZone: z.string(),
  })
  .meta({ id: 'City' });

export type City = z.infer<typeof citySchema>;

export const cityPageSchema = createPageSchema(citySchema);

export const cityQuerySchema = pageQuerySchema.extend({ query: z.string().max(100).default('') });

export type CityQuery = z.infer<typeof cityQuerySchema>;
