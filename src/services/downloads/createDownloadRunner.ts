import type { Download, WaitReason } from '../../domain/download';
import { getPercentDone, getWaitReason, isPending } from '../../domain/download';
import type { RecordStore } from '../../store/createRecordStore';
import type { Unsubscribe } from '../../types/device';
import type { DownloadProgress, MediaStore } from '../../types/mediaStore';
import { createBackoff } from '../../utils/createBackoff';
import { createEmitter } from '../../utils/createEmitter';
import { logWarning } from '../../utils/logWarning';
import { runDetached } from '../../utils/runDetached';
import { sumBy } from '../../utils/sumBy';
import type { AccountContext } from '../account/createAccountContext';
import type { DownloadErrorReason } from './downloadError';
import { getErrorReason } from './downloadError';

const MAX_CONCURRENT_DOWNLOAD_COUNT = 2;

interface Attempt {
  progress?: DownloadProgress;
  allowsBackground: boolean;
  /** Its record was removed, so its result must not reach a new record of the same lesson. */
  isDiscarded: boolean;
}

/** Runs the pending downloads, and keeps each record's state in line with the connection. */
export interface DownloadRunner {
  /** Starts and stops attempts after a change to the records. */
  scheduleDownloads(): void;
  /** Also ends the delay of interrupted downloads. */
  retryNow(): void;
  isDownloading(): boolean;
  /** The combined progress of those lessons that have a download. */
  getPercentDone(lessonIds: string[]): number;
  getBytesDone(lessonIds: string[]): number;
  subscribeToProgress(listener: () => void): Unsubscribe;
}

