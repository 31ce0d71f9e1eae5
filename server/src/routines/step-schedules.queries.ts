import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import { type StepScheduleRow, stepSchedules } from './step-schedules.tables.js';

const getSchedulesQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(stepSchedules)
    .where(eq(stepSchedules.userId, sql.placeholder('userId')))
    .prepare(),
);

export function listSchedules(database: Database, userId: string): StepScheduleRow[] {
  return getSchedulesQuery(database).all({ userId });
}

const getOpenSchedulesQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(stepSchedules)
    .where(and(eq(stepSchedules.userId, sql.placeholder('userId')), isNull(stepSchedules.endDate)))
    .prepare(),
);

export function listOpenSchedules(database: Database, userId: string): StepScheduleRow[] {
  return getOpenSchedulesQuery(database).all({ userId });
}

export function upsertSchedule({ orm }: Database, row: StepScheduleRow): void {
  orm
    .insert(stepSchedules)
    .values(row)
    .onConflictDoUpdate({ target: stepSchedules.id, set: row })
    .run();
}
