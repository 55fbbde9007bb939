import { formatMinutes } from '../utils/formatText';
import type { Lesson, LessonLocation } from './course';

/** Whole minutes, and at least one. */
export const formatVideoLength = (durationSec: number): string =>
  formatMinutes(Math.max(1, durationSec / 60));

/** `15 min`, or `Reading` for a lesson without a video. */
export const formatLessonLength = ({ videoUrl, durationSec }: Lesson): string => {
  if (!videoUrl) return 'Reading';
  return durationSec > 0 ? formatVideoLength(durationSec) : 'Video';
};

/** Joins the non-empty `details` with dots, so that a line breaks only between two of them. */
export const joinDetails = (details: (string | false | undefined)[]): string =>
  details.flatMap(detail => (detail ? detail.replaceAll(' ', '\u00a0') : [])).join('\u00a0· ');

/** `Module 2 · Lesson 3 · 15 min`, counted in display order. */
export const formatLessonDetails = ({ course, module, lesson }: LessonLocation): string =>
  joinDetails([
    `Module ${course.modules.indexOf(module) + 1}`,
    `Lesson ${module.lessons.indexOf(lesson) + 1}`,
    formatLessonLength(lesson),
  ]);
