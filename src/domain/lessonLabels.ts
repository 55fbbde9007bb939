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

/** `Module 2 · Lesson 3`, counted in display order. */
export const formatLessonNumber = ({ course, module, lesson }: LessonLocation): string =>
  `Module ${course.modules.indexOf(module) + 1} · Lesson ${module.lessons.indexOf(lesson) + 1}`;
