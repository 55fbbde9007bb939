import { z } from 'zod/v3';
import { dateKeySchema, idSchema, timestampSchema } from './contentDocuments';

export const diaryEntrySchema = z.object({
  id: idSchema,
  kind: z.enum(['free', 'weeklyReview']),
  body: z.string(),
  weekStart: dateKeySchema.optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type DiaryEntry = z.infer<typeof diaryEntrySchema>;

/** A week has one review, because its id derives from the week. */
export const getWeeklyReviewId = (weekStart: string): string => `review-${weekStart}`;
