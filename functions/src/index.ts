import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onCall } from 'firebase-functions/v2/https';
import { getPurchases } from './getPurchases';
import { getRanking } from './getRanking';
import { updateActivityScore } from './updateActivityScore';

const firestore = getFirestore(initializeApp());

export const purchases = onCall(request => getPurchases(firestore, request));

export const ranking = onCall(request => getRanking(firestore, request));

// Retrying is safe because updateActivityScore is idempotent.
export const activity = onDocumentWritten(
  { document: 'users/{uid}/progress/{lessonId}', retry: true },
  ({ params, data, time }) =>
    updateActivityScore(firestore, {
      ...params,
      row: data?.after.data(),
      writtenAt: data?.after.updateTime?.toMillis() ?? Date.parse(time),
    })
);
