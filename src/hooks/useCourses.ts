import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Course, LessonLocation } from '../domain/course';
import { selectCourse } from '../domain/courseSelection';
import { useAccount } from './useAccount';
import type { ResourceState } from './useResource';
import { useResource } from './useResource';
import { useSettings } from './useSettings';

export const useCourses = (): ResourceState<Course> => useResource(useAccount().catalog.courses);

/** A position save renders the caller again only when it selects another course. */
export const useSelectedCourse = (): Course | undefined => {
  const { items: courses = [] } = useCourses();
  const selectedCourseId = useSettings(settings => settings.selectedCourseId);
  return useStore(useAccount().stores.progress, ({ records }) =>
    selectCourse(courses, selectedCourseId, records)
  );
};

/** Undefined when no purchased course has the lesson. */
export const useLessonLocation = (lessonId: string | undefined): LessonLocation | undefined => {
  const { catalog } = useAccount();
  return useSyncExternalStore(catalog.courses.subscribe, () =>
    lessonId === undefined ? undefined : catalog.findLesson(lessonId)
  );
};
