import { addDays } from 'date-fns/addDays';
import { daysInWeek, millisecondsInHour } from 'date-fns/constants';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { toDateKey } from '../utils/dateKeys';
import type { Prompt, PromptSlot, SchoolEvent } from './contentDocuments';
import type { ReminderPreference } from './eventReminders';
import { DEFAULT_REMINDER_PREFERENCE, getReminderTiming, REMINDER_KINDS } from './eventReminders';
import { EVENT_TYPE_LABELS, formatDateTime, getEventPlace } from './eventText';
import type { PlannedNotification } from './notification';
import { listPromptDeliveries, PROMPT_SLOT_LABELS } from './promptDeliveries';
import type { QuietHours } from './quietHours';
import { isInQuietHours } from './quietHours';
import type { SessionPeriod } from './sessionPeriod';
import { isInSessionPeriod } from './sessionPeriod';
import type { NotificationType, Settings } from './settings';

/** iOS keeps 64 pending notifications. */
const MAX_NOTIFICATION_COUNT = 60;
/** Android may deliver an inexact alarm this long after its time. */
const MAX_DELIVERY_DELAY_MS = millisecondsInHour;
const PLANNED_REVIEW_COUNT = 4;
const REVIEW_DAY_OFFSET = 6;
const REVIEW_HOUR = 18;

const TYPES_BY_SLOT: Record<PromptSlot, NotificationType> = {
  morning: 'morningPrompt',
  evening: 'eveningPrompt',
  afterClass: 'afterClassPrompt',
};

interface NotificationPlanInput {
  now: number;
  events: SchoolEvent[];
  prompts: Prompt[];
  settings: QuietHours & Pick<Settings, 'notifyTypes'>;
  /** Keyed by event id. */
  reminderPreferences: ReadonlyMap<string, ReminderPreference>;
  answeredPromptIds: ReadonlySet<string>;
  isCurrentWeekReviewed: boolean;
  sessionPeriod: SessionPeriod | null;
  is24Hour: boolean;
}

interface Reminder {
  event: SchoolEvent;
  deliverAt: number;
}

const listReminders = (event: SchoolEvent, input: NotificationPlanInput): Reminder[] => {
  const { reminderPreferences, settings, sessionPeriod, now } = input;
  const preference = reminderPreferences.get(event.id) ?? DEFAULT_REMINDER_PREFERENCE;
  // Both reminders can be deferred to the same time; the set keeps one.
  const deliveryTimes = new Set<number>();
  for (const kind of REMINDER_KINDS) {
    if (!preference[kind]) continue;
    const timing = getReminderTiming(event, kind, { quietHours: settings, sessionPeriod, now });
    if (timing.status === 'scheduled') deliveryTimes.add(timing.deliverAt);
  }
  return [...deliveryTimes].map(deliverAt => ({ event, deliverAt }));
};

const planEventReminders = (input: NotificationPlanInput): PlannedNotification[] =>
  input.events
    .filter(event => !event.cancelled && event.startsAt > input.now)
    .flatMap(event => listReminders(event, input))
    .sort((left, right) => left.deliverAt - right.deliverAt)
    // Formatting is slow, so only reminders that can be in the plan get a text.
    .slice(0, MAX_NOTIFICATION_COUNT)
    .map(({ event, deliverAt }) => ({
      id: `event/${event.id}/${deliverAt}`,
      type: 'eventReminder',
      deliverAt,
      isWallClockTime: false,
      title: event.title,
      body: `Starts ${formatDateTime(event.startsAt, input.is24Hour)} · ${getEventPlace(event) ?? EVENT_TYPE_LABELS[event.type]}`,
      target: { screen: 'Event', eventId: event.id },
    }));

const planPrompts = (input: NotificationPlanInput): PlannedNotification[] => {
  const prompts = input.prompts.filter(prompt => !input.answeredPromptIds.has(prompt.id));
  return listPromptDeliveries(prompts, input.events, input.settings).map(
    ({ prompt, deliverAt }) => ({
      id: `prompt/${prompt.id}/${deliverAt}`,
      type: TYPES_BY_SLOT[prompt.slot],
      deliverAt,
      isWallClockTime: prompt.slot !== 'afterClass',
      title: PROMPT_SLOT_LABELS[prompt.slot],
      body: prompt.text,
      target: { screen: 'Prompt', promptId: prompt.id },
    })
  );
};

const planWeeklyReviews = (input: NotificationPlanInput): PlannedNotification[] =>
  Array.from({ length: PLANNED_REVIEW_COUNT }, (_, weekIndex) =>
    addDays(startOfISOWeek(input.now), weekIndex * daysInWeek)
  )
    .slice(input.isCurrentWeekReviewed ? 1 : 0)
    .map(monday => ({
      id: `review/${toDateKey(monday)}`,
      type: 'weeklyReview',
      deliverAt: addDays(monday, REVIEW_DAY_OFFSET).setHours(REVIEW_HOUR),
      isWallClockTime: true,
      title: 'Your Sunday review',
      body: 'Take a few minutes to look back on your week.',
      target: { screen: 'WeeklyReview', weekStart: toDateKey(monday) },
    }));

/** The earliest notifications after `input.now`, in order of delivery. */
export const buildNotificationPlan = (input: NotificationPlanInput): PlannedNotification[] => {
  const { now, settings, sessionPeriod } = input;
  // What may be deferred already was; whatever is still in quiet hours or a session is skipped.
  return [...planEventReminders(input), ...planPrompts(input), ...planWeeklyReviews(input)]
    .filter(
      ({ type, deliverAt }) =>
        settings.notifyTypes[type] &&
        deliverAt > now &&
        !isInQuietHours(deliverAt, settings) &&
        !isInSessionPeriod(deliverAt, sessionPeriod)
    )
    .sort((left, right) => left.deliverAt - right.deliverAt)
    .slice(0, MAX_NOTIFICATION_COUNT);
};

/** The notifications that were due within the last hour and may still be delivered at `input.now`. */
export const listOverdueNotifications = (input: NotificationPlanInput): PlannedNotification[] => {
  const { now, events, settings, sessionPeriod } = input;
  if (isInQuietHours(now, settings) || isInSessionPeriod(now, sessionPeriod)) return [];
  const hasStarted = (eventId: string): boolean =>
    events.some(event => event.id === eventId && event.startsAt <= now);
  return buildNotificationPlan({ ...input, now: now - MAX_DELIVERY_DELAY_MS }).filter(
    ({ deliverAt, target }) =>
      deliverAt <= now && !(target.screen === 'Event' && hasStarted(target.eventId))
  );
};
