import { FieldValue, type Firestore, Timestamp } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { z } from 'zod/v3';
import { addProgressWrite, calculateActivityScore } from '../../src/domain/activityScore';
import { documentIdSchema, timeZoneSchema } from '../../src/domain/serverSchemas';
import { readRunIdsByCourseId } from './access';

export interface ProgressEvent {
  uid: string;
  lessonId: string;
  /** The progress document after the write; undefined when it was deleted. */
  row: unknown;
  /** The server's time of the write, in epoch milliseconds. */
  writtenAt: number;
}

const rowSchema = z.object({
  completed: z.boolean(),
  updatedAt: z.instanceof(Timestamp).transform(timestamp => timestamp.toMillis()),
});
const stringListSchema = z.array(z.string()).catch([]);
const activitySchema = z.object({
  completedLessonIds: stringListSchema,
  activeDates: stringListSchema,
});

/** Returns undefined when the lesson is deleted or the user has no purchase of its course. */
const findRun = async (
  firestore: Firestore,
  { uid, lessonId }: ProgressEvent
): Promise<{ runId: string; timeZone: string } | undefined> => {
  const [lesson, runIdsByCourseId] = await Promise.all([
    firestore.doc(`lessons/${lessonId}`).get(),
    readRunIdsByCourseId(firestore, uid),
  ]);
  const courseId = documentIdSchema.safeParse(lesson.get('courseId')).data;
  const runId = courseId && runIdsByCourseId.get(courseId);
  if (!runId) return undefined;

  const course = await firestore.doc(`courses/${courseId}`).get();
  const timeZone = timeZoneSchema.safeParse(course.get('timeZone')).data;
  if (!timeZone) warn(`courses/${courseId} has no valid timeZone; active dates use UTC.`);
  return { runId, timeZone: timeZone ?? 'UTC' };
};

export const updateActivityScore = async (
  firestore: Firestore,
  event: ProgressEvent
): Promise<void> => {
  const { uid, lessonId, writtenAt } = event;
  if (event.row === undefined) return;
  const row = rowSchema.safeParse(event.row).data;
  if (!row) {
    warn(
      `users/${uid}/progress/${lessonId} has no valid completed or updatedAt; it is not scored.`
    );
    return;
  }
  const run = await findRun(firestore, event);
  if (!run) return;

  const rankingReference = firestore.doc(`rankings/${run.runId}`);
  const scoreReference = rankingReference.collection('scores').doc(uid);
  await firestore.runTransaction(async transaction => {
    const score = await transaction.get(scoreReference);
    const storedActivity = activitySchema.parse(score.data() ?? {});
    const activity = addProgressWrite(
      storedActivity,
      { ...row, lessonId, writtenAt },
      run.timeZone
    );
    const activityScore = calculateActivityScore(activity);
    if (activityScore === (score.get('activityScore') ?? 0)) return;

    transaction.set(scoreReference, { activityScore, ...activity });
    transaction.set(rankingReference, { updatedAt: FieldValue.serverTimestamp() });
  });
};
