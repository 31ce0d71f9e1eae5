import { type InfiniteData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { requestApi } from './client';
import { type ProfileStamp, stampResponse, useProfileKey, useRefetchOutdated } from './profileKey';
import type { operations } from './schema';
import type { Schemas } from './types';

export type ProductSummary = Schemas['ProductSummary'];
export type ProductQuery = NonNullable<operations['listProducts']['parameters']['query']>;

/** `fit` is absent where it predates a change to the profile. */
type WithOptionalFit<Item extends { fit: unknown }> = Omit<Item, 'fit'> & { fit?: Item['fit'] };

export type Product = WithOptionalFit<Schemas['Product']>;
export type ListedProduct = WithOptionalFit<Schemas['ProductCard']> & {
  priceDrop?: Schemas['PriceDrop'] | null;
};

type ProductPages = InfiniteData<Schemas['ProductPage'] & ProfileStamp>;

export const productKeys = {
  all: ['products'],
  list: (query: ProductQuery) => ['products', 'list', query],
  facets: ['products', 'facets'],
  detail: (id: string) => ['products', 'detail', id],
  imageHosts: ['products', 'image-hosts'],
  shop: ['products', 'shop'],
  favorites: ['products', 'favorites'],
} as const;

export const removeFit = <Item>(item: Item) => ({ ...item, fit: undefined });

function mergePages({ pages }: ProductPages, profileKey: string) {
  const isOutdated = pages.some((page) => page.profileKey !== profileKey);
  // A price that changes between two requests can put its product on both pages.
  const entries = pages.flatMap((page) => page.items).map((item) => [item.id, item] as const);
  const products: ListedProduct[] = [...new Map(entries).values()];
  const { totalCount = 0, searchedText = null, ignoredWords = [] } = pages.at(-1) ?? {};
  return {
    products: isOutdated ? products.map(removeFit) : products,
    totalCount,
    searchedText,
    ignoredWords,
    isOutdated,
  };
}

export function useProducts(query: ProductQuery, { isEnabled }: { isEnabled: boolean }) {
  const profileKey = useProfileKey();
  const queryKey = productKeys.list(query);
  const result = useInfiniteQuery({
    queryKey,
    queryFn: ({ client, pageParam: cursor, signal }) =>
      stampResponse(client, () =>
        requestApi((api) => api.GET('/products', { params: { query: { ...query, cursor } } }), {
          signal,
        }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: useCallback((pages: ProductPages) => mergePages(pages, profileKey), [profileKey]),
    enabled: isEnabled,
    meta: { persist: 'optional' },
  });
  useRefetchOutdated(queryKey, result);
  // Being in this list is itself a verdict.
  const isHidden = query.forMySkin === 'true' && result.data?.isOutdated;
  return { ...result, data: isHidden ? undefined : result.data };
}

export function useProductFacets() {
  return useQuery({
    queryKey: productKeys.facets,
    queryFn: ({ signal }) => requestApi((api) => api.GET('/products/facets'), { signal }),
    meta: { persist: 'optional' },
  });
}

export function useProduct(id: string) {
  const profileKey = useProfileKey();
  const result = useQuery({
    queryKey: productKeys.detail(id),
    queryFn: ({ client, signal }) =>
      stampResponse(client, () =>
        requestApi((api) => api.GET('/products/{id}', { params: { path: { id } } }), { signal }),
      ),
    select(product): Product & { isOutdated: boolean } {
      const isOutdated = product.profileKey !== profileKey;
      return { ...(isOutdated ? removeFit(product) : product), isOutdated };
    },
    meta: { persist: 'optional' },
  });
  useRefetchOutdated(productKeys.detail(id), result);
  return result;
}

/** Every row is a verdict, so `data` is absent while it predates a change to the profile. */
export function useShop() {
  const profileKey = useProfileKey();
  const result = useQuery({
    queryKey: productKeys.shop,
    queryFn: ({ client, signal }) =>
      stampResponse(client, () => requestApi((api) => api.GET('/shop'), { signal })),
    select: (shop) => ({ ...shop, isOutdated: shop.profileKey !== profileKey }),
    meta: { persist: 'optional' },
  });
  useRefetchOutdated(productKeys.shop, result);
  return { ...result, data: result.data?.isOutdated ? undefined : result.data };
}

/** The other sites from which the app loads product photos. It needs no session. */
export function useImageHosts() {
  return useQuery({
    queryKey: productKeys.imageHosts,
    queryFn: ({ signal }) => requestApi((api) => api.GET('/product-images/hosts'), { signal }),
    select: ({ hosts }) => hosts,
    staleTime: 0,
  });
}
