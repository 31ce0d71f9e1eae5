import { and, count, eq, gt, inArray, isNotNull, isNull, not, or, sql } from 'drizzle-orm';
import { guardians } from '../../accounts/users/guardians.tables.js';
import { users } from '../../accounts/users/users.tables.js';
import type { Database } from '../../database/database.js';
import { awaitsAction, holdsSlotVisibly } from '../appointments/current-status.queries.js';
import type { AppointmentCursor } from '../appointments/appointments.schema.js';
import { appointments } from '../appointments/appointments.tables.js';
import type { InstantRange } from '../slots/slot-time.js';
import { startsWithin } from '../slots/slots.queries.js';
import { slots } from '../slots/slots.tables.js';

const CONTACT_COLUMNS = {
  patient: {
    birthDate: users.birthDate,
    phone: users.phone,
    phoneVerifiedAt: users.phoneVerifiedAt,
  },
  guardian: {
    name: guardians.name,
    phone: guardians.phone,
    phoneVerifiedAt: guardians.phoneVerifiedAt,
  },
};

/** A slot without an appointment leaves the agenda when it starts, and while it is blocked. */
function isOnAgenda(professionalId: string, range: InstantRange, now: string) {
  return and(
    eq(slots.professionalId, professionalId),
    startsWithin(range),
    or(isNotNull(appointments.id), and(gt(slots.startsAt, now), not(slots.isBlocked))),
  );
}

/** Earliest first. */
export function listAgendaStarts({ orm }: Database, professionalId: string, range: InstantRange) {
  const now = new Date().toISOString();
  return orm
    .select({ startsAt: slots.startsAt })
    .from(slots)
    .leftJoin(appointments, holdsSlotVisibly(now))
    .where(isOnAgenda(professionalId, range, now))
    .orderBy(slots.startsAt)
    .all();
}

/** Earliest first. */
export function listAgendaEntries({ orm }: Database, professionalId: string, range: InstantRange) {
  const now = new Date().toISOString();
  return orm
    .select({ slot: slots, appointment: appointments, ...CONTACT_COLUMNS })
    .from(slots)
    .leftJoin(appointments, holdsSlotVisibly(now))
    .leftJoin(users, eq(users.id, appointments.patientId))
    .leftJoin(guardians, eq(guardians.userId, users.id))
    .where(isOnAgenda(professionalId, range, now))
    .orderBy(slots.startsAt)
    .all();
}

/** The slots that a new one must not overlap: those that are held or have not started. */
export function listOccupiedTimeSpans(
  { orm }: Database,
  professionalId: string,
  range: InstantRange,
) {
  const now = new Date().toISOString();
  return orm
    .select({ startsAt: slots.startsAt, minutes: slots.minutes })
    .from(slots)
    .leftJoin(appointments, holdsSlotVisibly(now))
    .where(
      and(
        eq(slots.professionalId, professionalId),
        startsWithin(range),
        or(isNotNull(appointments.id), gt(slots.startsAt, now)),
      ),
    )
    .all();
}

/** A subquery for the professional's slots in `selection` that no appointment holds. */
export function selectUnheldSlotIds(
  { orm }: Database,
  professionalId: string,
  selection: InstantRange | string[],
) {
  return orm
    .select({ id: slots.id })
    .from(slots)
    .leftJoin(appointments, holdsSlotVisibly(new Date().toISOString()))
    .where(
      and(
        eq(slots.professionalId, professionalId),
        Array.isArray(selection) ? inArray(slots.id, selection) : startsWithin(selection),
        isNull(appointments.id),
      ),
    );
}

export function countUnheldSlots(database: Database, professionalId: string, range: InstantRange) {
  const unheldSlots = selectUnheldSlotIds(database, professionalId, range).as('unheld_slots');
  return database.orm.select({ count: count() }).from(unheldSlots).get()?.count ?? 0;
}

function selectAppointmentsWithContacts({ orm }: Database) {
  return orm
    .select({ appointment: appointments, ...CONTACT_COLUMNS })
    .from(appointments)
    .innerJoin(users, eq(users.id, appointments.patientId))
    .leftJoin(guardians, eq(guardians.userId, users.id));
}

/** A declined or cancelled appointment is not found, so its patient's details leave the agenda. */
export function findAgendaAppointment(database: Database, professionalId: string, id: string) {
  const now = new Date().toISOString();
  return selectAppointmentsWithContacts(database)
    .innerJoin(slots, holdsSlotVisibly(now))
    .where(and(eq(appointments.id, id), eq(appointments.professionalId, professionalId)))
    .get();
}

/** Earliest first. */
export function listAppointmentsAwaitingAction(
  database: Database,
  professionalId: string,
  { after, rowCount }: { after?: AppointmentCursor; rowCount: number },
) {
  const now = new Date().toISOString();
  return selectAppointmentsWithContacts(database)
    .where(
      and(
        awaitsAction(professionalId, now),
        after && sql`(${appointments.startsAt}, ${appointments.id}) > ${after}`,
      ),
    )
    .orderBy(appointments.startsAt, appointments.id)
    .limit(rowCount)
    .all();
}
