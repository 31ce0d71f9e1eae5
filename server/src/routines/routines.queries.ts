import { asc, eq, getTableColumns } from 'drizzle-orm';
import { analyses } from '../analysis/analysis.tables.js';
import type { Database } from '../database/database.js';
import { routines, routineSteps } from './routines.tables.js';
import { getPeriodSteps, PERIODS, type PlannedStep } from './rules/routine-plan.js';

export function findRoutineRow({ orm }: Database, userId: string) {
  return orm.select().from(routines).where(eq(routines.userId, userId)).get();
}

export function findAnalysisRow({ orm }: Database, analysisId: string | null | undefined) {
  if (!analysisId) return undefined;
  return orm.select().from(analyses).where(eq(analyses.id, analysisId)).get();
}

/** The morning and then the night, each in the user's order. */
export function listStepRows({ orm }: Database, userId: string) {
  return orm
    .select(getTableColumns(routineSteps))
    .from(routineSteps)
    .innerJoin(routines, eq(routines.id, routineSteps.routineId))
    .where(eq(routines.userId, userId))
    .orderBy(asc(routineSteps.period), asc(routineSteps.order))
    .all();
}

export function replaceStepRows(
  { orm }: Database,
  routineId: string,
  steps: readonly PlannedStep[],
) {
  const rows = PERIODS.flatMap((period) =>
    getPeriodSteps(steps, period).map(({ category, role, product, isManual }, index) => ({
      routineId,
      period,
      category,
      order: index + 1,
      role,
      productId: product?.id ?? null,
      isManual,
    })),
  );
  orm.delete(routineSteps).where(eq(routineSteps.routineId, routineId)).run();
  orm.insert(routineSteps).values(rows).run();
}
