import { buildCompletedRow, buildSessionSeries, buildStudyDays } from '../../test/progressBuilders';
import { buildMonthlyOverview } from './monthlyOverview';

const MARCH_START = new Date('2027-03-01T00:00:00+01:00');
const APRIL_START_TIME = Date.parse('2027-04-01T00:00:00+02:00');

const buildMarchOverview = records =>
  buildMonthlyOverview(MARCH_START, {
    studyDays: new Map(),
    progress: [],
    sessions: [],
    seals: [],
    ...records,
  });

it('adds the seconds of the month before rounding to minutes', () => {
  const studyDays = buildStudyDays({ '2027-02-28': 60, '2027-03-01': 1.5, '2027-03-31': 10.5 });
  expect(buildMarchOverview({ studyDays })).toMatchObject({ studiedMin: 12, activeDayCount: 1 });
});

it('counts completions between the local midnights of the month', () => {
  const times = [+MARCH_START - 1, +MARCH_START, APRIL_START_TIME - 1, APRIL_START_TIME];
  const progress = times.map(time => buildCompletedRow(time));
  expect(buildMarchOverview({ progress }).completedLessonCount).toBe(2);
});

it('does not count a lesson that was only rewatched in the month', () => {
  const progress = [buildCompletedRow(+MARCH_START - 1, { updatedAt: +MARCH_START + 1 })];
  expect(buildMarchOverview({ progress }).completedLessonCount).toBe(0);
});

it('counts the sessions that started in the month', () => {
  const sessions = buildSessionSeries(5, { firstTime: Date.parse('2027-03-29T12:00:00+02:00') });
  expect(buildMarchOverview({ sessions }).sessionCount).toBe(3);
});

it('lists the seals of the month without their titles', () => {
  const seals = [
    { kind: 'module', numeral: 1, title: 'First', earnedAt: +MARCH_START },
    { kind: 'module', numeral: 2, title: 'Second', earnedAt: APRIL_START_TIME },
  ];
  expect(buildMarchOverview({ seals }).seals).toEqual([{ kind: 'module', numeral: 1 }]);
});
