import { and, desc, eq, gt, inArray, lte } from 'drizzle-orm';
import { hashText } from '../../common/text/hash-text.js';
import type { Database } from '../../database/database.js';
import { type AttemptKind, attempts } from './attempts.tables.js';

function matchSubject(subject: string) {
  return eq(attempts.subjectHash, hashText(subject));
}

/** Among the attempts that have not expired. A `position` of 1 is the newest. */
export function findNthNewestAttempt(
  { orm }: Database,
  kind: AttemptKind,
  subject: string,
  position: number,
) {
  const now = new Date().toISOString();
  return orm
    .select()
    .from(attempts)
    .where(and(matchSubject(subject), eq(attempts.kind, kind), gt(attempts.expiresAt, now)))
    .orderBy(desc(attempts.expiresAt))
    .limit(1)
    .offset(position - 1)
    .get();
}

export function listSubjectAttempts({ orm }: Database, subject: string) {
  const { kind, expiresAt } = attempts;
  return orm.select({ kind, expiresAt }).from(attempts).where(matchSubject(subject)).all();
}

/** Returns the id of the new row. */
export function insertAttempt(
  { orm }: Database,
  kind: AttemptKind,
  subject: string,
  expiresAt: string,
): string {
  const columns = { kind, subjectHash: hashText(subject), expiresAt };
  return orm.insert(attempts).values(columns).returning().get().id;
}

export function deleteAttempts({ orm }: Database, ids: string[]): void {
  orm.delete(attempts).where(inArray(attempts.id, ids)).run();
}

export function deleteSubjectAttempts({ orm }: Database, subject: string, kind: AttemptKind): void {
  orm
    .delete(attempts)
    .where(and(matchSubject(subject), eq(attempts.kind, kind)))
    .run();
}

export function deleteExpiredAttempts({ orm }: Database): void {
  orm.delete(attempts).where(lte(attempts.expiresAt, new Date().toISOString())).run();
}
