import { expect, test } from '@playwright/test';
import { DEMO_EMAILS } from '../dev/environment';
import { getDemoAdmin } from '../dev/server/adminApp';
import {
  openTab,
  restartApp,
  setAppActivity,
  setOffline,
  signIn,
  submitSignIn,
} from './support/appActions';
import { createParticipant } from './support/participants';

test('acceptance 01: an account without a training sees "No training yet"', async ({ page }) => {
  await page.goto('/');
  await submitSignIn(page, DEMO_EMAILS.noTraining);

  await expect(page.getByText('No training yet')).toBeVisible();
});

test('a wrong password is reported', async ({ page }) => {
  await page.goto('/');
  await submitSignIn(page, DEMO_EMAILS.oneTraining, 'incorrect');

  await expect(page.getByText('E-mail or password is incorrect.')).toBeVisible();
});

test('a disabled account is told to contact the school', async ({ page }) => {
  const { uid, email } = await createParticipant();
  await getDemoAdmin().auth.updateUser(uid, { disabled: true });

  await page.goto('/');
  await submitSignIn(page, email);

  await expect(page.getByText('This account has been turned off.')).toBeVisible();
});

test('an account disabled while in use returns to sign-in on foreground', async ({ page }) => {
  const participant = await createParticipant();
  await signIn(page, participant);

  await getDemoAdmin().auth.updateUser(participant.uid, { disabled: true });
  await setAppActivity(page, 'background');
  await setAppActivity(page, 'active');

  await expect(page.getByText('Please sign in again.')).toBeVisible();
});

test('an offline launch shows the cached course and its age', async ({ page }) => {
  await signIn(page, await createParticipant());

  await setOffline(page, true);
  await restartApp(page);
  await expect(page.getByText(/You’re offline\. Last updated today at/)).toBeVisible();
  await openTab(page, 'Course');

  await expect(page.getByRole('heading', { name: 'Coaching Mastery' })).toBeVisible();
});
