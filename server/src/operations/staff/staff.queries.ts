import { and, eq, getTableColumns, gt, lte, ne } from 'drizzle-orm';
import { clinics } from '../../clinic-codes/clinics.tables.js';
import type { Database } from '../../database/database.js';
import { staff, type StaffRow, staffSessions } from './staff.tables.js';

export interface StaffMember extends StaffRow {
  clinicName: string | null;
}

function selectStaff({ orm }: Database) {
  return orm
    .select({ ...getTableColumns(staff), clinicName: clinics.name })
    .from(staff)
    .leftJoin(clinics, eq(clinics.id, staff.clinicId));
}

export function findStaff(database: Database, id: string): StaffMember | undefined {
  return selectStaff(database).where(eq(staff.id, id)).get();
}

export function findStaffByEmail(database: Database, email: string): StaffMember | undefined {
  return selectStaff(database).where(eq(staff.email, email.trim().toLowerCase())).get();
}

/** Operators first, then by clinic. */
export function listStaff(database: Database): StaffMember[] {
  return selectStaff(database).orderBy(clinics.name, staff.name).all();
}

export function insertStaff({ orm }: Database, columns: typeof staff.$inferInsert): StaffRow {
  return orm.insert(staff).values(columns).returning().get();
}

export function updateStaff({ orm }: Database, id: string, columns: Partial<StaffRow>): void {
  orm.update(staff).set(columns).where(eq(staff.id, id)).run();
}

export function findSessionStaff(database: Database, tokenHash: string): StaffMember | undefined {
  const isCurrent = gt(staffSessions.expiresAt, new Date().toISOString());
  return selectStaff(database)
    .innerJoin(staffSessions, eq(staffSessions.staffId, staff.id))
    .where(and(eq(staffSessions.tokenHash, tokenHash), isCurrent))
    .get();
}

export function insertStaffSession({ orm }: Database, row: typeof staffSessions.$inferInsert) {
  orm.insert(staffSessions).values(row).run();
}

export function deleteStaffSession({ orm }: Database, tokenHash: string): void {
  orm.delete(staffSessions).where(eq(staffSessions.tokenHash, tokenHash)).run();
}

export function deleteStaffSessions({ orm }: Database, staffId: string, keptTokenHash = ''): void {
  orm
    .delete(staffSessions)
    .where(and(eq(staffSessions.staffId, staffId), ne(staffSessions.tokenHash, keptTokenHash)))
    .run();
}

export function deleteExpiredStaffSessions({ orm }: Database): void {
  orm.delete(staffSessions).where(lte(staffSessions.expiresAt, new Date().toISOString())).run();
}
