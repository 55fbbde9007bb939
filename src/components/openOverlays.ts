import { useEffect } from 'react';
import { create } from 'zustand';

const useOverlayCount = create(() => 0);

/** Counts the caller as an open native modal while `isOpen` is true. */
export const useOverlayRegistration = (isOpen: boolean): void => {
  useEffect(() => {
    if (!isOpen) return;
    useOverlayCount.setState(count => count + 1);
    return () => useOverlayCount.setState(count => count - 1);
  }, [isOpen]);
};

/** iOS presents one modal at a time, so a dialog that opens by itself must wait for the others. */
export const useHasOpenOverlay = (): boolean => useOverlayCount(count => count > 0);
