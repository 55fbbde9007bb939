import { ExpoCalendarEvent, getCalendars, getDefaultCalendarSync, listEvents } from 'expo-calendar';
import { Platform } from 'react-native';
import { createPhoneCalendar } from './createPhoneCalendar';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  ExpoCalendarEvent: { get: jest.fn() },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  listEvents: jest.fn(),
}));

const START = '2027-01-15T14:00:00.000Z';
const END = '2027-01-15T15:30:00.000Z';
const TEXTS = { title: 'Listening lab', location: '', notes: 'https://meet.example/lab' };
const ENTRY = { ...TEXTS, startsAt: Date.parse(START), endsAt: Date.parse(END) };

const buildCalendar = (name, overrides = {}) => ({
  allowsModifications: true,
  createEvent: async () => ({ id: `entry-in-${name}` }),
  ...overrides,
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

  expect(await createPhoneCalendar().findEntryId(ENTRY)).toBe('match');
});

test('reports a deleted entry as absent', async () => {
  ExpoCalendarEvent.get.mockRejectedValue(
    Platform.select({
      ios: Object.assign(new Error('Event could not be found'), { code: 'ERR_EVENT_NOT_FOUND' }),
      android: new TypeError('Object.setPrototypeOf called on null or undefined'),
    })
  );

  expect(await createPhoneCalendar().hasEntry('entry-1')).toBe(false);
});

test('does not take another failure for a deleted entry', async () => {
  ExpoCalendarEvent.get.mockRejectedValue(new Error('Calendar permission is required'));

  await expect(createPhoneCalendar().hasEntry('entry-1')).rejects.toThrow('permission');
});

test('updates the texts and dates of an entry', async () => {
  const update = jest.fn();
  ExpoCalendarEvent.get.mockResolvedValue({ update });

  await createPhoneCalendar().updateEntry('entry-1', ENTRY);

  expect(update).toHaveBeenCalledWith({
    ...TEXTS,
    startDate: new Date(START),
    endDate: new Date(END),
  });
});
