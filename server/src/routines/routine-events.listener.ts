import { Injectable, type OnModuleInit } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { PROFILE_UPDATED } from '../accounts/users/users.events.js';
import {
  ANALYSIS_CREATED,
  ANALYSIS_DELETED,
  ANALYSIS_REFINED,
} from '../analysis/analysis.events.js';
import { findAnalysis, listAnalysisPage } from '../analysis/analysis.queries.js';
import { Database } from '../database/database.js';
import type { ProductSource } from './product-source.js';
import { type RewoundRoutine, RoutineStore } from './routine-store.service.js';
import { isCausedByAnalysis, removeAnalysisTraces } from './routine-updates.js';
import type { RoutineRow, StoredUpdate } from './routines.tables.js';
import { undoStepChanges } from './rules/step-changes.js';
import type { StoredRoutine } from './stored-routine.js';

/** Returns `stored` with the products that it had before `update`, and with `row`. */
function undoUpdate(
  stored: StoredRoutine,
  update: StoredUpdate,
  row: RoutineRow,
  { findProduct }: ProductSource,
): RewoundRoutine {
  return {
    ...stored,
    row,
    steps: undoStepChanges(stored.steps, update.stepChanges, findProduct),
    announcedSteps: update.isSeen ? stored.steps : undefined,
  };
}

/** Updates an existing routine inside the transaction that changed what it depends on. */
@Injectable()
export class RoutineEventsListener implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly events: EventEmitter2,
    private readonly store: RoutineStore,
  ) {}

  // `@OnEvent` makes a listener asynchronous, so an error would not roll the transaction back.
  onModuleInit(): void {
    this.events.on(ANALYSIS_CREATED, (userId: string) =>
      this.store.refreshExistingRoutine(userId, 'analysis'),
    );
    this.events.on(PROFILE_UPDATED, (userId: string) =>
      this.store.refreshExistingRoutine(userId, 'profile'),
    );
    this.events.on(ANALYSIS_REFINED, (userId: string, analysisId: string) =>
      this.store.refreshExistingRoutine(userId, 'analysis', (stored, products) =>
        this.rewindRefinedAnalysis(stored, products, analysisId),
      ),
    );
    this.events.on(ANALYSIS_DELETED, (userId: string) => {
      const routine = this.store.refreshExistingRoutine(
        userId,
        'analysis_deleted',
        (stored, products) => this.rewindDeletedAnalyses(stored, products),
      );
      // No score of a deleted analysis may remain, so deleting the last one deletes the routine.
      if (!routine) this.store.deleteRoutine(userId);
    });
  }

  /** The refined scores are compared again, as if the analysis had arrived with them. */
  private rewindRefinedAnalysis(
    stored: StoredRoutine,
    products: ProductSource,
    analysisId: string,
  ): RewoundRoutine {
    const { row } = stored;
    if (row.basedOnAnalysisId !== analysisId) return stored;
    const update = row.updates.find((candidate) => isCausedByAnalysis(candidate, analysisId));
    if (!update) {
      if (row.baselineAnalysisId === analysisId) return { ...stored };
      const [, earlierAnalysis] = listAnalysisPage(this.database, row.userId, { rowCount: 2 });
      return { ...stored, row: { ...row, basedOnAnalysisId: earlierAnalysis?.id ?? null } };
    }

    const earlierIds = update.analysisIds.filter((id) => id !== analysisId);
    const rewoundRow = {
      ...row,
      basedOnAnalysisId: earlierIds[0] ?? null,
      baselineAnalysisId: earlierIds.at(-1) ?? analysisId,
      version: row.version - (update.skinChanges.length > 0 ? 1 : 0),
      updates: row.updates.filter((other) => other !== update),
    };
    return undoUpdate(stored, update, rewoundRow, products);
  }

  /** Deleting the latest analysis undoes the products that it brought. The version stays. */
  private rewindDeletedAnalyses(stored: StoredRoutine, products: ProductSource): RewoundRoutine {
    const deletedIds = stored.row.updates
      .flatMap((update) => update.analysisIds)
      .filter((id) => !findAnalysis(this.database, id));
    const row = { ...stored.row, updates: removeAnalysisTraces(stored.row.updates, deletedIds) };
    const update = stored.row.updates.find((candidate) =>
      deletedIds.some((id) => isCausedByAnalysis(candidate, id)),
    );
    // The foreign key has cleared `basedOnAnalysisId` if the latest analysis was deleted.
    if (!update || row.basedOnAnalysisId !== null) return { ...stored, row };

    const earlierBaselineId = update.analysisIds.findLast((id) => !deletedIds.includes(id));
    const baselineAnalysisId = row.baselineAnalysisId ?? earlierBaselineId ?? null;
    return undoUpdate(stored, update, { ...row, baselineAnalysisId }, products);
  }
}
