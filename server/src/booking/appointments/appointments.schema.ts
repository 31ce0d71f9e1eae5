import { z } from 'zod';
import { toLocalTime } from '../../common/dates/local-time.js';
import { localTimeSpanSchema } from '../slots/slot-time.js';
import type { AppointmentRow } from './appointments.tables.js';
import { findApprovalRequest } from './approval-requests.js';
import { getSharing } from './sharing.js';
import { APPOINTMENT_STATUSES } from './transitions.js';

const MAX_PATIENT_NAME_LENGTH = 100;
const MAX_NOTE_LENGTH = 500;

const statusSchema = z.enum(APPOINTMENT_STATUSES).meta({ id: 'AppointmentStatus' });

const approvalRequestSchema = z
  .object({
    kind: z
      .enum(['booking', 'reschedule', 'sharing'])
      .describe('reschedule: once approved, the appointment at previousStart replaces this one.'),
    expiresAt: z.iso.datetime(),
    shareAnalysis: z.boolean(),
    shareContext: z.boolean(),
  })
  .meta({ id: 'ApprovalRequest' });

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
    shareContext: z.boolean().describe('Whether that analysis comes with its context now.'),
    hasStarted: z.boolean(),
    previousStart: localTimeSpanSchema
      .pick({ localDate: true, localTime: true })
      .nullable()
      .describe('Before the latest reschedule.'),
    remindAt: z.iso.datetime().nullable().describe('When the patient will get a reminder SMS.'),
    professionalName: z.string(),
    isWithheld: z.boolean().describe('The professional has not seen it, for want of an approval.'),
    approvalRequest: approvalRequestSchema
      .nullable()
      .describe("What awaits the patient's guardian. Always null for the professional."),
  })
  .meta({ id: 'Appointment' });
export type Appointment = z.infer<typeof appointmentSchema>;

export function toAppointment(row: AppointmentRow): Appointment {
  const { sharedAnalysisId: _sharedAnalysisId, previousStartsAt, ...fields } = row;
  return {
    previousStart: previousStartsAt === null ? null : toLocalTime(previousStartsAt, row.timeZone),
    hasStarted: row.startsAt <= new Date().toISOString(),
    approvalRequest: null,
    ...fields,
    ...toLocalTime(row.startsAt, row.timeZone),
    ...getSharing(row),
  };
}

/** Adds what only the patient's side may see. */
export function toOwnAppointment(row: AppointmentRow): Appointment {
  return Object.assign(toAppointment(row), { approvalRequest: findApprovalRequest(row) ?? null });
}

/** The start and id of the last appointment of a page. */
export const appointmentCursorSchema = z.tuple([z.string(), z.string()]);
export type AppointmentCursor = z.infer<typeof appointmentCursorSchema>;

const patientNameSchema = z.string().trim().min(1).max(MAX_PATIENT_NAME_LENGTH);
const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH).nullish();
const shareContextSchema = z
  .boolean()
  .describe('With shareAnalysis, also shares the age, trend, routine and sensitivities.');

export const newAppointmentSchema = z
  .object({
    slotId: z.uuid(),
    patientName: patientNameSchema,
    note: noteSchema,
    shareAnalysis: z.boolean().default(false),
    shareContext: shareContextSchema.default(false),
  })
  .meta({ id: 'NewAppointment' });
export type NewAppointment = z.infer<typeof newAppointmentSchema>;

export const detailChangesSchema = z
  .object({
    patientName: patientNameSchema,
    note: noteSchema,
    shareAnalysis: z.boolean(),
    shareContext: shareContextSchema,
  })
  .partial()
  .meta({ id: 'AppointmentChanges' });
export type DetailChanges = z.infer<typeof detailChangesSchema>;

export const slotChangeSchema = z.object({ slotId: z.uuid() });
export type SlotChange = z.infer<typeof slotChangeSchema>;

export const statusChangeSchema = z
  .object({
    status: statusSchema,
    startsAt: z.iso
      .datetime()
      .optional()
      .describe('The start that the caller saw. A rescheduled appointment rejects the change.'),
  })
  .meta({ id: 'StatusChange' });
export type StatusChange = z.infer<typeof statusChangeSchema>;

export const decisionSchema = z
  .object({
    isApproved: z.boolean(),
    startsAt: z.iso.datetime().describe('The start that the guardian saw.'),
    shareAnalysis: z.boolean().default(false).describe('Counts only if the minor requested it.'),
    shareContext: z.boolean().default(false).describe('Counts only if the minor requested it.'),
  })
  .meta({ id: 'Decision' });
export type Decision = z.infer<typeof decisionSchema>;
