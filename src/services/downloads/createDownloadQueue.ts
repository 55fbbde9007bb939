import type { Download } from '../../domain/download';
import { downloadSchema, isPending } from '../../domain/download';
import { buildImageSource, getLessonDirectory } from '../../domain/mediaFile';
import type { RecordStore } from '../../store/createRecordStore';
import { createRecordStore } from '../../store/createRecordStore';
import { logWarning } from '../../utils/logWarning';
import { runDetached } from '../../utils/runDetached';
import { sumBy } from '../../utils/sumBy';
import type { AccountContext } from '../account/createAccountContext';
import type { Catalog } from '../catalog/createCatalog';
import type { AttachmentOpener } from './createAttachmentOpener';
import { createAttachmentOpener } from './createAttachmentOpener';
import type { DownloadRunner } from './createDownloadRunner';
import { createDownloadRunner } from './createDownloadRunner';
import { createMediaStore } from './createMediaStore';

const MAX_CATALOG_AGE_MS = 60_000;

export interface DownloadQueue
  extends AttachmentOpener, Omit<DownloadRunner, 'scheduleDownloads' | 'retryNow'> {
  /** Keyed by lesson id. Change it only through this interface. */
  records: RecordStore<Download>;
  /** The combined size of the lessons' downloads, from the media server. */
  fetchSize(lessonIds: string[]): Promise<number>;
  /** Queues the lessons that have no download or a failed one, and retries interrupted ones. */
  enqueue(lessonIds: string[]): Promise<void>;
  /** Exempts pending downloads from "Wi-Fi only" on the present type of connection. */
  allowCurrentConnection(lessonIds: string[]): Promise<void>;
  /** Cancels the downloads and deletes their files. */
  remove(lessonIds: string[]): Promise<void>;
  /** The URL of the lesson's verified local video, or undefined without one. Never rejects. */
  resolveLocalUrl(lessonId: string): Promise<string | undefined>;
  /** The player could not play the local video. */
  reportDamagedFile(lessonId: string): void;
  /** The local copy of an image in the lesson's text, or undefined when there is none. */
  resolveImageUrl(lessonId: string, imageUrl: string): Promise<string | undefined>;
  countDownloads(): Promise<number>;
}

/** A failure to read local files must not keep the lesson from streaming. */
const ignoreReadFailure = (error: unknown): undefined =>
  void logWarning('Reading a downloaded file failed', error);

