import {
  ExpoCalendar,
  ExpoCalendarEvent,
  getCalendars,
  getDefaultCalendarSync,
  listEvents,
} from 'expo-calendar';
import { getEventAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { createPhoneCalendar } from './createPhoneCalendar';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  ExpoCalendar: { get: jest.fn() },
  ExpoCalendarEvent: { get: jest.fn() },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  listEvents: jest.fn(),
}));
jest.mock('expo-calendar/legacy', () => ({ getEventAsync: jest.fn() }));

const START = '2027-01-15T14:00:00.000Z';
const END = '2027-01-15T15:30:00.000Z';
const TEXTS = { title: 'Listening lab', location: '', notes: 'https://meet.example/lab' };
const ENTRY = { ...TEXTS, startsAt: Date.parse(START), endsAt: Date.parse(END) };

const buildCalendar = (name, overrides = {}) => ({
  allowsModifications: true,
  createEvent: async () => ({ id: `entry-in-${name}` }),
  ...overrides,
});

const NOT_FOUND_ERROR = Platform.select({
  ios: Object.assign(new Error('Event could not be found'), { code: 'ERR_EVENT_NOT_FOUND' }),
  android: new TypeError('Object.setPrototypeOf called on null or undefined'),
});

/** On iOS, `ExpoCalendarEvent.get` expects another identifier than the `id` of an event. */
const mockStoredEvents = events => {
  const getEvent = async id =>
    events.find(event => event.id === id) ?? Promise.reject(NOT_FOUND_ERROR);
  ExpoCalendarEvent.get.mockImplementation(
    Platform.select({ ios: () => Promise.reject(NOT_FOUND_ERROR), android: getEvent })
  );
  getEventAsync.mockImplementation(getEvent);
  ExpoCalendar.get.mockResolvedValue({ listEvents: async () => events });
};

const buildStoredEvent = id => ({
  id,
  calendarId: 'primary',
  startDate: START,
  endDate: END,
  update: jest.fn(),
});

test('writes to the default calendar on iOS and the primary writable one on Android', async () => {
  getDefaultCalendarSync.mockReturnValue(buildCalendar('default'));
  getCalendars.mockResolvedValue([
    buildCalendar('holidays', { allowsModifications: false, isPrimary: true }),
    buildCalendar('hidden', { isVisible: false, isPrimary: true }),
    buildCalendar('shared'),
    buildCalendar('primary', { isPrimary: true }),
  ]);

  expect(await createPhoneCalendar().createEntry(ENTRY)).toBe(
    Platform.select({ ios: 'entry-in-default', android: 'entry-in-primary' })
  );
});

test('creates nothing without a writable calendar', async () => {
  getCalendars.mockResolvedValue([buildCalendar('holidays', { allowsModifications: false })]);

  expect(await createPhoneCalendar().createEntry(ENTRY)).toBeUndefined();
});

test('finds the entry that has both the title and the start', async () => {
  getCalendars.mockResolvedValue([buildCalendar('primary')]);
  listEvents.mockResolvedValue([
    { id: 'other-title', title: 'Dentist', startDate: START },
    { id: 'other-start', title: ENTRY.title, startDate: END },
    { id: 'match', title: ENTRY.title, startDate: START },
  ]);

  expect(await createPhoneCalendar().findEntries(ENTRY)).toEqual([
    { id: 'match', location: '', notes: '' },
  ]);
});

test('finds an entry by the id that its creation returned', async () => {
  mockStoredEvents([buildStoredEvent('entry-1')]);

  expect(await createPhoneCalendar().hasEntry('entry-1')).toBe(true);
});

test('reports a deleted entry as absent', async () => {
  mockStoredEvents([]);

  expect(await createPhoneCalendar().hasEntry('entry-1')).toBe(false);
});

test('does not take another failure for a deleted entry', async () => {
  const error = new Error('Calendar permission is required');
  ExpoCalendarEvent.get.mockRejectedValue(error);
  getEventAsync.mockRejectedValue(error);

  await expect(createPhoneCalendar().hasEntry('entry-1')).rejects.toThrow('permission');
});

test('updates the texts and dates of an entry', async () => {
  const event = buildStoredEvent('entry-1');
  mockStoredEvents([buildStoredEvent('simultaneous-entry'), event]);

  await createPhoneCalendar().updateEntry('entry-1', ENTRY);

  expect(event.update).toHaveBeenCalledWith({
    ...TEXTS,
    startDate: new Date(START),
    endDate: new Date(END),
  });
});
