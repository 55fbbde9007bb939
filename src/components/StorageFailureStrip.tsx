import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../hooks/useAccount';
import { NoticeStrip } from './NoticeStrip';
import { showToast } from './showToast';

/** Shown while a change is in memory only, because writing it to storage failed. */
export const StorageFailureStrip = (): ReactElement | null => {
  const { storage } = useAccount();
  const hasFailedWrites = useStore(storage.writeStatus, status => status.hasFailedWrites);
  if (!hasFailedWrites) return null;

  return (
    <NoticeStrip
      tone="danger"
      message="Your latest changes aren’t saved yet. Free up some space on this phone, then try again."
      actionLabel="Try again"
      onAction={() =>
        storage.retryFailedWrites().catch(() => showToast('Still not able to save.', 'danger'))
      }
    />
  );
};
