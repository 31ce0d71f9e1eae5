import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { getUser } from '../accounts/users/users.queries.js';
import { findAnalysis } from '../analysis/analysis.queries.js';
import { CatalogService } from '../catalog/catalog.service.js';
import { getSkinContext } from '../catalog/skin-context.js';
import { Database } from '../database/database.js';
import type { RoutineUpdate } from './routine-update.schema.js';
import {
  deleteRoutineRow,
  findRoutineRow,
  listStepRows,
  replaceStepRows,
  upsertRoutineRow,
} from './routines.queries.js';
import type { RoutineRow, StoredUpdate } from './routines.tables.js';
import type { RoutineState } from './rules/alternatives.js';
import { evolveRoutine } from './rules/evolve-routine.js';
import { getWeekdays } from './rules/product-traits.js';
import type { PlannedStep } from './rules/routine-plan.js';
import { getStepChanges } from './rules/step-changes.js';
import { reviseSchedules, type ScheduleRevision } from './step-schedules.js';
import { listOpenSchedules, upsertSchedule } from './step-schedules.queries.js';

const MAX_UPDATE_COUNT = 5;

/** A routine that was just checked against the latest analysis, the profile and the catalogue. */
export interface CurrentRoutine extends RoutineState, ScheduleRevision {
  row: RoutineRow;
  basedOnAnalysisId: string;
  /** Whether `row` or `steps` differ from what is stored. */
  isChanged: boolean;
}

/**
 * Reads and writes routines. An import or a birthday emits no event, so every read rechecks the
 * stored routine in memory, and the user's next write stores the result.
 */
@Injectable()
export class RoutineStore {
  constructor(
    private readonly database: Database,
    private readonly catalog: CatalogService,
  ) {}

  /**
   * Computes the user's first or evolved routine, and writes nothing. `cause` labels the update
   * if products change. Returns `undefined` for a user without an analysis.
   */
  computeRoutine(userId: string, cause: RoutineUpdate['cause']): CurrentRoutine | undefined {
    const context = getSkinContext(this.database, userId);
    const latestAnalysis = context.analysis;
    if (!latestAnalysis) return undefined;

    const storedRow = findRoutineRow(this.database, userId);
    const previousSteps = this.loadSteps(userId);
    const previousAnalysis = findAnalysis(this.database, storedRow?.basedOnAnalysisId ?? null);
    const previousBaseline = findAnalysis(this.database, storedRow?.baselineAnalysisId ?? null);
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
    // A new formula, profile or age can alter a step's weekdays without replacing its product.
    const routine = { ...state, ...this.computeSchedules(userId, state), basedOnAnalysisId };
    const isUnchanged =
      storedRow?.basedOnAnalysisId === basedOnAnalysisId &&
      storedRow.baselineAnalysisId === baselineAnalysis.id &&
      isDeepStrictEqual(state.steps, previousSteps);
    if (isUnchanged) return { ...routine, row: storedRow, isChanged: false };

    const updatedAt = new Date().toISOString();
    const version = (storedRow?.version ?? 1) + (skinChanges.length > 0 ? 1 : 0);
    const update: StoredUpdate = {
      createdAt: updatedAt,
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
    const row = {
      id: storedRow?.id ?? randomUUID(),
      userId,
      basedOnAnalysisId,
      baselineAnalysisId: baselineAnalysis.id,
      version,
      updatedAt,
      updates: [...newUpdates, ...(storedRow?.updates ?? [])].slice(0, MAX_UPDATE_COUNT),
    };
    return { ...routine, row, isChanged: true };
  }

  /** Like `computeRoutine`, and stores whatever changed. */
  refreshRoutine(userId: string, cause: RoutineUpdate['cause']): CurrentRoutine | undefined {
    const routine = this.computeRoutine(userId, cause);
    return routine && this.saveRoutine(routine);
  }

  /** Like `refreshRoutine`, but creates no first routine. */
  refreshExistingRoutine(
    userId: string,
    cause: RoutineUpdate['cause'],
  ): CurrentRoutine | undefined {
    return findRoutineRow(this.database, userId) && this.refreshRoutine(userId, cause);
  }

  /** Stores the user's own change to the products or to their order. */
  saveSteps(routine: CurrentRoutine, steps: readonly PlannedStep[]): CurrentRoutine {
    const state = { criteria: routine.criteria, steps };
    const row = { ...routine.row, updatedAt: new Date().toISOString() };
    const schedules = this.computeSchedules(row.userId, state);
    return this.saveRoutine({ ...routine, ...state, ...schedules, row, isChanged: true });
  }

  /** Step logs and past schedules stay. */
  deleteRoutine(userId: string): void {
    this.database.runTransaction(() => {
      deleteRoutineRow(this.database, userId);
      const user = getUser(this.database, userId);
      this.saveSchedules(reviseSchedules(listOpenSchedules(this.database, userId), [], user));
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

  private computeSchedules(userId: string, { criteria, steps }: RoutineState): ScheduleRevision {
    const scheduledSteps = steps.map(({ period, category, product }) => ({
      period,
      category,
      weekdays: getWeekdays(product, criteria),
    }));
    const user = getUser(this.database, userId);
    return reviseSchedules(listOpenSchedules(this.database, userId), scheduledSteps, user);
  }

  private saveRoutine(routine: CurrentRoutine): CurrentRoutine {
    this.database.runTransaction(() => {
      if (routine.isChanged) {
        upsertRoutineRow(this.database, routine.row);
        replaceStepRows(this.database, routine.row.id, routine.steps);
      }
      this.saveSchedules(routine);
    });
    return { ...routine, isChanged: false, changedSchedules: [] };
  }

  private saveSchedules({ changedSchedules }: ScheduleRevision): void {
    for (const schedule of changedSchedules) upsertSchedule(this.database, schedule);
  }
}
