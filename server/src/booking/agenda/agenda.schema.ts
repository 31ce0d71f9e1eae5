import { z } from 'zod';
import { analysisSchema } from '../../analysis/analysis.schema.js';
import { createPageSchema } from '../../http/pagination.js';
import { appointmentSchema } from '../appointments/appointments.schema.js';
import { professionalSchema } from '../professionals/professionals.schema.js';
import { localDateSchema, slotSchema } from '../slots/slots.schema.js';

export const ownProfessionalSchema = z
  .object({
    ...professionalSchema.shape,
    today: z.iso.date().describe("In the professional's time zone."),
    lastSlotDate: z.iso.date().describe('The last date on which a slot can be added.'),
    agendaDates: z.array(z.iso.date()).describe('The local dates that have an agenda entry.'),
  })
  .meta({ id: 'OwnListing' });
export type OwnProfessional = z.infer<typeof ownProfessionalSchema>;

const agendaAppointmentSchema = z
  .object({ ...appointmentSchema.shape, patientPhone: z.string() })
  .meta({ id: 'Visit' });
/** An appointment as its professional sees it. */
export type AgendaAppointment = z.infer<typeof agendaAppointmentSchema>;

export const agendaAppointmentPageSchema = createPageSchema(agendaAppointmentSchema);

export const agendaSchema = z
  .object({
    entries: z.array(z.object({ slot: slotSchema, visit: agendaAppointmentSchema.nullable() })),
  })
  .meta({ id: 'Agenda' });
export type Agenda = z.infer<typeof agendaSchema>;

export const agendaQuerySchema = z.object({ date: localDateSchema });
export type AgendaQuery = z.infer<typeof agendaQuerySchema>;

/** Omits the advice, which depends on profile answers that the patient did not share. */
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
