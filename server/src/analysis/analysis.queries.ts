import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { getAge } from '../users/age.js';
import { profiles, users } from '../users/users.tables.js';
import type { AdviceRecipient } from './advice.js';
import { analyses, type AnalysisRow } from './analysis.tables.js';

/** Orders analyses that share a `createdAt` by insertion. */
const rowId = sql<number>`${analyses}.rowid`;

export const NEWEST_FIRST = [desc(analyses.createdAt), desc(rowId)];

export function findLatestAnalysis({ orm }: Database, userId: string): AnalysisRow | undefined {
  return orm
    .select()
    .from(analyses)
    .where(eq(analyses.userId, userId))
    .orderBy(...NEWEST_FIRST)
    .limit(1)
    .get();
}

/** Up to `rowCount` analyses, newest first, that follow the sort key `after`. */
export function findAnalyses(
  { orm }: Database,
  userId: string,
  { rowCount, after }: { rowCount: number; after?: [createdAt: string, rowId: number] },
) {
  const followsCursor =
    after && sql`(${analyses.createdAt}, ${rowId}) < (${after[0]}, ${after[1]})`;
  return orm
    .select({ ...getTableColumns(analyses), rowId })
    .from(analyses)
    .where(and(eq(analyses.userId, userId), followsCursor))
    .orderBy(...NEWEST_FIRST)
    .limit(rowCount)
    .all();
}

export function getAdviceRecipient({ orm }: Database, userId: string): AdviceRecipient {
  const row = orm
    .select({ birthDate: users.birthDate, profile: profiles })
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(eq(users.id, userId))
    .get();
  if (!row) throw new Error(`No user has the id ${userId}.`);
  return { age: getAge(row.birthDate), profile: row.profile };
}
