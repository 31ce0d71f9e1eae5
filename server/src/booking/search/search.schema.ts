import { z } from 'zod';
import { cityNameSchema } from '../../cities/cities.schema.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { professionalSchema, specialtySchema } from '../professionals/professionals.schema.js';
import { slotSchema } from '../slots/slots.schema.js';

const nearbyProfessionalSchema = z
  .object({ ...professionalSchema.shape, distanceKm: z.number(), nextSlots: z.array(slotSchema) })
  .meta({ id: 'NearbyProfessional' });
export type NearbyProfessional = z.infer<typeof nearbyProfessionalSchema>;

export const nearbyProfessionalPageSchema = createPageSchema(nearbyProfessionalSchema);

export const professionalDetailSchema = z
  .object({
    ...professionalSchema.shape,
    isOwnListing: z.boolean(),
    ratingDistribution: z.array(z.object({ stars: z.int(), count: z.int() })),
    availableDates: z.array(z.iso.date()).describe('The local dates that have a free slot.'),
  })
  .meta({ id: 'ProfessionalDetail' });
export type ProfessionalDetail = z.infer<typeof professionalDetailSchema>;

/** `z.coerce.number()` alone would read an empty parameter as 0, a valid coordinate. */
const createCoordinateSchema = (limit: number) =>
  z.preprocess(
    (value) => (value === '' ? NaN : value),
    z.coerce.number().min(-limit).max(limit).optional(),
  );

export const searchQuerySchema = pageQuerySchema
  .extend({
    lat: createCoordinateSchema(90).optional(),
    lng: createCoordinateSchema(180).optional(),
    city: cityNameSchema.optional(),
    specialty: specialtySchema.optional(),
    minRating: z.coerce.number().min(0).max(5).optional(),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    message: 'expected both lat and lng, or neither',
  });
export type SearchQuery = z.infer<typeof searchQuerySchema>;
