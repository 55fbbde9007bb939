import type { CoachingSession } from '../domain/coachingSession';
import { coachingSessionSchema } from '../domain/coachingSession';
import type { DiaryEntry } from '../domain/diaryEntry';
import { diaryEntrySchema } from '../domain/diaryEntry';
import type { LessonNote } from '../domain/lessonNote';
import { lessonNoteSchema } from '../domain/lessonNote';
import type { LessonProgress } from '../domain/lessonProgress';
import { lessonProgressSchema } from '../domain/lessonProgress';
import type { LiveSession } from '../domain/liveSession';
import { liveSessionSchema } from '../domain/liveSession';
import type { PromptAnswer } from '../domain/promptAnswer';
import { promptAnswerSchema } from '../domain/promptAnswer';
import type { Settings } from '../domain/settings';
import { DEFAULT_SETTINGS, settingsSchema } from '../domain/settings';
import type { StudyDay } from '../domain/studyDay';
import { studyDaySchema } from '../domain/studyDay';
import type { AccountStorage } from './createAccountStorage';
import { createBucketedStorage } from './createBucketedStorage';
import type { RecordStore } from './createRecordStore';
import { createRecordStore } from './createRecordStore';
import type { ValueStore } from './createValueStore';
import { createValueStore } from './createValueStore';

/**
 * The stores that several features read. The first three are loaded before the account opens;
 * the rest load on first use. A store that one feature owns is created by that feature.
 */
export interface AccountStores {
  settings: ValueStore<Settings>;
  liveSession: ValueStore<LiveSession | null>;
  /** Keyed by lesson id. */
  progress: RecordStore<LessonProgress>;
  /** Keyed by date key. */
  studyDays: RecordStore<StudyDay>;
  /** Keyed by prompt id. */
  promptAnswers: RecordStore<PromptAnswer>;
  diaryEntries: RecordStore<DiaryEntry>;
  lessonNotes: RecordStore<LessonNote>;
  coachingSessions: RecordStore<CoachingSession>;
}

export const createAccountStores = (storage: AccountStorage): AccountStores => ({
  settings: createValueStore(storage, 'settings', settingsSchema, DEFAULT_SETTINGS),
  liveSession: createValueStore(storage, 'liveSession', liveSessionSchema.nullable(), null),
  progress: createRecordStore(createBucketedStorage(storage), 'progress', lessonProgressSchema),
  studyDays: createRecordStore(storage, 'studyDays', studyDaySchema),
  promptAnswers: createRecordStore(storage, 'promptAnswers', promptAnswerSchema),
  diaryEntries: createRecordStore(storage, 'diaryEntries', diaryEntrySchema),
  lessonNotes: createRecordStore(storage, 'lessonNotes', lessonNoteSchema),
  coachingSessions: createRecordStore(storage, 'coachingSessions', coachingSessionSchema),
});
