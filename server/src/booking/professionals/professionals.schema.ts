import { z } from 'zod';
import type { ProfessionalRow } from './professionals.tables.js';
import { getPhysicianTitle, PHYSICIAN_TITLES, SPECIALTIES } from './specialties.js';

export const specialtySchema = z.enum(SPECIALTIES).meta({ id: 'Specialty' });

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