export const createDownloadQueue = (context: AccountContext, catalog: Catalog): DownloadQueue => {
  const { uid, storage, lifecycle } = context;
  const records = createRecordStore(storage, 'downloads', downloadSchema);
  const mediaStore = createMediaStore(context, catalog);
  const runner = createDownloadRunner(context, records, mediaStore);
  const fetchedSizes = new Map<string, number>();

  const loadLessonIds = async (): Promise<string[]> => {
    await records.load();
    return [...records.getState().records.keys()];
  };

  /** The change takes effect even when its write fails, as it does on a full disk. */
  const changeRecords: RecordStore<Download>['updateAll'] = async (lessonIds, updater) => {
    await records.load();
    runDetached('Saving downloads', records.updateAll(lessonIds, updater));
    runner.retryNow();
  };

  const enqueue: DownloadQueue['enqueue'] = async lessonIds => {
    await records.load();
    const downloads = [...records.getState().records.values()];
    let queueIndex = Math.max(0, ...downloads.map(download => download.queueIndex));
    await changeRecords(lessonIds, (previous, lessonId) => {
      if (previous && previous.state !== 'failed') return previous;
      queueIndex += 1;
      const bytesTotal = previous?.bytesTotal || (fetchedSizes.get(lessonId) ?? 0);
      const bytesDone = previous && previous.failure !== 'damaged' ? previous.bytesDone : 0;
      return { state: 'queued', queueIndex, bytesDone, bytesTotal };
    });
  };

  const requeueIfDone = async (lessonId: string): Promise<void> => {
    const download = records.get(lessonId);
    if (download?.state !== 'done') return;
    await changeRecords([lessonId], () => ({ ...download, state: 'queued', bytesDone: 0 }));
  };

  const remove: DownloadQueue['remove'] = async lessonIds => {
    await records.load();
    const removals = [records.remove(...lessonIds), ...lessonIds.map(mediaStore.delete)];
    runner.scheduleDownloads();
    await Promise.all(removals);
  };

  const removeInaccessibleDownloads = async (): Promise<void> =>
    remove((await loadLessonIds()).filter(lessonId => !catalog.findLesson(lessonId)));

  const syncWithCatalog = async (): Promise<void> => {
    await removeInaccessibleDownloads();
    for (const lessonId of await loadLessonIds()) {
      if (lifecycle.isDisposed() || (await mediaStore.isCurrent(lessonId))) continue;
      // A running attempt restarts with the lesson's new files.
      mediaStore.cancel(lessonId);
      await requeueIfDone(lessonId);
    }
  };

  /** Also finishes the deletions that an app kill cut short. */
  const restoreQueue = async (): Promise<void> => {
    const [lessonIds, storedIds] = await Promise.all([loadLessonIds(), mediaStore.listLessonIds()]);
    await remove(storedIds.filter(lessonId => !records.get(lessonId)));
    if (lessonIds.length > 0 && (await catalog.courses.refresh(MAX_CATALOG_AGE_MS))) {
      await removeInaccessibleDownloads();
    }
  };

  const resolveLocalUrl = async (lessonId: string): Promise<string | undefined> => {
    await records.load();
    if (!records.get(lessonId) || !catalog.findLesson(lessonId)?.lesson.videoUrl) return undefined;
    const wasDone = records.get(lessonId)?.state === 'done';
    const url = await mediaStore.resolveUrl(lessonId);
    if (wasDone && !url) await requeueIfDone(lessonId);
    return url;
  };

  /** Not downloaded again automatically: a file that this phone cannot decode would loop. */
  const markVideoDamaged = async (lessonId: string): Promise<void> => {
    if (!(await mediaStore.markVideoDamaged(lessonId))) return;
    await changeRecords(
      [lessonId],
      download =>
        download && { ...download, state: 'failed', failure: 'damaged', waitReason: undefined }
    );
  };

  lifecycle.onStart(() => runDetached('Restoring downloads', restoreQueue()));
  // The list changes only when a refresh succeeds.
  lifecycle.onDispose(
    catalog.courses.subscribe(() => runDetached('Updating downloads', syncWithCatalog()))
  );

  return {
    ...createAttachmentOpener(context, mediaStore),
    records,
    enqueue,
    remove,
    isDownloading: runner.isDownloading,
    getPercentDone: runner.getPercentDone,
    getBytesDone: runner.getBytesDone,
    subscribeToProgress: runner.subscribeToProgress,
    countDownloads: async () => (await loadLessonIds()).length,
    resolveLocalUrl: lessonId => resolveLocalUrl(lessonId).catch(ignoreReadFailure),
    reportDamagedFile: lessonId =>
      runDetached('Marking a video as damaged', markVideoDamaged(lessonId)),

    resolveImageUrl: (lessonId, imageUrl) =>
      mediaStore
        .resolveFileUrl(lessonId, buildImageSource(getLessonDirectory(uid, lessonId), imageUrl))
        .catch(ignoreReadFailure),

    fetchSize: async lessonIds => {
      await Promise.all(
        lessonIds.map(async id => fetchedSizes.set(id, await mediaStore.fetchSize(id)))
      );
      return sumBy(lessonIds, lessonId => fetchedSizes.get(lessonId) ?? 0);
    },

    allowCurrentConnection: async lessonIds => {
      const { connectionType } = lifecycle.connectivity.getState();
      if (connectionType !== 'cellular' && connectionType !== 'other') return;
      await changeRecords(lessonIds, download =>
        download && isPending(download)
          ? { ...download, allowedConnectionType: connectionType }
          : download
      );
    },
  };
};
