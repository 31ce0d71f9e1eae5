import { and, eq, gt, isNull, lt, lte, or, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { getVerifiedPhone } from '../users/phone-status.js';
import type { UserRow } from '../users/users.tables.js';
import {
  type VerificationPurpose,
  type VerificationRow,
  verifications,
} from './verifications.tables.js';

const MAX_WRONG_ATTEMPT_COUNT = 5;

/** A verification must match every field that is present. */
export type VerificationKey = { id: string } | { userId: string } | { phone: string };

function matchKey(key: VerificationKey) {
  return and(
    'id' in key ? eq(verifications.id, key.id) : undefined,
    'userId' in key ? eq(verifications.userId, key.userId) : undefined,
    'phone' in key ? eq(verifications.phone, key.phone) : undefined,
  );
}

/** Another account's code for this phone, such as a minor's for a guardian, is not the user's. */
function matchUser(user: UserRow) {
  const phone = getVerifiedPhone(user);
  return or(
    matchKey({ userId: user.id }),
    phone ? and(matchKey({ phone }), isNull(verifications.userId)) : undefined,
  );
}

/** Finds a verification that has neither expired nor reached the limit of wrong attempts. */
export function findOpenVerification(
  { orm }: Database,
  purpose: VerificationPurpose,
  key: VerificationKey,
): VerificationRow | undefined {
  return orm
    .select()
    .from(verifications)
    .where(
      and(
        matchKey(key),
        eq(verifications.purpose, purpose),
        gt(verifications.expiresAt, new Date().toISOString()),
        lt(verifications.wrongAttemptCount, MAX_WRONG_ATTEMPT_COUNT),
      ),
    )
    .get();
}

export function listUserVerifications({ orm }: Database, user: UserRow) {
  const { purpose, expiresAt } = verifications;
  return orm.select({ purpose, expiresAt }).from(verifications).where(matchUser(user)).all();
}

export function insertVerification(
  { orm }: Database,
  columns: typeof verifications.$inferInsert,
): void {
  orm.insert(verifications).values(columns).run();
}

export function incrementWrongAttemptCount({ orm }: Database, id: string): void {
  const wrongAttemptCount = sql`${verifications.wrongAttemptCount} + 1`;
  orm.update(verifications).set({ wrongAttemptCount }).where(matchKey({ id })).run();
}

export function deleteVerifications(
  { orm }: Database,
  purpose: VerificationPurpose,
  key: VerificationKey,
): void {
  orm
    .delete(verifications)
    .where(and(matchKey(key), eq(verifications.purpose, purpose)))
    .run();
}

export function deleteUserVerifications({ orm }: Database, user: UserRow): void {
  orm.delete(verifications).where(matchUser(user)).run();
}

export function deleteExpiredVerifications({ orm }: Database): void {
  orm.delete(verifications).where(lte(verifications.expiresAt, new Date().toISOString())).run();
}
