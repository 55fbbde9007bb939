import { expect, type Page } from '@playwright/test';

export const getVideoPlayer = (page: Page) => page.getByRole('group', { name: 'Video player' });

/** Taps a control of the video player, after showing the controls if they are hidden. */
export const tapPlayerButton = (page: Page, name: string | RegExp) =>
  expect(async () => {
    const player = getVideoPlayer(page).last();
    const showButton = player.getByRole('button', { name: 'Show controls' });
    if (await showButton.isVisible()) await showButton.click();
    await player.getByRole('button', { name, exact: true }).click({ timeout: 2_000 });
  }).toPass({ timeout: 20_000 });

/** The state of the media element that is audible. */
export const readMediaState = (page: Page) =>
  page.evaluate(() => {
    const { currentTime, currentSrc, paused, playbackRate } = document.querySelector('video');
    return { positionSec: currentTime, url: currentSrc, isPlaying: !paused, rate: playbackRate };
  });

export const waitForPosition = (page: Page, minPositionSec: number) =>
  expect
    .poll(async () => (await readMediaState(page)).positionSec, { intervals: [100] })
    .toBeGreaterThanOrEqual(minPositionSec);
