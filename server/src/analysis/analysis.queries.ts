import { and, asc, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { ConcernKey } from '../common/skin-options.js';
import type { Database } from '../database/database.js';
import { iteratePages } from '../database/iterate-pages.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import type { Reading } from '../skin-model/skin-model.js';
import {
  analyses,
  analysisReadings,
  type AnalysisRow,
  type NewAnalysis,
} from './analysis.tables.js';

/** Orders analyses that share a `createdAt` by insertion. */
const rowId = sql<number>`${analyses}.rowid`;

const NEWEST_FIRST = [desc(analyses.createdAt), desc(rowId)];

const getLatestAnalysisQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(analyses)
    .where(eq(analyses.userId, sql.placeholder('userId')))
    .orderBy(...NEWEST_FIRST)
    .limit(1)
    .prepare(),
);

export function findLatestAnalysis(database: Database, userId: string): AnalysisRow | undefined {
  return getLatestAnalysisQuery(database).get({ userId });
}

const getLatestTraitQuery = definePreparedQuery((orm) =>
  orm
    .select({
      createdAt: analyses.createdAt,
      source: analyses.source,
      skinType: analyses.skinType,
      skinTypeSource: analyses.skinTypeSource,
      tone: analyses.tone,
      toneSource: analyses.toneSource,
      reading: analysisReadings.reading,
    })
    .from(analyses)
    .leftJoin(
      analysisReadings,
      and(eq(analysisReadings.analysisId, analyses.id), eq(analysisReadings.photoIndex, 0)),
    )
    .where(
      and(
        eq(analyses.userId, sql.placeholder('userId')),
        eq(analyses.source, sql.placeholder('source')),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(1)
    .prepare(),
);

/** The skin type and tone of the latest analysis of `source`, with its first reading. */
export function findLatestTraitRow(
  database: Database,
  userId: string,
  source: AnalysisRow['source'],
) {
  return getLatestTraitQuery(database).get({ userId, source });
}

const getAnalysisQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(analyses)
    .where(eq(analyses.id, sql.placeholder('id')))
    .prepare(),
);

/** `id` is `null` where a foreign key's analysis was deleted. */
export function findAnalysis(database: Database, id: string | null): AnalysisRow | undefined {
  return id === null ? undefined : getAnalysisQuery(database).get({ id });
}

const getNearestConcernQuery = definePreparedQuery((orm) => {
  const createdAt = sql.placeholder('createdAt');
  return orm
    .select({ concerns: analyses.concerns })
    .from(analyses)
    .where(
      and(
        eq(analyses.userId, sql.placeholder('userId')),
        eq(analyses.modelVersion, sql.placeholder('modelVersion')),
        sql`${analyses.concerns} ->> ${sql.placeholder('key')} is not null`,
      ),
    )
    .orderBy(
      sql`${analyses.createdAt} > ${createdAt}`,
      sql`abs(julianday(${analyses.createdAt}) - julianday(${createdAt}))`,
    )
    .limit(1)
    .prepare();
});

/** The concern `key` in the nearest analysis of the same model that measured it, earlier first. */
export function findNearestConcern(
  database: Database,
  { userId, modelVersion, createdAt }: AnalysisRow,
  key: ConcernKey,
) {
  const row = getNearestConcernQuery(database).get({ userId, modelVersion, createdAt, key });
  return row?.concerns[key];
}

const getAnalysisPageQuery = definePreparedQuery((orm) =>
  orm
    .select({ ...getTableColumns(analyses), rowId })
    .from(analyses)
    .where(
      and(
        eq(analyses.userId, sql.placeholder('userId')),
        sql`(${analyses.createdAt}, ${rowId}) < (${sql.placeholder('createdAt')}, ${sql.placeholder('rowId')})`,
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(sql.placeholder('rowCount'))
    .prepare(),
);

/** Sorts before every analysis in newest-first order. */
const FIRST_PAGE_SORT_KEY = { createdAt: '9999', rowId: 0 };

/** Up to `rowCount` analyses, newest first, that follow the sort key `after`. */
export function listAnalysisPage(
  database: Database,
  userId: string,
  { rowCount, after }: { rowCount: number; after?: [createdAt: string, rowId: number] },
) {
  const sortKey = after ? { createdAt: after[0], rowId: after[1] } : FIRST_PAGE_SORT_KEY;
  return getAnalysisPageQuery(database).all({ userId, rowCount, ...sortKey });
}

/** Newest first. */
export function* iterateUserAnalyses(database: Database, userId: string): Generator<AnalysisRow> {
  const rows = iteratePages<AnalysisRow & { rowId: number }>((lastRow, rowCount) => {
    const after = lastRow && ([lastRow.createdAt, lastRow.rowId] as [string, number]);
    return listAnalysisPage(database, userId, { rowCount, after });
  });
  for (const { rowId: _rowId, ...row } of rows) yield row;
}

export function insertAnalysis({ orm }: Database, columns: NewAnalysis): AnalysisRow {
  return orm.insert(analyses).values(columns).returning().get();
}

export function updateAnalysis(
  { orm }: Database,
  id: string,
  columns: Partial<NewAnalysis>,
): AnalysisRow {
  return orm.update(analyses).set(columns).where(eq(analyses.id, id)).returning().get();
}

/** The readings of each of `rows` by its id, in the order of capture. */
/** For an account that turns out to be a minor's, whose analyses never score wrinkles. */
export function eraseWrinkleScores({ orm }: Database, userId: string): void {
  const path = '$.wrinkles';
  orm
    .update(analyses)
    .set({
      concerns: sql`json_replace(${analyses.concerns}, ${path}, null)`,
      ranges: sql`json_replace(${analyses.ranges}, ${path}, null)`,
      hiddenScores: sql`json_remove(${analyses.hiddenScores}, ${path})`,
    })
    .where(eq(analyses.userId, userId))
    .run();
}

export function getReadingsById({ orm }: Database, rows: { id: string }[]): Map<string, Reading[]> {
  const readingsById = new Map(rows.map(({ id }) => [id, [] as Reading[]]));
  const readingRows = orm
    .select()
    .from(analysisReadings)
    .where(inArray(analysisReadings.analysisId, [...readingsById.keys()]))
    .orderBy(asc(analysisReadings.photoIndex))
    .all();
  for (const { analysisId, reading } of readingRows) readingsById.get(analysisId)?.push(reading);
  return readingsById;
}

export function iterateUserReadings({ orm }: Database, userId: string) {
  const sortColumns = [analysisReadings.analysisId, analysisReadings.photoIndex];
  return iteratePages<typeof analysisReadings.$inferSelect>((lastRow, rowCount) =>
    orm
      .select(getTableColumns(analysisReadings))
      .from(analyses)
      .crossJoin(analysisReadings)
      .where(
        and(
          eq(analyses.userId, userId),
          eq(analyses.id, analysisReadings.analysisId),
          lastRow && sql`${sortColumns} > ${[lastRow.analysisId, lastRow.photoIndex]}`,
        ),
      )
      .orderBy(...sortColumns)
      .limit(rowCount)
      .all(),
  );
}

export function insertReading({ orm }: Database, row: typeof analysisReadings.$inferInsert): void {
  orm.insert(analysisReadings).values(row).run();
}

/** Without `analysisId`, deletes all of the user's analyses. Returns the number of deleted rows. */
export function deleteAnalyses({ orm }: Database, userId: string, analysisId?: string): number {
  const matchesId = analysisId === undefined ? undefined : eq(analyses.id, analysisId);
  return orm
    .delete(analyses)
    .where(and(eq(analyses.userId, userId), matchesId))
    .run().changes;
}
