import { expect, type Page } from '@playwright/test';
import { getDemoAdmin } from '../../dev/server/adminApp';
import { toDateKey } from '../../src/utils/dateKeys';
import { tapButton } from './appActions';
import { writeLocalRecords } from './localRecords';
import { createUniqueId, writeServerProgress } from './participants';

const DAY_MS = 24 * 60 * 60_000;
const MINUTES_BY_DAYS_AGO = [
  12, 48, 25, 8, 0, 33, 62, 0, 18, 27, 0, 0, 41, 15, 22, 55, 9, 0, 30, 24,
];

export const openProgress = async (page: Page) => {
  await tapButton(page, 'Progress');
  await expect(page.getByRole('heading', { name: 'Monthly overview' })).toBeVisible();
};

export const getHideSwitch = (page: Page) =>
  page.getByRole('switch', { name: 'Hide me from the ranking' });

/** Completes lessons of the mastery course, such as `m1-l2`, as the website would. */
export const completeOnWebsite = (uid, lessonSuffixes, updatedAt = Date.now()) =>
  Promise.all(
    lessonSuffixes.map(suffix =>
      writeServerProgress(uid, `mastery-${suffix}`, { completed: true, updatedAt })
    )
  );

export const writeLocalSessions = (page: Page, uid, sessions) =>
  writeLocalRecords(
    page,
    uid,
    'coachingSessions',
    Object.fromEntries(sessions.map(session => [session.id, session]))
  );

/** Stores about three weeks of study, with a few days off. */
export const writeLocalStudyDays = (page: Page, uid) => {
  const studyDays = MINUTES_BY_DAYS_AGO.map((minutes, daysAgo) => [
    toDateKey(Date.now() - daysAgo * DAY_MS),
    { studiedSec: minutes * 60 },
  ]);
  return writeLocalRecords(page, uid, 'studyDays', Object.fromEntries(studyDays));
};

/** Adds members with a score and no sign-in to the run. */
export const addClassmates = async (runId, scoresByName) => {
  const { firestore } = getDemoAdmin();
  const batch = firestore.batch();
  for (const [displayName, activityScore] of Object.entries(scoresByName)) {
    const uid = createUniqueId('classmate');
    batch.set(firestore.doc(`users/${uid}`), { displayName });
    batch.set(firestore.doc(`purchases/${uid}`), { runIdsByCourseId: { course: runId } });
    batch.set(firestore.doc(`rankings/${runId}/scores/${uid}`), { activityScore });
  }
  await batch.commit();
};

/** Taps "Save as image" with photo permission denied, and returns the shared file. */
export const exportDeniedImage = async (page: Page) => {
  await page.evaluate(() => (waymarkDevice.photoLibrary.faults.isPermissionDenied = true));
  await tapButton(page, 'Save as image');
  await page.waitForFunction(() => waymarkDevice.shareSheet.sharedUris.length > 0);
  const dataUri = await page.evaluate(() => waymarkDevice.shareSheet.sharedUris.pop());
  return Buffer.from(dataUri.split(',')[1], 'base64');
};
