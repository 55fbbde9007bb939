import type { DocumentData, Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod/v3';
import { type CollectionName, type Content, contentSchema } from './contentSchema';
import { InputError } from './inputError';

const formatPath = (path: (string | number)[]): string =>
  path
    .map(key => (typeof key === 'number' ? `[${key}]` : `.${key}`))
    .join('')
    .slice(1) || '(root)';

const formatIssue = (issue: z.ZodIssue): string[] =>
  issue.code === 'unrecognized_keys'
    ? issue.keys.map(key => `${formatPath([...issue.path, key])}: Unknown field`)
    : [`${formatPath(issue.path)}: ${issue.message}`];

const createContentError = (problems: string[]): InputError =>
  new InputError(['The content is invalid; nothing was written.', ...problems].join('\n  '));

/** Any control character except a tab or a line break; the app would draw it as a box. */
const CONTROL_CHARACTER_PATTERN = /(?![\t\n\r])\p{Cc}/u;

const findControlCharacterProblems = (value: unknown, path: (string | number)[] = []): string[] => {
  if (typeof value === 'string' && CONTROL_CHARACTER_PATTERN.test(value)) {
    return [`${formatPath(path)}: Contains a control character`];
  }
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    findControlCharacterProblems(child, [...path, Array.isArray(value) ? Number(key) : key])
  );
};

/** Finds documents by id in the content or else in Firestore, so a file can be partial. */
const findDocuments = async (
  firestore: Firestore,
  content: Content,
  collectionName: CollectionName,
  ids: string[]
): Promise<Map<string, DocumentData | undefined>> => {
  const documents = new Map<string, DocumentData | undefined>(
    content[collectionName].map(document => [document.id, document])
  );
  for (const id of ids) {
    if (documents.has(id)) continue;
    documents.set(id, (await firestore.collection(collectionName).doc(id).get()).data());
  }
  return documents;
};

const findReferenceProblems = async (firestore: Firestore, content: Content): Promise<string[]> => {
  const courseIds = content.modules.map(module => module.courseId);
  const moduleIds = content.lessons.map(lesson => lesson.moduleId);
  const eventIds = content.prompts.flatMap(prompt => prompt.eventId ?? []);
  const courses = await findDocuments(firestore, content, 'courses', courseIds);
  const modules = await findDocuments(firestore, content, 'modules', moduleIds);
  const events = await findDocuments(firestore, content, 'events', eventIds);

  const problems: string[] = [];
  content.modules.forEach(({ courseId }, index) => {
    if (!courses.get(courseId)) {
      problems.push(`modules[${index}].courseId: No course has the id "${courseId}"`);
    }
  });
  content.lessons.forEach(({ courseId, moduleId }, index) => {
    const module = modules.get(moduleId);
    if (!module) {
      problems.push(`lessons[${index}].moduleId: No module has the id "${moduleId}"`);
    } else if (module.courseId !== courseId) {
      problems.push(
        `lessons[${index}].courseId: Expected "${module.courseId}", the course of module "${moduleId}"`
      );
    }
  });
  content.prompts.forEach(({ eventId }, index) => {
    if (eventId && !events.get(eventId)) {
      problems.push(`prompts[${index}].eventId: No event has the id "${eventId}"`);
    }
  });
  return problems;
};

/** A module that changes course must take its stored lessons along, or the app would hide them. */
const findOrphanedLessonProblems = async (
  firestore: Firestore,
  content: Content
): Promise<string[]> => {
  const publishedLessonIds = new Set(content.lessons.map(lesson => lesson.id));
  const problemsByModule = await Promise.all(
    content.modules.map(async ({ id, courseId }, index) => {
      const query = firestore.collection('lessons').where('moduleId', '==', id).select('courseId');
      return (await query.get()).docs
        .filter(lesson => lesson.get('courseId') !== courseId && !publishedLessonIds.has(lesson.id))
        .map(
          lesson =>
            `modules[${index}].courseId: Lesson "${lesson.id}" is in another course; include it in the file`
        );
    })
  );
  return problemsByModule.flat();
};

/** Throws an InputError that names the path of each invalid field. */
export const validateContent = async (firestore: Firestore, input: unknown): Promise<Content> => {
  const result = contentSchema.safeParse(input);
  const fieldProblems = [
    ...(result.error?.issues.flatMap(formatIssue) ?? []),
    ...findControlCharacterProblems(input),
  ];
  if (!result.success || fieldProblems.length > 0) throw createContentError(fieldProblems);

  const problems = [
    ...(await findReferenceProblems(firestore, result.data)),
    ...(await findOrphanedLessonProblems(firestore, result.data)),
  ];
  if (problems.length > 0) throw createContentError(problems);
  return result.data;
};
