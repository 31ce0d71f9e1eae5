import { z } from 'zod';
import { analysisSchema } from '../../analysis/analysis.schema.js';
import { localPeriodSchema, toLocalTime } from '../../common/dates/local-time.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { professionalSchema, toProfessional } from '../professionals/professionals.schema.js';
import type { ProfessionalRow } from '../professionals/professionals.tables.js';
import { reviewSchema, toReview } from '../reviews/reviews.schema.js';
import type { ReviewRow } from '../reviews/reviews.tables.js';
import type { AppointmentRow } from './appointments.tables.js';
import { APPOINTMENT_STATUSES } from './transitions.js';

const MAX_PATIENT_NAME_LENGTH = 100;
const MAX_NOTE_LENGTH = 500;

const statusSchema = z.enum(APPOINTMENT_STATUSES).meta({ id: 'AppointmentStatus' });

/** The fields that both parties see. */
export const appointmentSchema = localPeriodSchema
  .extend({
    id: z.uuid(),
    slotId: z.uuid().nullable(),
    patientId: z.uuid(),
    status: statusSchema,
    patientName: z.string(),
    note: z.string().nullable(),
    shareAnalysis: z.boolean().describe('Whether the professional can read an analysis now.'),
    hasStarted: z.boolean(),
    professionalName: z.string(),
  })
  .meta({ id: 'Appointment' });
export type Appointment = z.infer<typeof appointmentSchema>;

export function toAppointment(row: AppointmentRow): Appointment {
  const { sharedAnalysisId, ...fields } = row;
  return {
    ...fields,
    ...toLocalTime(row.startsAt, row.timeZone),
    shareAnalysis: sharedAnalysisId !== null,
    hasStarted: row.startsAt <= new Date().toISOString(),
  };
}

const patientAppointmentSchema = z
  .object({
    ...appointmentSchema.shape,
    professional: professionalSchema.nullable().describe('null once the listing is gone.'),
    review: reviewSchema.nullable(),
  })
  .meta({ id: 'PatientAppointment' });
export type PatientAppointment = z.infer<typeof patientAppointmentSchema>;

export function toPatientAppointment(row: {
  appointments: AppointmentRow;
  professionals: ProfessionalRow | null;
  reviews: ReviewRow | null;
}): PatientAppointment {
  return {
    ...toAppointment(row.appointments),
    professional: row.professionals && toProfessional(row.professionals),
    review: row.reviews && toReview(row.reviews),
  };
}

export const patientAppointmentPageSchema = createPageSchema(patientAppointmentSchema);

/** The start and id of the last appointment of a page. */
export const appointmentCursorSchema = z.tuple([z.string(), z.string()]);

export const appointmentQuerySchema = pageQuerySchema.extend({
  period: z.enum(['upcoming', 'past']).optional(),
});
export type AppointmentQuery = z.infer<typeof appointmentQuerySchema>;

export const newAppointmentSchema = z
  .object({
    slotId: z.uuid(),
    patientName: z.string().trim().min(1).max(MAX_PATIENT_NAME_LENGTH),
    note: z.string().trim().max(MAX_NOTE_LENGTH).nullish(),
    shareAnalysis: z.boolean().default(false),
  })
  .meta({ id: 'NewAppointment' });
export type NewAppointment = z.infer<typeof newAppointmentSchema>;

export const statusChangeSchema = z.object({ status: statusSchema }).meta({ id: 'StatusChange' });
export type StatusChange = z.infer<typeof statusChangeSchema>;

/** Leaves out the advice, which depends on profile answers that the patient did not share. */
export const sharedAnalysisSchema = z
  .object(analysisSchema.shape)
  .pick({
    createdAt: true,
    skinType: true,
    tone: true,
    texture: true,
    oiliness: true,
    severities: true,
  })
  .meta({ id: 'SharedAnalysis' });
export type SharedAnalysis = z.infer<typeof sharedAnalysisSchema>;
