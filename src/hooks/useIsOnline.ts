import { useStore } from 'zustand';
import { useAccount } from './useAccount';

export const useIsOnline = (): boolean =>
  useStore(useAccount().lifecycle.connectivity, state => state.connectionType !== 'none');
