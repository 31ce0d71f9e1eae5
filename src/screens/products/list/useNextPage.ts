import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { useProducts } from '@/api/products';

/**
 * Returns the list's `onEndReached`. A list reports its end only once, so the page that it asked
 * for stays requested across a refetch, a failure and a reconnection, until it has loaded.
 */
export function useNextPage(query: ReturnType<typeof useProducts>): () => void {
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const productCount = query.data?.products.length;
  const [productCountAtEnd, setProductCountAtEnd] = useState(-1);
  const isRequested = hasNextPage && productCount === productCountAtEnd;

  useEffect(() => {
    if (!isRequested || isFetching) return;
    const loadPage = () => void fetchNextPage({ cancelRefetch: false });
    if (isError) return onlineManager.subscribe((isOnline) => isOnline && loadPage());
    loadPage();
  }, [isRequested, isFetching, isError, fetchNextPage]);

  return () => setProductCountAtEnd(productCount ?? -1);
}
