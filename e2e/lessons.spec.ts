import { expect, test } from '@playwright/test';
import { openTab, restartApp, setOffline, signIn, tapButton } from './support/appActions';
import { openLesson } from './support/courseActions';
import { readLocalRecords } from './support/localRecords';
import { createParticipant, readServerProgress, writeServerProgress } from './support/participants';
import { createCourseParticipant, PASTED_MARKDOWN } from './support/testCourses';

test('a lesson marked complete is ticked in the course and on the website', async ({ page }) => {
  const participant = await createParticipant();
  await signIn(page, participant);
  await openLesson(page, 2, 'Reading: a session, line by line');

  await tapButton(page, 'Mark complete');
  await tapButton(page, 'Back');

  await expect(page.getByText('1 of 14 lessons completed')).toBeVisible();
  await expect
    .poll(() => readServerProgress(participant.uid, 'mastery-m2-l4'))
    .toMatchObject({ completed: true });
});

test('the continue card follows a lesson started on the website', async ({ page }) => {
  const participant = await createParticipant();
  await signIn(page, participant);

  await writeServerProgress(participant.uid, 'mastery-m3-l2', { positionSec: 600 });

  await expect(
    page.getByRole('button', { name: 'Continue lesson: From a topic to an aim' })
  ).toContainText('5 min left');
});

test('search opens a lesson by its text after an offline launch', async ({ page }) => {
  const participant = await createParticipant();
  await signIn(page, participant);
  await expect
    .poll(() => readLocalRecords(page, participant.uid, 'cacheIndexes'))
    .toHaveProperty('courses');
  await setOffline(page, true);
  await restartApp(page);
  await openTab(page, 'Course');
  await tapButton(page, 'Search lessons');

  await page.getByRole('searchbox').fill('DRÓWNING calendars');
  await tapButton(page, /^Reading: a session, line by line/);

  await expect(page.getByRole('heading', { name: 'The opening' })).toBeVisible();
});

test('a wide table scrolls sideways inside the page', async ({ page }) => {
  await signIn(page, await createCourseParticipant([[{ bodyText: PASTED_MARKDOWN }]]));
  await openLesson(page, 1, 'Team lesson 1.1');
  const lastHeader = page.getByRole('columnheader', { name: 'Common mistake' });

  await lastHeader.scrollIntoViewIfNeeded();

  await expect(lastHeader).toBeInViewport();
  expect(await page.getByRole('table').evaluate(table => table.scrollLeft)).toBeGreaterThan(0);
});
