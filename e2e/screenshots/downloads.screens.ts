import { expect, type Page } from '@playwright/test';
import { openTab, setOffline, submitSignIn, tapButton } from '../support/appActions';
import { expandModule, openLesson } from '../support/courseActions';
import {
  finishDownload,
  getDownloadControl,
  setConnectionType,
  setMediaFaults,
  startDownload,
} from '../support/downloadActions';
import { writeLocalRecords, writeLocalSettings } from '../support/localRecords';
import { createParticipant, writeServerProgress } from '../support/participants';
import { test } from './fixtures';

const LESSON_TITLE = 'Questions that open a door';

const expectText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

test('lesson download', async ({ page, capture, launchApp }) => {
  const captureSheet = async (stateLabel: string, name: string) => {
    await getDownloadControl(page, stateLabel, LESSON_TITLE).click();
    await expect(page.getByText('Checking…')).toBeHidden();
    await capture(name);
    await tapButton(page, 'Close');
  };
  await launchApp(await createParticipant());
  await openLesson(page, 2, LESSON_TITLE);
  await captureSheet('Download', 'download-offer');
  await setConnectionType(page, 'cellular');
  await captureSheet('Download', 'download-offer-cellular');
  await setConnectionType(page, 'none');
  await captureSheet('Download', 'download-offer-offline');

  await setConnectionType(page, 'wifi');
  await setMediaFaults(page, { stallFraction: 0.4 });
  await startDownload(page, LESSON_TITLE);
  await expectText(page, /^3[6-9]%$/);
  await capture('download-pill-running');
  await captureSheet('Downloading', 'download-sheet-running');
  await setConnectionType(page, 'other');
  await captureSheet('Waiting for Wi-Fi', 'download-sheet-waiting');
  await setMediaFaults(page, { isDiskFull: true, stallFraction: undefined });
  await setConnectionType(page, 'wifi');
  await captureSheet('Not enough space', 'download-sheet-no-space');

  await setMediaFaults(page, { isDiskFull: false });
  await getDownloadControl(page, 'Not enough space', LESSON_TITLE).click();
  await tapButton(page, 'Try again');
  await expectText(page, 'ready to study offline');
  await capture('download-sheet-done');
});

test('downloads screen', async ({ page, capture, launchApp }) => {
  const participant = await createParticipant();
  await writeServerProgress(participant.uid, 'mastery-m1-l1', { completed: true });
  await launchApp(participant);
  await openTab(page, 'Course');
  await tapButton(page, 'Downloads');
  await capture('downloads-empty');
  await tapButton(page, 'Choose lessons');

  await expandModule(page, 1);
  await finishDownload(page, 'What coaching is, and what it is not');
  await setMediaFaults(page, { serverFault: 'captivePortal' });
  await startDownload(page, 'Agreeing how you will work');
  await expect(page.getByRole('button', { name: /^Download failed:/ })).toBeVisible();
  await setMediaFaults(page, { serverFault: 'none', stallFraction: 0.4 });
  await expandModule(page, 2);
  await getDownloadControl(page, 'Download', 'module Listening and asking').click();
  await expectText(page, /MB$/);
  await capture('download-offer-module');
  await tapButton(page, 'Download now');
  await capture('course-download-states', { isFullHeight: true });

  await tapButton(page, 'Downloads');
  await expectText(page, /^3[6-9]%$/);
  await capture('downloads-running', { isFullHeight: true });
  await setConnectionType(page, 'cellular');
  await capture('downloads-cellular');
  await setOffline(page, true);
  await capture('downloads-offline');
  await setMediaFaults(page, { stallFraction: undefined });
  await setOffline(page, false);
  await tapButton(page, 'Try again');
  await expect(page.getByRole('heading', { name: 'In progress' })).toBeHidden({ timeout: 60_000 });
  await capture('downloads-done');
  await tapButton(page, /^Remove completed lessons/);
  await capture('downloads-delete');
});

test('downloads that load slowly and then fail', async ({ page, capture, fontScale }) => {
  const { uid, email } = await createParticipant();
  await writeLocalSettings(page, uid, { fontScale });
  await writeLocalRecords(page, uid, 'downloads', { 'mastery-m1-l1': {} });
  await page.evaluate(() => {
    const { multiGet } = waymarkDevice.storage;
    const failure = new Promise((_resolve, reject) => (globalThis.failRead = reject));
    waymarkDevice.storage.multiGet = keys =>
      keys[0].includes('/downloads/') ? failure : multiGet(keys);
  });
  await submitSignIn(page, email);
  await openTab(page, 'Course');
  await tapButton(page, 'Downloads');
  await capture('downloads-loading');
  await page.evaluate(() => globalThis.failRead(new Error('disk I/O error')));
  await expectText(page, 'Can’t open your downloads');
  await capture('downloads-error');
});
