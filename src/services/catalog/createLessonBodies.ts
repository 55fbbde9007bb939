import { z } from 'zod/v3';
import type { LessonDocument } from '../../domain/contentDocuments';
import { logWarning } from '../../utils/logWarning';
import type { AccountContext } from '../account/createAccountContext';

const COLLECTION = 'lessonBodies';
const bodySchema = z.string();

/** The lessons' Markdown, one storage key each. */
export interface LessonBodies {
  /** Reads the stored text, or fetches it when there is none. */
  load(lessonId: string): Promise<string>;
  /** Reads the stored texts alone. */
  readAll(lessonIds: string[]): Promise<Map<string, string>>;
  save(lessons: LessonDocument[]): Promise<void>;
  remove(lessonIds: string[]): Promise<void>;
}

export const createLessonBodies = ({ services, storage }: AccountContext): LessonBodies => {
  const readAll: LessonBodies['readAll'] = lessonIds =>
    storage.read(COLLECTION, bodySchema, lessonIds);

  // A full disk must not hide the course; the account's write status reports the failure.
  const save: LessonBodies['save'] = lessons =>
    storage
      .write(
        COLLECTION,
        lessons.map(lesson => [lesson.id, lesson.bodyText])
      )
      .catch((error: unknown) => logWarning('Storing lesson bodies failed', error));

  return {
    readAll,
    save,
    remove: lessonIds => storage.remove(COLLECTION, lessonIds),
    load: async lessonId => {
      const storedBody = (await readAll([lessonId])).get(lessonId);
      if (storedBody !== undefined) return storedBody;
      const lesson = await services.content.fetchLesson(lessonId);
      if (!lesson) throw new Error(`Lesson "${lessonId}" has no readable document`);
      await save([lesson]);
      return lesson.bodyText;
    },
  };
};