export const createDownloadRunner = (
  { services, stores, lifecycle }: AccountContext,
  records: RecordStore<Download>,
  mediaStore: MediaStore
): DownloadRunner => {
  const attempts = new Map<string, Attempt>();
  const interruptedIds = new Set<string>();
  const backoff = createBackoff();
  const progressChanges = createEmitter();

  /** A background transfer can move to cellular while the app is suspended and cannot stop it. */
  const isBackgroundAllowed = ({ allowedConnectionType }: Download): boolean =>
    !stores.settings.getState().wifiOnly || allowedConnectionType === 'cellular';

  /** iOS drops a suspended app's foreground transfer with its bytes, unless it was paused. */
  const mustPauseForSuspension = (download: Download): boolean =>
    services.mediaFiles.resumeSource === 'resumeData' &&
    services.appState.getActivity() === 'background' &&
    !isBackgroundAllowed(download);

  const findWaitReason = (lessonId: string, download: Download): WaitReason | undefined =>
    getWaitReason(
      lifecycle.connectivity.getState().connectionType,
      stores.settings.getState().wifiOnly,
      download.allowedConnectionType
    ) ?? (interruptedIds.has(lessonId) ? 'serverUnreachable' : undefined);

  const canRun = (lessonId: string, download: Download): boolean =>
    isPending(download) && !findWaitReason(lessonId, download) && !mustPauseForSuspension(download);

  const stopBlockedAttempts = (): void =>
    attempts.forEach((attempt, lessonId) => {
      const download = records.get(lessonId);
      if (!download) {
        attempt.isDiscarded = true;
        return;
      }
      const needsForegroundSession = attempt.allowsBackground && !isBackgroundAllowed(download);
      if (needsForegroundSession || !canRun(lessonId, download)) mediaStore.cancel(lessonId);
    });

  const applyPendingState = (download: Download | undefined, lessonId: string) => {
    if (!download) return undefined;
    const waitReason = findWaitReason(lessonId, download);
    const runnableState = attempts.has(lessonId) ? 'downloading' : 'queued';
    const state: Download['state'] = waitReason ? 'waitingNetwork' : runnableState;
    const isUnchanged = state === download.state && waitReason === download.waitReason;
    return isUnchanged ? download : { ...download, state, waitReason };
  };

  const scheduleDownloads = (): void => {
    if (lifecycle.isDisposed() || records.getState().status !== 'ready') return;
    stopBlockedAttempts();
    const pending = [...records.getState().records]
      .filter(([, download]) => isPending(download))
      .sort(([, left], [, right]) => left.queueIndex - right.queueIndex);
    for (const [lessonId, download] of pending) {
      if (attempts.size >= MAX_CONCURRENT_DOWNLOAD_COUNT) break;
      if (!attempts.has(lessonId) && canRun(lessonId, download))
        void runAttempt(lessonId, download);
    }
    const pendingIds = pending.map(([lessonId]) => lessonId);
    runDetached('Saving download states', records.updateAll(pendingIds, applyPendingState));
  };

  const retryInterrupted = (): void => {
    interruptedIds.clear();
    scheduleDownloads();
  };

  const retryNow = (): void => {
    backoff.reset();
    retryInterrupted();
  };

  const delayRetry = (lessonId: string, hasAdvanced: boolean): void => {
    if (hasAdvanced) backoff.reset();
    if (hasAdvanced || interruptedIds.size === 0) backoff.scheduleRetry(retryInterrupted);
    interruptedIds.add(lessonId);
  };

  const saveResult = (lessonId: string, { progress }: Attempt, reason?: DownloadErrorReason) => {
    const previous = records.get(lessonId);
    if (!previous) return;
    let download = { ...previous, ...progress };
    if (reason === 'interrupted') {
      delayRetry(lessonId, download.bytesDone > previous.bytesDone);
    } else if (reason !== 'cancelled') {
      const state = reason ? 'failed' : 'done';
      const { queueIndex, bytesDone, bytesTotal } = download;
      download = { state, failure: reason, queueIndex, bytesDone, bytesTotal };
    }
    runDetached('Saving a download', records.save(lessonId, download));
  };

  const runAttempt = async (lessonId: string, download: Download): Promise<void> => {
    const allowsBackground = isBackgroundAllowed(download);
    const attempt: Attempt = { allowsBackground, isDiscarded: false };
    attempts.set(lessonId, attempt);

    const handleProgress = (progress: DownloadProgress): void => {
      attempt.progress = progress;
      const current = records.get(lessonId);
      if (current && !attempt.isDiscarded && current.bytesTotal !== progress.bytesTotal) {
        runDetached('Saving a download size', records.save(lessonId, { ...current, ...progress }));
      }
      progressChanges.emit();
    };

    let reason: DownloadErrorReason | undefined;
    try {
      await mediaStore.download(lessonId, handleProgress, { allowsBackground });
    } catch (error) {
      reason = getErrorReason(error);
      if (reason !== 'cancelled') logWarning(`Downloading lesson "${lessonId}" failed`, error);
    }
    attempts.delete(lessonId);
    if (lifecycle.isDisposed()) return;
    if (!attempt.isDiscarded) saveResult(lessonId, attempt, reason);
    scheduleDownloads();
  };

  const listWithProgress = (lessonIds: string[]): Download[] =>
    lessonIds.flatMap(lessonId => {
      const download = records.get(lessonId);
      const progress = attempts.get(lessonId)?.progress;
      return download && progress ? { ...download, ...progress } : (download ?? []);
    });

  lifecycle.onDispose(
    records.subscribe(({ status }, previous) => {
      if (status !== previous.status) scheduleDownloads();
    })
  );
  lifecycle.onForeground(retryNow);
  lifecycle.onBackground(scheduleDownloads);
  lifecycle.onDispose(backoff.reset);
  lifecycle.onDispose(lifecycle.connectivity.subscribe(retryNow));
  lifecycle.onDispose(
    stores.settings.subscribe((settings, previous) => {
      if (settings.wifiOnly !== previous.wifiOnly) scheduleDownloads();
    })
  );

  return {
    scheduleDownloads,
    retryNow,
    isDownloading: () => attempts.size > 0,
    subscribeToProgress: progressChanges.subscribe,
    getPercentDone: lessonIds => getPercentDone(listWithProgress(lessonIds)),
    getBytesDone: lessonIds => sumBy(listWithProgress(lessonIds), download => download.bytesDone),
  };
};
