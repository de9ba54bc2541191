import { useState } from 'react';

/** Shows the spinner for a pull only, not for a refetch in the background. */
export function usePullToRefresh(refetch: (() => PromiseLike<unknown>) | undefined): {
  refreshing: boolean;
  onRefresh: () => Promise<void>;
} {
  const [refreshing, setRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setRefreshing(true);
    await refetch?.();
    setRefreshing(false);
  }
  return { refreshing, onRefresh: handleRefresh };
}
