import type { StoreApi } from 'zustand/vanilla';
import { createStore } from 'zustand/vanilla';
import type { NotificationTarget, PlannedNotification } from '../../src/domain/notification';
import type { Notifier } from '../../src/types/notifier';
import type { PermissionState } from '../../src/types/permission';
import { createEmitter } from '../../src/utils/createEmitter';

const MAX_PENDING_COUNT = 64;

export interface FakeNotifier extends Notifier {
  permission: PermissionState;
  /** The user's answer to the system prompt. */
  requestResult: PermissionState;
  requestCount: number;
  isVisibleInForeground: boolean;
  exactAlarmSettingsOpenCount: number;
  /** How long a notification stays pending after its time, as an inexact Android alarm does. */
  deliveryDelayMs: number;
  /** Earliest first. */
  pending: StoreApi<PlannedNotification[]>;
  simulateTap(target: NotificationTarget): void;
}

export const createFakeNotifier = (): FakeNotifier => {
  const pending = createStore<PlannedNotification[]>(() => []);
  const taps = createEmitter();
  let tappedTarget: NotificationTarget | undefined;

  const listPendingExcept = (excludedId?: string): PlannedNotification[] =>
    pending
      .getState()
      .filter(
        ({ id, deliverAt }) =>
          id !== excludedId && deliverAt + notifier.deliveryDelayMs > Date.now()
      );

  const notifier: FakeNotifier = {
    permission: 'undetermined',
    requestResult: 'granted',
    requestCount: 0,
    isVisibleInForeground: false,
    hasExactAlarmSetting: false,
    exactAlarmSettingsOpenCount: 0,
    deliveryDelayMs: 0,
    pending,

    schedule: async notification => {
      if (notification.deliverAt <= Date.now()) {
        throw new Error(`deliverAt of "${notification.id}" is not in the future`);
      }
      // As on iOS, notifications over the limit are dropped without an error.
      const notifications = [...listPendingExcept(notification.id), notification]
        .sort((left, right) => left.deliverAt - right.deliverAt)
        .slice(0, MAX_PENDING_COUNT);
      pending.setState(notifications, true);
    },
    cancel: async id => pending.setState(listPendingExcept(id), true),
    cancelAll: async () => {
      tappedTarget = undefined;
      pending.setState([], true);
    },
    listPendingIds: async () => listPendingExcept().map(({ id }) => id),
    getPermission: async () => notifier.permission,
    requestPermission: async () => {
      notifier.requestCount += 1;
      if (notifier.permission === 'undetermined') notifier.permission = notifier.requestResult;
      return notifier.permission;
    },
    setForegroundVisibility: isVisible => void (notifier.isVisibleInForeground = isVisible),
    takeTap: () => {
      const target = tappedTarget;
      tappedTarget = undefined;
      return target;
    },
    subscribeToTaps: taps.subscribe,
    openExactAlarmSettings: async () => void (notifier.exactAlarmSettingsOpenCount += 1),
    simulateTap: target => {
      tappedTarget = target;
      taps.emit();
    },
  };
  return notifier;
};
