import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../../store/createRecordStore';
import { createBackoff } from '../../utils/createBackoff';
import { logWarning } from '../../utils/logWarning';
import type { Lifecycle } from '../account/createLifecycle';

export type UploadStatus = 'idle' | 'uploading' | 'failed';

export interface ProgressUploader {
  status: ReadonlyStore<UploadStatus>;
  /** Attempts every unsynced row and never rejects. A failure is retried with backoff. */
  uploadNow(): Promise<void>;
}

interface UploaderDependencies {
  lifecycle: Lifecycle;
  listLessonIds(): string[];
  uploadLesson(lessonId: string): Promise<void>;
}

export const createProgressUploader = ({
  lifecycle,
  listLessonIds,
  uploadLesson,
}: UploaderDependencies): ProgressUploader => {
  const status = createStore<UploadStatus>(() => 'idle');
  const backoff = createBackoff();
  let currentPass = Promise.resolve();
  let queuedPass: Promise<void> | undefined;

  const runPass = async (): Promise<void> => {
    queuedPass = undefined;
    if (lifecycle.isDisposed()) return;
    const lessonIds = listLessonIds();
    if (lessonIds.length > 0) status.setState('uploading');
    const results = await Promise.allSettled(lessonIds.map(uploadLesson));
    if (lifecycle.isDisposed()) return;

    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
      logWarning('Progress upload failed', failure.reason);
      backoff.scheduleRetry(uploadNow);
    } else {
      backoff.reset();
    }
    status.setState(failure ? 'failed' : 'idle');
  };

  // Passes never overlap. Requests made during one share the next.
  const uploadNow = (): Promise<void> => (queuedPass ??= currentPass = currentPass.then(runPass));

  lifecycle.onDispose(backoff.reset);
  return { status, uploadNow };
};
