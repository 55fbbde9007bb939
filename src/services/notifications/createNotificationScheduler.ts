import { createStore } from 'zustand/vanilla';
import { diaryEntrySchema, getWeeklyReviewId } from '../../domain/diaryEntry';
import type { PlannedNotification } from '../../domain/notification';
import { buildNotificationPlan, listOverdueNotifications } from '../../domain/notificationPlan';
import type { SessionPeriod } from '../../domain/sessionPeriod';
import type { ReadonlyStore } from '../../store/createRecordStore';
import type { PermissionState } from '../../types/permission';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { getWeekStartKey } from '../../utils/dateKeys';
import { logWarning } from '../../utils/logWarning';
import { runDetached } from '../../utils/runDetached';
import type { AccountContext } from '../account/createAccountContext';
import type { Catalog } from '../catalog/createCatalog';
import type { Schedule } from '../schedule/createSchedule';
import { createPlanWriter } from './createPlanWriter';
import { trackSessionPeriod } from './trackSessionPeriod';

export interface NotificationScheduler {
  /** Null until the OS has answered. */
  permission: ReadonlyStore<PermissionState | null>;
  sessionPeriod: ReadonlyStore<SessionPeriod | null>;
  /** Shows the system prompt if the OS still allows it. Never rejects. */
  requestPermission(): Promise<void>;
}

const getCurrentReviewId = (): string => getWeeklyReviewId(getWeekStartKey(Date.now()));

/** Keeps the phone's pending notifications equal to the account's plan. */
export const createNotificationScheduler = (
  context: AccountContext,
  { catalog, schedule }: { catalog: Catalog; schedule: Schedule }
): NotificationScheduler => {
  const { storage, stores, lifecycle, is24HourClock } = context;
  const { notifier } = context.services;
  const permission = createStore<PermissionState | null>(() => null);
  const sessionPeriod = trackSessionPeriod(context);
  const planWriter = createPlanWriter(context);
  const enqueue = createSerialQueue();
  let isReplanQueued = false;

  const loadPlan = async (): Promise<PlannedNotification[]> => {
    const [reviews] = await Promise.all([
      // One record is read, because the whole diary may have thousands.
      storage.read('diaryEntries', diaryEntrySchema, [getCurrentReviewId()]),
      schedule.events.load(),
      schedule.prompts.load(),
      schedule.reminderPreferences.load(),
      stores.promptAnswers.load(),
    ]);
    const input = {
      now: Date.now(),
      events: schedule.events.getItems() ?? [],
      prompts: schedule.prompts.getItems() ?? [],
      settings: stores.settings.getState(),
      reminderPreferences: schedule.reminderPreferences.getState().records,
      answeredPromptIds: new Set(stores.promptAnswers.getState().records.keys()),
      isCurrentWeekReviewed: reviews.size > 0,
      sessionPeriod: sessionPeriod.getState(),
      is24Hour: is24HourClock.getState(),
    };
    // An inexact alarm can still be pending after its time, and would be cancelled as unplanned.
    const overdue = notifier.hasExactAlarmSetting ? listOverdueNotifications(input) : [];
    return [...overdue, ...buildNotificationPlan(input)];
  };

  const rebuildPlan = async (): Promise<void> => {
    isReplanQueued = false;
    if (lifecycle.isDisposed()) return;
    permission.setState(await notifier.getPermission());
    const canNotify = permission.getState() === 'granted' && catalog.hasTraining();
    await planWriter.writePlan(canNotify ? await loadPlan() : []);
  };

  // Requests are merged without a timer, because Android runs none in the background.
  const requestReplan = (): void => {
    if (isReplanQueued) return;
    isReplanQueued = true;
    runDetached('Notification planning', enqueue(rebuildPlan));
  };

  /** Compares the selection, since typing changes some of these stores on every keystroke. */
  const replanOnChange = <State>(
    store: ReadonlyStore<State>,
    selectInput: (state: State) => unknown
  ): void =>
    lifecycle.onDispose(
      store.subscribe((state, previous) => {
        if (selectInput(state) !== selectInput(previous)) requestReplan();
      })
    );

  const updateForegroundVisibility = (): void =>
    notifier.setForegroundVisibility(stores.liveSession.getState() === null);

  lifecycle.onStart(() => {
    replanOnChange(stores.settings, ({ quietStartMin, quietEndMin, notifyTypes }) =>
      JSON.stringify([quietStartMin, quietEndMin, notifyTypes])
    );
    replanOnChange(stores.promptAnswers, ({ records }) => records.size);
    replanOnChange(stores.diaryEntries, ({ records }) => records.has(getCurrentReviewId()));
    replanOnChange(schedule.reminderPreferences, ({ records }) => records);
    lifecycle.onDispose(sessionPeriod.subscribe(requestReplan));
    for (const resource of [catalog.courses, schedule.events, schedule.prompts]) {
      lifecycle.onDispose(resource.subscribe(requestReplan));
    }
    lifecycle.onDispose(
      stores.liveSession.subscribe((session, previous) => {
        if (!session !== !previous) updateForegroundVisibility();
      })
    );
    updateForegroundVisibility();
    requestReplan();
  });

  lifecycle.onForeground(() => {
    // Android makes an alarm exact only if it is set after the user allowed exact alarms.
    planWriter.invalidate();
    requestReplan();
  });

  return {
    permission,
    sessionPeriod,
    requestPermission: async () => {
      if (permission.getState() !== 'undetermined') return;
      try {
        permission.setState(await notifier.requestPermission());
        requestReplan();
      } catch (error) {
        logWarning('Requesting the notification permission failed', error);
      }
    },
  };
};
