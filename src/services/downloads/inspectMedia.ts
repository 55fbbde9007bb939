import { normalizeMimeType } from '../../domain/fileNames';
import type { MediaFile, MediaSource } from '../../domain/mediaFile';
import { getPartialPath, hasMp4Header, MP4_HEADER_BYTE_COUNT } from '../../domain/mediaFile';
import type { MediaFiles } from '../../types/mediaStore';
import { DownloadError } from './downloadError';

const isHtml = (mimeType = ''): boolean => normalizeMimeType(mimeType) === 'text/html';

export const isTemporaryStatus = (status: number): boolean =>
  status >= 500 || status === 408 || status === 429;

/** Reads the size and version from the response headers. Rejects unless they describe the file. */
export const inspectRemoteFile = async (
  files: MediaFiles,
  source: MediaSource
): Promise<MediaFile> => {
  const { kind } = source;
  if (!/^https?:\/\//i.test(source.url)) {
    if (kind === 'image') return { ...source, state: 'unavailable' };
    throw new DownloadError('refused', `The ${kind} URL is neither http: nor https:`);
  }
  const { status, contentType, sizeBytes, version } = await files
    .fetchHeaders(source.url)
    .catch((error: unknown) => {
      throw new DownloadError('interrupted', `The ${kind} request failed: ${String(error)}`);
    });

  const statusMessage = `The ${kind} request returned HTTP ${status}`;
  if (isTemporaryStatus(status)) throw new DownloadError('interrupted', statusMessage);
  if (status >= 300) {
    if (kind === 'image') return { ...source, state: 'unavailable' };
    throw new DownloadError('refused', statusMessage);
  }
  if (isHtml(contentType) && !isHtml(source.mime)) {
    throw new DownloadError('invalidContent', `The ${kind} response is an HTML page`);
  }
  if (kind === 'video' && sizeBytes === undefined) {
    throw new DownloadError('invalidContent', 'The video response states no size');
  }
  return { ...source, state: 'partial', sizeBytes, version };
};

/**
 * Like `inspectRemoteFile`, but an image whose host is unreachable, or whose URL is a web page, is
 * `unavailable`. A response for another of `lessonSources` rules out the connection as the cause.
 */
export const inspectLessonFile = async (
  files: MediaFiles,
  source: MediaSource,
  lessonSources: MediaSource[]
): Promise<MediaFile> => {
  try {
    return await inspectRemoteFile(files, source);
  } catch (error) {
    const otherSource = lessonSources.find(({ kind }) => kind !== 'image');
    if (source.kind !== 'image' || !otherSource) throw error;
    await inspectRemoteFile(files, otherSource);
    // The connection works now, so only a second failure is attributed to the image.
    const headers = await files.fetchHeaders(source.url).catch(() => undefined);
    const isUnavailable =
      !headers || (!isTemporaryStatus(headers.status) && isHtml(headers.contentType));
    if (!isUnavailable) throw error;
    return { ...source, state: 'unavailable' };
  }
};

/** Whether the local file at `path` has the size of `file` and, for a video, an MP4 header. */
export const verifyLocalFile = async (
  files: MediaFiles,
  file: MediaFile,
  path = file.path
): Promise<boolean> => {
  const sizeBytes = await files.getSize(path);
  if (sizeBytes === undefined || sizeBytes !== (file.sizeBytes ?? sizeBytes)) return false;
  if (file.kind !== 'video') return true;
  return hasMp4Header(await files.readFirstBytes(path, MP4_HEADER_BYTE_COUNT));
};

/** The bytes of `file` that the next transfer does not have to fetch. */
export const countReceivedBytes = async (files: MediaFiles, file: MediaFile): Promise<number> => {
  if (file.state === 'complete') return file.sizeBytes ?? 0;
  return (await files.getSize(getPartialPath(file))) ?? file.resumePoint?.byteCount ?? 0;
};
