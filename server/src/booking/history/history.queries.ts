import { and, asc, desc, eq, not, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { getCurrentColumns, isOpen } from '../appointments/appointments.queries.js';
import type { AppointmentCursor } from '../appointments/appointments.schema.js';
import { appointments } from '../appointments/appointments.tables.js';
import { isProfessionalActive } from '../professionals/professionals.queries.js';
import { professionals } from '../professionals/professionals.tables.js';
import { reviews } from '../reviews/reviews.tables.js';
import type { AppointmentQuery } from './history.schema.js';

const endsAt = sql`strftime('%Y-%m-%dT%H:%M:%fZ', ${appointments.startsAt}, ${appointments.minutes} || ' minutes')`;

interface HistoryPageQuery {
  period: AppointmentQuery['period'];
  after?: AppointmentCursor;
  rowCount: number;
}

function selectHistory({ orm }: Database, now: string) {
  return orm
    .select({ appointment: getCurrentColumns(now), professional: professionals, review: reviews })
    .from(appointments)
    .leftJoin(
      professionals,
      and(eq(professionals.id, appointments.professionalId), isProfessionalActive),
    )
    .leftJoin(reviews, eq(reviews.appointmentId, appointments.id));
}

export function findHistoryEntry(database: Database, patientId: string, id: string) {
  return selectHistory(database, new Date().toISOString())
    .where(and(eq(appointments.id, id), eq(appointments.patientId, patientId)))
    .get();
}

/** Upcoming appointments come earliest first, any others latest first. */
export function listHistoryPage(
  database: Database,
  patientId: string,
  { period, after, rowCount }: HistoryPageQuery,
) {
  const now = new Date().toISOString();
  const isUpcoming = sql`(${isOpen(now)} and ${endsAt} > ${now})`;
  const [order, comparison] = period === 'upcoming' ? [asc, sql`>`] : [desc, sql`<`];
  return selectHistory(database, now)
    .where(
      and(
        eq(appointments.patientId, patientId),
        period && (period === 'upcoming' ? isUpcoming : not(isUpcoming)),
        after && sql`(${appointments.startsAt}, ${appointments.id}) ${comparison} ${after}`,
      ),
    )
    .orderBy(order(appointments.startsAt), order(appointments.id))
    .limit(rowCount)
    .all();
}
