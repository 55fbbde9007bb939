import { z } from 'zod/v3';
import type { ReadonlyStore } from '../../store/createRecordStore';
import { createValueStore } from '../../store/createValueStore';
import { createBackoff } from '../../utils/createBackoff';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { logWarning } from '../../utils/logWarning';
import { runDetached } from '../../utils/runDetached';
import type { AccountContext } from '../account/createAccountContext';
import { subscribeWithRetry } from '../account/subscribeWithRetry';

const visibilitySchema = z.object({
  isHidden: z.boolean(),
  /** `isHidden` is a choice on this phone that the server has not confirmed. */
  isPending: z.boolean(),
});

export interface RankingVisibility {
  visibility: ReadonlyStore<z.infer<typeof visibilitySchema>>;
  /** Saves on the phone, then uploads. */
  setHidden(isHidden: boolean): void;
  hasPendingChange(): boolean;
  /** Uploads a pending choice and never rejects. A failure is retried with backoff. */
  uploadNow(): Promise<void>;
}

export const createRankingVisibility = ({
  uid,
  services,
  storage,
  lifecycle,
}: AccountContext): RankingVisibility => {
  const visibility = createValueStore(storage, 'rankingVisibility', visibilitySchema, {
    isHidden: false,
    isPending: false,
  });
  const backoff = createBackoff();
  // Uploads never overlap, so the last choice is the last write.
  const enqueue = createSerialQueue();

  const uploadPendingChoice = async (): Promise<void> => {
    await visibility.load();
    const choice = visibility.getState();
    if (!choice.isPending || lifecycle.isDisposed()) return;
    await services.ranking.saveHiddenFlag(uid, choice.isHidden);
    await visibility.update(current =>
      current.isHidden === choice.isHidden ? { ...current, isPending: false } : current
    );
  };

  const uploadNow = (): Promise<void> =>
    enqueue(uploadPendingChoice).then(backoff.reset, (error: unknown) => {
      logWarning('Uploading hiddenFromRanking failed', error);
      if (!lifecycle.isDisposed()) backoff.scheduleRetry(uploadNow);
    });

  const receiveServerFlag = (isHidden: boolean): void =>
    runDetached(
      'Saving hiddenFromRanking',
      visibility.update(current =>
        current.isPending || current.isHidden === isHidden ? current : { ...current, isHidden }
      )
    );

  lifecycle.onStart(() =>
    lifecycle.onDispose(
      subscribeWithRetry<boolean>(
        observer => services.ranking.subscribeToHiddenFlag(uid, observer),
        receiveServerFlag
      )
    )
  );
  lifecycle.onSyncOpportunity(uploadNow);
  lifecycle.onDispose(backoff.reset);

  return {
    visibility,
    uploadNow,
    hasPendingChange: () => visibility.getState().isPending,
    setHidden: isHidden =>
      runDetached(
        'Saving hiddenFromRanking',
        visibility.set({ isHidden, isPending: true }).finally(uploadNow)
      ),
  };
};
