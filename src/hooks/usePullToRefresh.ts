import { useState } from 'react';

/** Props for a `RefreshControl` or list, whose spinner ignores background refetches. */
export function usePullToRefresh(refetchData?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void refetchData?.().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
