import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { getUser } from '../accounts/users/users.queries.js';
import { findAnalysis } from '../analysis/analysis.queries.js';
import type { AnalysisRow } from '../analysis/analysis.tables.js';
import { fillHiddenConcerns } from '../analysis/hidden-concerns.js';
import { getCatalogRevision } from '../catalog/catalog.queries.js';
import { CatalogService } from '../catalog/catalog.service.js';
import { getSkinContext, type SkinContext } from '../catalog/skin-context.js';
import { Database } from '../database/database.js';
import { listOwnedProductRows } from './owned-products/owned-products.queries.js';
import { ProductSource } from './product-source.js';
import type { RoutineUpdate } from './routine-update.schema.js';
import { addUpdate } from './routine-updates.js';
import { deleteRoutineRow, replaceStepRows, upsertRoutineRow } from './routines.queries.js';
import type { RoutineRow } from './routines.tables.js';
import { type CheaperSwap, findCheaperSwap, recheckCheaperSwap } from './rules/cheaper-swap.js';
import { evolveRoutine } from './rules/evolve-routine.js';
import { getPlanDates } from './rules/plan-dates.js';
import { getWeekdays } from './rules/product-traits.js';
import type { Pace, Period, PlannedStep, RoutineState } from './rules/routine-plan.js';
import { getStepChanges } from './rules/step-changes.js';
import {
  getStepDate,
  getStepDates,
  reviseSchedules,
  type ScheduleRevision,
} from './step-schedules.js';
import { listOpenSchedules, upsertSchedule } from './step-schedules.queries.js';
import {
  hasSameSteps,
  loadStoredRoutine,
  type StoredRoutine,
  toStateColumns,
} from './stored-routine.js';

/** What prompted a recheck. */
type Cause = RoutineUpdate['cause'] | 'owned_products';

/** A routine that was just checked against the latest analysis, the profile and the catalogue. */
export interface CurrentRoutine extends RoutineState {
  row: RoutineRow;
  context: SkinContext;
  latestAnalysis: AnalysisRow;
  products: ProductSource;
  stepDates: Record<Period, string>;
  plan: ReturnType<typeof getPlanDates>;
  /** Whether `row` or `steps` differ from what is stored. */
  isChanged: boolean;
}

/** The routine as it was before an analysis that has since been deleted or refined. */
export interface RewoundRoutine extends StoredRoutine {
  /** The steps that the user knows from the banner, if they differ from `steps`. */
  announcedSteps?: readonly PlannedStep[];
}

interface RecheckOptions {
  /** For a first routine. */
  pace?: Pace;
  rewind?: (stored: StoredRoutine, products: ProductSource) => RewoundRoutine;
}

