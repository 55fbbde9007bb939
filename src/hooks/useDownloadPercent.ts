import { useSyncExternalStore } from 'react';
import { useAccount } from './useAccount';

/** Renders on each whole percent: call it only in the component that draws the value. */
export const useDownloadPercent = (lessonIds: string[]): number => {
  const { downloads } = useAccount();
  return useSyncExternalStore(downloads.subscribeToProgress, () =>
    downloads.getPercentDone(lessonIds)
  );
};
