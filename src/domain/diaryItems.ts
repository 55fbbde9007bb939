import type { CoachingSession } from './coachingSession';
import type { DiaryEntry } from './diaryEntry';
import { getEntryText, joinTexts } from './diaryEntry';
import type { LessonNote } from './lessonNote';
import type { PromptAnswer } from './promptAnswer';
import type { StudyDay } from './studyDay';
import { isBlankText } from './textLimit';

interface WrittenRecords {
  diaryEntries: ReadonlyMap<string, DiaryEntry>;
  promptAnswers: ReadonlyMap<string, PromptAnswer>;
  lessonNotes: ReadonlyMap<string, LessonNote>;
  coachingSessions: ReadonlyMap<string, CoachingSession>;
}

export interface DiaryRecords extends WrittenRecords {
  studyDays: ReadonlyMap<string, StudyDay>;
}

interface DiaryItemContent {
  /** Unique within its kind. */
  id: string;
  time: number;
  /** The question, the lesson's title or the client's alias. */
  title?: string;
  text: string;
}

/** A record of any kind, as the timeline and the search list it. */
export type DiaryItem = DiaryItemContent &
  (
    | { kind: 'entry' | 'answer' | 'debrief' | 'sessionNotes' }
    | { kind: 'review'; weekStart: string }
    | { kind: 'lessonNote'; lessonId: string; positionSec: number | undefined }
  );

export const getDiaryItemKey = ({ kind, id }: DiaryItem): string => `${kind}/${id}`;

export const getAnswerText = ({ choice, text }: PromptAnswer): string => joinTexts([choice, text]);

const toEntryItem = (entry: DiaryEntry): DiaryItem => {
  const { id, weekStart, createdAt: time } = entry;
  const text = getEntryText(entry);
  return weekStart
    ? { kind: 'review', id, time, text, weekStart }
    : { kind: 'entry', id, time, text };
};

const toAnswerItem = (answer: PromptAnswer): DiaryItem => ({
  kind: 'answer',
  id: answer.promptId,
  time: answer.answeredAt,
  title: answer.question,
  text: getAnswerText(answer),
});

const toLessonNoteItem = (note: LessonNote): DiaryItem => ({
  kind: 'lessonNote',
  id: note.id,
  time: note.createdAt,
  title: note.lessonTitle,
  text: note.text,
  lessonId: note.lessonId,
  positionSec: note.positionSec,
});

const labelText = (label: string, text = ''): string =>
  isBlankText(text) ? '' : `${label}: ${text}`;

const toDebriefItem = ({ id, endedAt, clientAlias, debrief }: CoachingSession): DiaryItem => ({
  kind: 'debrief',
  id,
  time: endedAt,
  title: clientAlias,
  text: joinTexts([
    labelText('What worked', debrief?.whatWorked),
    labelText('To try', debrief?.toTry),
  ]),
});

const toSessionNotesItem = (session: CoachingSession): DiaryItem => {
  const { id, endedAt, clientAlias, notes, goal, nextStep, debrief } = session;
  const text = joinTexts([notes, goal, nextStep, debrief?.whatWorked, debrief?.toTry]);
  return { kind: 'sessionNotes', id, time: endedAt, title: clientAlias, text };
};

const listItems = (
  records: WrittenRecords,
  toSessionItem: (session: CoachingSession) => DiaryItem
): DiaryItem[] =>
  [
    ...Array.from(records.diaryEntries.values(), toEntryItem),
    ...Array.from(records.promptAnswers.values(), toAnswerItem),
    ...Array.from(records.lessonNotes.values(), toLessonNoteItem),
    ...Array.from(records.coachingSessions.values(), toSessionItem),
  ]
    .filter(item => item.text !== '')
    .sort((left, right) => right.time - left.time);

/** Newest first. A session appears through its debrief. */
export const listTimelineItems = (records: WrittenRecords): DiaryItem[] =>
  listItems(records, toDebriefItem);

/** Newest first. A session appears once, with all that was written in it and no field labels. */
export const listSearchableItems = (records: WrittenRecords): DiaryItem[] =>
  listItems(records, toSessionNotesItem);
