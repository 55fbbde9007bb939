import type { ServerProgress } from '../../domain/lessonProgress';
import { mergeLessonProgress } from '../../domain/lessonProgress';
import type { ProgressService } from '../../types/backend';

/** Merges `row` into the server's row and returns what the server then holds. */
export const uploadProgressRow = async (
  progressService: ProgressService,
  uid: string,
  lessonId: string,
  row: ServerProgress
): Promise<ServerProgress> => {
  const result = await progressService.updateRow(uid, lessonId, serverRow =>
    mergeLessonProgress(row, serverRow)
  );
  if (result !== 'refused') return result;

  // The rules refuse a time in the future, which a phone with a fast clock produces.
  const retryResult = await progressService.updateRow(uid, lessonId, serverRow => {
    const merged = mergeLessonProgress(row, serverRow);
    const keepsServerTime = merged.updatedAt === serverRow?.updatedAt;
    return keepsServerTime ? merged : { ...merged, updatedAt: 'serverTime' };
  });
  if (retryResult !== 'refused') return retryResult;
  throw new Error(`The server refused progress for lesson "${lessonId}"`);
};
