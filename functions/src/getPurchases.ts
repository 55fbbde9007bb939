import type { Firestore } from 'firebase-admin/firestore';
import { courseDocumentSchema } from '../../src/domain/contentDocuments';
import { type CallerRequest, readRunIdsByCourseId, requireCallerUid } from './access';

interface PurchasedCourse {
  id: string;
  title: string;
  runId: string;
}

// A course with a malformed title stays in the list: the app deletes downloads of absent courses.
const titleSchema = courseDocumentSchema.shape.title.catch('Training');

export const getPurchases = async (
  firestore: Firestore,
  request: CallerRequest
): Promise<{ courses: PurchasedCourse[] }> => {
  const runIdsByCourseId = await readRunIdsByCourseId(firestore, requireCallerUid(request));
  const courses = await Promise.all(
    [...runIdsByCourseId].map(async ([id, runId]) => {
      const course = await firestore.doc(`courses/${id}`).get();
      return course.exists ? [{ id, title: titleSchema.parse(course.get('title')), runId }] : [];
    })
  );
  return { courses: courses.flat().sort((first, second) => first.id.localeCompare(second.id)) };
};
