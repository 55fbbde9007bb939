import { z } from 'zod/v3';
import { timestampSchema } from './contentDocuments';

/** The document that the app and the website share. */
export const serverProgressSchema = z.object({
  positionSec: z.number().int().nonnegative(),
  completed: z.boolean(),
  updatedAt: timestampSchema,
});

export const lessonProgressSchema = serverProgressSchema.extend({
  /** Holds a change that the server has not confirmed. */
  dirty: z.boolean(),
  /** The row's `updatedAt` when this phone first saw the completion. */
  completedAt: timestampSchema.optional(),
});

export type ServerProgress = z.infer<typeof serverProgressSchema>;
export type LessonProgress = z.infer<typeof lessonProgressSchema>;
export type ProgressChange = { positionSec: number } | { completed: true };

const isSameProgress = (left: ServerProgress, right: ServerProgress): boolean =>
  left.positionSec === right.positionSec &&
  left.completed === right.completed &&
  left.updatedAt === right.updatedAt;

/** Position and time come from the later row (on a tie, the larger position). */
export const mergeLessonProgress = (
  left: ServerProgress,
  right: ServerProgress = left
): ServerProgress => {
  const difference = left.updatedAt - right.updatedAt || left.positionSec - right.positionSec;
  const { positionSec, updatedAt } = difference >= 0 ? left : right;
  return { positionSec, updatedAt, completed: left.completed || right.completed };
};

const buildLocalRow = (
  row: ServerProgress,
  dirty: boolean,
  previous: LessonProgress | undefined
): LessonProgress => ({
  ...row,
  dirty,
  completedAt: row.completed ? (previous?.completedAt ?? row.updatedAt) : undefined,
});

/** Returns `local` itself when `change` changes nothing. */
export const applyLocalChange = (
  local: LessonProgress | undefined,
  change: ProgressChange,
  now: number
): LessonProgress | undefined => {
  const { positionSec = 0, completed = false, updatedAt = 0 } = local ?? {};
  const changed = { positionSec, completed, ...change };
  if (changed.positionSec === positionSec && changed.completed === completed) return local;
  // On a slow clock, `now` alone would lose to the row that this change follows.
  return buildLocalRow({ ...changed, updatedAt: Math.max(now, updatedAt + 1) }, true, local);
};

/** Returns `local` itself when `server` changes nothing. */
export const applyServerRow = (
  local: LessonProgress | undefined,
  server: ServerProgress
): LessonProgress => {
  if (!local) return buildLocalRow(server, false, undefined);
  const merged = mergeLessonProgress(local, server);
  const dirty = local.dirty && !isSameProgress(merged, server);
  if (dirty === local.dirty && isSameProgress(merged, local)) return local;
  return buildLocalRow(merged, dirty, local);
};

/**
 * Each local change raises `updatedAt`. A row without one since `uploaded` adopts `server` whole,
 * which gives up the time of a fast clock.
 */
export const applyUploadResult = (
  local: LessonProgress | undefined,
  uploaded: ServerProgress,
  server: ServerProgress
): LessonProgress =>
  local?.updatedAt === uploaded.updatedAt
    ? buildLocalRow(server, false, local)
    : applyServerRow(local, server);
