import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { signIn } from '../support/appActions';
import { writeLocalSettings } from '../support/localRecords';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const SETTLE_TIME_MS = 300;

const measureOverflow = (page: Page) =>
  page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      element =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]')
    );
    return Math.max(0, ...scrollViews.map(view => view.scrollHeight - view.clientHeight));
  });

const findSeriousViolations = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
};

/** Waits until the toast about seals from earlier study has come and gone. */
export const waitForSealToast = async (page: Page) => {
  const toast = page.getByText('from earlier study');
  await expect(toast).toBeInViewport({ ratio: 1 });
  await expect(toast).not.toBeInViewport();
};

/** From the next launch on, every read of the stored coaching sessions fails. */
export const failSessionReads = (page: Page) =>
  page.addInitScript(() => {
    Object.defineProperty(window, 'waymarkDevice', {
      set: ({ storage }) => {
        const { multiGet } = storage;
        storage.multiGet = keys =>
          keys[0].includes('/coachingSessions/') ? Promise.reject(new Error()) : multiGet(keys);
      },
    });
  });

export const test = baseTest.extend({
  fontScale: [1, { option: true }],

  /** Signs `participant` in with the project's font scale and any other `settings`. */
  launchApp: ({ page, fontScale }, provide) =>
    provide(async (participant, settings = {}) => {
      await writeLocalSettings(page, participant.uid, { fontScale, ...settings });
      await signIn(page, participant);
    }),

  /** Saves the page in light and dark, and checks its accessibility in both. */
  capture: ({ page, viewport }, provide, { project }) =>
    provide(async (name: string, { isFullHeight = false } = {}) => {
      if (isFullHeight) {
        // A screen draws its frame first and its content after that.
        await page.waitForTimeout(SETTLE_TIME_MS);
        const height = Math.min(viewport.height + (await measureOverflow(page)), 4000);
        await page.setViewportSize({ width: viewport.width, height });
        // react-native-web misses a color scheme change that arrives in the same frame as a resize.
        await page.waitForTimeout(SETTLE_TIME_MS);
      }
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_TIME_MS);
        const fileName = `${name}-${colorScheme}.png`;
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, fileName) });
        expect.soft(await findSeriousViolations(page), fileName).toEqual([]);
      }
      if (isFullHeight) await page.setViewportSize(viewport);
    }),
});
