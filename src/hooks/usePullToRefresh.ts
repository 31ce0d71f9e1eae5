import { useState } from 'react';

/** Props for a `RefreshControl` or list, whose spinner ignores background refetches. */
export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void refresh?.().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
