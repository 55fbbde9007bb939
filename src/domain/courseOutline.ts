import type { Course, CourseModule, Lesson } from './course';
import { countUnpublishedModules } from './courseProgress';

/** With more rows than these before the current one, all but the last are folded into one row. */
const MAX_EARLIER_MODULE_COUNT = 3;
const MAX_EARLIER_LESSON_COUNT = 5;

export type OutlineRow = { key: string } & (
  | { type: 'module'; module: CourseModule; moduleNumber: number; isExpanded: boolean }
  | { type: 'lesson'; lesson: Lesson; lessonNumber: number; isCurrent: boolean }
  | { type: 'moduleFooter'; module: CourseModule }
  | { type: 'foldedModules' | 'foldedLessons' | 'unpublishedModules'; count: number }
);

/** The user's choices by row key: whether a module is expanded, or a folded row is opened. */
export type OutlineExpansion = Record<string, boolean>;

/** Flattens `course` for a virtualized list, with the current lesson near the top. */
export const buildOutlineRows = (
  course: Course,
  currentLesson: Lesson | undefined,
  expansion: OutlineExpansion
): OutlineRow[] => {
  const rows: OutlineRow[] = [];

  /** Adds a folded row if one is due, and returns the count of rows that it replaces. */
  const addFoldedRow = (
    type: 'foldedModules' | 'foldedLessons',
    parentId: string,
    earlierCount: number
  ): number => {
    const key = `${type}/${parentId}`;
    const limit = type === 'foldedModules' ? MAX_EARLIER_MODULE_COUNT : MAX_EARLIER_LESSON_COUNT;
    if (earlierCount <= limit || expansion[key]) return 0;
    rows.push({ type, key, count: earlierCount - 1 });
    return earlierCount - 1;
  };

  const addLessonRows = (module: CourseModule): void => {
    const currentIndex = module.lessons.findIndex(lesson => lesson.id === currentLesson?.id);
    const firstIndex = addFoldedRow('foldedLessons', module.id, currentIndex);
    module.lessons.forEach((lesson, index) => {
      if (index < firstIndex) return;
      const key = `lesson/${lesson.id}`;
      const isCurrent = index === currentIndex;
      rows.push({ type: 'lesson', key, lesson, lessonNumber: index + 1, isCurrent });
    });
    rows.push({ type: 'moduleFooter', key: `moduleFooter/${module.id}`, module });
  };

  const currentModuleIndex = course.modules.findIndex(({ id }) => id === currentLesson?.moduleId);
  const firstModuleIndex = addFoldedRow('foldedModules', course.id, currentModuleIndex);
  course.modules.forEach((module, index) => {
    if (index < firstModuleIndex) return;
    const key = `module/${module.id}`;
    const isExpanded =
      module.lessons.length > 0 && (expansion[key] ?? index === currentModuleIndex);
    rows.push({ type: 'module', key, module, moduleNumber: index + 1, isExpanded });
    if (isExpanded) addLessonRows(module);
  });

  const count = countUnpublishedModules(course);
  if (count > 0) rows.push({ type: 'unpublishedModules', key: 'unpublishedModules', count });
  return rows;
};
