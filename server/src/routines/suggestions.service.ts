import { Injectable, NotFoundException } from '@nestjs/common';
import { z } from 'zod';
import { createPage, decodeCursor } from '../http/pagination.js';
import type { CurrentRoutine } from './routine-store.service.js';
import { createProductNotInRoutineException, getStep } from './routines.errors.js';
import { RoutinesService } from './routines.service.js';
import { compareSortKeys, getSwappedSteps, rankAlternatives } from './rules/alternatives.js';
import { completeRoutine } from './rules/complete-routine.js';
import { getConcernCoverage } from './rules/concern-coverage.js';
import { rankGentlerProducts } from './rules/gentler-products.js';
import { estimateMonthlyCost, getPurchasePrice } from './rules/monthly-cost.js';
import { listPlacements, type Placement } from './rules/placements.js';
import { getWeekdays } from './rules/product-traits.js';
import { listReportedConcerns } from './rules/routine-concerns.js';
import {
  getPausedSteps,
  getProductSteps,
  hasStarted,
  type PlannedStep,
  type RoutineProduct,
  type StepKey,
} from './rules/routine-plan.js';
import { getStepContext } from './rules/step-fit.js';
import { getProductReasons } from './rules/step-reasons.js';
import type {
  AlternativePage,
  AlternativeQuery,
  GentlerProducts,
  Placements,
  RoutineConcerns,
} from './suggestions.schema.js';

const MAX_GENTLER_PRODUCT_COUNT = 3;

const sortKeySchema = z.tuple([z.number(), z.number(), z.string()]);

function toAlternative(routine: CurrentRoutine, step: PlannedStep, product: RoutineProduct) {
  const swappedSteps = getSwappedSteps(routine, step, product);
  return {
    product,
    isOwned: product.isOwned ?? false,
    priceDifferenceCents: getPurchasePrice(product) - getPurchasePrice(step.product),
    monthlyCostCents: estimateMonthlyCost(product, routine.criteria, swappedSteps.length),
    reasons: getProductReasons(product, getStepContext(routine, step)),
    periods: swappedSteps.map(({ period }) => period),
    weekdays: getWeekdays(product, routine.criteria),
  };
}

function describePlacement(routine: CurrentRoutine, product: RoutineProduct, placement: Placement) {
  const { steps } = completeRoutine(routine, placement.steps, routine.products.listProducts);
  const upcomingStep = getProductSteps(steps, product.id).find(
    (step) => !hasStarted(step, routine.criteria),
  );
  return {
    periods: placement.periods,
    replacedProductNames: placement.replacedProducts.map(({ name }) => name),
    weekdays: getWeekdays(product, routine.criteria),
    startDate: upcomingStep?.startDate ?? null,
  };
}

/** What the user could change in a routine. Nothing here writes. */
@Injectable()
export class SuggestionsService {
  constructor(private readonly routines: RoutinesService) {}

  listAlternatives(
    userId: string,
    key: StepKey,
    { cursor, limit, ...options }: AlternativeQuery,
  ): AlternativePage {
    const after = decodeCursor(cursor, sortKeySchema);
    const routine = this.routines.loadRoutine(userId);
    const step = getStep(routine.steps, key);
    const alternatives = rankAlternatives(routine, step, routine.products.listProducts, options);
    const remainingAlternatives = alternatives.filter(
      ({ sortKey }) => !after || compareSortKeys(sortKey, after) > 0,
    );
    const { items, nextCursor } = createPage(
      remainingAlternatives,
      limit,
      ({ sortKey }) => sortKey,
    );
    return {
      items: items.map(({ product }) => toAlternative(routine, step, product)),
      nextCursor,
      totalCount: alternatives.length,
    };
  }

  listPlacements(userId: string, productId: string): Placements {
    const routine = this.routines.loadRoutine(userId);
    const product = routine.products.findProduct(productId);
    if (!product) throw new NotFoundException('No catalogue or owned product has productId.');
    const { placements, rejectionReason } = listPlacements(routine, product);
    return {
      placements: placements.map((placement) => describePlacement(routine, product, placement)),
      rejectionReason,
    };
  }

  listGentlerProducts(userId: string, pausedProductId: string): GentlerProducts {
    const routine = this.routines.loadRoutine(userId);
    const [step, ...otherSteps] = getProductSteps(getPausedSteps(routine), pausedProductId);
    if (!step) throw createProductNotInRoutineException();
    const products = rankGentlerProducts(
      routine,
      [step, ...otherSteps],
      routine.products.listProducts,
    )
      .slice(0, MAX_GENTLER_PRODUCT_COUNT)
      .map(({ product, placement }) => ({
        product,
        placement: describePlacement(routine, product, placement),
      }));
    return { products };
  }

  listConcerns(userId: string): RoutineConcerns {
    const routine = this.routines.loadRoutine(userId);
    const concerns = listReportedConcerns(routine.criteria, routine.context).map((concern) => ({
      concern: concern.key,
      isGoal: concern.isGoal,
      advisedActives: [...concern.advisedActives],
      ...getConcernCoverage(routine, concern, routine.products.listProducts),
    }));
    return { concerns };
  }
}
