import { and, count, desc, eq, gt, isNull, like, lte, or } from 'drizzle-orm';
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

export function findClinicCode({ orm }: Database, clinicId: string, id: string) {
  return orm
    .select()
    .from(clinicCodes)
    .where(and(eq(clinicCodes.id, id), eq(clinicCodes.clinicId, clinicId)))
    .get();
}

export function listPhoneClinicCodes({ orm }: Database, clinicId: string, phone: string) {
  return orm
    .select()
    .from(clinicCodes)
    .where(and(eq(clinicCodes.phone, phone), eq(clinicCodes.clinicId, clinicId)))
    .all();
}

/** Newest first. `phoneDigits` is any part of the number. */
export function searchClinicCodes(
  { orm }: Database,
  { clinicId, phoneDigits }: { clinicId: string; phoneDigits: string },
  { offset, limit }: { offset: number; limit: number },
) {
  const matches = and(
    eq(clinicCodes.clinicId, clinicId),
    like(clinicCodes.phone, `%${phoneDigits}%`),
  );
  const query = orm.select().from(clinicCodes).where(matches).orderBy(desc(clinicCodes.createdAt));
  return {
    items: query.limit(limit).offset(offset).all(),
    totalCount: orm.select({ count: count() }).from(clinicCodes).where(matches).get()?.count ?? 0,
  };
}

export function updateClinicCode(
  { orm }: Database,
  codeHash: string,
  columns: Partial<ClinicCodeRow>,
): void {
  orm.update(clinicCodes).set(columns).where(eq(clinicCodes.codeHash, codeHash)).run();
}

export function markClinicCodeRevoked({ orm }: Database, codeHash: string): void {
  orm
    .update(clinicCodes)
    .set({ revokedAt: new Date().toISOString(), analysisPayload: null })
    .where(and(eq(clinicCodes.codeHash, codeHash), isNull(clinicCodes.usedBy)))
    .run();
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
