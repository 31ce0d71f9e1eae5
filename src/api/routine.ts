import { type QueryClient, queryOptions, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useQueuedSeenUpdates } from '@/store/seenUpdateQueue';
import { requestApi } from './client';
import { hasErrorCode } from './errors';
import { type ProfileStamp, stampResponse, useProfileKey, useRefetchOutdated } from './profileKey';
import type { Schemas } from './types';
import { usePendingVariables } from './useWrite';

export type Routine = Schemas['Routine'];
export type RoutineStep = Schemas['RoutineStep'];
export type Period = Schemas['Period'];
export type StepKey = Pick<RoutineStep, 'period' | 'category'>;

export interface StepOrder {
  period: Period;
  categories: RoutineStep['category'][];
}

type CachedRoutine = (Routine & ProfileStamp) | null;

export const PERIODS = ['am', 'pm'] as const satisfies Period[];

export const routineKeys = {
  all: ['routine'],
  current: ['routine', 'current'],
  dueSteps: ['routine', 'dueSteps'],
  concerns: ['routine', 'concerns'],
  shoppingPlan: ['routine', 'shoppingPlan'],
  ownedProducts: ['routine', 'ownedProducts'],
  alternatives: (step: StepKey, query: object) => ['routine', 'alternatives', step, query],
  placements: (productId: string) => ['routine', 'placements', productId],
  gentlerProducts: (productId: string) => ['routine', 'gentlerProducts', productId],
} as const;

export const REORDER_MUTATION_KEY = ['routine', 'reorder'];

async function fetchRoutine(client: QueryClient, signal: AbortSignal): Promise<CachedRoutine> {
  try {
    return await stampResponse(client, () => requestApi((api) => api.GET('/routine'), { signal }));
  } catch (error) {
    if (hasErrorCode(error, 'routine_not_found')) return null;
    throw error;
  }
}

export const routineQuery = queryOptions({
  queryKey: routineKeys.current,
  queryFn: ({ client, signal }) => fetchRoutine(client, signal),
  meta: { persist: 'essential' },
});

function applyStepOrder(routine: Routine, { period, categories }: StepOrder): Routine {
  const reorderStep = (step: RoutineStep) =>
    step.period === period && categories.includes(step.category)
      ? { ...step, order: categories.indexOf(step.category) + 1 }
      : step;
  return {
    ...routine,
    steps: routine.steps.map(reorderStep),
    upcomingSteps: routine.upcomingSteps.map(reorderStep),
  };
}

export function applySeenUpdates<Value extends Routine>(routine: Value, seenIds: string[]): Value {
  if (seenIds.length === 0) return routine;
  const updates = routine.updates.map((update) => ({
    ...update,
    isSeen: update.isSeen || seenIds.includes(update.id),
  }));
  return { ...routine, updates, hasUnseenUpdate: updates.some(({ isSeen }) => !isSeen) };
}

/**
 * `data` is `null` until the user builds a routine. It shows pending reorders and queued seen
 * updates, which never enter the cache. `isOutdated` means that it predates a profile change.
 */
export function useRoutine() {
  const pendingOrders = usePendingVariables<StepOrder>(REORDER_MUTATION_KEY);
  const seenIds = useQueuedSeenUpdates();
  const profileKey = useProfileKey();
  const select = useCallback(
    (routine: CachedRoutine) =>
      routine && {
        ...pendingOrders.reduce(applyStepOrder, applySeenUpdates<Routine>(routine, seenIds)),
        isOutdated: routine.profileKey !== profileKey,
      },
    [pendingOrders, seenIds, profileKey],
  );
  const query = useQuery({ ...routineQuery, select });
  useRefetchOutdated(routineKeys.current, {
    data: query.data ?? undefined,
    dataUpdatedAt: query.dataUpdatedAt,
  });
  return query;
}
