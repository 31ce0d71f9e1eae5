import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { appointmentSchema } from '../appointments/appointments.schema.js';
import { professionalSchema } from '../professionals/professionals.schema.js';
import { localDateSchema, slotSchema } from '../slots/slots.schema.js';

export const ownListingSchema = z
  .object({
    ...professionalSchema.shape,
    today: z.iso.date().describe("In the listing's time zone."),
    lastSlotDate: z.iso.date().describe('The last date on which a slot can be added.'),
    agendaDates: z.array(z.iso.date()).describe('The local dates that have an agenda entry.'),
  })
  .meta({ id: 'OwnListing' });
export type OwnListing = z.infer<typeof ownListingSchema>;

const visitSchema = z
  .object({ ...appointmentSchema.shape, patientPhone: z.string() })
  .meta({ id: 'Visit' });
/** An appointment as its professional sees it. */
export type Visit = z.infer<typeof visitSchema>;

export const visitPageSchema = createPageSchema(visitSchema);

export const agendaSchema = z
  .object({ entries: z.array(z.object({ slot: slotSchema, visit: visitSchema.nullable() })) })
  .meta({ id: 'Agenda' });
export type Agenda = z.infer<typeof agendaSchema>;

export const agendaQuerySchema = z.object({ date: localDateSchema });
export type AgendaQuery = z.infer<typeof agendaQuerySchema>;
