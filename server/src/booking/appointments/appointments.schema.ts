import { z } from 'zod';
import { toLocalTime } from '../../common/dates/local-time.js';
import { localTimeSpanSchema } from '../slots/slot-time.js';
import type { AppointmentRow } from './appointments.tables.js';
import { APPOINTMENT_STATUSES } from './transitions.js';

const MAX_PATIENT_NAME_LENGTH = 100;
const MAX_NOTE_LENGTH = 500;

const statusSchema = z.enum(APPOINTMENT_STATUSES).meta({ id: 'AppointmentStatus' });

/** The fields that both parties see. */
export const appointmentSchema = localTimeSpanSchema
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

/** The start and id of the last appointment of a page. */
export const appointmentCursorSchema = z.tuple([z.string(), z.string()]);
export type AppointmentCursor = z.infer<typeof appointmentCursorSchema>;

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
