import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  runTransaction,
  serverTimestamp,
  setDoc,
  Timestamp,
} from 'firebase/firestore';
import { setUpRulesEnvironment } from './rulesEnvironment';

const { getFirestoreAs, testAccess, writeAsServer } = setUpRulesEnvironment();

const ROW_PATH = 'users/member/progress/lesson-a';
const MINUTE_MS = 60_000;
const STORED_TIME = Date.parse('2025-03-01T10:00:00Z');

const buildRow = (fields = {}) => ({
  positionSec: 120,
  completed: false,
  updatedAt: new Date(),
  ...fields,
});
const writeAsOwner = (row, rowPath = ROW_PATH) =>
  setDoc(doc(getFirestoreAs('member'), rowPath), row);
const storeRow = (fields = {}) =>
  writeAsServer({ [ROW_PATH]: buildRow({ updatedAt: new Date(STORED_TIME), ...fields }) });

describe.each([
  ['create', async () => {}],
  ['update', () => storeRow()],
])('%s', (_operation, arrangeRow) => {
  beforeEach(arrangeRow);

  testAccess('a valid row', ['member'], firestore => setDoc(doc(firestore, ROW_PATH), buildRow()));

  test('allows a transaction that reads and writes the row', async () => {
    const firestore = getFirestoreAs('member');

    await assertSucceeds(
      runTransaction(firestore, async transaction => {
        await transaction.get(doc(firestore, ROW_PATH));
        transaction.set(doc(firestore, ROW_PATH), buildRow());
      })
    );
  });

  test.each([
    ['position 0', { positionSec: 0 }],
    ['a completion', { completed: true }],
    ['the server timestamp', { updatedAt: serverTimestamp() }],
  ])('allows %s', async (_name, fields) => {
    await assertSucceeds(writeAsOwner(buildRow(fields)));
  });

  test.each([
    ['a negative position', { positionSec: -1 }],
    ['a fractional position', { positionSec: 1.5 }],
    ['a string position', { positionSec: '120' }],
    ['a non-boolean completed', { completed: 1 }],
    ['a numeric updatedAt', { updatedAt: STORED_TIME }],
    ['an extra field', { activityScore: 100 }],
  ])('denies %s', async (_name, fields) => {
    await assertFails(writeAsOwner(buildRow(fields)));
  });

  test.each(['positionSec', 'completed', 'updatedAt'])('denies a row without %s', async name => {
    const row = buildRow();
    delete row[name];

    await assertFails(writeAsOwner(row));
  });

  test('allows an updatedAt 4 minutes ahead', async () => {
    const updatedAt = new Date(Date.now() + 4 * MINUTE_MS);

    await assertSucceeds(writeAsOwner(buildRow({ updatedAt })));
  });

  test('denies an updatedAt 6 minutes ahead', async () => {
    const updatedAt = new Date(Date.now() + 6 * MINUTE_MS);

    await assertFails(writeAsOwner(buildRow({ updatedAt })));
  });

  test('denies the owner after the purchase is revoked', async () => {
    await writeAsServer({ 'purchases/member': { runIdsByCourseId: {} } });

    await assertFails(writeAsOwner(buildRow()));
  });
});

test('denies a row for a lesson that does not exist', async () => {
  await assertFails(writeAsOwner(buildRow(), 'users/member/progress/missing'));
});

test('denies a row for a lesson of another course', async () => {
  await assertFails(writeAsOwner(buildRow(), 'users/member/progress/lesson-b'));
});

test('denies a user without a purchase their own row', async () => {
  const row = doc(getFirestoreAs('noPurchase'), 'users/noPurchase/progress/lesson-a');

  await assertFails(setDoc(row, buildRow()));
});

describe('a stored row', () => {
  beforeEach(() => storeRow());

  testAccess('get', ['member'], firestore => getDocFromServer(doc(firestore, ROW_PATH)));
  testAccess('list', ['member'], firestore =>
    getDocsFromServer(collection(firestore, 'users/member/progress'))
  );
  testAccess('delete', [], firestore => deleteDoc(doc(firestore, ROW_PATH)));

  test('allows an equal updatedAt', async () => {
    await assertSucceeds(writeAsOwner(buildRow({ updatedAt: new Date(STORED_TIME) })));
  });

  test('denies an updatedAt 1 ms earlier', async () => {
    await assertFails(writeAsOwner(buildRow({ updatedAt: new Date(STORED_TIME - 1) })));
  });

  test('allows a smaller position', async () => {
    await assertSucceeds(writeAsOwner(buildRow({ positionSec: 5 })));
  });
});

test('ignores the microseconds of the stored updatedAt', async () => {
  await storeRow({ updatedAt: new Timestamp(STORED_TIME / 1000, 999_000) });

  await assertSucceeds(writeAsOwner(buildRow({ updatedAt: new Date(STORED_TIME) })));
});

test('denies changing completed from true to false', async () => {
  await storeRow({ completed: true });

  await assertFails(writeAsOwner(buildRow({ completed: false })));
});

test('allows replacing a malformed stored row', async () => {
  await writeAsServer({ [ROW_PATH]: { updatedAt: 'yesterday' } });

  await assertSucceeds(writeAsOwner(buildRow()));
});
