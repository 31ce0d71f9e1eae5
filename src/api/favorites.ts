import { type QueryFunctionContext, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { requestApi } from './client';
import { type ListedProduct, productKeys, removeFit } from './products';
import { type ProfileStamp, stampResponse, useProfileKey, useRefetchOutdated } from './profileKey';
import { usePendingVariables, useWrite } from './useWrite';

interface FavoriteChange {
  product: ListedProduct;
  isFavorite: boolean;
}

type Favorites = ProfileStamp & { items: ListedProduct[] };

const MUTATION_KEY = ['favorites', 'set'];

const favoritesQuery = {
  queryKey: productKeys.favorites,
  queryFn: ({ client, signal }: QueryFunctionContext): Promise<Favorites> =>
    stampResponse(client, () => requestApi((api) => api.GET('/me/favorites'), { signal })),
  meta: { persist: 'optional' },
} as const;

function applyChange(items: ListedProduct[], { product, isFavorite }: FavoriteChange) {
  if (!isFavorite) return items.filter(({ id }) => id !== product.id);
  return items.some(({ id }) => id === product.id) ? items : [removeFit(product), ...items];
}

/** Shows pending changes, which never enter the cache, so a failure leaves the saved list. */
export function useFavorites() {
  const profileKey = useProfileKey();
  const pendingChanges = usePendingVariables<FavoriteChange>(MUTATION_KEY);
  const select = useCallback(
    (favorites: Favorites) => {
      const isOutdated = favorites.profileKey !== profileKey;
      const items = isOutdated ? favorites.items.map(removeFit) : favorites.items;
      return { products: pendingChanges.reduce(applyChange, items), isOutdated };
    },
    [profileKey, pendingChanges],
  );
  const result = useQuery({ ...favoritesQuery, select });
  useRefetchOutdated(productKeys.favorites, result);
  return result;
}

/** Reads the list that the screen's `useFavorites` loads, and sends no request of its own. */
export function useIsFavorite(productId: string): boolean {
  const pendingChange = usePendingVariables<FavoriteChange>(MUTATION_KEY).findLast(
    ({ product }) => product.id === productId,
  );
  const { data: isSaved = false } = useQuery({
    ...favoritesQuery,
    enabled: false,
    select: ({ items }) => items.some(({ id }) => id === productId),
  });
  return pendingChange?.isFavorite ?? isSaved;
}

export function useSetFavorite(onError: (error: Error) => void) {
  const queryClient = useQueryClient();
  const { queryKey } = favoritesQuery;
  return useWrite({
    mutationKey: MUTATION_KEY,
    isIdempotent: true,
    request(api, { product, isFavorite }: FavoriteChange) {
      const params = { path: { productId: product.id } };
      return isFavorite
        ? api.PUT('/me/favorites/{productId}', { params })
        : api.DELETE('/me/favorites/{productId}', { params });
    },
    async onSuccess(_data, change) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Favorites>(
        queryKey,
        (favorites) => favorites && { ...favorites, items: applyChange(favorites.items, change) },
      );
      void queryClient.invalidateQueries({ queryKey });
    },
    onError,
  });
}
