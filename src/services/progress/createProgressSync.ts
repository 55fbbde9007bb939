import type { ProgressChange, ServerProgress } from '../../domain/lessonProgress';
import {
  applyLocalChange,
  applyServerRow,
  applyUploadResult,
  mergeLessonProgress,
} from '../../domain/lessonProgress';
import { runDetached } from '../../utils/runDetached';
import type { AccountContext } from '../account/createAccountContext';
import { subscribeWithRetry } from '../account/subscribeWithRetry';
import type { Catalog } from '../catalog/createCatalog';
import type { ProgressUploader } from './createProgressUploader';
import { createProgressUploader } from './createProgressUploader';
import { uploadProgressRow } from './uploadProgressRow';

/** Keeps `stores.progress` and the server's rows the same. */
export interface ProgressSync extends ProgressUploader {
  /** Saves on the phone only. An unchanged position leaves `updatedAt` alone. */
  savePosition(lessonId: string, positionSec: number): void;
  /** Saves and uploads. */
  markComplete(lessonId: string): void;
  /** The dirty rows whose lesson is still in a purchased course. */
  listUnsyncedLessonIds(): string[];
}

export const createProgressSync = (
  { uid, services, stores, lifecycle }: AccountContext,
  catalog: Catalog
): ProgressSync => {
  const store = stores.progress;
  const latestServerRows = new Map<string, ServerProgress>();

  const listUnsyncedLessonIds = (): string[] => {
    const isCatalogUnknown = !catalog.courses.getItems();
    const lessonIds: string[] = [];
    store.getState().records.forEach((row, lessonId) => {
      if (row.dirty && (isCatalogUnknown || catalog.findLesson(lessonId))) lessonIds.push(lessonId);
    });
    return lessonIds;
  };

  const uploadLesson = async (lessonId: string): Promise<void> => {
    const uploaded = store.get(lessonId);
    if (!uploaded) return;
    const stored = await uploadProgressRow(services.progress, uid, lessonId, uploaded);
    if (lifecycle.isDisposed()) return;
    // The listener may have delivered a newer row that lost to this phone's fast clock.
    const server = mergeLessonProgress(stored, latestServerRows.get(lessonId));
    await store.update(lessonId, local => applyUploadResult(local, uploaded, server));
  };

  const uploader = createProgressUploader({
    lifecycle,
    listLessonIds: listUnsyncedLessonIds,
    uploadLesson,
  });

  const saveChange = (lessonId: string, change: ProgressChange): void =>
    runDetached(
      'Saving progress',
      store.update(lessonId, local => applyLocalChange(local, change, Date.now()))
    );

  const receiveServerRows = (rows: Map<string, ServerProgress>): void => {
    rows.forEach((row, lessonId) => latestServerRows.set(lessonId, row));
    runDetached(
      'Saving server progress',
      store.updateAll(rows.keys(), (local, lessonId) => {
        const row = rows.get(lessonId);
        return row && applyServerRow(local, row);
      })
    );
  };

  lifecycle.onStart(() =>
    lifecycle.onDispose(
      subscribeWithRetry(observer => services.progress.subscribe(uid, observer), receiveServerRows)
    )
  );
  lifecycle.onSyncOpportunity(uploader.uploadNow);
  lifecycle.onBackground(uploader.uploadNow);
  catalog.courses.subscribe(uploader.uploadNow);

  return {
    ...uploader,
    listUnsyncedLessonIds,
    savePosition: (lessonId, positionSec) => {
      if (!Number.isFinite(positionSec)) return;
      saveChange(lessonId, { positionSec: Math.max(0, Math.floor(positionSec)) });
    },
    markComplete: lessonId => {
      saveChange(lessonId, { completed: true });
      void uploader.uploadNow();
    },
  };
};
