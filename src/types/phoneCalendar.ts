import type { PermissionState } from './permission';

export interface PhoneCalendarEntry {
  title: string;
  startsAt: number;
  endsAt: number;
  location: string;
  notes: string;
}

export interface ExistingCalendarEntry extends Pick<PhoneCalendarEntry, 'location' | 'notes'> {
  id: string;
}

/** Every call but the first two needs the permission. */
export interface PhoneCalendar {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** False after the user deleted the entry. */
  hasEntry(entryId: string): Promise<boolean>;
  /** Finds the entries with the same title and start, in any calendar. */
  findEntries(entry: PhoneCalendarEntry): Promise<ExistingCalendarEntry[]>;
  /** Resolves to the entry's id, or to undefined when the phone has no writable calendar. */
  createEntry(entry: PhoneCalendarEntry): Promise<string | undefined>;
  updateEntry(entryId: string, entry: PhoneCalendarEntry): Promise<void>;
}
