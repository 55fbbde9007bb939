import { expect } from '@playwright/test';
import { DEMO_EMAILS } from '../../dev/environment';
import { LOGIN_ACCOUNTS } from '../../dev/school/accounts';
import { openTab, tapButton } from '../support/appActions';
import { openLesson } from '../support/courseActions';
import { openProgress, writeLocalStudyDays } from '../support/progressActions';
import { startSession } from '../support/sessionActions';
import { test, waitForSealToast } from './fixtures';
import { waitForVideoFrame } from './waitForVideoFrame';

// These scenarios share the demo accounts, so they change nothing on the server.

const findAccount = email => LOGIN_ACCOUNTS.find(account => account.email === email);

test('demo student', async ({ page, capture, launchApp }) => {
  const student = findAccount(DEMO_EMAILS.oneTraining);
  await page.clock.install();
  await writeLocalStudyDays(page, student.uid);
  await launchApp(student);
  await waitForSealToast(page);
  await capture('demo-home');
  await capture('demo-home-full', { isFullHeight: true });
  await openTab(page, 'Course');
  await capture('demo-course');
  await openLesson(page, 2, 'Questions that open a door');
  await waitForVideoFrame(page);
  await capture('demo-lesson');
  await tapButton(page, 'Back');
  await openTab(page, 'Calendar');
  await capture('demo-calendar');
  await openTab(page, 'Home');
  await openProgress(page);
  await capture('demo-progress');
  await tapButton(page, 'Back');

  await startSession(page, { alias: 'M.K.', plannedMin: 60 });
  await page.clock.fastForward('04:40');
  await tapButton(page, 'Next phase');
  await page.clock.fastForward('03:20');
  await capture('demo-live-session');
});

test('demo graduate', async ({ page, capture, launchApp }) => {
  await launchApp(findAccount(DEMO_EMAILS.twoTrainings));
  await waitForSealToast(page);
  await capture('demo-graduate-home');
  await openTab(page, 'Course');
  await capture('demo-graduate-course');
  await openTab(page, 'Home');
  await openProgress(page);
  await capture('demo-graduate-progress');
});

test('fault panel', async ({ page, capture, launchApp }) => {
  await launchApp(findAccount(DEMO_EMAILS.oneTraining));
  await page.keyboard.press('F2');
  await expect(page.getByRole('heading', { name: 'Fault panel' })).toBeVisible();
  await capture('fault-panel');
});
