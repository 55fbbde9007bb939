import { buildModules } from '../src/domain/course';
import { buildCourseDocument, buildLessonDocument, buildModuleDocument } from './builders';

/** One module per item of `lessonCounts`. Lesson 3 of module 2 has the id `<courseId>-2-3`. */
export const buildCourse = (courseId, lessonCounts, overrides = {}) => {
  const modules = lessonCounts.map((_count, index) =>
    buildModuleDocument(index + 1, { id: `${courseId}-${index + 1}`, courseId })
  );
  const lessons = modules.flatMap(({ id: moduleId }, moduleIndex) =>
    Array.from({ length: lessonCounts[moduleIndex] }, (_item, index) =>
      buildLessonDocument(index + 1, { id: `${moduleId}-${index + 1}`, courseId, moduleId })
    )
  );
  return {
    ...buildCourseDocument({ id: courseId, moduleCount: modules.length }),
    modules: buildModules(modules, lessons),
    ...overrides,
  };
};

export const buildProgressRow = (overrides = {}) => ({
  positionSec: 0,
  completed: false,
  updatedAt: 0,
  dirty: false,
  ...overrides,
});
