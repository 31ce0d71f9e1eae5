import {
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
} from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>;
  gcTime?: number;
  staleTime?: number;
  /** Shows the previous key's items while this key loads, if it returns true for that key. */
  isContinuationOf?: (previousKey: QueryKey) => boolean;
  meta?: QueryMeta;
}

export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>, string | null>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** A list route as an infinite query whose `data` is the items of the pages loaded so far. */
export function usePagedQuery<Item>({
  fetchPage,
  isContinuationOf,
  ...options
}: PagedQueryOptions<Item>) {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: (previousData, previousQuery) =>
      previousQuery && isContinuationOf?.(previousQuery.queryKey) ? previousData : undefined,
    select: flattenPages<Item>,
  });
}
