import { usePendingAction } from './usePendingAction';

interface RefreshControlProps {
  isRefreshing: boolean;
  onRefresh: () => Promise<void>;
}

/** Shows the pull-to-refresh spinner only for a refresh that the user asked for. */
export const useRefreshControl = (refresh: () => Promise<unknown>): RefreshControlProps => {
  const { isPending, runAction } = usePendingAction(refresh);
  return { isRefreshing: isPending, onRefresh: runAction };
};
