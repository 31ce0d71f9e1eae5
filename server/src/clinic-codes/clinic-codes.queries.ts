import { and, eq, gt, lte } from 'drizzle-orm';
import { hashText } from '../common/text/hash-text.js';
import type { Database } from '../database/database.js';
import { type ClinicCodeRow, clinicCodes } from './clinic-codes.tables.js';

export function findUnexpiredClinicCode(
  { orm }: Database,
  code: string,
): ClinicCodeRow | undefined {
  const now = new Date().toISOString();
  return orm
    .select()
    .from(clinicCodes)
    .where(and(eq(clinicCodes.codeHash, hashText(code)), gt(clinicCodes.expiresAt, now)))
    .get();
}

export function listPhoneClinicCodes({ orm }: Database, phone: string): ClinicCodeRow[] {
  return orm.select().from(clinicCodes).where(eq(clinicCodes.phone, phone)).all();
}

export function insertClinicCode(
  { orm }: Database,
  columns: typeof clinicCodes.$inferInsert,
): void {
  orm.insert(clinicCodes).values(columns).run();
}

export function markClinicCodeUsed({ orm }: Database, codeHash: string, userId: string): void {
  orm
    .update(clinicCodes)
    .set({ usedBy: userId, analysisPayload: null })
    .where(eq(clinicCodes.codeHash, codeHash))
    .run();
}

export function deletePhoneClinicCodes({ orm }: Database, phone: string): void {
  orm.delete(clinicCodes).where(eq(clinicCodes.phone, phone)).run();
}

export function deleteExpiredClinicCodes({ orm }: Database): void {
  orm.delete(clinicCodes).where(lte(clinicCodes.expiresAt, new Date().toISOString())).run();
}
