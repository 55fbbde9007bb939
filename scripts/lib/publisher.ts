import { isDeepStrictEqual } from 'node:util';
import { type DocumentData, FieldValue, type Firestore } from 'firebase-admin/firestore';
import {
  type CollectionName,
  type Content,
  contentSchema,
  DOCUMENT_SCHEMAS,
  getJsonByteLength,
} from './contentSchema';
import { validateContent } from './validateContent';

/** Firestore refuses a request above 10 MiB. */
const MAX_BATCH_BYTES = 4_000_000;
const MAX_BATCH_DOCUMENT_COUNT = 200;

export interface DocumentChange {
  path: string;
  isNew: boolean;
  /** The fields that differ from the stored document; undefined clears an optional field. */
  fields: DocumentData;
  /** The courses whose `contentVersion` this change raises. */
  courseIds: string[];
}

export interface PublicationPlan {
  changes: DocumentChange[];
  unchangedCount: number;
}

const diffDocument = (
  collectionName: CollectionName,
  document: DocumentData,
  storedDocument: DocumentData | undefined
): DocumentChange => {
  const changedKeys = Object.keys(DOCUMENT_SCHEMAS[collectionName].shape).filter(
    key => key !== 'id' && !isDeepStrictEqual(document[key], storedDocument?.[key] ?? undefined)
  );
  // A module or lesson that moves to another course changes both courses.
  const courseIds =
    collectionName === 'courses' ? [document.id] : [document.courseId, storedDocument?.courseId];
  return {
    path: `${collectionName}/${document.id}`,
    isNew: storedDocument === undefined,
    fields: Object.fromEntries(changedKeys.map(key => [key, document[key]])),
    courseIds: courseIds.filter(courseId => typeof courseId === 'string'),
  };
};

const diffCollection = async (
  firestore: Firestore,
  content: Content,
  collectionName: CollectionName
): Promise<DocumentChange[]> => {
  const documents = content[collectionName];
  if (documents.length === 0) return [];
  const collection = firestore.collection(collectionName);
  const snapshots = await firestore.getAll(...documents.map(({ id }) => collection.doc(id)));
  return documents.map((document, index) =>
    diffDocument(collectionName, document, snapshots[index]?.data())
  );
};

/** Validates `input` and compares it with Firestore. Writes nothing. */
export const planPublication = async (
  firestore: Firestore,
  input: unknown
): Promise<PublicationPlan> => {
  const content = await validateContent(firestore, input);
  const diffsByCollection = await Promise.all(
    contentSchema.keyof().options.map(name => diffCollection(firestore, content, name))
  );
  const diffs = diffsByCollection.flat();
  const changes = diffs.filter(({ fields }) => Object.keys(fields).length > 0);
  return { changes, unchangedCount: diffs.length - changes.length };
};

const splitIntoBatches = (changes: DocumentChange[]): DocumentChange[][] => {
  const batches: DocumentChange[][] = [];
  let batchBytes = 0;
  for (const change of changes) {
    const changeBytes = getJsonByteLength(change.fields);
    const batch = batches.at(-1);
    if (
      batch &&
      batch.length < MAX_BATCH_DOCUMENT_COUNT &&
      batchBytes + changeBytes <= MAX_BATCH_BYTES
    ) {
      batch.push(change);
      batchBytes += changeBytes;
    } else {
      batches.push([change]);
      batchBytes = changeBytes;
    }
  }
  return batches;
};

/**
 * Each batch raises `contentVersion` atomically with its documents, so an interrupted run leaves
 * no change that cached clients would miss, and a second run writes the remainder.
 */
export const applyPublication = async (
  firestore: Firestore,
  { changes }: PublicationPlan
): Promise<void> => {
  for (const batchChanges of splitIntoBatches(changes)) {
    const batch = firestore.batch();
    for (const { path, fields } of batchChanges) {
      const entries = Object.entries(fields).map(([key, value]) => [
        key,
        value ?? FieldValue.delete(),
      ]);
      // Merging keeps the fields that the website or the back office added.
      batch.set(firestore.doc(path), Object.fromEntries(entries), { merge: true });
    }
    for (const courseId of new Set(batchChanges.flatMap(change => change.courseIds))) {
      const version = { contentVersion: FieldValue.increment(1) };
      batch.set(firestore.doc(`courses/${courseId}`), version, { merge: true });
    }
    await batch.commit();
  }
};
