import { and, eq, gt, isNull, lte, or } from 'drizzle-orm';
import type { UserRow } from '../accounts/users/users.tables.js';
import { hashText } from '../common/text/hash-text.js';
import type { Database } from '../database/database.js';
import { type ClinicCodeRow, clinicCodes } from './clinic-codes.tables.js';

/** While the user's phone is unverified, an unused code for it may be another person's. */
function matchUser({ id, phone, phoneVerifiedAt, birthDate }: UserRow) {
  const isUsedByUser = eq(clinicCodes.usedBy, id);
  if (phone === null) return isUsedByUser;
  const hasBirthDate = phoneVerifiedAt === null ? eq(clinicCodes.birthDate, birthDate) : undefined;
  return or(
    isUsedByUser,
    and(isNull(clinicCodes.usedBy), eq(clinicCodes.phone, phone), hasBirthDate),
  );
}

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

export function listUserClinicCodes({ orm }: Database, user: UserRow): ClinicCodeRow[] {
  return orm.select().from(clinicCodes).where(matchUser(user)).all();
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

export function deleteUserClinicCodes({ orm }: Database, user: UserRow): void {
  orm.delete(clinicCodes).where(matchUser(user)).run();
}

export function deleteExpiredClinicCodes({ orm }: Database): void {
  orm.delete(clinicCodes).where(lte(clinicCodes.expiresAt, new Date().toISOString())).run();
}
