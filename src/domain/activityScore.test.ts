import fc from 'fast-check';
import { addProgressWrite, calculateActivityScore } from './activityScore';

const NO_ACTIVITY = { completedLessonIds: [], activeDates: [] };
const WRITTEN_AT = Date.parse('2027-03-31T10:00:00Z');
const DAY_MS = 86_400_000;

const buildWrite = fields => ({
  lessonId: 'lesson',
  completed: false,
  updatedAt: WRITTEN_AT,
  writtenAt: WRITTEN_AT,
  ...fields,
});
const applyWrites = (writes, timeZone = 'Europe/Warsaw') =>
  writes.reduce((activity, write) => addProgressWrite(activity, write, timeZone), NO_ACTIVITY);

test('scores 20 per completed lesson and 5 per active date', () => {
  const activity = { completedLessonIds: ['a', 'b'], activeDates: ['2027-03-01'] };

  expect(calculateActivityScore(activity)).toBe(45);
});

test.each([
  ['before midnight in winter', '2027-03-27T22:59:59Z', 'Europe/Warsaw', ['2027-03-27']],
  ['after midnight in summer', '2027-03-28T22:00:00Z', 'Europe/Warsaw', ['2027-03-29']],
  ['west of UTC', '2027-03-10T03:00:00Z', 'America/New_York', ['2027-03-09']],
  ['in the future', '2027-04-05T10:00:00Z', 'Europe/Warsaw', ['2027-03-31']],
  ['30 days before the write', '2027-03-01T10:00:00Z', 'Europe/Warsaw', ['2027-03-01']],
  ['more than 30 days before the write', '2027-03-01T09:59:59Z', 'Europe/Warsaw', []],
])('dates an updatedAt %s', (_name, updatedAt, timeZone, expectedDates) => {
  const activity = applyWrites([buildWrite({ updatedAt: Date.parse(updatedAt) })], timeZone);

  expect(activity.activeDates).toEqual(expectedDates);
});

test('counts a completion older than 30 days', () => {
  const write = buildWrite({ completed: true, updatedAt: WRITTEN_AT - 90 * DAY_MS });

  expect(applyWrites([write]).completedLessonIds).toEqual(['lesson']);
});

test('is independent of the order and repetition of writes', () => {
  const writeArbitrary = fc
    .record({
      lessonId: fc.constantFrom('a', 'b', 'c'),
      completed: fc.boolean(),
      updatedAt: fc.integer({ min: WRITTEN_AT - 40 * DAY_MS, max: WRITTEN_AT + DAY_MS }),
    })
    .map(buildWrite);

  fc.assert(
    fc.property(fc.array(writeArbitrary), writes => {
      expect(applyWrites([...writes, ...writes].reverse())).toEqual(applyWrites(writes));
    }),
    { seed: 1 }
  );
});
