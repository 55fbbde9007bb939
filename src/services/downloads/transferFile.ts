import type { MediaFile } from '../../domain/mediaFile';
import { getFileDirectory, getPartialPath, hasSpaceFor } from '../../domain/mediaFile';
import type { MediaFiles, Transfer } from '../../types/mediaStore';
import { logWarning } from '../../utils/logWarning';
import { withTimeout } from '../../utils/withTimeout';
import type { Cancellation } from './createCancellation';
import { DownloadError } from './downloadError';
import { isTemporaryStatus, verifyLocalFile } from './inspectMedia';

const PAUSE_TIMEOUT_MS = 5_000;
const RANGE_NOT_SATISFIABLE = 416;

interface TransferOptions {
  cancellation: Cancellation;
  allowsBackground?: boolean;
  onProgress?(byteCount: number): void;
  onPause?(resumePoint: NonNullable<MediaFile['resumePoint']>): void;
}

export const assertSpaceFor = (files: MediaFiles, byteCount: number): void => {
  const availableBytes = files.getAvailableBytes();
  if (!hasSpaceFor(byteCount, availableBytes)) {
    throw new DownloadError('noSpace', `${byteCount} bytes needed, ${availableBytes} available`);
  }
};

/** Android ignores a pause that arrives before its request has started, hence the timeout. */
const pauseTransfer = (transfer: Transfer): Promise<string | undefined> =>
  withTimeout(transfer.pause(), PAUSE_TIMEOUT_MS).catch((error: unknown) => {
    logWarning('Pausing a transfer failed', error);
    transfer.cancel();
    return undefined;
  });

const selectResumeData = (
  { resumeSource }: MediaFiles,
  { sizeBytes = 0, resumePoint }: MediaFile,
  partialBytes = 0
): string | undefined => {
  if (resumeSource === 'resumeData') return resumePoint?.data;
  return partialBytes > 0 && partialBytes < sizeBytes ? String(partialBytes) : undefined;
};

/** The platforms report neither a status nor a full disk other than in the message text. */
const throwTransferError = async (
  files: MediaFiles,
  file: MediaFile,
  wasResumed: boolean,
  cause: unknown
): Promise<never> => {
  const message = `The ${file.kind} transfer failed: ${String(cause)}`;
  const status = Number(/HTTP (\d{3})/.exec(message)?.[1]);
  if (status === RANGE_NOT_SATISFIABLE) await files.deleteDirectory(getFileDirectory(file));
  if (status && !wasResumed && !isTemporaryStatus(status)) {
    throw new DownloadError('refused', message);
  }
  const partialBytes = (await files.getSize(getPartialPath(file))) ?? 0;
  assertSpaceFor(files, Math.max((file.sizeBytes ?? 0) - partialBytes, 1));
  throw new DownloadError('interrupted', message);
};

const receivePartialFile = async (
  files: MediaFiles,
  file: MediaFile,
  resumeData: string | undefined,
  { cancellation, allowsBackground = false, onProgress, onPause }: TransferOptions
): Promise<void> => {
  cancellation.throwIfRequested();
  let byteCount = file.resumePoint?.byteCount ?? 0;
  const transfer = files.startTransfer({
    url: file.url,
    path: getPartialPath(file),
    resumeData,
    allowsBackground,
    onProgress: receivedBytes => {
      byteCount = receivedBytes;
      onProgress?.(receivedBytes);
    },
  });

  try {
    await cancellation.race(transfer.completion);
  } catch (error) {
    const mode = cancellation.getMode();
    if (!mode) await throwTransferError(files, file, resumeData !== undefined, error);
    if (mode === 'discard') transfer.cancel();
    const data = mode === 'pause' ? await pauseTransfer(transfer) : undefined;
    if (data && files.resumeSource === 'resumeData') onPause?.({ data, byteCount });
    cancellation.throwIfRequested();
  }
};

/** Receives the rest of `file` under a temporary name, verifies it and moves it to its path. */
export const transferFile = async (
  files: MediaFiles,
  file: MediaFile,
  options: TransferOptions
): Promise<MediaFile> => {
  const partialPath = getPartialPath(file);
  const partialBytes = await files.getSize(partialPath);
  if (partialBytes === undefined || partialBytes !== file.sizeBytes) {
    await receivePartialFile(files, file, selectResumeData(files, file, partialBytes), options);
  }

  if (!(await verifyLocalFile(files, file, partialPath))) {
    await files.deleteDirectory(getFileDirectory(file));
    throw new DownloadError('invalidContent', `The ${file.kind} has a wrong size or header`);
  }
  await files.moveFile(partialPath, file.path);
  const sizeBytes = await files.getSize(file.path);
  return { ...file, state: 'complete', sizeBytes, resumePoint: undefined };
};
