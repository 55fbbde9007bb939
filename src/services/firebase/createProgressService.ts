import type { CollectionReference, DocumentReference } from 'firebase/firestore';
import {
  collection,
  doc,
  getDocFromServer,
  onSnapshot,
  runTransaction,
  serverTimestamp,
  Timestamp,
} from 'firebase/firestore';
import type { ServerProgress } from '../../domain/lessonProgress';
import { serverProgressSchema } from '../../domain/lessonProgress';
import type { ProgressService, ProgressWrite } from '../../types/backend';
import { withTimeout } from '../../utils/withTimeout';
import type { FirebaseClients } from './connectFirebase';
import { parseDocument } from './parseDocuments';
import { awaitRequest, createErrorHandler, getErrorCode, REQUEST_TIMEOUT_MS } from './requests';

// One repeat settles a clash with the website; the uploader's backoff handles the rest.
const TRANSACTION_OPTIONS = { maxAttempts: 2 };

export const createProgressService = ({ auth, firestore }: FirebaseClients): ProgressService => {
  const getRowsReference = (uid: string): CollectionReference =>
    collection(firestore, 'users', uid, 'progress');

  // Offline, setDoc stays queued and later overwrites a newer row; a transaction just fails.
  const writeRow = async (
    reference: DocumentReference,
    buildWrite: (serverRow: ServerProgress | undefined) => ProgressWrite
  ): Promise<ServerProgress> => {
    const { positionSec, completed, updatedAt } = await runTransaction(
      firestore,
      async transaction => {
        const snapshot = await transaction.get(reference);
        const merged = buildWrite(parseDocument(snapshot, serverProgressSchema));
        // The rules refuse to undo a completion, also that of a malformed row.
        const write = snapshot.get('completed') === true ? { ...merged, completed: true } : merged;
        const time =
          write.updatedAt === 'serverTime'
            ? serverTimestamp()
            : Timestamp.fromDate(new Date(write.updatedAt));
        transaction.set(reference, { ...write, updatedAt: time });
        return write;
      },
      TRANSACTION_OPTIONS
    );
    if (updatedAt !== 'serverTime') return { positionSec, completed, updatedAt };

    const storedRow = parseDocument(await getDocFromServer(reference), serverProgressSchema);
    if (!storedRow) throw new Error(`Document "${reference.path}" is unreadable after its write`);
    return storedRow;
  };

  return {
    updateRow: async (uid, lessonId, buildWrite) => {
      const writing = writeRow(doc(getRowsReference(uid), lessonId), buildWrite);
      try {
        return await withTimeout(awaitRequest(auth, writing), REQUEST_TIMEOUT_MS);
      } catch (error) {
        if (getErrorCode(error) === 'permission-denied') return 'refused';
        throw error;
      }
    },

    // A cached snapshot holds only rows that the server once sent, so merging it is safe.
    subscribe: (uid, observer) =>
      onSnapshot(
        getRowsReference(uid),
        snapshot => {
          const rows = new Map<string, ServerProgress>();
          for (const change of snapshot.docChanges()) {
            if (change.type === 'removed') continue;
            const row = parseDocument(change.doc, serverProgressSchema);
            if (row) rows.set(change.doc.id, row);
          }
          observer.onData(rows);
        },
        createErrorHandler(auth, observer)
      ),
  };
};
