import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { createTestServices } from './createTestServices';

/** `localTime` is `YYYY-MM-DD HH:mm` in the zone of the tests. */
export const parseLocalTime = (localTime: string) => Date.parse(localTime.replace(' ', 'T'));

/** A 90-minute broadcast, by default two days after the tests' start time. */
export const buildEvent = ({ start = '2027-01-15 15:00', end = '', ...overrides } = {}) => ({
  id: 'event-1',
  runId: 'run-1',
  type: 'broadcast',
  title: 'Listening lab',
  startsAt: parseLocalTime(start),
  endsAt: end ? parseLocalTime(end) : parseLocalTime(start) + 90 * 60_000,
  meetingUrl: 'https://meet.example/lab',
  ...overrides,
});

export const buildPrompt = (slot, date = '2027-01-13', overrides = {}) => ({
  id: `${date}-${slot}`,
  slot,
  date,
  text: `Question of ${date} ${slot}?`,
  choices: ['Calm', 'Curious'],
  ...overrides,
});

export const buildPlanInput = ({ settings = {}, ...overrides } = {}) => ({
  now: Date.now(),
  events: [],
  prompts: [],
  settings: { ...DEFAULT_SETTINGS, ...settings },
  reminderPreferences: new Map(),
  answeredPromptIds: new Set(),
  isCurrentWeekReviewed: false,
  sessionPeriod: null,
  is24Hour: true,
  ...overrides,
});

/** Test services of a phone on which notifications are allowed. */
export const createNotifyingServices = (school = {}) => {
  const services = createTestServices(school);
  services.notifier.permission = 'granted';
  return services;
};

export const simulateForeground = ({ appState }) => {
  appState.setActivity('background');
  appState.setActivity('active');
};
