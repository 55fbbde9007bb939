import { buildStudyDays } from '../../test/progressBuilders';
import { countStreakDays, isActiveDay, listWeekActivity, summarizeRhythm } from './rhythm';

const NOW = Date.parse('2027-01-13T10:00:00+01:00');

it.each([
  [299, false],
  [300, true],
])('a day with %i s of study is active: %s', (studiedSec, expected) => {
  expect(isActiveDay(studiedSec)).toBe(expected);
});

describe('countStreakDays', () => {
  it.each(['00:30', '23:30'])('counts across the clock change, at %s', time => {
    const studyDays = buildStudyDays({ '2027-03-27': 5, '2027-03-28': 5, '2027-03-29': 5 });
    expect(countStreakDays(studyDays, Date.parse(`2027-03-29T${time}:00+02:00`))).toBe(3);
  });

  it('keeps the streak while today is not active yet', () => {
    expect(countStreakDays(buildStudyDays({ '2027-01-11': 5, '2027-01-12': 5 }), NOW)).toBe(2);
  });

  it('stops at a day below 5 minutes', () => {
    const studyDays = buildStudyDays({ '2027-01-11': 30, '2027-01-12': 4, '2027-01-13': 5 });
    expect(countStreakDays(studyDays, NOW)).toBe(1);
  });
});

describe('summarizeRhythm', () => {
  it.each([
    ['no study', {}, 'Find your rhythm'],
    ['a first day', { '2027-01-13': 5 }, '1 active day so far'],
    ['a streak', { '2027-01-12': 5, '2027-01-13': 5 }, '2 days in a row'],
    ['a gap', { '2027-01-02': 5, '2027-01-03': 5, '2027-01-04': 2 }, '2 active days so far'],
  ])('titles %s', (_, minutesByDate, expected) => {
    expect(summarizeRhythm(buildStudyDays(minutesByDate), NOW).title).toBe(expected);
  });

  it.each([
    [0, '5 minutes of study make an active day.'],
    [4.5, '1 more minute and today counts.'],
    [5, 'Today counts. Nicely done.'],
  ])('encourages after %d minutes today', (minutes, expected) => {
    expect(summarizeRhythm(buildStudyDays({ '2027-01-13': minutes }), NOW).message).toBe(expected);
  });
});

it('lists the week from Monday to Sunday', () => {
  const studyDays = buildStudyDays({ '2027-01-10': 9, '2027-01-11': 9, '2027-01-13': 9 });
  expect(listWeekActivity(studyDays, NOW)).toEqual([true, false, true, false, false, false, false]);
});
