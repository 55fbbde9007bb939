import { buildEvent, buildPrompt, parseLocalTime } from '../../test/calendarBuilders';
import {
  listPromptDeliveries,
  listTodaysPrompts,
  selectQuestionOfTheDay,
} from './promptDeliveries';
import { DEFAULT_SETTINGS } from './settings';

const PROMPTS = [
  buildPrompt('morning'),
  buildPrompt('evening'),
  buildPrompt('afterClass'),
  buildPrompt('morning', '2027-01-14'),
];

const selectQuestionId = (
  localTime,
  { classEnd = '16:30', answeredIds = [], settings = {} } = {}
) => {
  const events = [buildEvent({ start: '2027-01-13 15:00', end: `2027-01-13 ${classEnd}` })];
  const deliveries = listPromptDeliveries(PROMPTS, events, { ...DEFAULT_SETTINGS, ...settings });
  const answers = new Map(answeredIds.map((id, index) => [id, { answeredAt: index + 1 }]));
  return selectQuestionOfTheDay(listTodaysPrompts(deliveries, parseLocalTime(localTime)), answers)
    ?.id;
};

test.each([
  ['2027-01-13 06:00', '2027-01-13-morning'],
  ['2027-01-13 16:44', '2027-01-13-morning'],
  ['2027-01-13 16:45', '2027-01-13-afterClass'],
  ['2027-01-13 20:00', '2027-01-13-evening'],
  ['2027-01-14 00:00', '2027-01-14-morning'],
  ['2027-01-15 12:00', undefined],
])('the question at %s is %s', (localTime, expectedId) => {
  expect(selectQuestionId(localTime)).toBe(expectedId);
});

test('an answered prompt gives way to the latest unanswered one', () => {
  const answeredIds = ['2027-01-13-evening'];

  expect(selectQuestionId('2027-01-13 20:30', { answeredIds })).toBe('2027-01-13-afterClass');
});

test('once all are answered, the question is the one answered last', () => {
  const answeredIds = ['2027-01-13-evening', '2027-01-13-morning', '2027-01-13-afterClass'];

  expect(selectQuestionId('2027-01-13 20:30', { answeredIds })).toBe('2027-01-13-afterClass');
});

test('a prompt that quiet hours moved belongs to the day of its delivery', () => {
  const options = { classEnd: '20:50', answeredIds: ['2027-01-14-morning'] };

  expect(selectQuestionId('2027-01-14 08:00', options)).toBe('2027-01-13-afterClass');
});

test('an evening prompt in quiet hours still appears in the app', () => {
  const settings = { quietStartMin: 19 * 60 };

  expect(selectQuestionId('2027-01-13 20:00', { settings })).toBe('2027-01-13-evening');
});
