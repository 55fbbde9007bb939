import { type NotificationTarget, notificationTargetSchema } from '../../domain/notification';
import { createValueStore } from '../../store/createValueStore';
import { runDetached } from '../../utils/runDetached';
import type { AccountContext } from '../account/createAccountContext';

/** The notifier's taps, kept across a reload, which discards both the tap and the open screen. */
export interface NotificationTaps {
  /** Reads the tap that `saveTapForReload` stored before this launch. */
  load(): Promise<void>;
  /** Returns each tap once. */
  takeTap(): NotificationTarget | undefined;
  /** Stores the latest tap since the app was in the background, whether or not it was taken. */
  saveTapForReload(): Promise<void>;
}

export const createNotificationTaps = ({
  services,
  storage,
  lifecycle,
}: AccountContext): NotificationTaps => {
  const store = createValueStore(
    storage,
    'tapBeforeReload',
    notificationTargetSchema.nullable(),
    null
  );
  let restoredTarget: NotificationTarget | undefined;
  let latestTarget: NotificationTarget | undefined;

  lifecycle.onBackground(() => {
    latestTarget = undefined;
  });

  return {
    load: async () => {
      await store.load();
      restoredTarget = store.getState() ?? undefined;
      if (restoredTarget) runDetached('Removing the stored tap', store.set(null));
    },
    takeTap: () => {
      const target = services.notifier.takeTap() ?? restoredTarget;
      restoredTarget = undefined;
      latestTarget = target ?? latestTarget;
      return target;
    },
    saveTapForReload: async () => {
      const target = services.notifier.takeTap() ?? latestTarget;
      if (target) await store.set(target);
    },
  };
};
