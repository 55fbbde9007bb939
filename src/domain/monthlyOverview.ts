import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { sumValues } from '../utils/sumValues';
import type { CoachingSession } from './coachingSession';
import type { LessonProgress } from './lessonProgress';
import type { StudyDaysByDate } from './rhythm';
import { getStudiedSec, isActiveDay } from './rhythm';
import type { Seal } from './seals';
import { sortBySignificance } from './seals';

interface StudyRecords {
  studyDays: StudyDaysByDate;
  progress: Iterable<LessonProgress>;
  sessions: Iterable<CoachingSession>;
  seals: Iterable<Seal>;
}

/** Holds numbers only, so that no private text can reach the image. */
export interface MonthlyOverview {
  monthStart: Date;
  studiedMin: number;
  studiedSecByDay: number[];
  activeDayCount: number;
  completedLessonCount: number;
  sessionCount: number;
  seals: Pick<Seal, 'kind' | 'numeral'>[];
}

/** `monthStart` is local midnight of the month's first day. All courses count together. */
export const buildMonthlyOverview = (
  monthStart: Date,
  { studyDays, progress, sessions, seals }: StudyRecords
): MonthlyOverview => {
  const startTime = monthStart.getTime();
  const endTime = addMonths(monthStart, 1).getTime();
  const isInMonth = (time: number | undefined): boolean =>
    time !== undefined && time >= startTime && time < endTime;
  const studiedSecByDay = Array.from({ length: getDaysInMonth(monthStart) }, (_, index) =>
    getStudiedSec(studyDays, addDays(monthStart, index))
  );

  return {
    monthStart,
    studiedSecByDay,
    studiedMin: Math.floor(sumValues(studiedSecByDay) / 60),
    activeDayCount: studiedSecByDay.filter(isActiveDay).length,
    completedLessonCount: [...progress].filter(row => isInMonth(row.completedAt)).length,
    sessionCount: [...sessions].filter(session => isInMonth(session.startedAt)).length,
    seals: sortBySignificance([...seals].filter(seal => isInMonth(seal.earnedAt))).map(
      ({ kind, numeral }) => ({ kind, numeral })
    ),
  };
};