function createFirstRow(userId: string, pace: Pace, today: string): RoutineRow {
  return {
    id: randomUUID(),
    userId,
    basedOnAnalysisId: null,
    baselineAnalysisId: null,
    version: 1,
    updatedAt: new Date().toISOString(),
    updates: [],
    pace,
    planStartDate: today,
    inactiveSteps: [],
    pastProducts: [],
    cheaperSwap: null,
  };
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
   * Rechecks the stored routine, or plans the first one if `options.pace` is set, and writes
   * nothing. Returns `undefined` without an analysis or a routine.
   */
  computeRoutine(
    userId: string,
    cause: Cause,
    options: RecheckOptions = {},
  ): CurrentRoutine | undefined {
    const products = new ProductSource(this.catalog, listOwnedProductRows(this.database, userId));
    const stored = loadStoredRoutine(this.database, userId, products);
    const pace = stored?.row.pace ?? options.pace;
    if (!pace) return undefined;
    const context = getSkinContext(this.database, userId);
    if (!context.analysis) return undefined;

    const stepDates = getStepDates(context.timeZone);
    const previous: RewoundRoutine | undefined =
      stored && (options.rewind?.(stored, products) ?? stored);
    const row = previous?.row ?? createFirstRow(userId, pace, stepDates.pm);
    const analyses = this.loadAnalyses(context.analysis, row);
    const { state, baselineAnalysis, skinChanges } = evolveRoutine({
      ...analyses,
      context,
      pace,
      today: stepDates.pm,
      previous,
      replan: cause === 'profile' ? 'products' : previous === stored ? 'nothing' : 'missing_steps',
      usesMedicine: products.hasMedicine(),
      listOwnedProducts: () => products.listOwnedProducts(),
      listProducts: products.listProducts,
    });

    const { latestAnalysis } = analyses;
    const getDate = ({ createdAt }: AnalysisRow) =>
      getStepDate('pm', new Date(createdAt), context.timeZone);
    const planStartDate = row.planStartDate ?? getDate(analyses.baselineAnalysis ?? latestAnalysis);
    const plan = getPlanDates(planStartDate, getDate(latestAnalysis));
    const routine = { ...state, context, latestAnalysis, products, stepDates, plan };
    const isUnchanged =
      previous === stored &&
      row.basedOnAnalysisId === latestAnalysis.id &&
      row.baselineAnalysisId === baselineAnalysis.id &&
      hasSameSteps(state.steps, stored?.steps ?? []);
    if (isUnchanged) {
      // The profile and the owned products can rule out the stored suggestion.
      const cheaperSwap = cause === 'catalog' ? row.cheaperSwap : null;
      return { ...routine, row: { ...row, cheaperSwap }, isChanged: false };
    }

    const updatedAt = new Date().toISOString();
    const version = row.version + (skinChanges.length > 0 ? 1 : 0);
    const knownSteps = (skinChanges.length === 0 && previous?.announcedSteps) || previous?.steps;
    const updates = addUpdate(row, {
      createdAt: updatedAt,
      version,
      cause: cause === 'owned_products' ? 'profile' : cause,
      skinChanges,
      stepChanges: knownSteps ? getStepChanges(knownSteps, state) : [],
      analysisIds: Object.values(analyses).flatMap((analysis) => analysis?.id ?? []),
    });
    const changedRow = {
      ...row,
      basedOnAnalysisId: latestAnalysis.id,
      baselineAnalysisId: baselineAnalysis.id,
      version,
      updatedAt,
      updates,
      planStartDate: plan.startDate,
      cheaperSwap: null,
    };
    return { ...routine, row: changedRow, isChanged: true };
  }

  /** Rechecks the user's routine, if there is one, and stores whatever changed. */
  refreshExistingRoutine(userId: string, cause: Cause, rewind?: RecheckOptions['rewind']) {
    const routine = this.computeRoutine(userId, cause, { rewind });
    return routine && this.saveRoutine(routine);
  }

  /** Stores the user's own change, which creates no update. */
  saveEdit(routine: CurrentRoutine, state: RoutineState): CurrentRoutine {
    const row = {
      ...routine.row,
      updatedAt: new Date().toISOString(),
      planStartDate: routine.plan.startDate,
      cheaperSwap: null,
    };
    const { criteria, steps, inactiveSteps, pastProducts } = state;
    return this.saveRoutine({
      ...routine,
      criteria,
      steps,
      inactiveSteps,
      pastProducts,
      row,
      isChanged: true,
    });
  }

  saveRoutine(routine: CurrentRoutine): CurrentRoutine {
    const cheaperSwap = this.refreshCheaperSwap(routine);
    const row = { ...routine.row, ...toStateColumns(routine), cheaperSwap };
    this.database.runTransaction(() => {
      if (routine.isChanged || cheaperSwap !== routine.row.cheaperSwap)
        upsertRoutineRow(this.database, row);
      if (routine.isChanged) replaceStepRows(this.database, row.id, routine.steps);
      this.saveSchedules(this.computeSchedules(routine));
    });
    return { ...routine, row, isChanged: false };
  }

  /** Step logs and past schedules stay. */
  deleteRoutine(userId: string): void {
    this.database.runTransaction(() => {
      deleteRoutineRow(this.database, userId);
      const stepDates = getStepDates(getUser(this.database, userId).timeZone);
      this.saveSchedules(
        reviseSchedules(listOpenSchedules(this.database, userId), [], userId, stepDates),
      );
    });
  }

  /** A new formula, profile or age can alter a step's weekdays without replacing its product. */
  computeSchedules({ row, criteria, steps, stepDates }: CurrentRoutine): ScheduleRevision {
    const scheduledSteps = steps.map(({ period, category, product, startDate }) => ({
      period,
      category,
      weekdays: getWeekdays(product, criteria),
      startDate,
    }));
    return reviseSchedules(
      listOpenSchedules(this.database, row.userId),
      scheduledSteps,
      row.userId,
      stepDates,
    );
  }

  /** A read only rechecks the stored suggestion, so that it stays fast after an import. */
  getCheaperSwap(routine: CurrentRoutine): CheaperSwap | null {
    const { swap } = routine.row.cheaperSwap ?? this.refreshCheaperSwap(routine);
    return (
      swap && (recheckCheaperSwap(routine, routine.products.findProduct(swap.productId)) ?? null)
    );
  }

  /** The stored suggestion while the catalogue is unchanged, or else a new one. */
  private refreshCheaperSwap(routine: CurrentRoutine): NonNullable<RoutineRow['cheaperSwap']> {
    const catalogRevision = getCatalogRevision(this.database);
    if (routine.row.cheaperSwap?.catalogRevision === catalogRevision)
      return routine.row.cheaperSwap;
    return {
      catalogRevision,
      swap: findCheaperSwap(routine, routine.products.listProducts) ?? null,
    };
  }

  /** In the order that `StoredUpdate.analysisIds` documents. */
  private loadAnalyses(latestRow: AnalysisRow, row: RoutineRow) {
    const latestAnalysis = fillHiddenConcerns(this.database, latestRow);
    const loadAnalysis = (id: string | null) => {
      if (id === latestAnalysis.id) return latestAnalysis;
      const analysis = findAnalysis(this.database, id);
      return analysis && fillHiddenConcerns(this.database, analysis);
    };
    return {
      latestAnalysis,
      previousAnalysis: loadAnalysis(row.basedOnAnalysisId),
      baselineAnalysis: loadAnalysis(row.baselineAnalysisId),
    };
  }

  private saveSchedules({ changedSchedules }: ScheduleRevision): void {
    for (const schedule of changedSchedules) upsertSchedule(this.database, schedule);
  }
}
