import { sumBy } from '../utils/sumBy';
import type { Course, Lesson } from './course';
import { listLessons } from './course';
import type { LessonProgress } from './lessonProgress';

type ProgressRows = ReadonlyMap<string, LessonProgress>;

export type LessonStatus = 'notStarted' | 'inProgress' | 'completed';

export const getLessonStatus = (row: LessonProgress | undefined): LessonStatus => {
  if (row?.completed) return 'completed';
  return row?.positionSec ? 'inProgress' : 'notStarted';
};

export const countCompletedLessons = (lessons: Lesson[], rows: ProgressRows): number =>
  lessons.filter(lesson => rows.get(lesson.id)?.completed).length;

export const sumDurationSec = (lessons: Lesson[]): number =>
  sumBy(lessons, lesson => (lesson.videoUrl ? lesson.durationSec : 0));

/** The lesson with the greatest time, and the last of them on a tie. */
const findLatestLesson = (
  lessons: Lesson[],
  rows: ProgressRows,
  getTime: (row: LessonProgress) => number | undefined
): Lesson | undefined => {
  let latestLesson: Lesson | undefined;
  let latestTime = -Infinity;
  for (const lesson of lessons) {
    const row = rows.get(lesson.id);
    const time = row && getTime(row);
    if (time === undefined || time < latestTime) continue;
    latestLesson = lesson;
    latestTime = time;
  }
  return latestLesson;
};

/**
 * The most recently played unfinished lesson; otherwise the one that follows the latest
 * completion, preferring its course. Undefined when no lesson is left.
 */
export const findCurrentLesson = (courses: Course[], rows: ProgressRows): Lesson | undefined => {
  const lessons = courses.flatMap(listLessons);
  const startedLesson = findLatestLesson(lessons, rows, row =>
    getLessonStatus(row) === 'inProgress' ? row.updatedAt : undefined
  );
  if (startedLesson) return startedLesson;

  const isIncomplete = (lesson: Lesson): boolean => !rows.get(lesson.id)?.completed;
  const completedLesson = findLatestLesson(lessons, rows, row => row.completedAt);
  if (!completedLesson) return lessons.find(isIncomplete);

  const courseLessons = lessons.filter(lesson => lesson.courseId === completedLesson.courseId);
  return (
    courseLessons.slice(courseLessons.indexOf(completedLesson)).find(isIncomplete) ??
    courseLessons.find(isIncomplete) ??
    lessons.find(isIncomplete)
  );
};

/** Modules that the finished course will have, and that have no document yet. */
export const countUnpublishedModules = (course: Course): number =>
  Math.max(0, course.moduleCount - course.modules.length);

export const isFullyPublished = (course: Course): boolean =>
  countUnpublishedModules(course) === 0 &&
  course.modules.every(module => module.lessons.length > 0);
