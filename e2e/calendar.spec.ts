import { expect, type Page, test } from '@playwright/test';
import { openTab, restartApp, setOffline, signIn, tapButton } from './support/appActions';
import {
  getBrowserTime,
  listReminderTimes,
  publishEvent,
  simulateNotificationTap,
} from './support/calendarActions';
import { createParticipant } from './support/participants';

/** Opens the detail of a new event that starts in three days at `clockTime`. */
const openNewEvent = async (page: Page, clockTime: string) => {
  const participant = await createParticipant();
  const startsAt = await getBrowserTime(page, 3, clockTime);
  const event = await publishEvent({ runId: participant.runId, startsAt });
  await signIn(page, participant);
  await tapButton(page, /Listening lab/);
  return event;
};

test('acceptance 07: a reminder in quiet hours moves to their end', async ({ page }) => {
  await openNewEvent(page, '08:30');

  await tapButton(page, 'Allow notifications');

  await expect
    .poll(() => listReminderTimes(page))
    .toEqual([await getBrowserTime(page, 2, '08:30'), await getBrowserTime(page, 3, '08:00')]);
  await expect(page.getByText('at 08:00, after your quiet hours')).toBeVisible();
});

test('a moved event updates its reminder and its phone calendar entry', async ({ page }) => {
  const event = await openNewEvent(page, '15:00');
  await tapButton(page, 'Allow notifications');
  await page.getByRole('switch', { name: 'A day before' }).click();
  await tapButton(page, 'Add to phone calendar');
  await expect(page.getByText('In your phone calendar')).toBeVisible();
  const startsAt = await getBrowserTime(page, 3, '17:00');

  await publishEvent({ ...event, startsAt, endsAt: undefined });

  await expect(page.getByText(/^Moved from .*15:00/)).toBeVisible();
  await expect
    .poll(() => listReminderTimes(page))
    .toEqual([await getBrowserTime(page, 3, '16:00')]);
  await expect
    .poll(() => page.evaluate(() => [...waymarkDevice.phoneCalendar.entries.values()]))
    .toMatchObject([{ startsAt }]);
});

test('the calendar opens from the cache after an offline launch', async ({ page }) => {
  await openNewEvent(page, '15:00');
  await setOffline(page, true);

  await restartApp(page);
  await openTab(page, 'Calendar');
  await page.getByRole('radio', { name: 'List' }).click();

  await expect(page.getByRole('button', { name: /Listening lab/ })).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: 'Last updated today' })).toBeVisible();
});

test('a question is answered from its notification and kept across a restart', async ({ page }) => {
  await signIn(page, await createParticipant());
  await tapButton(page, 'Settings');
  await tapButton(page, 'Allow notifications');
  const findTarget = () =>
    waymarkDevice.notifier.pending.getState().find(({ type }) => type === 'eveningPrompt')?.target;
  const target = await (await page.waitForFunction(findTarget)).jsonValue();
  const answerField = page.getByRole('textbox', { name: 'In your own words' });

  await simulateNotificationTap(page, target);
  await answerField.pressSequentially('A calm day');
  await restartApp(page);
  await simulateNotificationTap(page, target);

  await expect(page.getByRole('heading', { name: 'Question', exact: true })).toBeVisible();
  await expect(answerField).toHaveValue('A calm day');
});
