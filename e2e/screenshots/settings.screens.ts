import { expect } from '@playwright/test';
import {
  leaveApp,
  setAppActivity,
  setOffline,
  setPromptResult,
  tapButton,
} from '../support/appActions';
import { writeLocalProgress, writeLocalRecords } from '../support/localRecords';
import { createParticipant } from '../support/participants';
import { test } from './fixtures';

test('settings', async ({ page, capture, launchApp }) => {
  await launchApp(await createParticipant());
  await tapButton(page, 'Settings');
  await capture('settings', { isFullHeight: true });
  await tapButton(page, /^Theme/);
  await capture('settings-theme');
  await tapButton(page, 'Close');
  await tapButton(page, /^Text size/);
  await capture('settings-text-size');
  await tapButton(page, 'Close');
  await tapButton(page, 'Who sees what');
  await capture('settings-privacy', { isFullHeight: true });
});

test('sign-out with unsynced progress', async ({ page, capture, launchApp }) => {
  const participant = await createParticipant();
  const now = Date.now();
  await launchApp(participant);
  await setOffline(page, true);
  await writeLocalProgress(page, participant.uid, {
    'mastery-m1-l1': { positionSec: 300, completed: false, updatedAt: now, dirty: true },
  });
  await writeLocalRecords(page, participant.uid, 'diaryEntries', {
    entry: { id: 'entry', kind: 'free', body: 'A calm day.', createdAt: now, updatedAt: now },
  });
  await page.reload();
  await tapButton(page, 'Settings');
  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await capture('settings-unsynced');
  await tapButton(page, 'Sign out');
  await expect(page.getByText('1 diary entry')).toBeVisible();
  await capture('sign-out');
});

test('settings on a full disk', async ({ page, capture, launchApp }) => {
  await launchApp(await createParticipant());
  await tapButton(page, 'Settings');
  await page.evaluate(() => (waymarkDevice.storage.faults.isDiskFull = true));
  await page.getByRole('switch', { name: 'Event reminders' }).click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture('settings-disk-full');
});

test('app lock', async ({ page, capture, launchApp }) => {
  await page.clock.install();
  await launchApp(await createParticipant(), { lockOn: true });
  await setAppActivity(page, 'inactive');
  await capture('lock-cover');
  await setPromptResult(page, 'failure');
  await leaveApp(page, 120_000);
  await capture('lock');
  await setPromptResult(page, 'noPasscode');
  await tapButton(page, 'Unlock');
  await capture('lock-password');
});

test('unreadable storage', async ({ page, capture, launchApp }) => {
  await launchApp(await createParticipant());
  await page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new Error('disk I/O error');
    };
  });
  await page.reload();
  await expect(page.getByText('Can’t open your data')).toBeVisible();
  await capture('storage-failure');
});
