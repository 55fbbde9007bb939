import { expect, test } from '@playwright/test';
import { DEMO_PASSWORD } from '../dev/environment';
import { leaveApp, openTab, setPromptResult, signIn, tapButton } from './support/appActions';
import { simulateNotificationTap } from './support/calendarActions';
import { createParticipant } from './support/participants';

const TWO_MINUTES_MS = 120_000;

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await signIn(page, await createParticipant());
  await tapButton(page, 'Settings');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await tapButton(page, 'Back');
});

test('acceptance 11: after 2 min away, the prompt comes before any content', async ({ page }) => {
  await openTab(page, 'Diary');
  await setPromptResult(page, 'manual');

  await leaveApp(page, TWO_MINUTES_MS);

  await expect(page.getByRole('heading')).toHaveText(['Waymark is locked']);
  await expect(page.getByRole('button')).toHaveText(['Unlock']);
  // One prompt turned the lock on; the second is the open one.
  expect(await page.evaluate(() => waymarkDevice.biometrics.promptCount)).toBe(2);
  await page.evaluate(() => waymarkDevice.biometrics.answerPrompt('success'));
  await expect(page.getByRole('heading', { name: 'Diary', exact: true })).toBeVisible();
});

test('a notification tap waits for the lock', async ({ page }) => {
  await setPromptResult(page, 'failure');
  await leaveApp(page, TWO_MINUTES_MS);

  await simulateNotificationTap(page, { screen: 'WeeklyReview', weekStart: '2026-12-28' });
  await expect(page.getByText('Sunday review', { exact: true })).not.toBeAttached();
  await setPromptResult(page, 'success');
  await tapButton(page, 'Unlock');

  await expect(page.getByRole('heading', { name: 'Sunday review' })).toBeVisible();
});

test('without a passcode, the account password unlocks', async ({ page }) => {
  await setPromptResult(page, 'noPasscode');
  await leaveApp(page, TWO_MINUTES_MS);

  await page.getByLabel('Password', { exact: true }).fill(DEMO_PASSWORD);
  await tapButton(page, 'Unlock');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
