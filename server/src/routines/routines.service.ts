import { ConflictException, Injectable, NotFoundException } from '@nestjs/common';
import type { CatalogProduct } from '../catalog/catalog-product.js';
import { type CurrentRoutine, RoutineStore } from './routine-store.service.js';
import { getUpdateId } from './routine-updates.js';
import { toRoutine } from './routine.mapper.js';
import type { Routine } from './routines.schema.js';
import { getDistinctProductSteps, type Pace } from './rules/routine-plan.js';

@Injectable()
export class RoutinesService {
  constructor(private readonly store: RoutineStore) {}

  /** Creates the routine, or brings an existing one up to date and keeps the user's choices. */
  buildRoutine(userId: string, pace: Pace = 'complete'): Routine {
    const routine = this.store.computeRoutine(userId, 'catalog', { pace });
    if (routine) return this.describeRoutine(this.store.saveRoutine(routine));
    throw new ConflictException('A routine requires at least one analysis.', {
      errorCode: 'analysis_required',
    });
  }

  getRoutine(userId: string): Routine {
    return this.describeRoutine(this.loadRoutine(userId));
  }

  /** The catalogue products of the user's current and upcoming steps; empty without a routine. */
  listRoutineProducts(userId: string): CatalogProduct[] {
    const steps = this.store.computeRoutine(userId, 'catalog')?.steps ?? [];
    return getDistinctProductSteps(steps).flatMap(({ product }) =>
      product.isCustom ? [] : product,
    );
  }

  /** Without `updateIds`, marks every update. */
  markUpdatesSeen(userId: string, updateIds?: string[]): void {
    const routine = this.store.computeRoutine(userId, 'catalog');
    if (!routine) return;
    const updates = routine.row.updates.map((update) => ({
      ...update,
      isSeen: update.isSeen || (updateIds?.includes(getUpdateId(update)) ?? true),
    }));
    this.store.saveRoutine({ ...routine, row: { ...routine.row, updates }, isChanged: true });
  }

  /** Throws `routine_not_found` for a user without one. */
  loadRoutine(userId: string): CurrentRoutine {
    const routine = this.store.computeRoutine(userId, 'catalog');
    if (routine) return routine;
    throw new NotFoundException('The user has no routine.', { errorCode: 'routine_not_found' });
  }

  describeRoutine(routine: CurrentRoutine): Routine {
    const { openSchedules } = this.store.computeSchedules(routine);
    return toRoutine(routine, openSchedules, this.store.getCheaperSwap(routine));
  }
}
