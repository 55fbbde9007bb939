import { z } from 'zod/v3';
import { idSchema, timestampSchema } from './contentDocuments';

/** Stored under its `promptId`. It keeps the question, because prompts leave the cache. */
export const promptAnswerSchema = z.object({
  promptId: idSchema,
  question: z.string(),
  choice: z.string().optional(),
  text: z.string().optional(),
  answeredAt: timestampSchema,
});

export type PromptAnswer = z.infer<typeof promptAnswerSchema>;
