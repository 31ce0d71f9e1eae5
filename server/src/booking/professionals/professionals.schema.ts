import { z } from 'zod';
import { cityNameSchema } from '../../cities/cities.schema.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { slotSchema } from '../slots/slots.schema.js';
import type { ProfessionalRow } from './professionals.tables.js';
import { getPhysicianTitle, PHYSICIAN_TITLES, SPECIALTIES } from './specialties.js';

const specialtySchema = z.enum(SPECIALTIES).meta({ id: 'Specialty' });

export const professionalSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    specialty: specialtySchema,
    physicianTitle: z.enum(PHYSICIAN_TITLES).nullable(),
    registration: z.string(),
    rqe: z.string().nullable(),
    city: z.string(),
    addressArea: z.string(),
    lat: z.number(),
    lng: z.number(),
    timeZone: z.string(),
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),
  })
  .meta({ id: 'Professional' });
type Professional = z.infer<typeof professionalSchema>;

export function toProfessional(row: ProfessionalRow): Professional {
  const { phone: _phone, retiredAt: _retiredAt, ...publicFields } = row;
  return { ...publicFields, physicianTitle: getPhysicianTitle(row.name, row.specialty) };
}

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
