import type { Query, QueryConstraint } from 'firebase/firestore';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import { z } from 'zod/v3';
import {
  courseDocumentSchema,
  lessonDocumentSchema,
  methodPhaseSchema,
  moduleDocumentSchema,
  podcastEpisodeSchema,
  promptSchema,
  schoolEventSchema,
} from '../../domain/contentDocuments';
import { purchaseSchema } from '../../domain/course';
import type { RecordSchema } from '../../store/recordEncoding';
import type { ContentService } from '../../types/backend';
import type { FirebaseClients } from './connectFirebase';
import { parseDocument, parseDocuments } from './parseDocuments';
import { awaitRequest, callFunction, createErrorHandler } from './requests';

const purchasesResponseSchema = z.object({ courses: z.array(purchaseSchema) });
const userDocumentSchema = z.object({ displayName: z.string().nullish() });

// Offline, getDocs and onSnapshot report an empty result, so only the server's answers are used.
export const createContentService = (clients: FirebaseClients): ContentService => {
  const { auth, firestore } = clients;

  const buildQuery = (path: string, ...constraints: QueryConstraint[]): Query =>
    query(collection(firestore, path), ...constraints);

  const buildEventsQuery = (runId: string): Query =>
    buildQuery('events', where('runId', '==', runId));

  const fetchOne = async <Data>(path: string, schema: RecordSchema<Data>) =>
    parseDocument(await awaitRequest(auth, getDocFromServer(doc(firestore, path))), schema);

  const fetchAll = async <Data>(documents: Query, schema: RecordSchema<Data>) =>
    parseDocuments((await awaitRequest(auth, getDocsFromServer(documents))).docs, schema);

  return {
    fetchPurchases: async () =>
      purchasesResponseSchema.parse(await callFunction(clients, 'purchases')).courses,
    fetchDisplayName: async uid =>
      (await fetchOne(`users/${uid}`, userDocumentSchema))?.displayName ?? undefined,
    fetchCourse: courseId => fetchOne(`courses/${courseId}`, courseDocumentSchema),
    fetchModules: courseId =>
      fetchAll(buildQuery('modules', where('courseId', '==', courseId)), moduleDocumentSchema),
    fetchLessons: courseId =>
      fetchAll(buildQuery('lessons', where('courseId', '==', courseId)), lessonDocumentSchema),
    fetchLesson: lessonId => fetchOne(`lessons/${lessonId}`, lessonDocumentSchema),
    fetchEvents: runId => fetchAll(buildEventsQuery(runId), schoolEventSchema),
    subscribeToEvents: (runId, observer) =>
      onSnapshot(
        buildEventsQuery(runId),
        { includeMetadataChanges: true },
        ({ metadata, docs }) => {
          if (!metadata.fromCache) observer.onData(parseDocuments(docs, schoolEventSchema));
        },
        createErrorHandler(auth, observer)
      ),
    fetchPrompts: (firstDate, lastDate) =>
      fetchAll(
        buildQuery('prompts', where('date', '>=', firstDate), where('date', '<=', lastDate)),
        promptSchema
      ),
    fetchMethodPhases: () => fetchAll(buildQuery('methodPhases'), methodPhaseSchema),
    fetchPodcastEpisodes: maxCount =>
      fetchAll(
        buildQuery('podcastEpisodes', orderBy('publishedAt', 'desc'), limit(maxCount)),
        podcastEpisodeSchema
      ),
    resetConnection: async () => {
      // Both calls are queued together, so that no read runs while the network is disabled.
      await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
    },
  };
};
