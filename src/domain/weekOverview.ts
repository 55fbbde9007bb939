import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { parseDateKey, toDateKey } from '../utils/dateKeys';
import type { DiaryRecords } from './diaryItems';
import type { PromptAnswer } from './promptAnswer';

interface WeekOverview {
  answerCount: number;
  /** Free entries only: the review has its own card. */
  entryCount: number;
  sessionCount: number;
  studiedMin: number;
}

export const shiftWeek = (weekStart: string, weekCount: number): string =>
  toDateKey(addDays(parseDateKey(weekStart), weekCount * daysInWeek));

const filterByWeek = <Data>(
  records: Iterable<Data>,
  weekStart: string,
  getTime: (record: Data) => number
): Data[] => {
  const start = parseDateKey(weekStart).getTime();
  const end = parseDateKey(shiftWeek(weekStart, 1)).getTime();
  return Array.from(records).filter(record => {
    const time = getTime(record);
    return time >= start && time < end;
  });
};

/** Oldest first. */
export const listWeekAnswers = (
  answers: Iterable<PromptAnswer>,
  weekStart: string
): PromptAnswer[] =>
  filterByWeek(answers, weekStart, answer => answer.answeredAt).sort(
    (left, right) => left.answeredAt - right.answeredAt
  );

export const buildWeekOverview = (records: DiaryRecords, weekStart: string): WeekOverview => {
  const entries = filterByWeek(records.diaryEntries.values(), weekStart, entry => entry.createdAt);
  const sessions = filterByWeek(
    records.coachingSessions.values(),
    weekStart,
    session => session.startedAt
  );
  let studiedSec = 0;
  for (let dayIndex = 0; dayIndex < daysInWeek; dayIndex++) {
    const dateKey = toDateKey(addDays(parseDateKey(weekStart), dayIndex));
    studiedSec += records.studyDays.get(dateKey)?.studiedSec ?? 0;
  }

  return {
    answerCount: listWeekAnswers(records.promptAnswers.values(), weekStart).length,
    entryCount: entries.filter(entry => entry.kind === 'free').length,
    sessionCount: sessions.length,
    studiedMin: Math.floor(studiedSec / 60),
  };
};

export const hasActivity = (overview: WeekOverview): boolean =>
  Object.values(overview).some(count => count > 0);
