import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../http/pagination.js';
import { CLIMATES } from '../users/profile-options.js';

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
