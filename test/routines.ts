import type { Routine, RoutineStep } from '@/api/routine';
import type { StepLog } from '@/api/stepLogs';
import { createProductSummary } from './products';

export function createStep(overrides: Partial<RoutineStep> = {}): RoutineStep {
  const { category = 'cleanser' } = overrides;
  const product = createProductSummary({ id: category, name: `Produto ${category}`, category });
  return {
    period: 'am',
    order: 1,
    category,
    productId: product.id,
    product,
    ownedProduct: null,
    active: null,
    startDate: '2026-01-01',
    isRemovable: false,
    reasons: [{ code: 'skin_type', skinType: 'combination' }],
    strongActive: null,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    scheduledSince: '2026-01-01',
    ...overrides,
  };
}

/** By default three daily steps in each period. */
export function createRoutine(overrides: Partial<Routine> = {}): Routine {
  return {
    id: 'routine-1',
    basedOnAnalysisId: 'analysis-1',
    version: 1,
    updatedAt: '2027-01-01T12:00:00.000Z',
    hasUnseenUpdate: false,
    pace: 'complete',
    plan: { startDate: '2027-01-01', nextAnalysisDate: '2027-01-29' },
    upcomingSteps: [],
    removedSteps: [],
    pausedProducts: [],
    productStarts: [],
    monthlyCostCents: 6000,
    priceStaleAt: null,
    steps: [
      createStep({ period: 'am', order: 1, category: 'cleanser' }),
      createStep({ period: 'am', order: 2, category: 'moisturizer' }),
      createStep({ period: 'am', order: 3, category: 'sunscreen' }),
      createStep({ period: 'pm', order: 1, category: 'cleanser' }),
      createStep({ period: 'pm', order: 2, category: 'serum' }),
      createStep({ period: 'pm', order: 3, category: 'moisturizer' }),
    ],
    productCount: 4,
    totalCents: 20_000,
    cheaperAlternative: null,
    updates: [],
    ...overrides,
  };
}

export function createStepLog(overrides: Partial<StepLog> = {}): StepLog {
  return {
    date: '2027-01-10',
    period: 'am',
    category: 'cleanser',
    stepOrder: 1,
    done: true,
    loggedAt: '2027-01-10T11:00:00.000Z',
    ...overrides,
  };
}
