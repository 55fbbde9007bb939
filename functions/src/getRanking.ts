import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { z } from 'zod/v3';
import { type RankingRow, TOP_ROW_COUNT } from '../../src/domain/ranking';
import { documentIdSchema } from '../../src/domain/serverSchemas';
import { type CallerRequest, isRunMember, requireCallerUid } from './access';

interface RankingContext {
  firestore: Firestore;
  runId: string;
  callerUid: string;
}

const inputSchema = z.object({ runId: documentIdSchema });
const scoreSchema = z.number().int().catch(0);
// Some sign-up forms default the name to the e-mail address, which the ranking must not return.
const displayNameSchema = z
  .string()
  .trim()
  .min(1)
  .refine(name => !/\S@\S+\.\S/.test(name))
  .catch('Participant');

/** Returns undefined for another user who is hidden or no longer in the run. */
const readVisibleRow = async (
  { firestore, runId, callerUid }: RankingContext,
  score: DocumentSnapshot
): Promise<RankingRow | undefined> => {
  const user = await firestore.doc(`users/${score.id}`).get();
  const isMe = score.id === callerUid;
  const isVisible =
    isMe ||
    (user.get('hiddenFromRanking') !== true && (await isRunMember(firestore, score.id, runId)));
  if (!isVisible) return undefined;
  return {
    displayName: displayNameSchema.parse(user.get('displayName')),
    activityScore: scoreSchema.parse(score.get('activityScore')),
    isMe,
  };
};

/** Each page requests only the missing rows, so the read count is independent of the run's size. */
const readTopRows = async (context: RankingContext): Promise<RankingRow[]> => {
  const rows: RankingRow[] = [];
  // Firestore orders equal scores by document id, so ties are stable between calls.
  let query = context.firestore
    .collection(`rankings/${context.runId}/scores`)
    .orderBy('activityScore', 'desc');

  while (rows.length < TOP_ROW_COUNT) {
    const pageSize = TOP_ROW_COUNT - rows.length;
    const { docs: scores } = await query.limit(pageSize).get();
    const pageRows = await Promise.all(scores.map(score => readVisibleRow(context, score)));
    rows.push(...pageRows.filter(row => row !== undefined));
    if (scores.length < pageSize) break;
    query = query.startAfter(scores.at(-1));
  }
  return rows;
};

export const getRanking = async (
  firestore: Firestore,
  request: CallerRequest
): Promise<{ rows: RankingRow[] }> => {
  const callerUid = requireCallerUid(request);
  const input = inputSchema.safeParse(request.data);
  if (!input.success) {
    throw new HttpsError('invalid-argument', 'runId must be a non-empty document id without "/".');
  }
  const { runId } = input.data;
  if (!(await isRunMember(firestore, callerUid, runId))) {
    throw new HttpsError('permission-denied', `The caller is not a member of run "${runId}".`);
  }

  const context = { firestore, runId, callerUid };
  const rows = await readTopRows(context);
  if (rows.some(row => row.isMe)) return { rows };

  const callerScore = await firestore.doc(`rankings/${runId}/scores/${callerUid}`).get();
  const callerRow = await readVisibleRow(context, callerScore);
  return { rows: callerRow ? [...rows, callerRow] : rows };
};
