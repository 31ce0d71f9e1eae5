import { and, eq, getTableColumns, lte, or, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { slots } from '../slots/slots.tables.js';
import { appointments, OCCUPIES_SLOT } from './appointments.tables.js';
import type { AppointmentStatus } from './transitions.js';

type Instant = string | Placeholder;

/**
 * A pending appointment is declined from the instant that its slot starts, and one that awaits a
 * guardian when that request expires or its slot is removed. A job stores that status within a
 * minute, and until then the expressions below derive it, so that no read writes.
 */
function isExpired(now: Instant): SQL {
  const awaitsTooLong = sql`(${appointments.status} = 'awaiting_guardian' and ${appointments.approvalExpiresAt} <= ${now})`;
  return sql`(${missesProfessional(now)} or ${awaitsTooLong})`;
}

/** The part of `isExpired` that the professional caused. */
export function missesProfessional(now: Instant): SQL {
  return sql`((${appointments.status} = 'pending' and ${appointments.startsAt} <= ${now})
    or (${appointments.status} = 'awaiting_guardian' and ${appointments.slotId} is null))`;
}

/** Every column as of `now`. Select these, not the table, unless the query excludes expired rows. */
export function getCurrentColumns(now: Instant) {
  return {
    ...getTableColumns(appointments),
    status: sql<AppointmentStatus>`iif(${isExpired(now)}, 'declined', ${appointments.status})`,
    sharedAnalysisId: sql<
      string | null
    >`iif(${isExpired(now)}, null, ${appointments.sharedAnalysisId})`,
  };
}

/** Awaiting a guardian, pending or confirmed, as of `now`. */
export function isOpen(now: Instant): SQL {
  return sql`(${appointments.status} in ('awaiting_guardian', 'pending', 'confirmed') and not ${isExpired(now)})`;
}

/** Joins a slot to the appointment that holds it at `now`. */
export function holdsSlot(now: Instant): SQL {
  return sql`(${appointments.slotId} = ${slots.id} and ${OCCUPIES_SLOT} and not ${isExpired(now)})`;
}

/** `holdsSlot` for the professional, to whom a slot that awaits a guardian looks free. */
export function holdsSlotVisibly(now: Instant): SQL {
  return sql`(${holdsSlot(now)} and not ${appointments.isWithheld})`;
}

/** Pending appointments, and confirmed ones that have started. */
export function awaitsAction(professionalId: string, now: string): SQL | undefined {
  return and(
    eq(appointments.professionalId, professionalId),
    isOpen(now),
    or(eq(appointments.status, 'pending'), lte(appointments.startsAt, now)),
  );
}
