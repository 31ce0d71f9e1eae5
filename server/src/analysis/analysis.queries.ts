import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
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
