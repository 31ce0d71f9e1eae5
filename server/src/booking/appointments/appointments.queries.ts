import { and, count, eq, gt, gte, inArray, lt, lte, type SQL, sql } from 'drizzle-orm';
import { users } from '../../accounts/users/users.tables.js';
import type { Database } from '../../database/database.js';
import { iteratePages } from '../../database/iterate-pages.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { professionals } from '../professionals/professionals.tables.js';
import { ALL_TIME, type InstantRange } from '../slots/slot-time.js';
import { slots } from '../slots/slots.tables.js';
import {
  awaitsAction,
  getCurrentColumns,
  holdsSlot,
  isOpen,
  missesProfessional,
} from './current-status.queries.js';
import {
  type AppointmentRow,
  appointments,
  type NewAppointmentRow,
} from './appointments.tables.js';
import { APPOINTMENT_STATUSES, isFinalStatus, type Party } from './transitions.js';

function selectCurrentAppointments({ orm }: Database) {
  return orm.select(getCurrentColumns(new Date().toISOString())).from(appointments);
}

export function findAppointment(database: Database, id: string): AppointmentRow | undefined {
  return selectCurrentAppointments(database).where(eq(appointments.id, id)).get();
}

function matchParty(party: Party, partyId: string): SQL {
  return eq(party === 'patient' ? appointments.patientId : appointments.professionalId, partyId);
}

/** The party's appointments, without those withheld from a professional. */
function matchVisible(party: Party, partyId: string): SQL | undefined {
  const isVisible = party === 'professional' ? eq(appointments.isWithheld, false) : undefined;
  return and(matchParty(party, partyId), isVisible);
}

/** Earliest first. `partyId` is a user's id for a patient, and a professional's id otherwise. */
export function iteratePartyAppointments(database: Database, party: Party, partyId: string) {
  const sortColumns = [appointments.startsAt, appointments.id];
  return iteratePages<AppointmentRow>((lastRow, rowCount) =>
    selectCurrentAppointments(database)
      .where(
        and(
          matchVisible(party, partyId),
          lastRow && sql`${sortColumns} > ${[lastRow.startsAt, lastRow.id]}`,
        ),
      )
      .orderBy(...sortColumns)
      .limit(rowCount)
      .all(),
  );
}

/** The accounts of the professionals with whom the patient has an appointment. */
export function listProfessionalAccounts({ orm }: Database, patientId: string) {
  return orm
    .selectDistinct({ userId: users.id })
    .from(appointments)
    .innerJoin(professionals, eq(professionals.id, appointments.professionalId))
    .innerJoin(users, eq(users.phone, professionals.phone))
    .where(matchParty('patient', patientId))
    .all();
}

/** Oldest first. */
export function listAppointmentsCreatedAfter(
  database: Database,
  patientId: string,
  createdAfter: string,
): AppointmentRow[] {
  return selectCurrentAppointments(database)
    .where(and(matchParty('patient', patientId), gt(appointments.createdAt, createdAfter)))
    .orderBy(appointments.createdAt)
    .all();
}

/** The party's open appointments, also those that have started. */
export function listOpenAppointments(
  database: Database,
  party: Party,
  partyId: string,
): AppointmentRow[] {
  return selectCurrentAppointments(database)
    .where(and(matchParty(party, partyId), isOpen(new Date().toISOString())))
    .all();
}

export interface UpcomingFilter {
  range?: InstantRange;
  isWithheld?: boolean;
  rowCount?: number;
}

/** SQLite reads a negative limit as none. */
const NO_ROW_LIMIT = -1;

function matchUpcoming(
  party: Party,
  partyId: string,
  { range = ALL_TIME, isWithheld }: UpcomingFilter,
): SQL | undefined {
  const now = new Date().toISOString();
  return and(
    matchParty(party, partyId),
    isOpen(now),
    gt(appointments.startsAt, now),
    gte(appointments.startsAt, range.start),
    lt(appointments.startsAt, range.end),
    isWithheld === undefined ? undefined : eq(appointments.isWithheld, isWithheld),
  );
}

/** The party's open appointments that start in the future, by default withheld ones too. */
export function listUpcomingAppointments(
  database: Database,
  party: Party,
  partyId: string,
  filter: UpcomingFilter = {},
): AppointmentRow[] {
  return selectCurrentAppointments(database)
    .where(matchUpcoming(party, partyId, filter))
    .limit(filter.rowCount ?? NO_ROW_LIMIT)
    .all();
}

/** The upcoming appointments in `range` that the professional can see. */
export function countUpcomingAppointments(
  { orm }: Database,
  professionalId: string,
  range?: InstantRange,
): number {
  const isUpcoming = matchUpcoming('professional', professionalId, { range, isWithheld: false });
  return orm.select({ count: count() }).from(appointments).where(isUpcoming).get()?.count ?? 0;
}

/** The appointments that the professional let expire, and whose stored status is still open. */
export function listExpiredAppointments(database: Database, rowCount: number): AppointmentRow[] {
  return selectCurrentAppointments(database)
    .where(missesProfessional(new Date().toISOString()))
    .limit(rowCount)
    .all();
}

