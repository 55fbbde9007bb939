import { z } from 'zod/v3';
import type { Prompt } from './contentDocuments';
import { idSchema, timestampSchema } from './contentDocuments';
import { hasText } from './textLimit';

/** Stored under its `promptId`. It keeps the question, because prompts leave the cache. */
export const promptAnswerSchema = z.object({
  promptId: idSchema,
  question: z.string(),
  choice: z.string().optional(),
  text: z.string().optional(),
  answeredAt: timestampSchema,
});

export type PromptAnswer = z.infer<typeof promptAnswerSchema>;
export type AnswerChange = Pick<PromptAnswer, 'choice' | 'text'>;

/** Returns undefined when neither a choice nor text remains. An edit keeps the first answer's time. */
export const applyAnswerChange = (
  prompt: Prompt,
  previous: PromptAnswer | undefined,
  change: AnswerChange,
  now: number
): PromptAnswer | undefined => {
  const answer = {
    promptId: prompt.id,
    question: prompt.text,
    answeredAt: now,
    ...previous,
    ...change,
  };
  const text = hasText(answer.text) ? answer.text : undefined;
  return answer.choice || text ? { ...answer, text } : undefined;
};
