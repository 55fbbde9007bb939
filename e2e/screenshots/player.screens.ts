import { expect } from '@playwright/test';
import { PORTS } from '../../dev/environment';
import { openTab, setOffline, tapButton } from '../support/appActions';
import { openLesson } from '../support/courseActions';
import { writeLocalRecords } from '../support/localRecords';
import { createParticipant, writeServerProgress } from '../support/participants';
import { getVideoPlayer, tapPlayerButton, waitForPosition } from '../support/playerActions';
import { test } from './fixtures';
import { waitForVideoFrame } from './waitForVideoFrame';

const LESSON_TITLE = 'What coaching is, and what it is not';

test('lesson player', async ({ page, capture, launchApp, viewport }) => {
  const participant = await createParticipant();
  await writeServerProgress(participant.uid, 'mastery-m1-l1', { positionSec: 312 });
  await launchApp(participant);
  await openLesson(page, 1, LESSON_TITLE);
  await waitForVideoFrame(page);
  await tapPlayerButton(page, /^Speed/);
  await capture('player-speed');
  await page.getByRole('radio', { name: '1.25×' }).click();
  await tapPlayerButton(page, /^Sleep timer/);
  await capture('player-sleep-timer');
  await page.getByRole('radio', { name: '30 min' }).click();
  await capture('player-paused');

  await tapPlayerButton(page, 'Full screen');
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await capture('player-fullscreen');
  await tapPlayerButton(page, 'Exit full screen');
  await page.setViewportSize(viewport);

  await tapPlayerButton(page, 'Play');
  await expect(page.getByRole('button', { name: 'Show controls' })).toBeVisible();
  await capture('player-playing');
  await tapButton(page, 'Back');
  await capture('player-mini');
  await openLesson(page, 1, 'Agreeing how you will work');
  await capture('player-other-lesson-playing');
});

test('lesson player without its video', async ({ page, capture, launchApp }) => {
  await launchApp(await createParticipant());
  await page.route('**/lesson.mp4', () => {});
  await openLesson(page, 1, LESSON_TITLE);
  await tapPlayerButton(page, 'Play');
  await capture('player-loading');
  await tapButton(page, 'Back');
  await tapButton(page, 'Close player');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.route('**/lesson.mp4', route => route.fulfill({ status: 500 }));
  await openLesson(page, 1, LESSON_TITLE);
  await expect(getVideoPlayer(page)).toContainText('can’t be played');
  await capture('player-failed');

  await setOffline(page, true);
  await tapPlayerButton(page, 'Try again');
  await expect(getVideoPlayer(page)).toContainText('connect to the internet');
  await capture('player-offline');
  await tapButton(page, 'Back');
  await capture('player-mini-offline');
});

test('podcast', async ({ page, capture, launchApp }) => {
  await launchApp(await createParticipant());
  await page.getByRole('button', { name: /^Play When/ }).scrollIntoViewIfNeeded();
  await capture('podcast-card');
  await tapButton(page, 'See all episodes');
  await capture('podcast', { isFullHeight: true });
  await tapButton(page, 'Play episode');
  await waitForPosition(page, 1);
  await tapButton(page, 'Forward 15 seconds');
  await capture('podcast-playing');
  await tapButton(page, 'Back');
  await openTab(page, 'Home');
  await capture('podcast-mini');

  await setOffline(page, true);
  await tapButton(page, 'See all episodes');
  await tapButton(page, 'Play Finding your first five clients');
  await capture('podcast-offline');
});

test('podcast without episodes', async ({ page, capture, launchApp }) => {
  const participant = await createParticipant();
  // A fresh stored copy is not fetched again.
  await writeLocalRecords(page, participant.uid, 'cacheIndexes', {
    podcastEpisodes: { pageCount: 0, fetchedAt: Date.now() },
  });
  await launchApp(participant);
  await tapButton(page, 'See all episodes');
  await expect(page.getByText('No episodes yet')).toBeVisible();
  await capture('podcast-empty');

  await page.evaluate(
    key => waymarkDevice.storage.multiRemove([key]),
    `waymark/${participant.uid}/cacheIndexes/podcastEpisodes`
  );
  await page.route(
    url => url.port === String(PORTS.firestore),
    () => {}
  );
  await page.reload();
  await page.getByText('The episodes didn’t load.').scrollIntoViewIfNeeded({ timeout: 60_000 });
  await capture('podcast-card-failed');
  await tapButton(page, 'See all episodes');
  await capture('podcast-failed');
  await tapButton(page, 'Try again');
  await expect(page.getByLabel('Loading episodes')).toBeVisible();
  await capture('podcast-loading');
});
