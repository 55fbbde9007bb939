import { expect, type Page } from '@playwright/test';
import { getVideoPlayer } from '../support/playerActions';

/** The visible `<video>` loads and seeks after the audible one, and is black until then. */
export const waitForVideoFrame = (page: Page) =>
  expect
    .poll(() =>
      getVideoPlayer(page)
        .locator('video')
        .evaluate(video => video.readyState >= video.HAVE_CURRENT_DATA && !video.seeking)
    )
    .toBe(true);
