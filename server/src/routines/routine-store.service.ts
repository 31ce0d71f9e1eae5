import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { CatalogService } from '../catalog/catalog.service.js';
import { getSkinContext } from '../catalog/skin-context.js';
import { Database } from '../database/database.js';
import type { RoutineUpdate } from './routine-update.schema.js';
import {
  findAnalysisRow,
  findRoutineRow,
  listStepRows,
  replaceStepRows,
} from './routines.queries.js';
import { type RoutineRow, routines, type StoredUpdate } from './routines.tables.js';
import type { RoutineState } from './rules/alternatives.js';
import { evolveRoutine } from './rules/evolve-routine.js';
import { getWeekdays } from './rules/product-traits.js';
import type { PlannedStep } from './rules/routine-plan.js';
import { getStepChanges } from './rules/step-changes.js';
import { updateSchedules } from './step-schedules.queries.js';

const MAX_UPDATE_COUNT = 5;

/** A routine that was just checked against the latest analysis, the profile and the catalogue. */
export interface CurrentRoutine extends RoutineState {
  row: RoutineRow;
  basedOnAnalysisId: string;
}

/** Reads and writes routines. Every read goes through `refreshRoutine`. */
@Injectable()
export class RoutineStore {
  constructor(
    private readonly database: Database,
    private readonly catalog: CatalogService,
  ) {}

  /**
   * Creates or evolves the user's routine, and writes only if something changed. `cause` is what
   * the user is told if products change. Returns `undefined` for a user without an analysis.
   */
  refreshRoutine(
    userId: string,
    cause: RoutineUpdate['cause'],
    now = new Date(),
  ): CurrentRoutine | undefined {
    const context = getSkinContext(this.database, userId);
    const latestAnalysis = context.analysis;
    if (!latestAnalysis) return undefined;

    const storedRow = findRoutineRow(this.database, userId);
    const previousSteps = this.loadSteps(userId);
    const previousAnalysis = findAnalysisRow(this.database, storedRow?.basedOnAnalysisId);
    const previousBaseline = findAnalysisRow(this.database, storedRow?.baselineAnalysisId);
    const { skinChanges, baselineAnalysis, ...state } = evolveRoutine({
      cause,
      context,
      latestAnalysis,
      previousAnalysis,
      baselineAnalysis: previousBaseline,
      previousSteps,
      products: this.catalog.getSnapshot().products,
    });

    const basedOnAnalysisId = latestAnalysis.id;
    const isUnchanged =
      storedRow?.basedOnAnalysisId === basedOnAnalysisId &&
      storedRow.baselineAnalysisId === baselineAnalysis.id &&
      isDeepStrictEqual(state.steps, previousSteps);
    if (isUnchanged) {
      // A new formula, profile or age can alter a step's nights without replacing its product.
      this.saveSchedules(userId, state, now);
      return { row: storedRow, basedOnAnalysisId, ...state };
    }

    const version = (storedRow?.version ?? 1) + (skinChanges.length > 0 ? 1 : 0);
    const update: StoredUpdate = {
      createdAt: now.toISOString(),
      version,
      cause,
      isSeen: false,
      skinChanges,
      stepChanges: storedRow ? getStepChanges(previousSteps, state) : [],
      analysisIds: [latestAnalysis, previousAnalysis, previousBaseline].flatMap(
        (row) => row?.id ?? [],
      ),
    };
    const newUpdates = skinChanges.length + update.stepChanges.length > 0 ? [update] : [];
    const columns = {
      userId,
      basedOnAnalysisId,
      baselineAnalysisId: baselineAnalysis.id,
      version,
      updates: [...newUpdates, ...(storedRow?.updates ?? [])].slice(0, MAX_UPDATE_COUNT),
    };
    return { row: this.saveRoutine(columns, state, now), basedOnAnalysisId, ...state };
  }

  /** Stores the user's own change to the products or to their order. */
  saveSteps(routine: CurrentRoutine, steps: readonly PlannedStep[]): CurrentRoutine {
    const state = { criteria: routine.criteria, steps };
    return { ...routine, ...state, row: this.saveRoutine(routine.row, state, new Date()) };
  }

  saveUpdates(userId: string, updates: StoredUpdate[]): void {
    this.database.orm.update(routines).set({ updates }).where(eq(routines.userId, userId)).run();
  }

  /** Step logs and past schedules stay. */
  deleteRoutine(userId: string): void {
    this.database.runTransaction(() => {
      this.database.orm.delete(routines).where(eq(routines.userId, userId)).run();
      updateSchedules(this.database, userId, [], new Date());
    });
  }

  private loadSteps(userId: string): PlannedStep[] {
    return listStepRows(this.database, userId).map(
      ({ period, category, role, productId, isManual }) => {
        const product = (productId && this.catalog.findProduct(productId)) || null;
        return { period, category, role, product, isManual };
      },
    );
  }

  private saveRoutine(
    columns: Omit<RoutineRow, 'id' | 'updatedAt'>,
    state: RoutineState,
    now: Date,
  ): RoutineRow {
    const values = { ...columns, updatedAt: now.toISOString() };
    return this.database.runTransaction(() => {
      const row = this.database.orm
        .insert(routines)
        .values(values)
        .onConflictDoUpdate({ target: routines.userId, set: values })
        .returning()
        .get();
      replaceStepRows(this.database, row.id, state.steps);
      this.saveSchedules(row.userId, state, now);
      return row;
    });
  }

  private saveSchedules(userId: string, { criteria, steps }: RoutineState, now: Date): void {
    const scheduledSteps = steps.map(({ period, category, product }) => ({
      period,
      category,
      weekdays: getWeekdays(product, criteria),
    }));
    updateSchedules(this.database, userId, scheduledSteps, now);
  }
}
