import {
  ConflictException,
  Injectable,
  NotFoundException,
  UnprocessableEntityException,
} from '@nestjs/common';
import { findLatestAnalysis } from '../analysis/analysis.queries.js';
import { CatalogService } from '../catalog/catalog.service.js';
import type { ProductCategory } from '../catalog/product-options.js';
import { Database } from '../database/database.js';
import { type CurrentRoutine, RoutineStore } from './routine-store.service.js';
import { toAlternative, toRoutine } from './routine.mapper.js';
import { findRoutineRow, replaceUpdates } from './routines.queries.js';
import type { Alternatives, Routine } from './routines.schema.js';
import { applySwap, getStepContext, rankAlternatives } from './rules/alternatives.js';
import { getPeriodSteps, isSameStep, type Period, type StepKey } from './rules/routine-plan.js';
import { findRejectionReason } from './rules/step-fit.js';
import { orderSteps } from './rules/step-order.js';

const MAX_ALTERNATIVE_COUNT = 24;

function getStep({ steps }: CurrentRoutine, key: StepKey) {
  const step = steps.find((candidate) => isSameStep(candidate, key));
  if (step) return step;
  throw new NotFoundException(`The routine has no ${key.period} ${key.category} step.`, {
    errorCode: 'step_not_found',
  });
}

function createNotEligibleException(reason: string) {
  return new UnprocessableEntityException(`productId does not fit this step: ${reason}.`, {
    errorCode: 'product_not_eligible',
  });
}

@Injectable()
export class RoutinesService {
  constructor(
    private readonly database: Database,
    private readonly catalog: CatalogService,
    private readonly store: RoutineStore,
  ) {}

  /** Creates the routine, or brings an existing one up to date and keeps the user's choices. */
  buildRoutine(userId: string): Routine {
    const row = findRoutineRow(this.database, userId);
    const latestAnalysisId = findLatestAnalysis(this.database, userId)?.id;
    const cause = row?.basedOnAnalysisId === latestAnalysisId ? 'catalog' : 'analysis';
    const routine = this.store.refreshRoutine(userId, cause);
    if (routine) return this.describeRoutine(routine);
    throw new ConflictException('A routine requires at least one analysis.', {
      errorCode: 'analysis_required',
    });
  }

  getRoutine(userId: string): Routine {
    return this.describeRoutine(this.loadRoutine(userId));
  }

  listAlternatives(userId: string, key: StepKey): Alternatives {
    const routine = this.loadRoutine(userId);
    const step = getStep(routine, key);
    const items = rankAlternatives(routine, step, this.catalog.getSnapshot().products)
      .slice(0, MAX_ALTERNATIVE_COUNT)
      .map((product) => toAlternative(routine, step, product));
    return { items };
  }

  swapProduct(userId: string, key: StepKey, productId: string): Routine {
    const routine = this.loadRoutine(userId);
    const step = getStep(routine, key);
    const product = this.catalog.findProduct(productId);
    if (!product) throw createNotEligibleException('unavailable');
    const rejectionReason = findRejectionReason(product, getStepContext(routine, step));
    if (rejectionReason) throw createNotEligibleException(rejectionReason);

    return this.describeRoutine(this.store.saveSteps(routine, applySwap(routine, step, product)));
  }

  reorderSteps(userId: string, period: Period, categories: ProductCategory[]): Routine {
    const routine = this.loadRoutine(userId);
    const periodSteps = getPeriodSteps(routine.steps, period);
    const isPermutation =
      categories.length === periodSteps.length &&
      periodSteps.every((step) => categories.includes(step.category));
    if (!isPermutation) {
      throw new ConflictException(`categories must list each ${period} step exactly once.`, {
        errorCode: 'routine_changed',
      });
    }
    if (period === 'am' && categories.at(-1) !== 'sunscreen') {
      throw new UnprocessableEntityException('categories must end with sunscreen.', {
        errorCode: 'sunscreen_not_last',
      });
    }

    const order = [
      ...categories.map((category) => ({ period, category })),
      ...routine.steps.filter((step) => step.period !== period),
    ];
    return this.describeRoutine(this.store.saveSteps(routine, orderSteps(routine.steps, order)));
  }

  markUpdatesSeen(userId: string): void {
    this.database.runTransaction(() => {
      const updates = this.store.refreshExistingRoutine(userId, 'catalog')?.row.updates ?? [];
      replaceUpdates(
        this.database,
        userId,
        updates.map((update) => ({ ...update, isSeen: true })),
      );
    });
  }

  private loadRoutine(userId: string): CurrentRoutine {
    const routine =
      findRoutineRow(this.database, userId) && this.store.computeRoutine(userId, 'catalog');
    if (routine) return routine;
    throw new NotFoundException('The user has no routine.', { errorCode: 'routine_not_found' });
  }

  private describeRoutine(routine: CurrentRoutine): Routine {
    return toRoutine(routine, this.catalog.getSnapshot().products);
  }
}
