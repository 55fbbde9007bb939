import { expect } from '@playwright/test';
import { MASTERY, NLP } from '../../dev/school/ids';
import { getDemoAdmin } from '../../dev/server/adminApp';
import { openTab, setAppActivity, setOffline, tapButton } from '../support/appActions';
import { openLesson } from '../support/courseActions';
import { createParticipant, createUniqueId, writeServerProgress } from '../support/participants';
import { createCourseParticipant, PASTED_MARKDOWN } from '../support/testCourses';
import { test, waitForSealToast } from './fixtures';
import { waitForVideoFrame } from './waitForVideoFrame';

const FULL_HEIGHT = { isFullHeight: true };

const createStudent = async () => {
  const runId = createUniqueId('run');
  const student = await createParticipant({
    runIdsByCourseId: { [MASTERY.courseId]: runId, [NLP.courseId]: `${runId}-nlp` },
  });
  for (const lessonId of ['m1-l1', 'm1-l2', 'm1-l3', 'm2-l1']) {
    await writeServerProgress(student.uid, `mastery-${lessonId}`, { completed: true });
  }
  await writeServerProgress(student.uid, 'mastery-m2-l2', { positionSec: 312 });
  return student;
};

const removeStoredTexts = (page, uid) =>
  page.evaluate(async prefix => {
    const keys = await waymarkDevice.storage.getAllKeys();
    await waymarkDevice.storage.multiRemove(keys.filter(key => key.startsWith(prefix)));
  }, `waymark/${uid}/lessonBodies/`);

/** A list mounts a row only once it is within a screen of the viewport. */
const scrollUntilVisible = (page, row) =>
  expect(async () => {
    await page.mouse.move(160, 320);
    await page.mouse.wheel(0, 400);
    await expect(row).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 20_000 });

test('a course in progress', async ({ page, launchApp, capture }) => {
  const student = await createStudent();
  await launchApp(student);
  await expect(page.getByText('10 min left')).toBeVisible();
  await waitForSealToast(page);
  await capture('continue-in-progress');
  await openTab(page, 'Course');
  await scrollUntilVisible(page, page.getByText('Your own practice'));
  await capture('course', FULL_HEIGHT);
  await openLesson(page, 2, 'Questions that open a door');
  await expect(page.getByRole('heading', { name: 'Three tests' })).toBeVisible();
  await waitForVideoFrame(page);
  await capture('lesson');
  await capture('lesson-full', FULL_HEIGHT);
  await tapButton(page, 'Mark complete');
  await tapButton(page, 'Go to your notes');
  await capture('lesson-completed');
  await tapButton(page, 'Back');
  await openLesson(page, 2, 'Reading: a session, line by line');
  await capture('lesson-reading');
  await tapButton(page, 'Back');

  await setOffline(page, true);
  await tapButton(page, 'Search lessons');
  await capture('lesson-search-empty');
  await page.getByRole('searchbox').fill('silence');
  await capture('lesson-search');
  await page.getByRole('searchbox').fill('xylophone');
  await capture('lesson-search-no-results');
  await tapButton(page, 'Back');
  await page.getByRole('radio').last().click();
  await capture('course-offline');
  await removeStoredTexts(page, student.uid);
  await tapButton(page, 'Start course');
  await expect(page.getByText('will load when you’re back online')).toBeVisible();
  await capture('lesson-text-offline', FULL_HEIGHT);
});

test('a partly published course', async ({ page, launchApp, capture }) => {
  const lesson = {
    title: 'Preparing a first session with a team that has never been coached before',
    bodyText: PASTED_MARKDOWN,
    videoUrl: null,
  };
  const participant = await createCourseParticipant([[lesson], []], { moduleCount: 4 });
  await launchApp(participant);
  await capture('continue-reading');
  await openTab(page, 'Course');
  await capture('course-partly-published', FULL_HEIGHT);
  await tapButton(page, 'Start course');
  await expect(page.getByText('A missing diagram')).toBeVisible();
  await capture('lesson-markdown', FULL_HEIGHT);

  const { firestore } = getDemoAdmin();
  await firestore.doc(`lessons/${participant.getLessonId(1, 1)}`).delete();
  await firestore.doc(`courses/${participant.courseId}`).update({ contentVersion: 2 });
  await setAppActivity(page, 'background');
  await setAppActivity(page, 'active');
  await expect(page.getByText('This lesson is no longer available')).toBeVisible();
  await capture('lesson-gone');
});

test('a long course', async ({ page, launchApp, capture }) => {
  const participant = await createCourseParticipant(Array(8).fill(Array(10).fill({})));
  await writeServerProgress(participant.uid, participant.getLessonId(7, 9), { positionSec: 60 });
  await launchApp(participant);
  await openTab(page, 'Course');
  await expect(page.getByText('Show 5 earlier modules')).toBeVisible();
  await capture('course-long', FULL_HEIGHT);
});

test('a completed course', async ({ page, launchApp, capture }) => {
  const participant = await createCourseParticipant([[{}], [{}]]);
  for (const moduleNumber of [1, 2]) {
    const lessonId = participant.getLessonId(moduleNumber, 1);
    await writeServerProgress(participant.uid, lessonId, { completed: true, updatedAt: 1e12 });
  }
  await launchApp(participant);
  await expect(page.getByText('Every lesson completed')).toBeVisible();
  await waitForSealToast(page);
  await capture('continue-all-done');
  await openTab(page, 'Course');
  await capture('course-completed');
});

test('a course without modules', async ({ page, launchApp, capture }) => {
  await launchApp(await createCourseParticipant([], { moduleCount: 4 }));
  await capture('continue-not-published');
  await openTab(page, 'Course');
  await capture('course-empty', FULL_HEIGHT);
});
