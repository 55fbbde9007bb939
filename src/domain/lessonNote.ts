import { z } from 'zod/v3';
import { idSchema, timestampSchema } from './contentDocuments';

export const lessonNoteSchema = z.object({
  id: idSchema,
  lessonId: idSchema,
  /** Kept so that the note still reads well after access to the lesson ends. */
  lessonTitle: z.string(),
  /** Absent when the lesson has no video. */
  positionSec: z.number().int().nonnegative().optional(),
  text: z.string(),
  createdAt: timestampSchema,
});

export type LessonNote = z.infer<typeof lessonNoteSchema>;

/** In the order of the video, and then in the order of writing. */
export const listLessonNotes = (notes: Iterable<LessonNote>, lessonId: string): LessonNote[] =>
  [...notes]
    .filter(note => note.lessonId === lessonId)
    .sort(
      (left, right) =>
        (left.positionSec ?? 0) - (right.positionSec ?? 0) || left.createdAt - right.createdAt
    );
