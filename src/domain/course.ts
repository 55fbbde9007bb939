import { z } from 'zod/v3';
import type { CourseDocument, LessonDocument, ModuleDocument } from './contentDocuments';
import {
  courseDocumentSchema,
  idSchema,
  lessonDocumentSchema,
  moduleDocumentSchema,
  timestampSchema,
} from './contentDocuments';

const MAX_LESSON_AGE_MS = 24 * 60 * 60_000;

export const purchaseSchema = z.object({ id: idSchema, title: z.string(), runId: idSchema });

// The text is stored apart and loads when the lesson opens.
const lessonSchema = lessonDocumentSchema.omit({ bodyText: true });
const courseModuleSchema = moduleDocumentSchema.extend({ lessons: z.array(lessonSchema) });

export const courseSchema = courseDocumentSchema.extend({
  runId: idSchema,
  modules: z.array(courseModuleSchema),
  lessonsFetchedAt: timestampSchema,
});

export type Purchase = z.infer<typeof purchaseSchema>;
export type Lesson = z.infer<typeof lessonSchema>;
export type CourseModule = z.infer<typeof courseModuleSchema>;
export type Course = z.infer<typeof courseSchema>;

export interface LessonLocation {
  course: Course;
  module: CourseModule;
  lesson: Lesson;
  nextLesson: Lesson | undefined;
}

const sortByOrder = <Item extends { id: string; order: number }>(items: Item[]): Item[] =>
  [...items].sort((left, right) => left.order - right.order || (left.id < right.id ? -1 : 1));

/** Nests the lessons in their modules, both in display order. */
export const buildModules = (
  modules: ModuleDocument[],
  lessons: LessonDocument[]
): CourseModule[] => {
  const lessonsByModuleId = new Map<string, Lesson[]>(modules.map(module => [module.id, []]));
  for (const { bodyText, ...lesson } of sortByOrder(lessons)) {
    lessonsByModuleId.get(lesson.moduleId)?.push(lesson);
  }
  return sortByOrder(modules).map(module => ({
    ...module,
    lessons: lessonsByModuleId.get(module.id) ?? [],
  }));
};

export const listLessons = (course: Course): Lesson[] =>
  course.modules.flatMap(module => module.lessons);

export const indexLessons = (courses: Course[]): Map<string, LessonLocation> => {
  const locations = new Map<string, LessonLocation>();
  for (const course of courses) {
    const entries = course.modules.flatMap(module =>
      module.lessons.map(lesson => ({ module, lesson }))
    );
    entries.forEach(({ module, lesson }, index) =>
      locations.set(lesson.id, { course, module, lesson, nextLesson: entries[index + 1]?.lesson })
    );
  }
  return locations;
};

export const areLessonsCurrent = (cached: Course, latest: CourseDocument, now: number): boolean =>
  cached.contentVersion === latest.contentVersion &&
  Math.abs(now - cached.lessonsFetchedAt) < MAX_LESSON_AGE_MS;
