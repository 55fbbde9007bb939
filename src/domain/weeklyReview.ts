import type { DiaryEntry, ReviewResponse } from './diaryEntry';
import { getWeeklyReviewId } from './diaryEntry';

const GUIDING_QUESTIONS = [
  'What went well this week?',
  'What did you learn about yourself as a coach?',
  'What will you practice next week?',
];

const FREE_TEXT_QUESTION = 'Anything else on your mind?';

export const createWeeklyReview = (weekStart: string, now: number): DiaryEntry => ({
  id: getWeeklyReviewId(weekStart),
  kind: 'weeklyReview',
  body: '',
  weekStart,
  createdAt: now,
  updatedAt: now,
});

/** The review's fields in display order. The last is its free text. */
export const listReviewFields = ({ responses, body }: DiaryEntry): ReviewResponse[] => [
  ...(responses ?? GUIDING_QUESTIONS.map(question => ({ question, text: '' }))),
  { question: FREE_TEXT_QUESTION, text: body },
];

export const setReviewField = (
  review: DiaryEntry,
  fieldIndex: number,
  text: string
): DiaryEntry => {
  const responses = listReviewFields(review).slice(0, -1);
  if (fieldIndex === responses.length) return { ...review, body: text };
  return {
    ...review,
    responses: responses.map((response, index) =>
      index === fieldIndex ? { ...response, text } : response
    ),
  };
};
