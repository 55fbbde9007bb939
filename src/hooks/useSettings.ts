import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '../domain/settings';
import { runDetached } from '../utils/runDetached';
import { useAccount } from './useAccount';

export const useSettings = <Selection>(selector: (settings: Settings) => Selection): Selection =>
  useStore(useAccount().stores.settings, selector);

export const useChangeSettings = (): ((change: Partial<Settings>) => void) => {
  const { settings } = useAccount().stores;
  return useCallback(
    change =>
      runDetached(
        'Saving settings',
        settings.update(previous => ({ ...previous, ...change }))
      ),
    [settings]
  );
};
