import { and, asc, desc, eq, gt, not, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { getCurrentColumns, isOpen } from '../appointments/current-status.queries.js';
import type { AppointmentCursor } from '../appointments/appointments.schema.js';
import { appointments } from '../appointments/appointments.tables.js';
import { isProfessionalActive } from '../professionals/professionals.queries.js';
import { professionals } from '../professionals/professionals.tables.js';
import { reviews } from '../reviews/reviews.tables.js';
import type { AppointmentQuery } from './history.schema.js';

const now = sql.placeholder('now');
const endsAt = sql`strftime('%Y-%m-%dT%H:%M:%fZ', ${appointments.startsAt}, ${appointments.minutes} || ' minutes')`;
const isUpcoming = sql`(${isOpen(now)} and ${endsAt} > ${now})`;

function selectHistory(orm: Database['orm'], ...conditions: (SQL | undefined)[]) {
  return orm
    .select({ appointment: getCurrentColumns(now), professional: professionals, review: reviews })
    .from(appointments)
    .leftJoin(
      professionals,
      and(eq(professionals.id, appointments.professionalId), isProfessionalActive),
    )
    .leftJoin(reviews, eq(reviews.appointmentId, appointments.id))
    .where(and(eq(appointments.patientId, sql.placeholder('patientId')), ...conditions));
}

const getEntryQuery = definePreparedQuery((orm) =>
  selectHistory(orm, eq(appointments.id, sql.placeholder('id'))).prepare(),
);

export function findHistoryEntry(database: Database, patientId: string, id: string) {
  return getEntryQuery(database).get({ patientId, id, now: new Date().toISOString() });
}

const getRequestsQuery = definePreparedQuery((orm) =>
  selectHistory(orm, gt(appointments.approvalExpiresAt, now))
    .orderBy(appointments.approvalExpiresAt)
    .prepare(),
);

/** The entries with an unexpired request to the guardian, the first to expire first. */
export function listRequestEntries(database: Database, patientId: string) {
  return getRequestsQuery(database).all({ patientId, now: new Date().toISOString() });
}

function definePageQuery(order: typeof asc, condition?: SQL) {
  const after = sql`(${sql.placeholder('afterStartsAt')}, ${sql.placeholder('afterId')})`;
  const comparison = order === asc ? sql`>` : sql`<`;
  const followsCursor = sql`(${appointments.startsAt}, ${appointments.id}) ${comparison} ${after}`;
  return definePreparedQuery((orm) =>
    selectHistory(orm, condition, followsCursor)
      .orderBy(order(appointments.startsAt), order(appointments.id))
      .limit(sql.placeholder('rowCount'))
      .prepare(),
  );
}

const PAGE_QUERIES = {
  upcoming: definePageQuery(asc, isUpcoming),
  past: definePageQuery(desc, not(isUpcoming)),
  all: definePageQuery(desc),
};

interface HistoryPageQuery {
  period: AppointmentQuery['period'];
  after?: AppointmentCursor;
  rowCount: number;
}

/** Upcoming appointments come earliest first, any others latest first. */
export function listHistoryPage(
  database: Database,
  patientId: string,
  { period, after, rowCount }: HistoryPageQuery,
) {
  const [afterStartsAt, afterId] = after ?? [period === 'upcoming' ? '0000' : '9999', ''];
  const parameters = { patientId, afterStartsAt, afterId, rowCount };
  return PAGE_QUERIES[period ?? 'all'](database).all({
    ...parameters,
    now: new Date().toISOString(),
  });
}
