import { useStore } from 'zustand';
import type { Course, Lesson } from '../domain/course';
import type { LessonStatus } from '../domain/courseProgress';
import {
  countCompletedLessons,
  findCurrentLesson,
  getLessonStatus,
} from '../domain/courseProgress';
import { useAccount } from './useAccount';

// None of these selections changes when playback saves another position of the same lesson.

export const useLessonStatus = (lessonId: string): LessonStatus =>
  useStore(useAccount().stores.progress, ({ records }) => getLessonStatus(records.get(lessonId)));

export const useCompletedLessonCount = (lessons: Lesson[]): number =>
  useStore(useAccount().stores.progress, ({ records }) => countCompletedLessons(lessons, records));

export const useCurrentLesson = (courses: Course[]): Lesson | undefined =>
  useStore(useAccount().stores.progress, ({ records }) => findCurrentLesson(courses, records));
