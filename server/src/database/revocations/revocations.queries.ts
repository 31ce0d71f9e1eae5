import { eq, gt, lt, sql } from 'drizzle-orm';
import type { Database } from '../database.js';
import { definePreparedQuery } from '../prepared-query.js';
import { type RevocationRow, revocations } from './revocations.tables.js';

const getLaterRowsQuery = definePreparedQuery((orm) => {
  const sequence = orm
    .select({ sequence: revocations.sequence })
    .from(revocations)
    .where(eq(revocations.id, sql.placeholder('id')));
  return orm
    .select()
    .from(revocations)
    .where(gt(revocations.sequence, sql`coalesce((${sequence}), 0)`))
    .orderBy(revocations.sequence)
    .prepare();
});

/** The rows that follow the one with `id`, or all rows if there is none. */
export function listRevocationsAfter(database: Database, id = ''): RevocationRow[] {
  return getLaterRowsQuery(database).all({ id });
}

export function listRevocationIds({ connection }: Database): Set<string> {
  return new Set(connection.prepare<[], string>('select id from revocations').pluck().all());
}

/** Runs `reapply`, and stores `row` in place of the revocations that it records. */
export function replaceRevocations(
  { orm }: Database,
  row: RevocationRow,
  reapply: () => void,
): void {
  const { lastInsertRowid } = orm
    .insert(revocations)
    .values({ ...row, sequence: undefined })
    .run();
  reapply();
  orm
    .delete(revocations)
    .where(gt(revocations.sequence, Number(lastInsertRowid)))
    .run();
}

export function deleteRevocationsBefore({ orm }: Database, time: string): void {
  orm.delete(revocations).where(lt(revocations.createdAt, time)).run();
}

export function listSubjectIds({ connection }: Database, tableName: string): string[] {
  return connection.prepare<[], string>(`select id from "${tableName}"`).pluck().all();
}

export function hasSubject({ connection }: Database, tableName: string, id: string): boolean {
  return connection.prepare(`select 1 from "${tableName}" where id = ?`).get(id) !== undefined;
}
