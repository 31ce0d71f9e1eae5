import { useState } from 'react';
import { useRefreshOnReturn } from './useRefreshOnReturn';

/**
 * Props for a `RefreshControl` or list, whose spinner ignores background refetches. Also refetches
 * when the user returns to the screen, unless `isFresh`.
 */
export function usePullToRefresh(refetchData?: () => Promise<unknown>, { isFresh = false } = {}) {
  useRefreshOnReturn(isFresh ? undefined : refetchData);
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void refetchData?.().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
