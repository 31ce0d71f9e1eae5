import { z } from 'zod';
import { cityNameSchema } from '../../cities/cities.schema.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { PRACTICE_LIMITS } from '../professionals/practice-details.js';
import { professionalSchema, specialtySchema } from '../professionals/professionals.schema.js';
import { slotSchema } from '../slots/slots.schema.js';

const nearbyProfessionalSchema = z
  .object({
    ...professionalSchema.shape,
    isOwnListing: z.boolean(),
    distanceKm: z.number(),
    nextSlots: z.array(slotSchema),
  })
  .meta({ id: 'NearbyProfessional' });
export type NearbyProfessional = z.infer<typeof nearbyProfessionalSchema>;

export const nearbyProfessionalPageSchema = createPageSchema(nearbyProfessionalSchema);

export const professionalDetailSchema = z
  .object({
    ...professionalSchema.shape,
    biography: z.string().nullable(),
    isOwnListing: z.boolean(),
    isOffered: z.boolean().describe('false for a specialty that a minor cannot book.'),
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

const latitudeSchema = createCoordinateSchema(90).optional();
const longitudeSchema = createCoordinateSchema(180).optional();

const hasAllOrNone = (...values: unknown[]) =>
  new Set(values.map((value) => value === undefined)).size === 1;

export const originQuerySchema = z
  .object({ lat: latitudeSchema, lng: longitudeSchema, city: cityNameSchema.optional() })
  .refine(({ lat, lng }) => hasAllOrNone(lat, lng), 'expected both lat and lng, or neither');
export type OriginQuery = z.infer<typeof originQuerySchema>;

export const searchQuerySchema = originQuerySchema
  .safeExtend({
    ...pageQuerySchema.shape,
    specialty: specialtySchema.optional(),
    minRating: z.coerce.number().min(0).max(5).optional(),
    healthPlan: z.string().trim().max(PRACTICE_LIMITS.labelLength).optional(),
    south: latitudeSchema.describe(
      'With north, west and east: an area that holds every result. Its centre orders them.',
    ),
    north: latitudeSchema,
    west: longitudeSchema,
    east: longitudeSchema,
  })
  .refine(
    ({ south, north, west, east }) => hasAllOrNone(south, north, west, east),
    'expected all of south, north, west and east, or none',
  );
export type SearchQuery = z.infer<typeof searchQuerySchema>;

const healthPlanSchema = z
  .object({ name: z.string(), professionalCount: z.int().describe('Within about 50 km.') })
  .meta({ id: 'HealthPlan' });

export const healthPlanListSchema = z.object({ items: z.array(healthPlanSchema) });
export type HealthPlanList = z.infer<typeof healthPlanListSchema>;
