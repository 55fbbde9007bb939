import type { UserRecord } from 'firebase-admin/auth';
import { FieldPath, FieldValue, type Firestore } from 'firebase-admin/firestore';
import { documentIdSchema } from '../../src/domain/serverSchemas';
import type { ProjectAdmin } from './command';
import { InputError } from './inputError';

export interface Purchase {
  email: string;
  courseId: string;
  runId: string;
}

const UNKNOWN_EMAIL_CODES = ['auth/user-not-found', 'auth/invalid-email'];

const assertValidIds = ({ courseId, runId }: Purchase): void => {
  for (const [name, id] of Object.entries({ course: courseId, run: runId })) {
    const issue = documentIdSchema.safeParse(id).error?.issues[0];
    if (issue) throw new InputError(`Invalid --${name} "${id}". ${issue.message}.`);
  }
};

const findUser = ({ auth }: ProjectAdmin, email: string): Promise<UserRecord> =>
  auth.getUserByEmail(email.toLowerCase()).catch((error: { code: string }) => {
    if (!UNKNOWN_EMAIL_CODES.includes(error.code)) throw error;
    throw new InputError(`No account has the e-mail address "${email}".`);
  });

const assertCourseExists = async (firestore: Firestore, courseId: string): Promise<void> => {
  const course = await firestore.doc(`courses/${courseId}`).get();
  if (!course.exists) throw new InputError(`No course has the id "${courseId}".`);
};

// A FieldPath keeps a dot in courseId from being read as a nested field.
const getRunIdField = (courseId: string): FieldPath => new FieldPath('runIdsByCourseId', courseId);

/** Returns the run that the user had before. Fills only the profile fields that are missing. */
const writePurchase = (
  firestore: Firestore,
  user: UserRecord,
  { courseId, runId }: Purchase
): Promise<unknown> =>
  firestore.runTransaction(async transaction => {
    const purchases = await transaction.get(firestore.doc(`purchases/${user.uid}`));
    const profile = await transaction.get(firestore.doc(`users/${user.uid}`));
    const previousRunId: unknown = purchases.get(getRunIdField(courseId));
    if (previousRunId === runId) return previousRunId;

    transaction.set(purchases.ref, { runIdsByCourseId: { [courseId]: runId } }, { merge: true });
    transaction.set(profile.ref, {
      email: user.email,
      displayName: user.displayName ?? '',
      hiddenFromRanking: false,
      ...profile.data(),
      courseRunId: runId,
    });
    return previousRunId;
  });

/** Returns a report for the operator. */
export const grantPurchase = async (admin: ProjectAdmin, purchase: Purchase): Promise<string> => {
  const { email, courseId, runId } = purchase;
  assertValidIds(purchase);
  const user = await findUser(admin, email);
  await assertCourseExists(admin.firestore, courseId);

  const previousRunId = await writePurchase(admin.firestore, user, purchase);
  if (previousRunId === runId) return `Unchanged: ${email} has ${courseId} in run ${runId}.`;

  const report = previousRunId
    ? `Moved ${email} from run ${String(previousRunId)} to run ${runId} of ${courseId}.`
    : `Granted ${courseId} in run ${runId} to ${email}.`;
  // Runs have no document of their own, so the absence of events is the only sign of a typo.
  const events = await admin.firestore
    .collection('events')
    .where('runId', '==', runId)
    .limit(1)
    .get();
  return events.empty ? `${report}\nRun "${runId}" has no events yet; check its spelling.` : report;
};

/** Returns a report for the operator. Progress and scores are kept for a later grant. */
export const revokePurchase = async (admin: ProjectAdmin, purchase: Purchase): Promise<string> => {
  const { firestore } = admin;
  const { email, courseId, runId } = purchase;
  assertValidIds(purchase);
  const user = await findUser(admin, email);

  const purchases = await firestore.doc(`purchases/${user.uid}`).get();
  const storedRunId: unknown = purchases.get(getRunIdField(courseId));
  if (storedRunId === undefined) {
    await assertCourseExists(firestore, courseId);
    return `Unchanged: ${email} has no purchase of ${courseId}.`;
  }
  if (storedRunId !== runId) {
    throw new InputError(
      `${email} has ${courseId} in run "${String(storedRunId)}", not "${runId}"; nothing was revoked.`
    );
  }
  await purchases.ref.update(getRunIdField(courseId), FieldValue.delete());
  return `Revoked ${courseId} in run ${runId} from ${email}.`;
};
