import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { requestApi } from './client';
import { hasErrorCode } from './errors';
import type { Schemas } from './types';
import { usePendingVariables, useWrite } from './useWrite';

export type Routine = Schemas['Routine'];
export type RoutineStep = Schemas['RoutineStep'];
export type Period = Schemas['Period'];
export type StepKey = Pick<RoutineStep, 'period' | 'category'>;

export const PERIODS = ['am', 'pm'] as const satisfies Period[];

export const routineKeys = {
  all: ['routine'],
  current: ['routine', 'current'],
  dueSteps: ['routine', 'dueSteps'],
  alternatives: ({ period, category }: StepKey) => ['routine', 'alternatives', period, category],
} as const;

const REORDER_MUTATION_KEY = ['routine', 'reorder'];

const routineQuery = queryOptions({
  queryKey: routineKeys.current,
  async queryFn({ signal }): Promise<Routine | null> {
    try {
      return await requestApi((api) => api.GET('/routine'), { signal });
    } catch (error) {
      if (hasErrorCode(error, 'routine_not_found')) return null;
      throw error;
    }
  },
  meta: { persist: 'essential' },
});

/**
 * `data` is `null` until the user builds a routine. It shows pending reorders, which never enter
 * the cache, so a failure or a restart leaves the saved order.
 */
export function useRoutine() {
  const pendingOrders = usePendingVariables<StepOrder>(REORDER_MUTATION_KEY);
  const select = useCallback(
    (routine: Routine | null) => routine && pendingOrders.reduce(applyStepOrder, routine),
    [pendingOrders],
  );
  return useQuery({ ...routineQuery, select });
}

/** Returns a function that caches a mutation's response, which an earlier read must not replace. */
function useCacheRoutine() {
  const queryClient = useQueryClient();
  return async (routine: Routine) => {
    await queryClient.cancelQueries(routineQuery);
    queryClient.setQueryData(routineQuery.queryKey, routine);
    void queryClient.invalidateQueries({ queryKey: routineKeys.dueSteps });
  };
}

export function useBuildRoutine() {
  return useWrite({
    request: (api) => api.POST('/routine/build'),
    isIdempotent: true,
    onSuccess: useCacheRoutine(),
  });
}

export function useAlternatives({ period, category }: StepKey) {
  const params = { path: { period, category } };
  return useQuery({
    queryKey: routineKeys.alternatives({ period, category }),
    queryFn: ({ signal }) =>
      requestApi((api) => api.GET('/routine/{period}/steps/{category}/alternatives', { params }), {
        signal,
      }),
    // Any swap changes the alternatives and the price differences of every step.
    gcTime: 0,
  });
}

export function useSwapProduct() {
  const queryClient = useQueryClient();
  return useWrite({
    request: (api, { period, category, productId }: StepKey & { productId: string }) =>
      api.PUT('/routine/{period}/steps/{category}', {
        params: { path: { period, category } },
        body: { productId },
      }),
    isIdempotent: true,
    onSuccess: useCacheRoutine(),
    onError: () => void queryClient.invalidateQueries({ queryKey: routineKeys.all }),
  });
}

interface StepOrder {
  period: Period;
  categories: RoutineStep['category'][];
}

function applyStepOrder(routine: Routine, { period, categories }: StepOrder): Routine {
  const steps = routine.steps.map((step) =>
    step.period === period ? { ...step, order: categories.indexOf(step.category) + 1 } : step,
  );
  return { ...routine, steps };
}

export function useReorderSteps() {
  const queryClient = useQueryClient();
  return useWrite({
    mutationKey: REORDER_MUTATION_KEY,
    request: (api, { period, categories }: StepOrder) =>
      api.PUT('/routine/{period}/order', { params: { path: { period } }, body: { categories } }),
    isIdempotent: true,
    onSuccess: useCacheRoutine(),
    onError: () => void queryClient.invalidateQueries(routineQuery),
  });
}

/** Returns a function that marks the updates as seen in the cache at once, then on the server. */
export function useMarkUpdatesSeen() {
  const queryClient = useQueryClient();
  const { mutate } = useWrite({
    request: (api) => api.POST('/routine/updates/seen'),
    isIdempotent: true,
    isTransient: true,
  });
  return useCallback(async () => {
    await queryClient.cancelQueries(routineQuery);
    queryClient.setQueryData(routineQuery.queryKey, (routine) => {
      if (!routine) return routine;
      const updates = routine.updates.map((update) => ({ ...update, isSeen: true }));
      return { ...routine, updates, hasUnseenUpdate: false };
    });
    mutate();
  }, [mutate, queryClient]);
}
