import { z } from 'zod';
import { normalizeHealthPlans } from './health-plans.js';
import { PRACTICE_LIMITS } from './practice-details.js';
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
    streetAddress: z.string().nullable(),
    practicePhone: z.string().nullable().describe('E.164.'),
    feeCents: z.int().nullable().describe('Of an appointment without a health plan.'),
    healthPlans: z.array(z.string()),
    focusAreas: z.array(z.string()),
  })
  .meta({ id: 'Professional' });
type Professional = z.infer<typeof professionalSchema>;

export function toProfessional(row: ProfessionalRow): Professional {
  return {
    id: row.id,
    name: row.name,
    specialty: row.specialty,
    physicianTitle: getPhysicianTitle(row.name, row.specialty),
    registration: row.registration,
    rqe: row.rqe,
    city: row.city,
    addressArea: row.addressArea,
    lat: row.lat,
    lng: row.lng,
    timeZone: row.timeZone,
    ratingAvg: row.ratingAvg,
    ratingCount: row.ratingCount,
    streetAddress: row.streetAddress,
    practicePhone: row.practicePhone,
    feeCents: row.feeCents,
    healthPlans: row.healthPlans,
    focusAreas: row.focusAreas,
  };
}

const createLineSchema = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .overwrite((text) => text.replace(/\s+/g, ' '));

const labelSchema = createLineSchema(PRACTICE_LIMITS.labelLength).min(1);

export const practiceChangesSchema = z
  .object({
    streetAddress: createLineSchema(PRACTICE_LIMITS.streetAddressLength).nullable(),
    practicePhone: createLineSchema(40).nullable(),
    feeCents: z.int().min(1).max(PRACTICE_LIMITS.feeCents).nullable(),
    healthPlans: z
      .array(labelSchema)
      .max(PRACTICE_LIMITS.healthPlanCount)
      .overwrite(normalizeHealthPlans),
    biography: z.string().trim().max(PRACTICE_LIMITS.biographyLength).nullable(),
    focusAreas: z
      .array(labelSchema)
      .max(PRACTICE_LIMITS.focusAreaCount)
      .overwrite((labels) => [...new Set(labels)]),
  })
  .partial()
  .describe('An absent field keeps its value. null or empty text clears it.')
  .meta({ id: 'PracticeChanges' });
export type PracticeChanges = z.infer<typeof practiceChangesSchema>;
