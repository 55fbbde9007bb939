import type { DocumentReference, DocumentSnapshot } from 'firebase/firestore';
import { doc, onSnapshot, runTransaction } from 'firebase/firestore';
import { z } from 'zod/v3';
import { rankingRowSchema } from '../../domain/ranking';
import type { ServerObserver } from '../../types/backend';
import type { Unsubscribe } from '../../types/device';
import type { RankingService } from '../../types/ranking';
import { withTimeout } from '../../utils/withTimeout';
import type { FirebaseClients } from './connectFirebase';
import { awaitRequest, callFunction, createErrorHandler, REQUEST_TIMEOUT_MS } from './requests';

const rankingResponseSchema = z.object({ rows: z.array(rankingRowSchema) });

export const createRankingService = (clients: FirebaseClients): RankingService => {
  const { auth, firestore } = clients;

  const subscribeToDocument = <Data>(
    reference: DocumentReference,
    readData: (snapshot: DocumentSnapshot) => Data,
    observer: ServerObserver<Data>
  ): Unsubscribe =>
    onSnapshot(
      reference,
      { includeMetadataChanges: true },
      snapshot => {
        if (!snapshot.metadata.fromCache) observer.onData(readData(snapshot));
      },
      createErrorHandler(auth, observer)
    );

  return {
    fetchRows: async runId =>
      rankingResponseSchema.parse(await callFunction(clients, 'ranking', { runId })).rows,

    subscribeToScoreChanges: (runId, observer) =>
      subscribeToDocument(doc(firestore, 'rankings', runId), () => undefined, observer),

    // Offline, setDoc stays queued and could later undo a newer choice; a transaction just fails.
    saveHiddenFlag: (uid, isHidden) => {
      const reference = doc(firestore, 'users', uid);
      const writing = runTransaction(
        firestore,
        async transaction => {
          // The read makes a commit that arrives after its timeout fail if the document changed.
          await transaction.get(reference);
          transaction.set(reference, { hiddenFromRanking: isHidden }, { merge: true });
        },
        { maxAttempts: 1 }
      );
      return withTimeout(awaitRequest(auth, writing), REQUEST_TIMEOUT_MS);
    },

    subscribeToHiddenFlag: (uid, observer) =>
      subscribeToDocument(
        doc(firestore, 'users', uid),
        snapshot => snapshot.get('hiddenFromRanking') === true,
        observer
      ),
  };
};
