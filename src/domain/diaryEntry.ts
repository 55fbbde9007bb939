import { z } from 'zod/v3';
import { dateKeySchema, idSchema, timestampSchema } from './contentDocuments';
import { hasText } from './textLimit';

/** It keeps its question, so that a review reads the same after the questions are reworded. */
const reviewResponseSchema = z.object({ question: z.string(), text: z.string() });

export const diaryEntrySchema = z.object({
  id: idSchema,
  kind: z.enum(['free', 'weeklyReview']),
  /** In a review, the free text below the guiding questions. */
  body: z.string(),
  responses: z.array(reviewResponseSchema).optional(),
  weekStart: dateKeySchema.optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type DiaryEntry = z.infer<typeof diaryEntrySchema>;
export type ReviewResponse = z.infer<typeof reviewResponseSchema>;

/** A week has one review, because its id derives from the week. */
export const getWeeklyReviewId = (weekStart: string): string => `review-${weekStart}`;

export const createFreeEntry = (id: string, now: number): DiaryEntry => ({
  id,
  kind: 'free',
  body: '',
  createdAt: now,
  updatedAt: now,
});

export const joinTexts = (texts: (string | undefined)[]): string =>
  texts.filter(hasText).join('\n');

/** Everything that the user wrote in `entry`, without the guiding questions. */
export const getEntryText = ({ body, responses }: DiaryEntry): string =>
  responses ? joinTexts([...responses.map(response => response.text), body]) : body;
