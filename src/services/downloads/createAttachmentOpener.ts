import type { Attachment } from '../../domain/contentDocuments';
import { normalizeMimeType } from '../../domain/fileNames';
import {
  buildAttachmentSource,
  getAccountDirectory,
  getFileDirectory,
  getLessonDirectory,
} from '../../domain/mediaFile';
import { runDetached } from '../../utils/runDetached';
import type { AccountContext } from '../account/createAccountContext';
import type { Cancellation } from './createCancellation';
import { createCancellation } from './createCancellation';
import type { LessonMediaStore } from './createMediaStore';
import { inspectRemoteFile } from './inspectMedia';
import { transferFile } from './transferFile';

export interface AttachmentOpener {
  /** Opens the downloaded copy, or else fetches one on any connection. Replaces a pending call. */
  openAttachment(lessonId: string, attachment: Attachment): Promise<void>;
  /** Makes a pending `openAttachment` reject as `cancelled`, before its viewer opens. */
  cancelAttachment(): void;
}

export const createAttachmentOpener = (
  { uid, services, lifecycle }: AccountContext,
  mediaStore: LessonMediaStore
): AttachmentOpener => {
  const { mediaFiles, fileViewer } = services;
  const temporaryDirectory = `${getAccountDirectory(uid)}/temporary`;
  let pendingCancellation: Cancellation | undefined;

  const cancelAttachment = (): void => pendingCancellation?.request('discard');

  const fetchTemporaryCopy = async (
    attachment: Attachment,
    cancellation: Cancellation
  ): Promise<string> => {
    const source = buildAttachmentSource(temporaryDirectory, attachment);
    // A file reaches its path only after it was verified.
    if ((await mediaFiles.getSize(source.path)) === undefined) {
      const file = await cancellation.race(inspectRemoteFile(mediaFiles, source));
      await mediaFiles.deleteDirectory(getFileDirectory(file));
      await transferFile(mediaFiles, file, { cancellation });
    }
    return mediaFiles.getUrl(source.path);
  };

  // A viewer may still read a copy after it opened, so copies are kept until the next launch.
  lifecycle.onStart(() =>
    runDetached('Deleting temporary attachments', mediaFiles.deleteDirectory(temporaryDirectory))
  );
  lifecycle.onDispose(cancelAttachment);

  return {
    cancelAttachment,
    openAttachment: async (lessonId, attachment) => {
      cancelAttachment();
      const cancellation = createCancellation();
      pendingCancellation = cancellation;
      const source = buildAttachmentSource(getLessonDirectory(uid, lessonId), attachment);
      const fileUrl =
        (await mediaStore.resolveFileUrl(lessonId, source)) ??
        (await fetchTemporaryCopy(attachment, cancellation));
      cancellation.throwIfRequested();
      await fileViewer.openFile(fileUrl, normalizeMimeType(attachment.mime));
    },
  };
};
