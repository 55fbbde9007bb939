import type { NotificationTarget, PlannedNotification } from '../domain/notification';
import type { Unsubscribe } from './device';
import type { PermissionState } from './permission';

/** Local notifications. iOS keeps at most 64 pending. */
export interface Notifier {
  /** Replaces a pending notification that has the same id. */
  schedule(notification: PlannedNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also removes the delivered notifications, and a tap that was not taken. */
  cancelAll(): Promise<void>;
  listPendingIds(): Promise<string[]>;
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Whether a notification that arrives in the foreground is shown. */
  setForegroundVisibility(isVisible: boolean): void;
  /** Returns the target of the latest tap, once. That includes the tap that launched the app. */
  takeTap(): NotificationTarget | undefined;
  subscribeToTaps(listener: () => void): Unsubscribe;
  /** True where the OS delays alarms unless the user allows exact ones: Android 12 and later. */
  hasExactAlarmSetting: boolean;
  openExactAlarmSettings(): Promise<void>;
}
