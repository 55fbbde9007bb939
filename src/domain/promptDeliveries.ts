import { millisecondsInMinute } from 'date-fns/constants';
import { parseDateKey, toDateKey } from '../utils/dateKeys';
import { getEventEnd } from './calendarEvent';
import type { Prompt, PromptSlot, SchoolEvent } from './contentDocuments';
import type { PromptAnswer } from './promptAnswer';
import type { QuietHours } from './quietHours';
import { deferPastQuietHours } from './quietHours';

const MORNING_HOUR = 8;
const EVENING_HOUR = 20;
const AFTER_CLASS_DELAY_MS = 15 * millisecondsInMinute;

export const PROMPT_SLOT_LABELS: Record<PromptSlot, string> = {
  morning: 'Morning question',
  evening: 'Evening question',
  afterClass: 'After-class question',
};

interface PromptDelivery {
  prompt: Prompt;
  /** When the prompt appears in the app. For an evening prompt this may be in quiet hours. */
  deliverAt: number;
}

/** Returns a lookup of the events that an after-class prompt belongs to. */
const createEventLookup = (events: SchoolEvent[]): ((prompt: Prompt) => SchoolEvent[]) => {
  const activeEvents = events.filter(event => !event.cancelled);
  const eventsById = new Map(activeEvents.map(event => [event.id, event]));
  const broadcasts = activeEvents.filter(event => event.type === 'broadcast');

  return ({ eventId, date }) => {
    if (eventId) {
      const event = eventsById.get(eventId);
      return event ? [event] : [];
    }
    const dayStart = parseDateKey(date).getTime();
    const dayEnd = parseDateKey(date).setHours(24);
    return broadcasts.filter(
      event => getEventEnd(event) >= dayStart && getEventEnd(event) < dayEnd
    );
  };
};

/** An after-class prompt has no delivery unless one of `events` is its class. */
export const listPromptDeliveries = (
  prompts: Prompt[],
  events: SchoolEvent[],
  quietHours: QuietHours
): PromptDelivery[] => {
  const listPromptEvents = createEventLookup(events);

  const listDeliveryTimes = (prompt: Prompt): number[] => {
    switch (prompt.slot) {
      case 'morning':
        return [deferPastQuietHours(parseDateKey(prompt.date).setHours(MORNING_HOUR), quietHours)];
      case 'evening':
        return [parseDateKey(prompt.date).setHours(EVENING_HOUR)];
      case 'afterClass':
        return listPromptEvents(prompt).map(event =>
          deferPastQuietHours(getEventEnd(event) + AFTER_CLASS_DELAY_MS, quietHours)
        );
    }
  };

  return prompts.flatMap(prompt =>
    [...new Set(listDeliveryTimes(prompt))].map(deliverAt => ({ prompt, deliverAt }))
  );
};

/** The prompts delivered today, latest first. Today's morning prompt counts from midnight. */
export const listTodaysPrompts = (deliveries: PromptDelivery[], now: number): Prompt[] => {
  const today = toDateKey(now);
  return deliveries
    .filter(
      ({ prompt, deliverAt }) =>
        (prompt.slot === 'morning' && prompt.date === today) ||
        (deliverAt <= now && toDateKey(deliverAt) === today)
    )
    .sort((left, right) => right.deliverAt - left.deliverAt)
    .map(({ prompt }) => prompt);
};

/** The first unanswered one of `todaysPrompts`, or else the one that was answered last. */
export const selectQuestionOfTheDay = (
  todaysPrompts: Prompt[],
  answers: ReadonlyMap<string, PromptAnswer>
): Prompt | undefined => {
  const getAnsweredAt = (prompt: Prompt): number => answers.get(prompt.id)?.answeredAt ?? 0;
  return (
    todaysPrompts.find(prompt => !answers.has(prompt.id)) ??
    [...todaysPrompts].sort((left, right) => getAnsweredAt(right) - getAnsweredAt(left))[0]
  );
};
