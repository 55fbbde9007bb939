import { expect, test } from '@playwright/test';
import { openTab, restartApp, setOffline, signIn, tapButton } from './support/appActions';
import { openLesson } from './support/courseActions';
import { readLocalProgress } from './support/localRecords';
import { createParticipant, readServerProgress, writeServerProgress } from './support/participants';
import {
  getVideoPlayer,
  readMediaState,
  tapPlayerButton,
  waitForPosition,
} from './support/playerActions';

const LESSON_ID = 'mastery-m1-l1';
const LESSON_TITLE = 'What coaching is, and what it is not';

const getSeekBar = page => getVideoPlayer(page).getByRole('slider', { name: 'Position' });

const openLessonAt = async (page, positionSec) => {
  await openLesson(page, 1, LESSON_TITLE);
  await expect(getSeekBar(page)).toHaveAttribute('aria-valuenow', String(positionSec));
  await expect.poll(async () => (await readMediaState(page)).positionSec).toBe(positionSec);
};

/** Signs a new participant in, with the lesson open at the position that the website saved. */
const startAt = async (page, positionSec) => {
  const participant = await createParticipant();
  await writeServerProgress(participant.uid, LESSON_ID, {
    positionSec,
    updatedAt: Date.now() - 30 * 60_000,
  });
  await signIn(page, participant);
  await openLessonAt(page, positionSec);
  return participant;
};

/** Returns the second at which playback was paused. */
const playAndPause = async (page, minPositionSec) => {
  await tapPlayerButton(page, 'Play');
  await waitForPosition(page, minPositionSec);
  await tapPlayerButton(page, 'Pause');
  return Math.floor((await readMediaState(page)).positionSec);
};

test('acceptance 02: a lesson stopped at 12:34 resumes at 12:34', async ({ page }) => {
  await startAt(page, 739);
  await tapPlayerButton(page, 'Forward 15 seconds');
  await tapButton(page, 'Back');

  await openLessonAt(page, 754);
  await expect(getVideoPlayer(page)).toContainText('12:34');
  const pausedSec = await playAndPause(page, 755);
  expect(pausedSec).toBeLessThan(765);
});

test('acceptance 03: progress saved offline reaches the server on reconnect', async ({ page }) => {
  const { uid } = await startAt(page, 100);
  const readLocalRow = async () => (await readLocalProgress(page, uid))[LESSON_ID];
  await setOffline(page, true);
  const positionSec = await playAndPause(page, 102);
  await expect.poll(readLocalRow).toMatchObject({ positionSec, dirty: true });
  expect(await readServerProgress(uid, LESSON_ID)).toMatchObject({ positionSec: 100 });

  await setOffline(page, false);
  await expect.poll(() => readServerProgress(uid, LESSON_ID)).toMatchObject({ positionSec });
  await expect.poll(readLocalRow).toMatchObject({ positionSec, dirty: false });
});

test('the same second is there after a restart', async ({ page }) => {
  const { uid } = await startAt(page, 100);
  const positionSec = await playAndPause(page, 102);
  await expect
    .poll(() => readLocalProgress(page, uid))
    .toMatchObject({ [LESSON_ID]: { positionSec } });
  await restartApp(page);
  await openLessonAt(page, positionSec);
});

test('a paused second client moves to the same second', async ({ page, browser }) => {
  const participant = await startAt(page, 100);
  const secondPage = await browser.newPage();
  await signIn(secondPage, participant);
  await openLessonAt(secondPage, 100);

  const positionSec = await playAndPause(page, 102);
  await expect.poll(() => readMediaState(secondPage)).toMatchObject({ positionSec });
  await secondPage.close();
});

test('playback continues on other screens, under the mini player', async ({ page }) => {
  await startAt(page, 100);
  await tapPlayerButton(page, 'Play');
  await tapButton(page, 'Back');
  await openTab(page, 'Diary');
  await waitForPosition(page, (await readMediaState(page)).positionSec + 2);
  await tapButton(page, 'Pause playback');
  expect((await readMediaState(page)).isPlaying).toBe(false);
});

test('playback continues into full screen and back', async ({ page }) => {
  await startAt(page, 100);
  await tapPlayerButton(page, 'Play');
  await tapPlayerButton(page, 'Full screen');
  await tapPlayerButton(page, 'Exit full screen');
  await waitForPosition(page, Math.max(100, (await readMediaState(page)).positionSec) + 2);
});

test('a tap on the seek bar moves the video', async ({ page }) => {
  await startAt(page, 100);
  await getSeekBar(page).click();
  await waitForPosition(page, 400);
  expect((await readMediaState(page)).positionSec).toBeLessThan(500);
});

test('the next lesson plays on at the chosen speed', async ({ page }) => {
  const { uid } = await startAt(page, 890);
  await tapPlayerButton(page, 'Speed, 1×');
  await page.getByRole('radio', { name: '2×' }).click();
  await tapPlayerButton(page, 'Play');

  await expect(page.getByRole('heading', { name: 'Agreeing how you will work' })).toBeVisible();
  await expect.poll(() => readMediaState(page)).toMatchObject({ isPlaying: true, rate: 2 });
  await expect.poll(() => readServerProgress(uid, LESSON_ID)).toMatchObject({ completed: true });
});

test('a podcast episode resumes where the listener stopped', async ({ page }) => {
  await signIn(page, await createParticipant());
  await tapButton(page, 'See all episodes');
  await tapButton(page, 'Play episode');
  await waitForPosition(page, 1);
  await tapButton(page, 'Forward 15 seconds');
  await tapButton(page, 'Pause');
  const positionSec = await page.getByRole('slider').getAttribute('aria-valuenow');
  await tapButton(page, 'Back');
  await tapButton(page, 'Close player');

  await tapButton(page, 'See all episodes');
  await tapButton(page, 'Play episode');
  const resumedSec = await page.getByRole('slider').getAttribute('aria-valuenow');
  expect(Number(positionSec)).toBeGreaterThanOrEqual(15);
  expect(Number(resumedSec)).toBeGreaterThanOrEqual(Number(positionSec));
});
