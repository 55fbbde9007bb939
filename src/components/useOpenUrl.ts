import { useCallback } from 'react';
import { useServices } from '../hooks/useServices';
import { showToast } from './showToast';

/** Returns a function that opens a checked URL outside the app, and says so when it cannot. */
export const useOpenUrl = (): ((url: string) => void) => {
  const { links } = useServices();
  return useCallback(
    url =>
      void links.openUrl(url).catch(() => showToast('No app on this phone can open that link.')),
    [links]
  );
};
