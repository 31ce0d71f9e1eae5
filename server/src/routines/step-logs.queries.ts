import { and, between, eq, lte, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { iteratePages } from '../database/iterate-pages.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import { type StepLogRow, stepLogs } from './step-logs.tables.js';

const SORT_COLUMNS = [stepLogs.date, stepLogs.period, stepLogs.category];

/** Inclusive. An omitted date leaves that side unbounded. */
interface DateRange {
  from?: string;
  to?: string;
}

const matchesUserAndRange = and(
  eq(stepLogs.userId, sql.placeholder('userId')),
  between(stepLogs.date, sql.placeholder('from'), sql.placeholder('to')),
);

function getRangeParameters({ from = '0000', to = '9999-12-31' }: DateRange) {
  return { from, to };
}

const getStepLogPageQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(stepLogs)
    .where(
      and(
        matchesUserAndRange,
        sql`${SORT_COLUMNS} > ${['date', 'period', 'category'].map(sql.placeholder)}`,
      ),
    )
    .orderBy(...SORT_COLUMNS)
    .limit(sql.placeholder('rowCount'))
    .prepare(),
);

interface StepLogPageQuery extends DateRange {
  after?: [date: string, period: string, category: string];
  rowCount: number;
}

/** Up to `rowCount` step logs, oldest first, that follow the sort key `after`. */
export function listStepLogPage(
  database: Database,
  userId: string,
  query: StepLogPageQuery,
): StepLogRow[] {
  const [date, period, category] = query.after ?? ['', '', ''];
  const parameters = { userId, date, period, category, rowCount: query.rowCount };
  return getStepLogPageQuery(database).all({ ...parameters, ...getRangeParameters(query) });
}

const getDoneStepsQuery = definePreparedQuery((orm) =>
  orm
    .select({ date: stepLogs.date, period: stepLogs.period, category: stepLogs.category })
    .from(stepLogs)
    .where(and(matchesUserAndRange, eq(stepLogs.done, true)))
    .prepare(),
);

export function listDoneSteps(database: Database, userId: string, range: DateRange) {
  return getDoneStepsQuery(database).all({ userId, ...getRangeParameters(range) });
}

/** Oldest first. */
export function iterateUserStepLogs(database: Database, userId: string) {
  return iteratePages<StepLogRow>((lastRow, rowCount) => {
    if (!lastRow) return listStepLogPage(database, userId, { rowCount });
    const { date, period, category } = lastRow;
    return listStepLogPage(database, userId, {
      from: date,
      after: [date, period, category],
      rowCount,
    });
  });
}

/** Deletes `rowCount` of the user's step logs if there are more, and returns whether it did. */
export function deleteStepLogBatch({ orm }: Database, userId: string, rowCount: number): boolean {
  const matchesUser = eq(stepLogs.userId, userId);
  const dates = orm.select({ date: stepLogs.date }).from(stepLogs).where(matchesUser);
  if (!dates.limit(1).offset(rowCount).get()) return false;
  orm.delete(stepLogs).where(matchesUser).limit(rowCount).run();
  return true;
}

const getStepLogUpsert = definePreparedQuery((orm) =>
  orm
    .insert(stepLogs)
    .values({
      userId: sql.placeholder('userId'),
      date: sql.placeholder('date'),
      period: sql.placeholder('period'),
      category: sql.placeholder('category'),
      stepOrder: sql.placeholder('stepOrder'),
      done: sql.placeholder('done'),
      loggedAt: sql.placeholder('loggedAt'),
    })
    .onConflictDoUpdate({
      target: [stepLogs.userId, ...SORT_COLUMNS],
      set: {
        stepOrder: sql`excluded.step_order`,
        done: sql`excluded.done`,
        loggedAt: sql`excluded.logged_at`,
      },
      setWhere: lte(stepLogs.loggedAt, sql`excluded.logged_at`),
    })
    .prepare(),
);

/** Keeps a stored step log of the same date, period and category if its `loggedAt` is later. */
export function upsertStepLog(database: Database, row: StepLogRow): void {
  getStepLogUpsert(database).run(row);
}
