import type { Page } from '@playwright/test';
import { Timestamp } from 'firebase-admin/firestore';
import { getDemoAdmin } from '../../dev/server/adminApp';
import { createUniqueId } from './participants';

/** `clockTime` is `HH:mm` in the browser's time zone, `dayOffset` days after the browser's today. */
export const getBrowserTime = (page: Page, dayOffset: number, clockTime: string) =>
  page.evaluate(
    ([offset, hours, minutes]) => new Date().setHours(offset * 24 + hours, minutes, 0, 0),
    [dayOffset, ...clockTime.split(':').map(Number)]
  );

/** Creates or replaces an event as the back office would, and returns it. */
export const publishEvent = async ({
  runId,
  startsAt,
  endsAt = startsAt + 90 * 60_000,
  id = createUniqueId('event'),
  ...fields
}) => {
  const event = { runId, type: 'broadcast', title: 'Listening lab', ...fields };
  await getDemoAdmin()
    .firestore.doc(`events/${id}`)
    .set({
      ...event,
      startsAt: Timestamp.fromMillis(startsAt),
      endsAt: Timestamp.fromMillis(endsAt),
    });
  return { id, startsAt, endsAt, ...event };
};

export const simulateNotificationTap = (page: Page, target) =>
  page.evaluate(value => waymarkDevice.notifier.simulateTap(value), target);

export const listReminderTimes = (page: Page) =>
  page.evaluate(() =>
    waymarkDevice.notifier.pending
      .getState()
      .filter(({ type }) => type === 'eventReminder')
      .map(({ deliverAt }) => deliverAt)
  );
