import { asc, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import { type RoutineRow, routines, routineSteps } from './routines.tables.js';
import { getPeriodSteps, PERIODS, type PlannedStep } from './rules/routine-plan.js';

const getRoutineQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(routines)
    .where(eq(routines.userId, sql.placeholder('userId')))
    .prepare(),
);

export function findRoutineRow(database: Database, userId: string): RoutineRow | undefined {
  return getRoutineQuery(database).get({ userId });
}

export function upsertRoutineRow({ orm }: Database, row: RoutineRow): void {
  orm.insert(routines).values(row).onConflictDoUpdate({ target: routines.id, set: row }).run();
}

export function deleteRoutineRow({ orm }: Database, userId: string): void {
  orm.delete(routines).where(eq(routines.userId, userId)).run();
}

const getStepsQuery = definePreparedQuery((orm) =>
  orm
    .select()
    .from(routineSteps)
    .where(eq(routineSteps.routineId, sql.placeholder('routineId')))
    .orderBy(asc(routineSteps.period), asc(routineSteps.order))
    .prepare(),
);

/** The morning and then the night, each in the user's order. */
export function listStepRows(database: Database, routineId: string) {
  return getStepsQuery(database).all({ routineId });
}

export function replaceStepRows(
  { orm }: Database,
  routineId: string,
  steps: readonly PlannedStep[],
): void {
  const rows = PERIODS.flatMap((period) =>
    getPeriodSteps(steps, period).map(
      ({ category, role, product, isManual, startDate }, index) => ({
        routineId,
        period,
        category,
        order: index + 1,
        role,
        productId: product && !product.isCustom ? product.id : null,
        customProductId: product?.isCustom ? product.id : null,
        isManual,
        startDate,
      }),
    ),
  );
  orm.delete(routineSteps).where(eq(routineSteps.routineId, routineId)).run();
  orm.insert(routineSteps).values(rows).run();
}
