import { initializeApp } from 'firebase-admin/app';
import { type Firestore, getFirestore, setLogFunction, Timestamp } from 'firebase-admin/firestore';
import { EMULATOR_VARIABLES } from '../../dev/server/adminApp';
import { createTestProjectId } from '../../test/createTestProjectId';
import type { ProgressEvent } from '../src/updateActivityScore';

// The handlers use this package's copy of firebase-admin, which rejects another copy's Timestamp
// and FieldValue, so their tests cannot use getDemoAdmin.

type DocumentsByPath = Record<string, object>;

interface Participant {
  uid: string;
  activityScore: number;
  isHidden?: boolean;
  isRevoked?: boolean;
}

/** An empty database in which no trigger runs. The caller terminates it. */
export const createTestFirestore = (): Firestore => {
  Object.assign(process.env, EMULATOR_VARIABLES);
  const projectId = createTestProjectId();
  return getFirestore(initializeApp({ projectId }, projectId));
};

export const writeDocuments = async (
  firestore: Firestore,
  documentsByPath: DocumentsByPath
): Promise<void> => {
  const batch = firestore.batch();
  for (const [documentPath, data] of Object.entries(documentsByPath)) {
    batch.set(firestore.doc(documentPath), data);
  }
  await batch.commit();
};

/** The documents of one participant of `run` in `course`; the display name equals the uid. */
export const buildParticipantDocuments = ({
  uid,
  activityScore,
  isHidden = false,
  isRevoked = false,
}: Participant): DocumentsByPath => ({
  [`users/${uid}`]: { displayName: uid, email: `${uid}@example.com`, hiddenFromRanking: isHidden },
  [`purchases/${uid}`]: { runIdsByCourseId: isRevoked ? {} : { course: 'run' } },
  [`rankings/run/scores/${uid}`]: { activityScore },
});

export const buildProgressEvent = ({
  uid = 'user',
  lessonId = 'lesson-1',
  completed = false,
  updatedAt = '2027-03-01T10:00:00Z',
} = {}): ProgressEvent => ({
  uid,
  lessonId,
  row: { positionSec: 60, completed, updatedAt: Timestamp.fromDate(new Date(updatedAt)) },
  writtenAt: Date.parse('2027-03-05T10:00:00Z'),
});

/** Counts the documents, found or missing, in the server's responses during `runOperation`. */
export const countDocumentReads = async (runOperation: () => Promise<unknown>): Promise<number> => {
  let readCount = 0;
  setLogFunction(message => {
    if (/Received response: .*"(found|missing|document)":(\{|")/.test(message)) readCount += 1;
  });
  try {
    await runOperation();
  } finally {
    setLogFunction(null);
  }
  return readCount;
};
