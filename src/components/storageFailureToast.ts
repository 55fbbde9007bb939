import { useEffect } from 'react';
import type { AccountStorage } from '../store/createAccountStorage';
import { showToast } from './showToast';

/** Time for a `StorageFailureStrip` to be laid out and to cancel the toast. */
const TOAST_DELAY_MS = 500;

let toastTimer: ReturnType<typeof setTimeout> | undefined;

export const cancelStorageFailureToast = (): void => clearTimeout(toastTimer);

/** Reports a failed write on screens that have no `StorageFailureStrip` in the viewport. */
export const useStorageFailureToast = ({ writeStatus }: AccountStorage): void => {
  useEffect(() => {
    const unsubscribe = writeStatus.subscribe((status, previous) => {
      if (status.hasFailedWrites === previous.hasFailedWrites) return;
      cancelStorageFailureToast();
      if (!status.hasFailedWrites) return;
      toastTimer = setTimeout(
        () => showToast('Couldn’t save. This phone may be out of space.', 'danger'),
        TOAST_DELAY_MS
      );
    });
    return () => {
      unsubscribe();
      cancelStorageFailureToast();
    };
  }, [writeStatus]);
};
