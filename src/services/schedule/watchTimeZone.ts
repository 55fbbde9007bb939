import { runDetached } from '../../utils/runDetached';
import type { AccountContext } from '../account/createAccountContext';
import type { NotificationTaps } from '../notifications/createNotificationTaps';

/** Android can deliver a notification's tap just after the foreground that it caused. */
const FOREGROUND_DELAY_MS = 300;

export interface TimeZoneWatcher {
  /** Postpones the reload until the returned function is called. For a form with unsaved input. */
  blockReload(): () => void;
}

/**
 * Hermes keeps the time zone that it started in. After the OS zone changes, this reloads the app
 * at the first sign-in or foreground at which no work and no unsaved change would be lost.
 */
export const watchTimeZone = (
  { services, storage, lifecycle }: AccountContext,
  notificationTaps: NotificationTaps,
  isBusy: () => boolean
): TimeZoneWatcher => {
  let blockerCount = 0;
  let reloadTimer: ReturnType<typeof setTimeout> | undefined;
  let appliedTimeZone = services.localization.launchTimeZone;

  const reloadIfZoneChanged = (): void => {
    const timeZone = services.localization.getTimeZone();
    if (timeZone === null || timeZone === appliedTimeZone) return;
    if (blockerCount > 0 || isBusy() || storage.writeStatus.getState().hasFailedWrites) return;
    appliedTimeZone = timeZone;
    runDetached(
      'Reloading for the new time zone',
      notificationTaps.saveTapForReload().finally(services.reloadApp)
    );
  };

  lifecycle.onStart(reloadIfZoneChanged);
  lifecycle.onForeground(() => {
    reloadTimer = setTimeout(reloadIfZoneChanged, FOREGROUND_DELAY_MS);
  });
  lifecycle.onBackground(() => clearTimeout(reloadTimer));
  lifecycle.onDispose(() => clearTimeout(reloadTimer));

  return {
    blockReload: () => {
      blockerCount++;
      return () => {
        blockerCount--;
      };
    },
  };
};
