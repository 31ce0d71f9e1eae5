import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { requestApi } from './client';
import { hasErrorCode } from './errors';
import type { Schemas } from './types';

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

/** `data` is `null` until the user builds a routine. */
export function useRoutine() {
  return useQuery(routineQuery);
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
  return useMutation({
    mutationFn: () => requestApi((api) => api.POST('/routine/build')),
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
  return useMutation({
    mutationFn: ({ period, category, productId }: StepKey & { productId: string }) =>
      requestApi((api) =>
        api.PUT('/routine/{period}/steps/{category}', {
          params: { path: { period, category } },
          body: { productId },
        }),
      ),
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

/** Shows the new order optimistically, and restores the previous one if the request fails. */
export function useReorderSteps() {
  const queryClient = useQueryClient();
  return useMutation({
    // Requests in one scope run in sequence, so the last move is the one that the server keeps.
    scope: { id: 'routine-order' },
    mutationFn: ({ period, categories }: StepOrder) =>
      requestApi((api) =>
        api.PUT('/routine/{period}/order', { params: { path: { period } }, body: { categories } }),
      ),
    onMutate(stepOrder) {
      void queryClient.cancelQueries(routineQuery);
      const previousRoutine = queryClient.getQueryData(routineQuery.queryKey);
      queryClient.setQueryData(
        routineQuery.queryKey,
        (routine) => routine && applyStepOrder(routine, stepOrder),
      );
      return previousRoutine;
    },
    onError(_error, _stepOrder, previousRoutine) {
      queryClient.setQueryData(routineQuery.queryKey, previousRoutine);
      void queryClient.invalidateQueries(routineQuery);
    },
  });
}

export function useMarkUpdatesSeen() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => requestApi((api) => api.POST('/routine/updates/seen')),
    async onMutate() {
      await queryClient.cancelQueries(routineQuery);
      queryClient.setQueryData(routineQuery.queryKey, (routine) => {
        if (!routine) return routine;
        const updates = routine.updates.map((update) => ({ ...update, isSeen: true }));
        return { ...routine, updates, hasUnseenUpdate: false };
      });
    },
  });
}
