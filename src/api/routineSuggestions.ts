import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { requestApi } from './client';
import { routineKeys, type StepKey } from './routine';
import type { operations } from './schema';
import type { Schemas } from './types';

export type ConcernCoverage = Schemas['ConcernCoverage'];
export type AlternativeSort = NonNullable<
  NonNullable<operations['listAlternatives']['parameters']['query']>['sort']
>;

/** Any change to the routine or the profile alters a suggestion, so none outlives its screen. */
const UNCACHED = { gcTime: 0 };

export function useAlternatives(
  { period, category }: StepKey,
  query: { sort: AlternativeSort; query?: string },
) {
  const path = { period, category };
  return useInfiniteQuery({
    ...UNCACHED,
    queryKey: routineKeys.alternatives(path, query),
    queryFn: ({ pageParam: cursor, signal }) =>
      requestApi(
        (api) =>
          api.GET('/routine/{period}/steps/{category}/alternatives', {
            params: { path, query: { ...query, cursor } },
          }),
        { signal },
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: ({ pages }) => ({
      alternatives: pages.flatMap((page) => page.items),
      totalCount: pages.at(-1)?.totalCount ?? 0,
    }),
  });
}

export function usePlacements(productId: string) {
  const params = { path: { productId } };
  return useQuery({
    ...UNCACHED,
    queryKey: routineKeys.placements(productId),
    queryFn: ({ signal }) =>
      requestApi((api) => api.GET('/routine/placements/{productId}', { params }), { signal }),
  });
}

export function useGentlerProducts(productId: string) {
  const params = { path: { productId } };
  return useQuery({
    ...UNCACHED,
    queryKey: routineKeys.gentlerProducts(productId),
    queryFn: ({ signal }) =>
      requestApi(
        (api) => api.GET('/routine/paused-products/{productId}/gentler-products', { params }),
        { signal },
      ),
    select: ({ products }) => products,
  });
}

/** Needs a routine. */
export function useRoutineConcerns() {
  return useQuery({
    queryKey: routineKeys.concerns,
    queryFn: ({ signal }) => requestApi((api) => api.GET('/routine/concerns'), { signal }),
    select: ({ concerns }) => concerns,
    meta: { persist: 'essential' },
  });
}

export function useShoppingPlan() {
  return useQuery({
    queryKey: routineKeys.shoppingPlan,
    queryFn: ({ signal }) => requestApi((api) => api.GET('/routine/shopping-plan'), { signal }),
    meta: { persist: 'optional' },
  });
}
