import { addDays } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { toDateKey } from '../utils/dateKeys';
import { formatCount } from '../utils/formatText';
import type { StudyDay } from './studyDay';

export const ACTIVE_DAY_MIN = 5;

export type StudyDaysByDate = ReadonlyMap<string, StudyDay>;

export interface RhythmSummary {
  title: string;
  message: string;
}

export const getStudiedSec = (studyDays: StudyDaysByDate, date: number | Date): number =>
  studyDays.get(toDateKey(date))?.studiedSec ?? 0;

export const isActiveDay = (studiedSec: number): boolean => studiedSec >= ACTIVE_DAY_MIN * 60;

/** The consecutive active days that end today, or yesterday while today is still open. */
export const countStreakDays = (studyDays: StudyDaysByDate, now: number): number => {
  const isActiveAt = (dayOffset: number): boolean =>
    isActiveDay(getStudiedSec(studyDays, addDays(now, dayOffset)));
  const lastOffset = isActiveAt(0) ? 0 : -1;
  let dayCount = 0;
  while (isActiveAt(lastOffset - dayCount)) dayCount += 1;
  return dayCount;
};

/** Whether each day of the week of `now` is active, Monday first. */
export const listWeekActivity = (studyDays: StudyDaysByDate, now: number): boolean[] => {
  const monday = startOfISOWeek(now);
  return Array.from({ length: 7 }, (_, index) =>
    isActiveDay(getStudiedSec(studyDays, addDays(monday, index)))
  );
};

const buildTitle = (studyDays: StudyDaysByDate, now: number): string => {
  const streakDayCount = countStreakDays(studyDays, now);
  if (streakDayCount > 1) return `${streakDayCount} days in a row`;
  const activeDayCount = [...studyDays.values()].filter(day => isActiveDay(day.studiedSec)).length;
  return activeDayCount > 0
    ? `${formatCount(activeDayCount, 'active day')} so far`
    : 'Find your rhythm';
};

const buildMessage = (todaySec: number): string => {
  if (isActiveDay(todaySec)) return 'Today counts. Nicely done.';
  const studiedMin = Math.floor(todaySec / 60);
  return studiedMin > 0
    ? `${formatCount(ACTIVE_DAY_MIN - studiedMin, 'more minute')} and today counts.`
    : `${ACTIVE_DAY_MIN} minutes of study make an active day.`;
};

/** Never names a zero, a missed day or a lost streak. */
export const summarizeRhythm = (studyDays: StudyDaysByDate, now: number): RhythmSummary => ({
  title: buildTitle(studyDays, now),
  message: buildMessage(getStudiedSec(studyDays, now)),
});
