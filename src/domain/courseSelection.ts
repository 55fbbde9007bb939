import type { Course } from './course';
import { findCurrentLesson } from './courseProgress';
import type { LessonProgress } from './lessonProgress';

/** The course chosen in the switcher, or else the one that Home continues, or else the first. */
export const selectCourse = (
  courses: Course[],
  selectedCourseId: string | undefined,
  rows: ReadonlyMap<string, LessonProgress>
): Course | undefined => {
  if (courses.length < 2) return courses[0];
  const findCourse = (courseId: string | undefined): Course | undefined =>
    courses.find(course => course.id === courseId);
  return (
    findCourse(selectedCourseId) ??
    findCourse(findCurrentLesson(courses, rows)?.courseId) ??
    courses[0]
  );
};
