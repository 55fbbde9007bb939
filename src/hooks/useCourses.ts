import { useSyncExternalStore } from 'react';
import type { Course, LessonLocation } from '../domain/course';
import { useAccount } from './useAccount';
import type { ResourceState } from './useResource';
import { useResource } from './useResource';
import { useSettings } from './useSettings';

export const useCourses = (): ResourceState<Course> => useResource(useAccount().catalog.courses);

/** The course chosen in the switcher, or else the first. */
export const useSelectedCourse = (): Course | undefined => {
  const { items: courses } = useCourses();
  const selectedCourseId = useSettings(settings => settings.selectedCourseId);
  return courses?.find(course => course.id === selectedCourseId) ?? courses?.[0];
};

/** Undefined when no purchased course has the lesson. */
export const useLessonLocation = (lessonId: string | undefined): LessonLocation | undefined => {
  const { catalog } = useAccount();
  return useSyncExternalStore(catalog.courses.subscribe, () =>
    lessonId === undefined ? undefined : catalog.findLesson(lessonId)
  );
};
