import { and, eq, gt, gte, isNotNull, lt, lte, or, sql } from 'drizzle-orm';
import { users } from '../../accounts/users/users.tables.js';
import type { Database } from '../../database/database.js';
import { holdsSlot, isOpen } from '../appointments/appointments.queries.js';
import type { AppointmentCursor } from '../appointments/appointments.schema.js';
import { appointments } from '../appointments/appointments.tables.js';
import type { InstantRange } from '../slots/slot-time.js';
import { slots } from '../slots/slots.tables.js';

/** A slot that passed without an appointment is not on the agenda. */
function isOnAgenda(professionalId: string, now: string) {
  return and(
    eq(slots.professionalId, professionalId),
    or(isNotNull(appointments.id), gt(slots.startsAt, now)),
  );
}

/** The start of each agenda entry after the instant `after`, earliest first. */
export function listAgendaStarts({ orm }: Database, professionalId: string, after: string) {
  const now = new Date().toISOString();
  return orm
    .select({ startsAt: slots.startsAt })
    .from(slots)
    .leftJoin(appointments, holdsSlot(now))
    .where(and(gt(slots.startsAt, after), isOnAgenda(professionalId, now)))
    .orderBy(slots.startsAt)
    .all();
}

/** Earliest first. */
export function listAgendaEntries(
  { orm }: Database,
  professionalId: string,
  { start, end }: InstantRange,
) {
  const now = new Date().toISOString();
  return orm
    .select({ slot: slots, appointment: appointments, patientPhone: users.phone })
    .from(slots)
    .leftJoin(appointments, holdsSlot(now))
    .leftJoin(users, eq(users.id, appointments.patientId))
    .where(
      and(gte(slots.startsAt, start), lt(slots.startsAt, end), isOnAgenda(professionalId, now)),
    )
    .orderBy(slots.startsAt)
    .all();
}

/** Pending appointments, and confirmed ones that have started, earliest first. */
export function listAppointmentsAwaitingAction(
  { orm }: Database,
  professionalId: string,
  { after, rowCount }: { after?: AppointmentCursor; rowCount: number },
) {
  const now = new Date().toISOString();
  return orm
    .select({ appointment: appointments, patientPhone: users.phone })
    .from(appointments)
    .innerJoin(users, eq(users.id, appointments.patientId))
    .where(
      and(
        eq(appointments.professionalId, professionalId),
        isOpen(now),
        or(eq(appointments.status, 'pending'), lte(appointments.startsAt, now)),
        after && sql`(${appointments.startsAt}, ${appointments.id}) > ${after}`,
      ),
    )
    .orderBy(appointments.startsAt, appointments.id)
    .limit(rowCount)
    .all();
}