/** The requests to a guardian whose expiry is not stored yet. */
export function listExpiredRequests(database: Database, rowCount: number): AppointmentRow[] {
  return selectCurrentAppointments(database)
    .where(lte(appointments.approvalExpiresAt, new Date().toISOString()))
    .limit(rowCount)
    .all();
}

export function findExpiredSlotRequest(database: Database, slotId: string) {
  const hasExpired = lte(appointments.approvalExpiresAt, new Date().toISOString());
  return selectCurrentAppointments(database)
    .where(and(eq(appointments.slotId, slotId), eq(appointments.isWithheld, true), hasExpired))
    .get();
}

export function listRequestsOfPatientsBornBy(
  database: Database,
  birthDate: string,
  rowCount: number,
): AppointmentRow[] {
  const isUnexpired = gt(appointments.approvalExpiresAt, new Date().toISOString());
  return selectCurrentAppointments(database)
    .innerJoin(users, eq(users.id, appointments.patientId))
    .where(and(isUnexpired, lte(users.birthDate, birthDate)))
    .limit(rowCount)
    .all();
}

const getRescheduleRequestQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(appointments)
    .where(
      and(
        eq(appointments.replacedAppointmentId, sql.placeholder('id')),
        isOpen(sql.placeholder('now')),
      ),
    )
    .prepare(),
);

/** The open request to the guardian to move the appointment `id`. */
export function findRescheduleRequest(database: Database, id: string): AppointmentRow | undefined {
  return getRescheduleRequestQuery(database).get({ id, now: new Date().toISOString() });
}

export function countAppointmentsAwaitingAction({ orm }: Database, professionalId: string): number {
  const isAwaiting = awaitsAction(professionalId, new Date().toISOString());
  return orm.select({ count: count() }).from(appointments).where(isAwaiting).get()?.count ?? 0;
}

export function listDueReminders(database: Database, rowCount: number): AppointmentRow[] {
  return selectCurrentAppointments(database)
    .where(lte(appointments.remindAt, new Date().toISOString()))
    .orderBy(appointments.remindAt)
    .limit(rowCount)
    .all();
}

/** A slot with its professional, and with the appointment that holds it or `null`. */
export function findSlotWithHolder({ orm }: Database, slotId: string) {
  return orm
    .select({ slot: slots, professional: professionals, holder: appointments })
    .from(slots)
    .innerJoin(professionals, eq(professionals.id, slots.professionalId))
    .leftJoin(appointments, holdsSlot(new Date().toISOString()))
    .where(eq(slots.id, slotId))
    .get();
}

export function insertAppointment({ orm }: Database, columns: NewAppointmentRow): AppointmentRow {
  return orm.insert(appointments).values(columns).returning().get();
}

export function updateAppointment(
  { orm }: Database,
  id: string,
  columns: Partial<AppointmentRow>,
): void {
  orm.update(appointments).set(columns).where(eq(appointments.id, id)).run();
}

export function deleteAppointment({ orm }: Database, id: string): void {
  orm.delete(appointments).where(eq(appointments.id, id)).run();
}

const getStatusUpdate = definePreparedQuery((orm) =>
  orm
    .update(appointments)
    .set({
      status: sql`${sql.placeholder('status')}`,
      remindAt: sql`${sql.placeholder('remindAt')}`,
      sharedAnalysisId: sql`${sql.placeholder('sharedAnalysisId')}`,
    })
    .where(eq(appointments.id, sql.placeholder('id')))
    .prepare(),
);

/** Prepared, because blocking days or retiring a professional cancels hundreds at once. */
export function updateStatus(
  database: Database,
  id: string,
  columns: Pick<AppointmentRow, 'status' | 'remindAt' | 'sharedAnalysisId'>,
): void {
  getStatusUpdate(database).run({ id, ...columns });
}

export function updateTimeZones({ orm }: Database, professionalId: string, timeZone: string): void {
  orm
    .update(appointments)
    .set({ timeZone })
    .where(matchParty('professional', professionalId))
    .run();
}

/** Unlinks `rowCount` ended appointments from the professional if there are more, and returns whether it did. */
export function unlinkAppointmentBatch(
  { orm }: Database,
  professionalId: string,
  rowCount: number,
): boolean {
  const hasEnded = and(
    matchParty('professional', professionalId),
    inArray(appointments.status, APPOINTMENT_STATUSES.filter(isFinalStatus)),
  );
  const statuses = orm.select({ status: appointments.status }).from(appointments).where(hasEnded);
  if (!statuses.limit(1).offset(rowCount).get()) return false;
  orm.update(appointments).set({ professionalId: null }).where(hasEnded).limit(rowCount).run();
  return true;
}

export function clearSharedAnalyses({ orm }: Database, patientId: string): void {
  orm
    .update(appointments)
    .set({ sharedAnalysisId: null, requestedAnalysisId: null })
    .where(matchParty('patient', patientId))
    .run();
}
