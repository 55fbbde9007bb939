import { expect, type Page, test } from '@playwright/test';
import { signIn, tapButton } from './support/appActions';
import { createParticipant } from './support/participants';

const TOAST_MESSAGE = 'This phone may be out of space';

const toggleSettingOnFullDisk = async (page: Page, label: string) => {
  await page.clock.install();
  await signIn(page, await createParticipant());
  await tapButton(page, 'Settings');
  const toggle = page.getByRole('switch', { name: label });
  await toggle.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await page.evaluate(() => (waymarkDevice.storage.faults.isDiskFull = true));
  await toggle.click();
};

test('no toast repeats a storage failure strip in the viewport', async ({ page }) => {
  await toggleSettingOnFullDisk(page, 'Event reminders');
  await expect(page.getByRole('alert')).toBeInViewport();

  await page.clock.runFor(1_000);

  expect(await page.getByText(TOAST_MESSAGE).count()).toBe(0);
});

test('a toast reports a storage failure whose strip is scrolled away', async ({ page }) => {
  await toggleSettingOnFullDisk(page, 'Download on Wi-Fi only');

  await expect(page.getByText(TOAST_MESSAGE)).toBeVisible();
});
