import { z } from 'zod/v3';
import type { CalendarEvent } from '../../domain/calendarEvent';
import { buildPhoneCalendarEntry, mergePhoneCalendarEntry } from '../../domain/eventText';
import type { RecordStore } from '../../store/createRecordStore';
import { createRecordStore } from '../../store/createRecordStore';
import type { PhoneCalendarEntry } from '../../types/phoneCalendar';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { logWarning } from '../../utils/logWarning';
import { runDetached } from '../../utils/runDetached';
import type { AccountContext } from '../account/createAccountContext';
import type { CachedResource } from '../account/createCachedResource';

const exportRecordSchema = z.object({
  entryId: z.string(),
  /** The entry as last written. While it is current, the user's own edits are not overwritten. */
  entryJson: z.string(),
});

type ExportRecord = z.infer<typeof exportRecordSchema>;
export type CalendarExportResult = 'added' | 'alreadyAdded' | 'permissionDenied' | 'noCalendar';

export interface CalendarExport {
  /** Keyed by the id of each event that is in the phone's calendar. */
  records: RecordStore<ExportRecord>;
  addEvent(event: CalendarEvent): Promise<CalendarExportResult>;
}

/** Adds events to the phone's calendar, and updates those entries when the events change. */
export const createCalendarExport = (
  { services, storage, lifecycle }: AccountContext,
  events: CachedResource<CalendarEvent>
): CalendarExport => {
  const { phoneCalendar } = services;
  const records = createRecordStore(storage, 'calendarExports', exportRecordSchema);
  // Overlapping writes could each create an entry.
  const enqueue = createSerialQueue();

  /** Resolves to false when `event` has no entry, or the user deleted it. */
  const syncEntry = async (event: CalendarEvent): Promise<boolean> => {
    const record = records.get(event.id);
    if (!record) return false;
    if (!(await phoneCalendar.hasEntry(record.entryId))) {
      await records.remove(event.id);
      return false;
    }
    const entry = buildPhoneCalendarEntry(event);
    const entryJson = JSON.stringify(entry);
    if (entryJson !== record.entryJson) {
      await phoneCalendar.updateEntry(record.entryId, entry);
      await records.save(event.id, { ...record, entryJson });
    }
    return true;
  };

  const syncAllEntries = async (): Promise<void> => {
    await records.load();
    const exportedEvents = events.getItems()?.filter(event => records.get(event.id)) ?? [];
    if (exportedEvents.length === 0 || (await phoneCalendar.getPermission()) !== 'granted') return;
    for (const event of exportedEvents) {
      if (lifecycle.isDisposed()) return;
      await syncEntry(event).catch((error: unknown) =>
        logWarning(`Updating the calendar entry of event "${event.id}" failed`, error)
      );
    }
  };

  /** An entry outlasts its record at sign-out, and may come from the user's other phone. */
  const reuseEntry = async (entry: PhoneCalendarEntry): Promise<string | undefined> => {
    const usedIds = [...records.getState().records.values()].map(({ entryId }) => entryId);
    const matches = await phoneCalendar.findEntries(entry);
    const existing = matches.find(({ id }) => !usedIds.includes(id));
    if (!existing) return undefined;
    // The entry can be in a read-only calendar.
    await phoneCalendar
      .updateEntry(existing.id, mergePhoneCalendarEntry(existing, entry))
      .catch((error: unknown) => logWarning('Updating a reused calendar entry failed', error));
    return existing.id;
  };

  const addEvent = async (event: CalendarEvent): Promise<CalendarExportResult> => {
    if ((await phoneCalendar.requestPermission()) !== 'granted') return 'permissionDenied';
    await records.load();
    if (await syncEntry(event)) return 'alreadyAdded';

    const entry = buildPhoneCalendarEntry(event);
    const existingEntryId = await reuseEntry(entry);
    const entryId = existingEntryId ?? (await phoneCalendar.createEntry(entry));
    if (entryId === undefined) return 'noCalendar';
    runDetached(
      'Storing the calendar entry id',
      records.save(event.id, { entryId, entryJson: JSON.stringify(entry) })
    );
    return existingEntryId ? 'alreadyAdded' : 'added';
  };

  const requestSync = (): void => runDetached('Calendar sync', enqueue(syncAllEntries));
  lifecycle.onForeground(requestSync);
  lifecycle.onDispose(events.subscribe(requestSync));

  return { records, addEvent: event => enqueue(() => addEvent(event)) };
};
