import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { appointmentSchema, toOwnAppointment } from '../appointments/appointments.schema.js';
import type { AppointmentRow } from '../appointments/appointments.tables.js';
import { professionalSchema, toProfessional } from '../professionals/professionals.schema.js';
import type { ProfessionalRow } from '../professionals/professionals.tables.js';
import { reviewSchema, toReview } from '../reviews/reviews.schema.js';
import type { ReviewRow } from '../reviews/reviews.tables.js';

const patientAppointmentSchema = z
  .object({
    ...appointmentSchema.shape,
    professional: professionalSchema
      .nullable()
      .describe('null once the professional is retired or deleted.'),
    review: reviewSchema.nullable(),
  })
  .meta({ id: 'PatientAppointment' });
export type PatientAppointment = z.infer<typeof patientAppointmentSchema>;

export function toPatientAppointment(row: {
  appointment: AppointmentRow;
  professional: ProfessionalRow | null;
  review: ReviewRow | null;
}): PatientAppointment {
  return {
    professional: row.professional && toProfessional(row.professional),
    review: row.review && toReview(row.review, row.appointment.timeZone),
    ...toOwnAppointment(row.appointment),
  };
}

export const patientAppointmentPageSchema = createPageSchema(patientAppointmentSchema);

export const appointmentQuerySchema = pageQuerySchema.extend({
  period: z.enum(['upcoming', 'past']).optional(),
});
export type AppointmentQuery = z.infer<typeof appointmentQuerySchema>;

const calendarEventSchema = z.object({
  title: z.string(),
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime(),
  location: z.string(),
  notes: z.string(),
});
export type CalendarEvent = z.infer<typeof calendarEventSchema>;

export const calendarFileSchema = z
  .object({
    fileName: z.string(),
    content: z.string().describe('iCalendar (RFC 5545).'),
    event: calendarEventSchema.describe("The file's event, for a phone's own event editor."),
  })
  .meta({ id: 'CalendarFile' });
export type CalendarFile = z.infer<typeof calendarFileSchema>;
