export const POINTS_PER_COMPLETED_LESSON = 20;
export const POINTS_PER_ACTIVE_DATE = 5;

/** Limits how many active dates a client can claim by backdating `updatedAt`. */
const MAX_BACKDATING_MS = 30 * 24 * 60 * 60 * 1000;

/** Both lists are sets, so repeated and reordered progress writes give the same result. */
export interface Activity {
  completedLessonIds: string[];
  activeDates: string[];
}

export interface ProgressWrite {
  lessonId: string;
  completed: boolean;
  /** The client's time, in epoch milliseconds. */
  updatedAt: number;
  /** The server's time of the write, in epoch milliseconds. */
  writtenAt: number;
}

const formatDateInTimeZone = (time: number, timeZone: string): string => {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  }).formatToParts(time);
  return ['year', 'month', 'day']
    .map(type => parts.find(part => part.type === type)?.value)
    .join('-');
};

const getActiveDates = ({ updatedAt, writtenAt }: ProgressWrite, timeZone: string): string[] =>
  writtenAt - updatedAt > MAX_BACKDATING_MS
    ? []
    : [formatDateInTimeZone(Math.min(updatedAt, writtenAt), timeZone)];

const mergeSets = (first: string[], second: string[]): string[] =>
  [...new Set([...first, ...second])].sort();

export const addProgressWrite = (
  activity: Activity,
  write: ProgressWrite,
  timeZone: string
): Activity => ({
  completedLessonIds: mergeSets(
    activity.completedLessonIds,
    write.completed ? [write.lessonId] : []
  ),
  activeDates: mergeSets(activity.activeDates, getActiveDates(write, timeZone)),
});

export const calculateActivityScore = ({ completedLessonIds, activeDates }: Activity): number =>
  completedLessonIds.length * POINTS_PER_COMPLETED_LESSON +
  activeDates.length * POINTS_PER_ACTIVE_DATE;
