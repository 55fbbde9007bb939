import { z } from 'zod/v3';

// The documents that staff publish. Firestore Timestamps appear here as epoch milliseconds.

export const idSchema = z.string().min(1);
export const timestampSchema = z.number().finite();
/** A calendar date as `YYYY-MM-DD`. */
export const dateKeySchema = z.string().date();
const titleSchema = z.string().trim().min(1);

/** A back office may store an empty optional field as null. */
const createOptionalSchema = <Schema extends z.ZodTypeAny>(schema: Schema) =>
  z.preprocess(value => value ?? undefined, schema.optional());

export const courseDocumentSchema = z.object({
  id: idSchema,
  title: titleSchema,
  summary: z.string(),
  moduleCount: z.number().int().nonnegative(),
  contentVersion: z.number().int().nonnegative(),
  timeZone: z.string().min(1),
});

export const moduleDocumentSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  order: z.number().int(),
  title: titleSchema,
});

export const attachmentSchema = z.object({
  id: idSchema,
  name: titleSchema,
  url: z.string().min(1),
  mime: z.string().min(1),
  sizeBytes: z.number().int().nonnegative(),
});

export const lessonDocumentSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  moduleId: idSchema,
  order: z.number().int(),
  title: titleSchema,
  bodyText: z.string(),
  durationSec: z.number().int().nonnegative(),
  videoUrl: createOptionalSchema(z.string()),
  attachments: z.array(attachmentSchema),
});

export const eventTypeSchema = z.enum(['inPerson', 'broadcast', 'mentoring']);

export const schoolEventSchema = z.object({
  id: idSchema,
  runId: idSchema,
  type: eventTypeSchema,
  title: titleSchema,
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  place: createOptionalSchema(z.string()),
  meetingUrl: createOptionalSchema(z.string()),
  description: createOptionalSchema(z.string()),
  cancelled: createOptionalSchema(z.boolean()),
});

export const promptSlotSchema = z.enum(['morning', 'evening', 'afterClass']);

export const promptSchema = z.object({
  id: idSchema,
  slot: promptSlotSchema,
  text: titleSchema,
  choices: z.array(titleSchema),
  date: dateKeySchema,
  eventId: createOptionalSchema(idSchema),
});

export const methodPhaseSchema = z.object({
  id: idSchema,
  order: z.number().int(),
  name: titleSchema,
  questions: z.array(titleSchema),
  suggestedMin: z.number().positive(),
});

export const podcastEpisodeSchema = z.object({
  id: idSchema,
  title: titleSchema,
  publishedAt: timestampSchema,
  audioUrl: z.string().min(1),
});

export type CourseDocument = z.infer<typeof courseDocumentSchema>;
export type ModuleDocument = z.infer<typeof moduleDocumentSchema>;
export type Attachment = z.infer<typeof attachmentSchema>;
export type LessonDocument = z.infer<typeof lessonDocumentSchema>;
export type EventType = z.infer<typeof eventTypeSchema>;
export type SchoolEvent = z.infer<typeof schoolEventSchema>;
export type PromptSlot = z.infer<typeof promptSlotSchema>;
export type Prompt = z.infer<typeof promptSchema>;
export type MethodPhase = z.infer<typeof methodPhaseSchema>;
export type PodcastEpisode = z.infer<typeof podcastEpisodeSchema>;
