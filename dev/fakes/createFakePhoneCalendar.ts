import type { PermissionState } from '../../src/types/permission';
import type { PhoneCalendar, PhoneCalendarEntry } from '../../src/types/phoneCalendar';
import { createRecordId } from '../../src/utils/createRecordId';

export interface FakePhoneCalendar extends PhoneCalendar {
  permission: PermissionState;
  /** The user's answer to the system prompt. */
  requestResult: PermissionState;
  hasWritableCalendar: boolean;
  entries: Map<string, PhoneCalendarEntry>;
}

export const createFakePhoneCalendar = (): FakePhoneCalendar => {
  const getEntries = (): Map<string, PhoneCalendarEntry> => {
    if (calendar.permission !== 'granted') {
      throw new Error(`Calendar permission is "${calendar.permission}", expected "granted"`);
    }
    return calendar.entries;
  };

  const calendar: FakePhoneCalendar = {
    permission: 'undetermined',
    requestResult: 'granted',
    hasWritableCalendar: true,
    entries: new Map(),

    getPermission: async () => calendar.permission,
    requestPermission: async () => {
      if (calendar.permission === 'undetermined') calendar.permission = calendar.requestResult;
      return calendar.permission;
    },
    hasEntry: async entryId => getEntries().has(entryId),
    findEntries: async ({ title, startsAt }) =>
      [...getEntries()]
        .filter(([, entry]) => entry.title === title && entry.startsAt === startsAt)
        .map(([id, { location, notes }]) => ({ id, location, notes })),
    createEntry: async entry => {
      if (!calendar.hasWritableCalendar) return undefined;
      const entryId = createRecordId();
      getEntries().set(entryId, entry);
      return entryId;
    },
    updateEntry: async (entryId, entry) => {
      if (!getEntries().has(entryId)) throw new Error(`No calendar entry has id "${entryId}"`);
      getEntries().set(entryId, entry);
    },
  };
  return calendar;
};
