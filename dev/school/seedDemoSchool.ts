import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import { applyPublication, planPublication } from '../../scripts/lib/publisher';
import { calculateActivityScore } from '../../src/domain/activityScore';
import type { LessonDocument } from '../../src/domain/contentDocuments';
import { DEMO_PASSWORD } from '../environment';
import type { DemoAdmin } from '../server/adminApp';
import { CLASS_ACCOUNTS, type DemoAccount, LOGIN_ACCOUNTS } from './accounts';
import { buildCourses, buildLessons, buildModules } from './courses';
import { buildEvents } from './events';
import { METHOD_PHASES } from './methodPhases';
import { buildPodcastEpisodes } from './podcastEpisodes';
import { buildPrompts } from './prompts';
import { getRelativeDateKey, getRelativeTime } from './relativeTime';

interface SeedContext {
  firestore: Firestore;
  batch: WriteBatch;
  lessons: LessonDocument[];
  now: Date;
}

/** One lesson a day, ending yesterday. */
const addStudyHistory = (
  { firestore, batch, lessons, now }: SeedContext,
  account: DemoAccount
): void => {
  for (const { courseId, runId, completedLessonCount, positionSec = 0 } of account.enrollments) {
    const studiedCount = completedLessonCount + (positionSec > 0 ? 1 : 0);
    const rows = lessons
      .filter(lesson => lesson.courseId === courseId)
      .slice(0, studiedCount)
      .map((lesson, index) => ({
        lesson,
        completed: index < completedLessonCount,
        dayOffset: index - studiedCount,
      }));

    const activity = {
      completedLessonIds: rows.filter(row => row.completed).map(row => row.lesson.id),
      activeDates: rows.map(row => getRelativeDateKey(now, row.dayOffset)),
    };
    batch.set(firestore.doc(`rankings/${runId}`), { updatedAt: now });
    batch.set(firestore.doc(`rankings/${runId}/scores/${account.uid}`), {
      activityScore: calculateActivityScore(activity),
      ...activity,
    });

    // Each row starts the activity trigger, so only the accounts that can sign in get rows.
    if (!LOGIN_ACCOUNTS.includes(account)) continue;
    for (const { lesson, completed, dayOffset } of rows) {
      batch.set(firestore.doc(`users/${account.uid}/progress/${lesson.id}`), {
        positionSec: completed ? lesson.durationSec : positionSec,
        completed,
        updatedAt: getRelativeTime(now, dayOffset, '12:00'),
      });
    }
  }
};

const addAccountDocuments = (context: SeedContext, account: DemoAccount): void => {
  const { firestore, batch } = context;
  const { uid, email, displayName, enrollments, hiddenFromRanking = false } = account;
  const courseRunId = enrollments[0]?.runId ?? '';
  batch.set(firestore.doc(`users/${uid}`), { email, displayName, courseRunId, hiddenFromRanking });
  batch.set(firestore.doc(`purchases/${uid}`), {
    runIdsByCourseId: Object.fromEntries(enrollments.map(run => [run.courseId, run.runId])),
  });
  addStudyHistory(context, account);
};

/** Idempotent: content is published again, and existing accounts keep their progress. */
export const seedDemoSchool = async (
  { auth, firestore }: DemoAdmin,
  mediaUrl: string,
  now: Date
): Promise<void> => {
  const lessons = buildLessons(mediaUrl);
  const plan = await planPublication(firestore, {
    courses: buildCourses(),
    modules: buildModules(),
    lessons,
    events: buildEvents(now),
    prompts: buildPrompts(now),
    methodPhases: METHOD_PHASES,
    podcastEpisodes: buildPodcastEpisodes(mediaUrl, now),
  });
  await applyPublication(firestore, plan);

  const accounts = [...LOGIN_ACCOUNTS, ...CLASS_ACCOUNTS];
  const { users } = await auth.getUsers(accounts.map(({ uid }) => ({ uid })));
  const batch = firestore.batch();
  for (const account of accounts.filter(({ uid }) => !users.some(user => user.uid === uid))) {
    const { uid, email, displayName } = account;
    const password = LOGIN_ACCOUNTS.includes(account) ? DEMO_PASSWORD : undefined;
    await auth.createUser({ uid, email, displayName, password });
    addAccountDocuments({ firestore, batch, lessons, now }, account);
  }
  await batch.commit();
};
