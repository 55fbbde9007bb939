import { addDays } from 'date-fns/addDays';
import type { CalendarEvent } from '../../domain/calendarEvent';
import type { Prompt } from '../../domain/contentDocuments';
import { promptSchema } from '../../domain/contentDocuments';
import type { ReminderKind, ReminderPreference } from '../../domain/eventReminders';
import { DEFAULT_REMINDER_PREFERENCE, reminderPreferenceSchema } from '../../domain/eventReminders';
import type { AnswerChange } from '../../domain/promptAnswer';
import { applyAnswerChange } from '../../domain/promptAnswer';
import type { RecordStore } from '../../store/createRecordStore';
import { createRecordStore } from '../../store/createRecordStore';
import { toDateKey } from '../../utils/dateKeys';
import type { AccountContext } from '../account/createAccountContext';
import type { CachedResource } from '../account/createCachedResource';
import { createCachedResource } from '../account/createCachedResource';
import type { Catalog } from '../catalog/createCatalog';
import type { CalendarExport } from './createCalendarExport';
import { createCalendarExport } from './createCalendarExport';
import { createEventFeed } from './createEventFeed';

// Past prompts stay, so that an old notification still opens its question.
const PAST_PROMPT_DAY_COUNT = 7;
const FUTURE_PROMPT_DAY_COUNT = 30;
const MAX_PROMPT_AGE_MS = 15 * 60_000;

export interface Schedule {
  /** Sorted by start. */
  events: CachedResource<CalendarEvent>;
  prompts: CachedResource<Prompt>;
  /** Keyed by event id. An event without a record has both reminders on. */
  reminderPreferences: RecordStore<ReminderPreference>;
  calendarExport: CalendarExport;
  setReminder(eventId: string, kind: ReminderKind, isEnabled: boolean): Promise<void>;
  /** Deletes the answer when `change` leaves it empty. */
  changeAnswer(prompt: Prompt, change: AnswerChange): Promise<void>;
  refresh(): Promise<unknown>;
}

export const createSchedule = (context: AccountContext, catalog: Catalog): Schedule => {
  const { promptAnswers } = context.stores;
  const events = createEventFeed(context, catalog);
  const prompts = createCachedResource(context, {
    name: 'prompts',
    itemSchema: promptSchema,
    fetchItems: () =>
      context.services.content.fetchPrompts(
        toDateKey(addDays(Date.now(), -PAST_PROMPT_DAY_COUNT)),
        toDateKey(addDays(Date.now(), FUTURE_PROMPT_DAY_COUNT))
      ),
  });
  const reminderPreferences = createRecordStore(
    context.storage,
    'reminderPreferences',
    reminderPreferenceSchema
  );

  catalog.onContentSync(() => void prompts.refresh(MAX_PROMPT_AGE_MS));

  return {
    events,
    prompts,
    reminderPreferences,
    calendarExport: createCalendarExport(context, events),
    setReminder: (eventId, kind, isEnabled) =>
      reminderPreferences.update(eventId, (previous = DEFAULT_REMINDER_PREFERENCE) => ({
        ...previous,
        [kind]: isEnabled,
      })),
    changeAnswer: async (prompt, change) => {
      // A loaded store changes synchronously, which a controlled text field needs.
      if (promptAnswers.getState().status !== 'ready') await promptAnswers.load();
      const answer = applyAnswerChange(prompt, promptAnswers.get(prompt.id), change, Date.now());
      await (answer ? promptAnswers.save(prompt.id, answer) : promptAnswers.remove(prompt.id));
    },
    refresh: () => Promise.all([events.refresh(), prompts.refresh()]),
  };
};
