/* eslint-disable @typescript-eslint/no-require-imports -- launch does not wait for these modules */
import type { ComponentType } from 'react';
import type { StackParams, TabParams } from '../types/navigation';

type ScreenLoaders<Name extends string> = Record<Name, () => ComponentType>;

export const TAB_SCREEN_LOADERS: ScreenLoaders<keyof TabParams> = {
  Home: () => require('../screens/home/HomeScreen').HomeScreen,
  Course: () => require('../screens/course/CourseScreen').CourseScreen,
  Calendar: () => require('../screens/calendar/CalendarScreen').CalendarScreen,
  Session: () => require('../screens/session/SessionScreen').SessionScreen,
  Diary: () => require('../screens/diary/DiaryScreen').DiaryScreen,
};

export const STACK_SCREEN_LOADERS: ScreenLoaders<Exclude<keyof StackParams, 'Main'>> = {
  Lesson: () => require('../screens/lesson/LessonScreen').LessonScreen,
  LessonSearch: () => require('../screens/course/LessonSearchScreen').LessonSearchScreen,
  Downloads: () => require('../screens/downloads/DownloadsScreen').DownloadsScreen,
  Podcast: () => require('../screens/podcast/PodcastScreen').PodcastScreen,
  Event: () => require('../screens/calendar/EventScreen').EventScreen,
  Prompt: () => require('../screens/prompt/PromptScreen').PromptScreen,
  LiveSession: () => require('../screens/session/LiveSessionScreen').LiveSessionScreen,
  SessionDebrief: () => require('../screens/session/SessionDebriefScreen').SessionDebriefScreen,
  SessionDetail: () => require('../screens/session/SessionDetailScreen').SessionDetailScreen,
  SessionHistory: () => require('../screens/session/SessionHistoryScreen').SessionHistoryScreen,
  AddSession: () => require('../screens/session/AddSessionScreen').AddSessionScreen,
  StandaloneDiary: () => require('../screens/diary/DiaryScreen').DiaryScreen,
  DiaryEntry: () => require('../screens/diary/DiaryEntryScreen').DiaryEntryScreen,
  DiaryAnswer: () => require('../screens/diary/DiaryAnswerScreen').DiaryAnswerScreen,
  LessonNote: () => require('../screens/diary/LessonNoteScreen').LessonNoteScreen,
  DiarySearch: () => require('../screens/diary/DiarySearchScreen').DiarySearchScreen,
  WeeklyReview: () => require('../screens/diary/WeeklyReviewScreen').WeeklyReviewScreen,
  Progress: () => require('../screens/progress/ProgressScreen').ProgressScreen,
  Settings: () => require('../screens/settings/SettingsScreen').SettingsScreen,
  Privacy: () => require('../screens/settings/PrivacyScreen').PrivacyScreen,
};
