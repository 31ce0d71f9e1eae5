import { and, eq, getTableColumns, gt, lte, ne, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { users } from '../users/users.tables.js';
import { deletedAccountTokens, sessions } from './sessions.tables.js';

const getSessionUserQuery = definePreparedQuery((orm) =>
  orm
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare(),
);

/** The user of a session that has not expired. */
export function findSessionUser(database: Database, tokenHash: string) {
  return getSessionUserQuery(database).get({ tokenHash, now: new Date().toISOString() });
}

export function listUserSessions({ orm }: Database, userId: string) {
  const { createdAt, expiresAt } = sessions;
  return orm
    .select({ createdAt, expiresAt })
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .all();
}

export function insertSession({ orm }: Database, columns: typeof sessions.$inferInsert): void {
  orm.insert(sessions).values(columns).run();
}

export function deleteSession({ orm }: Database, tokenHash: string): void {
  orm.delete(sessions).where(eq(sessions.tokenHash, tokenHash)).run();
}

export function deleteUserSessions({ orm }: Database, userId: string, keptTokenHash = ''): void {
  orm
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, keptTokenHash)))
    .run();
}

export function deleteExpiredSessions({ orm }: Database): void {
  const now = new Date().toISOString();
  orm.delete(sessions).where(lte(sessions.expiresAt, now)).run();
  orm.delete(deletedAccountTokens).where(lte(deletedAccountTokens.expiresAt, now)).run();
}

export function insertDeletedAccountTokens({ orm }: Database, userId: string): void {
  const { tokenHash, expiresAt } = sessions;
  orm
    .insert(deletedAccountTokens)
    .select(orm.select({ tokenHash, expiresAt }).from(sessions).where(eq(sessions.userId, userId)))
    .run();
}

export function isDeletedAccountToken({ orm }: Database, tokenHash: string): boolean {
  const match = eq(deletedAccountTokens.tokenHash, tokenHash);
  return orm.select().from(deletedAccountTokens).where(match).get() !== undefined;
}
