import { and, eq, gte, lt, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { type UsageDayRow, usageDays } from './usage.tables.js';

const getUsageQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(usageDays)
    .where(
      and(
        eq(usageDays.userId, sql.placeholder('userId')),
        gte(usageDays.date, sql.placeholder('firstDate')),
      ),
    )
    .orderBy(usageDays.date)
    .prepare(),
);

/** Earliest first. */
export function listUsageDays(database: Database, userId: string, firstDate = ''): UsageDayRow[] {
  return getUsageQuery(database).all({ userId, firstDate });
}

export function upsertUsageDay({ orm }: Database, row: UsageDayRow): void {
  const target = [usageDays.userId, usageDays.date];
  orm.insert(usageDays).values(row).onConflictDoUpdate({ target, set: row }).run();
}

export function deleteUsage({ orm }: Database, userId: string): void {
  orm.delete(usageDays).where(eq(usageDays.userId, userId)).run();
}

export function deleteUsageBefore({ orm }: Database, date: string, rowCount: number): void {
  orm.delete(usageDays).where(lt(usageDays.date, date)).limit(rowCount).run();
}
