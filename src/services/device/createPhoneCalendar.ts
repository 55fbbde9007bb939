import type { ExpoCalendar } from 'expo-calendar';
import {
  EntityTypes,
  ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';
import type { PhoneCalendar, PhoneCalendarEntry } from '../../types/phoneCalendar';
import { toPermissionState } from './toPermissionState';

const toEventDetails = ({ startsAt, endsAt, ...texts }: PhoneCalendarEntry) => ({
  ...texts,
  startDate: new Date(startsAt),
  endDate: new Date(endsAt),
});

// iOS rejects with a code. Android resolves to null, on which the library throws a TypeError.
const isNotFoundError = (error: unknown): boolean =>
  error instanceof TypeError ||
  (error instanceof Error && 'code' in error && error.code === 'ERR_EVENT_NOT_FOUND');

const findWritableCalendar = async (): Promise<ExpoCalendar | undefined> => {
  const calendars = (await getCalendars(EntityTypes.EVENT)).filter(
    calendar => calendar.allowsModifications && calendar.isVisible !== false
  );
  if (Platform.OS === 'ios' && calendars.length > 0) return getDefaultCalendarSync();
  return calendars.find(calendar => calendar.isPrimary) ?? calendars[0];
};

export const createPhoneCalendar = (): PhoneCalendar => ({
  getPermission: async () => toPermissionState(await getCalendarPermissions()),
  requestPermission: async () => toPermissionState(await requestCalendarPermissions()),

  hasEntry: async entryId => {
    try {
      await ExpoCalendarEvent.get(entryId);
      return true;
    } catch (error) {
      if (isNotFoundError(error)) return false;
      throw error;
    }
  },

  findEntryId: async ({ title, startsAt, endsAt }) => {
    const calendars = await getCalendars(EntityTypes.EVENT);
    if (calendars.length === 0) return undefined;
    const events = await listEvents(calendars, new Date(startsAt), new Date(endsAt));
    return events.find(
      event => event.title === title && new Date(event.startDate).getTime() === startsAt
    )?.id;
  },

  createEntry: async entry => {
    const calendar = await findWritableCalendar();
    return (await calendar?.createEvent(toEventDetails(entry)))?.id;
  },

  updateEntry: async (entryId, entry) => {
    const event = await ExpoCalendarEvent.get(entryId);
    await event.update(toEventDetails(entry));
  },
});
