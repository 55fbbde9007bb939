import type { MediaFile, MediaSource } from '../../domain/mediaFile';
import { getFileDirectory, sumFileSizes } from '../../domain/mediaFile';
import type { DownloadProgress, MediaFiles } from '../../types/mediaStore';
import { sumValues } from '../../utils/sumValues';
import type { Cancellation } from './createCancellation';
import { countReceivedBytes, inspectLessonFile, verifyLocalFile } from './inspectMedia';
import { assertSpaceFor, transferFile } from './transferFile';

interface DownloadJob {
  sources: MediaSource[];
  /** What earlier attempts left on the phone. */
  previousManifest: MediaFile[];
  cancellation: Cancellation;
  allowsBackground: boolean;
  onProgress(progress: DownloadProgress): void;
  saveManifest(manifest: MediaFile[]): void;
}

/** Returns `previous` itself when its local bytes are still usable. */
const planFile = async (
  files: MediaFiles,
  source: MediaSource,
  lessonSources: MediaSource[],
  previous: MediaFile | undefined
): Promise<MediaFile> => {
  if (previous?.state === 'complete' && (await verifyLocalFile(files, previous))) return previous;
  const remote = await inspectLessonFile(files, source, lessonSources);
  // Neither platform checks that a resumed file is unchanged on the server.
  const isResumable =
    previous?.state === 'partial' &&
    previous.sizeBytes === remote.sizeBytes &&
    previous.version === remote.version;
  return isResumable && remote.state === 'partial' ? previous : remote;
};

/** Brings the local files in line with `sources`, one transfer after another. */
export const downloadFiles = async (files: MediaFiles, job: DownloadJob): Promise<void> => {
  const { sources, previousManifest, cancellation, allowsBackground } = job;
  const previousByPath = new Map(previousManifest.map(file => [file.path, file]));
  const manifest = await cancellation.race(
    Promise.all(
      sources.map(source => planFile(files, source, sources, previousByPath.get(source.path)))
    )
  );

  const obsoleteFiles = previousManifest.filter(file => !manifest.includes(file));
  const newFiles = manifest.filter(file => !previousManifest.includes(file));
  for (const file of [...obsoleteFiles, ...newFiles]) {
    await files.deleteDirectory(getFileDirectory(file));
  }
  job.saveManifest([...manifest]);

  const receivedBytes = await Promise.all(manifest.map(file => countReceivedBytes(files, file)));
  const getProgress = (): DownloadProgress => {
    const bytesTotal = sumFileSizes(manifest);
    return { bytesDone: Math.min(sumValues(receivedBytes), bytesTotal), bytesTotal };
  };
  const initialProgress = getProgress();
  job.onProgress(initialProgress);
  assertSpaceFor(files, initialProgress.bytesTotal - initialProgress.bytesDone);

  for (const [index, file] of manifest.entries()) {
    if (file.state !== 'partial') continue;
    const saveFile = (changedFile: MediaFile): void => {
      manifest[index] = changedFile;
      job.saveManifest([...manifest]);
    };
    const reportProgress = (byteCount = 0): void => {
      receivedBytes[index] = byteCount;
      job.onProgress(getProgress());
    };

    cancellation.throwIfRequested();
    // Resume data is valid once: if this transfer fails, the next one starts from zero.
    if (file.resumePoint) saveFile({ ...file, resumePoint: undefined });
    const completeFile = await transferFile(files, file, {
      cancellation,
      allowsBackground,
      onProgress: reportProgress,
      onPause: resumePoint => saveFile({ ...file, resumePoint }),
    });
    saveFile(completeFile);
    reportProgress(completeFile.sizeBytes);
  }
};
