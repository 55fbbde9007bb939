import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { z } from 'zod/v3';
import { documentIdSchema } from '../../src/domain/serverSchemas';

/** The part of a callable request that the handlers read. */
export interface CallerRequest {
  auth?: { uid: string };
  data?: unknown;
}

const purchaseMapSchema = z.record(z.unknown()).catch({});

const isValidPurchase = (entry: [string, unknown]): entry is [string, string] =>
  entry.every(id => documentIdSchema.safeParse(id).success);

export const requireCallerUid = ({ auth }: CallerRequest): string => {
  if (!auth) {
    throw new HttpsError('unauthenticated', 'The request has no valid ID token.');
  }
  return auth.uid;
};

/** A malformed entry is skipped, so it does not revoke the user's other purchases. */
export const readRunIdsByCourseId = async (
  firestore: Firestore,
  uid: string
): Promise<Map<string, string>> => {
  const purchases = await firestore.doc(`purchases/${uid}`).get();
  const entries = Object.entries(purchaseMapSchema.parse(purchases.get('runIdsByCourseId')));
  return new Map(entries.filter(isValidPurchase));
};

export const isRunMember = async (
  firestore: Firestore,
  uid: string,
  runId: string
): Promise<boolean> => [...(await readRunIdsByCourseId(firestore, uid)).values()].includes(runId);
