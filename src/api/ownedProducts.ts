import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { requestApi } from './client';
import { productKeys } from './products';
import { stampResponse, useProfileKey, useRefetchOutdated } from './profileKey';
import { routineKeys } from './routine';
import type { Schemas } from './types';
import { useWrite } from './useWrite';

export type OwnedProduct = Schemas['OwnedProduct'];

const ownedProductsQuery = queryOptions({
  queryKey: routineKeys.ownedProducts,
  queryFn: ({ client, signal }) =>
    stampResponse(client, () => requestApi((api) => api.GET('/owned-products'), { signal })),
  meta: { persist: 'essential' },
});

/** `isOutdated` means that the products' conflicts predate a profile change. */
export function useOwnedProducts() {
  const profileKey = useProfileKey();
  const select = useCallback(
    (data: { products: OwnedProduct[]; profileKey: string }) => ({
      products: data.products,
      isOutdated: data.profileKey !== profileKey,
    }),
    [profileKey],
  );
  const query = useQuery({ ...ownedProductsQuery, select });
  useRefetchOutdated(routineKeys.ownedProducts, query);
  return query;
}

/** Returns a function that caches the product `id`, or its removal, and refreshes the routine. */
function useCacheOwnedProduct() {
  const queryClient = useQueryClient();
  return async (id: string, product?: OwnedProduct) => {
    await queryClient.cancelQueries(ownedProductsQuery);
    queryClient.setQueryData(ownedProductsQuery.queryKey, (data) => {
      const otherProducts = data?.products.filter((other) => other.id !== id) ?? [];
      return data && { ...data, products: product ? [...otherProducts, product] : otherProducts };
    });
    void queryClient.invalidateQueries({ queryKey: routineKeys.all });
    void queryClient.invalidateQueries({ queryKey: productKeys.shop });
  };
}

export function useOwnCatalogProduct() {
  const cacheProduct = useCacheOwnedProduct();
  return useWrite({
    request: (api, id: string) =>
      api.PUT('/owned-products/catalog/{id}', { params: { path: { id } } }),
    isIdempotent: true,
    onSuccess: (product) => cacheProduct(product.id, product),
  });
}

/** Creates a custom product, or replaces the one with `id`. */
export function useSaveCustomProduct(id: string | undefined) {
  const cacheProduct = useCacheOwnedProduct();
  return useWrite({
    request: (api, body: Schemas['ProductDescription']) =>
      id
        ? api.PUT('/owned-products/custom/{id}', { params: { path: { id } }, body })
        : api.POST('/owned-products/custom', { body }),
    isIdempotent: id !== undefined,
    onSuccess: (product) => cacheProduct(product.id, product),
  });
}

export function useDeleteOwnedProduct() {
  const cacheProduct = useCacheOwnedProduct();
  return useWrite({
    request: (api, id: string) => api.DELETE('/owned-products/{id}', { params: { path: { id } } }),
    isIdempotent: true,
    onSuccess: (_data, id) => cacheProduct(id),
  });
}
