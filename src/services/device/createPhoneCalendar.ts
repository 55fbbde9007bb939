import {
  EntityTypes,
  ExpoCalendar,
  ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  listEvents,
  requestCalendarPermissions,
} from 'expo-calendar';
import { getEventAsync } from 'expo-calendar/legacy';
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

/**
 * On iOS an event's `id` is its `calendarItemIdentifier`, but `ExpoCalendarEvent.get` looks up an
 * `eventIdentifier`. The legacy getter takes the former. The legacy update is not used, because it
 * resets the user's alerts.
 */
const findIosEvent = async (entryId: string): Promise<ExpoCalendarEvent | undefined> => {
  const { calendarId, startDate, endDate } = await getEventAsync(entryId);
  const calendar = await ExpoCalendar.get(calendarId);
  const events = await calendar.listEvents(new Date(startDate), new Date(endDate));
  return events.find(event => event.id === entryId);
};

const findEvent = async (entryId: string): Promise<ExpoCalendarEvent | undefined> => {
  try {
    return await (Platform.OS === 'ios' ? findIosEvent(entryId) : ExpoCalendarEvent.get(entryId));
  } catch (error) {
    if (isNotFoundError(error)) return undefined;
    throw error;
  }
};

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

  hasEntry: async entryId => (await findEvent(entryId)) !== undefined,

  findEntries: async ({ title, startsAt, endsAt }) => {
    const calendars = await getCalendars(EntityTypes.EVENT);
    if (calendars.length === 0) return [];
    const events = await listEvents(calendars, new Date(startsAt), new Date(endsAt));
    return events
      .filter(event => event.title === title && new Date(event.startDate).getTime() === startsAt)
      .map(({ id, location, notes }) => ({ id, location: location ?? '', notes: notes ?? '' }));
  },

  createEntry: async entry => {
    const calendar = await findWritableCalendar();
    return (await calendar?.createEvent(toEventDetails(entry)))?.id;
  },

  updateEntry: async (entryId, entry) => {
    const event = await findEvent(entryId);
    if (!event) throw new Error(`No calendar entry has id "${entryId}"`);
    await event.update(toEventDetails(entry));
  },
});
