import { expect, type Page } from '@playwright/test';
import { PORTS } from '../../dev/environment';
import { MASTERY, NLP } from '../../dev/school/ids';
import { openTab, setAppActivity, setOffline, tapButton } from '../support/appActions';
import { getBrowserTime, publishEvent, simulateNotificationTap } from '../support/calendarActions';
import { createParticipant } from '../support/participants';
import { test } from './fixtures';

const FULL_HEIGHT = { isFullHeight: true };
const LONG_TITLE =
  'Ethics clinic: confidentiality and boundaries when the employer pays the coaches';

const createDemoRunParticipant = () =>
  createParticipant({
    runIdsByCourseId: { [MASTERY.courseId]: MASTERY.runId, [NLP.courseId]: NLP.runId },
  });

const setClock = async (page: Page, clockTime: string) =>
  page.clock.install({ time: await getBrowserTime(page, 0, clockTime) });

const openEvent = (page: Page, eventId: string) =>
  simulateNotificationTap(page, { screen: 'Event', eventId });

const selectLayout = (page: Page, name: string) => page.getByRole('radio', { name }).click();

test('calendar', async ({ page, capture, launchApp }) => {
  await setClock(page, '16:20');
  await launchApp(await createDemoRunParticipant());
  await openTab(page, 'Calendar');
  await expect(page.getByRole('radio', { name: /^Today, .* 2 events/ })).toBeVisible();
  await capture('calendar-month', FULL_HEIGHT);
  await tapButton(page, 'Next month');
  await page.getByRole('checkbox', { name: 'In person' }).click();
  await capture('calendar-filtered', FULL_HEIGHT);
  await page.getByRole('checkbox', { name: 'In person' }).click();
  await selectLayout(page, 'List');
  await capture('calendar-list');
  await setOffline(page, true);
  await capture('calendar-offline');
});

test('calendar without events', async ({ page, capture, launchApp }) => {
  await launchApp(await createParticipant());
  await openTab(page, 'Calendar');
  await selectLayout(page, 'List');
  await capture('calendar-empty', FULL_HEIGHT);

  await page.evaluate(async () => {
    const keys = await waymarkDevice.storage.getAllKeys();
    await waymarkDevice.storage.multiRemove(keys.filter(key => /\/(events|prompts)$/.test(key)));
  });
  await page.route(
    url => url.port === String(PORTS.firestore),
    () => {}
  );
  await page.reload();
  await openTab(page, 'Calendar');
  await capture('calendar-loading');
  await expect(page.getByText('Can’t load your events')).toBeVisible();
  await capture('calendar-failed');
});

test('event', async ({ page, capture, launchApp }) => {
  const participant = await createParticipant();
  const { runId } = participant;
  const event = await publishEvent({
    runId,
    title: LONG_TITLE,
    startsAt: await getBrowserTime(page, 2, '15:00'),
    meetingUrl: 'https://meet.example.com/ethics',
    description: 'Three cases without an easy answer. You can send in your own beforehand.',
  });
  await launchApp(participant);
  await tapButton(page, /Ethics clinic/);
  await capture('event-long-title', FULL_HEIGHT);
  await page.getByRole('button', { name: 'Join' }).click({ trial: true });

  await tapButton(page, 'Allow notifications');
  await tapButton(page, 'Add to phone calendar');
  const startsAt = await getBrowserTime(page, 2, '07:30');
  await publishEvent({ ...event, title: 'Listening lab', startsAt, endsAt: undefined });
  await expect(page.getByText(/^Moved from/)).toBeVisible();
  await capture('event-moved', FULL_HEIGHT);

  await publishEvent({ ...event, title: 'Listening lab', cancelled: true });
  await expect(page.getByText('The school cancelled this event.')).toBeVisible();
  await capture('event-cancelled', FULL_HEIGHT);

  const invalidEvent = await publishEvent({ runId, startsAt, endsAt: 0, meetingUrl: 'tel:112' });
  await openEvent(page, invalidEvent.id);
  await expect(page.getByText('can’t be opened safely')).toBeVisible();
  await capture('event-unsafe-link', FULL_HEIGHT);

  await openEvent(page, 'deleted-event');
  await capture('event-missing');
});

test('event with denied permissions', async ({ page, capture, launchApp }) => {
  await launchApp(await createDemoRunParticipant());
  await page.evaluate(() => {
    waymarkDevice.notifier.requestResult = 'denied';
    waymarkDevice.phoneCalendar.requestResult = 'denied';
  });
  await openEvent(page, 'mastery-trail-module');
  await tapButton(page, 'Allow notifications');
  await tapButton(page, 'Add to phone calendar');
  await capture('event-denied', FULL_HEIGHT);
});

test('question and next event', async ({ page, capture, launchApp }) => {
  await setClock(page, '20:10');
  const participant = await createParticipant();
  await publishEvent({
    runId: participant.runId,
    title: LONG_TITLE,
    startsAt: await getBrowserTime(page, 0, '20:30'),
    meetingUrl: 'https://meet.example.com/ethics',
  });
  await launchApp(participant);
  const firstChoice = page.getByRole('radio').first();
  await expect(firstChoice).toBeVisible();
  await capture('home-question', FULL_HEIGHT);
  await firstChoice.click();
  await capture('home-question-answered', FULL_HEIGHT);

  const today = await page.evaluate(() => new Date().toLocaleDateString('en-CA'));
  await simulateNotificationTap(page, { screen: 'Prompt', promptId: `${today}-evening` });
  await page.getByRole('textbox').fill('I waited longer than usual, and the client kept thinking.');
  await capture('prompt', FULL_HEIGHT);
  await simulateNotificationTap(page, { screen: 'Prompt', promptId: 'expired-prompt' });
  await capture('prompt-closed');
});

test('notification permission in Settings', async ({ page, capture, launchApp }) => {
  await launchApp(await createParticipant());
  await tapButton(page, 'Settings');
  await capture('notifications-not-asked');
  for (const permission of ['denied', 'granted']) {
    await page.evaluate(
      value =>
        void Object.assign(waymarkDevice.notifier, {
          permission: value,
          hasExactAlarmSetting: true,
        }),
      permission
    );
    await setAppActivity(page, 'background');
    await setAppActivity(page, 'active');
    await capture(`notifications-${permission}`);
  }
});
