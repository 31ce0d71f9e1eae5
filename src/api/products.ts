import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { requestApi } from './client';
import type { operations } from './schema';
import type { Schemas } from './types';

export type Product = Schemas['Product'];
export type ProductSummary = Schemas['ProductSummary'];
export type ProductQuery = NonNullable<operations['listProducts']['parameters']['query']>;

type ProductPages = InfiniteData<Schemas['ProductPage']>;

export const productKeys = {
  all: ['products'],
  lists: ['products', 'list'],
  list: (query: ProductQuery) => ['products', 'list', query],
  facets: ['products', 'facets'],
  detail: (id: string) => ['products', 'detail', id],
} as const;

/** A price that changes between two requests can put its product on both pages. */
function mergePages({ pages }: ProductPages) {
  const entries = pages
    .flatMap((page) => page.items)
    .map((product) => [product.id, product] as const);
  return { products: [...new Map(entries).values()], totalCount: pages.at(-1)?.totalCount ?? 0 };
}

/** Keeps the previous results on screen until those of a changed `query` arrive. */
export function useProducts(query: ProductQuery) {
  return useInfiniteQuery({
    queryKey: productKeys.list(query),
    queryFn: ({ pageParam: cursor, signal }) =>
      requestApi((api) => api.GET('/products', { params: { query: { ...query, cursor } } }), {
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: mergePages,
    placeholderData: keepPreviousData,
    meta: { persist: 'optional' },
  });
}

export function useProductFacets() {
  return useQuery({
    queryKey: productKeys.facets,
    queryFn: ({ signal }) => requestApi((api) => api.GET('/products/facets'), { signal }),
    meta: { persist: 'optional' },
  });
}

export function useProduct(id: string) {
  return useQuery({
    queryKey: productKeys.detail(id),
    queryFn: ({ signal }) =>
      requestApi((api) => api.GET('/products/{id}', { params: { path: { id } } }), { signal }),
    meta: { persist: 'optional' },
  });
}

/** The product from a cached list, so that its detail can render before the response arrives. */
export function useCachedProductSummary(id: string): ProductSummary | undefined {
  return useQueryClient()
    .getQueriesData<ProductPages>({ queryKey: productKeys.lists })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((product) => product.id === id);
}
