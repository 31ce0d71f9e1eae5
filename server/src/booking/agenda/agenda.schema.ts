import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { appointmentSchema } from '../appointments/appointments.schema.js';
import { professionalSchema } from '../professionals/professionals.schema.js';
import { dateRangeSchema, localDateSchema, slotSchema } from '../slots/slots.schema.js';

export const ownProfessionalSchema = z
  .object({
    ...professionalSchema.shape,
    biography: z.string().nullable(),
    taskCount: z.int().describe('The appointments and reviews that await an action.'),
    today: z.iso.date().describe("In the professional's time zone."),
    lastSlotDate: z.iso.date().describe('The last date on which a slot can be added.'),
    agendaDates: z.array(z.iso.date()).describe('The local dates that have an agenda entry.'),
  })
  .meta({ id: 'OwnListing' });
export type OwnProfessional = z.infer<typeof ownProfessionalSchema>;

export const agendaAppointmentSchema = z
  .object({
    ...appointmentSchema.shape,
    patientPhone: z
      .string()
      .nullable()
      .describe(
        "For a minor, the guardian's. null without one, or once someone else has proved it.",
      ),
    isPhoneVerified: z.boolean().describe('Whether an SMS code has proved patientPhone.'),
    minor: z.object({ age: z.int(), guardianName: z.string().nullable() }).nullable(),
  })
  .meta({ id: 'Visit' });
/** An appointment as its professional sees it. */
export type AgendaAppointment = z.infer<typeof agendaAppointmentSchema>;

export const agendaAppointmentPageSchema = createPageSchema(agendaAppointmentSchema);

export const agendaSchema = z
  .object({
    entries: z.array(z.object({ slot: slotSchema, visit: agendaAppointmentSchema.nullable() })),
    blockedDates: z.array(z.iso.date()),
  })
  .meta({ id: 'Agenda' });
export type Agenda = z.infer<typeof agendaSchema>;

export const agendaQuerySchema = z.object({
  date: localDateSchema,
  dayCount: z.coerce.number().int().min(1).max(7).default(1),
});
export type AgendaQuery = z.infer<typeof agendaQuerySchema>;

export const agendaSummarySchema = z
  .object({
    freeSlotCount: z.int().describe('Future slots without an appointment, blocked or not.'),
    appointmentCount: z.int().describe('Pending or confirmed, and not started.'),
    blockedDayCount: z.int(),
  })
  .meta({ id: 'AgendaSummary' });
export type AgendaSummary = z.infer<typeof agendaSummarySchema>;

export const newBlockSchema = dateRangeSchema
  .safeExtend({ cancelAppointments: z.boolean().default(false) })
  .meta({ id: 'NewBlock' });
export type NewBlock = z.infer<typeof newBlockSchema>;

export const blockResultSchema = z.object({ cancelledCount: z.int(), keptCount: z.int() });
export type BlockResult = z.infer<typeof blockResultSchema>;
