import { expect, type Page, test } from '@playwright/test';
import { getDemoAdmin } from '../dev/server/adminApp';
import { restartApp, setOffline, signIn, tapButton } from './support/appActions';
import { expandModule, openLesson } from './support/courseActions';
import {
  damageVideos,
  finishDownload,
  getDownloadControl,
  setMediaFaults,
  startDownload,
} from './support/downloadActions';
import { readLocalRecords } from './support/localRecords';
import { createParticipant } from './support/participants';
import { readMediaState, tapPlayerButton, waitForPosition } from './support/playerActions';

const VIDEO_LESSON = { id: 'mastery-m2-l3', title: 'Working with silence' };
const FULL_LESSON_TITLE = 'Questions that open a door';
const OFFLINE_MESSAGE = 'Download this lesson or connect to the internet.';

let participant;

test.beforeEach(async ({ page }) => {
  participant = await createParticipant();
  await signIn(page, participant);
  await expandModule(page, 2);
});

const readDownloadState = async (page: Page) =>
  (await readLocalRecords(page, participant.uid, 'downloads'))[VIDEO_LESSON.id]?.state;

const expectDownloadState = (page: Page, state: string) =>
  expect.poll(() => readDownloadState(page), { timeout: 60_000 }).toBe(state);

const downloadTo40Percent = async (page: Page) => {
  await setMediaFaults(page, { stallFraction: 0.4 });
  await openLesson(page, 2, VIDEO_LESSON.title);
  await startDownload(page, VIDEO_LESSON.title);
  await expect(getDownloadControl(page, 'Downloading', VIDEO_LESSON.title)).toContainText('40%');
};

const playLesson = async (page: Page, title: string) => {
  await openLesson(page, 2, title);
  await tapPlayerButton(page, 'Play');
  await waitForPosition(page, 1);
};

for (const platform of ['android', 'ios']) {
  test(`acceptance 04: a download waits on network loss and resumes (${platform})`, async ({
    page,
  }) => {
    await setMediaFaults(page, { platform });
    await downloadTo40Percent(page);

    await setOffline(page, true);
    await expect(getDownloadControl(page, 'Waiting for network', VIDEO_LESSON.title)).toBeVisible();
    await expectDownloadState(page, 'waitingNetwork');

    await setMediaFaults(page, { stallFraction: undefined });
    const firstChunkRequest = page.waitForRequest(request =>
      /^bytes=\d+-[1-9]/.test(request.headers().range ?? '')
    );
    await setOffline(page, false);

    expect((await firstChunkRequest).headers().range).not.toMatch(/^bytes=0-/);
    await expectDownloadState(page, 'done');
    await expect(getDownloadControl(page, 'Downloaded', VIDEO_LESSON.title)).toBeVisible();
  });
}

test('acceptance 05: a lesson whose downloaded file was deleted streams', async ({ page }) => {
  await finishDownload(page, VIDEO_LESSON.title);
  expect(await damageVideos(page, 'delete')).toBe(1);

  await playLesson(page, VIDEO_LESSON.title);

  expect(await readMediaState(page)).toMatchObject({ url: expect.stringMatching(/^http:/) });
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a downloaded video that cannot be decoded streams, and offers a retry', async ({ page }) => {
  await finishDownload(page, VIDEO_LESSON.title);
  await damageVideos(page, 'scramble');

  await playLesson(page, VIDEO_LESSON.title);

  expect((await readMediaState(page)).url).toMatch(/^http:/);
  await expect(getDownloadControl(page, 'Download damaged', VIDEO_LESSON.title)).toBeVisible();
});

test('offline, a truncated download shows what to do', async ({ page }) => {
  await finishDownload(page, VIDEO_LESSON.title);
  await damageVideos(page, 'truncate');
  await setOffline(page, true);

  await openLesson(page, 2, VIDEO_LESSON.title);

  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
});

test('a download that is killed at 40 % finishes after launch', async ({ page }) => {
  await downloadTo40Percent(page);

  await restartApp(page);

  await expectDownloadState(page, 'done');
});

test.describe('after an offline launch, a downloaded lesson', () => {
  test.beforeEach(async ({ page }) => {
    await finishDownload(page, FULL_LESSON_TITLE);
    await setOffline(page, true);
    await restartApp(page);
  });

  test('plays from its file', async ({ page }) => {
    await playLesson(page, FULL_LESSON_TITLE);

    expect((await readMediaState(page)).url).toMatch(/^blob:/);
  });

  test('shows the image of its text', async ({ page }) => {
    await openLesson(page, 2, FULL_LESSON_TITLE);

    await expect(page.locator('img[src^="blob:"]')).toBeAttached();
  });

  test('opens an attachment', async ({ page }) => {
    await openLesson(page, 2, FULL_LESSON_TITLE);

    await tapButton(page, /^Listening log/);

    await expect
      .poll(() => page.evaluate(() => waymarkDevice.fileViewer.openedFiles))
      .toEqual([{ fileUrl: expect.stringMatching(/^blob:/), mimeType: 'application/pdf' }]);
  });
});

test('a module shows its size first, and then downloads every lesson', async ({ page }) => {
  const title = 'module Listening and asking';
  await getDownloadControl(page, 'Download', title).click();
  await expect(page.getByText(/^2\.\d\sMB$/)).toBeVisible();

  await tapButton(page, 'Download now');

  await expect(getDownloadControl(page, 'Downloaded', title)).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('button', { name: /^Downloaded: (?!module)/ })).toHaveCount(4);
});

test('the files of a training are deleted when access to it ends', async ({ page }) => {
  await finishDownload(page, VIDEO_LESSON.title);

  await getDemoAdmin().firestore.doc(`purchases/${participant.uid}`).set({ runIdsByCourseId: {} });
  await restartApp(page);

  await expect(page.getByText('No training yet')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => waymarkDevice.mediaFiles.disk.listPaths()))
    .toEqual([]);
});

test('the fault panel opens on F2 and simulates a full disk', async ({ page }) => {
  await expect(page.getByText('Fault panel')).toBeHidden();
  await page.keyboard.press('F2');
  await page.getByRole('radio', { name: 'Full' }).click();
  await tapButton(page, 'Close the fault panel');

  await startDownload(page, VIDEO_LESSON.title);

  await expect(getDownloadControl(page, 'Not enough space', VIDEO_LESSON.title)).toBeVisible();
});
