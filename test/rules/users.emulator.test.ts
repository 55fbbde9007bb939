import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
} from 'firebase/firestore';
import { setUpRulesEnvironment } from './rulesEnvironment';

const { getFirestoreAs, testAccess, writeAsServer } = setUpRulesEnvironment();

const PROFILE = {
  email: 'member@example.com',
  displayName: 'Member',
  courseRunId: 'run-a',
  hiddenFromRanking: false,
};
const FORBIDDEN_FIELDS = [
  ['a role', { role: 'admin' }],
  ['a purchase', { runIdsByCourseId: { 'course-b': 'run-b' } }],
  ['a run', { courseRunId: 'run-b' }],
  ['a name', { displayName: 'Other' }],
  ['an e-mail address', { email: 'other@example.com' }],
  ['a non-boolean hiddenFromRanking', { hiddenFromRanking: 'true' }],
  ['no hiddenFromRanking', { hiddenFromRanking: deleteField() }],
];

const getProfileReference = firestore => doc(firestore, 'users/member');
const hideProfile = (firestore, extraFields = {}) =>
  setDoc(
    getProfileReference(firestore),
    { hiddenFromRanking: true, ...extraFields },
    { merge: true }
  );

describe('a missing profile', () => {
  testAccess('create with hiddenFromRanking', ['member'], hideProfile);

  test.each(FORBIDDEN_FIELDS)('denies the owner creating it with %s', async (_name, fields) => {
    await assertFails(hideProfile(getFirestoreAs('member'), fields));
  });
});

describe('an existing profile', () => {
  beforeEach(() => writeAsServer({ 'users/member': PROFILE }));

  testAccess('get', ['member'], firestore => getDocFromServer(getProfileReference(firestore)));
  testAccess('list', [], firestore => getDocsFromServer(collection(firestore, 'users')));
  testAccess('update hiddenFromRanking', ['member'], hideProfile);
  testAccess('delete', [], firestore => deleteDoc(getProfileReference(firestore)));

  test.each(FORBIDDEN_FIELDS)('denies the owner updating it with %s', async (_name, fields) => {
    await assertFails(hideProfile(getFirestoreAs('member'), fields));
  });

  test('allows repeating the stored value', async () => {
    await assertSucceeds(hideProfile(getFirestoreAs('member'), { hiddenFromRanking: false }));
  });

  test('denies a replacement that drops the other fields', async () => {
    const profile = getProfileReference(getFirestoreAs('member'));

    await assertFails(setDoc(profile, { hiddenFromRanking: true }));
  });
});
