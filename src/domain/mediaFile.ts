import { z } from 'zod/v3';
import { sumBy } from '../utils/sumBy';
import type { Attachment } from './contentDocuments';
import type { Lesson } from './course';
import { getFileExtension, sanitizeFileName } from './fileNames';

/** Contains every downloaded file. Relative to the document directory. */
export const MEDIA_DIRECTORY = 'media';
export const MP4_HEADER_BYTE_COUNT = 8;
/** Left free for the diary and the OS. */
const RESERVED_BYTES = 50_000_000;

const mediaSourceSchema = z.object({
  kind: z.enum(['video', 'attachment', 'image']),
  url: z.string(),
  mime: z.string().optional(),
  /** Relative to the document directory, whose location changes with iOS updates. */
  path: z.string(),
});

export const mediaFileSchema = mediaSourceSchema.extend({
  /**
   * `damaged` is a verified video that the player failed on. `unavailable` is an image that
   * cannot be fetched, and that the online text lacks too.
   */
  state: z.enum(['partial', 'complete', 'damaged', 'unavailable']),
  sizeBytes: z.number().optional(),
  version: z.string().optional(),
  /** What iOS produced when the transfer was paused. */
  resumePoint: z.object({ data: z.string(), byteCount: z.number() }).optional(),
});

/** A remote file and the path of its local copy. */
export type MediaSource = z.infer<typeof mediaSourceSchema>;
export type MediaFile = z.infer<typeof mediaFileSchema>;

/** FNV-1a. Each file's directory is named after its identity, so a changed URL starts afresh. */
const hashText = (text: string): string => {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36);
};

export const getAccountDirectory = (uid: string): string =>
  `${MEDIA_DIRECTORY}/${encodeURIComponent(uid)}`;

export const getLessonDirectory = (uid: string, lessonId: string): string =>
  `${getAccountDirectory(uid)}/lessons/${encodeURIComponent(lessonId)}`;

/** Holds this file and its partial copy, and nothing else. */
export const getFileDirectory = ({ path }: MediaSource): string =>
  path.slice(0, path.lastIndexOf('/'));

/** No sanitized name starts with a dot. */
export const getPartialPath = (source: MediaSource): string =>
  `${getFileDirectory(source)}/.partial`;

export const buildVideoSource = (directory: string, url: string): MediaSource => ({
  kind: 'video',
  url: url.trim(),
  path: `${directory}/video-${hashText(url)}/video.mp4`,
});

export const buildAttachmentSource = (directory: string, attachment: Attachment): MediaSource => {
  const { url, mime, name, sizeBytes } = attachment;
  const identity = hashText(`${url} ${name} ${mime} ${sizeBytes}`);
  const path = `${directory}/attachment-${identity}/${sanitizeFileName(attachment)}`;
  return { kind: 'attachment', url: url.trim(), mime, path };
};

export const buildImageSource = (directory: string, url: string): MediaSource => {
  // iOS appends ".png" to a local image path without an extension; decoders ignore the name.
  const extension = getFileExtension({ name: '', mime: '', url }) ?? 'png';
  return { kind: 'image', url, path: `${directory}/image-${hashText(url)}/image.${extension}` };
};

/** The files of a lesson's download, the video first, without duplicates. */
export const listMediaSources = (
  directory: string,
  { videoUrl, attachments }: Lesson,
  imageUrls: string[]
): MediaSource[] => {
  const sources = [
    ...(videoUrl ? [buildVideoSource(directory, videoUrl)] : []),
    ...attachments.map(attachment => buildAttachmentSource(directory, attachment)),
    ...imageUrls.map(url => buildImageSource(directory, url)),
  ];
  return [...new Map(sources.map(source => [source.path, source])).values()];
};

export const sumFileSizes = (files: MediaFile[]): number =>
  sumBy(files, file => file.sizeBytes ?? 0);

/** An MP4 file starts with a box of type `ftyp`, after the box's four-byte length. */
export const hasMp4Header = (firstBytes: Uint8Array): boolean =>
  String.fromCharCode(...firstBytes.subarray(4, MP4_HEADER_BYTE_COUNT)) === 'ftyp';

export const hasSpaceFor = (byteCount: number, availableBytes: number | undefined): boolean =>
  byteCount <= 0 || availableBytes === undefined || availableBytes >= byteCount + RESERVED_BYTES;
