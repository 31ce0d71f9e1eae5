import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { ApiError } from './errors';
import { productKeys } from './products';
import { stampResponse } from './profileKey';
import {
  type Period,
  REORDER_MUTATION_KEY,
  type Routine,
  routineKeys,
  routineQuery,
  type StepKey,
  type StepOrder,
} from './routine';
import type { Schemas } from './types';
import { useWrite, type WriteOptions } from './useWrite';

const toPathParams = ({ period, category }: StepKey) => ({
  params: { path: { period, category } },
});

async function cacheRoutine(queryClient: QueryClient, routine: Routine): Promise<void> {
  // A read that started before the write would replace its response.
  await queryClient.cancelQueries(routineQuery);
  queryClient.setQueryData(
    routineQuery.queryKey,
    await stampResponse(queryClient, async () => routine),
  );
  void queryClient.invalidateQueries({
    queryKey: routineKeys.all,
    predicate: ({ queryKey }) => queryKey[1] !== routineKeys.current[1],
  });
  void queryClient.invalidateQueries({ queryKey: productKeys.shop });
}

/** A write that responds with the routine. */
function useRoutineWrite<Variables = void>(options: WriteOptions<Routine, Variables>) {
  const queryClient = useQueryClient();
  return useWrite({
    ...options,
    onSuccess: (routine) => cacheRoutine(queryClient, routine),
    onError(error) {
      // A rejection means that what the screen offered is out of date.
      const queryKey = error instanceof ApiError ? routineKeys.all : routineKeys.current;
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useBuildRoutine() {
  return useRoutineWrite({
    request: (api, pace: Schemas['Pace']) => api.POST('/routine/build', { body: { pace } }),
  });
}

export function useChangePace() {
  return useRoutineWrite({
    request: (api, pace: Schemas['Pace']) => api.PUT('/routine/pace', { body: { pace } }),
    isIdempotent: true,
  });
}

export function useSwapProduct() {
  return useRoutineWrite({
    request: (api, { productId, ...step }: StepKey & { productId: string }) =>
      api.PUT('/routine/{period}/steps/{category}', { ...toPathParams(step), body: { productId } }),
    isIdempotent: true,
  });
}

export function useAddStep() {
  return useRoutineWrite({
    request: (api, body: { productId: string; periods: Period[] }) =>
      api.POST('/routine/steps', { body }),
  });
}

export function useReorderSteps() {
  return useRoutineWrite({
    mutationKey: REORDER_MUTATION_KEY,
    request: (api, { period, categories }: StepOrder) =>
      api.PUT('/routine/{period}/order', { params: { path: { period } }, body: { categories } }),
    isIdempotent: true,
  });
}

export function useRemoveStep() {
  return useRoutineWrite({
    request: (api, step: StepKey) =>
      api.DELETE('/routine/{period}/steps/{category}', toPathParams(step)),
  });
}

export function useRestoreStep() {
  return useRoutineWrite({
    request: (api, step: StepKey) =>
      api.POST('/routine/{period}/steps/{category}/restore', toPathParams(step)),
  });
}

export function useStartStep() {
  return useRoutineWrite({
    request: (api, step: StepKey) =>
      api.POST('/routine/{period}/steps/{category}/start', toPathParams(step)),
  });
}

export function usePauseProduct() {
  return useRoutineWrite({
    request: (api, productId: string) =>
      api.POST('/routine/paused-products', { body: { productId } }),
  });
}
