import { expect } from '@playwright/test';
import { PORTS } from '../../dev/environment';
import { getDemoAdmin } from '../../dev/server/adminApp';
import { setAppActivity, setOffline, submitSignIn, tapButton } from '../support/appActions';
import { writeLocalSettings } from '../support/localRecords';
import { createParticipant } from '../support/participants';
import { test } from './fixtures';

test('sign-in', async ({ page, capture }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Waymark' })).toBeVisible();
  await capture('sign-in');
  await tapButton(page, 'Sign in');
  await capture('sign-in-empty-fields');
  await submitSignIn(page, 'student@example.com', 'incorrect');
  await expect(page.getByText('E-mail or password is incorrect.')).toBeVisible();
  await capture('sign-in-wrong-password');
  await setOffline(page, true);
  await tapButton(page, 'Sign in');
  await expect(page.getByText('Check your connection')).toBeVisible();
  await capture('sign-in-offline');
});

test('expired sign-in', async ({ page, capture, launchApp }) => {
  const participant = await createParticipant();
  await launchApp(participant);
  await getDemoAdmin().auth.updateUser(participant.uid, { disabled: true });
  await setAppActivity(page, 'background');
  await setAppActivity(page, 'active');
  await expect(page.getByText('Please sign in again.')).toBeVisible();
  await capture('sign-in-expired');
});

test('first load and no training', async ({ page, capture, fontScale }) => {
  const { uid, email } = await createParticipant({ runIdsByCourseId: {} });
  const isFunctionUrl = url => url.port === String(PORTS.functions);
  await writeLocalSettings(page, uid, { fontScale });
  await page.route(isFunctionUrl, () => {});
  await submitSignIn(page, email);
  await expect(page.getByLabel('Loading your trainings')).toBeVisible();
  await capture('first-load');
  await expect(page.getByText('Can’t load your trainings')).toBeVisible();
  await capture('first-load-failed', { isFullHeight: true });
  await page.unroute(isFunctionUrl);
  await page.reload();
  await expect(page.getByText('No training yet')).toBeVisible();
  await capture('no-training', { isFullHeight: true });
});
