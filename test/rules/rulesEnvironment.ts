import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { LOOPBACK_HOST, PORTS } from '../../dev/environment';
import { createTestProjectId } from '../createTestProjectId';

/** Each name is also that user's uid. `member` is in run-a of course-a and owns the test rows. */
const ACTORS = [
  'member',
  'classmate',
  'otherRunMember',
  'otherCoursePurchaser',
  'emptyPurchase',
  'noPurchase',
  'signedOut',
];

const SCHOOL_DOCUMENTS = {
  'purchases/member': { runIdsByCourseId: { 'course-a': 'run-a' } },
  'purchases/classmate': { runIdsByCourseId: { 'course-b': 'run-b', 'course-a': 'run-a' } },
  'purchases/otherRunMember': { runIdsByCourseId: { 'course-a': 'run-a2' } },
  'purchases/otherCoursePurchaser': { runIdsByCourseId: { 'course-b': 'run-b' } },
  'purchases/emptyPurchase': { runIdsByCourseId: {} },
  'lessons/lesson-a': { courseId: 'course-a' },
  'lessons/lesson-b': { courseId: 'course-b' },
};

/** Registers the hooks that give each test of a file its own copy of the school's documents. */
export const setUpRulesEnvironment = () => {
  let environment;
  // Every client opens a connection, so they are reused between tests.
  const firestoreByActor = new Map();

  const writeAsServer = documentsByPath =>
    environment.withSecurityRulesDisabled(context => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      for (const [documentPath, data] of Object.entries(documentsByPath)) {
        batch.set(doc(firestore, documentPath), data);
      }
      return batch.commit();
    });

  const getFirestoreAs = actor => {
    if (!firestoreByActor.has(actor)) {
      const context =
        actor === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(actor);
      firestoreByActor.set(actor, context.firestore());
    }
    return firestoreByActor.get(actor);
  };

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync(path.resolve(__dirname, '../../firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({
      projectId: createTestProjectId(),
      firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules },
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await writeAsServer(SCHOOL_DOCUMENTS);
  });
  afterAll(() => environment.cleanup());

  /** Declares one test per actor: `allowedActors` succeed and all others are denied. */
  const testAccess = (operationName, allowedActors, runOperation) => {
    describe(operationName, () => {
      for (const actor of ACTORS) {
        const isAllowed = allowedActors.includes(actor);
        test(`${isAllowed ? 'allows' : 'denies'} ${actor}`, async () => {
          const assertOutcome = isAllowed ? assertSucceeds : assertFails;
          await assertOutcome(runOperation(getFirestoreAs(actor)));
        });
      }
    });
  };

  return { getFirestoreAs, testAccess, writeAsServer };
};
