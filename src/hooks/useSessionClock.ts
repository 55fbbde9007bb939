import { useStore } from 'zustand';
import { useAccount } from './useAccount';

/** Renders again only on the ticks of the live session's clock that change the selection. */
export const useSessionClock = <Selection>(selector: (now: number) => Selection): Selection =>
  useStore(useAccount().sessionGuide.now, selector);
