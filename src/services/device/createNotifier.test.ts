import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifier } from './createNotifier';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.example' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATE = new Date('2027-01-14T08:00:00+01:00');
const TARGET = { screen: 'Event', eventId: 'event-1' };
const REMINDER = {
  id: 'reminder-1',
  type: 'eventReminder',
  deliverAt: DATE.getTime(),
  isWallClockTime: false,
  title: 'Listening lab',
  body: 'Starts Thu 14 Jan, 08:30',
  target: TARGET,
};

/** The module returns the last tap until it is cleared. */
const simulateTap = data => {
  const { getLastNotificationResponse, clearLastNotificationResponse } = Notifications;
  getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data } } } });
  clearLastNotificationResponse.mockImplementation(() =>
    getLastNotificationResponse.mockReturnValue(null)
  );
};

beforeEach(() => jest.clearAllMocks());

test('schedules a reminder at a fixed instant, on the channel of its type', async () => {
  await createNotifier().schedule(REMINDER);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-1',
    content: { title: REMINDER.title, body: REMINDER.body, data: TARGET, sound: true },
    trigger: { type: 'date', date: DATE, channelId: 'eventReminder' },
  });
});

test('uses a calendar trigger without a time zone for a wall-clock time on iOS only', async () => {
  await createNotifier().schedule({ ...REMINDER, type: 'morningPrompt', isWallClockTime: true });

  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual(
    Platform.select({
      ios: { type: 'calendar', year: 2027, month: 1, day: 14, hour: 8, minute: 0 },
      android: { type: 'date', date: DATE, channelId: 'morningPrompt' },
    })
  );
});

test('creates a channel per type on Android before it requests the permission', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  await createNotifier().requestPermission();

  expect(channelCount).toBe(Platform.select({ ios: 0, android: 5 }));
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reports %j as %s', async (response, expectedState) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifier().getPermission()).toBe(expectedState);
});

test('returns a tap once', () => {
  const notifier = createNotifier();
  simulateTap(TARGET);

  expect([notifier.takeTap(), notifier.takeTap()]).toEqual([TARGET, undefined]);
});

test('ignores a tap with an unknown target', () => {
  simulateTap({ screen: 'Settings' });

  expect(createNotifier().takeTap()).toBeUndefined();
});

test('cancelAll removes pending and delivered notifications and the last tap', async () => {
  const notifier = createNotifier();
  simulateTap(TARGET);

  await notifier.cancelAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(notifier.takeTap()).toBeUndefined();
});

test.each([true, false])(
  'foreground visibility %s sets banner, list and sound',
  async isVisible => {
    createNotifier().setForegroundVisibility(isVisible);

    const [handler] = Notifications.setNotificationHandler.mock.calls[0];
    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: isVisible,
      shouldShowList: isVisible,
      shouldPlaySound: isVisible,
    });
  }
);

test('opens the exact-alarm page of this app', async () => {
  await createNotifier().openExactAlarmSettings();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:app.example',
  });
});
