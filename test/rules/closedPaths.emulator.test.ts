import { assertFails } from '@firebase/rules-unit-testing';
import {
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { setUpRulesEnvironment } from './rulesEnvironment';

const { getFirestoreAs, testAccess, writeAsServer } = setUpRulesEnvironment();

const PURCHASE = { runIdsByCourseId: { 'course-a': 'run-a' } };
const SCORE = { activityScore: 500, completedLessonIds: [], activeDates: [] };

describe.each([
  ['purchases/member', PURCHASE],
  ['rankings/run-a/scores/member', SCORE],
])('%s', (documentPath, data) => {
  beforeEach(() => writeAsServer({ [documentPath]: data }));

  testAccess('get', [], firestore => getDocFromServer(doc(firestore, documentPath)));
  testAccess('list', [], firestore => getDocsFromServer(doc(firestore, documentPath).parent));
  testAccess('update', [], firestore => updateDoc(doc(firestore, documentPath), data));
  testAccess('delete', [], firestore => deleteDoc(doc(firestore, documentPath)));
});

testAccess('create purchases/noPurchase', [], firestore =>
  setDoc(doc(firestore, 'purchases/noPurchase'), PURCHASE)
);

testAccess('create rankings/run-a/scores/member', [], firestore =>
  setDoc(doc(firestore, 'rankings/run-a/scores/member'), SCORE)
);

test('denies a purchaser adding a course to their own purchase', async () => {
  const purchases = doc(getFirestoreAs('member'), 'purchases/member');

  await assertFails(updateDoc(purchases, { 'runIdsByCourseId.course-b': 'run-b' }));
});

describe.each(['roles/member', 'users/member/diary/entry'])('unlisted path %s', documentPath => {
  test('denies get', async () => {
    await assertFails(getDocFromServer(doc(getFirestoreAs('member'), documentPath)));
  });

  test('denies create', async () => {
    await assertFails(setDoc(doc(getFirestoreAs('member'), documentPath), { role: 'admin' }));
  });
});

test.each(['progress', 'scores'])('denies the collection group query on %s', async name => {
  await assertFails(getDocsFromServer(collectionGroup(getFirestoreAs('member'), name)));
});
