import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Course: undefined;
  Calendar: undefined;
  Session: undefined;
  Diary: undefined;
};

export type StackParams = {
  Main: NavigatorScreenParams<TabParams> | undefined;
  Lesson: { lessonId: string; startSec?: number; shouldPlay?: boolean };
  LessonSearch: undefined;
  Downloads: undefined;
  Podcast: undefined;
  Event: { eventId: string };
  Prompt: { promptId: string };
  LiveSession: undefined;
  SessionDebrief: { sessionId: string };
  SessionDetail: { sessionId: string };
  SessionHistory: undefined;
  AddSession: undefined;
  /** The diary of a user who has no training, and so no tabs. */
  StandaloneDiary: undefined;
  DiaryEntry: { entryId?: string };
  DiaryAnswer: { promptId: string };
  LessonNote: { noteId: string };
  DiarySearch: undefined;
  WeeklyReview: { weekStart: string };
  Progress: undefined;
  Settings: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation
    interface RootParamList extends StackParams {}
  }
}
