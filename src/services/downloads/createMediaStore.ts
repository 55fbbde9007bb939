import { z } from 'zod/v3';
import { listImageUrls } from '../../domain/lessonMarkdown';
import type { MediaFile, MediaSource } from '../../domain/mediaFile';
import {
  buildVideoSource,
  getLessonDirectory,
  listMediaSources,
  mediaFileSchema,
  sumFileSizes,
} from '../../domain/mediaFile';
import { createRecordStore } from '../../store/createRecordStore';
import type { MediaStore } from '../../types/mediaStore';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { runDetached } from '../../utils/runDetached';
import type { AccountContext } from '../account/createAccountContext';
import type { Catalog } from '../catalog/createCatalog';
import type { Cancellation } from './createCancellation';
import { createCancellation } from './createCancellation';
import { DownloadError } from './downloadError';
import { downloadFiles } from './downloadFiles';
import { inspectLessonFile, verifyLocalFile } from './inspectMedia';

export interface LessonMediaStore extends MediaStore {
  /** Like `resolveUrl`, for any file of the lesson. */
  resolveFileUrl(lessonId: string, source: MediaSource): Promise<string | undefined>;
  /** Asks the media server for the size of the whole download. */
  fetchSize(lessonId: string): Promise<number>;
  /** False when the lesson's files changed after its download began. */
  isCurrent(lessonId: string): Promise<boolean>;
  /** Makes the next `download` replace the video. False when no complete video is stored. */
  markVideoDamaged(lessonId: string): Promise<boolean>;
  listLessonIds(): Promise<string[]>;
}

export const createMediaStore = (
  { uid, services, storage, lifecycle }: AccountContext,
  catalog: Catalog
): LessonMediaStore => {
  const files = services.mediaFiles;
  const manifests = createRecordStore(storage, 'mediaManifests', z.array(mediaFileSchema));
  const cancellations = new Map<string, Cancellation>();
  const operationQueues = new Map<string, ReturnType<typeof createSerialQueue>>();

  /** A lesson's operations run one at a time, so that a deletion never overlaps a transfer. */
  const runExclusively = <Result>(
    lessonId: string,
    operation: () => Promise<Result>
  ): Promise<Result> => {
    const enqueueOperation = operationQueues.get(lessonId) ?? createSerialQueue();
    operationQueues.set(lessonId, enqueueOperation);
    return enqueueOperation(operation);
  };

  const loadManifest = async (lessonId: string): Promise<MediaFile[]> => {
    await manifests.load();
    return manifests.get(lessonId) ?? [];
  };

  const saveManifest = (lessonId: string, manifest: MediaFile[]): void =>
    runDetached('Saving a media manifest', manifests.save(lessonId, manifest));

  const loadSources = async (lessonId: string): Promise<MediaSource[]> => {
    const bodyText = await catalog.lessonBodies.load(lessonId).catch((error: unknown) => {
      throw new DownloadError('interrupted', `Loading the lesson text failed: ${String(error)}`);
    });
    const lesson = catalog.findLesson(lessonId)?.lesson;
    if (!lesson)
      throw new DownloadError('interrupted', `Lesson "${lessonId}" is not in the catalog`);
    return listMediaSources(getLessonDirectory(uid, lessonId), lesson, listImageUrls(bodyText));
  };

  const resolveFileUrl: LessonMediaStore['resolveFileUrl'] = async (lessonId, { path }) => {
    const file = (await loadManifest(lessonId)).find(candidate => candidate.path === path);
    // The player's failure may have been temporary, and offline there is no other source.
    const isOffline = lifecycle.connectivity.getState().connectionType === 'none';
    const isUsable = file?.state === 'complete' || (file?.state === 'damaged' && isOffline);
    return isUsable && (await verifyLocalFile(files, file)) ? files.getUrl(path) : undefined;
  };

  lifecycle.onDispose(() => cancellations.forEach(cancellation => cancellation.request('pause')));

  return {
    resolveFileUrl,

    resolveUrl: async lessonId => {
      const videoUrl = catalog.findLesson(lessonId)?.lesson.videoUrl;
      if (!videoUrl) return undefined;
      return resolveFileUrl(
        lessonId,
        buildVideoSource(getLessonDirectory(uid, lessonId), videoUrl)
      );
    },

    download: (lessonId, onProgress, { allowsBackground } = { allowsBackground: false }) => {
      const cancellation = createCancellation();
      cancellations.set(lessonId, cancellation);
      return runExclusively(lessonId, async () =>
        downloadFiles(files, {
          sources: await cancellation.race(loadSources(lessonId)),
          previousManifest: await loadManifest(lessonId),
          cancellation,
          allowsBackground,
          onProgress,
          saveManifest: manifest => saveManifest(lessonId, manifest),
        })
      );
    },

    cancel: lessonId => cancellations.get(lessonId)?.request('pause'),

    delete: lessonId => {
      cancellations.get(lessonId)?.request('discard');
      return runExclusively(lessonId, async () => {
        await files.deleteDirectory(getLessonDirectory(uid, lessonId));
        await manifests.remove(lessonId);
      });
    },

    markVideoDamaged: lessonId => {
      cancellations.get(lessonId)?.request('pause');
      return runExclusively(lessonId, async () => {
        const manifest = await loadManifest(lessonId);
        const video = manifest.find(file => file.kind === 'video' && file.state === 'complete');
        if (!video) return false;
        saveManifest(
          lessonId,
          manifest.map(file => (file === video ? { ...file, state: 'damaged' } : file))
        );
        return true;
      });
    },

    fetchSize: async lessonId => {
      const sources = await loadSources(lessonId);
      const manifest = await Promise.all(
        sources.map(source => inspectLessonFile(files, source, sources))
      );
      return sumFileSizes(manifest);
    },

    isCurrent: async lessonId => {
      const joinPaths = (sources: MediaSource[]): string =>
        sources
          .map(source => source.path)
          .sort()
          .join();
      return joinPaths(await loadSources(lessonId)) === joinPaths(await loadManifest(lessonId));
    },

    listLessonIds: async () => {
      await manifests.load();
      return [...manifests.getState().records.keys()];
    },
  };
};
