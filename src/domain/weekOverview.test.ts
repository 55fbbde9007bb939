import {
  buildDiaryAnswer,
  buildDiaryEntry,
  buildDiaryRecords,
  buildWeeklyReview,
  parseTime,
} from '../../test/diaryBuilders';
import { buildCoachingSession } from '../../test/sessionBuilders';
import { buildWeekOverview, shiftWeek } from './weekOverview';

test('counts the answers, entries, sessions and minutes of the week', () => {
  const records = buildDiaryRecords({
    entries: [buildDiaryEntry(), buildDiaryEntry({ id: 'entry-2' })],
    answers: [buildDiaryAnswer()],
    sessions: [buildCoachingSession({ startedAt: parseTime('2027-01-12T18:00') })],
    studyDays: {
      '2027-01-10': { studiedSec: 600 },
      '2027-01-11': { studiedSec: 90 },
      '2027-01-17': { studiedSec: 100 },
    },
  });
  expect(buildWeekOverview(records, '2027-01-11')).toEqual({
    answerCount: 1,
    entryCount: 2,
    sessionCount: 1,
    studiedMin: 3,
  });
});

test('does not count the review as an entry', () => {
  const records = buildDiaryRecords({ entries: [buildWeeklyReview('2027-01-11')] });
  expect(buildWeekOverview(records, '2027-01-11').entryCount).toBe(0);
});

test.each([
  ['2027-01-11', '2027-01-10T23:59:59', 0],
  ['2027-01-11', '2027-01-11T00:00:00', 1],
  ['2027-01-11', '2027-01-17T23:59:59', 1],
  ['2027-01-11', '2027-01-18T00:00:00', 0],
  ['2027-03-22', '2027-03-29T00:30:00', 0],
  ['2027-10-25', '2027-10-31T23:30:00', 1],
])('in the week of %s an entry of %s counts %i', (weekStart, time, expectedCount) => {
  const records = buildDiaryRecords({ entries: [buildDiaryEntry({ createdAt: parseTime(time) })] });
  expect(buildWeekOverview(records, weekStart).entryCount).toBe(expectedCount);
});

test('shifts a week across the new year', () => {
  expect(shiftWeek('2027-01-04', -1)).toBe('2026-12-28');
});
