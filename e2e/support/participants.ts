import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { DEMO_PASSWORD } from '../../dev/environment';
import { MASTERY } from '../../dev/school/ids';
import { getDemoAdmin } from '../../dev/server/adminApp';

export const createUniqueId = (prefix: string) => `${prefix}-${randomUUID().slice(0, 8)}`;

/**
 * Creates an account as the website would. By default it has the demo's mastery course in a run
 * of its own, so that it sees no event and joins no demo ranking.
 */
export const createParticipant = async ({
  displayName = 'Demo Student',
  runId = createUniqueId('run'),
  runIdsByCourseId = { [MASTERY.courseId]: runId },
} = {}) => {
  const { auth, firestore } = getDemoAdmin();
  const uid = createUniqueId('test');
  const email = `${uid}@example.com`;
  await auth.createUser({ uid, email, password: DEMO_PASSWORD });
  await firestore
    .doc(`users/${uid}`)
    .set({ email, displayName, courseRunId: runId, hiddenFromRanking: false });
  await firestore.doc(`purchases/${uid}`).set({ runIdsByCourseId });
  return { uid, email, runId };
};

const getProgressReference = (uid, lessonId) =>
  getDemoAdmin().firestore.doc(`users/${uid}/progress/${lessonId}`);

/** Writes a progress row as the website would. */
export const writeServerProgress = (
  uid,
  lessonId,
  { positionSec = 0, completed = false, updatedAt = Date.now() }
) =>
  getProgressReference(uid, lessonId).set({
    positionSec,
    completed,
    updatedAt: Timestamp.fromMillis(updatedAt),
  });

export const readServerProgress = async (uid, lessonId) =>
  (await getProgressReference(uid, lessonId).get()).data();
