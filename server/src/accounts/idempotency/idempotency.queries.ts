import { and, desc, eq, inArray, isNotNull, lte } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { sessions } from '../auth/sessions.tables.js';
import { type IdempotencyRecord, idempotencyRecords as records } from './idempotency.tables.js';

export function findRecord({ orm }: Database, id: string): IdempotencyRecord | undefined {
  return orm.select().from(records).where(eq(records.id, id)).get();
}

/** Newest first. */
export function listUserRecords({ orm }: Database, userId: string) {
  return orm
    .select({ id: records.id, state: records.state, expiresAt: records.expiresAt })
    .from(records)
    .innerJoin(sessions, eq(sessions.tokenHash, records.sessionTokenHash))
    .where(eq(sessions.userId, userId))
    .orderBy(desc(records.expiresAt))
    .all();
}

export function upsertRecord({ orm }: Database, row: typeof records.$inferInsert): void {
  orm.insert(records).values(row).onConflictDoUpdate({ target: records.id, set: row }).run();
}

/** Deletes the user's stored responses, which may repeat data that is being deleted. */
export function eraseStoredResponses(database: Database, userId: string): void {
  const ids = listUserRecords(database, userId).map(({ id }) => id);
  if (ids.length === 0) return;
  database.orm
    .update(records)
    .set({ state: 'erased', encryptedResponse: null })
    .where(and(inArray(records.id, ids), isNotNull(records.encryptedResponse)))
    .run();
}

export function deleteRecords({ orm }: Database, ids: string[]): void {
  orm.delete(records).where(inArray(records.id, ids)).run();
}

export function deleteAllRecords({ orm }: Database): void {
  orm.delete(records).run();
}

export function deleteExpiredRecords({ orm }: Database): void {
  orm.delete(records).where(lte(records.expiresAt, new Date().toISOString())).run();
}
