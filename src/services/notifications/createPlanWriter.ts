import type { PlannedNotification } from '../../domain/notification';
import { logWarning } from '../../utils/logWarning';
import type { AccountContext } from '../account/createAccountContext';

/** The OS rejects or drops a time that has passed when the call reaches it. */
const MIN_LEAD_TIME_MS = 5_000;

interface PlanWriter {
  /**
   * Makes the pending notifications equal to `plan`. One that is already due stays pending, but is
   * not scheduled. Calls must not overlap.
   */
  writePlan(plan: PlannedNotification[]): Promise<void>;
  /** Makes the next `writePlan` schedule unchanged notifications again. */
  invalidate(): void;
}

export const createPlanWriter = ({ uid, services, lifecycle }: AccountContext): PlanWriter => {
  const { notifier } = services;
  let writtenJsonById = new Map<string, string>();

  const scheduleNotification = async (notification: PlannedNotification): Promise<void> => {
    try {
      await notifier.schedule(notification);
      writtenJsonById.set(notification.id, JSON.stringify(notification));
    } catch (error) {
      logWarning(`Scheduling a notification of type "${notification.type}" failed`, error);
    }
    // The account may have closed, and cancelled everything, while the call was in flight.
    if (lifecycle.isDisposed()) await notifier.cancel(notification.id);
  };

  const writePlan = async (plan: PlannedNotification[]): Promise<void> => {
    const notifications = plan.map(item => ({ ...item, id: `${uid}/${item.id}` }));
    const plannedIds = new Set(notifications.map(({ id }) => id));
    const pendingIds = new Set(await notifier.listPendingIds());
    writtenJsonById = new Map([...writtenJsonById].filter(([id]) => pendingIds.has(id)));

    // Cancelling comes first, so that the OS limit is never exceeded.
    for (const id of pendingIds) {
      if (lifecycle.isDisposed()) return;
      if (!plannedIds.has(id)) await notifier.cancel(id);
    }
    for (const notification of notifications) {
      if (lifecycle.isDisposed()) return;
      const isWritten = writtenJsonById.get(notification.id) === JSON.stringify(notification);
      const isDue = notification.deliverAt < Date.now() + MIN_LEAD_TIME_MS;
      if (!isWritten && !isDue) await scheduleNotification(notification);
    }
  };

  return { writePlan, invalidate: () => writtenJsonById.clear() };
};
