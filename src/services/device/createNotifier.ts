import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import type { NotificationTriggerInput } from 'expo-notifications';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { PlannedNotification } from '../../domain/notification';
import { notificationTargetSchema } from '../../domain/notification';
import type { NotificationType } from '../../domain/settings';
import type { Notifier } from '../../types/notifier';
import { toPermissionState } from './toPermissionState';

const ANDROID_12_API_LEVEL = 31;

const CHANNELS: Record<NotificationType, { name: string; importance: AndroidImportance }> = {
  eventReminder: { name: 'Event reminders', importance: AndroidImportance.HIGH },
  morningPrompt: { name: 'Morning question', importance: AndroidImportance.DEFAULT },
  eveningPrompt: { name: 'Evening question', importance: AndroidImportance.DEFAULT },
  afterClassPrompt: { name: 'After-class question', importance: AndroidImportance.DEFAULT },
  weeklyReview: { name: 'Sunday review', importance: AndroidImportance.DEFAULT },
};

const buildTrigger = (notification: PlannedNotification): NotificationTriggerInput => {
  const date = new Date(notification.deliverAt);
  // Only iOS has a calendar trigger. Without a time zone, it follows the user after travel.
  if (notification.isWallClockTime && Platform.OS === 'ios') {
    return {
      type: SchedulableTriggerInputTypes.CALENDAR,
      year: date.getFullYear(),
      month: date.getMonth() + 1,
      day: date.getDate(),
      hour: date.getHours(),
      minute: date.getMinutes(),
    };
  }
  return { type: SchedulableTriggerInputTypes.DATE, date, channelId: notification.type };
};

export const createNotifier = (): Notifier => {
  let hasChannels = false;

  const ensureChannels = async (): Promise<void> => {
    if (hasChannels || Platform.OS !== 'android') return;
    await Promise.all(
      Object.entries(CHANNELS).map(([id, channel]) => setNotificationChannelAsync(id, channel))
    );
    hasChannels = true;
  };

  return {
    schedule: async notification => {
      const { id, title, body, target } = notification;
      await ensureChannels();
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: target, sound: true },
        trigger: buildTrigger(notification),
      });
    },
    cancel: cancelScheduledNotificationAsync,
    cancelAll: async () => {
      clearLastNotificationResponse();
      await cancelAllScheduledNotificationsAsync();
      await dismissAllNotificationsAsync();
    },
    listPendingIds: async () =>
      (await getAllScheduledNotificationsAsync()).map(request => request.identifier),

    getPermission: async () => toPermissionState(await getPermissionsAsync()),
    requestPermission: async () => {
      // Android 13 shows its prompt only to an app that has a channel.
      await ensureChannels();
      return toPermissionState(await requestPermissionsAsync());
    },

    setForegroundVisibility: isVisible =>
      setNotificationHandler({
        handleNotification: async () => ({
          shouldShowBanner: isVisible,
          shouldShowList: isVisible,
          // Android shows no banner for a silent notification.
          shouldPlaySound: isVisible,
          shouldSetBadge: false,
        }),
      }),

    takeTap: () => {
      const response = getLastNotificationResponse();
      if (!response) return undefined;
      clearLastNotificationResponse();
      return notificationTargetSchema.safeParse(response.notification.request.content.data).data;
    },
    subscribeToTaps: listener => {
      const subscription = addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },

    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
    openExactAlarmSettings: async () => {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${Constants.expoConfig?.android?.package}`,
      });
    },
  };
};
