import { desc, eq, or, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { ADULT_AGE, getAge } from './age.js';
import { type Controls, getControls } from './controls.js';
import { guardians } from './guardians.tables.js';
import { type NewUser, type ProfileRow, profiles, type UserRow, users } from './users.tables.js';

const getAccountQuery = definePreparedQuery((orm) =>
  orm
    .select({ user: users, profile: profiles, guardian: guardians })
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .leftJoin(guardians, eq(guardians.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare(),
);

/** An adult has no guardian, even before a job has erased the record. */
export function findAccountRows(database: Database, userId: string) {
  const rows = getAccountQuery(database).get({ userId });
  const hasOutgrownGuardian = rows?.guardian && getAge(rows.user.birthDate) >= ADULT_AGE;
  return hasOutgrownGuardian ? { ...rows, guardian: null } : rows;
}

export function getAccountRows(database: Database, userId: string) {
  const rows = findAccountRows(database, userId);
  if (!rows) throw new Error(`No user has the id ${userId}.`);
  return rows;
}

export function getAgeAndProfile(database: Database, userId: string) {
  const { user, profile } = getAccountRows(database, userId);
  return { age: getAge(user.birthDate), profile };
}

export function getUserControls(database: Database, userId: string): Controls {
  const { user, guardian } = getAccountRows(database, userId);
  return getControls(getAge(user.birthDate), guardian);
}

export function getUser(database: Database, userId: string): UserRow {
  return getAccountRows(database, userId).user;
}

export function findUser(database: Database, userId: string): UserRow | undefined {
  return getAccountQuery(database).get({ userId })?.user;
}

export function findUserByPhone({ orm }: Database, phone: string): UserRow | undefined {
  return orm.select().from(users).where(eq(users.phone, phone)).get();
}

/** The account that has `phone`, then those that lost it. */
export function listUsersBySignInPhone({ orm }: Database, phone: string): UserRow[] {
  return orm
    .select()
    .from(users)
    .where(or(eq(users.phone, phone), eq(users.displacedPhone, phone)))
    .orderBy(desc(users.phone))
    .all();
}

export function insertUser({ orm }: Database, columns: NewUser): UserRow {
  return orm.insert(users).values(columns).returning().get();
}

export function updateUser({ orm }: Database, userId: string, columns: Partial<UserRow>): void {
  orm.update(users).set(columns).where(eq(users.id, userId)).run();
}

export function deleteUser({ orm }: Database, userId: string): void {
  orm.delete(users).where(eq(users.id, userId)).run();
}

export function upsertProfile({ orm }: Database, row: ProfileRow): void {
  orm.insert(profiles).values(row).onConflictDoUpdate({ target: profiles.userId, set: row }).run();
}
