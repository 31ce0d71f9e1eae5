import type { Database } from '../database/database.js';
import type { ProductSource } from './product-source.js';
import { findRoutineRow, listStepRows } from './routines.queries.js';
import type { RoutineRow } from './routines.tables.js';
import type { PlannedStep, RoutineState } from './rules/routine-plan.js';

/** A routine as it was last written, before any recheck. */
export interface StoredRoutine extends Omit<RoutineState, 'criteria'> {
  row: RoutineRow;
}

/** A step whose custom product was deleted is left out, so the recheck replaces it. */
export function loadStoredRoutine(
  database: Database,
  userId: string,
  { findProduct }: ProductSource,
): StoredRoutine | undefined {
  const row = findRoutineRow(database, userId);
  if (!row) return undefined;
  const steps = listStepRows(database, row.id).flatMap((stepRow): PlannedStep[] => {
    const { period, category, role, isManual, startDate } = stepRow;
    const productId = stepRow.productId ?? stepRow.customProductId;
    const product = productId === null ? null : findProduct(productId);
    return product === undefined ? [] : [{ period, category, role, product, isManual, startDate }];
  });
  const inactiveSteps = row.inactiveSteps.flatMap(({ productId, ...step }) => {
    const product = findProduct(productId);
    return product ? { ...step, product } : [];
  });
  return { row, steps, inactiveSteps, pastProducts: row.pastProducts };
}

/** The columns of `routines` that hold a part of `state`. */
export function toStateColumns({ criteria, inactiveSteps, pastProducts }: RoutineState) {
  return {
    pace: criteria.pace,
    inactiveSteps: inactiveSteps.map(({ product, ...step }) => ({
      ...step,
      productId: product.id,
    })),
    pastProducts: [...pastProducts],
  };
}

export function hasSameSteps(left: readonly PlannedStep[], right: readonly PlannedStep[]): boolean {
  const toText = (steps: readonly PlannedStep[]) =>
    steps
      .map((step) => [
        step.period,
        step.category,
        step.role,
        step.product?.id,
        step.isManual,
        step.startDate,
      ])
      .join(';');
  return left === right || toText(left) === toText(right);
}
