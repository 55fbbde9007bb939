import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod/v3';
import {
  attachmentSchema,
  courseDocumentSchema,
  eventTypeSchema,
  lessonDocumentSchema,
  methodPhaseSchema,
  moduleDocumentSchema,
  podcastEpisodeSchema,
  promptSchema,
  promptSlotSchema,
  schoolEventSchema,
} from '../../src/domain/contentDocuments';
import { documentIdSchema, timeZoneSchema } from '../../src/domain/serverSchemas';

// The app's schemas, narrowed for publishing: an unknown field is reported as a probable typo.

/** Firestore's limit is 1 MiB; the remainder is left for the path and other systems' fields. */
const MAX_DOCUMENT_BYTES = 1_000_000;

const trimmedSchema = z.string().trim();

const idSchema = trimmedSchema.pipe(documentIdSchema);

const dateSchema = trimmedSchema.date('Expected a date as YYYY-MM-DD, such as "2027-03-01"');

const TIME_MESSAGE =
  'Expected an ISO 8601 time with an offset, such as "2027-03-01T18:00:00+01:00"';

const timeSchema = trimmedSchema
  .transform(time => time.replace(' ', 'T'))
  .pipe(z.string().datetime({ offset: true, message: TIME_MESSAGE }))
  .pipe(z.coerce.date().min(new Date(0), 'Expected a time in 1970 or later'))
  .transform(date => Timestamp.fromDate(date));

const createUrlSchema = (prefixPattern: RegExp, message: string) =>
  trimmedSchema.refine(url => prefixPattern.test(url) && URL.canParse(url), message);
// Release builds block plain HTTP. It is accepted only from a development machine's media server.
const mediaUrlSchema = createUrlSchema(
  /^(https:\/\/|http:\/\/(localhost|[\w-]+\.local|[\d.]+):\d+\/)/i,
  'Expected an https:// URL'
);
const meetingUrlSchema = createUrlSchema(/^https:\/\//i, 'Expected an https:// URL');

/** Exports from a spreadsheet or a form hold null or "" for an empty optional field. */
const createOptionalSchema = <Schema extends z.ZodTypeAny>(schema: Schema) =>
  z.preprocess(value => (value === null || value === '' ? undefined : value), schema.optional());

export const getJsonByteLength = (value: unknown): number =>
  Buffer.byteLength(JSON.stringify(value));

const createListSchema = <Item extends { id: string }>(
  itemSchema: z.ZodType<Item, z.ZodTypeDef, unknown>
) =>
  z
    .array(
      itemSchema.refine(
        item => getJsonByteLength(item) <= MAX_DOCUMENT_BYTES,
        `Expected a document of at most ${MAX_DOCUMENT_BYTES} bytes`
      )
    )
    .superRefine((items, context) => {
      const seenIds = new Set<string>();
      items.forEach(({ id }, index) => {
        if (seenIds.has(id)) {
          context.addIssue({
            code: 'custom',
            path: [index, 'id'],
            message: `Duplicate id "${id}"`,
          });
        }
        seenIds.add(id);
      });
    })
    .default([]);

export const DOCUMENT_SCHEMAS = {
  courses: courseDocumentSchema
    .omit({ contentVersion: true })
    .extend({ id: idSchema, timeZone: timeZoneSchema })
    .strict(),
  modules: moduleDocumentSchema.extend({ id: idSchema, courseId: idSchema }).strict(),
  lessons: lessonDocumentSchema
    .extend({
      id: idSchema,
      courseId: idSchema,
      moduleId: idSchema,
      bodyText: z.string().transform(text => text.replace(/\r\n?/g, '\n')),
      videoUrl: createOptionalSchema(mediaUrlSchema),
      attachments: createListSchema(
        attachmentSchema.extend({ id: idSchema, url: mediaUrlSchema }).strict()
      ),
    })
    .strict(),
  events: schoolEventSchema
    .extend({
      id: idSchema,
      runId: idSchema,
      type: trimmedSchema.pipe(eventTypeSchema),
      startsAt: timeSchema,
      endsAt: timeSchema,
      meetingUrl: createOptionalSchema(meetingUrlSchema),
    })
    .strict(),
  prompts: promptSchema
    .extend({
      id: idSchema,
      slot: trimmedSchema.pipe(promptSlotSchema),
      date: dateSchema,
      eventId: createOptionalSchema(idSchema),
    })
    .strict(),
  methodPhases: methodPhaseSchema.extend({ id: idSchema }).strict(),
  podcastEpisodes: podcastEpisodeSchema
    .extend({ id: idSchema, publishedAt: timeSchema, audioUrl: mediaUrlSchema })
    .strict(),
};

/** The key order is the write order: a document is written after those it refers to. */
export const contentSchema = z
  .object({
    courses: createListSchema(DOCUMENT_SCHEMAS.courses),
    modules: createListSchema(DOCUMENT_SCHEMAS.modules),
    lessons: createListSchema(DOCUMENT_SCHEMAS.lessons),
    events: createListSchema(
      DOCUMENT_SCHEMAS.events.refine(({ startsAt, endsAt }) => endsAt > startsAt, {
        path: ['endsAt'],
        message: 'Expected a time after startsAt',
      })
    ),
    prompts: createListSchema(DOCUMENT_SCHEMAS.prompts),
    methodPhases: createListSchema(DOCUMENT_SCHEMAS.methodPhases),
    podcastEpisodes: createListSchema(DOCUMENT_SCHEMAS.podcastEpisodes),
  })
  .strict();

export type Content = z.infer<typeof contentSchema>;
export type CollectionName = keyof Content;
