import { ConflictException, Injectable, UnprocessableEntityException } from '@nestjs/common';
import type { ProductCategory } from '../catalog/product-options.js';
import { Database } from '../database/database.js';
import { type CurrentRoutine, RoutineStore } from './routine-store.service.js';
import {
  createNotEligibleException,
  createProductNotInRoutineException,
  getStep,
} from './routines.errors.js';
import type { PlacementRequest, Routine } from './routines.schema.js';
import { RoutinesService } from './routines.service.js';
import { applySwap } from './rules/alternatives.js';
import { completeRoutine } from './rules/complete-routine.js';
import { createPlacement } from './rules/placements.js';
import { getPlanDates } from './rules/plan-dates.js';
import {
  changePace,
  isRemovable,
  pauseProduct,
  removeStep,
  restoreStep,
  startStep,
} from './rules/routine-edits.js';
import {
  getPausedSteps,
  getPeriodSteps,
  getProductSteps,
  hasStarted,
  type Pace,
  type Period,
  type RoutineProduct,
  type RoutineState,
  type StepKey,
} from './rules/routine-plan.js';
import { findRejectionReason, getStepContext } from './rules/step-fit.js';
import { orderSteps } from './rules/step-order.js';

function getProduct({ products }: CurrentRoutine, productId: string): RoutineProduct {
  const product = products.findProduct(productId);
  if (product) return product;
  throw createNotEligibleException('unavailable');
}

function assertValidOrder(routine: CurrentRoutine, period: Period, categories: ProductCategory[]) {
  // The phone's date may be ahead, so an upcoming step may be listed or not.
  const expectedSteps = getPeriodSteps(routine.steps, period).filter(
    (step) => hasStarted(step, routine.criteria) || categories.includes(step.category),
  );
  const isPermutation =
    categories.length === expectedSteps.length &&
    expectedSteps.every((step) => categories.includes(step.category));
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
}

/** The user's own changes to a routine. Each returns the changed routine. */
@Injectable()
export class RoutineEditsService {
  constructor(
    private readonly database: Database,
    private readonly routines: RoutinesService,
    private readonly store: RoutineStore,
  ) {}

  swapProduct(userId: string, key: StepKey, productId: string): Routine {
    return this.editRoutine(userId, (routine) => {
      const step = getStep(routine.steps, key);
      const product = getProduct(routine, productId);
      const rejectionReason = findRejectionReason(product, getStepContext(routine, step));
      if (rejectionReason) throw createNotEligibleException(rejectionReason);
      return applySwap(routine, step, product, routine.products.listProducts);
    });
  }

  addStep(userId: string, { productId, periods }: PlacementRequest): Routine {
    return this.editRoutine(userId, (routine) => {
      const placement = createPlacement(routine, getProduct(routine, productId), periods);
      if (typeof placement === 'string') throw createNotEligibleException(placement);
      return completeRoutine(routine, placement.steps, routine.products.listProducts);
    });
  }

  reorderSteps(userId: string, period: Period, categories: ProductCategory[]): Routine {
    return this.editRoutine(userId, (routine) => {
      assertValidOrder(routine, period, categories);
      const order = [
        ...categories.map((category) => ({ period, category })),
        ...routine.steps.filter((step) => step.period !== period),
      ];
      return { ...routine, steps: orderSteps(routine.steps, order) };
    });
  }

  removeStep(userId: string, key: StepKey): Routine {
    return this.editRoutine(userId, (routine) => {
      const step = getStep(routine.steps, key);
      if (isRemovable(routine, step))
        return removeStep(routine, step, routine.products.listProducts);
      throw new UnprocessableEntityException(
        `The ${key.period} ${key.category} step is required.`,
        {
          errorCode: 'step_required',
        },
      );
    });
  }

  restoreStep(userId: string, key: StepKey): Routine {
    return this.editRoutine(userId, (routine) => {
      const step = getStep(
        routine.inactiveSteps.filter(({ cause }) => cause === 'removed'),
        key,
      );
      const state = restoreStep(routine, step, routine.products.listProducts);
      if (typeof state !== 'string') return state;
      if (state !== 'morning_full') throw createNotEligibleException(state);
      throw new ConflictException('The morning already has 5 steps.', {
        errorCode: 'morning_full',
      });
    });
  }

  startStep(userId: string, key: StepKey): Routine {
    return this.editRoutine(userId, (routine) =>
      startStep(routine, getStep(routine.steps, key), routine.products.listProducts),
    );
  }

  /** Pausing a paused product changes nothing. */
  pauseProduct(userId: string, productId: string): Routine {
    return this.editRoutine(userId, (routine) => {
      const product = getProductSteps(routine.steps, productId)[0]?.product;
      if (product) return pauseProduct(routine, product, routine.products.listProducts);
      if (getProductSteps(getPausedSteps(routine), productId).length > 0) return routine;
      throw createProductNotInRoutineException();
    });
  }

  /** A change to the essential pace also restarts the eight-week plan. */
  changePace(userId: string, pace: Pace): Routine {
    return this.database.runTransaction(() => {
      const routine = this.routines.loadRoutine(userId);
      const state = changePace(routine, pace, routine.products.listProducts);
      const isRestarted = pace === 'essential' && state !== routine;
      const plan = isRestarted ? getPlanDates(routine.criteria.today) : routine.plan;
      return this.routines.describeRoutine(this.store.saveEdit({ ...routine, plan }, state));
    });
  }

  private editRoutine(
    userId: string,
    applyEdit: (routine: CurrentRoutine) => RoutineState,
  ): Routine {
    return this.database.runTransaction(() => {
      const routine = this.routines.loadRoutine(userId);
      return this.routines.describeRoutine(this.store.saveEdit(routine, applyEdit(routine)));
    });
  }
}
