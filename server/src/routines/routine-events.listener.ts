import { Injectable, type OnModuleInit } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { PROFILE_UPDATED } from '../accounts/users/users.events.js';
import { ANALYSIS_CREATED, ANALYSIS_DELETED } from '../analysis/analysis.events.js';
import { findAnalysis } from '../analysis/analysis.queries.js';
import { Database } from '../database/database.js';
import { RoutineStore } from './routine-store.service.js';
import { findRoutineRow, replaceUpdates } from './routines.queries.js';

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
    this.events.on(ANALYSIS_DELETED, (userId: string) => this.removeDeletedAnalyses(userId));
  }

  /** No score of a deleted analysis may remain, so deleting the last one deletes the routine. */
  private removeDeletedAnalyses(userId: string): void {
    const row = findRoutineRow(this.database, userId);
    if (!row) return;
    const updates = row.updates.flatMap((update) => {
      if (update.analysisIds.every((id) => findAnalysis(this.database, id))) return [update];
      return update.stepChanges.length > 0 ? [{ ...update, skinChanges: [], analysisIds: [] }] : [];
    });
    replaceUpdates(this.database, userId, updates);
    if (!this.store.refreshRoutine(userId, 'analysis_deleted')) this.store.deleteRoutine(userId);
  }
}
