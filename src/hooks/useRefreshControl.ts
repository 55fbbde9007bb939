import { useState } from 'react';

interface RefreshControlProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Shows the pull-to-refresh spinner only for a refresh that the user asked for. */
export const useRefreshControl = (refresh: () => Promise<unknown>): RefreshControlProps => {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void refresh().finally(() => setIsRefreshing(false));
    },
  };
};
