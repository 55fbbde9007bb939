import { useStore } from 'zustand';
import { useAccount } from './useAccount';

/** True while a change is in memory only, because writing it to storage failed. */
export const useHasFailedWrites = (): boolean =>
  useStore(useAccount().storage.writeStatus, status => status.hasFailedWrites);
