import { z } from 'zod/v3';

/** Stored under its date key. */
export const studyDaySchema = z.object({ studiedSec: z.number().nonnegative() });

export type StudyDay = z.infer<typeof studyDaySchema>;
