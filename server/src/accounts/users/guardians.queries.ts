import { eq, lte, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { type GuardianRow, guardians, type NewGuardian } from './guardians.tables.js';
import { findLinkStatus, type LinkStatus, type MinorRows } from './link-status.js';
import { type UserRow, users } from './users.tables.js';

const getMinorsQuery = definePreparedQuery((orm) =>
  orm
    .select({ user: users, guardian: guardians })
    .from(guardians)
    .innerJoin(users, eq(users.id, guardians.userId))
    .where(eq(guardians.phone, sql.placeholder('phone')))
    .prepare(),
);

/** The minors to whom `account` is no stranger; with `statuses`, only those in one of them. */
export function listMinors(database: Database, account: UserRow, ...statuses: LinkStatus[]) {
  return getMinorsQuery(database)
    .all({ phone: account.phone })
    .flatMap((minor): (MinorRows & { status: LinkStatus })[] => {
      const status = findLinkStatus(minor, account);
      const isListed = status && (statuses.length === 0 || statuses.includes(status));
      return isListed ? [{ ...minor, status }] : [];
    });
}

/** Unlike `listMinors`, it ignores both accounts' ages. */
export function listLinkedRecords({ orm }: Database, guardianUserId: string): GuardianRow[] {
  return orm.select().from(guardians).where(eq(guardians.guardianUserId, guardianUserId)).all();
}

/** The ids of the users who have a guardian record and were born on or before `birthDate`. */
export function listUserIdsBornBy({ orm }: Database, birthDate: string, rowCount: number) {
  return orm
    .select({ id: users.id })
    .from(guardians)
    .innerJoin(users, eq(users.id, guardians.userId))
    .where(lte(users.birthDate, birthDate))
    .limit(rowCount)
    .all()
    .map(({ id }) => id);
}

/** Nothing of the previous record remains. */
export function replaceGuardian(database: Database, row: NewGuardian): void {
  deleteGuardian(database, row.userId);
  database.orm.insert(guardians).values(row).run();
}

export function updateGuardian(
  { orm }: Database,
  userId: string,
  columns: Partial<GuardianRow>,
): void {
  orm.update(guardians).set(columns).where(eq(guardians.userId, userId)).run();
}

export function deleteGuardian({ orm }: Database, userId: string): void {
  orm.delete(guardians).where(eq(guardians.userId, userId)).run();
}
